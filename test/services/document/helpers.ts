import { parseTextFrame } from '../../../src/services/document';
import type { DateField, IsoDate, TextScanResult } from '../../../src/types';

export const CURRENT_DATE = '2027-01-10';

export const EMPTY_FIELD: DateField = {
  value: null,
  candidates: [],
  isUnconfirmed: false,
};

export function createConfirmed(value: IsoDate): DateField {
  return { ...EMPTY_FIELD, value };
}

export function createUnconfirmed(value: IsoDate): DateField {
  return { ...EMPTY_FIELD, value, isUnconfirmed: true };
}

export function createCandidates(...candidates: IsoDate[]): DateField {
  return { ...EMPTY_FIELD, candidates };
}

/** Parses `texts` as the lines of a frame without bounds. */
export function parseLines(...texts: string[]): TextScanResult | null {
  return parseTextFrame(
    texts.map(text => ({ text })),
    CURRENT_DATE,
  );
}
