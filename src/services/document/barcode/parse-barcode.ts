import type { DocumentDates, IsoDate, ParsedDocument } from '../../../types';
import { validateBirthDate, validateExpiryDate } from '../../age';
import { hasAamvaHeader, readAamvaFields } from './aamva';
import { readStripeFields } from './stripe';

/** PDF417 decodes to one character per byte, so this is 4 KB. */
const MAX_PAYLOAD_LENGTH = 4096;

function hasValidDates(
  { birthDate, expiryDate }: DocumentDates,
  currentDate: IsoDate,
): boolean {
  return (
    validateBirthDate(birthDate, currentDate) === null &&
    (expiryDate === null || validateExpiryDate(expiryDate, birthDate) === null)
  );
}

/** Returns null when `payload` is not a supported identity document. */
export function parseBarcode(
  payload: string,
  currentDate: IsoDate,
): ParsedDocument | null {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    return null;
  }
  const fields = hasAamvaHeader(payload)
    ? readAamvaFields(payload)
    : readStripeFields(payload, currentDate);
  return fields && hasValidDates(fields, currentDate)
    ? { ...fields, source: 'barcode' }
    : null;
}
