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

export function getLatestPlausibleExpiryDate(currentDate: IsoDate): IsoDate {
  return addYears(currentDate, MAX_PLAUSIBLE_REMAINING_YEARS);
}

export function isPlausibleExpiryDate(
  expiryDate: IsoDate,
  currentDate: IsoDate,
): boolean {
  return expiryDate <= getLatestPlausibleExpiryDate(currentDate);
}

/** Reads `shortYear` (0 to 99) as 20YY, or as 19YY when that is after `latestDate`. */
export function expandShortYear(
  shortYear: number,
  month: number,
  day: number,
  latestDate: IsoDate,
): IsoDate | null {
  const recentDate = createIsoDate(2000 + shortYear, month, day);
  return recentDate && recentDate <= latestDate
    ? recentDate
    : createIsoDate(1900 + shortYear, month, day);
}
