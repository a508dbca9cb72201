import { OCR_DIGIT } from '../ocr-digits';

type DatePart = 'year' | 'month' | 'day';

export interface DateFormat {
  pattern: RegExp;
  /** The part that each capture group holds. */
  order: DatePart[];
  isExact: boolean;
}

export const MONTH_FIRST: DatePart[] = ['month', 'day', 'year'];
export const DAY_FIRST: DatePart[] = ['day', 'month', 'year'];
const YEAR_FIRST: DatePart[] = ['year', 'month', 'day'];

/** The English and French prefixes of each month's name, January first. */
export const MONTH_PREFIXES = [
  ['JAN'],
  ['FEB', 'FEV'],
  ['MAR'],
  ['APR', 'AVR'],
  ['MAY', 'MAI'],
  ['JUN', 'JUIN'],
  ['JUL', 'JUIL'],
  ['AUG', 'AOU'],
  ['SEP'],
  ['OCT', '0CT'],
  ['NOV', 'N0V'],
  ['DEC'],
];

const PAIR = '(\\d\\d)';
const YEAR = '((?:19|20)\\d\\d)';
const SEPARATOR = ' ?[/-] ?';
const NO_DIGIT_BEFORE = '(?<!\\d)';
const NO_DIGIT_AFTER = '(?!\\d)';
const SPACED_YEAR_LAST = `${NO_DIGIT_BEFORE}${PAIR} ${PAIR} ${YEAR}${NO_DIGIT_AFTER}`;

const ANY_MONTH = MONTH_PREFIXES.flat().join('|');
const DAY = `${NO_DIGIT_BEFORE}(\\d\\d?)`;
/** One digit is a whole day only when nothing before it can be its tens. */
const EXACT_DAY = `${NO_DIGIT_BEFORE}(\\d\\d|(?<!${OCR_DIGIT}|\\d )\\d)`;
const GAP = '[ ./,-]{0,3}';
/** The slash between two languages, which OCR also reads as 1, 7, I or L. */
const LANGUAGE_GAP = '[ ./17IL-]{0,3}';
/** AUG, AUGUST, AUG/AOUT, or MAA/MAR with another language first. */
const MONTH_NAME = `(?:[A-Z]{3,4} ?/ ?)??(${ANY_MONTH})[A-Z]{0,6}(?:${LANGUAGE_GAP}[A-Z]{3,5})?`;
/** Stricter, because two digits after a street name are common. */
const MONTH_ABBREVIATION = `(${ANY_MONTH})[ST]?(?:${LANGUAGE_GAP}(?:${ANY_MONTH})[ST]?)?`;

const OCR_PAIR = `(${OCR_DIGIT}{2})`;
const OCR_YEAR = `((?:[1IL]9|[2Z][0O])${OCR_DIGIT}{2})`;
const OCR_SEPARATOR = ' ?[/.,-] ?';
/** A separator that was dropped, or read as a similar character. */
const LOST_SEPARATOR = '[ 17IL|\\\\()]?';

function defineExact(order: DatePart[], source: string): DateFormat {
  return { pattern: new RegExp(source, 'g'), order, isExact: true };
}

function defineInexact(order: DatePart[], source: string): DateFormat {
  return { ...defineExact(order, source), isExact: false };
}

/**
 * In order of precedence. The numeric formats with a four-digit year have no
 * boundaries, because OCR joins neighboring digits to either end of a date.
 */
