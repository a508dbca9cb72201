import type {
  CheckRecord,
  DaySummary,
  Decision,
  IsoDate,
  StorageService,
} from '../../types';
import { tryAction, tryRead } from '../../utils';
import {
  appendRecord,
  findRecord,
  replaceRecord,
  type IndexedRecord,
} from './day-records';
import { createDayStates } from './day-states';
import {
  addToSummary,
  countTotal,
  createEmptySummary,
  subtractFromSummary,
} from './day-summary';
import {
  cacheInstances,
  deleteAllInstances,
  isStorableDay,
  listStoredDays,
  listStoredMonths,
} from './instances';
import { readLastSavedAt, writeLastSavedAt } from './last-saved-at';
import {
  readLastRecord,
  readRecordPage,
  type RecordPage,
  type RecordQuery,
} from './record-page';

/** The saved checks, in the format of docs/storage.md. Reads never throw. */
export interface HistoryStore {
  /** Throws only when `record` was not stored. Ignores an id already stored. */
  saveRecord(record: CheckRecord): void;
  /** Throws only when the stored record with the id of `record` is unchanged. */
  changeDecision(record: CheckRecord, decision: Decision): void;
  getDaySummary(day: IsoDate): DaySummary;
  getLastRecord(day: IsoDate): CheckRecord | null;
  /** Returns `createdAt` of the most recently saved record. */
  getLastSavedAt(): string | null;
  /** Searches the storage for every month, so call it on demand only. */
  countRecords(): number;
  /** Lists days from the newest, and each day's records from the last saved. */
  getRecordPage(query: RecordQuery): RecordPage;
  /** Throws when an instance cannot be deleted. Some days may then be gone. */
  clear(): void;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
  /** Increases with each change, before the listeners are called. */
  getRevision(): number;
}

export function createHistoryStore(service: StorageService): HistoryStore {
  const storage = cacheInstances(service);
  const dayStates = createDayStates(storage);
  const listeners = new Set<() => void>();
  let revision = 0;

  function publishChange(): void {
    revision += 1;
    listeners.forEach(listener => listener());
  }

  function findStored({ id, localDay }: CheckRecord): IndexedRecord | null {
    const openDay = dayStates.openDay(localDay);
    return openDay && findRecord(openDay.records, id, openDay.nextIndex);
  }

  function saveRecord(record: CheckRecord): void {
    if (!isStorableDay(record.localDay)) {
      throw new RangeError(`localDay ${record.localDay} is out of range`);
    }
    if (findStored(record)) {
      return;
    }
    dayStates.updateDay(record.localDay, ({ records, summary, nextIndex }) => {
      appendRecord(records, record, nextIndex);
      return {
        summary: addToSummary(summary, record),
        nextIndex: nextIndex + 1,
      };
    });
    tryAction(() => writeLastSavedAt(storage, record.createdAt));
    publishChange();
  }

  function changeDecision(record: CheckRecord, decision: Decision): void {
    const stored = findStored(record);
    if (!stored) {
      throw new Error(`No readable record has the id ${record.id}`);
    }
    const changed = { ...stored.record, decision };
    dayStates.updateDay(record.localDay, ({ records, summary, nextIndex }) => {
      replaceRecord(records, { ...stored, record: changed }, nextIndex);
      const remainder = subtractFromSummary(summary, stored.record);
      return { summary: addToSummary(remainder, changed), nextIndex };
    });
    publishChange();
  }

  function getDaySummary(day: IsoDate): DaySummary {
    const state = tryRead(() => dayStates.getState(day), null);
    return state?.summary ?? createEmptySummary(day);
  }

  function countRecords(): number {
    return listStoredMonths(storage)
      .flatMap(month => listStoredDays(storage, month))
      .map(getDaySummary)
      .reduce((count, summary) => count + countTotal(summary), 0);
  }

  return {
    saveRecord,
    changeDecision,
    getDaySummary,
    getLastRecord: day => readLastRecord(dayStates, day),
    getLastSavedAt: () => tryRead(() => readLastSavedAt(storage), null),
    countRecords: () => tryRead(countRecords, 0),
    getRecordPage: query => readRecordPage(dayStates, query),
    clear() {
      try {
        deleteAllInstances(storage);
      } finally {
        dayStates.clearCache();
        publishChange();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getRevision: () => revision,
  };
}
