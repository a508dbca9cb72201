import moment, { type Moment } from 'moment';
import type { IsoDate } from '../types';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns today's date in the device's time zone. */
export function getCurrentDate(): IsoDate {
  return moment().format(ISO_DATE_FORMAT);
}

/** Returns midnight UTC, so that arithmetic ignores daylight-saving time. */
export function toMoment(date: IsoDate): Moment {
  return moment.utc(Date.parse(date));
}

export function toIsoDate(date: Moment): IsoDate {
  return date.format(ISO_DATE_FORMAT);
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
