import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, Typography } from '../../../components';
import { SPACING, useTheme } from '../../../themes';
import { RowLayout, type RowLayoutProps } from './RowLayout';

interface LinkRowProps extends Pick<RowLayoutProps, 'icon' | 'label'> {
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function LinkRow({
  icon,
  label,
  value,
  isDestructive = false,
  onPress,
}: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={value ? `${label}, ${value}` : label} onPress={onPress}>
      <RowLayout
        icon={icon}
        label={label}
        color={isDestructive ? colors.red : undefined}
      >
        {!isDestructive && (
          <View style={styles.value}>
            <Typography isSecondary>{value}</Typography>
            <ChevronRight size={18} color={colors.secondaryText} />
          </View>
        )}
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
