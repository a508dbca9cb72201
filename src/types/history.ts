import type { CaptureMethod, IsoDate, Outcome } from './document';

export type Decision = 'allowed' | 'denied' | 'none';

export interface CheckRecord {
  /** 21 random characters. */
  id: string;
  /** Local time with its UTC offset: 2027-01-10T23:41:05.120-05:00. */
  createdAt: string;
  localDay: IsoDate;
  method: CaptureMethod;
  outcome: Outcome;
  expiryDetected: boolean;
  decision: Decision;
  editedDates: boolean;
}

export type RecordFilter = 'all' | 'passed' | 'denied';

export interface PassCounts {
  passed: number;
  denied: number;
}

export interface CheckCounts extends PassCounts {
  underage: number;
  expired: number;
  noExpiry: number;
  /** Underage or expired outcomes whose decision is `allowed`. */
  overridden: number;
}

export interface DaySummary extends CheckCounts {
  day: IsoDate;
  /** 24 entries, indexed by the local hour at which each check was made. */
  perHour: PassCounts[];
}

export interface ReportSummary {
  rangeStart: IsoDate;
  rangeEnd: IsoDate;
  totals: CheckCounts;
  /** One entry for each day of the range, oldest first. */
  perDay: DaySummary[];
}
