import moment from 'moment';
import type { HistoryStore } from '../src/services/history';
import type {
  CaptureMethod,
  CheckRecord,
  Decision,
  IsoDate,
  Outcome,
} from '../src/types';
import { addDays, getCurrentDate, toMoment } from '../src/utils';

type Weights<T> = [value: T, weight: number][];
/** Returns a number from 0 up to 1. */
type Random = () => number;

const SAMPLE_DAY_COUNT = 30;
const CLOSED_DAY_INDEX = 11;
/** Sunday first. */
const RECORDS_PER_WEEKDAY = [75, 35, 45, 60, 105, 190, 215];

const HOUR_WEIGHTS: Weights<number> = [
  [0, 13],
  [1, 5],
  [16, 2],
  [17, 4],
  [18, 6],
  [19, 8],
  [20, 11],
  [21, 15],
  [22, 19],
  [23, 17],
];
const METHOD_WEIGHTS: Weights<CaptureMethod> = [
  ['barcode', 82],
  ['front', 8],
  ['passport', 5],
  ['manual', 5],
];
const OUTCOME_WEIGHTS: Weights<Outcome> = [
  ['pass', 94.5],
  ['underage', 3.3],
  ['expired', 2.2],
];
const DECISION_WEIGHTS: Record<Outcome, Weights<Decision>> = {
  pass: [
    ['allowed', 70],
    ['none', 29.3],
    ['denied', 0.7],
  ],
  underage: [
    ['denied', 85],
    ['none', 14],
    ['allowed', 1],
  ],
  expired: [
    ['denied', 78],
    ['none', 15],
    ['allowed', 7],
  ],
};

export interface HistorySize {
  lastDay: IsoDate;
  dayCount: number;
  recordsPerDay: number;
}

/** Saves `dayCount * recordsPerDay` records, the same ones on every call. */
export function generateHistory(
  history: HistoryStore,
  { lastDay, dayCount, recordsPerDay }: HistorySize,
): void {
  for (const day of listDays(lastDay, dayCount)) {
    createDayRecords(day, recordsPerDay).forEach(history.saveRecord);
  }
}

/** Saves a bar's last 30 days. A second call adds only the time since. */
export function loadSampleHistory(history: HistoryStore): void {
  const now = Date.now();
  listDays(getCurrentDate(), SAMPLE_DAY_COUNT)
    .filter((_, dayIndex) => dayIndex !== CLOSED_DAY_INDEX)
    .flatMap(day => createDayRecords(day, getSampleRecordCount(day)))
    .filter(record => Date.parse(record.createdAt) <= now)
    .forEach(history.saveRecord);
}

function listDays(lastDay: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    addDays(lastDay, dayIndex + 1 - dayCount),
  );
}

function getSampleRecordCount(day: IsoDate): number {
  const typicalCount = RECORDS_PER_WEEKDAY[toMoment(day).day()] ?? 0;
  return Math.round(typicalCount * (0.8 + 0.4 * createRandom(day)()));
}

function createDayRecords(day: IsoDate, recordCount: number): CheckRecord[] {
  const random = createRandom(day);
  const utcOffset = moment(day).hour(12).format('Z');
  const times = Array.from({ length: recordCount }, () => pickTime(random));
  return times.sort().map((time, index) => {
    const method = pickWeighted(random, METHOD_WEIGHTS);
    const outcome = pickWeighted(random, OUTCOME_WEIGHTS);
    const isTextScan = method === 'front' || method === 'passport';
    const canLackExpiry = method !== 'barcode' && outcome !== 'expired';
    return {
      id: `${day}-${String(index).padStart(10, '0')}`,
      createdAt: `${day}T${time}${utcOffset}`,
      localDay: day,
      method,
      outcome,
      expiryDetected: !(canLackExpiry && random() < 0.15),
      decision: pickWeighted(random, DECISION_WEIGHTS[outcome]),
      editedDates: isTextScan && random() < 0.1,
    };
  });
}

/** Returns HH:mm:ss.SSS. */
function pickTime(random: Random): string {
  const hours = pickWeighted(random, HOUR_WEIGHTS) + random();
  return new Date(hours * 3_600_000).toISOString().slice(11, 23);
}

function pickWeighted<T>(random: Random, weights: Weights<T>): T {
  const totalWeight = weights.reduce((sum, [, weight]) => sum + weight, 0);
  let remainingWeight = random() * totalWeight;
  for (const [value, weight] of weights) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) {
      return value;
    }
  }
  throw new RangeError('weights must not be empty');
}

/** A Park-Miller generator, seeded by `day`. */
function createRandom(day: IsoDate): Random {
  const modulus = 2_147_483_647;
  let state = (Date.parse(day) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
