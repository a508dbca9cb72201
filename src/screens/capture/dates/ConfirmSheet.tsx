import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Columns, PillButton, SheetPanel } from '../../../components';
import {
  needsConfirmation,
  isEdited,
  toDateText,
} from '../../../services/date-input';
import type { TextScanResult } from '../../../types';
import { createFormDocument, useOpenResult } from '../useOpenResult';
import { ScannedDateField } from './ScannedDateField';
import { useDateForm } from './useDateForm';

const FIELD_NAMES = ['birthDate', 'expiryDate'] as const;

interface ConfirmSheetProps {
  scan: TextScanResult;
  onRescan: () => void;
}

export function ConfirmSheet({
  scan,
  onRescan,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const openResult = useOpenResult();
  const form = useDateForm({
    birthDate: toDateText(scan.birthDate.value),
    expiryDate: toDateText(scan.expiryDate.value),
  });
  const [acknowledgements, setAcknowledgements] = useState({
    birthDate: false,
    expiryDate: false,
  });

  const isBlocked = FIELD_NAMES.some(name =>
    needsConfirmation(
      scan[name],
      form.readings[name].date,
      acknowledgements[name],
    ),
  );

  const confirmDates = form.handleSubmit(dates =>
    openResult(
      createFormDocument(dates, scan.source),
      FIELD_NAMES.some(name => isEdited(scan[name], dates[name])),
    ),
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <SheetPanel
        title={t('confirm.title')}
        subtitle={t('confirm.compare')}
        onDismiss={onRescan}
        footer={
          <Columns>
            <PillButton
              label={t('common.rescan')}
              tone="secondary"
              onPress={onRescan}
            />
            <PillButton
              label={t('confirm.submit')}
              isDisabled={isBlocked || form.hasDefiniteError}
              onPress={() => confirmDates()}
            />
          </Columns>
        }
      >
        {FIELD_NAMES.map(name => (
          <ScannedDateField
            key={name}
            form={form}
            name={name}
            field={scan[name]}
            isAcknowledged={acknowledgements[name]}
            onAcknowledge={isAcknowledged =>
              setAcknowledgements(current => ({
                ...current,
                [name]: isAcknowledged,
              }))
            }
          />
        ))}
      </SheetPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
});
