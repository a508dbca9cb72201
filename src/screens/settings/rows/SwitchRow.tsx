import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Touchable } from '../../../components';
import { DURATIONS, RADIUS, useTheme } from '../../../themes';
import { RowLayout, type RowLayoutProps } from './RowLayout';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps
  extends Pick<RowLayoutProps, 'icon' | 'label' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: DURATIONS.press,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowLayout {...rowProps}>
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.primary : colors.track },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.thumb },
              thumbStyle,
            ]}
          />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
