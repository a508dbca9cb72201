import type { IsoDate } from '../../types';
import { addYears, createIsoDate } from '../../utils';
import { hasReachedAge } from '../age';

const MAX_PLAUSIBLE_AGE = 90;
const MAX_PLAUSIBLE_REMAINING_YEARS = 15;

export function isPlausibleBirthDate(
  birthDate: IsoDate,
  currentDate: IsoDate,
): boolean {
  return !hasReachedAge(birthDate, MAX_PLAUSIBLE_AGE + 1, currentDate);
}

export function isPlausibleExpiryDate(
  expiryDate: IsoDate,
  currentDate: IsoDate,
): boolean {
  return expiryDate <= addYears(currentDate, MAX_PLAUSIBLE_REMAINING_YEARS);
}

/** Expands `shortYear` (0 to 99) to the latest date not after `currentDate`. */
export function createPastDate(
  shortYear: number,
  month: number,
  day: number,
  currentDate: IsoDate,
): IsoDate | null {
  const recentDate = createIsoDate(2000 + shortYear, month, day);
  return recentDate && recentDate <= currentDate
    ? recentDate
    : createIsoDate(1900 + shortYear, month, day);
}
