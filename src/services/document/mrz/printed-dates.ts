import type { IsoDate, TextScanResult } from '../../../types';
import { isSameMonthAndDay } from '../../../utils';
import { getLatestPassingBirthDate } from '../../age';
import { computeCheckDigit } from './check-digit';

function isBirthContradicted(
  zoneDate: IsoDate | null,
  printedDate: IsoDate | null,
  currentDate: IsoDate,
): boolean {
  const latestPassingDate = getLatestPassingBirthDate(currentDate);
  return (
    zoneDate !== null &&
    printedDate !== null &&
    isSameMonthAndDay(zoneDate, printedDate) &&
    zoneDate <= latestPassingDate &&
    printedDate > latestPassingDate
  );
}

function computeYearCheckDigit(date: IsoDate): number {
  return computeCheckDigit(date.slice(2, 4));
}

/** An issue date on the same day differs in its check digit, so is ignored. */
function isExpiryContradicted(
  zoneDate: IsoDate | null,
  printedDate: IsoDate | null,
  currentDate: IsoDate,
): boolean {
  return (
    zoneDate !== null &&
    printedDate !== null &&
    isSameMonthAndDay(zoneDate, printedDate) &&
    computeYearCheckDigit(zoneDate) === computeYearCheckDigit(printedDate) &&
    zoneDate >= currentDate &&
    printedDate < currentDate
  );
}

/**
 * An equal shift of both year digits (11 to 77) passes a check digit, so a date
 * that passes is unconfirmed when its printed counterpart would not.
 */
export function applyPrintedDates(
  { source, birthDate, expiryDate }: TextScanResult,
  printed: TextScanResult,
  currentDate: IsoDate,
): TextScanResult {
  return {
    source,
    birthDate: isBirthContradicted(
      birthDate.value,
      printed.birthDate.value,
      currentDate,
    )
      ? { ...birthDate, isUnconfirmed: true }
      : birthDate,
    expiryDate: isExpiryContradicted(
      expiryDate.value,
      printed.expiryDate.value,
      currentDate,
    )
      ? { ...expiryDate, isUnconfirmed: true }
      : expiryDate,
  };
}
