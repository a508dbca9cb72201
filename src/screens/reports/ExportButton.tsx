import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components';
import type { ReportSummary } from '../../types';
import { ExportSheet } from './ExportSheet';

interface ExportButtonProps {
  summary: ReportSummary;
}

/** Holds the sheet's state, so that opening it does not render the report. */
export function ExportButton({ summary }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PillButton
        label={t('reports.export')}
        icon={Share}
        tone="secondary"
        isSmall
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet summary={summary} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
