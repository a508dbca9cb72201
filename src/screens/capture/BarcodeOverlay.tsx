import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LastCheckCard } from '../../components';
import {
  useAnnouncement,
  useCurrentDate,
  useHistoryRevision,
  useServices,
  useSettings,
} from '../../hooks';
import type { CheckRecord } from '../../types';
import { ScanGuide } from './camera/ScanGuide';
import { ScanHint } from './camera/ScanHint';
import { ScannerButtons } from './camera/ScannerButtons';
import { ScannerOverlay } from './camera/ScannerOverlay';
import type { BarcodeNotice } from './useBarcodeReader';

const GUIDE_ASPECT_RATIO = 2.3;

const REPEAT_HINT = { textKey: 'barcode.repeat', icon: Repeat } as const;

const HINTS = {
  aim: { textKey: 'barcode.aim', icon: undefined },
  unsupported: { textKey: 'barcode.unsupported', icon: CircleAlert },
  repeat: REPEAT_HINT,
  earlierRepeat: REPEAT_HINT,
} as const;

interface BarcodeOverlayProps {
  notice: BarcodeNotice | null;
  hasTorch: boolean;
  hasTimedOut: boolean;
  onChangeDecision: (record: CheckRecord) => void;
}

/** Memoized, so that stopping the camera adds no render before a result. */
export const BarcodeOverlay = memo(function BarcodeOverlayContent({
  notice,
  hasTorch,
  hasTimedOut,
  onChangeDecision,
}: BarcodeOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { history } = useServices();
  const { continuousScanOn } = useSettings();
  const currentDate = useCurrentDate();
  const hint = HINTS[notice ?? 'aim'];
  useHistoryRevision();
  useAnnouncement(notice && t(hint.textKey));

  // Beside "Already checked", another card's record would pass for this one's.
  const previousRecord =
    continuousScanOn &&
    notice !== 'earlierRepeat' &&
    history.getLastRecord(currentDate);

  return (
    <ScannerOverlay
      title={t('check.scanBarcode')}
      footer={
        <>
          {previousRecord && (
            <LastCheckCard
              record={previousRecord}
              isInScanner
              onChange={() => onChangeDecision(previousRecord)}
            />
          )}
          <ScannerButtons
            hasTorch={hasTorch}
            isManualEntryOffered={hasTimedOut || notice === 'unsupported'}
          />
        </>
      }
    >
      <View style={styles.spacer} />
      <ScanGuide aspectRatio={GUIDE_ASPECT_RATIO} />
      <ScanHint
        text={t(hint.textKey)}
        icon={hint.icon}
        isWarning={notice === 'unsupported'}
      />
    </ScannerOverlay>
  );
});

const styles = StyleSheet.create({
  // Gives up its height before the guide does.
  spacer: { height: '24%', flexShrink: 100 },
});
