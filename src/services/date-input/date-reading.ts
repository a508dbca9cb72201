import type { IsoDate } from '../../types';
import { createIsoDate, getDaysInMonth } from '../../utils';
import {
  validateBirthDate,
  validateExpiryDate,
  type BirthDateError,
  type ExpiryDateError,
} from '../age';
import { normalizeDateText } from './input-mask';

const DATE_PARTS = /^(\d{0,2})(?:\/(\d{0,2})(?:\/(\d{0,4}))?)?$/;
const CENTURY_PREFIXES = ['19', '20'];

export interface DateInputError {
  code:
    | BirthDateError
    | ExpiryDateError
    | 'birthRequired'
    | 'incomplete'
    | 'malformed'
    | 'twoDigitYear'
    | 'monthOutOfRange'
    | 'dayOutOfRange'
    | 'dayNotInMonth';
  /** More digits could still make the text valid. */
  isPending?: boolean;
  /** The month that a `dayNotInMonth` error is about. */
  month?: { firstDay: IsoDate; dayCount: number };
}

/** An empty optional field has neither a date nor an error. */
export interface DateReading {
  date: IsoDate | null;
  error: DateInputError | null;
}

export interface DateTexts {
  birthDate: string;
  expiryDate: string;
}

export type DateFieldName = keyof DateTexts;

function createFailure(error: DateInputError): DateReading {
  return { date: null, error };
}

function isOutOfRange(digits: string, max: number): boolean {
  return digits.length === 2 && (Number(digits) < 1 || Number(digits) > max);
}

function readDateText(text: string): DateReading {
  if (text.trim() === '') {
    return { date: null, error: null };
  }
  // Text that is being corrected, such as 01/0/1990, is read as it stands.
  const parts =
    DATE_PARTS.exec(text) ?? DATE_PARTS.exec(normalizeDateText(text));
  if (!parts) {
    return createFailure({ code: 'malformed' });
  }
  const [, month = '', day = '', year = ''] = parts;
  if (isOutOfRange(month, 12)) {
    return createFailure({ code: 'monthOutOfRange' });
  }
  if (isOutOfRange(day, 31)) {
    return createFailure({ code: 'dayOutOfRange' });
  }
  if (year.length === 2) {
    const isPending = CENTURY_PREFIXES.includes(year);
    return createFailure({ code: 'twoDigitYear', isPending });
  }
  const firstDay = createIsoDate(Number(year), Number(month), 1);
  if (!firstDay || Number(day) === 0 || year.length < 4) {
    return createFailure({ code: 'incomplete', isPending: true });
  }
  const date = createIsoDate(Number(year), Number(month), Number(day));
  if (!date) {
    const dayCount = getDaysInMonth(Number(year), Number(month));
    return createFailure({
      code: 'dayNotInMonth',
      month: { firstDay, dayCount },
    });
  }
  return { date, error: null };
}

function readBirthDate(text: string, currentDate: IsoDate): DateReading {
  const reading = readDateText(text);
  if (!reading.date) {
    return createFailure(
      reading.error ?? { code: 'birthRequired', isPending: true },
    );
  }
  const code = validateBirthDate(reading.date, currentDate);
  return code ? createFailure({ code }) : reading;
}

function readExpiryDate(text: string, birthDate: IsoDate | null): DateReading {
  const reading = readDateText(text);
  const code =
    reading.date && birthDate && validateExpiryDate(reading.date, birthDate);
  return code ? createFailure({ code }) : reading;
}

/** Parses and validates the two date fields of a form. */
export function readDateTexts(
  texts: DateTexts,
  currentDate: IsoDate,
): Record<DateFieldName, DateReading> {
  const birthDate = readBirthDate(texts.birthDate, currentDate);
  return {
    birthDate,
    expiryDate: readExpiryDate(texts.expiryDate, birthDate.date),
  };
}
