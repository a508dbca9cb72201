import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, OutcomeIcon, Typography } from '../../components';
import { useIsCompact } from '../../hooks';
import type { OpenCheck } from '../../redux';
import { DARK_COLORS, OUTCOME_COLORS, RADIUS, SPACING } from '../../themes';
import { DateTable } from './DateTable';

interface DocumentDetailsProps {
  check: OpenCheck;
}

export function DocumentDetails({ check }: DocumentDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { outcome, isUnderage } = check.evaluation;
  const { foreground } = OUTCOME_COLORS[outcome];
  const underageColors = OUTCOME_COLORS.underage;
  const bannerStyle = [
    layoutStyles.row,
    styles.banner,
    { paddingVertical: isCompact ? 6 : SPACING.gap },
  ];
  return (
    <View style={{ gap: isCompact ? SPACING.small : SPACING.gap }}>
      {outcome === 'expired' && isUnderage && (
        <View style={[bannerStyle, styles.underageBanner]}>
          <OutcomeIcon outcome="underage" color={underageColors.foreground} />
          <Typography variant="button" color={underageColors.foreground}>
            {t('result.alsoUnderage')}
          </Typography>
        </View>
      )}
      {!check.record.expiryDetected && (
        <View style={styles.expiryFrame}>
          <View style={[bannerStyle, styles.expiryBanner]}>
            <CalendarSearch size={26} color={DARK_COLORS.amber} />
            <Typography
              variant={isCompact ? 'control' : 'button'}
              weight="bold"
              color={DARK_COLORS.amber}
            >
              {t('result.noExpiry')}
            </Typography>
          </View>
        </View>
      )}
      <DateTable check={check} />
      <View style={styles.reminder}>
        <ScanFace size={20} color={foreground} />
        <Typography variant="label" weight="medium" color={foreground}>
          {t('result.comparePhoto')}
        </Typography>
      </View>
    </View>
  );
}

const FRAME_WIDTH = 3;

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.inner, borderRadius: RADIUS.card },
  underageBanner: {
    justifyContent: 'center',
    backgroundColor: OUTCOME_COLORS.underage.background,
  },
  // Separates the amber outline from the panel color.
  expiryFrame: {
    padding: FRAME_WIDTH,
    borderRadius: RADIUS.card + FRAME_WIDTH,
    backgroundColor: DARK_COLORS.tabBar,
  },
  expiryBanner: { borderWidth: FRAME_WIDTH, borderColor: DARK_COLORS.amber },
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
});
