import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { SIZES, useTheme } from '../themes';

const NOTCH_DEPTH = 41;
const CURVE_HEIGHT = NOTCH_DEPTH + 2;

/** Returns the bar's top edge, with a notch around the center button. */
function getEdgePath(width: number): string {
  return [
    `M0 0.5H${width / 2 - 62}`,
    `c30 0 22 ${NOTCH_DEPTH} 62 ${NOTCH_DEPTH}`,
    `s32 ${-NOTCH_DEPTH} 62 ${-NOTCH_DEPTH}`,
    `H${width}`,
  ].join('');
}

export function TabBarBackground(): ReactElement {
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const edgePath = getEdgePath(width);
  return (
    <View style={styles.background}>
      <Svg width={width} height={CURVE_HEIGHT} aria-hidden>
        <Path d={`${edgePath}V${CURVE_HEIGHT}H0Z`} fill={colors.tabBar} />
        <Path d={edgePath} fill="none" stroke={colors.border} />
      </Svg>
      <View style={[styles.base, { backgroundColor: colors.tabBar }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: SIZES.tabBarOverlap,
    right: 0,
    bottom: 0,
    left: 0,
  },
  base: { flex: 1, marginTop: -1 },
});
