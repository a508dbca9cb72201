import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { SPACING } from '../../themes';

const HEIGHT = 18;
const STRIPE_WIDTH = 22;

interface StripedBandProps {
  color: string;
}

/** Tells an expired result from a pass without relying on color. */
export function StripedBand({ color }: StripedBandProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const stripes = Array.from(
    { length: Math.ceil(width / (2 * STRIPE_WIDTH)) + 1 },
    (_, index) =>
      `M${
        index * 2 * STRIPE_WIDTH
      } 0h${STRIPE_WIDTH}l${-HEIGHT} ${HEIGHT}h${-STRIPE_WIDTH}z`,
  );
  return (
    <Svg width={width} height={HEIGHT} style={styles.band} aria-hidden>
      <Path d={stripes.join('')} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  band: { flexShrink: 0, marginTop: SPACING.tiny },
});
