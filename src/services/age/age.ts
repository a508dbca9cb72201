import { AGE_THRESHOLD } from '../../constants';
import type { IsoDate } from '../../types';
import { addDays, addYears, isSameMonthAndDay, toMoment } from '../../utils';

/**
 * Returns the date on which a person born on `birthDate` reaches `age`.
 * moment clamps 29 February to 28 February in a non-leap year, which would
 * pass that person one day early, so a clamped date moves to 1 March.
 */
export function getBirthday(birthDate: IsoDate, age: number): IsoDate {
  const birthday = addYears(birthDate, age);
  return isSameMonthAndDay(birthday, birthDate)
    ? birthday
    : addDays(birthday, 1);
}

export function hasReachedAge(
  birthDate: IsoDate,
  age: number,
  currentDate: IsoDate,
): boolean {
  return getBirthday(birthDate, age) <= currentDate;
}

export function getAge(birthDate: IsoDate, currentDate: IsoDate): number {
  const yearCount = toMoment(currentDate).year() - toMoment(birthDate).year();
  return hasReachedAge(birthDate, yearCount, currentDate)
    ? yearCount
    : yearCount - 1;
}

export function getLatestPassingBirthDate(currentDate: IsoDate): IsoDate {
  return addYears(currentDate, -AGE_THRESHOLD);
}
