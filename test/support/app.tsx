import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createHistoryStore } from '../../src/services/history';
import type { CheckRecord, Settings } from '../../src/types';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { readAllPages, relaunch } from '../fixtures/history';
import { advanceTime } from './device';

/** How long Result ignores its buttons. */
export const INPUT_LOCK_MS = 300;

/** Returns the services of a phone on which the notice has been accepted. */
export function createServices(settings: Partial<Settings> = {}) {
  const services = createFakeServices();
  const instance = services.storage.openInstance('settings');
  Object.entries({ disclaimerAccepted: true, ...settings }).forEach(
    ([name, value]) => instance.setString(name, JSON.stringify(value)),
  );
  return services;
}

export async function launchApp(services = createServices()) {
  render(<App services={services} />);
  await advanceTime(10);
  return services;
}

export async function relaunchApp(services: FakeServices) {
  await advanceTime(100);
  screen.unmount();
  await launchApp(services);
}

export async function press(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  // The handler's promise is not awaited: some handlers never finish.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** The tests run as iOS, where a tab has the button role. */
export function openTab(name: string) {
  return press(name);
}

export async function enterText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Leaves Result on screen. */
export async function checkManually(birthText: string, expiryText = '') {
  await press('Enter manually');
  await enterText('Date of birth', birthText);
  await enterText('Expiry date (optional)', expiryText);
  await press('Check');
}

export async function emitPayload(services: FakeServices, payload: string) {
  await act(async () => services.camera.emitPayload(payload));
}

/** Leaves Result on screen. */
export async function scanBarcode(services: FakeServices, payload: string) {
  await press('Scan barcode');
  await emitPayload(services, payload);
}

export async function emitTextFrames(
  services: FakeServices,
  ...frames: string[][]
) {
  for (const lines of frames) {
    await act(async () => services.camera.emitTextFrame(lines));
  }
}

/** Waits for Result to accept input, then presses one of its buttons. */
export async function leaveResult(name: string) {
  await advanceTime(INPUT_LOCK_MS);
  await press(name);
}

/** Returns the stored records, oldest first, as the next launch reads them. */
export function readRecords({ storage }: FakeServices): CheckRecord[] {
  return readAllPages(relaunch(storage)).reverse();
}

/** Returns the services of a phone that holds `records`. */
export function createServicesWithHistory(records: CheckRecord[]) {
  const services = createServices();
  records.forEach(createHistoryStore(services.storage).saveRecord);
  return services;
}

export function isCheckScreenShown() {
  return screen.queryByText('21 or over if born on or before') !== null;
}
