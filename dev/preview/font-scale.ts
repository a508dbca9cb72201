import { Dimensions } from 'react-native';
import { getMaxFontScale, TEXT_VARIANTS } from '../../src/themes';

/** Imitates the phone's text size setting, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });

  const rules = Object.values(TEXT_VARIANTS).map(({ fontSize, lineHeight }) => {
    const scale = Math.min(fontScale, getMaxFontScale(fontSize));
    return `[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  const style = document.createElement('style');
  style.textContent = rules.join('\n');
  document.head.append(style);
}
