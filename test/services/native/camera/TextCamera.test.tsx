import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import type { Frame } from 'react-native-vision-camera';
import type {
  RecognizedText,
  TextRecognizer,
} from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';
import { TextCamera } from '../../../../src/services/native/camera/TextCamera';
import type { TextCameraProps } from '../../../../src/types';
import {
  createViewProps,
  getLatestArgument,
  renderCamera,
  resetCameraMock,
  useFrameOutput,
} from './vision-camera-mock';

jest.mock('react-native-vision-camera', () => require('./vision-camera-mock'));
// The JavaScript of ocr-plus runs over a mocked native recognizer. This is the
// entry that Metro bundles; the package's CommonJS build has a syntax error.
jest.mock('react-native-vision-camera-ocr-plus', () =>
  jest.requireActual('react-native-vision-camera-ocr-plus/src'),
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn() },
}));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: jest.fn() }));

let props: TextCameraProps;
let scanFrame: jest.MockedFunction<TextRecognizer['scanFrame']>;

function createRecognizer(): TextRecognizer {
  scanFrame = jest.fn();
  const recognizer: Partial<TextRecognizer> = {
    configure: jest.fn(),
    scanFrame,
  };
  return recognizer as TextRecognizer;
}

/** Like Android, the latest recognizer then returns this for every frame. */
function completeRecognition(lineText: string, boundingCenterX = 200): void {
  const lineFrame = {
    boundingCenterX,
    boundingCenterY: 100,
    width: 160,
    height: 20,
    x: -999,
    y: -999,
  };
  scanFrame.mockReturnValue({
    blocks: [{ lines: [{ lineText, lineFrame }] }],
  } as RecognizedText);
}

function createFrame(): Frame {
  const frame: Partial<Frame> = {
    orientation: 'up',
    getNativeBuffer: () => ({ pointer: 1n, release: jest.fn() }),
    dispose: jest.fn(),
  };
  return frame as Frame;
}

/** The result reaches the React Native thread when the promise resolves. */
async function emitFrame(frame = createFrame()): Promise<void> {
  getLatestArgument(useFrameOutput).onFrame?.(frame);
}

beforeEach(async () => {
  resetCameraMock();
  jest
    .mocked(NitroModules.createHybridObject)
    .mockImplementation(createRecognizer);
  jest.mocked(scheduleOnRN).mockImplementation((callback, ...values) => {
    Promise.resolve().then(() =>
      (callback as (...args: unknown[]) => void)(...values),
    );
  });
  props = { ...createViewProps(), onTextFrame: jest.fn() };
  await renderCamera(<TextCamera {...props} key="first" />);
});

it('computes the bounds of a line from its center and size', async () => {
  completeRecognition('DOB 01/15/1990');

  await emitFrame();

  expect(props.onTextFrame).toHaveBeenCalledWith([
    {
      text: 'DOB 01/15/1990',
      bounds: { x: 120, y: 90, width: 160, height: 20 },
    },
  ]);
});

it('delivers nothing before the first recognition completes', async () => {
  await emitFrame();

  expect(props.onTextFrame).not.toHaveBeenCalled();
});

it('delivers a cached result only once', async () => {
  completeRecognition('DOB 01/15/1990');

  await emitFrame();
  await emitFrame();

  expect(props.onTextFrame).toHaveBeenCalledTimes(1);
});

it('delivers the same text again when its bounds differ', async () => {
  completeRecognition('DOB 01/15/1990', 200);
  await emitFrame();

  completeRecognition('DOB 01/15/1990', 201);
  await emitFrame();

  expect(props.onTextFrame).toHaveBeenCalledTimes(2);
});

it('does not deliver a result from an inactive period later', async () => {
  screen.rerender(<TextCamera {...props} key="first" isActive={false} />);
  completeRecognition('DOB 01/15/1990');
  await emitFrame();

  screen.rerender(<TextCamera {...props} key="first" />);
  await emitFrame();

  expect(props.onTextFrame).not.toHaveBeenCalled();
});

it("never delivers the first mount's cached text in a second mount", async () => {
  completeRecognition('DOB 01/15/1990');
  await emitFrame();
  const onTextFrame = jest.fn();

  screen.rerender(
    <TextCamera {...props} key="second" onTextFrame={onTextFrame} />,
  );
  await act(() => emitFrame());

  expect(onTextFrame).not.toHaveBeenCalled();
});

it("never delivers the first mount's queued text after a remount", async () => {
  completeRecognition('DOB 01/15/1990');
  const delivery = emitFrame();

  screen.rerender(<TextCamera {...props} key="second" />);
  await act(() => delivery);

  expect(props.onTextFrame).not.toHaveBeenCalled();
});

it('keeps its frame callback when onTextFrame changes', () => {
  const { onFrame } = getLatestArgument(useFrameOutput);

  screen.rerender(
    <TextCamera {...props} key="first" onTextFrame={jest.fn()} />,
  );

  expect(getLatestArgument(useFrameOutput).onFrame).toBe(onFrame);
});

it('disposes a scanned frame', async () => {
  const frame = createFrame();

  await emitFrame(frame);

  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

it('disposes a frame whose recognition throws', async () => {
  scanFrame.mockImplementation(() => {
    throw new Error('Vision failed');
  });
  const frame = createFrame();

  await expect(emitFrame(frame)).rejects.toThrow('Vision failed');
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', { pixelFormat: 'rgb', enablePhysicalBufferRotation: false }],
  ['ios', { pixelFormat: 'yuv', enablePhysicalBufferRotation: true }],
] as const)('requests the frames that %s recognizes', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  screen.rerender(<TextCamera {...props} key="first" />);

  expect(getLatestArgument(useFrameOutput)).toMatchObject(expected);
});
