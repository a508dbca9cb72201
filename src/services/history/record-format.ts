import type {
  CaptureMethod,
  CheckRecord,
  Decision,
  IsoDate,
  Outcome,
} from '../../types';
import {
  decodeFields,
  encodeFields,
  isCount,
  isTimestamp,
} from './stored-value';

const METHODS: CaptureMethod[] = ['barcode', 'front', 'passport', 'manual'];
const OUTCOMES: Outcome[] = ['pass', 'underage', 'expired'];
const DECISIONS: Decision[] = ['allowed', 'denied', 'none'];

export interface RecordEntry {
  record: CheckRecord;
  /**
   * The `runLength` records that end with this one are all passed or all
   * denied, so a filtered list can skip them without reading them.
   */
  runLength: number;
}

export function encodeEntry({ record, runLength }: RecordEntry): string {
  return encodeFields([
    record.id,
    record.createdAt,
    record.method,
    record.outcome,
    record.expiryDetected,
    record.decision,
    record.editedDates,
    runLength,
  ]);
}

/** Returns null when `text` is missing or unreadable. */
export function decodeEntry(
  text: string | undefined,
  localDay: IsoDate,
): RecordEntry | null {
  const [
    id,
    createdAt,
    method,
    outcome,
    expiryDetected,
    decision,
    editedDates,
    runLength,
  ] = decodeFields(text) ?? [];
  const isValid =
    typeof id === 'string' &&
    isTimestamp(createdAt) &&
    isOneOf(METHODS, method) &&
    isOneOf(OUTCOMES, outcome) &&
    typeof expiryDetected === 'boolean' &&
    isOneOf(DECISIONS, decision) &&
    typeof editedDates === 'boolean' &&
    isCount(runLength) &&
    runLength > 0;
  if (!isValid) {
    return null;
  }
  return {
    record: {
      id,
      createdAt,
      localDay,
      method,
      outcome,
      expiryDetected,
      decision,
      editedDates,
    },
    runLength,
  };
}

function isOneOf<T>(options: T[], value: unknown): value is T {
  return options.some(option => option === value);
}
