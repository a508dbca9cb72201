import type { KeyValueStorage, StorageService } from '../../src/types';

/** Values by key, by instance id. */
export type StorageContents = Record<string, Record<string, string>>;

export interface StorageUsage {
  openedInstanceIds: Set<string>;
  /** Values and keys returned by `getString` and `getAllKeys`. */
  readCount: number;
  /** Calls of `setString` and `deleteInstance`, failed ones included. */
  writeCount: number;
  writtenCharacterCount: number;
}

export interface FakeStorage extends StorageService {
  /** Makes `setString` and `deleteInstance` throw. */
  failWrites(isFailing: boolean): void;
  /** Like `failWrites`, for chosen writes. The next write has index 0. */
  failWritesWhere(isFailing: (writeIndex: number) => boolean): void;
  /** Makes `openInstance` throw for chosen instances. */
  failOpeningWhere(isFailing: (id: string) => boolean): void;
  /** Returns what `action` did to the storage. */
  measureUsage(action: () => void): StorageUsage;
  dumpContents(): StorageContents;
}

export function createFakeStorage(contents: StorageContents = {}): FakeStorage {
  const instances = new Map(
    Object.entries(contents).map(([id, values]) => [
      id,
      new Map(Object.entries(values)),
    ]),
  );
  let usage = createUsage();
  let writeIndex = 0;
  let isWriteFailing: (index: number) => boolean = () => false;
  let isOpeningFailing: (id: string) => boolean = () => false;

  function beginWrite(id: string): void {
    usage.writeCount += 1;
    if (isWriteFailing(writeIndex++)) {
      throw new Error(`Write to instance ${id} failed`);
    }
  }

  function openInstance(id: string): KeyValueStorage {
    if (isOpeningFailing(id)) {
      throw new Error(`Opening instance ${id} failed`);
    }
    const values = instances.get(id) ?? new Map<string, string>();
    instances.set(id, values);
    usage.openedInstanceIds.add(id);

    function assertNotDeleted(): void {
      if (instances.get(id) !== values) {
        throw new Error(`Instance ${id} was deleted`);
      }
    }

    return {
      getString(key) {
        assertNotDeleted();
        usage.readCount += 1;
        return values.get(key);
      },
      setString(key, value) {
        assertNotDeleted();
        beginWrite(id);
        usage.writtenCharacterCount += key.length + value.length;
        values.set(key, value);
      },
      getAllKeys() {
        assertNotDeleted();
        usage.readCount += values.size;
        // Reversed, because MMKV does not keep the order of insertion.
        return [...values.keys()].reverse();
      },
    };
  }

  return {
    openInstance,
    hasInstance: id => instances.has(id),
    deleteInstance(id) {
      beginWrite(id);
      instances.delete(id);
    },
    failWrites(isFailing) {
      isWriteFailing = () => isFailing;
    },
    failWritesWhere(isFailing) {
      writeIndex = 0;
      isWriteFailing = isFailing;
    },
    failOpeningWhere(isFailing) {
      isOpeningFailing = isFailing;
    },
    measureUsage(action) {
      const measuredUsage = createUsage();
      usage = measuredUsage;
      action();
      usage = createUsage();
      return measuredUsage;
    },
    dumpContents: () =>
      Object.fromEntries(
        [...instances].map(([id, values]) => [id, Object.fromEntries(values)]),
      ),
  };
}

function createUsage(): StorageUsage {
  return {
    openedInstanceIds: new Set(),
    readCount: 0,
    writeCount: 0,
    writtenCharacterCount: 0,
  };
}
