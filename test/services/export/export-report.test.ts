import { exportReport, type ExportRequest } from '../../../src/services/export';
import {
  createFakeExportFiles,
  createFakeSharing,
  type FakeExportFiles,
} from '../../fakes/export';

const CSV: ExportRequest = {
  format: 'csv',
  fileName: 'a.csv',
  contents: 'day',
};
const PDF: ExportRequest = {
  format: 'pdf',
  fileName: 'a.pdf',
  contents: '<p>',
};

const waitForever = () => new Promise<never>(() => {});

function createServices() {
  return { exportFiles: createFakeExportFiles(), sharing: createFakeSharing() };
}

function delayPdf(exportFiles: FakeExportFiles, delayMs: number): void {
  const { writePdf } = exportFiles;
  exportFiles.writePdf = async (fileName, html) => {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    return writePdf(fileName, html);
  };
}

/** Advances the timers, then returns the state of `operation`. */
async function getStateAfter(
  durationMs: number,
  operation: Promise<void>,
): Promise<string> {
  let state = 'pending';
  operation.then(
    () => (state = 'resolved'),
    () => (state = 'rejected'),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return state;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('exportReport', () => {
  it.each([
    { request: CSV, path: '/cache/exports/a.csv', mimeType: 'text/csv' },
    { request: PDF, path: '/cache/exports/a.pdf', mimeType: 'application/pdf' },
  ])('shares $path as $mimeType', async ({ request, path, mimeType }) => {
    const services = createServices();

    await exportReport(services, request);

    expect(services.sharing.sharedFiles).toEqual([{ path, mimeType }]);
  });

  it('converts HTML to a PDF instead of writing it as text', async () => {
    const services = createServices();
    const writePdf = jest.spyOn(services.exportFiles, 'writePdf');

    await exportReport(services, PDF);

    expect(writePdf).toHaveBeenCalledWith('a.pdf', '<p>');
  });

  it('keeps only the latest file after sharing', async () => {
    const services = createServices();

    await exportReport(services, PDF);
    await exportReport(services, CSV);

    expect([...services.exportFiles.files]).toEqual([
      ['/cache/exports/a.csv', 'day'],
    ]);
  });

  it('calls onFileReady while the share sheet is still open', async () => {
    const services = createServices();
    services.sharing.shareFile = waitForever;
    const onFileReady = jest.fn();

    await getStateAfter(0, exportReport(services, { ...CSV, onFileReady }));

    expect(onFileReady).toHaveBeenCalledTimes(1);
  });

  it('lets the share sheet stay open for an hour', async () => {
    const services = createServices();
    services.sharing.shareFile = waitForever;

    const state = await getStateAfter(3_600_000, exportReport(services, CSV));

    expect(state).toBe('pending');
    expect(services.exportFiles.files.size).toBe(1);
  });

  it('leaves no timer running', async () => {
    await exportReport(createServices(), CSV);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a failed export', () => {
  it('deletes a partly written file', async () => {
    const services = createServices();
    services.exportFiles.writeText = async () => {
      services.exportFiles.files.set('/cache/exports/a.csv', 'd');
      throw new Error('Disk full');
    };

    await expect(exportReport(services, CSV)).rejects.toThrow('Disk full');
    expect(services.exportFiles.files.size).toBe(0);
  });

  it('deletes the file that could not be shared', async () => {
    const services = createServices();
    services.sharing.shareFile = () => Promise.reject(new Error('No activity'));

    await expect(exportReport(services, CSV)).rejects.toThrow('No activity');
    expect(services.exportFiles.files.size).toBe(0);
  });

  it('rejects with the first error when the deletion fails too', async () => {
    const services = createServices();
    services.sharing.shareFile = () => {
      services.exportFiles.deleteAll = () => Promise.reject(new Error('Busy'));
      return Promise.reject(new Error('No activity'));
    };

    await expect(exportReport(services, CSV)).rejects.toThrow('No activity');
  });

  it.each([
    ['deleteAll', 10_000, CSV],
    ['writeText', 20_000, CSV],
    ['writePdf', 20_000, PDF],
  ] as const)(
    'rejects when %s has not settled in %i ms',
    async (method, durationMs, request) => {
      const services = createServices();
      services.exportFiles[method] = waitForever;

      const state = await getStateAfter(
        durationMs,
        exportReport(services, request),
      );

      expect(state).toBe('rejected');
    },
  );
});

describe('an export that is aborted while its file is written', () => {
  async function exportAndAbort() {
    const services = createServices();
    const controller = new AbortController();
    delayPdf(services.exportFiles, 2_000);
    setTimeout(() => controller.abort(), 1_000);
    const state = await getStateAfter(
      2_000,
      exportReport(services, { ...PDF, signal: controller.signal }),
    );
    return { ...services, state };
  }

  it('rejects', async () => {
    const { state } = await exportAndAbort();

    expect(state).toBe('rejected');
  });

  it('shares nothing', async () => {
    const { sharing } = await exportAndAbort();

    expect(sharing.sharedFiles).toEqual([]);
  });

  it('leaves no file', async () => {
    const { exportFiles } = await exportAndAbort();

    expect(exportFiles.files.size).toBe(0);
  });
});

describe('a file that appears after its timeout', () => {
  it('is deleted', async () => {
    const services = createServices();
    delayPdf(services.exportFiles, 60_000);

    await getStateAfter(60_000, exportReport(services, PDF));

    expect(services.exportFiles.files.size).toBe(0);
  });

  it('is neither announced nor shared', async () => {
    const services = createServices();
    delayPdf(services.exportFiles, 60_000);
    const onFileReady = jest.fn();

    await getStateAfter(
      60_000,
      exportReport(services, { ...PDF, onFileReady }),
    );

    expect(onFileReady).not.toHaveBeenCalled();
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('does not cause the deletion of a later export', async () => {
    const services = createServices();
    delayPdf(services.exportFiles, 60_000);
    await getStateAfter(20_000, exportReport(services, PDF));

    await getStateAfter(40_000, exportReport(services, CSV));

    expect(services.exportFiles.files.get('/cache/exports/a.csv')).toBe('day');
  });
});

describe('a share sheet that fails after a later export', () => {
  it('does not cause the deletion of that export', async () => {
    const services = createServices();
    jest
      .spyOn(services.sharing, 'shareFile')
      .mockImplementationOnce(
        () => new Promise((_, reject) => setTimeout(reject, 60_000)),
      );
    await getStateAfter(0, exportReport(services, PDF));

    await getStateAfter(60_000, exportReport(services, CSV));

    expect(services.exportFiles.files.get('/cache/exports/a.csv')).toBe('day');
  });
});
