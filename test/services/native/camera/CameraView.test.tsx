import { act, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import type { CameraOutput } from 'react-native-vision-camera';
import { CameraView } from '../../../../src/services/native/camera/CameraView';
import {
  Camera,
  controller,
  createViewProps,
  getDefaultCameraDevice,
  getLatestArgument,
  renderCamera,
  resetCameraMock,
  setBackCamera,
} from './vision-camera-mock';

jest.mock('react-native-vision-camera', () => require('./vision-camera-mock'));

let props: ComponentProps<typeof CameraView>;

const getCameraProps = () => getLatestArgument(Camera);
const emitStarted = () => act(async () => getCameraProps().onStarted?.());

beforeEach(() => {
  resetCameraMock();
  jest.replaceProperty(Platform, 'OS', 'ios');
  props = { ...createViewProps(), output: {} as CameraOutput };
});

describe('device', () => {
  it('reports no fault while the device loads', async () => {
    getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

    await renderCamera(<CameraView {...props} />);

    expect(props.onFault).not.toHaveBeenCalled();
  });

  it('reports unavailable when there is no rear camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    await renderCamera(<CameraView {...props} />);

    expect(props.onFault).toHaveBeenCalledWith('unavailable');
  });

  it('reports an error when the devices cannot be listed', async () => {
    getDefaultCameraDevice.mockRejectedValue(new Error('CameraX failed'));

    await renderCamera(<CameraView {...props} />);

    expect(props.onFault).toHaveBeenCalledWith('error');
  });

  it('keeps the device when the callbacks change', async () => {
    await renderCamera(<CameraView {...props} />);

    screen.rerender(<CameraView {...props} {...createViewProps()} />);

    expect(getDefaultCameraDevice).toHaveBeenCalledTimes(1);
  });

  it.each([true, false])('reports hasTorch %s on start', async hasTorch => {
    setBackCamera({ hasTorch });
    await renderCamera(<CameraView {...props} />);

    await emitStarted();

    expect(props.onStarted).toHaveBeenCalledWith({ hasTorch });
  });
});

describe('session', () => {
  it('stops when it becomes inactive', async () => {
    await renderCamera(<CameraView {...props} />);

    screen.rerender(<CameraView {...props} isActive={false} />);

    expect(getCameraProps().isActive).toBe(false);
  });

  it('allows tap to focus, music and haptics', async () => {
    await renderCamera(<CameraView {...props} />);

    expect(getCameraProps()).toMatchObject({
      enableNativeTapToFocusGesture: true,
      allowBackgroundAudioPlayback: true,
      allowHapticsAndSystemSoundsPlayback: true,
    });
  });
});

describe('torch and zoom', () => {
  it('sets neither before the session starts', async () => {
    await renderCamera(<CameraView {...props} isTorchOn />);

    expect(controller.setTorchMode).not.toHaveBeenCalled();
    expect(controller.setZoom).not.toHaveBeenCalled();
  });

  it('sets both again after each start', async () => {
    await renderCamera(<CameraView {...props} isTorchOn />);

    await emitStarted();
    await emitStarted();

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
    expect(controller.setZoom.mock.calls).toEqual([[1.6], [1.6]]);
  });

  it('turns the torch off with its prop', async () => {
    await renderCamera(<CameraView {...props} isTorchOn />);
    await emitStarted();

    screen.rerender(<CameraView {...props} isTorchOn={false} />);

    expect(controller.setTorchMode).toHaveBeenLastCalledWith('off');
  });

  it('does not set a torch that the device lacks', async () => {
    setBackCamera({ hasTorch: false });
    await renderCamera(<CameraView {...props} isTorchOn />);

    await emitStarted();

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  it("limits the zoom to the camera's maximum", async () => {
    controller.maxZoom = 1;
    await renderCamera(<CameraView {...props} />);

    await emitStarted();

    expect(controller.setZoom).toHaveBeenCalledWith(1);
  });

  it('reports no fault when the camera rejects them', async () => {
    controller.setTorchMode.mockRejectedValue(new Error('Camera not active'));
    controller.setZoom.mockRejectedValue(new Error('Camera not active'));
    await renderCamera(<CameraView {...props} isTorchOn />);

    await emitStarted();

    expect(props.onFault).not.toHaveBeenCalled();
  });
});

describe('faults', () => {
  it('reports a session error', async () => {
    await renderCamera(<CameraView {...props} />);

    getCameraProps().onError?.(new Error('Camera is disabled'));

    expect(props.onFault).toHaveBeenCalledWith('error');
  });

  it('drops an error that arrives after the unmount', async () => {
    await renderCamera(<CameraView {...props} />);

    screen.unmount();
    getCameraProps().onError?.(new Error('Camera is disabled'));

    expect(props.onFault).not.toHaveBeenCalled();
  });

  it('reports busy when another app holds the camera', async () => {
    await renderCamera(<CameraView {...props} />);

    getCameraProps().onInterruptionStarted?.(
      'video-device-in-use-by-another-client',
    );

    expect(props.onFault).toHaveBeenCalledWith('busy');
  });

  it('reports no fault when the app enters the background', async () => {
    await renderCamera(<CameraView {...props} />);

    getCameraProps().onInterruptionStarted?.(
      'video-device-not-available-in-background',
    );

    expect(props.onFault).not.toHaveBeenCalled();
  });

  it.each([
    { os: 'ios', isActive: true, startCount: 1 },
    { os: 'ios', isActive: false, startCount: 0 },
    { os: 'android', isActive: true, startCount: 0 },
  ] as const)(
    'reports $startCount starts when an interruption ends on $os with isActive $isActive',
    async ({ os, isActive, startCount }) => {
      jest.replaceProperty(Platform, 'OS', os);
      await renderCamera(<CameraView {...props} isActive={isActive} />);

      act(() => getCameraProps().onInterruptionEnded?.());

      expect(props.onStarted).toHaveBeenCalledTimes(startCount);
    },
  );
});
