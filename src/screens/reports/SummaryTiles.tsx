import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Columns, layoutStyles, Typography } from '../../components';
import {
  useContentWidth,
  useFormatters,
  useIsCompact,
  useIsTextLarge,
} from '../../hooks';
import { countTotal } from '../../services/history';
import { SPACING, useTheme } from '../../themes';
import type { CheckCounts } from '../../types';

const MAIN_TILES = ['total', 'passed', 'denied'] as const;
const OUTCOME_TILES = ['underage', 'expired', 'noExpiry'] as const;

/** A tile's padding and its share of the gaps between tiles. */
const TILE_INSET = 22;

type TileName = (typeof MAIN_TILES | typeof OUTCOME_TILES)[number];

interface SummaryTilesProps {
  totals: CheckCounts;
}

export function SummaryTiles({ totals }: SummaryTilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  // A long label wraps inside its tile, so that each row keeps three tiles.
  const labelWidth = useContentWidth() / 3 - TILE_INSET;
  const counts = { ...totals, total: countTotal(totals) };
  const countColors: Partial<Record<TileName, string>> = {
    passed: colors.green,
    denied: colors.red,
  };

  function renderTile(name: TileName, isLarge: boolean): ReactElement {
    const label = t(`reports.counts.${name}`);
    const count = formatNumber(counts[name]);
    return (
      <Card
        key={name}
        accessible
        role="group"
        aria-label={`${label}: ${count}`}
        style={styles.tile}
      >
        <Typography
          variant={isLarge ? 'title' : 'heading'}
          color={counts[name] > 0 ? countColors[name] : undefined}
        >
          {count}
        </Typography>
        <Typography
          variant="caption"
          isSecondary
          style={!isTextLarge && { maxWidth: labelWidth }}
        >
          {label}
        </Typography>
      </Card>
    );
  }

  // Five digits and a separator no longer fit a tile at the large size.
  const hasLargeCounts = !isCompact && counts.total < 10_000;

  return (
    <View style={styles.tiles}>
      <Columns gap={SPACING.small}>
        {MAIN_TILES.map(name => renderTile(name, hasLargeCounts))}
      </Columns>
      <Columns gap={SPACING.small}>
        {OUTCOME_TILES.map(name => renderTile(name, false))}
      </Columns>
      {totals.overridden > 0 && (
        <Card style={[layoutStyles.row, styles.overridden]}>
          <TriangleAlert size={20} color={colors.amber} />
          <Typography variant="label" weight="medium">
            {t('reports.overridden', { count: totals.overridden })}
          </Typography>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.small },
  tile: {
    flexGrow: 1,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.tiny,
    paddingVertical: 10,
  },
  overridden: { padding: SPACING.gap },
});
