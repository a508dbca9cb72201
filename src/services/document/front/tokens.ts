import type { IsoDate } from '../../../types';

/** A range of characters in one normalized line. `end` is exclusive. */
export interface Span {
  lineIndex: number;
  start: number;
  end: number;
}

/**
 * `ageLimit`: the date on which the holder reaches an age (UNDER 21 UNTIL).
 * `otherExpiry`: the end of something other than the card (a visitor status).
 * `issue`: an issue, revision or replacement date.
 */
export type LabelRole =
  | 'birth'
  | 'expiry'
  | 'issue'
  | 'ageLimit'
  | 'otherExpiry';

export interface Label extends Span {
  role: LabelRole;
  /** The text only resembles the label. */
  isApproximate: boolean;
  /** The age that an `ageLimit` label names, otherwise null. */
  age: number | null;
}

export interface PrintedDate extends Span {
  /** A two-digit year is 20YY, or 19YY when 20YY is too distant for an expiry. */
  date: IsoDate;
  /** Equals `date`, except that a two-digit year is never in the future. */
  pastDate: IsoDate;
  /** False when characters were repaired or the format is ambiguous. */
  isExact: boolean;
}

/**
 * `inline`: the date directly follows its label on one line.
 * `nearby`: paired by position, which chronology has to support.
 * `weak`: an approximate label, or one of several that could own the date.
 */
export type PairingStrength = 'inline' | 'nearby' | 'weak';

export interface Pairing {
  label: Label;
  printedDate: PrintedDate;
  strength: PairingStrength;
}

export interface FrontDate extends PrintedDate {
  /** Both are null for a date without a label. */
  label: Label | null;
  strength: PairingStrength | null;
}

export interface FrontText {
  dates: FrontDate[];
  unpairedLabels: Label[];
  /** The card says that its holder was a minor, with or without a date. */
  hasMinorNotice: boolean;
}

export function compareSpans(left: Span, right: Span): number {
  return left.lineIndex - right.lineIndex || left.start - right.start;
}
