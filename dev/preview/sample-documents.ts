import moment from 'moment';
import type { IsoDate } from '../../src/types';
import { toIsoDate } from '../../src/utils';
import {
  createBarcodePayload,
  createFrontText,
  createPassportZone,
} from '../../test/fixtures/documents';

function getRelativeDate(years: number, days: number): IsoDate {
  return toIsoDate(moment().add({ years, days }));
}

function formatUsDate(date: IsoDate): string {
  return moment(date).format('MM/DD/YYYY');
}

const birthDate = getRelativeDate(-29, 185);
const expiryDate = getRelativeDate(4, 51);
const underageBirthDate = getRelativeDate(-21, 1);
const pastExpiryDate = getRelativeDate(0, -69);

/** Barcode payloads by button label. Dates are relative to today. */
export const SAMPLE_BARCODES: Record<string, string> = {
  'Adult licence': createBarcodePayload({ birthDate, expiryDate }),
  'Birthday licence, no expiry': createBarcodePayload({
    birthDate: getRelativeDate(-21, 0),
    expiryDate: null,
  }),
  'Underage licence': createBarcodePayload({
    birthDate: underageBirthDate,
    expiryDate,
  }),
  'Lapsed licence': createBarcodePayload({
    birthDate,
    expiryDate: pastExpiryDate,
  }),
  'Lapsed underage licence': createBarcodePayload({
    birthDate: getRelativeDate(-20, 57),
    expiryDate: pastExpiryDate,
  }),
  'Boarding pass': 'M1SPECIMEN/SAMPLE EABC123 JFKLAXAA 0001',
};

/** Recognized text by button label. */
export const SAMPLE_TEXTS: Record<string, string> = {
  'Licence front': createFrontText({ birthDate, expiryDate }).join('\n'),
  'Licence front, no expiry': createFrontText({
    birthDate,
    expiryDate: null,
  }).join('\n'),
  'Licence front, ambiguous': [
    'DRIVER LICENSE',
    ...[birthDate, underageBirthDate].map(date => `DOB ${formatUsDate(date)}`),
    ...[expiryDate, pastExpiryDate].map(date => `EXP ${formatUsDate(date)}`),
  ].join('\n'),
  'Passport zone': createPassportZone({ birthDate, expiryDate }).join('\n'),
  'Passport zone, bad check digit': createPassportZone({
    birthDate,
    expiryDate,
    hasBadBirthCheckDigit: true,
  }).join('\n'),
};
