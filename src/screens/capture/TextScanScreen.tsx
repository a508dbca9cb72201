import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles } from '../../components';
import {
  useAnnouncement,
  useAppStateListener,
  useHasElapsed,
  useServices,
} from '../../hooks';
import type { TextScanResult } from '../../types';
import { CameraGate } from './camera/CameraGate';
import { ScanGuide } from './camera/ScanGuide';
import { ScanHint } from './camera/ScanHint';
import { ScannerButtons } from './camera/ScannerButtons';
import { ScannerOverlay } from './camera/ScannerOverlay';
import { useCameraSession } from './camera/useCameraSession';
import { ConfirmSheet } from './dates/ConfirmSheet';
import { useTextReader } from './useTextReader';

const MANUAL_ENTRY_OFFER_MS = 15_000;

/** An ID-1 card is 85.6 mm by 54 mm. */
const GUIDE_ASPECT_RATIO = 85.6 / 54;

export function TextScanScreen(): ReactElement {
  // Each scan mounts a new recognizer, which cannot hold the previous text.
  const [scanCount, setScanCount] = useState(0);
  return (
    <TextScanner key={scanCount} onRescan={() => setScanCount(scanCount + 1)} />
  );
}

interface TextScannerProps {
  onRescan: () => void;
}

function TextScanner({ onRescan }: TextScannerProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const [result, setResult] = useState<TextScanResult | null>(null);
  const session = useCameraSession(result !== null);
  const { isActive } = session.viewProps;
  const { isReading, readFrame } = useTextReader(isActive, setResult);
  const isSearching = !isReading && !result;
  const hasTimedOut = useHasElapsed(
    MANUAL_ENTRY_OFFER_MS,
    isActive && isSearching,
  );
  // On return, another person may be at the door.
  useAppStateListener('background', () => {
    if (result) {
      onRescan();
    }
  });
  useAnnouncement(hasTimedOut ? t('textScan.timedOut') : null);

  const title = t('check.scanFront');
  const searchHint = t(hasTimedOut ? 'textScan.timedOut' : 'textScan.aim');

  return (
    <View style={layoutStyles.fill}>
      <View
        collapsable={false}
        aria-hidden={result !== null}
        style={layoutStyles.fill}
      >
        <CameraGate
          title={title}
          session={session}
          cameraView={
            <camera.TextCamera {...session.viewProps} onTextFrame={readFrame} />
          }
        >
          <ScannerOverlay
            title={title}
            footer={
              !result && (
                <ScannerButtons
                  hasTorch={session.hasTorch}
                  isManualEntryOffered={hasTimedOut}
                />
              )
            }
          >
            <ScanGuide aspectRatio={GUIDE_ASPECT_RATIO} />
            {isReading && <ScanHint text={t('textScan.reading')} />}
            {isSearching && (
              <>
                <ScanHint text={searchHint} isWarning={hasTimedOut} />
                <ScanHint text={t('textScan.lightingTip')} icon={Lightbulb} />
              </>
            )}
          </ScannerOverlay>
        </CameraGate>
      </View>
      {result && <ConfirmSheet scan={result} onRescan={onRescan} />}
    </View>
  );
}
