import type { IsoDate, TextLine } from '../../../types';
import { findDates } from './find-dates';
import { findLabels } from './find-labels';
import { MINOR_NOTICE } from './label-forms';
import { normalizeLine } from './line-text';
import { pairByBounds, type BoundedLine } from './pair-by-bounds';
import { pairAcrossLines, pairWithinLines } from './pair-by-order';
import type {
  FrontDate,
  FrontText,
  Label,
  Pairing,
  PrintedDate,
  Span,
} from './tokens';

const DAMAGED_DATE = /^.{0,6}\d.{0,3}[/-].{0,3}\d/;

function hasBounds(line: TextLine): line is BoundedLine {
  return line.bounds !== undefined;
}

/** True when the remains of a date follow `label`, so no other date is its. */
function hasDamagedValue(label: Label, lines: TextLine[]): boolean {
  const text = lines[label.lineIndex]?.text ?? '';
  return DAMAGED_DATE.test(text.slice(label.end));
}

function getUnpaired<Token extends Span>(
  tokens: Token[],
  pairings: Pairing[],
): Token[] {
  const pairedTokens = new Set<Span>(
    pairings.flatMap(({ label, printedDate }) => [label, printedDate]),
  );
  return tokens.filter(token => !pairedTokens.has(token));
}

function pairLabels(
  labels: Label[],
  dates: PrintedDate[],
  lines: TextLine[],
): Pairing[] {
  const linePairings = pairWithinLines(labels, dates);
  const remainingLabels = getUnpaired(labels, linePairings).filter(
    label => !hasDamagedValue(label, lines),
  );
  const remainingDates = getUnpaired(dates, linePairings);
  return linePairings.concat(
    lines.every(hasBounds)
      ? pairByBounds(remainingLabels, remainingDates, lines)
      : pairAcrossLines(remainingLabels, remainingDates),
  );
}

function toFrontDate({ label, printedDate, strength }: Pairing): FrontDate {
  return {
    ...printedDate,
    label,
    strength: label.isApproximate ? 'weak' : strength,
  };
}

/** Finds the dates and labels in `lines`, and gives each date its label. */
export function readFrontText(
  lines: TextLine[],
  currentDate: IsoDate,
): FrontText {
  const normalizedLines = lines
    .map(line => ({ ...line, text: normalizeLine(line.text) }))
    .filter(({ text }) => text.trim() !== '');
  const { printedDates, maskedTexts } = findDates(
    normalizedLines.map(({ text }) => text),
    currentDate,
  );
  const labels = findLabels(maskedTexts);
  const pairings = pairLabels(labels, printedDates, normalizedLines);
  const unlabelledDates = getUnpaired(printedDates, pairings).map(
    printedDate => ({ ...printedDate, label: null, strength: null }),
  );
  return {
    dates: [...pairings.map(toFrontDate), ...unlabelledDates],
    unpairedLabels: getUnpaired(labels, pairings),
    hasMinorNotice: maskedTexts.some(text => MINOR_NOTICE.test(text)),
  };
}
