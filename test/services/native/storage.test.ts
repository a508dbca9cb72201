import type { MMKV } from 'react-native-mmkv';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import { createStorageService } from '../../../src/services/native/storage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(),
}));

function createInstance(): MMKV {
  const values = new Map<string, string>();
  const instance: Pick<MMKV, 'getString' | 'set' | 'getAllKeys'> = {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, String(value)),
    getAllKeys: () => [...values.keys()],
  };
  return instance as MMKV;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(createMMKV).mockImplementation(createInstance);
  jest.mocked(existsMMKV).mockReturnValue(false);
});

describe('openInstance', () => {
  it('asks MMKV to recover a damaged file instead of discarding it', () => {
    createStorageService().openInstance('history');

    expect(createMMKV).toHaveBeenCalledWith({
      id: 'history',
      recoveryStrategy: 'recover-on-error',
    });
  });

  it('shares values between two handles of one id', () => {
    const storage = createStorageService();
    const firstHandle = storage.openInstance('history');
    const secondHandle = storage.openInstance('history');

    firstHandle.setString('key', 'value');

    expect(secondHandle.getString('key')).toBe('value');
    expect(secondHandle.getAllKeys()).toEqual(['key']);
  });

  it('throws when MMKV cannot open the file', () => {
    jest.mocked(createMMKV).mockImplementation(() => {
      throw new Error('Failed to create MMKV instance!');
    });

    expect(() => createStorageService().openInstance('history')).toThrow(
      'Failed to create MMKV instance!',
    );
  });

  it('returns a handle that throws when a write fails', () => {
    const instance = createInstance();
    instance.set = () => {
      throw new Error('Failed to set value');
    };
    jest.mocked(createMMKV).mockReturnValue(instance);
    const handle = createStorageService().openInstance('history');

    expect(() => handle.setString('key', 'value')).toThrow(
      'Failed to set value',
    );
  });
});

describe('hasInstance', () => {
  it('finds an instance without loading it', () => {
    jest.mocked(existsMMKV).mockImplementation(id => id === 'history');

    expect(createStorageService().hasInstance('history')).toBe(true);
    expect(createMMKV).not.toHaveBeenCalled();
  });
});

describe('deleteInstance', () => {
  it('deletes the files of the id', () => {
    createStorageService().deleteInstance('history');

    expect(deleteMMKV).toHaveBeenCalledWith('history');
  });

  it('accepts an id that has no files', () => {
    jest.mocked(deleteMMKV).mockReturnValue(false);

    expect(() =>
      createStorageService().deleteInstance('history'),
    ).not.toThrow();
  });

  it('throws when the files remain although MMKV reports success', () => {
    jest.mocked(deleteMMKV).mockReturnValue(true);
    jest.mocked(existsMMKV).mockReturnValue(true);

    expect(() => createStorageService().deleteInstance('history')).toThrow(
      'still exists',
    );
  });

  it('invalidates an earlier handle, also after the id is opened again', () => {
    const storage = createStorageService();
    const handle = storage.openInstance('history');

    storage.deleteInstance('history');
    storage.openInstance('history');

    expect(() => handle.getString('key')).toThrow('was deleted');
    expect(() => handle.setString('key', 'value')).toThrow('was deleted');
    expect(() => handle.getAllKeys()).toThrow('was deleted');
  });

  it('opens an empty instance for the same id afterwards', () => {
    const storage = createStorageService();
    storage.openInstance('history').setString('key', 'value');

    storage.deleteInstance('history');

    expect(storage.openInstance('history').getAllKeys()).toEqual([]);
  });

  it('keeps the handles of other ids valid', () => {
    const storage = createStorageService();
    const settings = storage.openInstance('settings');
    settings.setString('key', 'value');

    storage.deleteInstance('history');

    expect(settings.getString('key')).toBe('value');
  });
});
