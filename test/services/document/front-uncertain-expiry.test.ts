import {
  createCandidates,
  createConfirmed,
  createUnconfirmed,
  EMPTY_FIELD,
  parseLines,
} from './helpers';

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
