import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type {
  BarcodeCameraProps,
  CameraFault,
  CameraPermissionStatus,
  CameraService,
  CameraViewProps,
  TextCameraProps,
} from '../../src/types';

type ViewProps = CameraViewProps &
  Partial<BarcodeCameraProps & TextCameraProps>;

export interface FakeCamera extends CameraService {
  permissionStatus: CameraPermissionStatus;
  /** The status after the system prompt. `null` leaves the prompt open. */
  promptAnswer: CameraPermissionStatus | null;
  /** Returns the props of the camera view on top, if one is mounted. */
  getView(): ViewProps | undefined;
  getMountCount(): number;
  /** These deliver to an inactive view too, as a stopping camera does. */
  emitPayload(payload: string): void;
  emitTextFrame(lines: string[]): void;
  emitFault(fault: CameraFault): void;
}

export function createFakeCamera(): FakeCamera {
  let views: { current: ViewProps }[] = [];
  let mountCount = 0;

  function FakeCameraView(props: ViewProps): null {
    const propsRef = useRef(props);
    useLayoutEffect(() => {
      propsRef.current = props;
    });

    useEffect(() => {
      mountCount += 1;
      views.push(propsRef);
      return () => {
        views = views.filter(view => view !== propsRef);
      };
    }, []);

    const reportStart = useEffectEvent(() =>
      props.onStarted({ hasTorch: true }),
    );
    useEffect(() => {
      if (props.isActive) {
        reportStart();
      }
    }, [props.isActive]);

    return null;
  }

  const camera: FakeCamera = {
    permissionStatus: 'granted',
    promptAnswer: 'granted',
    getPermissionStatus: () => camera.permissionStatus,
    requestPermission: () =>
      new Promise(resolve => {
        if (camera.promptAnswer) {
          camera.permissionStatus = camera.promptAnswer;
          resolve();
        }
      }),
    BarcodeCamera: FakeCameraView,
    TextCamera: FakeCameraView,
    getView: () => views.at(-1)?.current,
    getMountCount: () => mountCount,
    emitPayload: payload => camera.getView()?.onPayload?.(payload),
    emitTextFrame: lines =>
      camera.getView()?.onTextFrame?.(lines.map(text => ({ text }))),
    emitFault: fault => camera.getView()?.onFault(fault),
  };
  return camera;
}
