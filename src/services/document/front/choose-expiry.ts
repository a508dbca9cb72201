import { AGE_THRESHOLD } from '../../../constants';
import type { DateField, IsoDate } from '../../../types';
import { validateExpiryDate } from '../../age';
import { createUncertainField, createValueField } from '../date-field';
import { isPlausibleExpiryDate } from '../plausibility';
import {
  getLatestDate,
  isBirthdayAtAge,
  isMatchingAgeLimit,
  preferExact,
} from './chronology';
import type { FrontDate, FrontText } from './tokens';

interface ExpiryContext extends FrontText {
  /** The birth date, or its earliest candidate. */
  birthDate: IsoDate;
  currentDate: IsoDate;
}

function getDates(dates: FrontDate[]): IsoDate[] {
  return dates.map(({ date }) => date);
}

/** True when the date has no label, or one that may belong to another date. */
function isUnassigned(
  frontDate: FrontDate,
  { birthDate, currentDate }: ExpiryContext,
): boolean {
  const { date, label, strength } = frontDate;
  if (strength === 'inline') {
    return false;
  }
  switch (label?.role) {
    case 'ageLimit':
      return !isMatchingAgeLimit(frontDate, birthDate);
    case 'issue':
      return strength === 'weak' || date > currentDate;
    case 'otherExpiry':
      return strength === 'weak';
    default:
      return true;
  }
}

/** True for the 21st birthday, unless the card also prints it as such. */
function mayBeAgeLimit(
  date: IsoDate,
  { birthDate, dates }: ExpiryContext,
): boolean {
  return (
    isBirthdayAtAge(date, birthDate, AGE_THRESHOLD) &&
    !dates.some(
      other => other.date === date && other.label?.role === 'ageLimit',
    )
  );
}

/** Offers the latest dates that are assigned to no other label. */
function inferExpiryDate(context: ExpiryContext): DateField {
  const { birthDate, currentDate, dates } = context;
  const issueDates = dates.filter(
    other => other.label?.role === 'issue' && !isUnassigned(other, context),
  );
  const issueDate = getLatestDate(getDates(issueDates)) ?? birthDate;
  const options = dates.filter(
    other => other.date > issueDate && isUnassigned(other, context),
  );
  const latestDate = getLatestDate(getDates(options));
  if (latestDate && isBirthdayAtAge(latestDate, birthDate, AGE_THRESHOLD)) {
    return createUncertainField(getDates(options));
  }
  const latestExactDate = getLatestDate(getDates(preferExact(options)));
  return createUncertainField(
    getDates(options).filter(
      date =>
        date === latestDate || date === latestExactDate || date > currentDate,
    ),
  );
}

/** Returns the dates that could be the expiry in place of `labelledDate`. */
function findConflictingDates(
  { date: expiryDate, strength }: FrontDate,
  context: ExpiryContext,
): FrontDate[] {
  const { birthDate, dates } = context;
  if (strength === 'inline') {
    return dates.filter(
      other =>
        other.date > expiryDate &&
        isUnassigned(other, context) &&
        !isBirthdayAtAge(other.date, birthDate, AGE_THRESHOLD),
    );
  }
  if (mayBeAgeLimit(expiryDate, context)) {
    return dates.filter(other => isUnassigned(other, context));
  }
  // An issue date after the expiry means that the two labels are swapped.
  return dates.filter(
    other =>
      other.date > expiryDate &&
      (isUnassigned(other, context) || other.label?.role === 'issue'),
  );
}

/** A date paired by position could be an issue, visitor or age date. */
function isPairingSupported(
  { date: expiryDate, strength }: FrontDate,
  context: ExpiryContext,
): boolean {
  if (strength !== 'nearby') {
    return strength === 'inline';
  }
  const isAfterIssue =
    expiryDate > context.currentDate ||
    context.dates.some(({ date, isExact }) => isExact && date < expiryDate);
  const hasDetachedVisitorDate = context.dates.some(
    other => other.label?.role === 'otherExpiry' && other.strength !== 'inline',
  );
  return (
    isAfterIssue &&
    !hasDetachedVisitorDate &&
    !mayBeAgeLimit(expiryDate, context)
  );
}

function isReliable(labelledDate: FrontDate, context: ExpiryContext): boolean {
  const { birthDate, currentDate, dates, unpairedLabels } = context;
  const hasUnreadExpiry = unpairedLabels.some(
    ({ role }) => role === 'expiry' || role === 'otherExpiry',
  );
  const isIssuedLater = dates.some(
    ({ date, label }) => label?.role === 'issue' && date >= labelledDate.date,
  );
  return (
    labelledDate.isExact &&
    !hasUnreadExpiry &&
    !isIssuedLater &&
    validateExpiryDate(labelledDate.date, birthDate) === null &&
    isPairingSupported(labelledDate, context) &&
    isPlausibleExpiryDate(labelledDate.date, currentDate)
  );
}

/** `birthDates` is the birth field's value or its candidates, oldest first. */
export function chooseExpiryDate(
  frontText: FrontText,
  birthDates: [IsoDate, ...IsoDate[]],
  currentDate: IsoDate,
): DateField {
  const [birthDate] = birthDates;
  const birthDateSet = new Set(birthDates);
  const dates = frontText.dates.filter(
    ({ date, pastDate, strength }) =>
      !birthDateSet.has(pastDate) &&
      (date > birthDate || strength === 'inline'),
  );
  const context = { ...frontText, dates, birthDate, currentDate };
  const labelledDates = dates.filter(({ label }) => label?.role === 'expiry');
  const [labelledDate] = labelledDates;
  if (!labelledDate) {
    return inferExpiryDate(context);
  }

  const conflictingDates = findConflictingDates(labelledDate, context);
  const options = new Set(getDates([...labelledDates, ...conflictingDates]));
  return options.size > 1
    ? createUncertainField([...options])
    : createValueField(labelledDate.date, !isReliable(labelledDate, context));
}
