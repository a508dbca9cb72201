export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

/**
 * `maxScale` limits the system's text size. Running text doubles; large text
 * and pinned controls grow less, so that they leave room for the content.
 */
export const TEXT_VARIANTS = {
  outcome: { fontSize: 64, lineHeight: 80, weight: 'bold', maxScale: 1 },
  display: { fontSize: 30, lineHeight: 38, weight: 'bold', maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 36, weight: 'bold', maxScale: 1.3 },
  heading: { fontSize: 20, lineHeight: 27, weight: 'bold', maxScale: 1.7 },
  button: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.4 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  control: { fontSize: 15, lineHeight: 20, weight: 'medium', maxScale: 1.4 },
  label: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium', maxScale: 1.7 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
