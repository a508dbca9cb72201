import type { IsoDate } from '../../../types';
import { createIsoDate } from '../../../utils';
import { restoreDigits } from '../ocr-digits';
import { expandShortYear, getLatestPlausibleExpiryDate } from '../plausibility';
import { DATE_FORMATS, MONTH_PREFIXES, type DateFormat } from './date-formats';
import { DATE_MASK, extractTokens } from './line-text';
import { resolveFormats, type DateMatch } from './resolve-formats';
import type { PrintedDate } from './tokens';

/** Every format has a digit and at least three more characters. */
const POSSIBLE_DATE = /\d.{3}|.{3}\d/;

function parseNumber(text: string): number {
  return Number(restoreDigits(text));
}

function parseMonthName(text: string): number {
  return MONTH_PREFIXES.findIndex(prefixes => prefixes.includes(text)) + 1;
}

function readDate(
  match: RegExpExecArray,
  format: DateFormat,
  lineIndex: number,
  currentDate: IsoDate,
): DateMatch | null {
  const yearText = match[format.order.indexOf('year') + 1] ?? '';
  const monthText = match[format.order.indexOf('month') + 1] ?? '';
  const dayText = match[format.order.indexOf('day') + 1] ?? '';
  const hasShortYear = yearText.length === 2;
  const hasMonthName = monthText.length > 2;
  const year = parseNumber(yearText);
  const month = hasMonthName
    ? parseMonthName(monthText)
    : parseNumber(monthText);
  const day = parseNumber(dayText);
  const date = hasShortYear
    ? expandShortYear(
        year,
        month,
        day,
        getLatestPlausibleExpiryDate(currentDate),
      )
    : createIsoDate(year, month, day);
  const pastDate = hasShortYear
    ? expandShortYear(year, month, day, currentDate)
    : date;
  if (!date || !pastDate) {
    return null;
  }
  // The two-digit years 19 and 20 may be the first half of a four-digit year.
  const isTruncated = hasShortYear && (year === 19 || year === 20);
  return {
    lineIndex,
    start: match.index,
    end: match.index + match[0].length,
    date,
    pastDate,
    isExact: format.isExact && !isTruncated,
    format,
    hasMonthName,
    hasShortYear,
  };
}

/** Returns the dates in normalized `texts`, and the texts with them masked. */
export function findDates(
  texts: string[],
  currentDate: IsoDate,
): { printedDates: PrintedDate[]; maskedTexts: string[] } {
  const matches: DateMatch[] = [];
  const maskedTexts = texts.map((text, lineIndex) =>
    DATE_FORMATS.reduce((remainingText, format) => {
      if (!POSSIBLE_DATE.test(remainingText)) {
        return remainingText;
      }
      const { tokens, maskedText } = extractTokens(
        remainingText,
        format.pattern,
        DATE_MASK,
        match => readDate(match, format, lineIndex, currentDate),
      );
      matches.push(...tokens);
      return maskedText;
    }, text),
  );
  return {
    printedDates: resolveFormats(matches, texts, currentDate),
    maskedTexts,
  };
}
