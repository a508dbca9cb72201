import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/services';
import {
  ADULT_PAYLOAD,
  launchApp,
  leaveResult,
  openTab,
  press,
  scanBarcode,
  UNDERAGE_PAYLOAD,
} from '../support';

async function makeThreeChecks(services: FakeServices) {
  await scanBarcode(services, ADULT_PAYLOAD);
  await leaveResult('Allow');
  await scanBarcode(services, ADULT_PAYLOAD);
  await leaveResult('Allow');
  await scanBarcode(services, UNDERAGE_PAYLOAD);
  await leaveResult('Deny');
}

it('9: reports two passed and one denied, with no dates or names', async () => {
  await makeThreeChecks(await launchApp());

  await openTab('Reports');

  expect(screen.getByLabelText('Passed: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Denied: 1')).toBeOnTheScreen();
  const rows = screen.getAllByRole('listitem');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent('Under 219:30 PM · BarcodeDenied');
  expect(rows[2]).toHaveTextContent('21+ OK9:30 PM · BarcodeAllowed');
});

it('10: shares a 7-day CSV with seven rows and only count columns', async () => {
  const services = await launchApp();
  await makeThreeChecks(services);
  await openTab('Reports');
  await press('7 days', 'radio');
  await press('Export');

  await press('CSV');

  const path = '/cache/exports/age-check-summary-2027-01-04-2027-01-10.csv';
  expect(services.sharing.sharedFiles).toEqual([
    { path, mimeType: 'text/csv' },
  ]);
  expect(services.exportFiles.files.get(path)?.trimEnd().split('\r\n')).toEqual(
    [
      'day,passed,denied,underage,expired,no_expiry',
      '2027-01-04,0,0,0,0,0',
      '2027-01-05,0,0,0,0,0',
      '2027-01-06,0,0,0,0,0',
      '2027-01-07,0,0,0,0,0',
      '2027-01-08,0,0,0,0,0',
      '2027-01-09,0,0,0,0,0',
      '2027-01-10,2,1,1,0,0',
    ],
  );
});

it('11: vibrates strongly and plays no sound after those settings', async () => {
  const services = await launchApp();
  await openTab('Settings');
  await press('Sound', 'switch');
  await press('Strong', 'radio');
  await openTab('Check');

  await scanBarcode(services, UNDERAGE_PAYLOAD);

  expect(services.haptics.patterns.at(-1)).toEqual({
    signal: 'underage',
    strength: 'strong',
  });
  expect(services.sound.tones).toEqual([]);
});

it('12: shows six zero tiles and the empty message after Clear history', async () => {
  await makeThreeChecks(await launchApp());
  await openTab('Reports');
  await openTab('Settings');

  await press('Clear history');
  await press('Delete');

  await openTab('Reports');
  expect(screen.getAllByLabelText(/^[\w ]+: 0$/)).toHaveLength(6);
  expect(screen.getByText('No checks in this period')).toBeOnTheScreen();
});
