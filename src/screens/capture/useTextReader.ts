import { useState } from 'react';
import { useTimeout } from '../../hooks';
import {
  createFrameAgreement,
  parseTextFrame,
  type AgreedScan,
} from '../../services/document';
import type { TextLine, TextScanResult } from '../../types';
import { getCurrentDate } from '../../utils';

/** How long an agreed birth date waits for an agreed expiry date. */
const EXPIRY_TIMEOUT_MS = 1500;

interface TextReader {
  /** A birth date is agreed, and the expiry date is still being read. */
  isReading: boolean;
  /** Set once, when the dates are ready for confirmation. */
  result: TextScanResult | null;
  readFrame: (lines: TextLine[]) => void;
}

export function useTextReader(isActive: boolean): TextReader {
  const [agreement] = useState(createFrameAgreement);
  const [scan, setScan] = useState<AgreedScan | null>(null);
  const [result, setResult] = useState<TextScanResult | null>(null);
  const isReading = scan !== null && result === null;

  function finishScan(finishedScan: AgreedScan | null): void {
    setResult(firstResult => firstResult ?? finishedScan?.result ?? null);
  }

  // Another card, with another birth date, gets a timeout of its own.
  useTimeout(
    () => finishScan(scan),
    EXPIRY_TIMEOUT_MS,
    isReading && isActive,
    scan?.result.birthDate.value,
  );

  function readFrame(lines: TextLine[]): void {
    if (result || !isActive) {
      return;
    }
    const frame = parseTextFrame(lines, getCurrentDate());
    const agreedScan = frame && agreement.addFrame(frame);
    if (agreedScan?.isExpirySettled) {
      finishScan(agreedScan);
    } else if (agreedScan) {
      setScan(agreedScan);
    }
  }

  return { isReading, result, readFrame };
}
