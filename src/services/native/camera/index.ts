import type { CameraService } from '../../../types';
import { BarcodeCamera } from './BarcodeCamera';
import { getPermissionStatus, requestPermission } from './permission';
import { TextCamera } from './TextCamera';

export const camera: CameraService = {
  getPermissionStatus,
  requestPermission,
  BarcodeCamera,
  TextCamera,
};
