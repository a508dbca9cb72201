import moment from 'moment';
import { nanoid } from 'nanoid/non-secure';
import type { CheckRecord } from '../../types';
import { toIsoDate } from '../../utils';

const TIMESTAMP_FORMAT = 'YYYY-MM-DDTHH:mm:ss.SSSZ';

export type CheckResult = Pick<
  CheckRecord,
  'method' | 'outcome' | 'expiryDetected' | 'editedDates'
>;

/** Returns an undecided record, stamped with the current local time. */
export function createCheckRecord(result: CheckResult): CheckRecord {
  const now = moment();
  return {
    id: nanoid(),
    createdAt: now.format(TIMESTAMP_FORMAT),
    localDay: toIsoDate(now),
    method: result.method,
    outcome: result.outcome,
    expiryDetected: result.expiryDetected,
    decision: 'none',
    editedDates: result.editedDates,
  };
}

/** The decision overrides the outcome. A record that is not passed is denied. */
export function isPassed({
  outcome,
  decision,
}: Pick<CheckRecord, 'outcome' | 'decision'>): boolean {
  return decision === 'none' ? outcome === 'pass' : decision === 'allowed';
}

/** Returns the hour, 0 to 23, in the time zone where the check was made. */
export function getLocalHour(record: CheckRecord): number {
  return Number(record.createdAt.slice(11, 13));
}
