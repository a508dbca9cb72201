import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, useTheme } from '../../themes';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  size?: number;
  /** Makes the button a switch with this state. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({
  label,
  icon: Icon,
  onPress,
  size = SIZES.touchTarget,
  isOn,
  isDisabled = false,
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = isOn ? colors.background : colors.text;
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          backgroundColor: isOn ? colors.text : colors.raised,
        },
      ]}
    >
      <Icon size={size * 0.46} color={isDisabled ? colors.track : iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
