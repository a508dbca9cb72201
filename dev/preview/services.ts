import type { PlatformServices } from '../../src/types';
import { createFakeServices } from '../../test/fakes/services';
import { createLocalStorage } from './local-storage';

/** The faults that the control panel switches on. */
export const faults = {
  isStorageFailing: false,
  isExportFailing: false,
  isExportStalled: false,
  isResultCrashing: false,
};

const fakes = createFakeServices();

export const { camera } = fakes;

/** A browser cannot make the PDF, so the preview downloads its HTML. */
async function downloadFile(path: string, mimeType: string): Promise<void> {
  if (faults.isExportFailing) {
    throw new Error(`Sharing ${path} failed`);
  }
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([fakes.exportFiles.files.get(path) ?? '']),
  );
  link.download =
    mimeType === 'application/pdf' ? `${fileName}.html` : fileName;
  link.click();
}

export const services: PlatformServices = {
  ...fakes,
  storage: createLocalStorage(() => faults.isStorageFailing),
  exportFiles: {
    ...fakes.exportFiles,
    writePdf: (fileName, html) =>
      faults.isExportStalled
        ? new Promise(() => {})
        : fakes.exportFiles.writePdf(fileName, html),
  },
  sharing: { shareFile: downloadFile },
  screenReader: {
    ...fakes.screenReader,
    subscribe() {
      if (faults.isResultCrashing) {
        throw new Error('Subscribing to the screen reader failed');
      }
      return () => {};
    },
  },
  system: { ...fakes.system, getLanguageTags: () => [...navigator.languages] },
};
