import { createMMKV } from 'react-native-mmkv';
import { createPlatformServices } from '../../../src/services/native';

// Each library is an empty module, so any call during creation throws.
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  throw new Error('The ML Kit barcode scanner is not linked on iOS');
});

it('creates the services although every library call would fail', () => {
  expect(createPlatformServices).not.toThrow();
});

it('opens no storage at creation', () => {
  createPlatformServices();

  expect(createMMKV).not.toHaveBeenCalled();
});
