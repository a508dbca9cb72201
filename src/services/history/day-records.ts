import type {
  CheckRecord,
  IsoDate,
  KeyValueStorage,
  StorageService,
} from '../../types';
import { isPassed } from './check-record';
import { getInstanceId } from './instances';
import { decodeEntry, encodeEntry, type RecordEntry } from './record-format';
import { encodeFields } from './stored-value';

const RECORD_KEY_PATTERN = /^\d+$/;

/** One day's instance. A record's key is its index, in the order of saving. */
export interface DayRecords {
  day: IsoDate;
  instance: KeyValueStorage;
}

export interface IndexedRecord {
  index: number;
  record: CheckRecord;
}

export function openDayRecords(
  storage: StorageService,
  day: IsoDate,
): DayRecords {
  return { day, instance: storage.openInstance(getInstanceId(day)) };
}

/** True for an unreadable value too. */
export function isIndexUsed({ instance }: DayRecords, index: number): boolean {
  return instance.getString(String(index)) !== undefined;
}

export function listUsedIndexes({ instance }: DayRecords): number[] {
  return instance
    .getAllKeys()
    .filter(key => RECORD_KEY_PATTERN.test(key))
    .map(Number);
}

/** Returns null when the record at `index` is missing or unreadable. */
export function readEntry(
  { day, instance }: DayRecords,
  index: number,
): RecordEntry | null {
  return decodeEntry(instance.getString(String(index)), day);
}

export function findRecord(
  records: DayRecords,
  id: string,
  nextIndex: number,
): IndexedRecord | null {
  // The id key only spares each save a search: it is written before its record.
  if (records.instance.getString(getIdKey(id)) === undefined) {
    return null;
  }
  for (let index = nextIndex - 1; index >= 0; index--) {
    const record = readEntry(records, index)?.record;
    if (record?.id === id) {
      return { index, record };
    }
  }
  return null;
}

export function appendRecord(
  records: DayRecords,
  record: CheckRecord,
  nextIndex: number,
): void {
  const idKey = getIdKey(record.id);
  if (records.instance.getString(idKey) === undefined) {
    records.instance.setString(idKey, encodeFields([]));
  }
  writeRecord(records, { index: nextIndex, record });
}

export function replaceRecord(
  records: DayRecords,
  { index, record }: IndexedRecord,
  nextIndex: number,
): void {
  // Runs that include `index` are shortened first. A shorter run is always
  // valid, so the process may stop after any of these writes.
  for (let laterIndex = index + 1; laterIndex < nextIndex; laterIndex++) {
    const entry = readEntry(records, laterIndex);
    const runLength = laterIndex - index;
    if (entry && entry.runLength > runLength) {
      writeEntry(records, laterIndex, { ...entry, runLength });
    }
  }
  writeRecord(records, { index, record });
}

function writeRecord(
  records: DayRecords,
  { index, record }: IndexedRecord,
): void {
  const previous = readEntry(records, index - 1);
  const runLength =
    previous && isPassed(previous.record) === isPassed(record)
      ? previous.runLength + 1
      : 1;
  writeEntry(records, index, { record, runLength });
}

function writeEntry(
  { instance }: DayRecords,
  index: number,
  entry: RecordEntry,
): void {
  instance.setString(String(index), encodeEntry(entry));
}

function getIdKey(id: string): string {
  return `id:${id}`;
}
