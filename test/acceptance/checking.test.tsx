import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeServices } from '../fakes/services';
import { createPassportZone } from '../fixtures/documents';
import {
  ADULT_PAYLOAD,
  checkManually,
  createServices,
  emitTextFrames,
  launchApp,
  leaveResult,
  press,
  readRecords,
  scanBarcode,
} from '../support';

const GREEN = '#62C268';
const RED = '#B3151B';
const AMBER = '#FFB020';

function getPanelColor(headline: string) {
  let element = screen.getByRole('heading', { name: headline }).parent;
  while (element && !StyleSheet.flatten(element.props.style)?.backgroundColor) {
    element = element.parent;
  }
  return StyleSheet.flatten(element?.props.style).backgroundColor;
}

it('1: shows the notice on a fresh install, then Check with no checks', async () => {
  await launchApp(createFakeServices());
  expect(screen.getByText("It can't spot every fake")).toBeOnTheScreen();

  await press('I understand');

  expect(screen.getByText('0 passed')).toBeOnTheScreen();
  expect(screen.getByText('0 denied')).toBeOnTheScreen();
});

it('2: passes a 21st birthday with no expiry, with the expiry banner', async () => {
  await launchApp();

  await checkManually('01/10/2006');

  expect(getPanelColor('21+ OK')).toBe(GREEN);
  expect(
    screen.getByText('Expiry not detected – inspect document'),
  ).toHaveStyle({ color: AMBER });
});

it('3: shows UNDER 21 and the 21st birthday one day short of 21 years', async () => {
  await launchApp();

  await checkManually('01/11/2006');

  expect(getPanelColor('UNDER 21')).toBe(RED);
  expect(screen.getByText('Jan 11, 2027')).toBeOnTheScreen();
});

it('4: shows EXPIRED for an adult whose document expired yesterday', async () => {
  await launchApp();

  await checkManually('01/15/1990', '01/09/2027');

  expect(getPanelColor('EXPIRED')).toBe(AMBER);
});

it('4: passes an adult whose document expires today', async () => {
  await launchApp();

  await checkManually('01/15/1990', '01/10/2027');

  expect(getPanelColor('21+ OK')).toBe(GREEN);
});

it('5: passes a US barcode with DBB 01151990 and DBA 01152030 at age 36', async () => {
  const services = await launchApp();

  await scanBarcode(
    services,
    '@\n\x1e\rANSI 636000100001DL00310044DLDAQT0000001\nDBB01151990\nDBA01152030\nDCGUSA\r',
  );

  expect(getPanelColor('21+ OK')).toBe(GREEN);
  expect(screen.getByText('Age 36')).toBeOnTheScreen();
});

it('6: requires confirmation of a passport zone with a bad check digit', async () => {
  const services = await launchApp();
  const zone = createPassportZone({
    birthDate: '1998-07-14',
    expiryDate: '2031-03-02',
    hasBadBirthCheckDigit: true,
  });
  await press('Scan front/passport');

  await emitTextFrames(services, zone, zone);

  expect(screen.getAllByText('Unconfirmed')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('7: explains a denied camera and offers settings and manual entry', async () => {
  const services = createServices();
  services.camera.permissionStatus = 'blocked';
  await launchApp(services);

  await press('Scan barcode');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Enter manually' })).toBeEnabled();
});

it('8: shows and saves a barcode check without a network call', async () => {
  const connect = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: connect,
    XMLHttpRequest: connect,
    WebSocket: connect,
  });
  const services = await launchApp();

  await scanBarcode(services, ADULT_PAYLOAD);
  await leaveResult('Allow');

  expect(readRecords(services)).toMatchObject([
    { method: 'barcode', outcome: 'pass', decision: 'allowed' },
  ]);
  expect(connect).not.toHaveBeenCalled();
});
