import { fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import {
  ADULT_PAYLOAD,
  advanceTime,
  createServices,
  launchApp,
  openTab,
  press,
  relaunchApp,
  scanBarcode,
} from '../../support';

async function openSettings(services = createServices()) {
  await launchApp(services);
  await openTab('Settings');
  return services;
}

it('plays a sample of a new vibration strength', async () => {
  const { haptics } = await openSettings();

  await press('Light', 'radio');

  expect(haptics.patterns).toEqual([{ signal: 'pass', strength: 'light' }]);
});

it('plays a sample when the volume thumb is released', async () => {
  const { sound } = await openSettings();

  fireEvent(screen.getByLabelText('Volume'), 'slidingComplete', 35);

  expect(sound.tones).toEqual([{ signal: 'pass', volume: 35 }]);
});

it('plays the next result at the new volume', async () => {
  const services = await openSettings();
  fireEvent(screen.getByLabelText('Volume'), 'valueChange', 35);
  await openTab('Check');

  await scanBarcode(services, ADULT_PAYLOAD);

  expect(services.sound.tones).toEqual([{ signal: 'pass', volume: 35 }]);
});

it.each([
  [3, 'One second less', '2 s'],
  [9, 'One second more', '10 s'],
])(
  'stops the auto-return stepper from %i s with "%s" at %s',
  async (autoReturnSeconds, button, text) => {
    await openSettings(createServices({ autoReturnSeconds }));

    await press(button);
    await press(button);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('applies the light theme at once', async () => {
  await openSettings();

  await press('Appearance, Dark');
  await press('Light', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#0B0F0C',
  });
});

it("follows the phone's light scheme when the appearance is System", async () => {
  jest.mocked(useColorScheme).mockReturnValue('light');

  await openSettings(createServices({ appearance: 'system' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#0B0F0C',
  });
});

it('applies a language at once', async () => {
  await openSettings();

  await press('Language, System');
  await press('Français', 'radio');

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it("uses the phone's language by default", async () => {
  const services = createServices();
  services.system.languageTags = ['de-DE', 'es-MX'];

  await launchApp(services);

  expect(screen.getByText('Escanear código')).toBeOnTheScreen();
});

it('shows the notice again', async () => {
  await openSettings();

  await press("What this app can't do");

  expect(screen.getByText("It can't spot every fake")).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(/^Doorlight \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it('keeps a setting over a relaunch', async () => {
  const services = await openSettings();
  await press('Keep scanning', 'switch');

  await relaunchApp(services);
  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Keep scanning' })).toBeChecked();
});

it('says so when a setting cannot be saved', async () => {
  const { storage } = await openSettings();
  // redux-persist logs the failure in development builds.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  storage.failWrites(true);

  await press('Sound', 'switch');
  await advanceTime(100);

  expect(screen.getByText('Could not save this setting')).toBeOnTheScreen();
  consoleError.mockRestore();
});
