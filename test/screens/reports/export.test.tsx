import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createServices,
  launchApp,
  openTab,
  press,
} from '../../support';

const ERROR_MESSAGE = 'Could not export the summary. Try again.';

async function openExportSheet() {
  const services = await launchApp();
  await openTab('Reports');
  await press('Export');
  return services;
}

function waitForever() {
  return new Promise<never>(() => {});
}

it('shares a PDF under the name of its period and closes the sheet', async () => {
  const { sharing } = await openExportSheet();

  await press('PDF');

  expect(sharing.sharedFiles).toEqual([
    {
      path: '/cache/exports/age-check-summary-2027-01-10-2027-01-10.pdf',
      mimeType: 'application/pdf',
    },
  ]);
  expect(screen.queryByText('Export summary')).toBeNull();
});

it('shows progress and disables both formats while the file is written', async () => {
  const { exportFiles } = await openExportSheet();
  exportFiles.writePdf = waitForever;

  await press('PDF');

  expect(screen.getByText('Preparing the file…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'CSV' })).toBeDisabled();
});

it.each([
  ['exportFiles', 'writeText', 'CSV'],
  ['exportFiles', 'writePdf', 'PDF'],
  ['sharing', 'shareFile', 'CSV'],
])(
  'shows an error and leaves no file when %s.%s throws',
  async (service, method, format) => {
    const services = await openExportSheet();
    services[service][method] = () => {
      throw new Error('Device failure');
    };

    await press(format);

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(services.exportFiles.files.size).toBe(0);
  },
);

it('shows an error when the PDF is never written', async () => {
  const { exportFiles } = await openExportSheet();
  exportFiles.writePdf = waitForever;

  await press('PDF');
  await advanceTime(20_000);

  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

it('stays usable when the share sheet never answers', async () => {
  const { sharing } = await openExportSheet();
  sharing.shareFile = waitForever;

  await press('CSV');

  expect(screen.getByRole('button', { name: 'PDF' })).toBeEnabled();
});

it('neither shares nor keeps a PDF that is written after Cancel', async () => {
  const { exportFiles, sharing } = await openExportSheet();
  const { writePdf } = exportFiles;
  let finishWrite = () => {};
  exportFiles.writePdf = (fileName, html) =>
    new Promise(resolve => {
      finishWrite = () => resolve(writePdf(fileName, html));
    });
  await press('PDF');
  await press('Cancel');

  await act(async () => finishWrite());

  expect(sharing.sharedFiles).toEqual([]);
  expect(exportFiles.files.size).toBe(0);
});

it('deletes an earlier export at launch', async () => {
  const services = createServices();
  await services.exportFiles.writeText('earlier.csv', '');

  await launchApp(services);

  expect(services.exportFiles.files.size).toBe(0);
});
