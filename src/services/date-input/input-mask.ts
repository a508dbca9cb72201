import type { IsoDate } from '../../types';

const YEAR_FIRST_DATE = /^(\d{4})\/(\d{1,2})\/(\d{1,2})\/?$/;
const DIGITS_AND_SEPARATORS = /^[\d\s/.,\-–]*$/;
const SLASHED_DATE = /^\d{0,2}\/\d{0,2}\/\d{0,4}$/;

/**
 * Rewrites typed or pasted text as MM/DD/YYYY, or as the start of it. No digit
 * is dropped, so a mistake stays visible.
 */
export function normalizeDateText(text: string): string {
  if (!DIGITS_AND_SEPARATORS.test(text)) {
    return text;
  }
  return (
    text
      .replace(/^\D+/, '')
      .replace(/\D+/g, '/')
      .replace(YEAR_FIRST_DATE, '$2/$3/$1')
      // A separator completes a one-digit part; two digits get a slash.
      .replace(/^(\d)\//, '0$1/')
      .replace(/^(\d\d)(?!\/)/, '$1/')
      .replace(/^(\d\d)\/(\d)\//, '$1/0$2/')
      .replace(/^(\d\d\/\d\d)(?!\/)/, '$1/')
      .replace(/^(\d\d\/\d\d\/\d+)\/$/, '$1')
  );
}

/** Returns the text that a date field shows after an edit. */
export function maskDateEdit(previousText: string, editedText: string): string {
  const isTrailingSlashDeleted = previousText === `${editedText}/`;
  if (isTrailingSlashDeleted) {
    return editedText.slice(0, -1);
  }
  // Without an inner slash, digits would move to another part of the date.
  const isInnerSlashDeleted = [
    previousText.replace('/', ''),
    previousText.replace(/\/(\d*)$/, '$1'),
  ].includes(editedText);
  if (isInnerSlashDeleted) {
    return previousText;
  }
  // Padding a part that is being corrected would move the caret.
  if (SLASHED_DATE.test(editedText) && !editedText.startsWith(previousText)) {
    return editedText;
  }
  const maskedText = normalizeDateText(editedText);
  const isOverflowingKeystroke =
    editedText.length === previousText.length + 1 &&
    SLASHED_DATE.test(previousText) &&
    !SLASHED_DATE.test(maskedText);
  return isOverflowingKeystroke ? previousText : maskedText;
}

export function toDateText(date: IsoDate | null): string {
  return date ? normalizeDateText(date) : '';
}
