import {
  createCandidates,
  createConfirmed,
  createUnconfirmed,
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
    'UNOER 2I UNTlL 04/11/2029',
    'Under Z1 Until 04/11/2029',
    'NDER 21',
    'UNDER-21',
    'UNDER TWENTY-ONE',
    'UNTIL 04/11/2029',
    '21 ON 04/11/2029',
    '21 IN 2029',
    '21st BIRTHDAY 04/11/2029',
  ])('does not confirm an adult birth date beside %s', notice => {
    expect(parseLines('DOB 04/11/2003', notice)?.birthDate).toEqual(
      createUnconfirmed('2003-04-11'),
    );
  });

  it.each([
    'UNDER 21 UNTIL 04/11/2024',
    'UNDER 21 UNTIL 04/10/2024',
    'UNDER 2I UNTIL 04/11/2024',
    'AGE 19/ANS 2022/04/11',
  ])('confirms an adult birth date that %s matches', notice => {
    expect(parseLines('DOB 04/11/2003', notice)?.birthDate).toEqual(
      createConfirmed('2003-04-11'),
    );
  });

  it.each(['2 ALEXANDER 21 MAIN ST', 'Valid until 03/20/2030'])(
    'finds no minor notice in %s',
    text => {
      expect(parseLines('DOB 04/11/2003', text)?.birthDate).toEqual(
        createConfirmed('2003-04-11'),
      );
    },
  );

  it('confirms an underage birth date beside UNDER 21', () => {
    expect(parseLines('UNDER 21', 'DOB 04/11/2008')?.birthDate).toEqual(
      createConfirmed('2008-04-11'),
    );
  });
});
