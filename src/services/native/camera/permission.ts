import type { PermissionStatus } from 'react-native-vision-camera';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraPermissionStatus } from '../../../types';

const STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  authorized: 'granted',
  // Android also reports this after one refusal, while it can still prompt.
  'not-determined': 'requestable',
  denied: 'blocked',
  restricted: 'blocked',
};

export function getPermissionStatus(): CameraPermissionStatus {
  return STATUSES[VisionCamera.cameraPermissionStatus];
}

export async function requestPermission(): Promise<void> {
  await VisionCamera.requestCameraPermission();
}
