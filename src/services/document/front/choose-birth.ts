import type { DateField, IsoDate } from '../../../types';
import { addYears, isSameMonthAndDay } from '../../../utils';
import { getLatestPassingBirthDate, validateBirthDate } from '../../age';
import { createUncertainField, createValueField } from '../date-field';
import { isPlausibleBirthDate } from '../plausibility';
import { getLatestDate, isMatchingAgeLimit, preferExact } from './chronology';
import type { FrontDate, FrontText } from './tokens';

/** Longer than a document's validity, so an issue date does not qualify. */
const MIN_BIRTH_GAP_YEARS = 12;

function getPastDates(dates: FrontDate[]): IsoDate[] {
  return dates.map(({ pastDate }) => pastDate);
}

/** 06-09-29 is an expiry in 2029 rather than a birth in 1929. */
function canBeBirthDate(
  { date, pastDate }: FrontDate,
  currentDate: IsoDate,
): boolean {
  return date === pastDate
    ? validateBirthDate(date, currentDate) === null
    : isPlausibleBirthDate(pastDate, currentDate);
}

/**
 * Returns the dates that are old enough to be the birth date: years before
 * today, and years before the card's latest date unless it has no other.
 */
function findEarlyDates(dates: FrontDate[], currentDate: IsoDate): FrontDate[] {
  const latestDate = getLatestDate(dates.map(({ date }) => date));
  const hasLaterDate = dates.some(({ date }) => date !== latestDate);
  const referenceDate =
    latestDate && hasLaterDate && latestDate < currentDate
      ? latestDate
      : currentDate;
  const limit = addYears(referenceDate, -MIN_BIRTH_GAP_YEARS);
  return dates.filter(
    frontDate =>
      frontDate.date <= limit &&
      (frontDate.strength !== 'inline' || frontDate.label?.role === 'birth') &&
      canBeBirthDate(frontDate, currentDate),
  );
}

/** Returns the dates that differ from `birthDate` but cannot be issue dates. */
function findConflictingDates(
  birthDate: IsoDate,
  dates: FrontDate[],
  currentDate: IsoDate,
): FrontDate[] {
  const earliestIssueDate = addYears(birthDate, MIN_BIRTH_GAP_YEARS);
  return dates.filter(
    ({ date, isExact, strength }) =>
      strength !== 'inline' &&
      date !== birthDate &&
      date <= currentDate &&
      (date < earliestIssueDate ||
        (!isExact && isSameMonthAndDay(date, birthDate))),
  );
}

/** An adult's card with a minor notice needs age dates that match. */
function isContradictedByMinorNotice(
  birthDate: IsoDate,
  { dates, hasMinorNotice }: FrontText,
  currentDate: IsoDate,
): boolean {
  if (!hasMinorNotice || birthDate > getLatestPassingBirthDate(currentDate)) {
    return false;
  }
  const ageLimits = dates.filter(({ label }) => label?.role === 'ageLimit');
  return (
    ageLimits.length === 0 ||
    !ageLimits.every(ageLimit => isMatchingAgeLimit(ageLimit, birthDate))
  );
}

function isReliable(
  labelledDate: FrontDate,
  earlyDates: Set<FrontDate>,
): boolean {
  return (
    labelledDate.isExact &&
    labelledDate.strength !== 'weak' &&
    earlyDates.has(labelledDate)
  );
}

/** Returns the dates with a birth label that chronology does not contradict. */
function findLabelledDates(
  dates: FrontDate[],
  earlyDates: Set<FrontDate>,
  currentDate: IsoDate,
): FrontDate[] {
  return dates.filter(
    frontDate =>
      frontDate.label?.role === 'birth' &&
      canBeBirthDate(frontDate, currentDate) &&
      (frontDate.strength === 'inline' ||
        earlyDates.size === 0 ||
        earlyDates.has(frontDate)),
  );
}

/** Chronology alone never confirms a birth date. */
export function chooseBirthDate(
  frontText: FrontText,
  currentDate: IsoDate,
): DateField {
  const earlyDates = new Set(findEarlyDates(frontText.dates, currentDate));
  const labelledDates = findLabelledDates(
    frontText.dates,
    earlyDates,
    currentDate,
  );
  const [birthDate, otherBirthDate] = new Set(getPastDates(labelledDates));
  if (!birthDate) {
    return createUncertainField(getPastDates(preferExact([...earlyDates])));
  }
  if (otherBirthDate) {
    return createUncertainField(getPastDates(labelledDates));
  }

  const conflictingDates = findConflictingDates(
    birthDate,
    frontText.dates,
    currentDate,
  );
  const alternatives = conflictingDates.filter(
    other => other.isExact && earlyDates.has(other),
  );
  if (alternatives.length > 0) {
    return createUncertainField([birthDate, ...getPastDates(alternatives)]);
  }
  const isConfirmed =
    conflictingDates.length === 0 &&
    labelledDates.some(labelledDate => isReliable(labelledDate, earlyDates)) &&
    isPlausibleBirthDate(birthDate, currentDate) &&
    !isContradictedByMinorNotice(birthDate, frontText, currentDate);
  return createValueField(birthDate, !isConfirmed);
}
