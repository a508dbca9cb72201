import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS } from '../../themes';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const RIPPLE = { color: 'rgba(128, 128, 128, 0.25)', foreground: true };
const PRESSED_OPACITY = 0.6;

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  /** What a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label and press feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const opacity = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      android_ripple={RIPPLE}
      onPressIn={() => opacity.set(PRESSED_OPACITY)}
      onPressOut={() =>
        opacity.set(withTiming(1, { duration: DURATIONS.press }))
      }
      style={[styles.touchable, style, pressStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the Android ripple to the control's rounded corners.
  touchable: { overflow: 'hidden' },
});
