import { act, screen } from '@testing-library/react-native';
import {
  ADULT_PAYLOAD,
  advanceTime,
  createServices,
  emitPayload,
  launchApp,
  press,
  scanBarcode,
  setAppState,
} from '../../support';

describe.each([
  ['Scan barcode', 10_000],
  ['Scan front/passport', 15_000],
])('%s', (scannerName, offerDelayMs) => {
  async function openScanner(cameraState = {}) {
    const services = createServices();
    Object.assign(services.camera, cameraState);
    await launchApp(services);
    await press(scannerName);
    return services;
  }

  it('starts the camera once the prompt is accepted', async () => {
    const { camera } = await openScanner({ permissionStatus: 'requestable' });

    expect(camera.getView()?.isActive).toBe(true);
  });

  it('offers manual entry while the prompt is unanswered', async () => {
    await openScanner({ permissionStatus: 'requestable', promptAnswer: null });

    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Enter manually' }),
    ).toBeEnabled();
  });

  it('shows the denied state after one refusal on Android', async () => {
    await openScanner({
      permissionStatus: 'requestable',
      promptAnswer: 'requestable',
    });

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('opens the system settings from the denied state', async () => {
    const { system } = await openScanner({ permissionStatus: 'blocked' });

    await press('Open settings');

    expect(system.settingsOpenCount).toBe(1);
  });

  it('starts the camera on return from granting it in the settings', async () => {
    const { camera } = await openScanner({ permissionStatus: 'blocked' });
    await setAppState('background');
    camera.permissionStatus = 'granted';

    await setAppState('active');

    expect(camera.getView()?.isActive).toBe(true);
  });

  it.each([
    ['unavailable', 'No camera found'],
    ['busy', 'The camera is in use'],
    ['error', 'The camera stopped'],
  ])('explains the fault %s', async (fault, message) => {
    const { camera } = await openScanner();

    await act(async () => camera.emitFault(fault));

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('removes the busy message when frames start again', async () => {
    const { camera } = await openScanner();
    await act(async () => camera.emitFault('busy'));

    await act(async () => camera.getView()?.onStarted({ hasTorch: true }));

    expect(screen.queryByText('The camera is in use')).toBeNull();
  });

  it('mounts a new camera view on "Try again"', async () => {
    const { camera } = await openScanner();
    await act(async () => camera.emitFault('error'));

    await press('Try again');

    expect(camera.getMountCount()).toBe(2);
  });

  it('shows the error state when the camera library throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const throwError = () => {
      throw new Error('Camera failure');
    };

    await openScanner({ BarcodeCamera: throwError, TextCamera: throwError });

    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  it('stops the camera in the background', async () => {
    const { camera } = await openScanner();

    await setAppState('background');

    expect(camera.getView()?.isActive).toBe(false);
  });

  it('stops the camera under another screen', async () => {
    const { camera } = await openScanner();

    await press('Enter manually');

    expect(camera.getView()?.isActive).toBe(false);
  });

  it('keeps the screen awake until it closes', async () => {
    const { system } = await openScanner();
    expect(system.isKeptAwake).toBe(true);

    await press('Close');

    expect(system.isKeptAwake).toBe(false);
  });

  it('keeps the torch on when the scanner opens again', async () => {
    const { camera } = await openScanner();
    await press('Torch', 'switch');
    await press('Close');

    await press(scannerName);

    expect(camera.getView()?.isTorchOn).toBe(true);
  });

  it(`expands the manual entry button after ${offerDelayMs} ms`, async () => {
    await openScanner();

    await advanceTime(offerDelayMs - 1);
    expect(screen.queryByText("Can't scan? Enter manually")).toBeNull();
    await advanceTime(1);

    expect(screen.getByText("Can't scan? Enter manually")).toBeOnTheScreen();
  });
});

it('names an unsupported barcode and keeps scanning', async () => {
  const services = await launchApp();

  await scanBarcode(services, 'M1SPECIMEN/SAMPLE');
  expect(
    screen.getByText('Document not supported – enter dates manually'),
  ).toBeOnTheScreen();
  await emitPayload(services, ADULT_PAYLOAD);

  expect(screen.getByText('21+ OK')).toBeOnTheScreen();
});

it('ignores a barcode that is decoded after the app left the foreground', async () => {
  const services = await launchApp();
  await press('Scan barcode');
  await setAppState('background');

  await emitPayload(services, ADULT_PAYLOAD);

  expect(screen.queryByText('21+ OK')).toBeNull();
});
