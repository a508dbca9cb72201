import { useEffect, useRef, useState } from 'react';
import { useTimeout } from '../../hooks';
import {
  createFrameAgreement,
  parseTextFrame,
  type FrameAgreement,
} from '../../services/document';
import type { TextLine, TextScanResult } from '../../types';
import { getCurrentDate } from '../../utils';

/** How long an agreed birth date waits for an agreed expiry date. */
const EXPIRY_TIMEOUT_MS = 1500;

interface TextReader {
  /** A birth date is agreed, and the expiry date is still being read. */
  isReading: boolean;
  readFrame: (lines: TextLine[]) => void;
}

/** Calls `onResult` when frames agree. Frames from before a pause don't count. */
export function useTextReader(
  isActive: boolean,
  onResult: (result: TextScanResult) => void,
): TextReader {
  // Null while frames are ignored: when inactive, and once there is a result.
  const agreementRef = useRef<FrameAgreement>(null);
  const isLatestFrameAgreedRef = useRef(false);
  const [pendingResult, setPendingResult] = useState<TextScanResult | null>(
    null,
  );

  useEffect(() => {
    agreementRef.current = isActive ? createFrameAgreement() : null;
    setPendingResult(null);
  }, [isActive]);

  function finishScan(result: TextScanResult): void {
    agreementRef.current = null;
    onResult(result);
  }

  // A last frame with another birth date may show the next person's card.
  function handleExpiryTimeout(): void {
    if (pendingResult && isLatestFrameAgreedRef.current) {
      finishScan(pendingResult);
    }
    setPendingResult(null);
  }

  useTimeout(
    handleExpiryTimeout,
    EXPIRY_TIMEOUT_MS,
    pendingResult !== null,
    pendingResult?.birthDate.value,
  );

  function readFrame(lines: TextLine[]): void {
    const agreement = agreementRef.current;
    const frame = agreement && parseTextFrame(lines, getCurrentDate());
    if (!frame) {
      return;
    }
    const scan = agreement.addFrame(frame);
    isLatestFrameAgreedRef.current = scan !== null;
    if (scan?.isExpirySettled) {
      finishScan(scan.result);
    } else if (scan) {
      setPendingResult(scan.result);
    }
  }

  return { isReading: pendingResult !== null, readFrame };
}
