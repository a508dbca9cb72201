import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  InlineAlert,
  ModalSheet,
  PillButton,
  showToast,
} from '../../components';
import { useServices } from '../../hooks';
import { setUnsavedRecords } from '../../redux';
import { ignoreFailure, tryAction } from '../../utils';

interface ClearHistorySheetProps {
  onDismiss: () => void;
}

export function ClearHistorySheet({
  onDismiss,
}: ClearHistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { exportFiles, history } = useServices();
  const [recordCount, setRecordCount] = useState(() => history.countRecords());
  const [hasFailed, setHasFailed] = useState(false);

  function clearHistory(): void {
    // The next launch deletes the export files if this attempt fails.
    ignoreFailure(() => exportFiles.deleteAll());
    if (tryAction(() => history.clear())) {
      dispatch(setUnsavedRecords([]));
      onDismiss();
      showToast('success', 'toasts.historyCleared');
    } else {
      setRecordCount(history.countRecords());
      setHasFailed(true);
    }
  }

  return (
    <ModalSheet
      title={t('clearHistory.title')}
      subtitle={t('clearHistory.text', { count: recordCount })}
      action={
        <PillButton
          label={t('clearHistory.confirm')}
          tone="danger"
          onPress={clearHistory}
        />
      }
      onDismiss={onDismiss}
    >
      {hasFailed && <InlineAlert message={t('clearHistory.failed')} />}
    </ModalSheet>
  );
}
