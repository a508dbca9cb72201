import type { IsoDate, KeyValueStorage, StorageService } from '../../types';
import { tryAction, tryRead } from '../../utils';
import {
  isIndexUsed,
  listUsedIndexes,
  openDayRecords,
  readEntry,
  type DayRecords,
} from './day-records';
import { addToSummary, createEmptySummary } from './day-summary';
import { getInstanceId, getMonth } from './instances';
import {
  decodeDayState,
  encodeDayState,
  STALE_SUMMARY,
  type DayState,
} from './summary-format';

export interface OpenDay extends DayState {
  records: DayRecords;
}

/** Keeps each day's summary in agreement with that day's records. */
export interface DayStates {
  /** Opens the day's records only when its summary must be rebuilt. */
  getState(day: IsoDate): DayState;
  /** Returns null when `day` has no instance. */
  openDay(day: IsoDate): OpenDay | null;
  /**
   * Calls `writeRecords`, which returns the day's new state. Throws only when
   * no record has been added or changed.
   */
  updateDay(day: IsoDate, writeRecords: (openDay: OpenDay) => DayState): void;
  clearCache(): void;
}

export function createDayStates(storage: StorageService): DayStates {
  const cache = new Map<IsoDate, DayState>();

  function hasRecords(day: IsoDate): boolean {
    return storage.hasInstance(getInstanceId(day));
  }

  function openMonth(day: IsoDate): KeyValueStorage {
    return storage.openInstance(getInstanceId(getMonth(day)));
  }

  /** Leaves an unreadable or newer-version summary as it is. */
  function writeSummary(day: IsoDate, text: string): void {
    const month = openMonth(day);
    const stored = month.getString(day);
    if (
      stored === undefined ||
      stored === STALE_SUMMARY ||
      decodeDayState(stored, day)
    ) {
      month.setString(day, text);
    }
  }

  function setState(day: IsoDate, state: DayState): DayState {
    cache.set(day, state);
    // After a failure the summary stays stale, and the next launch rebuilds it.
    tryAction(() => writeSummary(day, encodeDayState(state)));
    return state;
  }

  function loadState(day: IsoDate): DayState {
    // An interrupted clear leaves the summaries of deleted days behind.
    if (!hasRecords(day)) {
      return createEmptyState(day);
    }
    const text = tryRead(() => openMonth(day).getString(day), undefined);
    return (
      decodeDayState(text, day) ??
      setState(day, rebuildState(openDayRecords(storage, day)))
    );
  }

  function getState(day: IsoDate): DayState {
    const state = cache.get(day) ?? loadState(day);
    cache.set(day, state);
    return state;
  }

  function openDay(day: IsoDate): OpenDay | null {
    if (!hasRecords(day)) {
      return null;
    }
    const state = getState(day);
    const records = openDayRecords(storage, day);
    return isNextIndex(records, state.nextIndex)
      ? { ...state, records }
      : { ...setState(day, rebuildState(records)), records };
  }

  return {
    getState,
    openDay,
    updateDay(day, writeRecords) {
      const existingDay = openDay(day);
      // This also creates the month's instance before the day's.
      writeSummary(day, STALE_SUMMARY);
      const state = writeRecords(
        existingDay ?? {
          ...createEmptyState(day),
          records: openDayRecords(storage, day),
        },
      );
      setState(day, state);
    },
    clearCache: () => cache.clear(),
  };
}

function createEmptyState(day: IsoDate): DayState {
  return { summary: createEmptySummary(day), nextIndex: 0 };
}

/** False after a power failure that lost the last writes of one instance. */
function isNextIndex(records: DayRecords, index: number): boolean {
  return (
    !isIndexUsed(records, index) &&
    (index === 0 || isIndexUsed(records, index - 1))
  );
}

function rebuildState(records: DayRecords): DayState {
  let { summary, nextIndex } = createEmptyState(records.day);
  for (const index of listUsedIndexes(records)) {
    nextIndex = Math.max(nextIndex, index + 1);
    const entry = readEntry(records, index);
    if (entry) {
      summary = addToSummary(summary, entry.record);
    }
  }
  return { summary, nextIndex };
}
