import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { parseBarcode } from '../../services/document';
import { getCurrentDate } from '../../utils';
import type { CameraSession } from './camera/useCameraSession';
import { createRepeatGuard } from './repeat-guard';
import { useOpenResult } from './useOpenResult';

/** `earlierRepeat` is a checked card other than the one checked last. */
export type BarcodeNotice = 'unsupported' | 'repeat' | 'earlierRepeat';

/** How long a notice stays after the barcode that caused it was last seen. */
const NOTICE_DURATIONS_MS: Record<BarcodeNotice, number> = {
  unsupported: 5000,
  repeat: 2000,
  earlierRepeat: 2000,
};

interface BarcodeReader {
  notice: BarcodeNotice | null;
  readPayload: (payload: string) => void;
}

export function useBarcodeReader(session: CameraSession): BarcodeReader {
  const navigation = useNavigation();
  const openResult = useOpenResult();
  const [repeatGuard] = useState(createRepeatGuard);
  const [notice, setNotice] = useState<BarcodeNotice | null>(null);
  const noticeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(noticeTimerRef.current), []);

  useEffect(() => {
    if (session.isRunning) {
      repeatGuard.startClock();
    }
    return () => repeatGuard.stopClock();
  }, [repeatGuard, session.isRunning]);

  function showNotice(nextNotice: BarcodeNotice): void {
    setNotice(nextNotice);
    clearTimeout(noticeTimerRef.current);
    noticeTimerRef.current = setTimeout(
      () => setNotice(null),
      NOTICE_DURATIONS_MS[nextNotice],
    );
  }

  function readPayload(payload: string): void {
    // Decodes keep arriving for a moment after the camera is told to stop.
    if (!session.viewProps.isActive || !navigation.isFocused()) {
      return;
    }
    const document = parseBarcode(payload, getCurrentDate());
    if (!document) {
      showNotice('unsupported');
    } else if (repeatGuard.checkRepeat(payload)) {
      showNotice(repeatGuard.isLatest(payload) ? 'repeat' : 'earlierRepeat');
    } else {
      repeatGuard.addPayload(payload);
      setNotice(null);
      openResult(document);
    }
  }

  return { notice, readPayload };
}
