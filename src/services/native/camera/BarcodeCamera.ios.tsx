import type { ReactElement } from 'react';
import type {
  ScannedObject,
  ScannedObjectType,
} from 'react-native-vision-camera';
import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import type { BarcodeCameraProps } from '../../../types';
import { CameraView } from './CameraView';
import { useGuardedCallback } from './useGuardedCallback';

// A new array would create a new output and reconfigure the session.
const OBJECT_TYPES: ScannedObjectType[] = ['pdf-417'];

/** Decodes PDF417 barcodes with AVFoundation. */
export function BarcodeCamera({
  onPayload,
  ...viewProps
}: BarcodeCameraProps): ReactElement {
  const onObjectsScanned = useGuardedCallback((objects: ScannedObject[]) => {
    for (const { value } of objects.filter(isScannedCode)) {
      if (value) {
        onPayload(value);
      }
    }
  }, viewProps.isActive);

  const output = useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });

  return <CameraView {...viewProps} output={output} />;
}
