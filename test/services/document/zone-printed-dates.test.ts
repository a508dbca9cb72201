import { createPassportZone } from '../../fixtures/documents';
import { createConfirmed, createUnconfirmed, parseLines } from './helpers';

const DATES = { birthDate: '1985-06-12', expiryDate: '2031-05-20' };
const EXPECTED = {
  source: 'passport',
  birthDate: createConfirmed('1985-06-12'),
  expiryDate: createConfirmed('2031-05-20'),
};

function parseWithPrintedExpiry(printedDate: string) {
  return parseLines(
    'Date of birth 12 JUN 1985',
    `Date of expiry ${printedDate}`,
    ...createPassportZone(DATES),
  );
}

describe('parseTextFrame with a zone and printed dates', () => {
  it('marks an adult zone unconfirmed when the printed birth year is underage', () => {
    const zone = createPassportZone({ ...DATES, birthDate: '1977-06-12' });

    expect(parseLines('Date of birth 12 JUN 2011', ...zone)?.birthDate).toEqual(
      createUnconfirmed('1977-06-12'),
    );
  });

  it.each([
    ['an adult year', '12 JUN 1986'],
    ['another day', '20 MAY 2011'],
  ])(
    'keeps the zone confirmed when the printed birth date has %s',
    (_name, printedDate) => {
      expect(
        parseLines(
          `Date of birth ${printedDate}`,
          ...createPassportZone(DATES),
        ),
      ).toEqual(EXPECTED);
    },
  );

  it('marks a valid zone unconfirmed when the printed expiry is past and has the same check digit', () => {
    expect(parseWithPrintedExpiry('20 MAY 2020')?.expiryDate).toEqual(
      createUnconfirmed('2031-05-20'),
    );
  });

  it.each([
    ['another check digit', '20 MAY 2021'],
    ['another day', '21 MAY 2020'],
    ['a future year', '20 MAY 2042'],
  ])(
    'keeps the zone confirmed when the printed expiry has %s',
    (_name, printedDate) => {
      expect(parseWithPrintedExpiry(printedDate)).toEqual(EXPECTED);
    },
  );
});
