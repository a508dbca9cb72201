import { screen } from '@testing-library/react-native';
import { createBarcodePayload } from '../../fixtures/documents';
import {
  ADULT_PAYLOAD,
  checkManually,
  launchApp,
  press,
  emitPayload,
  returnToAppAt,
  scanBarcode,
} from '../../support';

it('shows the birth and expiry dates with the month in letters', async () => {
  await launchApp();

  await checkManually('03/04/1990', '05/06/2030');

  expect(screen.getByText('Mar 4, 1990')).toBeOnTheScreen();
  expect(screen.getByText('May 6, 2030')).toBeOnTheScreen();
});

it('shows the reminder to compare the photo', async () => {
  await scanBarcode(await launchApp(), ADULT_PAYLOAD);

  expect(
    screen.getByText('Compare the photo with the person'),
  ).toBeOnTheScreen();
});

it('shows no expiry banner when the document has an expiry date', async () => {
  await scanBarcode(await launchApp(), ADULT_PAYLOAD);

  expect(screen.queryByText(/Expiry not detected/)).toBeNull();
});

it('shows "Birthday today" on the 21st birthday', async () => {
  await launchApp();

  await checkManually('01/10/2006');

  expect(screen.getByText('Age 21')).toBeOnTheScreen();
  expect(screen.getByText('Birthday today')).toBeOnTheScreen();
});

it('adds ALSO UNDER 21 to the expired document of a 19-year-old', async () => {
  await launchApp();

  await checkManually('03/08/2007', '11/02/2026');

  expect(screen.getByText('EXPIRED')).toBeOnTheScreen();
  expect(screen.getByText('ALSO UNDER 21')).toBeOnTheScreen();
});

it('does not add ALSO UNDER 21 to the expired document of an adult', async () => {
  await launchApp();

  await checkManually('03/08/1990', '11/02/2026');

  expect(screen.queryByText('ALSO UNDER 21')).toBeNull();
});

it('shows only the month and year of a British Columbia expiry', async () => {
  await scanBarcode(
    await launchApp(),
    '%BCVICTORIA^SPECIMEN,$SAMPLE^1 MAIN ST^?;6360281234567=290619900615=?',
  );

  expect(screen.getByText('Jun 2029')).toBeOnTheScreen();
});

it('evaluates with the date of the decode, not of opening the scanner', async () => {
  const services = await launchApp();
  await press('Scan barcode');
  await returnToAppAt('2027-01-11T00:00:01');

  await emitPayload(
    services,
    createBarcodePayload({ birthDate: '1990-01-15', expiryDate: '2027-01-10' }),
  );

  expect(screen.getByText('EXPIRED')).toBeOnTheScreen();
});

it('shows neither a birthday nor a 21st birthday date for an older adult', async () => {
  await launchApp();

  await checkManually('03/08/1990', '11/02/2026');

  expect(screen.queryByText(/Birthday today|Turns 21/)).toBeNull();
});
