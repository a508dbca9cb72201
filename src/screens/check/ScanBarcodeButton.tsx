import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Touchable, Typography } from '../../components';
import { useIsCompact, useIsTextLarge } from '../../hooks';
import type { RootNavigation } from '../../navigation';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';

/** Below this height the button drops its hint and shrinks its icon. */
const MIN_FULL_HEIGHT = 164;

/** Fills the height that the summary above it leaves. */
export function ScanBarcodeButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  const [height, setHeight] = useState(MIN_FULL_HEIGHT);
  const isReduced = height < MIN_FULL_HEIGHT || isTextLarge;
  return (
    <View
      style={[
        layoutStyles.content,
        styles.area,
        { paddingTop: isCompact ? SPACING.small : SPACING.gap },
      ]}
    >
      <Touchable
        label={t('check.scanBarcode')}
        accessibilityHint={t('check.scanBarcodeHint')}
        onPress={() => navigation.navigate('BarcodeScan')}
        // A hidden screen can report a height of zero.
        onLayout={event => setHeight(event.nativeEvent.layout.height || height)}
        style={[
          styles.button,
          isTextLarge && styles.largeTextButton,
          isReduced && layoutStyles.row,
          { backgroundColor: colors.primary },
        ]}
      >
        <ScanBarcode size={isReduced ? 36 : 68} color={colors.onPrimary} />
        <Typography
          variant={isReduced ? 'button' : 'title'}
          color={colors.onPrimary}
          isCentered
        >
          {t('check.scanBarcode')}
        </Typography>
        {!isReduced && (
          <Typography
            variant="label"
            weight="medium"
            color={colors.onPrimary}
            isCentered
          >
            {t('check.scanBarcodeHint')}
          </Typography>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, paddingBottom: SIZES.tabBarOverlap + SPACING.gap },
  button: {
    flexGrow: 1,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.sheet,
  },
  largeTextButton: { height: 76 },
});
