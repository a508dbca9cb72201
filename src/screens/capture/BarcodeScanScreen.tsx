import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeDecisionSheet } from '../../components';
import {
  useHasElapsed,
  useServices,
  useSettings,
  useTimeout,
} from '../../hooks';
import type { RootNavigation } from '../../navigation';
import type { CheckRecord } from '../../types';
import { BarcodeOverlay } from './BarcodeOverlay';
import { CameraGate } from './camera/CameraGate';
import { useCameraSession } from './camera/useCameraSession';
import { useBarcodeReader } from './useBarcodeReader';

const MANUAL_ENTRY_OFFER_MS = 10_000;
const IDLE_RETURN_MS = 120_000;

export function BarcodeScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { camera } = useServices();
  const { continuousScanOn } = useSettings();
  const [selectedRecord, setSelectedRecord] = useState<CheckRecord | null>(
    null,
  );
  const session = useCameraSession(selectedRecord !== null);
  const { isActive } = session.viewProps;
  const { notice, readPayload } = useBarcodeReader(session);
  const hasTimedOut = useHasElapsed(MANUAL_ENTRY_OFFER_MS, isActive);
  useTimeout(
    () => navigation.popToTop(),
    IDLE_RETURN_MS,
    continuousScanOn && isActive,
  );

  return (
    <>
      <CameraGate
        title={t('check.scanBarcode')}
        session={session}
        cameraView={
          <camera.BarcodeCamera
            {...session.viewProps}
            onPayload={readPayload}
          />
        }
      >
        <BarcodeOverlay
          notice={notice}
          hasTorch={session.hasTorch}
          hasTimedOut={hasTimedOut}
          onChangeDecision={setSelectedRecord}
        />
      </CameraGate>
      {selectedRecord && (
        <ChangeDecisionSheet
          record={selectedRecord}
          onDismiss={() => setSelectedRecord(null)}
        />
      )}
    </>
  );
}
