import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconBadge, layoutStyles, Logo, Typography } from '../../components';
import { useIsCompact } from '../../hooks';
import { SPACING, useTheme } from '../../themes';

const LIMITS = [
  { name: 'fakes', icon: ShieldAlert },
  { name: 'person', icon: ScanFace },
  { name: 'expiry', icon: CalendarSearch },
  { name: 'privacy', icon: Lock },
] as const;

export function LimitList(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        layoutStyles.content,
        isCompact ? styles.compactList : styles.list,
      ]}
    >
      {!isCompact && <Logo size={64} />}
      <Typography role="heading" variant={isCompact ? 'heading' : 'display'}>
        {t('notice.title')}
      </Typography>
      {LIMITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.limit}>
          <IconBadge icon={icon} size={48} color={colors.green} />
          <View style={layoutStyles.fill}>
            <Typography weight="bold">{t(`notice.${name}.title`)}</Typography>
            <Typography variant={isCompact ? 'label' : 'body'} isSecondary>
              {t(`notice.${name}.text`)}
            </Typography>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 22, paddingVertical: 32 },
  compactList: { gap: SPACING.inner, paddingVertical: SPACING.inner },
  limit: { flexDirection: 'row', gap: SPACING.inner },
});
