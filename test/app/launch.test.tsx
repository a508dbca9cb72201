import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/services';
import {
  ADULT_PAYLOAD,
  createServices,
  isCheckScreenShown,
  launchApp,
  press,
  relaunchApp,
  scanBarcode,
} from '../support';

it('does not show the notice again once it is accepted', async () => {
  const services = await launchApp(createFakeServices());
  await press('I understand');

  await relaunchApp(services);

  expect(isCheckScreenShown()).toBe(true);
});

it('hides the splash screen and checks IDs when no storage can be opened', async () => {
  const services = createFakeServices();
  services.storage.failOpeningWhere(() => true);
  await launchApp(services);
  await press('I understand');

  await scanBarcode(services, ADULT_PAYLOAD);

  expect(services.system.isSplashScreenVisible).toBe(false);
  expect(screen.getByText('21+ OK')).toBeOnTheScreen();
});

it('offers a way back to Check after a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createServices();
  services.screenReader.subscribe = () => {
    throw new Error('Device failure');
  };
  await scanBarcode(await launchApp(services), ADULT_PAYLOAD);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');

  expect(isCheckScreenShown()).toBe(true);
  consoleError.mockRestore();
});
