import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../themes';

interface IconBadgeProps {
  icon: LucideIcon;
  size: number;
  color: string;
}

export function IconBadge({
  icon: Icon,
  size,
  color,
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors.card },
      ]}
    >
      <Icon size={size * 0.46} color={color} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
