import { screen } from '@testing-library/react-native';
import type { ScannedCode } from 'react-native-vision-camera';
import { BarcodeCamera } from '../../../../src/services/native/camera/BarcodeCamera.ios';
import type { BarcodeCameraProps } from '../../../../src/types';
import {
  createViewProps,
  getLatestArgument,
  renderCamera,
  resetCameraMock,
  useObjectOutput,
} from './vision-camera-mock';

jest.mock('react-native-vision-camera', () => require('./vision-camera-mock'));

let props: BarcodeCameraProps;

function emitCode(value: string | undefined): void {
  getLatestArgument(useObjectOutput).onObjectsScanned?.([
    { type: 'pdf-417', value } as ScannedCode,
  ]);
}

beforeEach(async () => {
  resetCameraMock();
  props = { ...createViewProps(), onPayload: jest.fn() };
  await renderCamera(<BarcodeCamera {...props} />);
});

it('scans for PDF417 only', () => {
  expect(getLatestArgument(useObjectOutput).types).toEqual(['pdf-417']);
});

it('delivers a payload with its control characters', () => {
  emitCode('@\n\x1e\rANSI ');

  expect(props.onPayload).toHaveBeenCalledWith('@\n\x1e\rANSI ');
});

it('delivers a payload each time it is decoded', () => {
  emitCode('ANSI');
  emitCode('ANSI');

  expect(props.onPayload).toHaveBeenCalledTimes(2);
});

it('skips a code that has no value', () => {
  emitCode(undefined);

  expect(props.onPayload).not.toHaveBeenCalled();
});

it('delivers to the latest callback', () => {
  const onPayload = jest.fn();
  screen.rerender(<BarcodeCamera {...props} onPayload={onPayload} />);

  emitCode('ANSI');

  expect(onPayload).toHaveBeenCalledWith('ANSI');
});

it('keeps the output options when the callback changes', () => {
  const firstOptions = getLatestArgument(useObjectOutput);

  screen.rerender(<BarcodeCamera {...props} onPayload={jest.fn()} />);

  const options = getLatestArgument(useObjectOutput);
  expect(options.types).toBe(firstOptions.types);
  expect(options.onObjectsScanned).toBe(firstOptions.onObjectsScanned);
});

it('drops a payload that arrives while inactive', () => {
  screen.rerender(<BarcodeCamera {...props} isActive={false} />);

  emitCode('ANSI');

  expect(props.onPayload).not.toHaveBeenCalled();
});

it('drops a payload that arrives after the unmount', () => {
  screen.unmount();

  emitCode('ANSI');

  expect(props.onPayload).not.toHaveBeenCalled();
});
