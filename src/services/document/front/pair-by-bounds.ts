import type { Bounds } from '../../../types';
import type { Label, Pairing, PrintedDate, Span } from './tokens';

export interface BoundedLine {
  text: string;
  bounds: Bounds;
}

/** Bounds the all-pairs comparison. A card has fewer than ten of each. */
const MAX_TOKEN_COUNT = 24;

// In multiples of the date's line height.
const MAX_GAP_BESIDE = 6;
const MAX_GAP_BELOW = 1.5;

/** Estimates the bounds of `span` from its character offsets in the line. */
function getSpanBounds(span: Span, lines: BoundedLine[]): Bounds | null {
  const line = lines[span.lineIndex];
  if (!line) {
    return null;
  }
  const characterWidth = line.bounds.width / line.text.length;
  return {
    ...line.bounds,
    x: line.bounds.x + span.start * characterWidth,
    width: (span.end - span.start) * characterWidth,
  };
}

/** Returns null unless `date` is to the right of `label` or below it. */
function getDistance(label: Bounds, date: Bounds): number | null {
  const rowOffset = date.y + date.height / 2 - (label.y + label.height / 2);
  const gapBeside = date.x - (label.x + label.width);
  const isSameRow = Math.abs(rowOffset) <= date.height / 2;
  if (isSameRow) {
    const isBeside =
      date.x > label.x && gapBeside <= MAX_GAP_BESIDE * date.height;
    return isBeside ? Math.abs(gapBeside) + Math.abs(rowOffset) : null;
  }
  const gapBelow = date.y - (label.y + label.height);
  const isSameColumn =
    gapBeside <= date.height && label.x < date.x + date.width;
  const isBelow = rowOffset > 0 && gapBelow <= MAX_GAP_BELOW * date.height;
  return isSameColumn && isBelow
    ? rowOffset + Math.abs(date.x - label.x)
    : null;
}

/** Pairs each label with the closest date beside or below it, closest first. */
export function pairByBounds(
  labels: Label[],
  dates: PrintedDate[],
  lines: BoundedLine[],
): Pairing[] {
  const options = labels.slice(0, MAX_TOKEN_COUNT).flatMap(label =>
    dates.slice(0, MAX_TOKEN_COUNT).flatMap(printedDate => {
      const labelBounds = getSpanBounds(label, lines);
      const dateBounds = getSpanBounds(printedDate, lines);
      const distance =
        labelBounds && dateBounds && getDistance(labelBounds, dateBounds);
      return distance === null ? [] : [{ label, printedDate, distance }];
    }),
  );
  options.sort((left, right) => left.distance - right.distance);

  const pairings: Pairing[] = [];
  const pairedTokens = new Set<Span>();
  for (const { label, printedDate } of options) {
    if (!pairedTokens.has(label) && !pairedTokens.has(printedDate)) {
      pairedTokens.add(label).add(printedDate);
      pairings.push({ label, printedDate, strength: 'nearby' });
    }
  }
  return pairings;
}
