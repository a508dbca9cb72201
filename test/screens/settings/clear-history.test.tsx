import { screen } from '@testing-library/react-native';
import { createRecord } from '../../fixtures/history';
import {
  createServicesWithHistory,
  launchApp,
  openTab,
  press,
  readRecords,
} from '../../support';

async function openDialog() {
  const services = await launchApp(
    createServicesWithHistory([
      createRecord('a', { localDay: '2027-01-02' }),
      createRecord('b'),
    ]),
  );
  await openTab('Settings');
  await press('Clear history');
  return services;
}

it('says how many checks it deletes', async () => {
  await openDialog();

  expect(screen.getByText(/This deletes 2 checks/)).toBeOnTheScreen();
});

it('deletes nothing on Cancel', async () => {
  const services = await openDialog();

  await press('Cancel');

  expect(readRecords(services)).toHaveLength(2);
});

it('removes every storage instance except the settings', async () => {
  const { storage } = await openDialog();

  await press('Delete');

  expect(Object.keys(storage.dumpContents())).toEqual(['settings']);
});

it('deletes the export files', async () => {
  const { exportFiles } = await openDialog();
  await exportFiles.writeText('summary.csv', '');

  await press('Delete');

  expect(exportFiles.files.size).toBe(0);
});

it('says so when the history cannot be cleared', async () => {
  const { storage } = await openDialog();
  storage.failWrites(true);

  await press('Delete');

  expect(
    screen.getByText('Could not clear the history. Try again.'),
  ).toBeOnTheScreen();
});
