import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, layoutStyles, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import { SPACING, useTheme } from '../../themes';
import type { IsoDate } from '../../types';

interface ClockWarningProps {
  currentDate: IsoDate;
}

export function ClockWarning({ currentDate }: ClockWarningProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  return (
    <Card
      accessible
      role="alert"
      style={[layoutStyles.row, styles.card, { borderColor: colors.amber }]}
    >
      <ClockAlert size={26} color={colors.amber} />
      <View style={layoutStyles.fill}>
        <Typography weight="bold" color={colors.amber}>
          {t('check.clockWarning.title')}
        </Typography>
        <Typography variant="label">
          {t('check.clockWarning.text', {
            date: formatDate(currentDate, 'medium'),
          })}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.small, borderWidth: 1.5 },
});
