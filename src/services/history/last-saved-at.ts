import type { StorageService } from '../../types';
import { ROOT_INSTANCE_ID } from './instances';
import { decodeFields, encodeFields, isTimestamp } from './stored-value';

const KEY = 'lastSavedAt';

export function readLastSavedAt(storage: StorageService): string | null {
  return storage.hasInstance(ROOT_INSTANCE_ID)
    ? decodeTimestamp(storage.openInstance(ROOT_INSTANCE_ID).getString(KEY))
    : null;
}

/** Leaves an unreadable or newer-version value as it is. */
export function writeLastSavedAt(
  storage: StorageService,
  createdAt: string,
): void {
  const instance = storage.openInstance(ROOT_INSTANCE_ID);
  const stored = instance.getString(KEY);
  if (stored === undefined || decodeTimestamp(stored) !== null) {
    instance.setString(KEY, encodeFields([createdAt]));
  }
}

function decodeTimestamp(text: string | undefined): string | null {
  const [timestamp] = decodeFields(text) ?? [];
  return isTimestamp(timestamp) ? timestamp : null;
}
