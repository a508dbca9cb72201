import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, layoutStyles, Typography } from '../../components';
import { useFormatters, useIsTextLarge } from '../../hooks';
import { countTotal } from '../../services/history';
import { SPACING, useTheme } from '../../themes';
import type { PassCounts } from '../../types';
import { StackedBar } from './StackedBar';

export interface BarRow {
  label: string;
  spokenLabel?: string;
  counts: PassCounts;
}

interface BarChartProps {
  title: string;
  rows: BarRow[];
}

/** A list of bars. Each row reads as one sentence to a screen reader. */
export function BarChart({ title, rows }: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const maxTotal = Math.max(...rows.map(row => countTotal(row.counts)));

  function describeRow({ label, spokenLabel, counts }: BarRow): string {
    const phrases = (['passed', 'denied'] as const).map(
      name =>
        `${formatNumber(counts[name])} ${t(`check.${name}`, {
          count: counts[name],
        })}`,
    );
    return `${spokenLabel ?? label}: ${phrases.join(', ')}`;
  }

  return (
    <Card style={styles.chart}>
      <View style={layoutStyles.spread}>
        <Typography role="heading" weight="bold">
          {title}
        </Typography>
        <View aria-hidden style={[layoutStyles.spread, styles.legend]}>
          <Typography variant="label" color={colors.green}>
            {t('reports.counts.passed')}
          </Typography>
          <Typography variant="label" color={colors.red}>
            {t('reports.counts.denied')}
          </Typography>
        </View>
      </View>
      {rows.map((row, index) => {
        const bar = <StackedBar counts={row.counts} maxTotal={maxTotal} />;
        return (
          <View key={index} accessible role="img" aria-label={describeRow(row)}>
            <View style={styles.row}>
              <Typography
                variant="label"
                isSecondary
                style={isTextLarge ? layoutStyles.fill : styles.label}
              >
                {row.label}
              </Typography>
              {!isTextLarge && <View style={layoutStyles.fill}>{bar}</View>}
              <Typography variant="label" weight="bold" style={styles.count}>
                {formatNumber(row.counts.passed)}
              </Typography>
              <Typography variant="label" isSecondary style={styles.count}>
                {formatNumber(row.counts.denied)}
              </Typography>
            </View>
            {isTextLarge && bar}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.small },
  legend: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { minWidth: 58, flexShrink: 0 },
  count: { minWidth: 38, flexShrink: 0, textAlign: 'right' },
});
