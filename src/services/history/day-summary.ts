import type { CheckRecord, DaySummary, IsoDate, PassCounts } from '../../types';
import { getLocalHour, isPassed } from './check-record';

export const HOURS_PER_DAY = 24;

export function createEmptySummary(day: IsoDate): DaySummary {
  return {
    day,
    passed: 0,
    denied: 0,
    underage: 0,
    expired: 0,
    noExpiry: 0,
    overridden: 0,
    perHour: Array.from({ length: HOURS_PER_DAY }, () => ({
      passed: 0,
      denied: 0,
    })),
  };
}

export function countTotal(counts: PassCounts): number {
  return counts.passed + counts.denied;
}

export function addToSummary(
  summary: DaySummary,
  record: CheckRecord,
): DaySummary {
  return adjustSummary(summary, record, 1);
}

export function subtractFromSummary(
  summary: DaySummary,
  record: CheckRecord,
): DaySummary {
  return adjustSummary(summary, record, -1);
}

function adjustSummary(
  summary: DaySummary,
  record: CheckRecord,
  delta: 1 | -1,
): DaySummary {
  const field = isPassed(record) ? 'passed' : 'denied';
  const recordHour = getLocalHour(record);
  const adjusted = {
    ...summary,
    perHour: summary.perHour.map((counts, hour) =>
      hour === recordHour
        ? { ...counts, [field]: counts[field] + delta }
        : counts,
    ),
  };

  adjusted[field] += delta;
  if (record.outcome !== 'pass') {
    adjusted[record.outcome] += delta;
  }
  if (record.outcome !== 'pass' && record.decision === 'allowed') {
    adjusted.overridden += delta;
  }
  if (!record.expiryDetected) {
    adjusted.noExpiry += delta;
  }
  return adjusted;
}
