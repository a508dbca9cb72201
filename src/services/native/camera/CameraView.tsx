import type { ReactElement } from 'react';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type {
  CameraOutput,
  CameraRef,
  InterruptionReason,
} from 'react-native-vision-camera';
import { Camera } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../../types';
import { useBackCamera } from './useBackCamera';
import { useGuardedCallback } from './useGuardedCallback';

/**
 * A card then fills the screen's width from more than 20 cm away, the shortest
 * distance at which the main camera of a Pro iPhone can focus.
 */
const CLOSE_FOCUS_ZOOM = 1.6;

interface Props extends CameraViewProps {
  output: CameraOutput;
}

/** The session and preview that the barcode and text cameras share. */
export function CameraView({
  output,
  isActive,
  isTorchOn,
  onStarted,
  onFault,
}: Props): ReactElement | null {
  const device = useBackCamera(onFault);
  const reportFault = useGuardedCallback(onFault);
  const cameraRef = useRef<CameraRef>(null);
  const [startCount, setStartCount] = useState(0);
  const hasTorch = device?.hasTorch ?? false;

  // Torch and zoom are set after each start, because Android resets both when
  // the camera closes. As props of `Camera`, a rejected change would reach
  // `onError`, where it cannot be told from a broken camera.
  useEffect(() => {
    if (startCount > 0 && isActive && hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreRejection);
    }
  }, [startCount, isActive, hasTorch, isTorchOn]);

  function handleStarted(): void {
    const controller = cameraRef.current?.controller;
    controller
      ?.setZoom(Math.min(CLOSE_FOCUS_ZOOM, controller.maxZoom))
      .catch(ignoreRejection);
    setStartCount(count => count + 1);
    onStarted({ hasTorch });
  }

  function handleInterruptionStarted(reason: InterruptionReason): void {
    if (reason !== 'video-device-not-available-in-background') {
      reportFault('busy');
    }
  }

  // iOS resumes the session itself. Android emits this event at each retry,
  // and `onStarted` once a retry succeeds.
  function handleInterruptionEnded(): void {
    if (Platform.OS === 'ios' && isActive) {
      handleStarted();
    }
  }

  if (!device) {
    return null;
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // A phone held flat over a card has no reliable device orientation.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      allowBackgroundAudioPlayback
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleStarted}
      onError={() => reportFault('error')}
      onInterruptionStarted={handleInterruptionStarted}
      onInterruptionEnded={handleInterruptionEnded}
    />
  );
}

/** Scanning continues without the torch or the zoom. */
function ignoreRejection(): void {}
