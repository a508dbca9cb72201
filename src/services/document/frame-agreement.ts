import type { DateField, IsoDate, TextScanResult } from '../../types';
import { isSameMonthAndDay } from '../../utils';
import { createUncertainField, getFieldDates } from './date-field';

export interface AgreedScan {
  result: TextScanResult;
  /** False while a further frame could still supply or confirm the expiry. */
  isExpirySettled: boolean;
}

export interface FrameAgreement {
  /** Returns null until an earlier frame agrees with `result` on the birth. */
  addFrame(result: TextScanResult): AgreedScan | null;
}

const REQUIRED_FRAME_COUNT = 2;
const MAX_RETAINED_FRAME_COUNT = 60;

/** Equal for fields with the same value or candidate set; '' when empty. */
function getFieldKey(field: DateField): string {
  return [...getFieldDates(field)].sort().join();
}

/** Returns null when too few of `fields` agree with `field`. */
function getAgreedField(
  field: DateField,
  fields: DateField[],
): DateField | null {
  const key = getFieldKey(field);
  const agreeing = fields.filter(other => getFieldKey(other) === key);
  if (key === '' || agreeing.length < REQUIRED_FRAME_COUNT) {
    return null;
  }
  // A frame that misses the reason for doubt does not refute it.
  return {
    ...field,
    isUnconfirmed: agreeing.some(other => other.isUnconfirmed),
  };
}

/** True when `date` is the same day and month as `birthDate` in a later year. */
function isYoungerReading(date: IsoDate, birthDate: IsoDate): boolean {
  return date > birthDate && isSameMonthAndDay(date, birthDate);
}

function agreeOnBirth(field: DateField, fields: DateField[]): DateField | null {
  const agreedField = getAgreedField(field, fields);
  const birthDate = agreedField?.value;
  const isYearDisputed =
    birthDate &&
    fields
      .flatMap(getFieldDates)
      .some(date => isYoungerReading(date, birthDate));
  return isYearDisputed ? { ...agreedField, isUnconfirmed: true } : agreedField;
}

/**
 * An expiry that one frame read is offered as uncertain: dropping it could
 * pass an expired document. So could outvoting an earlier expiry date.
 */
function agreeOnExpiry(fields: DateField[]): {
  field: DateField;
  isSettled: boolean;
} {
  const agreedField = fields
    .map(field => getAgreedField(field, fields))
    .find(field => field !== null);
  const expiryDate = agreedField?.value;
  const isUndisputed =
    expiryDate && fields.every(({ value }) => !value || value >= expiryDate);
  return {
    field: isUndisputed
      ? agreedField
      : createUncertainField(fields.flatMap(getFieldDates)),
    isSettled: agreedField !== undefined,
  };
}

/** Create one for each scan: it retains the dates of the frames it is given. */
export function createFrameAgreement(): FrameAgreement {
  let frames: TextScanResult[] = [];

  return {
    addFrame(result) {
      frames = [...frames, result].slice(-MAX_RETAINED_FRAME_COUNT);
      const birthDate = agreeOnBirth(
        result.birthDate,
        frames.map(frame => frame.birthDate),
      );
      if (!birthDate) {
        return null;
      }
      const birthKey = getFieldKey(birthDate);
      const expiry = agreeOnExpiry(
        frames
          .filter(frame => getFieldKey(frame.birthDate) === birthKey)
          .map(frame => frame.expiryDate),
      );
      return {
        result: { source: result.source, birthDate, expiryDate: expiry.field },
        isExpirySettled: expiry.isSettled,
      };
    },
  };
}
