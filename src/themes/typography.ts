export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  outcome: { fontSize: 64, lineHeight: 80, weight: 'bold' },
  display: { fontSize: 30, lineHeight: 38, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 36, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 27, weight: 'bold' },
  button: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Body text doubles with the system's text size; large text grows less. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}
