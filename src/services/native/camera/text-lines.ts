import type { Text } from 'react-native-vision-camera-ocr-plus';
import type { TextLine } from '../../../types';

/** The `x` and `y` fields are miscalculated on Android; the center is right. */
export function convertToTextLines({ blocks }: Text): TextLine[] {
  'worklet';
  return blocks
    .flatMap(block => block.lines)
    .map(({ lineText, lineFrame }) => ({
      text: lineText,
      bounds: {
        x: lineFrame.boundingCenterX - lineFrame.width / 2,
        y: lineFrame.boundingCenterY - lineFrame.height / 2,
        width: lineFrame.width,
        height: lineFrame.height,
      },
    }));
}
