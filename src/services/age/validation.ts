import { MAX_AGE } from '../../constants';
import type { IsoDate } from '../../types';
import { hasReachedAge } from './age';

export type BirthDateError = 'birthInFuture' | 'birthTooOld';

export type ExpiryDateError = 'expiryNotAfterBirth';

export function validateBirthDate(
  birthDate: IsoDate,
  currentDate: IsoDate,
): BirthDateError | null {
  if (birthDate > currentDate) {
    return 'birthInFuture';
  }
  return hasReachedAge(birthDate, MAX_AGE + 1, currentDate)
    ? 'birthTooOld'
    : null;
}

export function validateExpiryDate(
  expiryDate: IsoDate,
  birthDate: IsoDate,
): ExpiryDateError | null {
  return expiryDate > birthDate ? null : 'expiryNotAfterBirth';
}
