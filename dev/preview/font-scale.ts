import { Dimensions } from 'react-native';
import { TEXT_VARIANTS } from '../../src/themes';

/** Imitates the phone's text size setting, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  const rules = Object.values(TEXT_VARIANTS).map(
    ({ fontSize, lineHeight, maxScale }) => {
      const scale = Math.min(fontScale, maxScale);
      return `[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
    },
  );
  const style = document.createElement('style');
  const { title } = TEXT_VARIANTS;
  const inputFontSize = title.fontSize * Math.min(fontScale, title.maxScale);
  style.textContent = `${rules.join(
    '\n',
  )} #phone input { font-size: ${inputFontSize}px }`;
  document.head.append(style);
}
