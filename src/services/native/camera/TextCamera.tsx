import type { ReactElement } from 'react';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import type { TextRecognitionOptions } from 'react-native-vision-camera-ocr-plus';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';
import type { TextCameraProps, TextLine } from '../../../types';
import { CameraView } from './CameraView';
import { convertToTextLines } from './text-lines';
import { useGuardedCallback } from './useGuardedCallback';

// A new object would create a new recognizer. No frame is skipped here, because
// both platforms skip frames while a recognition runs.
const RECOGNITION_OPTIONS: TextRecognitionOptions = {
  language: 'latin',
  frameSkipThreshold: 1,
};

/** Recognizes text with Apple Vision on iOS and bundled ML Kit on Android. */
export function TextCamera({
  onTextFrame,
  ...viewProps
}: TextCameraProps): ReactElement {
  // One recognizer for each mount, because Android's never clears its result.
  const { scanText } = useTextRecognition(RECOGNITION_OPTIONS);
  const deliverLines = useGuardedCallback(onTextFrame, viewProps.isActive);

  // Android returns no lines until its first recognition ends, then repeats its
  // last result for each frame. A repeat must not count as a second reading.
  const previousResultRef = useRef(JSON.stringify([]));
  const handleLines = useCallback(
    (lines: TextLine[]) => {
      const result = JSON.stringify(lines);
      if (result !== previousResultRef.current) {
        previousResultRef.current = result;
        deliverLines(lines);
      }
    },
    [deliverLines],
  );

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        scheduleOnRN(handleLines, convertToTextLines(scanText(frame)));
      } finally {
        frame.dispose();
      }
    },
    [handleLines, scanText],
  );

  const output = useFrameOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    // The Android recognizer copies four bytes for each pixel.
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    // AVFoundation rotates in hardware; the Android recognizer rotates its copy.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    onFrame,
    // Drops are expected during a recognition, and the default logs each one.
    onFrameDropped: () => {},
  });

  return <CameraView {...viewProps} output={output} />;
}
