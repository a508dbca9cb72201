import type { ReactElement } from 'react';
import type {
  Barcode,
  TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeCameraProps } from '../../../types';
import { CameraView } from './CameraView';
import { useGuardedCallback } from './useGuardedCallback';

// A new array would create a new output and reconfigure the session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['pdf-417'];

/** Decodes PDF417 barcodes with the bundled ML Kit model. */
export function BarcodeCamera({
  onPayload,
  ...viewProps
}: BarcodeCameraProps): ReactElement {
  const onBarcodeScanned = useGuardedCallback((barcodes: Barcode[]) => {
    for (const { rawBytes } of barcodes) {
      // `rawValue` is absent when a name holds a Latin-1 letter such as É.
      if (rawBytes) {
        onPayload(decodeLatin1(rawBytes));
      }
    }
  }, viewProps.isActive);

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The default of 1280×720 is too coarse for the barcode on a licence.
    outputResolution: 'full',
    onBarcodeScanned,
    // The error concerns one frame, and the next frame is scanned as usual.
    onError: () => {},
  });

  return <CameraView {...viewProps} output={output} />;
}

function decodeLatin1(bytes: ArrayBuffer): string {
  return String.fromCharCode(...new Uint8Array(bytes));
}
