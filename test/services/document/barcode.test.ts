import fc from 'fast-check';
import { parseBarcode } from '../../../src/services/document';
import { addDays } from '../../../src/utils';
import { createBarcodePayload } from '../../fixtures/documents';
import { CURRENT_DATE } from './helpers';

const HEADER = '@\n\u001e\rANSI 636000100001DL00310100DL';
const DATES = { birthDate: '1990-01-15', expiryDate: '2030-03-20' };

function parseElements(...elements: string[]) {
  return parseBarcode(`${HEADER}DAQS1\n${elements.join('\n')}\r`, CURRENT_DATE);
}

function parseStripe(track2Dates: string) {
  return parseBarcode(
    `%BCSAMPLE CITY^SPECIMEN,$SAMPLE^1 MANSION RD^?;6360280000001=${track2Dates}=?_%0AA0A0A0?`,
    CURRENT_DATE,
  );
}

describe('parseBarcode with an AAMVA payload', () => {
  it('reads the dates and the region and nothing else', () => {
    expect(parseBarcode(createBarcodePayload(DATES), CURRENT_DATE)).toEqual({
      birthDate: '1990-01-15',
      expiryDate: '2030-03-20',
      isExpiryMonthOnly: false,
      issuingRegion: 'VA',
      source: 'barcode',
    });
  });

  it('returns a null region without a DAJ element', () => {
    expect(parseElements('DBB01151990')?.issuingRegion).toBeNull();
  });

  it.each([
    ['the file type AAMVA', '@\n\u001e\rAAMVA6360000101DL00290100DL'],
    ['a damaged file type', '@\n\u001e\rAN?I 636000100001DL00310100DL'],
    ['a padded file type', '@\n\u001e\rANSI  636000100001DL00310100DL'],
    ['no record separator', '@\n\rANSI 636000100001DL00310100DL'],
    ['another record separator', '@\n\u001c\rANSI 636000100001DL00310100DL'],
    ['no compliance indicator', 'ANSI 636000100001DL00310100DL'],
    ['too few digits', '@\n\nAAMVA3600001DL00280100DL'],
    ['a zero offset', '@\n\u001e\rANSI 636000030001DL00000100DL'],
    ['binary offsets', '@\n\u001e\rANSI 636000030001DL\u001f\u0000\u0000ÈDL'],
    ['the subfile type ID', '@\n\u001e\rANSI 636000100001ID00310100ID'],
    ['no subfile type', '@\n\u001e\rANSI 636000100002DL00410100ZD01410010'],
    ['a line break at its end', `${HEADER}\n`],
  ])(
    'reads an expiry that directly follows a header with %s',
    (_name, header) => {
      expect(
        parseBarcode(`${header}DBA03202030\nDBB01151990\r`, CURRENT_DATE),
      ).toMatchObject(DATES);
    },
  );

  it.each([
    ['CR', '\r'],
    ['CRLF', '\r\n'],
    ['the record separator', '\u001e'],
  ])('splits elements on %s', (_name, separator) => {
    const payload = [`${HEADER}DAQS1`, 'DBB01151990', 'DBA03202030'].join(
      separator,
    );

    expect(parseBarcode(payload, CURRENT_DATE)).toMatchObject(DATES);
  });

  it.each([
    ['year-first dates of a US issuer', 'DBB19900115', 'DBA20300320', 'DCGUSA'],
    [
      'month-first dates of a Canadian issuer',
      'DBB01151990',
      'DBA03202030',
      'DCGCAN',
    ],
    ['dates with dashes', 'DBB01-15-1990', 'DBA03-20-2030', 'DCGUSA'],
    ['dates with slashes', 'DBB01/15/1990', 'DBA03/20/2030', 'DCGUSA'],
    ['padded elements', '  DBB01151990', '  DBA03202030', 'DCGUSA'],
    ['dates with a stray letter', 'DBB01151990M', 'DBA03202030M', 'DCGUSA'],
    [
      'dates beside a malformed date element',
      'DBB01151990',
      'DBA03202030',
      'DDJ1152011',
    ],
  ])('reads %s', (_name, ...elements) => {
    expect(parseElements(...elements)).toMatchObject(DATES);
  });

  it('reads any date from 1900 to 2199 as the same date in both orders', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 109_572 }), dayOffset => {
        const date = addDays('1900-01-01', dayOffset);
        const [year, month, day] = date.split('-');
        const expiryDates = [
          `${year}${month}${day}`,
          `${month}${day}${year}`,
        ].map(
          digits =>
            parseBarcode(`${HEADER}DBB19000101\nDBA${digits}`, '2000-01-01')
              ?.expiryDate,
        );

        expect(expiryDates).toEqual([date, date]);
      }),
      { numRuns: 2000 },
    );
  });

  it('ignores DBB inside another element', () => {
    expect(parseElements('DAG1 DBB01011950', 'DBB01152010')?.birthDate).toBe(
      '2010-01-15',
    );
  });

  it('ignores DBB inside the element on the header line', () => {
    expect(
      parseBarcode(`${HEADER}DAQDLDBB01011950\r`, CURRENT_DATE),
    ).toBeNull();
  });

  it('ignores DBA inside a jurisdiction subfile', () => {
    expect(
      parseElements('DBB01151990\rZVZVADBA01012040')?.expiryDate,
    ).toBeNull();
  });

  it.each([
    'DBC1',
    'DBA',
    'DBANONE',
    'DBA99999999',
    'DBA00000000',
    'DBA06308888',
    'DBA99991231',
    'DBA02302030',
    'DBA032020301',
  ])('detects no expiry in %s', element => {
    expect(parseElements('DBB01151990', element)).toMatchObject({
      birthDate: '1990-01-15',
      expiryDate: null,
    });
  });

  it('accepts a repeated element with the same date', () => {
    expect(
      parseElements('DBB01151990', 'DBA03202030', 'DBB19900115'),
    ).toMatchObject(DATES);
  });

  it('keeps a past expiry that follows a placeholder', () => {
    expect(
      parseElements('DBB01151990', 'DBANONE', 'DBA03202020')?.expiryDate,
    ).toBe('2020-03-20');
  });

  it.each([
    ['no birth date', ['DBA03202030']],
    ['an impossible birth date', ['DBB02291990']],
    ['a future birth date', ['DBB01112027']],
    ['an age of 121', ['DBB01101906']],
    ['an expiry before the birth date', ['DBB01151990', 'DBA01151980']],
    ['two birth dates', ['DBB01151990', 'DBB01152010']],
    ['two expiry dates', ['DBB01151990', 'DBA03202030', 'DBA03202020']],
    [
      'a second subfile with another birth date',
      ['DBB01151990\rIDDBB01152010'],
    ],
  ])('returns null for %s', (_name, elements) => {
    expect(parseElements(...elements)).toBeNull();
  });
});

