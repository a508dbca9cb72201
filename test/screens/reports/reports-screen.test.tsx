import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createRecord, createRecords } from '../../fixtures/history';
import {
  ADULT_PAYLOAD,
  createServicesWithHistory,
  launchApp,
  leaveResult,
  openTab,
  press,
  returnToAppAt,
  scanBarcode,
} from '../../support';

const RECORDS = [
  createRecord('a', { localDay: '2026-12-11' }),
  createRecord('b', { localDay: '2026-12-12' }),
  createRecord('c', { localDay: '2027-01-03' }),
  createRecord('d', { localDay: '2027-01-04', outcome: 'expired' }),
  createRecord('e', {
    createdAt: '2027-01-10T20:05:00.000-05:00',
    outcome: 'underage',
    decision: 'allowed',
  }),
  createRecord('f', {
    expiryDetected: false,
    decision: 'denied',
    method: 'manual',
  }),
];

async function openReports(records = RECORDS) {
  const services = await launchApp(createServicesWithHistory(records));
  await openTab('Reports');
  return services;
}

function getTileLabels() {
  return screen.getAllByRole('group').map(tile => tile.props['aria-label']);
}

it.each([
  ['Today', 'Total: 2'],
  ['7 days', 'Total: 3'],
  ['30 days', 'Total: 5'],
])('counts the range %s as %s', async (range, tileLabel) => {
  await openReports();

  await press(range, 'radio');

  expect(screen.getByLabelText(tileLabel)).toBeOnTheScreen();
});

it('counts outcomes whatever the decision', async () => {
  await openReports();

  await press('7 days', 'radio');

  expect(getTileLabels()).toEqual([
    'Total: 3',
    'Passed: 1',
    'Denied: 2',
    'Underage: 1',
    'Expired: 1',
    'No expiry: 1',
  ]);
});

it('shows how many underage or expired results were allowed', async () => {
  await openReports();

  expect(
    screen.getByText('1 underage or expired result was allowed'),
  ).toBeOnTheScreen();
});

it('does not mention allowed results when there are none', async () => {
  await openReports([createRecord('a')]);

  expect(screen.queryByText(/underage or expired result/)).toBeNull();
});

it('describes the bars of the day and of each hour for Today', async () => {
  await openReports();

  expect(
    screen.getAllByRole('img').map(row => row.props['aria-label']),
  ).toEqual(
    [
      'January 10, 2027: 1 passed, 1 denied',
      '9 PM: 0 passed, 1 denied',
      '8 PM: 1 passed, 0 denied',
    ].map(label => expect.stringMatching(label.replace(/ /g, '\\s'))),
  );
});

it('has a bar for each of 30 days', async () => {
  await openReports();

  await press('30 days', 'radio');

  expect(screen.getAllByRole('img')).toHaveLength(30);
});

it('lists only denied checks under the Denied filter', async () => {
  await openReports();

  await press('Denied', 'radio');

  expect(screen.getByRole('listitem')).toHaveTextContent(
    '21+ OK9:30 PM · ManualDenied',
  );
});

it('explains a filter that matches nothing', async () => {
  await openReports([createRecord('a')]);

  await press('Denied', 'radio');

  expect(screen.getByText('No denied checks in this period')).toBeOnTheScreen();
});

it('has day headers for 7 days and none for Today', async () => {
  await openReports();
  expect(screen.queryByText('Sun, Jan 10')).toBeNull();

  await press('7 days', 'radio');

  expect(screen.getByText('Sun, Jan 10')).toBeOnTheScreen();
  expect(screen.getByText('Mon, Jan 4')).toBeOnTheScreen();
});

it('loads one more page at the end of the list', async () => {
  await openReports(createRecords('r', 120));
  const list = screen.UNSAFE_getByType(FlatList);
  expect(list.props.data).toHaveLength(50);

  fireEvent(list, 'endReached');

  expect(list.props.data).toHaveLength(100);
});

it('shows a check that was made while it was hidden', async () => {
  const services = await openReports([]);
  await openTab('Check');
  await scanBarcode(services, ADULT_PAYLOAD);
  await leaveResult('Allow');

  await openTab('Reports');

  expect(screen.getByRole('listitem')).toHaveTextContent(/Allowed/);
});

it('moves to the new day on return to the foreground', async () => {
  await openReports();

  await returnToAppAt('2027-01-11T09:00:00');

  expect(screen.getByText('No checks in this period')).toBeOnTheScreen();
});
