import type { StorageService } from '../../src/types';

/** Keeps each value in localStorage as `<instance id>/<key>`. */
export function createLocalStorage(
  isWriteFailing: () => boolean,
): StorageService {
  function listKeys(id: string): string[] {
    return Object.keys(localStorage).filter(key => key.startsWith(`${id}/`));
  }

  function assertWritable(id: string): void {
    if (isWriteFailing()) {
      throw new Error(`Write to instance ${id} failed`);
    }
  }

  return {
    openInstance: id => ({
      getString: key => localStorage.getItem(`${id}/${key}`) ?? undefined,
      setString(key, value) {
        assertWritable(id);
        localStorage.setItem(`${id}/${key}`, value);
      },
      getAllKeys: () => listKeys(id).map(key => key.slice(id.length + 1)),
    }),
    hasInstance: id => listKeys(id).length > 0,
    deleteInstance(id) {
      assertWritable(id);
      listKeys(id).forEach(key => localStorage.removeItem(key));
    },
  };
}
