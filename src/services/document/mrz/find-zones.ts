import type { DocumentDates, IsoDate, TextLine } from '../../../types';
import { createIsoDate } from '../../../utils';
import { OCR_DIGIT, restoreDigits } from '../ocr-digits';
import { expandShortYear } from '../plausibility';
import { hasValidCheckDigit } from './check-digit';

export interface Zone extends DocumentDates {
  /** 0 to 2: how many of the two date check digits fail. */
  failedCheckCount: number;
}

const FILLER = '[<KCL]';
const CHECKED_DATE = `${OCR_DIGIT}{7}`;

/**
 * Birth date, sex and expiry date: the 15 characters that all five formats
 * share. A document that does not expire has fillers for the expiry. That form
 * requires a letter for the sex, since any expiry date and the fillers after
 * it would otherwise match as a birth date. The lookahead makes matches
 * overlap, so that a false match cannot hide the true one.
 */
const DATE_SEQUENCE = new RegExp(
  `(?=(${CHECKED_DATE})(?:(?:[MFX]|${FILLER})(${CHECKED_DATE})|[MFX]${FILLER}{6}[0O<]))`,
  'g',
);

/** The same sequence with any letter for the sex, as when M is read as H. */
const DAMAGED_DATE_SEQUENCE = new RegExp(
  `(?=(${CHECKED_DATE})[A-Z<](${CHECKED_DATE}))`,
  'g',
);

/** A run of fillers, or a country code beside the date sequence. */
const ZONE_CONTEXT = /<<|\d[A-Z]{3}\d{7}[MFX]\d{7}|^\d{7}[MFX]\d{7}[A-Z]{3}/m;

const FILLER_RUN = new RegExp(`${FILLER}{3,}`, 'g');

/** Restores filler runs, because a run of L would read as the date 111111. */
function normalizeLine({ text }: TextLine): string {
  return text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/[«‹]/g, '<')
    .replace(FILLER_RUN, run => '<'.repeat(run.length));
}

function splitDate(field: string): [number, number, number] {
  return [
    Number(field.slice(0, 2)),
    Number(field.slice(2, 4)),
    Number(field.slice(4, 6)),
  ];
}

function parseExpiryDate(field: string): IsoDate | null {
  const [shortYear, month, day] = splitDate(field);
  return createIsoDate(2000 + shortYear, month, day);
}

/** Returns null when a date does not exist or has an unknown month or day. */
function readZone(
  [, birthText = '', expiryText]: RegExpMatchArray,
  currentDate: IsoDate,
): Zone | null {
  const birthField = restoreDigits(birthText);
  const expiryField = expiryText && restoreDigits(expiryText);
  const birthDate = expandShortYear(...splitDate(birthField), currentDate);
  const expiryDate = expiryField ? parseExpiryDate(expiryField) : null;
  if (!birthDate || (expiryField && !expiryDate)) {
    return null;
  }
  const failedCheckCount = [birthField, expiryField].filter(
    field => field && !hasValidCheckDigit(field),
  ).length;
  return { birthDate, expiryDate, failedCheckCount };
}

function readZones(
  text: string,
  pattern: RegExp,
  currentDate: IsoDate,
): Zone[] {
  return [...text.matchAll(pattern)]
    .map(match => readZone(match, currentDate))
    .filter(zone => zone !== null);
}

/** Two valid dates and two valid check digits do not occur by chance. */
function hasTwoValidCheckDigits({
  expiryDate,
  failedCheckCount,
}: Zone): boolean {
  return expiryDate !== null && failedCheckCount === 0;
}

/** Reads across line breaks and stray punctuation inside the date sequence. */
function readDamagedZones(text: string, currentDate: IsoDate): Zone[] {
  const joinedText = text.replace(/[^A-Z0-9<]/g, '');
  return readZones(joinedText, DAMAGED_DATE_SEQUENCE, currentDate).filter(
    hasTwoValidCheckDigits,
  );
}

/** Returns every reading of a machine-readable zone in `lines`. */
export function findZones(lines: TextLine[], currentDate: IsoDate): Zone[] {
  const texts = lines.map(normalizeLine);
  const text = texts.join('\n');
  const hasZoneContext = ZONE_CONTEXT.test(text);
  const zones = readZones(text, DATE_SEQUENCE, currentDate).filter(
    zone => hasZoneContext || hasTwoValidCheckDigits(zone),
  );
  return zones.length === 0 && hasZoneContext
    ? readDamagedZones(text, currentDate)
    : zones;
}
