export { createCheckRecord, isPassed, type CheckResult } from './check-record';
export { createHistoryStore, type HistoryStore } from './history-store';
export type { RecordCursor, RecordPage, RecordQuery } from './record-page';
