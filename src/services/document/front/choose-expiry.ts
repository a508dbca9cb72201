import { AGE_THRESHOLD } from '../../../constants';
import type { DateField, IsoDate } from '../../../types';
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
function isUnclaimed(
  frontDate: FrontDate,
  { birthDate, currentDate }: ExpiryContext,
): boolean {
  const { date, label, strength } = frontDate;
  if (strength === 'inline' || label?.role === 'otherExpiry') {
    return false;
  }
  switch (label?.role) {
    case 'ageLimit':
      return !isMatchingAgeLimit(frontDate, birthDate);
    case 'issue':
      return strength === 'weak' || date > currentDate;
    default:
      return true;
  }
}

/** True for the 21st birthday on a minor's card, unless it has its own label. */
function mayBeAgeLimit(date: IsoDate, context: ExpiryContext): boolean {
  const { birthDate, dates, hasMinorNotice } = context;
  return (
    hasMinorNotice &&
    isBirthdayAtAge(date, birthDate, AGE_THRESHOLD) &&
    !dates.some(
      other => other.date === date && other.label?.role === 'ageLimit',
    )
  );
}

/** Without a label, the latest date that follows the issue date is offered. */
function inferExpiryDate(context: ExpiryContext): DateField {
  const { currentDate, dates } = context;
  const issueDate = getLatestDate(
    getDates(dates.filter(({ label }) => label?.role === 'issue')).filter(
      date => date <= currentDate,
    ),
  );
  const options = dates.filter(
    frontDate =>
      isUnclaimed(frontDate, context) &&
      (!issueDate || frontDate.date > issueDate),
  );
  const latestDate = getLatestDate(getDates(options));
  const latestExactDate = getLatestDate(getDates(preferExact(options)));
  if (
    latestDate &&
    isBirthdayAtAge(latestDate, context.birthDate, AGE_THRESHOLD)
  ) {
    return createUncertainField(getDates(options));
  }
  return createUncertainField(
    getDates(options).filter(
      date =>
        date === latestDate || date === latestExactDate || date > currentDate,
    ),
  );
}

/** Returns the dates that could be the expiry in place of `labelledDate`. */
function findRivalDates(
  labelledDate: FrontDate,
  context: ExpiryContext,
): FrontDate[] {
  const { date: expiryDate, strength } = labelledDate;
  const isInline = strength === 'inline';
  const isLabelDoubtful = !isInline && mayBeAgeLimit(expiryDate, context);
  return context.dates.filter(other => {
    const isSwappable = !isInline && other.strength === 'nearby';
    return (
      other.date !== expiryDate &&
      (isUnclaimed(other, context) ||
        (isSwappable && !isMatchingAgeLimit(other, context.birthDate))) &&
      (other.date > expiryDate ||
        isLabelDoubtful ||
        other.label?.role === 'otherExpiry') &&
      !isBirthdayAtAge(other.date, context.birthDate, AGE_THRESHOLD)
    );
  });
}

/** A date paired by position could be the issue date or the age limit. */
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
  return isAfterIssue && !mayBeAgeLimit(expiryDate, context);
}

function isReliable(labelledDate: FrontDate, context: ExpiryContext): boolean {
  const { currentDate, dates, unpairedLabels } = context;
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
    ({ date, pastDate }) => date > birthDate && !birthDateSet.has(pastDate),
  );
  const context = { ...frontText, dates, birthDate, currentDate };
  const labelledDates = dates.filter(({ label }) => label?.role === 'expiry');
  const [labelledDate] = labelledDates;
  if (!labelledDate) {
    return inferExpiryDate(context);
  }

  const rivalDates = findRivalDates(labelledDate, context);
  const options = new Set(getDates([...labelledDates, ...rivalDates]));
  return options.size > 1
    ? createUncertainField([...options])
    : createValueField(labelledDate.date, !isReliable(labelledDate, context));
}
