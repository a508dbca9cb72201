import { screen } from '@testing-library/react-native';
import {
  ADULT_PAYLOAD,
  advanceTime,
  checkManually,
  createServices,
  EXPIRED_PAYLOAD,
  launchApp,
  NO_EXPIRY_PAYLOAD,
  scanBarcode,
  UNDERAGE_PAYLOAD,
} from '../../support';

it.each([
  ['pass', ADULT_PAYLOAD],
  ['passWithoutExpiry', NO_EXPIRY_PAYLOAD],
  ['underage', UNDERAGE_PAYLOAD],
  ['expired', EXPIRED_PAYLOAD],
])(
  'plays the %s signal once, with the default settings',
  async (signal, payload) => {
    const services = await launchApp();

    await scanBarcode(services, payload);
    await advanceTime(3000);

    expect(services.haptics.patterns).toEqual([{ signal, strength: 'medium' }]);
    expect(services.sound.tones).toEqual([{ signal, volume: 70 }]);
  },
);

it('does not vibrate when vibration is off', async () => {
  const services = await launchApp(createServices({ vibrationOn: false }));

  await scanBarcode(services, ADULT_PAYLOAD);

  expect(services.haptics.patterns).toEqual([]);
});

it('announces the outcome, the age and the warnings', async () => {
  const services = await launchApp();

  await checkManually('01/10/2006');

  expect(services.screenReader.announcements).toEqual([
    '21+ OK. Age 21. Expiry not detected – inspect document',
  ]);
});

describe.each([
  [
    'throw',
    () => {
      throw new Error('Device failure');
    },
  ],
  ['reject', () => Promise.reject(new Error('Device failure'))],
  ['never answer', () => new Promise(() => {})],
])('when haptics, sound and the screen reader %s', (_fault, fail) => {
  it('shows the result and closes it on time', async () => {
    const services = createServices();
    services.haptics.playPattern = fail;
    services.sound.playTone = fail;
    services.screenReader.announce = fail;
    services.screenReader.isEnabled = fail;
    await launchApp(services);

    await scanBarcode(services, UNDERAGE_PAYLOAD);
    expect(screen.getByText('UNDER 21')).toBeOnTheScreen();
    await advanceTime(8000);

    expect(screen.getByText('1 denied')).toBeOnTheScreen();
  });
});
