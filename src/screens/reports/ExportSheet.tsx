import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  InlineAlert,
  layoutStyles,
  ModalSheet,
  Touchable,
  Typography,
} from '../../components';
import { useAnnouncement, useFormatters } from '../../hooks';
import { RADIUS, SPACING, useTheme } from '../../themes';
import type { ReportSummary } from '../../types';
import { useReportExport } from './useReportExport';

const FORMATS = [
  { format: 'pdf', Icon: FileText },
  { format: 'csv', Icon: Table },
] as const;

interface ExportSheetProps {
  summary: ReportSummary;
  onDismiss: () => void;
}

export function ExportSheet({
  summary,
  onDismiss,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPeriod } = useFormatters();
  const { pendingFormat, hasFailed, startExport } = useReportExport(
    summary,
    onDismiss,
  );
  useAnnouncement(pendingFormat && t('export.inProgress'));

  return (
    <ModalSheet
      title={t('export.title')}
      subtitle={t('export.subtitle', {
        period: formatPeriod(summary.rangeStart, summary.rangeEnd),
      })}
      onDismiss={onDismiss}
    >
      {hasFailed && <InlineAlert message={t('export.failed')} />}
      {FORMATS.map(({ format, Icon }) => {
        const isPending = format === pendingFormat;
        return (
          <Touchable
            key={format}
            label={t(`export.${format}.title`)}
            accessibilityHint={t(`export.${format}.text`)}
            aria-busy={isPending}
            disabled={pendingFormat !== null}
            onPress={() => startExport(format)}
            style={[
              layoutStyles.row,
              styles.option,
              { backgroundColor: colors.raised },
            ]}
          >
            <Icon size={30} color={colors.green} />
            <View style={layoutStyles.fill}>
              <Typography variant="button">
                {t(`export.${format}.title`)}
              </Typography>
              <Typography variant="label" isSecondary>
                {t(isPending ? 'export.inProgress' : `export.${format}.text`)}
              </Typography>
            </View>
            {isPending ? (
              <ActivityIndicator color={colors.green} />
            ) : (
              <ChevronRight size={22} color={colors.secondaryText} />
            )}
          </Touchable>
        );
      })}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  option: { padding: SPACING.inner, borderRadius: RADIUS.card },
});
