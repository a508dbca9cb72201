import type { PDFOptions, PDFResult } from 'react-native-html-to-pdf';
import { generatePDF } from 'react-native-html-to-pdf';
import { createExportFileService } from '../../../src/services/native/export-files';
import { entries, fileSystemMock } from './file-system-mock';

jest.mock(
  'react-native-fs',
  () => require('./file-system-mock').fileSystemMock,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

/** Like Android, appends a suffix to the requested name. */
async function writeTemporaryPdf(options: PDFOptions): Promise<PDFResult> {
  const filePath = `/tmp/${options.fileName}4821.pdf`;
  entries.set(filePath, `PDF of ${options.html}`);
  return { filePath };
}

function listFiles(): Record<string, string | null> {
  return Object.fromEntries(
    [...entries].filter(([, contents]) => contents !== null),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  entries.clear();
  jest.mocked(generatePDF).mockReset().mockImplementation(writeTemporaryPdf);
});

afterEach(() => jest.useRealTimers());

describe('writeText', () => {
  it('writes the file to the export directory', async () => {
    const path = await createExportFileService().writeText('a.csv', 'day');

    expect(path).toBe('/cache/exports/a.csv');
    expect(listFiles()).toEqual({ '/cache/exports/a.csv': 'day' });
  });

  it('rejects when the write fails', async () => {
    jest
      .spyOn(fileSystemMock, 'writeFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(
      createExportFileService().writeText('a.csv', 'day'),
    ).rejects.toThrow('ENOSPC');
  });
});

describe('writePdf', () => {
  it('leaves one file, with the exact name', async () => {
    const path = await createExportFileService().writePdf('a.pdf', 'totals');

    expect(path).toBe('/cache/exports/a.pdf');
    expect(listFiles()).toEqual({ '/cache/exports/a.pdf': 'PDF of totals' });
  });

  it('requests a white page with no padding', async () => {
    await createExportFileService().writePdf('a.pdf', 'totals');

    expect(generatePDF).toHaveBeenCalledWith(
      expect.objectContaining({ padding: 0, bgColor: '#FFFFFF' }),
    );
  });

  it('replaces an earlier file of the same name', async () => {
    const exportFiles = createExportFileService();
    await exportFiles.writePdf('a.pdf', 'first');

    await exportFiles.writePdf('a.pdf', 'second');

    expect(listFiles()).toEqual({ '/cache/exports/a.pdf': 'PDF of second' });
  });

  it('rejects when the converter resolves without a file', async () => {
    jest.mocked(generatePDF).mockResolvedValue({ filePath: '/tmp/absent.pdf' });

    await expect(
      createExportFileService().writePdf('a.pdf', 'totals'),
    ).rejects.toThrow('wrote no file');
  });

  it('deletes the temporary file of a failed conversion', async () => {
    jest.mocked(generatePDF).mockImplementation(async options => {
      await writeTemporaryPdf(options);
      throw new Error('PDF_WRITE_FAILED');
    });

    await expect(
      createExportFileService().writePdf('a.pdf', 'totals'),
    ).rejects.toThrow('PDF_WRITE_FAILED');
    expect(listFiles()).toEqual({});
  });

  it('converts again after a failed conversion', async () => {
    jest.mocked(generatePDF).mockRejectedValueOnce(new Error('WEBVIEW_ERROR'));
    const exportFiles = createExportFileService();

    await Promise.allSettled([
      exportFiles.writePdf('a.pdf', 'first'),
      exportFiles.writePdf('b.pdf', 'second'),
    ]);

    expect(listFiles()).toEqual({ '/cache/exports/b.pdf': 'PDF of second' });
  });

  describe('when a conversion never answers', () => {
    function startTwoConversions(): Promise<PromiseSettledResult<string>[]> {
      jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
      const exportFiles = createExportFileService();
      return Promise.allSettled([
        exportFiles.writePdf('a.pdf', 'first'),
        exportFiles.writePdf('b.pdf', 'second'),
      ]);
    }

    it("holds the next one back for Android's 30 s timeout", async () => {
      startTwoConversions();

      await jest.advanceTimersByTimeAsync(30_000);

      expect(generatePDF).toHaveBeenCalledTimes(1);
    });

    it('rejects it and runs the next one after 32 s', async () => {
      const results = startTwoConversions();

      await jest.advanceTimersByTimeAsync(32_000);

      await expect(results).resolves.toMatchObject([
        { status: 'rejected' },
        { status: 'fulfilled', value: '/cache/exports/b.pdf' },
      ]);
    });
  });
});

describe('deleteAll', () => {
  it('deletes every export', async () => {
    const exportFiles = createExportFileService();
    await exportFiles.writeText('a.csv', 'day');
    await exportFiles.writePdf('a.pdf', 'totals');

    await exportFiles.deleteAll();

    expect(listFiles()).toEqual({});
  });

  it('deletes the temporary file of a killed process', async () => {
    entries.set('/tmp/doorlight-export-1799586000000-4821.pdf', 'PDF');

    await createExportFileService().deleteAll();

    expect(listFiles()).toEqual({});
  });

  it('keeps files that are not exports', async () => {
    entries.set('/tmp/other.pdf', 'other');
    entries.set('/cache/other.bin', 'other');

    await createExportFileService().deleteAll();

    expect(Object.keys(listFiles())).toEqual([
      '/tmp/other.pdf',
      '/cache/other.bin',
    ]);
  });
});
