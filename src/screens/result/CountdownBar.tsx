import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SIZES } from '../../themes';

interface CountdownBarProps {
  color: string;
  totalSeconds: number;
  remainingSeconds: number;
  isPaused: boolean;
  /** A hidden bar keeps its height, so that the buttons above do not move. */
  isVisible: boolean;
}

export function CountdownBar({
  color,
  totalSeconds,
  remainingSeconds,
  isPaused,
  isVisible,
}: CountdownBarProps): ReactElement {
  const progress = useSharedValue(1);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));

  useEffect(() => {
    progress.set(
      isPaused
        ? remainingSeconds / totalSeconds
        : withTiming((remainingSeconds - 1) / totalSeconds, {
            duration: 1000,
            easing: Easing.linear,
          }),
    );
  }, [isPaused, progress, remainingSeconds, totalSeconds]);

  return (
    <View aria-hidden style={[styles.bar, !isVisible && styles.hidden]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.track,
          { backgroundColor: color },
        ]}
      />
      <Animated.View
        style={[styles.progress, { backgroundColor: color }, progressStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: SIZES.progressBar,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  hidden: { opacity: 0 },
  track: { opacity: 0.22 },
  progress: { flex: 1, transformOrigin: 'left' },
});
