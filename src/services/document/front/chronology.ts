import type { IsoDate } from '../../../types';
import { addDays } from '../../../utils';
import { getBirthday } from '../../age';
import type { FrontDate } from './tokens';

export function getLatestDate(dates: IsoDate[]): IsoDate | null {
  return dates.reduce<IsoDate | null>(
    (latest, date) => (latest && latest > date ? latest : date),
    null,
  );
}

/** Some issuers print the last day before the birthday, so both match. */
export function isBirthdayAtAge(
  date: IsoDate,
  birthDate: IsoDate,
  age: number,
): boolean {
  const birthday = getBirthday(birthDate, age);
  return date === birthday || addDays(date, 1) === birthday;
}

/** True when the date has an age label and that age fits `birthDate`. */
export function isMatchingAgeLimit(
  { date, label }: FrontDate,
  birthDate: IsoDate,
): boolean {
  return label?.age ? isBirthdayAtAge(date, birthDate, label.age) : false;
}

/** Returns the exact dates when there are any, otherwise all of `dates`. */
export function preferExact(dates: FrontDate[]): FrontDate[] {
  const exactDates = dates.filter(({ isExact }) => isExact);
  return exactDates.length > 0 ? exactDates : dates;
}
