import moment from 'moment';
import { RELEASE_DATE } from '../../constants';
import { getCurrentDate } from '../../utils';

/** True when the clock is before the release, or over a day before a save. */
export function isClockBehind(lastSavedAt: string | null): boolean {
  const isBeforeLastSave =
    lastSavedAt !== null && moment().add(24, 'hours').isBefore(lastSavedAt);
  return isBeforeLastSave || getCurrentDate() < RELEASE_DATE;
}
