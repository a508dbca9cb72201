import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, OutcomeIcon, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import { SPACING } from '../../themes';
import type { CheckRecord } from '../../types';

interface RecordRowProps {
  record: CheckRecord;
  hasDayHeader: boolean;
}

export const RecordRow = memo(function RecordRowContent({
  record,
  hasDayHeader,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  return (
    <View>
      {hasDayHeader && (
        <Typography
          role="heading"
          variant="label"
          weight="medium"
          isSecondary
          style={styles.dayHeader}
        >
          {formatDate(record.localDay, 'monthDayWithWeekday')}
        </Typography>
      )}
      <View
        accessible
        role="listitem"
        style={[layoutStyles.row, styles.record]}
      >
        <OutcomeIcon outcome={record.outcome} />
        <View style={[layoutStyles.fill, layoutStyles.spread]}>
          <View style={styles.summary}>
            <Typography weight="medium">
              {t(`outcome.${record.outcome}`)}
            </Typography>
            <Typography variant="label" isSecondary>
              {formatTime(record.createdAt)} · {t(`method.${record.method}`)}
            </Typography>
          </View>
          <Typography variant="label" weight="medium" isSecondary>
            {t(`decision.${record.decision}`)}
          </Typography>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  dayHeader: { paddingTop: SPACING.gap },
  record: { paddingVertical: SPACING.small },
  summary: { flexGrow: 1, flexBasis: 140 },
});
