import { DEFAULT_SETTINGS } from '../../src/constants';
import { createPersistedStore, updateSettings } from '../../src/redux';
import { createFakeStorage } from '../fakes/storage';

/** Format version 1, which every later release must open. */
const STORED_SETTINGS = {
  _persist: '{"version":1,"rehydrated":true}',
  disclaimerAccepted: 'true',
  vibrationOn: 'false',
  vibrationStrength: '"strong"',
  soundOn: 'false',
  soundVolume: '25',
  autoReturnSeconds: '3',
  continuousScanOn: 'true',
  appearance: '"light"',
  language: '"fr"',
};

const EXPECTED_SETTINGS = {
  disclaimerAccepted: true,
  vibrationOn: false,
  vibrationStrength: 'strong',
  soundOn: false,
  soundVolume: 25,
  autoReturnSeconds: 3,
  continuousScanOn: true,
  appearance: 'light',
  language: 'fr',
};

beforeEach(() => jest.useFakeTimers());

async function openStore(storage = createFakeStorage()) {
  const { store } = createPersistedStore(storage, () => {});
  await jest.runAllTimersAsync();
  return store;
}

it('starts with the defaults', async () => {
  const store = await openStore();

  expect(store.getState().settings).toMatchObject({
    disclaimerAccepted: false,
    vibrationOn: true,
    vibrationStrength: 'medium',
    soundOn: true,
    soundVolume: 70,
    autoReturnSeconds: 8,
    continuousScanOn: false,
    appearance: 'dark',
    language: 'system',
  });
});

it('reads format version 1', async () => {
  const store = await openStore(
    createFakeStorage({ settings: STORED_SETTINGS }),
  );

  expect(store.getState().settings).toMatchObject(EXPECTED_SETTINGS);
});

it('writes format version 1', async () => {
  const storage = createFakeStorage();
  const store = await openStore(storage);

  store.dispatch(updateSettings(EXPECTED_SETTINGS));
  await jest.runAllTimersAsync();

  expect(storage.dumpContents()).toEqual({ settings: STORED_SETTINGS });
});

it.each([
  ['soundVolume', '101'],
  ['soundVolume', '2.5'],
  ['soundVolume', '"25"'],
  ['autoReturnSeconds', '1'],
  ['autoReturnSeconds', '11'],
  ['vibrationStrength', '"stro'],
  ['vibrationOn', 'null'],
  ['language', '"de"'],
  ['appearance', ''],
])('replaces only %s with its default when it holds %s', async (name, text) => {
  const store = await openStore(
    createFakeStorage({ settings: { ...STORED_SETTINGS, [name]: text } }),
  );

  expect(store.getState().settings).toMatchObject({
    ...EXPECTED_SETTINGS,
    [name]: DEFAULT_SETTINGS[name],
  });
});

it('leaves the values of a newer version as they are at launch', async () => {
  const settings = {
    ...STORED_SETTINGS,
    _persist: '{"version":2}',
    language: '"de"',
    newSetting: 'true',
  };
  const storage = createFakeStorage({ settings });

  await openStore(storage);

  expect(storage.dumpContents()).toEqual({ settings });
});

it('does not overwrite settings that could not be read at launch', async () => {
  const storage = createFakeStorage({ settings: STORED_SETTINGS });
  storage.failOpeningWhere(() => true);
  const store = await openStore(storage);
  storage.failOpeningWhere(() => false);

  store.dispatch(updateSettings({ disclaimerAccepted: true }));
  await jest.runAllTimersAsync();

  expect(storage.dumpContents()).toEqual({ settings: STORED_SETTINGS });
});

it('writes a setting whose write failed together with the next change', async () => {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  // redux-persist logs the failure in development builds.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  storage.failWrites(true);
  store.dispatch(updateSettings({ soundOn: false }));
  await jest.runAllTimersAsync();
  storage.failWrites(false);
  consoleError.mockRestore();

  store.dispatch(updateSettings({ vibrationOn: false }));
  await jest.runAllTimersAsync();

  expect(storage.dumpContents().settings).toMatchObject({
    soundOn: 'false',
    vibrationOn: 'false',
  });
});
