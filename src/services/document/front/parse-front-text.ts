import type { IsoDate, TextLine, TextScanResult } from '../../../types';
import { getFieldDates } from '../date-field';
import { chooseBirthDate } from './choose-birth';
import { chooseExpiryDate } from './choose-expiry';
import { readFrontText } from './read-front-text';

/** Returns null when no printed date can be the birth date. */
export function parseFrontText(
  lines: TextLine[],
  currentDate: IsoDate,
): TextScanResult | null {
  const frontText = readFrontText(lines, currentDate);
  const birthDate = chooseBirthDate(frontText, currentDate);
  const [firstDate, ...otherDates] = getFieldDates(birthDate);
  if (!firstDate) {
    return null;
  }
  return {
    source: 'front',
    birthDate,
    expiryDate: chooseExpiryDate(
      frontText,
      [firstDate, ...otherDates],
      currentDate,
    ),
  };
}
