import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../themes';

const MIN_REGULAR_HEIGHT = 720;
const LARGE_FONT_SCALE = 1.25;

/** True on a short phone, where large illustrations and tiles shrink. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}

/** True when the system's text size calls for stacked layouts. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns the width between a screen's edge paddings. */
export function useContentWidth(): number {
  const { width } = useSafeAreaFrame();
  return Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.edge;
}
