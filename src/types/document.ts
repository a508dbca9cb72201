/** YYYY-MM-DD, a calendar date with no time zone. Sorts as a string. */
export type IsoDate = string;

export type CaptureMethod = 'barcode' | 'front' | 'passport' | 'manual';

export type Outcome = 'pass' | 'underage' | 'expired';

export interface DocumentDates {
  birthDate: IsoDate;
  expiryDate: IsoDate | null;
}

/** Held in memory until the Result screen closes. Never stored or logged. */
export interface ParsedDocument extends DocumentDates {
  /** The document gives no expiry day; `expiryDate` is the month's last day. */
  isExpiryMonthOnly: boolean;
  issuingRegion: string | null;
  source: CaptureMethod;
}

/** Pixels of the upright image, with a top-left origin. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  bounds?: Bounds;
}

export interface DateField {
  value: IsoDate | null;
  /** The dates to choose from when `value` is null because of ambiguity. */
  candidates: IsoDate[];
  isUnconfirmed: boolean;
}

export interface TextScanResult {
  source: 'passport' | 'front';
  birthDate: DateField;
  expiryDate: DateField;
}
