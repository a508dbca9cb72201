import type { CheckRecord, IsoDate, RecordFilter } from '../../types';
import { addDays, tryRead } from '../../utils';
import { isPassed } from './check-record';
import { readEntry, type IndexedRecord } from './day-records';
import type { DayStates } from './day-states';

const PAGE_SIZE = 50;

/** The position of a page's first record. Later saves do not move it. */
export interface RecordCursor {
  day: IsoDate;
  index: number;
}

export interface RecordQuery {
  rangeStart: IsoDate;
  rangeEnd: IsoDate;
  filter: RecordFilter;
  /** The previous page's `nextCursor`. Omit it for the first page. */
  cursor?: RecordCursor | null;
}

export interface RecordPage {
  records: CheckRecord[];
  /** Null on the last page. */
  nextCursor: RecordCursor | null;
}

interface DayQuery {
  day: IsoDate;
  filter: RecordFilter;
  limit: number;
  maxIndex?: number;
}

export function readRecordPage(
  dayStates: DayStates,
  { rangeStart, rangeEnd, filter, cursor }: RecordQuery,
): RecordPage {
  // The match after the page's last one becomes the cursor.
  const matches: IndexedRecord[] = [];
  let day = cursor?.day ?? rangeEnd;
  while (day >= rangeStart && matches.length <= PAGE_SIZE) {
    matches.push(
      ...readDayMatches(dayStates, {
        day,
        filter,
        limit: PAGE_SIZE + 1 - matches.length,
        maxIndex: day === cursor?.day ? cursor.index : undefined,
      }),
    );
    day = addDays(day, -1);
  }

  const next = matches[PAGE_SIZE];
  return {
    records: matches.slice(0, PAGE_SIZE).map(match => match.record),
    nextCursor: next ? { day: next.record.localDay, index: next.index } : null,
  };
}

export function readLastRecord(
  dayStates: DayStates,
  day: IsoDate,
): CheckRecord | null {
  const [match] = readDayMatches(dayStates, { day, filter: 'all', limit: 1 });
  return match?.record ?? null;
}

/** Returns the newest matches first, or none when the day cannot be opened. */
function readDayMatches(
  dayStates: DayStates,
  query: DayQuery,
): IndexedRecord[] {
  return tryRead(() => searchDay(dayStates, query), []);
}

function searchDay(
  dayStates: DayStates,
  { day, filter, limit, maxIndex = Infinity }: DayQuery,
): IndexedRecord[] {
  if (filter !== 'all' && dayStates.getState(day).summary[filter] === 0) {
    return [];
  }
  const openDay = dayStates.openDay(day);
  if (!openDay) {
    return [];
  }

  const matches: IndexedRecord[] = [];
  let index = Math.min(maxIndex, openDay.nextIndex - 1);
  while (index >= 0 && matches.length < limit) {
    const entry = readEntry(openDay.records, index);
    if (entry && matchesFilter(entry.record, filter)) {
      matches.push({ index, record: entry.record });
      index -= 1;
    } else {
      index -= entry?.runLength ?? 1;
    }
  }
  return matches;
}

function matchesFilter(record: CheckRecord, filter: RecordFilter): boolean {
  return filter === 'all' || isPassed(record) === (filter === 'passed');
}
