import { AGE_THRESHOLD } from '../../constants';
import type { IsoDate } from '../../types';
import { addYears, toIsoDate, toMoment } from '../../utils';

/**
 * Returns the date on which a person born on `birthDate` reaches `age`.
 * moment clamps 29 February to 28 February in a non-leap year, which would
 * pass that person one day early, so a clamped date moves to 1 March.
 */
export function getBirthday(birthDate: IsoDate, age: number): IsoDate {
  const birth = toMoment(birthDate);
  const birthday = birth.clone().add(age, 'years');
  const isClamped = birthday.date() !== birth.date();
  return toIsoDate(isClamped ? birthday.add(1, 'day') : birthday);
}

export function getAge(birthDate: IsoDate, currentDate: IsoDate): number {
  const yearCount = toMoment(currentDate).year() - toMoment(birthDate).year();
  const isBirthdayReached = getBirthday(birthDate, yearCount) <= currentDate;
  return isBirthdayReached ? yearCount : yearCount - 1;
}

export function getLatestPassingBirthDate(currentDate: IsoDate): IsoDate {
  return addYears(currentDate, -AGE_THRESHOLD);
}
