import type { CheckCounts, IsoDate, ReportSummary } from '../../types';
import { addDays } from '../../utils';
import type { HistoryStore } from '../history';

export type ReportRange = 'today' | 'week' | 'month';

const DAY_COUNTS: Record<ReportRange, number> = {
  today: 1,
  week: 7,
  month: 30,
};

/** Summarizes the days of `range`, the last of which is `currentDate`. */
export function createReportSummary(
  history: Pick<HistoryStore, 'getDaySummary'>,
  range: ReportRange,
  currentDate: IsoDate,
): ReportSummary {
  const dayCount = DAY_COUNTS[range];
  const rangeStart = addDays(currentDate, 1 - dayCount);
  const perDay = Array.from({ length: dayCount }, (_, dayIndex) =>
    history.getDaySummary(addDays(rangeStart, dayIndex)),
  );
  return {
    rangeStart,
    rangeEnd: currentDate,
    totals: sumCounts(perDay),
    perDay,
  };
}

function sumCounts(perDay: CheckCounts[]): CheckCounts {
  const sumField = (field: keyof CheckCounts): number =>
    perDay.reduce((sum, counts) => sum + counts[field], 0);
  return {
    passed: sumField('passed'),
    denied: sumField('denied'),
    underage: sumField('underage'),
    expired: sumField('expired'),
    noExpiry: sumField('noExpiry'),
    overridden: sumField('overridden'),
  };
}
