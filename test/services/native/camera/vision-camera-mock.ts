import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useImperativeHandle } from 'react';
import type * as Library from 'react-native-vision-camera';
import type { CameraViewProps } from '../../../../src/types';

type CameraFactory = typeof Library.VisionCamera;

export const controller = {
  maxZoom: 10,
  setTorchMode: jest.fn<Promise<void>, [Library.TorchMode]>(),
  setZoom: jest.fn<Promise<void>, [number]>(),
} satisfies Partial<Library.CameraController>;

// The exports below replace those of react-native-vision-camera.

export const Camera = jest.fn(function CameraMock({
  ref,
}: Library.CameraViewProps) {
  useImperativeHandle(ref, () => {
    const cameraController: Partial<Library.CameraController> = controller;
    return { controller: cameraController } as Library.CameraRef;
  });
  return null;
});

export const VisionCamera = {
  cameraPermissionStatus: 'authorized' as Library.PermissionStatus,
  requestCameraPermission: jest.fn<Promise<boolean>, []>(),
} satisfies Partial<CameraFactory>;

export const CommonResolutions = {
  FHD_16_9: { width: 1080, height: 1920 },
} satisfies Partial<typeof Library.CommonResolutions>;

export const getDefaultCameraDevice: jest.MockedFunction<
  typeof Library.getDefaultCameraDevice
> = jest.fn();

export const useFrameOutput: jest.MockedFunction<
  typeof Library.useFrameOutput
> = jest.fn();

export const useObjectOutput: jest.MockedFunction<
  typeof Library.useObjectOutput
> = jest.fn();

export function isScannedCode(
  object: Library.ScannedObject,
): object is Library.ScannedCode {
  return 'value' in object;
}

// The exports below are helpers for tests.

export function setBackCamera(device: { hasTorch: boolean }): void {
  getDefaultCameraDevice.mockResolvedValue(device as Library.CameraDevice);
}

export function resetCameraMock(): void {
  jest.clearAllMocks();
  setBackCamera({ hasTorch: true });
  controller.maxZoom = 10;
  controller.setTorchMode.mockResolvedValue();
  controller.setZoom.mockResolvedValue();
}

export function createViewProps(): CameraViewProps {
  return {
    isActive: true,
    isTorchOn: false,
    onStarted: jest.fn(),
    onFault: jest.fn(),
  };
}

/** Renders `element` and waits for the camera device to load. */
export async function renderCamera(
  element: ReactElement,
): Promise<ReturnType<typeof render>> {
  const view = render(element);
  await act(async () => {});
  return view;
}

/** Returns the first argument of the latest call. */
export function getLatestArgument<Argument>(mockFunction: {
  mock: { lastCall?: [Argument] };
}): Argument {
  if (!mockFunction.mock.lastCall) {
    throw new Error('mockFunction has not been called');
  }
  return mockFunction.mock.lastCall[0];
}
