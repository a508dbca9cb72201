import type { IsoDate } from '../../../types';
import { createIsoDate, getDaysInMonth } from '../../../utils';
import { isPlausibleExpiryDate } from '../plausibility';
import { parseBarcodeDate } from './barcode-date';
import type { BarcodeFields } from './barcode-fields';

/** Issuer 636028, licence number, expiry YYMM, birth date CCYYMMDD. */
const BRITISH_COLUMBIA_TRACK_2 = /;636028\d{1,20}=(\d\d)(\d\d)(\d{8})/;

/** Returns null when `month` is a code such as 77, 88 or 99. */
function getLastDayOfMonth(year: number, month: number): IsoDate | null {
  return month >= 1 && month <= 12
    ? createIsoDate(year, month, getDaysInMonth(year, month))
    : null;
}

function isSameMonth(leftDate: IsoDate, rightDate: IsoDate): boolean {
  return leftDate.slice(0, 7) === rightDate.slice(0, 7);
}

/** Reads the magnetic-stripe tracks that British Columbia's barcode holds. */
export function readStripeFields(
  payload: string,
  currentDate: IsoDate,
): BarcodeFields | null {
  const [, year, month, birthDigits = ''] =
    BRITISH_COLUMBIA_TRACK_2.exec(payload) ?? [];
  const birthDate = parseBarcodeDate(birthDigits);
  if (!birthDate) {
    return null;
  }
  const lastDay = getLastDayOfMonth(2000 + Number(year), Number(month));
  // A card that expired in 1999 would otherwise be valid until 2099.
  if (lastDay && !isPlausibleExpiryDate(lastDay, currentDate)) {
    return null;
  }
  // The card can expire on any day of its last month.
  const expiryDate =
    lastDay && !isSameMonth(lastDay, currentDate) ? lastDay : null;
  return {
    birthDate,
    expiryDate,
    isExpiryMonthOnly: expiryDate !== null,
    issuingRegion: 'BC',
  };
}
