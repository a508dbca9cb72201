import type { IsoDate, TextLine, TextScanResult } from '../../../types';
import { createIsoDate } from '../../../utils';
import { validateBirthDate } from '../../age';
import { createUncertainField, createValueField } from '../date-field';

const BIRTH = /DOB\W*(\d\d)\/(\d\d)\/(\d{4})/gi;
const EXPIRY = /EXP\W*(\d\d)\/(\d\d)\/(\d{4})/gi;

function findDates(text: string, pattern: RegExp): IsoDate[] {
  return [...text.matchAll(pattern)]
    .map(([, month, day, year]) =>
      createIsoDate(Number(year), Number(month), Number(day)),
    )
    .filter(date => date !== null);
}

function createField(dates: IsoDate[]): TextScanResult['birthDate'] {
  const [date] = dates;
  return date && dates.length === 1
    ? createValueField(date, false)
    : createUncertainField(dates);
}

export function parseFrontText(
  lines: TextLine[],
  currentDate: IsoDate,
): TextScanResult | null {
  const text = lines.map(line => line.text).join('\n');
  const birthDates = findDates(text, BIRTH).filter(
    date => validateBirthDate(date, currentDate) === null,
  );
  return birthDates.length === 0
    ? null
    : {
        source: 'front',
        birthDate: createField(birthDates),
        expiryDate: createField(findDates(text, EXPIRY)),
      };
}
