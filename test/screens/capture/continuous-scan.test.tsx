import { act, screen, within } from '@testing-library/react-native';
import { OutcomeIcon } from '../../../src/components';
import { BarcodeScanScreen } from '../../../src/screens';
import type { FakeServices } from '../../fakes/services';
import { createBarcodePayload } from '../../fixtures/documents';
import {
  ADULT_PAYLOAD,
  advanceTime,
  checkManually,
  createServices,
  emitPayload,
  isCheckScreenShown,
  launchApp,
  leaveResult,
  press,
  readRecords,
  scanBarcode,
  setAppState,
  UNDERAGE_PAYLOAD,
} from '../../support';

function launchWithContinuousScan() {
  return launchApp(
    createServices({ continuousScanOn: true, autoReturnSeconds: 2 }),
  );
}

/** Returns with the scanner open again after one adult's check. */
async function finishFirstCheck() {
  const services = await launchWithContinuousScan();
  await scanBarcode(services, ADULT_PAYLOAD);
  await advanceTime(2000);
  return services;
}

async function holdCardInView(
  services: FakeServices,
  payload: string,
  durationMs: number,
) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await emitPayload(services, payload);
    await advanceTime(500);
  }
}

it('saves 50 records for 50 cards with no tap after the first', async () => {
  const documents = [
    { birthDate: '1990-01-15', expiryDate: '2030-01-15', outcome: 'pass' },
    { birthDate: '2008-05-05', expiryDate: '2030-01-15', outcome: 'underage' },
    { birthDate: '1990-01-15', expiryDate: '2026-01-15', outcome: 'expired' },
  ];
  const cards = Array.from({ length: 50 }, (_, index) => ({
    ...documents[index % 3],
    documentNumber: `T${index}`,
  }));
  const services = await launchWithContinuousScan();
  await press('Scan barcode');

  for (const card of cards) {
    await holdCardInView(services, createBarcodePayload(card), 3000);
  }

  expect(readRecords(services).map(record => record.outcome)).toEqual(
    cards.map(card => card.outcome),
  );
});

it('adds no record for a card that stays in view', async () => {
  const services = await finishFirstCheck();

  await holdCardInView(services, ADULT_PAYLOAD, 20_000);

  expect(readRecords(services)).toHaveLength(1);
  expect(screen.getByText('Already checked')).toBeOnTheScreen();
});

it('adds no record for two checked cards that both stay in view', async () => {
  const services = await finishFirstCheck();
  await emitPayload(services, UNDERAGE_PAYLOAD);
  await advanceTime(2000);

  await emitPayload(services, ADULT_PAYLOAD);

  expect(screen.getByText('Already checked')).toBeOnTheScreen();
});

it('hides another card\'s record beside "Already checked"', async () => {
  const services = await finishFirstCheck();
  await emitPayload(services, UNDERAGE_PAYLOAD);
  await advanceTime(2000);

  await emitPayload(services, ADULT_PAYLOAD);

  expect(screen.queryByText(/Previous check/)).toBeNull();
});

it('shows the previous check without its outcome icon', async () => {
  await finishFirstCheck();

  const scanner = screen.UNSAFE_getByType(BarcodeScanScreen);
  expect(within(scanner).UNSAFE_queryByType(OutcomeIcon)).toBeNull();
});

it('ignores a card that was out of view for less than two seconds', async () => {
  const services = await finishFirstCheck();
  await advanceTime(1999);

  await emitPayload(services, ADULT_PAYLOAD);

  expect(screen.getByText('Already checked')).toBeOnTheScreen();
});

it('reads a card again after two seconds out of view', async () => {
  const services = await finishFirstCheck();
  await advanceTime(2000);

  await emitPayload(services, ADULT_PAYLOAD);

  expect(screen.getByText('Age 36')).toBeOnTheScreen();
});

it('does not count time in the background as time out of view', async () => {
  const services = await finishFirstCheck();
  await setAppState('background');
  await advanceTime(30_000);
  await setAppState('active');

  await emitPayload(services, ADULT_PAYLOAD);

  expect(screen.getByText('Already checked')).toBeOnTheScreen();
});

it('shows the previous check in the scanner', async () => {
  await finishFirstCheck();

  expect(screen.getByText('21+ OK · No decision')).toBeOnTheScreen();
  expect(screen.getByText('Previous check, 9:30 PM')).toBeOnTheScreen();
});

it('changes the decision of the previous check', async () => {
  const services = await finishFirstCheck();

  await press('Change');
  await press('Denied', 'radio');

  expect(readRecords(services)).toMatchObject([{ decision: 'denied' }]);
});

it('reads no card while a decision is being changed', async () => {
  const services = await finishFirstCheck();
  await press('Change');

  await emitPayload(services, UNDERAGE_PAYLOAD);

  expect(services.sound.tones).toHaveLength(1);
});

it('keeps the torch on between cards', async () => {
  const services = await launchWithContinuousScan();
  await press('Scan barcode');
  await press('Torch', 'switch');

  await emitPayload(services, ADULT_PAYLOAD);
  await advanceTime(2000);

  expect(services.camera.getView()).toMatchObject({
    isActive: true,
    isTorchOn: true,
  });
});

it('returns to Check after two idle minutes', async () => {
  await finishFirstCheck();

  await advanceTime(119_999);
  expect(isCheckScreenShown()).toBe(false);
  await advanceTime(1);

  expect(isCheckScreenShown()).toBe(true);
});

it('returns to Check after a manual check', async () => {
  await launchWithContinuousScan();
  await checkManually('01/15/1990');

  await leaveResult('Allow');

  expect(isCheckScreenShown()).toBe(true);
});

it('has no idle return with the setting off', async () => {
  await launchApp();
  await press('Scan barcode');

  await advanceTime(130_000);

  expect(isCheckScreenShown()).toBe(false);
});

it('reads a card next that was decoded together with the first', async () => {
  const services = await launchWithContinuousScan();
  await press('Scan barcode');
  await act(async () => {
    services.camera.emitPayload(ADULT_PAYLOAD);
    services.camera.emitPayload(UNDERAGE_PAYLOAD);
  });
  await advanceTime(2000);

  await emitPayload(services, UNDERAGE_PAYLOAD);

  expect(screen.getByText('UNDER 21')).toBeOnTheScreen();
});
