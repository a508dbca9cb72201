import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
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
  returnToAppAt,
  scanBarcode,
  UNDERAGE_PAYLOAD,
} from '../../support';

const CLOCK_WARNING = "Check this phone's date";

async function denyUnderageCheck() {
  const services = await launchApp();
  await scanBarcode(services, UNDERAGE_PAYLOAD);
  await leaveResult('Deny');
  return services;
}

it("shows today's date and the latest birth date that passes", async () => {
  await launchApp();

  expect(screen.getByText('Jan 10, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Jan 10, 2006')).toBeOnTheScreen();
});

it('moves to the new day at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:59:00'));
  await denyUnderageCheck();

  await advanceTime(60_000);

  expect(screen.getByText('Jan 11, 2006')).toBeOnTheScreen();
  expect(screen.getByText('0 denied')).toBeOnTheScreen();
});

it('moves to the new day on return to the foreground', async () => {
  await launchApp();

  await returnToAppAt('2027-01-12T18:00:00');

  expect(screen.getByText('Jan 12, 2006')).toBeOnTheScreen();
});

it('opens the barcode scanner when its own tab is pressed', async () => {
  const { camera } = await launchApp();

  await openTab('Check');

  expect(camera.getView()?.onPayload).toBeDefined();
});

it('does not open the scanner when the tab is pressed on another tab', async () => {
  await launchApp();
  await openTab('Settings');

  await openTab('Check');

  expect(isCheckScreenShown()).toBe(true);
});

describe('the last check', () => {
  it('shows its outcome, decision and time', async () => {
    await denyUnderageCheck();

    expect(screen.getByText('Under 21 · Denied')).toBeOnTheScreen();
    expect(screen.getByText('Last check, 9:30 PM')).toBeOnTheScreen();
  });

  it('moves between the counts when its decision is changed', async () => {
    await denyUnderageCheck();

    await press('Change');
    await press('Allowed', 'radio');

    expect(screen.getByText('1 passed')).toBeOnTheScreen();
    expect(screen.getByText('0 denied')).toBeOnTheScreen();
  });

  it('keeps its decision and says so when the change fails', async () => {
    const services = await denyUnderageCheck();
    services.storage.failWrites(true);

    await press('Change');
    await press('Allowed', 'radio');

    expect(
      screen.getByText('Could not save this change. Try again.'),
    ).toBeOnTheScreen();
    expect(readRecords(services)).toMatchObject([{ decision: 'denied' }]);
  });

  it('can still be changed in a sheet that is open at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:59:00'));
    const services = await denyUnderageCheck();
    await press('Change');
    await advanceTime(60_000);

    await press('Allowed', 'radio');

    expect(readRecords(services)).toMatchObject([{ decision: 'allowed' }]);
  });

  it("closes the Change sheet on Android's back button", async () => {
    await denyUnderageCheck();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await press('Change');

    await pressSystemBack();

    platform.restore();
    expect(screen.queryByText('Change decision')).toBeNull();
  });
});

describe('the clock warning', () => {
  async function saveCheckOnFebruaryFirst() {
    jest.setSystemTime(new Date('2027-02-01T21:00:00'));
    await denyUnderageCheck();
  }

  it('shows before the release date', async () => {
    jest.setSystemTime(new Date('2026-06-01T12:00:00'));

    await launchApp();

    expect(screen.getByText(CLOCK_WARNING)).toBeOnTheScreen();
  });

  it('shows when the clock is over a day before the last check', async () => {
    await saveCheckOnFebruaryFirst();

    await returnToAppAt('2027-01-31T20:59:00');

    expect(screen.getByText(CLOCK_WARNING)).toBeOnTheScreen();
  });

  it('does not show when the clock is under a day before the last check', async () => {
    await saveCheckOnFebruaryFirst();

    await returnToAppAt('2027-01-31T21:01:00');

    expect(screen.queryByText(CLOCK_WARNING)).toBeNull();
  });

  it('does not prevent a check', async () => {
    jest.setSystemTime(new Date('2026-06-01T12:00:00'));

    await scanBarcode(await launchApp(), ADULT_PAYLOAD);

    expect(screen.getByText('21+ OK')).toBeOnTheScreen();
  });
});
