import type { IsoDate, TextLine, TextScanResult } from '../../types';
import { isSameMonthAndDay } from '../../utils';
import { getLatestPassingBirthDate } from '../age';
import { createValueField } from './date-field';
import { parseFrontText } from './front';
import { createZoneResult, findZones } from './mrz';

const MAX_LINE_COUNT = 300;
const MAX_TEXT_LENGTH = 20 * 1024;

function isWithinLimits(lines: TextLine[]): boolean {
  return (
    lines.length <= MAX_LINE_COUNT &&
    lines.reduce((sum, { text }) => sum + text.length, 0) <= MAX_TEXT_LENGTH
  );
}

/**
 * An equal shift of both year digits (11 to 77) passes a check digit, so an
 * adult zone is unconfirmed when the printed birth date is underage.
 */
function applyPrintedBirthDate(
  zoneResult: TextScanResult,
  printedBirthDate: IsoDate | null | undefined,
  currentDate: IsoDate,
): TextScanResult {
  const birthDate = zoneResult.birthDate.value;
  const latestPassingDate = getLatestPassingBirthDate(currentDate);
  const isContradicted =
    birthDate &&
    printedBirthDate &&
    isSameMonthAndDay(birthDate, printedBirthDate) &&
    birthDate <= latestPassingDate &&
    printedBirthDate > latestPassingDate;
  return isContradicted
    ? { ...zoneResult, birthDate: createValueField(birthDate, true) }
    : zoneResult;
}

/**
 * Reads the dates of one recognized camera frame: from a machine-readable zone
 * when there is one, otherwise from the printed text. Returns null when the
 * frame holds no birth date, holds two zones or exceeds the size limits.
 */
export function parseTextFrame(
  lines: TextLine[],
  currentDate: IsoDate,
): TextScanResult | null {
  if (!isWithinLimits(lines)) {
    return null;
  }
  const zones = findZones(lines, currentDate);
  const frontResult = parseFrontText(lines, currentDate);
  if (zones.length === 0) {
    return frontResult;
  }
  const zoneResult = createZoneResult(zones, currentDate);
  return (
    zoneResult &&
    applyPrintedBirthDate(zoneResult, frontResult?.birthDate.value, currentDate)
  );
}
