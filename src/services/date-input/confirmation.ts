import type { DateField, IsoDate } from '../../types';

/** True when the checker has to choose among the field's candidates. */
export function isAmbiguous(field: DateField): boolean {
  return field.value === null && field.candidates.length > 0;
}

/** True when `date` is still the field's unconfirmed value. */
export function isUnconfirmed(field: DateField, date: IsoDate | null): boolean {
  return field.isUnconfirmed && date !== null && date === field.value;
}

/**
 * True when a scanned field waits for the checker. `isAcknowledged` is the
 * checkbox of an unconfirmed date, or "No expiry date" of an ambiguous field.
 */
export function needsConfirmation(
  field: DateField,
  date: IsoDate | null,
  isAcknowledged: boolean,
): boolean {
  const isChoiceMissing = isAmbiguous(field) && date === null;
  return !isAcknowledged && (isChoiceMissing || isUnconfirmed(field, date));
}

/** Choosing a candidate, or adding a date that was not found, is no edit. */
export function isEdited(field: DateField, date: IsoDate | null): boolean {
  if (isAmbiguous(field)) {
    return date !== null && !field.candidates.includes(date);
  }
  return field.value !== null && date !== field.value;
}
