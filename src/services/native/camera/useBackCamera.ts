import { useEffect, useState } from 'react';
import type { CameraDevice } from 'react-native-vision-camera';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import type { CameraFault } from '../../../types';
import { useGuardedCallback } from './useGuardedCallback';

/**
 * Returns the main rear camera once it has loaded. The library's own hook
 * returns undefined both while loading and when there is no camera.
 */
export function useBackCamera(
  onFault: (fault: CameraFault) => void,
): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportFault = useGuardedCallback(onFault);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera =>
        backCamera ? setDevice(backCamera) : reportFault('unavailable'),
      () => reportFault('error'),
    );
  }, [reportFault]);

  return device;
}
