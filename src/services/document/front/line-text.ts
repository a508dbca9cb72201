/** Replaces the characters of a date, so that no later pattern reads them. */
export const DATE_MASK = '§';

const REPLACEMENTS: [RegExp, string][] = [
  [/[ÉÈÊ]/g, 'E'],
  [/[ÛÙ]/g, 'U'],
  [/Ó/g, 'O'],
  [/[‐-―−]/g, '-'],
  [/[\s§]+/g, ' '],
];

/** Returns capitals without accents, with plain hyphens and single spaces. */
export function normalizeLine(text: string): string {
  return REPLACEMENTS.reduce(
    (line, [pattern, replacement]) => line.replace(pattern, replacement),
    text.toUpperCase(),
  );
}

/**
 * Calls `readMatch` for each match of the global `pattern`. Returns the tokens
 * that it accepts, and `text` with their characters replaced by `mask`.
 */
export function extractTokens<Token>(
  text: string,
  pattern: RegExp,
  mask: string,
  readMatch: (match: RegExpExecArray) => Token | null,
): { tokens: Token[]; maskedText: string } {
  const tokens: Token[] = [];
  let maskedText = '';
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const token = readMatch(match);
    if (token) {
      tokens.push(token);
      maskedText += text.slice(maskedText.length, match.index);
      maskedText += mask.repeat(match[0].length);
    } else {
      // A rejected match may overlap a valid one.
      pattern.lastIndex = match.index + 1;
    }
  }
  return { tokens, maskedText: maskedText + text.slice(maskedText.length) };
}
