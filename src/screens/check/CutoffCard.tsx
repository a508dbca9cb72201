import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  layoutStyles,
  OutcomeIcon,
  Typography,
} from '../../components';
import { useFormatters, useIsCompact } from '../../hooks';
import { getLatestPassingBirthDate } from '../../services/age';
import { SPACING } from '../../themes';
import type { IsoDate, PassCounts } from '../../types';

const COUNTS = [
  { name: 'passed', outcome: 'pass' },
  { name: 'denied', outcome: 'underage' },
] as const;

interface CutoffCardProps {
  currentDate: IsoDate;
  counts: PassCounts;
}

export function CutoffCard({
  currentDate,
  counts,
}: CutoffCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const isCompact = useIsCompact();
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View accessible>
        <Typography variant="label" isSecondary>
          {t('check.cutoff')}
        </Typography>
        <Typography variant="display">
          {formatDate(getLatestPassingBirthDate(currentDate), 'medium')}
        </Typography>
      </View>
      <Divider />
      <View style={layoutStyles.spread}>
        <Typography variant="label" isSecondary>
          {t('check.today')}
        </Typography>
        <View style={[layoutStyles.spread, styles.counts]}>
          {COUNTS.map(({ name, outcome }) => (
            <View key={name} accessible style={styles.count}>
              {!isCompact && <OutcomeIcon outcome={outcome} size={20} />}
              <Typography
                variant={isCompact ? 'body' : 'heading'}
                weight="bold"
              >
                {formatNumber(counts[name])}{' '}
                <Typography variant="label" isSecondary style={styles.unit}>
                  {t(`check.${name}`, { count: counts[name] })}
                </Typography>
              </Typography>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  compactCard: { gap: 6, paddingVertical: 10 },
  // A nested text inherits its line height from the count.
  unit: { lineHeight: undefined },
  counts: { flexShrink: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
