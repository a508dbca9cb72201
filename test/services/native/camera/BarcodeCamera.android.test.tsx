import { screen } from '@testing-library/react-native';
import type { Barcode } from 'react-native-vision-camera-barcode-scanner';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BarcodeCamera } from '../../../../src/services/native/camera/BarcodeCamera.android';
import type { BarcodeCameraProps } from '../../../../src/types';
import {
  createViewProps,
  getLatestArgument,
  renderCamera,
  resetCameraMock,
} from './vision-camera-mock';

jest.mock('react-native-vision-camera', () => require('./vision-camera-mock'));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

let props: BarcodeCameraProps;

const getScannerOptions = () =>
  getLatestArgument(jest.mocked(useBarcodeScannerOutput));

function emitBytes(bytes: number[] | undefined): void {
  const rawBytes = bytes && new Uint8Array(bytes).buffer;
  getScannerOptions().onBarcodeScanned([{ rawBytes } as Barcode]);
}

beforeEach(async () => {
  resetCameraMock();
  props = { ...createViewProps(), onPayload: jest.fn() };
  await renderCamera(<BarcodeCamera {...props} />);
});

it('scans for PDF417 at full resolution', () => {
  expect(getScannerOptions()).toMatchObject({
    barcodeFormats: ['pdf-417'],
    outputResolution: 'full',
  });
});

it('decodes the bytes as Latin-1, control characters included', () => {
  emitBytes([0x40, 0x0a, 0x1e, 0x0d, 0xc9]);

  expect(props.onPayload).toHaveBeenCalledWith('@\n\x1e\rÉ');
});

it('delivers a payload each time it is decoded', () => {
  emitBytes([0x40]);
  emitBytes([0x40]);

  expect(props.onPayload).toHaveBeenCalledTimes(2);
});

it('delivers nothing for a frame without a barcode', () => {
  getScannerOptions().onBarcodeScanned([]);

  expect(props.onPayload).not.toHaveBeenCalled();
});

it('skips a barcode that has no bytes', () => {
  emitBytes(undefined);

  expect(props.onPayload).not.toHaveBeenCalled();
});

it('reports no fault when one frame fails', () => {
  getScannerOptions().onError(new Error('Image is already closed'));

  expect(props.onFault).not.toHaveBeenCalled();
});

it('keeps the formats array when the callback changes', () => {
  const { barcodeFormats } = getScannerOptions();

  screen.rerender(<BarcodeCamera {...props} onPayload={jest.fn()} />);

  expect(getScannerOptions().barcodeFormats).toBe(barcodeFormats);
});

it('drops a payload that arrives while inactive', () => {
  screen.rerender(<BarcodeCamera {...props} isActive={false} />);

  emitBytes([0x40]);

  expect(props.onPayload).not.toHaveBeenCalled();
});
