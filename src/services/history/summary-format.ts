import type { DaySummary, IsoDate } from '../../types';
import { HOURS_PER_DAY } from './day-summary';
import { decodeFields, encodeFields, isCount } from './stored-value';

/** Replaces a day's summary while its records change. */
export const STALE_SUMMARY = encodeFields(['stale']);

export interface DayState {
  summary: DaySummary;
  /** One more than the highest record index in use. */
  nextIndex: number;
}

export function encodeDayState({ summary, nextIndex }: DayState): string {
  return encodeFields([
    nextIndex,
    summary.underage,
    summary.expired,
    summary.noExpiry,
    summary.overridden,
    summary.perHour.map(counts => counts.passed),
    summary.perHour.map(counts => counts.denied),
  ]);
}

/** Returns null when `text` is missing, stale or unreadable. */
export function decodeDayState(
  text: string | undefined,
  day: IsoDate,
): DayState | null {
  const [
    nextIndex,
    underage,
    expired,
    noExpiry,
    overridden,
    passedPerHour,
    deniedPerHour,
  ] = decodeFields(text) ?? [];
  const isValid =
    isCount(nextIndex) &&
    isCount(underage) &&
    isCount(expired) &&
    isCount(noExpiry) &&
    isCount(overridden) &&
    isCountPerHour(passedPerHour) &&
    isCountPerHour(deniedPerHour);
  if (!isValid) {
    return null;
  }
  return {
    nextIndex,
    summary: {
      day,
      passed: sumCounts(passedPerHour),
      denied: sumCounts(deniedPerHour),
      underage,
      expired,
      noExpiry,
      overridden,
      perHour: passedPerHour.map((passed, hour) => ({
        passed,
        denied: deniedPerHour[hour] ?? 0,
      })),
    },
  };
}

function isCountPerHour(value: unknown): value is number[] {
  return (
    Array.isArray(value) &&
    value.length === HOURS_PER_DAY &&
    value.every(isCount)
  );
}

function sumCounts(counts: number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}
