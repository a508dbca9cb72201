import type { ExportFileService, SharingService } from '../../src/types';

export interface FakeExportFiles extends ExportFileService {
  /** Contents by path. A PDF's contents are its HTML. */
  files: Map<string, string>;
}

export interface FakeSharing extends SharingService {
  sharedFiles: { path: string; mimeType: string }[];
}

export function createFakeExportFiles(): FakeExportFiles {
  const files = new Map<string, string>();

  async function writeFile(fileName: string, contents: string) {
    const path = `/cache/exports/${fileName}`;
    files.set(path, contents);
    return path;
  }

  return {
    files,
    writeText: writeFile,
    writePdf: writeFile,
    deleteAll: async () => files.clear(),
  };
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      sharedFiles.push({ path, mimeType });
    },
  };
}
