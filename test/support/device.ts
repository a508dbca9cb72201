import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

/** Sunday, 10 January 2027, 9:30 PM in the test time zone. */
const DEFAULT_TIME = '2027-01-10T21:30:00';

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const backListeners = new Set<() => unknown>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(DEFAULT_TIME) });
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) =>
      addListener(appStateListeners, listener),
    );
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) =>
      addListener(backListeners, listener),
    );
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function emitAppState(status: AppStateStatus) {
  AppState.currentState = status;
  [...appStateListeners].forEach(listener => listener(status));
}

/** Android asks the newest listener first, until one handles the press. */
export function emitSystemBack() {
  [...backListeners].reverse().some(listener => listener());
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => emitAppState(status));
}

export async function pressSystemBack() {
  await act(async () => emitSystemBack());
}

/** Changes the clock while the app is in the background. */
export async function returnToAppAt(time: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
}
