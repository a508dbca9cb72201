import { createFrontText } from '../../fixtures/documents';
import {
  createConfirmed,
  createUnconfirmed,
  EMPTY_FIELD,
  parseLines,
} from './helpers';

describe('parseTextFrame with printed labels', () => {
  it('reads a full card', () => {
    const lines = createFrontText({
      birthDate: '1990-01-15',
      expiryDate: '2030-03-20',
    });

    expect(parseLines(...lines)).toEqual({
      source: 'front',
      birthDate: createConfirmed('1990-01-15'),
      expiryDate: createConfirmed('2030-03-20'),
    });
  });

  it.each([
    '3 DOB',
    'DOB/DDN',
    'D.O.B.',
    'Date of birth',
    'Birthdate',
    'Date de naissance (A-M-J) :',
    'Date of birth/Date de naissance/Fecha de nacimiento',
    'Né(e) le',
    'D0B',
    'DOS',
    '008',
  ])('reads the birth label %s', label => {
    expect(parseLines(`${label} 01/15/1990`)?.birthDate).toEqual(
      createConfirmed('1990-01-15'),
    );
  });

  it.each([
    '4b EXP',
    '4bEXP/EXP.',
    'Expires',
    'Expires On',
    'Date of exp',
    'Expiration Date:',
    "Date of expiry/Date d'expiration",
    'EPX',
    'Expire le :',
    'Valid until',
    'XP',
    'Expres',
  ])('reads the expiry label %s', label => {
    expect(
      parseLines('DOB 01/15/1990', `${label} 03/20/2030`)?.expiryDate,
    ).toEqual(createConfirmed('2030-03-20'));
  });

  it('marks an expiry unconfirmed when the text only resembles its label', () => {
    expect(
      parseLines('DOB 01/15/1990', 'Exqiros 03/20/2030')?.expiryDate,
    ).toEqual(createUnconfirmed('2030-03-20'));
  });

  it.each([
    '4a ISS',
    'Issued',
    'DÉL',
    'Valide le :',
    'Fecha de expedición',
    'REV',
    '5 DD',
    'REPLACED',
    'UNDER 21 UNTIL',
    'Turns 21 on',
    'AGE 19/ANS',
    'TEMP. VISITOR Expires',
    'TEMP.VlSTORExpires',
    'TENP.VSITRExpires',
    'EMP.VISITO Expires',
    'TEMP.V SITOF Expires',
    'VISITOF Expires',
    'HAZMAT EXP',
    'HAZMAT ENDORSEMENT EXP',
    'MEDICAL CERTIFICATE EXPIRES',
    'MEDCERTEXP',
    '4a18S',
  ])('does not take the date after %s for the expiry', label => {
    expect(
      parseLines('DOB 01/15/1990', `${label} 03/20/2025`)?.expiryDate,
    ).toEqual(EMPTY_FIELD);
  });

  it.each([
    'MISSOURI',
    '1 DOBSON',
    '2 VICTOR',
    '2 MOHAMED',
    '1 KEMP VICTOR',
    'CHULA VISTA',
    '8 100 EXPRESS WAY',
    'Place of birth',
    'TEMPORARY',
  ])('finds no label in %s', text => {
    expect(
      parseLines('DOB 01/15/1990', `${text} EXP 03/20/2030`)?.expiryDate,
    ).toEqual(createConfirmed('2030-03-20'));
  });
});

describe('parseTextFrame with printed dates', () => {
  it.each([
    '08/01/1990',
    '08-01-1990',
    '08 / 01 / 1990',
    '08-01-90',
    '1990/08/01',
    '1990-08-01',
    '1990-Aug-01',
    '1 AUG 1990',
    '01-AUG-1990',
    '01 AUG/AOÛT 1990',
    '01 AUG1AOUT 1990',
    '01 AOÛT 1990',
    '01 AUG /AOÛT 90',
    'August 1, 1990',
    '308/01/199015SEX',
  ])('reads %s as confirmed', text => {
    expect(parseLines(`DOB ${text}`)?.birthDate).toEqual(
      createConfirmed('1990-08-01'),
    );
  });

  it.each([
    'O8/OI/199O',
    '199O/O8/O1',
    '08.01.1990',
    '8/1/1990',
    '0801/1990',
    '08/0111990',
    '1990108/01',
    '1990/0801',
    'O1 AUG 1990',
    'O8-01.90',
    '08011990',
    '1990 08 01',
    '08 01 1990',
    '2008/01/1990',
  ])('reads the damaged date %s as unconfirmed', text => {
    expect(parseLines(`DOB ${text}`)?.birthDate).toEqual(
      createUnconfirmed('1990-08-01'),
    );
  });

  it('does not confirm the second digit of a split day', () => {
    expect(parseLines('DOB 1 5 JAN 2006')?.birthDate).toEqual(
      createUnconfirmed('2006-01-05'),
    );
  });

  it('does not confirm a month-first reading on a day-first card', () => {
    expect(parseLines('DOB 01/11/2006', 'EXP 25/03/2030')?.birthDate).toEqual(
      createUnconfirmed('2006-01-11'),
    );
  });

  it('confirms a month name beside a day-first numeric date', () => {
    expect(parseLines('DOB 11 JAN 1990', 'EXP 25/03/2030')?.birthDate).toEqual(
      createConfirmed('1990-01-11'),
    );
  });

  it('confirms a month-first date beside a month name', () => {
    expect(parseLines('DOB 01/11/1990', 'EXP 25 MAR 2030')?.birthDate).toEqual(
      createConfirmed('1990-01-11'),
    );
  });

  it('does not confirm a birth year that is cut after 19', () => {
    expect(parseLines('DOB 01/15/19')?.birthDate).toEqual(
      createUnconfirmed('2019-01-15'),
    );
  });

  it('does not confirm a two-digit year beside a four-digit year', () => {
    expect(parseLines('DOB 01/15/1990', 'EXP 03/20/30')?.expiryDate).toEqual(
      createUnconfirmed('2030-03-20'),
    );
  });

  it('does not confirm a two-digit year that may be a truncated one', () => {
    expect(parseLines('DOB 01-15-90', 'EXP 03-20-20')?.expiryDate).toEqual(
      createUnconfirmed('2020-03-20'),
    );
  });

  it('reads a distant two-digit expiry year in the past', () => {
    expect(parseLines('DOB 01-15-60', 'EXP 03-20-98')?.expiryDate).toEqual(
      createConfirmed('1998-03-20'),
    );
  });

  it.each(['02/30/1990', '01/11/2027', '01/10/1906', 'unreadable'])(
    'returns null for the birth date %s',
    text => {
      expect(parseLines(`DOB ${text}`, 'EXP 03/20/2030')).toBeNull();
    },
  );
});
