import {
  createCandidates,
  createConfirmed,
  createUnconfirmed,
  EMPTY_FIELD,
  parseLines,
} from './helpers';

describe('parseTextFrame with an uncertain birth date', () => {
  it('marks dates unconfirmed when only chronology identifies them', () => {
    expect(parseLines('03/20/2030', '01/15/1990', '03/20/2022')).toEqual({
      source: 'front',
      birthDate: createUnconfirmed('1990-01-15'),
      expiryDate: createUnconfirmed('2030-03-20'),
    });
  });

  it('does not take an issue date for the birth date', () => {
    expect(parseLines('03/20/2004', 'EXP 03/20/2012')).toBeNull();
  });

  it('does not take a date with another label for the birth date', () => {
    expect(parseLines('ISS 03/20/2004', 'EXP 03/20/2030')).toBeNull();
  });

  it('offers two unlabelled early dates as candidates', () => {
    expect(
      parseLines('02/03/2009', '01/15/1990', 'EXP 03/20/2030')?.birthDate,
    ).toEqual(createCandidates('1990-01-15', '2009-02-03'));
  });

  it('offers the birth dates of two cards as candidates', () => {
    expect(parseLines('DOB 01/15/1990', 'DOB 02/03/2009')?.birthDate).toEqual(
      createCandidates('1990-01-15', '2009-02-03'),
    );
  });

  it('offers a differing repetition of the birth date as a candidate', () => {
    expect(
      parseLines('DOB 01/15/2003', 'EXP 03/20/2030', '01/15/2008')?.birthDate,
    ).toEqual(createCandidates('2003-01-15', '2008-01-15'));
  });

  it('does not confirm a birth year that the short repetition contradicts', () => {
    expect(
      parseLines('DOB 01/15/1990', 'EXP 03/20/2030', '01/15/09')?.birthDate,
    ).toEqual(createUnconfirmed('1990-01-15'));
  });

  it('keeps the birth date confirmed beside an unlabelled issue date on a birthday', () => {
    expect(
      parseLines('DOB 01/15/1990', '01/15/2022', 'EXP 01/15/2030')?.birthDate,
    ).toEqual(createConfirmed('1990-01-15'));
  });

  it('prefers an intact unlabelled date to a damaged one', () => {
    expect(
      parseLines('01/15/1990', '01/15/98', 'EXP 03/20/2030')?.birthDate,
    ).toEqual(createUnconfirmed('1990-01-15'));
  });

  it('offers a damaged unlabelled date when there is no other', () => {
    expect(parseLines('01151990', 'EXP 03/20/2030')?.birthDate).toEqual(
      createUnconfirmed('1990-01-15'),
    );
  });

  it('does not take a recent date for the birth date beside a distant expiry', () => {
    expect(parseLines('03/20/2022', 'EXP 03/20/2050')).toBeNull();
  });

  it("offers a child's birth date from the line after its label", () => {
    expect(
      parseLines('Date of birth', '3 FEB 2020', 'Expires 1 MAY 2029')
        ?.birthDate,
    ).toEqual(createUnconfirmed('2020-02-03'));
  });

  it('does not read a two-digit future date as a birth date', () => {
    expect(parseLines('DOB 04-11-30', 'ISS 04-11-24')).toBeNull();
  });

  it('does not confirm a two-digit birth year that could be an expiry', () => {
    expect(parseLines('DOB 04-11-40', 'EXP 04-11-30')?.birthDate).toEqual(
      createUnconfirmed('1940-04-11'),
    );
  });

  it('does not confirm an age over 90', () => {
    expect(parseLines('DOB 01/15/1908')?.birthDate).toEqual(
      createUnconfirmed('1908-01-15'),
    );
  });

  it('does not confirm a birth date that could be an issue date', () => {
    expect(parseLines('DOB 03/20/2022', 'EXP 03/20/2030')?.birthDate).toEqual(
      createUnconfirmed('2022-03-20'),
    );
  });

  it('does not confirm a birth date that either of two labels could own', () => {
    expect(parseLines('EXP DOB 01/15/1990')?.birthDate).toEqual(
      createUnconfirmed('1990-01-15'),
    );
  });

  it.each([
    'UNDER 21 UNTIL 04/11/2029',
    'UNDER 21 UNTIL',
    'UNDER 18 UNTIL 04/11/2024',
    'AGE 19/ANS 2027/04/11',
    'AGE 21 IN 2029',
    'UNDER 21',
  ])('does not confirm an adult birth date beside %s', notice => {
    expect(parseLines('DOB 04/11/2003', notice)?.birthDate).toEqual(
      createUnconfirmed('2003-04-11'),
    );
  });

  it.each([
    'UNDER 21 UNTIL 04/11/2024',
    'UNDER 21 UNTIL 04/10/2024',
    'AGE 19/ANS 2022/04/11',
  ])('confirms an adult birth date that %s bears out', notice => {
    expect(parseLines('DOB 04/11/2003', notice)?.birthDate).toEqual(
      createConfirmed('2003-04-11'),
    );
  });

  it('confirms an underage birth date beside UNDER 21', () => {
    expect(parseLines('UNDER 21', 'DOB 04/11/2008')?.birthDate).toEqual(
      createConfirmed('2008-04-11'),
    );
  });
});

