import type { IsoDate } from '../../../types';
import { parseBarcodeDate } from './barcode-date';
import type { BarcodeFields } from './barcode-fields';

/** The file type, or the header's numbers when the file type is damaged. */
const HEADER = /(?:ANSI|AAMVA) *\d{4}|636\d{7,9}(?:DL|ID)\d{8}/;
const FIRST_ELEMENT = /(?:DL|ID)?D[A-D][A-Z]/;

// An element starts after a character that is not printable and any padding,
// and after the subfile type when it is the first of its subfile.
const BIRTH_ELEMENT = /(?:^|[^ -\uffff]) *(?:DL|ID)?DBB *([ -~]*)/g;
const EXPIRY_ELEMENT = /(?:^|[^ -\uffff]) *(?:DL|ID)?DBA *([ -~]*)/g;
const REGION_ELEMENT = /(?:^|[^ -\uffff]) *(?:DL|ID)?DAJ([A-Z]{2})\b/;

export function hasAamvaHeader(payload: string): boolean {
  return HEADER.test(payload);
}

/** Skips the header by its content, because its offsets are often wrong. */
function removeHeader(payload: string): string {
  const file = payload.slice(payload.search(HEADER));
  const elementIndex = file.search(FIRST_ELEMENT);
  return elementIndex === -1 ? '' : file.slice(elementIndex);
}

/** Returns the distinct valid dates of every occurrence of `element`. */
function readDates(elements: string, element: RegExp): IsoDate[] {
  const dates = [...elements.matchAll(element)]
    .map(([, value = '']) => parseBarcodeDate(value))
    .filter(date => date !== null);
  return [...new Set(dates)];
}

/** Returns null without a birth date, and when repeated elements conflict. */
export function readAamvaFields(payload: string): BarcodeFields | null {
  const elements = removeHeader(payload);
  const [birthDate, otherBirthDate] = readDates(elements, BIRTH_ELEMENT);
  const [expiryDate, otherExpiryDate] = readDates(elements, EXPIRY_ELEMENT);
  if (!birthDate || otherBirthDate || otherExpiryDate) {
    return null;
  }
  return {
    birthDate,
    expiryDate: expiryDate ?? null,
    isExpiryMonthOnly: false,
    issuingRegion: REGION_ELEMENT.exec(elements)?.[1] ?? null,
  };
}
