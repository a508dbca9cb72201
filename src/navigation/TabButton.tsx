import ChartColumn from 'lucide-react-native/icons/chart-column';
import IdCard from 'lucide-react-native/icons/id-card';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Touchable, Typography } from '../components';
import { RADIUS, SPACING, useTheme } from '../themes';
import type { TabRoutes } from './routes';

const ICONS = { Reports: ChartColumn, Check: IdCard, Settings };

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = ICONS[name];
  const isCenter = name === 'Check';
  const color = isSelected ? colors.green : colors.secondaryText;
  return (
    <Touchable
      role={TAB_ROLE}
      label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      accessibilityHint={
        isCenter && isSelected ? t('check.scanBarcode') : undefined
      }
      android_ripple={null}
      onPress={onPress}
      style={styles.tab}
    >
      {isCenter ? (
        <View
          style={[
            styles.raisedButton,
            { backgroundColor: isSelected ? colors.primary : colors.raised },
          ]}
        >
          <Icon size={30} color={isSelected ? colors.onPrimary : colors.text} />
        </View>
      ) : (
        <Icon size={24} color={color} style={styles.icon} />
      )}
      <Typography variant="caption" color={color} numberOfLines={1}>
        {t(`tabs.${name}`)}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center' },
  icon: { marginTop: SPACING.gap, marginBottom: 6 },
  raisedButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    marginBottom: SPACING.gap,
    borderRadius: RADIUS.pill,
  },
});
