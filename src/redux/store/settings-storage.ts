import type { Storage } from 'redux-persist';
import { DEFAULT_SETTINGS } from '../../constants';
import type { StorageService } from '../../types';
import { parseJson } from '../../utils';
import { SETTING_VALIDATORS } from './settings-validation';

const INSTANCE_ID = 'settings';

/** The key under which redux-persist serializes the format version. */
const VERSION_KEY = '_persist';

/** redux-persist's serialized form: each setting's JSON text by its name. */
type SerializedSettings = Record<string, string>;

/**
 * Stores each setting under its own key and writes only changed ones, so that
 * an unreadable value costs that setting alone. The methods are async because
 * redux-persist reports only rejections to `writeFailHandler`.
 */
export function createSettingsStorage(storage: StorageService): Storage {
  const currentValues: SerializedSettings = Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]),
  );

  return {
    async getItem(): Promise<string> {
      const instance = storage.openInstance(INSTANCE_ID);
      for (const [name, isValid] of Object.entries(SETTING_VALIDATORS)) {
        const text = instance.getString(name);
        if (text !== undefined && isValid(parseJson(text))) {
          currentValues[name] = text;
        }
      }
      return JSON.stringify(currentValues);
    },

    async setItem(_key: string, serialized: string): Promise<void> {
      const { [VERSION_KEY]: version = '', ...values }: SerializedSettings =
        JSON.parse(serialized);
      for (const [name, text] of Object.entries(values)) {
        if (text !== currentValues[name]) {
          const instance = storage.openInstance(INSTANCE_ID);
          instance.setString(VERSION_KEY, version);
          instance.setString(name, text);
          currentValues[name] = text;
        }
      }
    },

    async removeItem(): Promise<void> {
      storage.deleteInstance(INSTANCE_ID);
    },
  };
}