describe('parseTextFrame with an uncertain expiry', () => {
  it('does not take UNDER 21 UNTIL for an unreadable expiry', () => {
    expect(
      parseLines('DOB 04/11/2008', 'EXP', 'UNDER 21 UNTIL', '04/11/2029')
        ?.expiryDate,
    ).toEqual(EMPTY_FIELD);
  });

  it('keeps a past expiry beside a future visitor date', () => {
    expect(
      parseLines(
        'DOB 01/15/1990',
        'TEMP. VISITOR Expires 05/06/2030',
        'Expires 03/20/2026',
      )?.expiryDate,
    ).toEqual(createConfirmed('2026-03-20'));
  });

  it('offers both dates when the visitor label is on its own line', () => {
    expect(
      parseLines(
        'DOB 01/15/1990',
        'TEMP. VISITOR',
        'Expires 05/06/2030',
        'Expires 03/20/2026',
      )?.expiryDate,
    ).toEqual(createCandidates('2026-03-20', '2030-05-06'));
  });

  it('does not confirm an expiry beside a second, unreadable one', () => {
    expect(
      parseLines('DOB 01/15/1990', 'Expires 05/06/2030', 'Expires 93/20/2026')
        ?.expiryDate,
    ).toEqual(createUnconfirmed('2030-05-06'));
  });

  it('does not confirm an expiry when it and a visitor date are paired by position', () => {
    expect(
      parseLines('DOB 01/15/1990', 'EXP', 'VISITOR', '05/06/2030', '03/20/2026')
        ?.expiryDate,
    ).toEqual(createUnconfirmed('2030-05-06'));
  });

  it('does not confirm the 21st birthday on the line after the expiry label', () => {
    expect(
      parseLines('DOB 04/11/2008', 'EXP', '04/11/2029')?.expiryDate,
    ).toEqual(createUnconfirmed('2029-04-11'));
  });

  it('confirms an expiry on the 21st birthday when the card prints both', () => {
    expect(
      parseLines(
        'DOB 04/11/2008',
        'UNDER 21 UNTIL 04/11/2029',
        'EXP',
        '04/11/2029',
      )?.expiryDate,
    ).toEqual(createConfirmed('2029-04-11'));
  });

  it('offers an earlier date as well when the latest is the 21st birthday', () => {
    expect(
      parseLines('DOB 04/11/2005', '06/01/2025', '04/11/2026')?.expiryDate,
    ).toEqual(createCandidates('2025-06-01', '2026-04-11'));
  });

  it('offers two unlabelled future dates as candidates', () => {
    expect(
      parseLines('DOB 01/15/1990', '05/06/2028', '03/20/2030')?.expiryDate,
    ).toEqual(createCandidates('2028-05-06', '2030-03-20'));
  });

  it('offers a later unlabelled date beside the labelled one', () => {
    expect(
      parseLines('DOB 01/15/1990', 'Expires On 03/20/2022 03/20/2030')
        ?.expiryDate,
    ).toEqual(createCandidates('2022-03-20', '2030-03-20'));
  });

  it('offers a later unlabelled date beside one paired by position', () => {
    expect(
      parseLines('DOB 01/15/1990', '03/20/2030', 'EXP', '03/20/2022')
        ?.expiryDate,
    ).toEqual(createCandidates('2022-03-20', '2030-03-20'));
  });

  it('offers an earlier unlabelled date when the expiry label precedes the 21st birthday', () => {
    expect(
      parseLines('DOB 04/11/2008', '06/01/2026', 'EXP', '04/11/2029')
        ?.expiryDate,
    ).toEqual(createCandidates('2026-06-01', '2029-04-11'));
  });

  it('offers the latest intact date beside a later damaged one', () => {
    expect(
      parseLines('DOB 01/15/1990', '03/20/2024', '0320/2026')?.expiryDate,
    ).toEqual(createCandidates('2024-03-20', '2026-03-20'));
  });

  it.each([
    ['an earlier unlabelled date', '06/01/2022'],
    ['an unlabelled 21st birthday', '04/11/2029'],
  ])('keeps a labelled expiry confirmed beside %s', (_name, otherDate) => {
    expect(
      parseLines(otherDate, 'DOB 04/11/2008', 'EXP 06/01/2026')?.expiryDate,
    ).toEqual(createConfirmed('2026-06-01'));
  });

  it('does not confirm an expiry beside a visitor label without a date', () => {
    expect(
      parseLines('DOB 01/15/1990', 'Expires 05/06/2030', 'TEMP. VISITOR')
        ?.expiryDate,
    ).toEqual(createUnconfirmed('2030-05-06'));
  });

  it('confirms a past date on the next line when an issue date precedes it', () => {
    expect(
      parseLines('DOB 01/15/1990', 'ISS 03/20/2014', 'EXP', '03/20/2022')
        ?.expiryDate,
    ).toEqual(createConfirmed('2022-03-20'));
  });

  it('does not offer a date that precedes the issue date', () => {
    expect(
      parseLines('DOB 01/15/1990', '03/01/2020', 'ISS 03/20/2022')?.expiryDate,
    ).toEqual(EMPTY_FIELD);
  });

  it('does not confirm a past date on the next line without an issue date', () => {
    expect(
      parseLines('DOB 01/15/1990', 'EXP', '03/20/2022')?.expiryDate,
    ).toEqual(createUnconfirmed('2022-03-20'));
  });

  it.each([
    ['over 15 years ahead', ['EXP 01/11/2042'], '2042-01-11'],
    ['before the birth date', ['EXP 03/20/1980'], '1980-03-20'],
    [
      'before the issue date',
      ['EXP 03/20/2020', 'ISS 03/20/2022'],
      '2020-03-20',
    ],
  ])('does not confirm an expiry %s', (_name, lines, expiryDate) => {
    expect(parseLines('DOB 01/15/1990', ...lines)?.expiryDate).toEqual(
      createUnconfirmed(expiryDate),
    );
  });
});
