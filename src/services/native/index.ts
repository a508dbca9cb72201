import type { PlatformServices } from '../../types';
import { camera } from './camera';
import { createExportFileService } from './export-files';
import { haptics } from './haptics';
import { screenReader } from './screen-reader';
import { sharing } from './sharing';
import { createSoundService } from './sound';
import { createStorageService } from './storage';
import { system } from './system';

export function createPlatformServices(): PlatformServices {
  return {
    camera,
    storage: createStorageService(),
    haptics,
    sound: createSoundService(),
    exportFiles: createExportFileService(),
    sharing,
    screenReader,
    system,
  };
}
