import type { IsoDate } from '../../../types';
import { getLatestPassingBirthDate } from '../../age';
import { DAY_FIRST, MONTH_FIRST, type DateFormat } from './date-formats';
import { DAY_FIRST_TITLE } from './label-forms';
import type { PrintedDate } from './tokens';

export interface DateMatch extends PrintedDate {
  format: DateFormat;
  hasMonthName: boolean;
  hasShortYear: boolean;
}

const MONTHS_PER_YEAR = 12;

function isNumeric(match: DateMatch, order: DateFormat['order']): boolean {
  return !match.hasMonthName && match.format.order === order;
}

/** True for 01/15/1990, whose second number cannot be a month. */
function provesMonthFirst(match: DateMatch): boolean {
  const day = Number(match.date.slice(8));
  return isNumeric(match, MONTH_FIRST) && day > MONTHS_PER_YEAR;
}

/** The day of `date` must be 12 or less. */
function swapMonthAndDay(date: IsoDate): IsoDate {
  const [year, month, day] = date.split('-');
  return `${year}-${day}-${month}`;
}

/** True when `date` passes as a birth or expiry date, but not read day first. */
function passesOnlyMonthFirst(date: IsoDate, currentDate: IsoDate): boolean {
  const dayFirstDate = swapMonthAndDay(date);
  const latestPassingDate = getLatestPassingBirthDate(currentDate);
  return (
    (date <= latestPassingDate && dayFirstDate > latestPassingDate) ||
    (date >= currentDate && dayFirstDate < currentDate)
  );
}

/** Decides whether 03/05 is 5 March or 3 May when no date on the card shows it. */
function resolveOrder(
  match: DateMatch,
  hasDayFirstTitle: boolean,
  currentDate: IsoDate,
): DateMatch {
  if (!isNumeric(match, MONTH_FIRST)) {
    return match;
  }
  if (hasDayFirstTitle) {
    return {
      ...match,
      date: swapMonthAndDay(match.date),
      pastDate: swapMonthAndDay(match.pastDate),
      isExact: false,
    };
  }
  return passesOnlyMonthFirst(match.date, currentDate)
    ? { ...match, isExact: false }
    : match;
}

/**
 * A card prints its fields in one format. Beside a four-digit year, a two-digit
 * year is a repetition or a fragment. Beside 15/01/1990, 03/05 may be 3 May.
 */
function markInconsistentFormats(matches: DateMatch[]): DateMatch[] {
  const hasFullYear = matches.some(match => !match.hasShortYear);
  const hasDayFirst = matches.some(match => isNumeric(match, DAY_FIRST));
  return matches.map(match =>
    (hasFullYear && match.hasShortYear) ||
    (hasDayFirst && isNumeric(match, MONTH_FIRST))
      ? { ...match, isExact: false }
      : match,
  );
}

/** Checks the format of each date against the rest of the card's `texts`. */
export function resolveFormats(
  matches: DateMatch[],
  texts: string[],
  currentDate: IsoDate,
): PrintedDate[] {
  const markedMatches = markInconsistentFormats(matches);
  if (matches.some(provesMonthFirst)) {
    return markedMatches;
  }
  const hasDayFirstTitle = texts.some(text => DAY_FIRST_TITLE.test(text));
  return markedMatches.map(match =>
    resolveOrder(match, hasDayFirstTitle, currentDate),
  );
}
