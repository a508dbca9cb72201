import {
  compareSpans,
  type Label,
  type Pairing,
  type PairingStrength,
  type PrintedDate,
} from './tokens';

type Token = Label | PrintedDate;

/** Consecutive labels, and the consecutive dates that follow them. */
interface Run {
  labels: Label[];
  dates: PrintedDate[];
}

/** Room for punctuation and a format hint: "(A-M-J) : ". */
const MAX_INLINE_GAP = 12;
const MAX_LINE_DISTANCE = 3;

function groupIntoRuns(
  labels: Label[],
  dates: PrintedDate[],
  maxLineDistance: number,
): Run[] {
  const runs: Run[] = [];
  let previous: Token | undefined;
  for (const token of [...labels, ...dates].sort(compareSpans)) {
    const isLabel = 'role' in token;
    const isRunStart =
      !previous ||
      token.lineIndex - previous.lineIndex > maxLineDistance ||
      (isLabel && !('role' in previous));
    if (isRunStart) {
      runs.push({ labels: [], dates: [] });
    }
    const run = runs[runs.length - 1];
    if (isLabel) {
      run?.labels.push(token);
    } else {
      run?.dates.push(token);
    }
    previous = token;
  }
  return runs;
}

function getSingleLabelStrength(
  label: Label,
  date: PrintedDate,
): PairingStrength {
  const lineDistance = date.lineIndex - label.lineIndex;
  if (lineDistance === 0 && date.start - label.end <= MAX_INLINE_GAP) {
    return 'inline';
  }
  return lineDistance <= 1 ? 'nearby' : 'weak';
}

function pairRun({ labels, dates }: Run): Pairing[] {
  // A row of labels, then the row of their values.
  if (labels.length > 1 && labels.length === dates.length) {
    return labels.flatMap((label, index) => {
      const printedDate = dates[index];
      return printedDate ? [{ label, printedDate, strength: 'nearby' }] : [];
    });
  }
  const label = labels[labels.length - 1];
  const [printedDate] = dates;
  if (!label || !printedDate) {
    return [];
  }
  const strength =
    labels.length === 1 ? getSingleLabelStrength(label, printedDate) : 'weak';
  return [{ label, printedDate, strength }];
}

export function pairWithinLines(
  labels: Label[],
  dates: PrintedDate[],
): Pairing[] {
  return groupIntoRuns(labels, dates, 0).flatMap(pairRun);
}

/**
 * Relies on the recognizer's reading order, for frames without bounds. When
 * both a label and a date are left over, every pairing may be shifted by one.
 */
export function pairAcrossLines(
  labels: Label[],
  dates: PrintedDate[],
): Pairing[] {
  const runs = groupIntoRuns(labels, dates, MAX_LINE_DISTANCE);
  const pairings = runs.flatMap(pairRun);
  return pairings.length < Math.min(labels.length, dates.length)
    ? pairings.map(pairing => ({ ...pairing, strength: 'weak' }))
    : pairings;
}
