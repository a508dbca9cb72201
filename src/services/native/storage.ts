import type { MMKV } from 'react-native-mmkv';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, StorageService } from '../../types';

export function createStorageService(): StorageService {
  const openInstances = new Map<string, MMKV>();

  function openInstance(id: string): KeyValueStorage {
    const instance =
      openInstances.get(id) ??
      createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    openInstances.set(id, instance);

    // `deleteMMKV` frees the native instance, and a later call on it crashes
    // the process, even after the same id is opened again.
    function getLiveInstance(): MMKV {
      if (openInstances.get(id) !== instance) {
        throw new Error(`Storage instance "${id}" was deleted`);
      }
      return instance;
    }

    return {
      getString: key => getLiveInstance().getString(key),
      setString: (key, value) => getLiveInstance().set(key, value),
      getAllKeys: () => getLiveInstance().getAllKeys(),
    };
  }

  function deleteInstance(id: string): void {
    openInstances.delete(id);
    // The return value tells whether files existed, not whether they are gone.
    deleteMMKV(id);
    if (existsMMKV(id)) {
      throw new Error(`Storage instance "${id}" still exists after deletion`);
    }
  }

  return { openInstance, hasInstance: id => existsMMKV(id), deleteInstance };
}
