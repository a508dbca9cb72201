import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useServices } from '../../hooks';
import type { CheckRecord, Decision } from '../../types';
import { tryAction } from '../../utils';
import { PickerSheet } from '../sheets/PickerSheet';

const DECISIONS: Decision[] = ['allowed', 'denied'];

interface ChangeDecisionSheetProps {
  record: CheckRecord;
  onDismiss: () => void;
}

export function ChangeDecisionSheet({
  record,
  onDismiss,
}: ChangeDecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { history } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function changeDecision(decision: Decision): void {
    if (tryAction(() => history.changeDecision(record, decision))) {
      onDismiss();
    } else {
      setHasFailed(true);
    }
  }

  return (
    <PickerSheet
      label={t('lastCheck.changeTitle')}
      subtitle={`${t(`outcome.${record.outcome}`)} · ${formatTime(
        record.createdAt,
      )}`}
      errorMessage={hasFailed ? t('lastCheck.changeFailed') : undefined}
      options={DECISIONS}
      selected={record.decision}
      getOptionLabel={decision => t(`decision.${decision}`)}
      onSelect={changeDecision}
      onDismiss={onDismiss}
    />
  );
}
