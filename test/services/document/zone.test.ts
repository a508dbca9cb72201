import { createPassportZone } from '../../fixtures/documents';
import {
  createConfirmed,
  createUnconfirmed,
  EMPTY_FIELD,
  parseLines,
} from './helpers';

const NAME_LINE = 'P<UTOSPECIMEN<<SAMPLE<<<<<<<<<<<<<<<<<<<<<<<';
const DATES = { birthDate: '1985-06-12', expiryDate: '2031-05-20' };
const EXPECTED = {
  source: 'passport',
  birthDate: createConfirmed('1985-06-12'),
  expiryDate: createConfirmed('2031-05-20'),
};

/** `sequence` is the birth date, sex and expiry date with their check digits. */
function createDataLine(sequence: string): string {
  return `S000000017UTO${sequence}<<<<<<<<<<<<<<00`;
}

function parseSequence(sequence: string) {
  return parseLines(NAME_LINE, createDataLine(sequence));
}

function parsePassport(birthDate: string, expiryDate: string) {
  return parseLines(...createPassportZone({ birthDate, expiryDate }));
}

describe('parseTextFrame with a machine-readable zone', () => {
  it.each([
    [
      'TD1',
      [
        'I<UTOS000000017<<<<<<<<<<<<<<<',
        '8506128F3105205UTO<<<<<<<<<<<0',
        'SPECIMEN<<SAMPLE<<<<<<<<<<<<<<',
      ],
    ],
    [
      'TD2',
      [
        'I<UTOSPECIMEN<<SAMPLE<<<<<<<<<<<<<<<',
        'S000000017UTO8506128M3105205<<<<<<<0',
      ],
    ],
    ['TD3', createPassportZone(DATES)],
    [
      'MRV-A',
      [
        'V<UTOSPECIMEN<<SAMPLE<<<<<<<<<<<<<<<<<<<<<<<',
        'S000000017UTO8506128X3105205A1B2C3<<<<<<<<<<',
      ],
    ],
    [
      'MRV-B',
      [
        'V<UTOSPECIMEN<<SAMPLE<<<<<<<<<<<<<<<',
        'S000000017UTO8506128<3105205<<<<<<<<',
      ],
    ],
  ])('reads the format %s', (_format, lines) => {
    expect(parseLines(...lines)).toEqual(EXPECTED);
  });

  it.each([
    ['inserted spaces', '85 0612 8 F31 05205'],
    ['letters for digits', 'BSOGIZBF3IOSZOS'],
    ['lower case', '85o6l28f31o52o5'],
    ['« for the filler', '8506128«3105205'],
    ['K for the filler', '8506128K3105205'],
    ['H for the sex', '8506128H3105205'],
    ['stray punctuation', "8506.128F31'05205"],
  ])('reads dates with %s', (_name, sequence) => {
    expect(parseSequence(sequence)).toEqual(EXPECTED);
  });

  it.each([
    ['in reverse order', [createDataLine('8506128F3105205'), NAME_LINE]],
    ['joined', [NAME_LINE + createDataLine('8506128F3105205')]],
    [
      'broken inside a date',
      [NAME_LINE, 'S000000017UTO8506', '128F3105205<<<'],
    ],
    ['without fillers', ['8506128F3105205']],
    [
      'with L for fillers',
      [
        'P<UTOSPECIMEN<<LLLLLLLLLLLLLLLLLLLL',
        createDataLine('8506128F3105205'),
      ],
    ],
    [
      'recognized twice',
      [...createPassportZone(DATES), ...createPassportZone(DATES)],
    ],
    [
      'recognized twice, once with a misread digit',
      [createDataLine('8606128F3105205'), createDataLine('8506128F3105205')],
    ],
    [
      'below other printed dates',
      ['DOB 01/15/1990', ...createPassportZone(DATES)],
    ],
  ])('reads lines that arrive %s', (_name, lines) => {
    expect(parseLines(...lines)).toEqual(EXPECTED);
  });

  it('detects no expiry when its field holds fillers', () => {
    expect(parseSequence('8506128F<<<<<<0')).toEqual({
      ...EXPECTED,
      expiryDate: EMPTY_FIELD,
    });
  });

  it.each([
    ['birth', '8506120F3105205'],
    ['expiry', '8506128F3105200'],
  ])(
    'marks both dates unconfirmed when the %s check digit fails',
    (_name, sequence) => {
      expect(parseSequence(sequence)).toEqual({
        source: 'passport',
        birthDate: createUnconfirmed('1985-06-12'),
        expiryDate: createUnconfirmed('2031-05-20'),
      });
    },
  );

  it.each([
    [
      'an infant, not a centenarian',
      '2027-01-10',
      createConfirmed('2027-01-10'),
    ],
    ['age 90 as confirmed', '1936-01-11', createConfirmed('1936-01-11')],
    ['age 91 as unconfirmed', '1936-01-10', createUnconfirmed('1936-01-10')],
    [
      'tomorrow in the previous century',
      '1927-01-11',
      createUnconfirmed('1927-01-11'),
    ],
  ])('reads the birth date of %s', (_name, birthDate, expected) => {
    expect(parsePassport(birthDate, '2031-05-20')?.birthDate).toEqual(expected);
  });

  it.each([
    [
      '15 years ahead as confirmed',
      '2042-01-10',
      createConfirmed('2042-01-10'),
    ],
    [
      'over 15 years ahead as unconfirmed',
      '2042-01-11',
      createUnconfirmed('2042-01-11'),
    ],
    ['in 1998 as unconfirmed', '1998-05-20', createUnconfirmed('2098-05-20')],
  ])('reads an expiry %s', (_name, expiryDate, expected) => {
    expect(parsePassport('1985-06-12', expiryDate)?.expiryDate).toEqual(
      expected,
    );
  });

  it('marks an expiry before the birth date unconfirmed', () => {
    expect(parsePassport('2005-06-12', '2003-05-20')?.expiryDate).toEqual(
      createUnconfirmed('2003-05-20'),
    );
  });

  it.each([
    ['an unknown birth month as fillers', '85<<<<1F3105205'],
    ['an unknown birth month as zeros', '8500001F3105205'],
    ['an impossible expiry', '8506128F3113200'],
    ['a misread sex and a failed check digit', '8506120H3105205'],
  ])('returns null for %s', (_name, sequence) => {
    expect(parseSequence(sequence)).toBeNull();
  });

  it('does not read an expiry and its fillers as a birth date', () => {
    expect(parseLines('3105205<<<<<<<<<<<<<<00')).toBeNull();
  });

  it('returns null for the zones of two documents', () => {
    const otherZone = createPassportZone({ ...DATES, birthDate: '2010-02-03' });

    expect(parseLines(...createPassportZone(DATES), ...otherZone)).toBeNull();
  });

  it('returns null for two documents of one person', () => {
    const oldZone = createPassportZone({ ...DATES, expiryDate: '2021-05-20' });

    expect(parseLines(...createPassportZone(DATES), ...oldZone)).toBeNull();
  });

  it('prefers the reading whose expiry check digit holds', () => {
    expect(
      parseLines(
        createDataLine('8506128F3705205'),
        createDataLine('8506128F3105205'),
      ),
    ).toEqual(EXPECTED);
  });

  it('returns null for two documents when one has a failed check digit', () => {
    const otherZone = createPassportZone({
      birthDate: '2010-02-03',
      expiryDate: '2029-04-05',
      hasBadBirthCheckDigit: true,
    });

    expect(parseLines(...createPassportZone(DATES), ...otherZone)).toBeNull();
  });

  it('does not take a number on a licence for a zone', () => {
    expect(parseLines('DOB 01/15/2010', '5 DD 8506120F3105200')?.source).toBe(
      'front',
    );
  });
});
