import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Typography } from '../../components';
import { useFormatters, useIsCompact } from '../../hooks';
import type { OpenCheck } from '../../redux';
import { DARK_COLORS, RADIUS, SPACING } from '../../themes';
import type { Outcome } from '../../types';

type RowName = 'born' | 'expires' | 'expired' | 'turnsThreshold';

/** The date that explains the outcome comes first. */
const ROWS: Record<Outcome, RowName[]> = {
  pass: ['born', 'expires'],
  underage: ['turnsThreshold', 'born', 'expires'],
  expired: ['expired', 'born', 'turnsThreshold'],
};

interface DateTableProps {
  check: OpenCheck;
}

export function DateTable({
  check: { document, evaluation },
}: DateTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompact();

  const expiryText =
    document.expiryDate &&
    formatDate(
      document.expiryDate,
      document.isExpiryMonthOnly ? 'mediumMonth' : 'medium',
    );
  const texts: Record<RowName, string | null> = {
    born: formatDate(document.birthDate, 'medium'),
    expires: expiryText,
    expired: expiryText,
    turnsThreshold: evaluation.isUnderage
      ? formatDate(evaluation.thresholdDate, 'medium')
      : null,
  };

  return (
    <View style={[styles.table, isCompact && styles.compactTable]}>
      {ROWS[evaluation.outcome]
        .filter(name => texts[name] !== null)
        .map(name => (
          <View key={name} accessible style={layoutStyles.spread}>
            <Typography
              variant={isCompact ? 'control' : 'body'}
              weight="regular"
              color={DARK_COLORS.secondaryText}
            >
              {t(`result.${name}`)}
            </Typography>
            <Typography
              variant={isCompact ? 'button' : 'heading'}
              color={DARK_COLORS.text}
            >
              {texts[name]}
            </Typography>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.inner,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.tabBar,
  },
  compactTable: { gap: 2, paddingVertical: SPACING.small },
});
