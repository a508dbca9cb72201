import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme, type ColorName } from '../../themes';
import { Typography } from '../texts/Typography';
import { Touchable } from './Touchable';

const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  disabled: { background: 'raised', foreground: 'secondaryText' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  tone?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  tone = 'primary',
  icon: Icon,
  isSmall = false,
  isDisabled = false,
  style,
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {Icon && <Icon size={20} color={colors[foreground]} />}
      <Typography
        variant={isSmall ? 'control' : 'button'}
        weight="bold"
        color={colors[foreground]}
        isCentered
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.inner,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: SIZES.touchTarget },
});
