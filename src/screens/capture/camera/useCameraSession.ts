import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsAppActive, useServices } from '../../../hooks';
import { selectIsTorchOn } from '../../../redux';
import type { CameraFault, CameraViewProps } from '../../../types';
import { ignoreFailure } from '../../../utils';

export interface CameraSession {
  viewProps: CameraViewProps;
  /** Active, and delivering frames. */
  isRunning: boolean;
  hasTorch: boolean;
  fault: CameraFault | null;
  clearFault: () => void;
}

/** The camera is active while its screen is focused and the app is active. */
export function useCameraSession(isPaused = false): CameraSession {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isTorchOn = useSelector(selectIsTorchOn);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const [fault, setFault] = useState<CameraFault | null>(null);
  const isActive = isFocused && isAppActive && !isPaused;

  useEffect(() => {
    if (!isActive) {
      setHasStarted(false);
    }
  }, [isActive]);

  useEffect(() => {
    ignoreFailure(() => system.setKeepAwake(true));
    return () => {
      ignoreFailure(() => system.setKeepAwake(false));
    };
  }, [system]);

  return {
    viewProps: {
      isActive,
      isTorchOn,
      onStarted: capabilities => {
        setHasStarted(true);
        setHasTorch(capabilities.hasTorch);
        setFault(null);
      },
      onFault: nextFault => {
        setHasStarted(false);
        setFault(nextFault);
      },
    },
    isRunning: isActive && hasStarted,
    hasTorch,
    fault,
    clearFault: () => setFault(null),
  };
}
