import { screen } from '@testing-library/react-native';
import {
  ADULT_PAYLOAD,
  advanceTime,
  isCheckScreenShown,
  launchApp,
  leaveResult,
  openTab,
  press,
  pressSystemBack,
  readRecords,
  scanBarcode,
  setAppState,
} from '../../support';

async function openResultWithFailingStorage() {
  const services = await launchApp();
  await scanBarcode(services, ADULT_PAYLOAD);
  services.storage.failWrites(true);
  return services;
}

it.each([
  ['Allow', () => leaveResult('Allow')],
  ['the end of the countdown', () => advanceTime(8000)],
  ['system back', pressSystemBack],
])(
  'shows the toast and keeps the result when the save on %s fails',
  async (_exit, leave) => {
    await openResultWithFailingStorage();

    await leave();

    expect(screen.getByText('Could not save this check')).toBeOnTheScreen();
    expect(screen.getByText('21+ OK')).toBeOnTheScreen();
  },
);

it('stops the countdown after a failed save', async () => {
  const services = await openResultWithFailingStorage();
  await leaveResult('Allow');
  services.storage.failWrites(false);

  await advanceTime(60_000);

  expect(screen.getByText('21+ OK')).toBeOnTheScreen();
});

it('saves one record when a retry succeeds', async () => {
  const services = await openResultWithFailingStorage();
  await leaveResult('Allow');
  services.storage.failWrites(false);

  await press('Deny');

  expect(readRecords(services)).toMatchObject([{ decision: 'denied' }]);
});

it('keeps a failed decision for a later system back', async () => {
  const services = await openResultWithFailingStorage();
  await leaveResult('Deny');
  services.storage.failWrites(false);

  await pressSystemBack();

  expect(readRecords(services)).toMatchObject([{ decision: 'denied' }]);
});

it('leaves no record after "Close without saving"', async () => {
  const services = await openResultWithFailingStorage();
  await leaveResult('Allow');
  services.storage.failWrites(false);

  await press('Close without saving');

  expect(isCheckScreenShown()).toBe(true);
  expect(readRecords(services)).toEqual([]);
});

describe('when the save fails on going to the background', () => {
  it('clears the dates', async () => {
    await openResultWithFailingStorage();

    await setAppState('background');

    expect(
      screen.queryByText('Jan 15, 1990', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('saves the record on return', async () => {
    const services = await openResultWithFailingStorage();
    await setAppState('background');
    services.storage.failWrites(false);

    await setAppState('active');

    expect(readRecords(services)).toMatchObject([{ decision: 'none' }]);
  });

  it('shows the toast when the retry fails too', async () => {
    await openResultWithFailingStorage();
    await setAppState('background');

    await setAppState('active');

    expect(screen.getByText('Could not save this check')).toBeOnTheScreen();
  });

  it('does not restore the record after Clear history', async () => {
    const services = await openResultWithFailingStorage();
    await setAppState('background');
    await setAppState('active');
    services.storage.failWrites(false);
    await openTab('Settings');
    await press('Clear history');
    await press('Delete');

    await setAppState('active');

    expect(readRecords(services)).toEqual([]);
  });
});
