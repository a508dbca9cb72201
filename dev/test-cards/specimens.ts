import type { IsoDate } from '../../src/types';
import { addDays, toIsoDate, toMoment } from '../../src/utils';
import {
  createBarcodePayload,
  createFrontText,
  createPassportZone,
} from '../../test/fixtures/documents';

export interface Specimen {
  kind: 'barcode' | 'passport' | 'front';
  /** A barcode's payload, or the printed lines joined by line feeds. */
  content: string;
  description: string;
  expectedResult: string;
}

/** Moves 29 February to the 28th when the resulting year has none. */
function addYears(date: IsoDate, yearCount: number): IsoDate {
  return toIsoDate(toMoment(date).add(yearCount, 'years'));
}

function describeDates(birthDate: IsoDate, expiryDate: IsoDate | null): string {
  const formatDate = (date: IsoDate) => toMoment(date).format('MMM D, YYYY');
  const expiry = expiryDate ? `expires ${formatDate(expiryDate)}` : 'no expiry';
  return `Born ${formatDate(birthDate)}, ${expiry}`;
}

function createBarcode(
  birthDate: IsoDate,
  expiryDate: IsoDate | null,
  expectedResult: string,
): Specimen {
  return {
    kind: 'barcode',
    content: createBarcodePayload({ birthDate, expiryDate }),
    description: describeDates(birthDate, expiryDate),
    expectedResult,
  };
}

function createPassport(
  birthDate: IsoDate,
  expiryDate: IsoDate,
  expectedResult: string,
  { hasBadBirthCheckDigit = false } = {},
): Specimen {
  const zone = createPassportZone({
    birthDate,
    expiryDate,
    hasBadBirthCheckDigit,
  });
  return {
    kind: 'passport',
    content: zone.join('\n'),
    description: describeDates(birthDate, expiryDate),
    expectedResult,
  };
}

function createFront(
  birthDate: IsoDate,
  expiryDate: IsoDate | null,
  expectedResult: string,
): Specimen {
  return {
    kind: 'front',
    content: createFrontText({ birthDate, expiryDate }).join('\n'),
    description: describeDates(birthDate, expiryDate),
    expectedResult,
  };
}

/** The expected results hold on `currentDate`. */
export function createSpecimens(currentDate: IsoDate): Specimen[] {
  const adultBirth = addDays(addYears(currentDate, -34), -100);
  const minorBirth = addDays(addYears(currentDate, -19), -100);
  const latestPassingBirth = addYears(currentDate, -21);
  const futureExpiry = addDays(addYears(currentDate, 4), 50);
  const yesterday = addDays(currentDate, -1);

  return [
    createBarcode(adultBirth, futureExpiry, '21+ OK, age 34'),
    createBarcode(adultBirth, null, '21+ OK, expiry not detected'),
    createBarcode(latestPassingBirth, futureExpiry, '21+ OK, age 21'),
    createBarcode(
      addDays(latestPassingBirth, 1),
      futureExpiry,
      'UNDER 21 (today only)',
    ),
    createBarcode(adultBirth, currentDate, '21+ OK (today only)'),
    createBarcode(adultBirth, yesterday, 'EXPIRED'),
    createBarcode(minorBirth, yesterday, 'EXPIRED, ALSO UNDER 21'),
    {
      kind: 'barcode',
      content: 'SPECIMEN EVENT TICKET 0001, GENERAL ADMISSION',
      description: 'A barcode that is not from an ID',
      expectedResult: 'Document not supported',
    },
    createPassport(adultBirth, futureExpiry, '21+ OK, age 34'),
    createPassport(minorBirth, futureExpiry, 'UNDER 21, age 19'),
    createPassport(adultBirth, yesterday, 'EXPIRED'),
    createPassport(adultBirth, futureExpiry, 'Dates unconfirmed', {
      hasBadBirthCheckDigit: true,
    }),
    createFront(adultBirth, futureExpiry, '21+ OK, age 34'),
    createFront(adultBirth, null, '21+ OK, expiry not detected'),
    createFront(minorBirth, futureExpiry, 'UNDER 21, age 19'),
    createFront(adultBirth, yesterday, 'EXPIRED'),
  ];
}
