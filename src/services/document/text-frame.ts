import type { IsoDate, TextLine, TextScanResult } from '../../types';
import { parseFrontText } from './front';
import { applyPrintedDates, createZoneResult, findZones } from './mrz';

const MAX_LINE_COUNT = 300;
const MAX_TEXT_LENGTH = 20 * 1024;

function isWithinLimits(lines: TextLine[]): boolean {
  return (
    lines.length <= MAX_LINE_COUNT &&
    lines.reduce((sum, { text }) => sum + text.length, 0) <= MAX_TEXT_LENGTH
  );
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
  return zoneResult && frontResult
    ? applyPrintedDates(zoneResult, frontResult, currentDate)
    : zoneResult;
}
