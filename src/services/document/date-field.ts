import type { DateField, IsoDate } from '../../types';

export function createEmptyField(): DateField {
  return { value: null, candidates: [], isUnconfirmed: false };
}

export function createValueField(
  value: IsoDate,
  isUnconfirmed: boolean,
): DateField {
  return { value, candidates: [], isUnconfirmed };
}

/**
 * Returns a field that requires the checker's attention: candidates, oldest
 * first, or an unconfirmed value when `dates` holds one distinct date.
 */
export function createUncertainField(dates: IsoDate[]): DateField {
  const candidates = [...new Set(dates)].sort();
  const [firstDate] = candidates;
  return firstDate && candidates.length === 1
    ? createValueField(firstDate, true)
    : { value: null, candidates, isUnconfirmed: false };
}

/** Returns the value, or the candidates when the field has no value. */
export function getFieldDates(field: DateField): IsoDate[] {
  return field.value ? [field.value] : field.candidates;
}
