import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components';
import { useAppStateListener, useServices, useSettings } from '../../hooks';
import type { RootNavigation, RootRoutes } from '../../navigation';
import { addUnsavedRecord, clearCheck } from '../../redux';
import type { CaptureMethod, CheckRecord, Decision } from '../../types';
import { tryAction } from '../../utils';

const CAPTURE_ROUTES: Record<CaptureMethod, keyof RootRoutes> = {
  barcode: 'BarcodeScan',
  front: 'TextScan',
  passport: 'TextScan',
  manual: 'ManualEntry',
};

export interface ResultExit {
  hasSaveFailed: boolean;
  /** Saves, then opens Check, or the scanner when "Keep scanning" is on. */
  finishCheck: (decision: Decision) => void;
  /** Saves, then opens Check. */
  goBack: () => void;
  closeWithoutSaving: () => void;
  rescan: () => void;
}

/** Every way out of Result. The first to succeed makes the others do nothing. */
export function useResultExit(record: CheckRecord): ResultExit {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useDispatch();
  const { history } = useServices();
  const { continuousScanOn } = useSettings();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isClosedRef = useRef(false);
  // A decision whose save failed still applies to a later exit.
  const decisionRef = useRef<Decision>('none');

  function close(navigate: () => void): void {
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      navigate();
      dispatch(clearCheck());
    }
  }

  function saveAndClose(
    navigate: () => void,
    onFailure: (unsavedRecord: CheckRecord) => void,
  ): void {
    if (isClosedRef.current) {
      return;
    }
    const decidedRecord = { ...record, decision: decisionRef.current };
    if (tryAction(() => history.saveRecord(decidedRecord))) {
      close(navigate);
    } else {
      onFailure(decidedRecord);
    }
  }

  function openCheckScreen(): void {
    navigation.popToTop();
  }

  function reportFailure(): void {
    setHasSaveFailed(true);
    showToast('error', 'toasts.checkNotSaved');
  }

  function finishCheck(decision: Decision): void {
    const isScanContinued = continuousScanOn && record.method === 'barcode';
    decisionRef.current = decision;
    saveAndClose(
      isScanContinued ? () => navigation.pop() : openCheckScreen,
      reportFailure,
    );
  }

  function goBack(): void {
    saveAndClose(openCheckScreen, reportFailure);
  }

  // A new route holds no text, typed date or payload hash of this check.
  function openNewCaptureScreen(): void {
    navigation.popToTop();
    navigation.push(CAPTURE_ROUTES[record.method]);
  }

  useAppStateListener('background', () =>
    saveAndClose(openCheckScreen, unsavedRecord => {
      dispatch(addUnsavedRecord(unsavedRecord));
      close(openCheckScreen);
    }),
  );

  const handleSystemBack = useEffectEvent(goBack);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isClosedRef.current) {
          event.preventDefault();
          handleSystemBack();
        }
      }),
    [navigation],
  );

  return {
    hasSaveFailed,
    finishCheck,
    goBack,
    closeWithoutSaving: () => close(openCheckScreen),
    rescan: () => close(openNewCaptureScreen),
  };
}