describe('parseBarcode with a British Columbia payload', () => {
  it('returns the last day of the expiry month', () => {
    expect(parseStripe('280219900215')).toEqual({
      birthDate: '1990-02-15',
      expiryDate: '2028-02-29',
      isExpiryMonthOnly: true,
      issuingRegion: 'BC',
      source: 'barcode',
    });
  });

  it('returns a past expiry in the month after the expiry month', () => {
    expect(parseStripe('261219901215')?.expiryDate).toBe('2026-12-31');
  });

  it('detects no expiry during the expiry month', () => {
    expect(parseStripe('270119900105')).toMatchObject({
      expiryDate: null,
      isExpiryMonthOnly: false,
    });
  });

  it.each(['77', '88', '99'])(
    'detects no expiry for the month code %s',
    code => {
      expect(parseStripe(`30${code}19900215`)?.expiryDate).toBeNull();
    },
  );

  it('returns null for the expiry year 99 instead of reading 2099', () => {
    expect(parseStripe('990219700215')).toBeNull();
  });

  it('returns null for an impossible birth date', () => {
    expect(parseStripe('280219900230')).toBeNull();
  });
});

describe('parseBarcode with other input', () => {
  it.each([
    ['an empty payload', ''],
    [
      'a boarding pass',
      'M1SPECIMEN/SAMPLE     E000000 AAABBBZZ 0001 010Y001A0001 100',
    ],
    [
      'a vehicle document',
      '@\n\u001e\rAAMVA6360000101RG00290020RGRBB20300320\r',
    ],
    ['elements without a header', 'DBB01151990\nDBA03202030'],
    ['the stripe of another issuer', ';6360000000001=280219900215=?'],
  ])('returns null for %s', (_name, payload) => {
    expect(parseBarcode(payload, CURRENT_DATE)).toBeNull();
  });

  it('reads a payload of 4 KB', () => {
    expect(
      parseBarcode(createBarcodePayload(DATES).padEnd(4096), CURRENT_DATE),
    ).toMatchObject(DATES);
  });

  it('returns null for a payload over 4 KB', () => {
    expect(
      parseBarcode(createBarcodePayload(DATES).padEnd(4097), CURRENT_DATE),
    ).toBeNull();
  });
});