export const DATE_FORMATS: DateFormat[] = [
  // 01/15/1990, 01-15-1990. After 19 or 20, it could start with a year.
  defineExact(
    MONTH_FIRST,
    `(?<!19|20)${PAIR}${SEPARATOR}${PAIR}${SEPARATOR}${YEAR}`,
  ),
  defineInexact(
    MONTH_FIRST,
    `${PAIR}${SEPARATOR}${PAIR}${SEPARATOR}${YEAR}${NO_DIGIT_AFTER}`,
  ),
  // 1990/01/15, 1990-01-15
  defineExact(YEAR_FIRST, `${YEAR}${SEPARATOR}${PAIR}${SEPARATOR}${PAIR}`),
  // 15 JAN 1990, 01 AUG/AOUT 1990
  defineExact(DAY_FIRST, `${EXACT_DAY}${GAP}${MONTH_NAME}${GAP}${YEAR}`),
  // 1990-JAN-15
  defineExact(YEAR_FIRST, `${YEAR}${GAP}${MONTH_NAME}${GAP}${PAIR}`),
  // JAN 15, 1990
  defineExact(MONTH_FIRST, `${MONTH_NAME}${GAP}${DAY}[ ,/-]{1,2}${YEAR}`),
  // O1/I5/199O, 01.15.1990, 199O/O1/15
  defineInexact(
    MONTH_FIRST,
    `${OCR_PAIR}${OCR_SEPARATOR}${OCR_PAIR}${OCR_SEPARATOR}${OCR_YEAR}`,
  ),
  defineInexact(
    YEAR_FIRST,
    `${OCR_YEAR}${OCR_SEPARATOR}${OCR_PAIR}${OCR_SEPARATOR}${OCR_PAIR}`,
  ),
  // 1/15/1990, which may have lost a digit
  defineInexact(MONTH_FIRST, `${DAY}${SEPARATOR}${DAY}${SEPARATOR}${YEAR}`),
  // 15/01/1990
  defineInexact(
    DAY_FIRST,
    `${DAY}${OCR_SEPARATOR}${PAIR}${OCR_SEPARATOR}${YEAR}`,
  ),
  // 0115/1990, 01/1511990, 1990101/15, 1990/0115
  defineInexact(MONTH_FIRST, `${PAIR}${LOST_SEPARATOR}${PAIR}/${YEAR}`),
  defineInexact(MONTH_FIRST, `${PAIR}/${PAIR}${LOST_SEPARATOR}${YEAR}`),
  defineInexact(YEAR_FIRST, `${YEAR}${LOST_SEPARATOR}${PAIR}/${PAIR}`),
  defineInexact(YEAR_FIRST, `${YEAR}/${PAIR}${LOST_SEPARATOR}${PAIR}`),
  // 1990 01 15, 01 15 1990, 15 01 1990
  defineInexact(
    YEAR_FIRST,
    `${NO_DIGIT_BEFORE}${YEAR} ${PAIR} ${PAIR}${NO_DIGIT_AFTER}`,
  ),
  defineInexact(MONTH_FIRST, SPACED_YEAR_LAST),
  defineInexact(DAY_FIRST, SPACED_YEAR_LAST),
  // O1 JAN 199O, 15) JAN 1990
  defineInexact(
    DAY_FIRST,
    `(${OCR_DIGIT}?\\d|\\d${OCR_DIGIT})\\W{0,2}${MONTH_NAME}${GAP}${OCR_YEAR}`,
  ),
  // 01-15-90, 15 JAN/JAN 90
  defineExact(
    MONTH_FIRST,
    `${NO_DIGIT_BEFORE}${PAIR}${SEPARATOR}${PAIR}${SEPARATOR}${PAIR}${NO_DIGIT_AFTER}`,
  ),
  defineExact(
    DAY_FIRST,
    `${EXACT_DAY}${GAP}${MONTH_ABBREVIATION}${GAP}${PAIR}${NO_DIGIT_AFTER}`,
  ),
  // O1-15.90
  defineInexact(
    MONTH_FIRST,
    `(?<!\\d\\d)${OCR_PAIR}${OCR_SEPARATOR}${OCR_PAIR}${OCR_SEPARATOR}${OCR_PAIR}${NO_DIGIT_AFTER}`,
  ),
  // 01151990, the birth date repeated beside the small portrait
  defineInexact(
    MONTH_FIRST,
    `${NO_DIGIT_BEFORE}${PAIR}${PAIR}${YEAR}${NO_DIGIT_AFTER}`,
  ),
];
