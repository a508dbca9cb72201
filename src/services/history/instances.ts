import type { IsoDate, KeyValueStorage, StorageService } from '../../types';

/** YYYY-MM. */
export type IsoMonth = string;

// The storage cannot list its instances, so they are found by testing the id of
// every month in these years. That leaves no index that could be unreadable.
const FIRST_YEAR = 1970;
const LAST_YEAR = 2099;

export const ROOT_INSTANCE_ID = 'history';

export function getInstanceId(period: IsoMonth | IsoDate): string {
  return `${ROOT_INSTANCE_ID}-${period}`;
}

export function getMonth(day: IsoDate): IsoMonth {
  return day.slice(0, 7);
}

/** Whether `listStoredMonths` would find the records of `day`. */
export function isStorableDay(day: IsoDate): boolean {
  const year = Number(day.slice(0, 4));
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}

export function listStoredMonths(storage: StorageService): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
    months.push(...listStoredPeriods(storage, String(year), 12));
  }
  return months;
}

export function listStoredDays(
  storage: StorageService,
  month: IsoMonth,
): IsoDate[] {
  return listStoredPeriods(storage, month, 31);
}

function listStoredPeriods(
  storage: StorageService,
  prefix: string,
  periodCount: number,
): string[] {
  return Array.from(
    { length: periodCount },
    (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`,
  ).filter(period => storage.hasInstance(getInstanceId(period)));
}

/** Deletes a month after its days, so that a later call finds what is left. */
export function deleteAllInstances(storage: StorageService): void {
  for (const month of listStoredMonths(storage)) {
    for (const day of listStoredDays(storage, month)) {
      storage.deleteInstance(getInstanceId(day));
    }
    storage.deleteInstance(getInstanceId(month));
  }
  if (storage.hasInstance(ROOT_INSTANCE_ID)) {
    storage.deleteInstance(ROOT_INSTANCE_ID);
  }
}

/** Returns a view of `storage` that opens each instance once. */
export function cacheInstances(storage: StorageService): StorageService {
  const instances = new Map<string, KeyValueStorage>();
  return {
    openInstance(id) {
      const instance = instances.get(id) ?? storage.openInstance(id);
      instances.set(id, instance);
      return instance;
    },
    hasInstance: id => instances.has(id) || storage.hasInstance(id),
    deleteInstance(id) {
      instances.delete(id);
      storage.deleteInstance(id);
    },
  };
}
