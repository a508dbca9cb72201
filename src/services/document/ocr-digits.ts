const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};

/** Regular expression source: a digit, or a capital that OCR reads for one. */
export const OCR_DIGIT = `[0-9${Object.keys(DIGIT_BY_LETTER).join('')}]`;

export function restoreDigits(text: string): string {
  return text.replace(/[A-Z]/g, letter => DIGIT_BY_LETTER[letter] ?? letter);
}
