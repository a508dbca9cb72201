import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Touchable, Typography } from '../../components';
import { useIsCompact, useIsTextLarge } from '../../hooks';
import type { RootNavigation } from '../../navigation';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';

const TILES = [
  { route: 'TextScan', labelKey: 'check.scanFront', Icon: ScanText },
  { route: 'ManualEntry', labelKey: 'check.enterManually', Icon: Keyboard },
] as const;

export function CaptureTiles(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.tiles, isTextLarge && styles.stacked]}>
      {TILES.map(({ route, labelKey, Icon }) => (
        <Touchable
          key={route}
          label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={[
            isCompact ? styles.compactTile : styles.tile,
            !isTextLarge && layoutStyles.fill,
            { backgroundColor: colors.card },
          ]}
        >
          <Icon size={isCompact ? 22 : 28} color={colors.text} />
          <Typography variant={isCompact ? 'label' : 'body'} weight="bold">
            {t(labelKey)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.gap },
  stacked: { flexDirection: 'column' },
  tile: {
    gap: SPACING.gap,
    minHeight: 108,
    padding: SPACING.inner,
    borderRadius: RADIUS.card,
  },
  compactTile: {
    gap: 2,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.card,
  },
});
