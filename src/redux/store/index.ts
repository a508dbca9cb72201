import { configureStore, type Store } from '@reduxjs/toolkit';
import {
  PERSIST,
  REHYDRATE,
  persistReducer,
  persistStore,
  type Persistor,
} from 'redux-persist';
import type { Settings, StorageService } from '../../types';
import { checkSlice, settingsSlice } from '../reducers';
import { createSettingsStorage } from './settings-storage';

const SETTINGS_FORMAT_VERSION = 1;

export interface StoreState {
  settings: Settings;
  check: ReturnType<typeof checkSlice.reducer>;
}

export interface PersistedStore {
  store: Store<StoreState>;
  persistor: Persistor;
}

export function createPersistedStore(
  storage: StorageService,
  onWriteFailure: () => void,
): PersistedStore {
  const settingsReducer = persistReducer(
    {
      key: 'settings',
      version: SETTINGS_FORMAT_VERSION,
      storage: createSettingsStorage(storage),
      // After a timeout, redux-persist would replace the settings with defaults.
      timeout: 0,
      writeFailHandler: onWriteFailure,
    },
    settingsSlice.reducer,
  );
  const store = configureStore({
    reducer: { settings: settingsReducer, check: checkSlice.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] },
      }),
    // The DevTools action log would retain document dates.
    devTools: false,
  });
  return { store, persistor: persistStore(store) };
}
