import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChangeDecisionSheet, LastCheckCard } from '../../components';
import {
  useAnnouncement,
  useCurrentDate,
  useHasElapsed,
  useHistoryRevision,
  useServices,
  useSettings,
  useTimeout,
} from '../../hooks';
import type { RootNavigation } from '../../navigation';
import type { CheckRecord } from '../../types';
import { CameraGate } from './camera/CameraGate';
import { ScanGuide } from './camera/ScanGuide';
import { ScanHint } from './camera/ScanHint';
import { ScannerButtons } from './camera/ScannerButtons';
import { ScannerOverlay } from './camera/ScannerOverlay';
import { useCameraSession } from './camera/useCameraSession';
import { useBarcodeReader } from './useBarcodeReader';

const MANUAL_ENTRY_OFFER_MS = 10_000;
const IDLE_RETURN_MS = 120_000;
const GUIDE_ASPECT_RATIO = 2.3;

const NOTICE_ICONS = { unsupported: CircleAlert, repeat: Repeat };

export function BarcodeScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { camera, history } = useServices();
  const { continuousScanOn } = useSettings();
  const currentDate = useCurrentDate();
  const [changedRecord, setChangedRecord] = useState<CheckRecord | null>(null);
  const session = useCameraSession(changedRecord !== null);
  const { isActive } = session.viewProps;
  const { notice, readPayload } = useBarcodeReader(session);
  const hasTimedOut = useHasElapsed(MANUAL_ENTRY_OFFER_MS, isActive);
  useHistoryRevision();
  useAnnouncement(notice && t(`barcode.${notice}`));
  useTimeout(
    () => navigation.popToTop(),
    IDLE_RETURN_MS,
    continuousScanOn && isActive,
  );

  const title = t('check.scanBarcode');
  const previousRecord = continuousScanOn && history.getLastRecord(currentDate);

  return (
    <CameraGate
      title={title}
      session={session}
      cameraView={
        <camera.BarcodeCamera {...session.viewProps} onPayload={readPayload} />
      }
    >
      <ScannerOverlay
        title={title}
        footer={
          <>
            {previousRecord && (
              <LastCheckCard
                record={previousRecord}
                isInScanner
                onChange={() => setChangedRecord(previousRecord)}
              />
            )}
            <ScannerButtons
              session={session}
              isManualEntryOffered={hasTimedOut || notice === 'unsupported'}
            />
          </>
        }
      >
        <View style={styles.spacer} />
        <ScanGuide aspectRatio={GUIDE_ASPECT_RATIO} />
        <ScanHint
          text={t(`barcode.${notice ?? 'aim'}`)}
          icon={notice ? NOTICE_ICONS[notice] : undefined}
          isWarning={notice === 'unsupported'}
        />
      </ScannerOverlay>
      {changedRecord && (
        <ChangeDecisionSheet
          record={changedRecord}
          onDismiss={() => setChangedRecord(null)}
        />
      )}
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  // Gives up its height before the guide does.
  spacer: { height: '24%', flexShrink: 100 },
});
