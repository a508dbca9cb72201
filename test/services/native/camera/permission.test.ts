import {
  getPermissionStatus,
  requestPermission,
} from '../../../../src/services/native/camera/permission';
import { VisionCamera } from './vision-camera-mock';

jest.mock('react-native-vision-camera', () => require('./vision-camera-mock'));

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'requestable'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
] as const)('maps the status %s to %s', (libraryStatus, expected) => {
  VisionCamera.cameraPermissionStatus = libraryStatus;

  expect(getPermissionStatus()).toBe(expected);
});

it('resolves when the user refuses the prompt', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  await expect(requestPermission()).resolves.toBeUndefined();
});

it('rejects when the prompt cannot be shown', async () => {
  VisionCamera.requestCameraPermission.mockRejectedValue(
    new Error('No Activity!'),
  );

  await expect(requestPermission()).rejects.toThrow('No Activity!');
});
