export { createCheckRecord, isPassed, type CheckResult } from './check-record';
export { countTotal } from './day-summary';
export { createHistoryStore, type HistoryStore } from './history-store';
export type { RecordCursor, RecordPage, RecordQuery } from './record-page';
