import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import {
  createBarcodePayload,
  createPassportZone,
} from '../fixtures/documents';
import {
  advanceTime,
  checkManually,
  emitTextFrames,
  launchApp,
  leaveResult,
  press,
  pressSystemBack,
  readRecords,
  scanBarcode,
  setAppState,
} from '../support';

const DOCUMENT = {
  birthDate: '1987-06-23',
  expiryDate: '2033-09-17',
  documentNumber: 'Z4815162',
};
const PERSONAL_DATA = /1987|2033|870623|330917|SPECIMEN|Z4815162/;

it('writes no document date, name or number to storage', async () => {
  const services = await launchApp();
  const zone = createPassportZone(DOCUMENT);

  await scanBarcode(services, createBarcodePayload(DOCUMENT));
  await leaveResult('Allow');
  await checkManually('06/23/1987', '09/17/2033');
  await leaveResult('Deny');
  await press('Scan front/passport');
  await emitTextFrames(services, zone, zone);
  await press('Confirm');
  await advanceTime(10_000);

  expect(readRecords(services)).toHaveLength(3);
  expect(JSON.stringify(services.storage.dumpContents())).not.toMatch(
    PERSONAL_DATA,
  );
});

it.each([
  ['Allow', () => leaveResult('Allow')],
  ['Rescan', () => leaveResult('Rescan')],
  ['the end of the countdown', () => advanceTime(8000)],
  ['system back', pressSystemBack],
  ['the background', () => setAppState('background')],
])('clears the document from memory on %s', async (_exit, leave) => {
  await scanBarcode(await launchApp(), createBarcodePayload(DOCUMENT));
  const { store } = screen.UNSAFE_getByType(Provider).props;
  expect(JSON.stringify(store.getState())).toMatch(PERSONAL_DATA);

  await leave();

  expect(JSON.stringify(store.getState())).not.toMatch(PERSONAL_DATA);
});

it('clears the document from memory when Result throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await launchApp();
  services.screenReader.subscribe = () => {
    throw new Error('Device failure');
  };

  await scanBarcode(services, createBarcodePayload(DOCUMENT));

  const { store } = screen.UNSAFE_getByType(Provider).props;
  expect(JSON.stringify(store.getState())).not.toMatch(PERSONAL_DATA);
  consoleError.mockRestore();
});
