import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  ADULT_PAYLOAD,
  advanceTime,
  checkManually,
  createServices,
  emitPayload,
  INPUT_LOCK_MS,
  isCheckScreenShown,
  launchApp,
  leaveResult,
  press,
  pressSystemBack,
  readRecords,
  scanBarcode,
  setAppState,
  UNDERAGE_PAYLOAD,
} from '../../support';

async function openResult(services = createServices()) {
  await launchApp(services);
  await scanBarcode(services, ADULT_PAYLOAD);
  return services;
}

it('saves nothing while the result is on screen', async () => {
  const services = await openResult();

  expect(readRecords(services)).toEqual([]);
});

it.each([
  ['Allow', 'allowed', () => leaveResult('Allow')],
  ['Deny', 'denied', () => leaveResult('Deny')],
  ['the end of the countdown', 'none', () => advanceTime(8000)],
  ['system back', 'none', pressSystemBack],
  ['the background', 'none', () => setAppState('background')],
])(
  'on %s, saves the decision %s and returns to Check',
  async (_exit, decision, leave) => {
    const services = await openResult();

    await leave();

    expect(readRecords(services)).toMatchObject([{ decision }]);
    expect(isCheckScreenShown()).toBe(true);
  },
);

it('stamps the record with the time at which the result appeared', async () => {
  const services = await openResult();

  await advanceTime(8000);

  expect(readRecords(services)[0].createdAt).toBe(
    '2027-01-10T21:30:00.010-05:00',
  );
});

it('stays open while the app is only inactive', async () => {
  await openResult();

  await setAppState('inactive');

  expect(screen.getByText('21+ OK')).toBeOnTheScreen();
});

it('ignores Allow for the first 300 ms', async () => {
  const services = await openResult();
  await advanceTime(299);

  await press('Allow');

  expect(readRecords(services)).toEqual([]);
});

it('keeps the first of two decisions that arrive together', async () => {
  const services = await openResult();
  await advanceTime(INPUT_LOCK_MS);
  const buttons = ['Deny', 'Allow'].map(name =>
    screen.getByRole('button', { name }),
  );

  await act(async () => buttons.forEach(button => fireEvent.press(button)));

  expect(readRecords(services)).toMatchObject([{ decision: 'denied' }]);
});

it('keeps the first result when a second barcode is decoded with it', async () => {
  const services = await launchApp();
  await press('Scan barcode');

  await act(async () => {
    services.camera.emitPayload(UNDERAGE_PAYLOAD);
    services.camera.emitPayload(ADULT_PAYLOAD);
  });

  expect(screen.getByText('UNDER 21')).toBeOnTheScreen();
});

describe('Rescan', () => {
  it('saves no record', async () => {
    const services = await openResult();

    await leaveResult('Rescan');
    await advanceTime(10_000);

    expect(readRecords(services)).toEqual([]);
  });

  it('reads the same card again', async () => {
    const services = await openResult();
    await leaveResult('Rescan');

    await emitPayload(services, ADULT_PAYLOAD);

    expect(screen.getByText('21+ OK')).toBeOnTheScreen();
  });

  it('opens an empty form after manual entry', async () => {
    await launchApp();
    await checkManually('01/15/1990');

    await leaveResult('Rescan');

    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('');
  });
});

describe('the countdown', () => {
  it('lasts autoReturnSeconds', async () => {
    await openResult(createServices({ autoReturnSeconds: 3 }));

    await advanceTime(2999);
    expect(screen.getByText('Closing in 1 s')).toBeOnTheScreen();
    await advanceTime(1);

    expect(isCheckScreenShown()).toBe(true);
  });

  it('pauses on a touch of the panel', async () => {
    await openResult();

    fireEvent(screen.getByText('Age 36'), 'pressIn');
    await advanceTime(60_000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('resumes from where it paused', async () => {
    await openResult();
    await advanceTime(3000);
    await press('Closing in 5 s');

    await press('Paused');
    await advanceTime(1000);

    expect(screen.getByText('Closing in 4 s')).toBeOnTheScreen();
  });

  it('does not run under a screen reader', async () => {
    const services = createServices();
    services.screenReader.isRunning = true;
    await openResult(services);

    await advanceTime(60_000);

    expect(screen.getByText('21+ OK')).toBeOnTheScreen();
  });
});
