import type { ExportFileService, PlatformServices } from '../../types';
import { ignoreFailure } from '../../utils';
import type { ExportFormat } from '../report';
import { applyTimeout } from './timeout';

const DELETE_TIMEOUT_MS = 5_000;
const WRITE_TIMEOUT_MS = 20_000;

const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  pdf: 'application/pdf',
};

export interface ExportRequest {
  format: ExportFormat;
  fileName: string;
  /** The CSV's text or the PDF's HTML. */
  contents: string;
  /** Aborting it before the file is written fails the export. */
  signal?: AbortSignal;
  /** Called once the file is written, before the share sheet opens. */
  onFileReady?: () => void;
}

/** Identifies the latest export, unless it failed. Its file may be in use. */
const activeExports = new WeakMap<ExportFileService, symbol>();

/**
 * Replaces earlier exports with a new file and shares it. Sharing has no
 * timeout, because the share sheet stays open for as long as the user likes.
 * The file outlives the call, because the receiving app may read it later.
 */
export async function exportReport(
  { exportFiles, sharing }: Pick<PlatformServices, 'exportFiles' | 'sharing'>,
  request: ExportRequest,
): Promise<void> {
  const exportId = Symbol(request.fileName);
  activeExports.set(exportFiles, exportId);
  try {
    await deleteFiles(exportFiles);
    const path = await writeFile(exportFiles, request);
    if (request.signal?.aborted) {
      throw new Error(`The export of ${request.fileName} was aborted`);
    }
    request.onFileReady?.();
    await sharing.shareFile(path, MIME_TYPES[request.format]);
  } catch (error) {
    if (activeExports.get(exportFiles) === exportId) {
      activeExports.delete(exportFiles);
    }
    await deleteUnusedFiles(exportFiles);
    throw error;
  }
}

function writeFile(
  exportFiles: ExportFileService,
  { format, fileName, contents }: ExportRequest,
): Promise<string> {
  const write =
    format === 'pdf'
      ? exportFiles.writePdf(fileName, contents)
      : exportFiles.writeText(fileName, contents);
  // A write cannot be cancelled, so its file may appear after the timeout.
  const deleteLateFile = (): Promise<void> => deleteUnusedFiles(exportFiles);
  write.then(deleteLateFile, deleteLateFile);
  return applyTimeout(write, WRITE_TIMEOUT_MS);
}

/** Never rejects: the next export or launch deletes any file that is left. */
async function deleteUnusedFiles(
  exportFiles: ExportFileService,
): Promise<void> {
  if (!activeExports.has(exportFiles)) {
    await ignoreFailure(() => deleteFiles(exportFiles));
  }
}

function deleteFiles(exportFiles: ExportFileService): Promise<void> {
  return applyTimeout(exportFiles.deleteAll(), DELETE_TIMEOUT_MS);
}
