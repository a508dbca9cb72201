import moment, { type Moment } from 'moment';
import type { IsoDate } from '../types';

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns today's date in the device's time zone. */
export function getCurrentDate(): IsoDate {
  return toIsoDate(moment());
}

/** Returns midnight UTC, so that arithmetic ignores daylight-saving time. */
export function toMoment(date: IsoDate): Moment {
  return moment.utc(Date.parse(date));
}

/** Avoids moment's `format`, which is slower and depends on the locale. */
export function toIsoDate(date: Moment): IsoDate {
  const year = padNumber(date.year(), 4);
  const month = padNumber(date.month() + 1, 2);
  const day = padNumber(date.date(), 2);
  return `${year}-${month}-${day}`;
}

/** Returns null when the date does not exist. `month` is 1 to 12. */
export function createIsoDate(
  year: number,
  month: number,
  day: number,
): IsoDate | null {
  const date = moment.utc([year, month - 1, day]);
  return date.isValid() ? toIsoDate(date) : null;
}

/** `month` is 1 to 12. */
export function getDaysInMonth(year: number, month: number): number {
  return moment.utc([year, month - 1]).daysInMonth();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toMoment(date).add(dayCount, 'days'));
}

export function isSameMonthAndDay(left: IsoDate, right: IsoDate): boolean {
  return left.slice(-'MM-DD'.length) === right.slice(-'MM-DD'.length);
}

/** 29 February becomes 28 February in a non-leap year; see `getBirthday`. */
export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return toIsoDate(toMoment(date).add(yearCount, 'years'));
}
