import { AGE_THRESHOLD } from '../../constants';
import type { DocumentDates, IsoDate, Outcome } from '../../types';
import { getAge, getBirthday } from './age';

export interface Evaluation {
  outcome: Outcome;
  age: number;
  /** The 21st birthday. */
  thresholdDate: IsoDate;
  /** True for an expired document as well, when its holder is under 21. */
  isUnderage: boolean;
}

function getOutcome(isExpired: boolean, isUnderage: boolean): Outcome {
  if (isExpired) {
    return 'expired';
  }
  return isUnderage ? 'underage' : 'pass';
}

export function evaluateDocument(
  { birthDate, expiryDate }: DocumentDates,
  currentDate: IsoDate,
): Evaluation {
  const age = getAge(birthDate, currentDate);
  const isUnderage = age < AGE_THRESHOLD;
  const isExpired = expiryDate !== null && expiryDate < currentDate;
  return {
    outcome: getOutcome(isExpired, isUnderage),
    age,
    thresholdDate: getBirthday(birthDate, AGE_THRESHOLD),
    isUnderage,
  };
}
