import type { IsoDate } from '../../../types';
import { createIsoDate } from '../../../utils';

// Years are limited to 1900-2199. That excludes the placeholders 0000, 8888
// and 9999, and makes the orders exclusive: no month starts with 19, 20 or 21.
const YEAR_FIRST = /^((?:19|20|21)\d\d)[/-]?(\d\d)[/-]?(\d\d)(?!\d)/;
const MONTH_FIRST = /^(\d\d)[/-]?(\d\d)[/-]?((?:19|20|21)\d\d)(?!\d)/;

/**
 * Reads CCYYMMDD or MMDDCCYY from the start of `value`. The issuer and the
 * country element are not consulted, because issuers contradict them.
 */
export function parseBarcodeDate(value: string): IsoDate | null {
  const yearFirst = YEAR_FIRST.exec(value);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return createIsoDate(Number(year), Number(month), Number(day));
  }
  const monthFirst = MONTH_FIRST.exec(value);
  if (monthFirst) {
    const [, month, day, year] = monthFirst;
    return createIsoDate(Number(year), Number(month), Number(day));
  }
  return null;
}
