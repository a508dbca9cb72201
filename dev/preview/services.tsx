import type { ComponentType } from 'react';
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

const uses24HourClock = !new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions().hour12;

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

/** Draws a dim backdrop where the phone shows the camera's picture. */
function addPicture<Props extends object>(
  CameraView: ComponentType<Props>,
): ComponentType<Props> {
  return props => (
    <div className="camera-picture">
      <CameraView {...props} />
    </div>
  );
}

export const services: PlatformServices = {
  ...fakes,
  camera: {
    ...camera,
    BarcodeCamera: addPicture(camera.BarcodeCamera),
    TextCamera: addPicture(camera.TextCamera),
  },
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
  system: {
    ...fakes.system,
    getLanguageTags: () => [...navigator.languages],
    uses24HourClock: () => uses24HourClock,
  },
};
