import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import type { ExportFileService } from '../../types';
import { applyTimeout } from '../export/timeout';

/** Marks the converter's files in the shared temporary directory. */
const TEMPORARY_PREFIX = 'doorlight-export-';

/** Android's converter refuses new work until its own 30 s timeout ends. */
const CONVERSION_TIMEOUT_MS = 32_000;

export function createExportFileService(): ExportFileService {
  let previousConversion: Promise<unknown> = Promise.resolve();

  return {
    async writeText(fileName, contents) {
      const path = await prepareExportPath(fileName);
      await writeFile(path, contents, 'utf8');
      return path;
    },

    // The converter holds the state of one call, so calls run in sequence.
    writePdf(fileName, html) {
      const conversion = previousConversion.then(() =>
        applyTimeout(convertToPdf(fileName, html), CONVERSION_TIMEOUT_MS),
      );
      previousConversion = Promise.allSettled([conversion]);
      return conversion;
    },

    async deleteAll() {
      await deleteIfExists(getExportDirectory());
      await deleteTemporaryFiles(TEMPORARY_PREFIX);
    },
  };
}

async function convertToPdf(fileName: string, html: string): Promise<string> {
  const temporaryName = `${TEMPORARY_PREFIX}${Date.now()}-`;
  try {
    // Android appends a random suffix to the name, so the file is moved.
    const { filePath } = await generatePDF({
      html,
      fileName: temporaryName,
      padding: 0,
      bgColor: '#FFFFFF',
    });
    // iOS resolves even when its write failed.
    if (!(await exists(filePath))) {
      throw new Error(`generatePDF wrote no file at ${filePath}`);
    }
    const path = await prepareExportPath(fileName);
    await moveFile(filePath, path);
    return path;
  } catch (error) {
    await deleteTemporaryFiles(temporaryName);
    throw error;
  }
}

/** Inside the cache, the only private directory that Android can share from. */
function getExportDirectory(): string {
  return `${CachesDirectoryPath}/exports`;
}

/** Resolves to a free path, because `moveFile` does not overwrite on iOS. */
async function prepareExportPath(fileName: string): Promise<string> {
  const path = `${getExportDirectory()}/${fileName}`;
  await mkdir(getExportDirectory());
  await deleteIfExists(path);
  return path;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function deleteTemporaryFiles(namePrefix: string): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  await Promise.all(
    entries
      .filter(entry => entry.name.startsWith(namePrefix))
      .map(entry => unlink(entry.path)),
  );
}
