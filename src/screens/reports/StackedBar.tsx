import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { countTotal } from '../../services/history';
import { useTheme } from '../../themes';
import type { PassCounts } from '../../types';

const HEIGHT = 12;
const CORNER_RADIUS = 3;

// Percentages of the bar's width.
const MIN_SEGMENT_WIDTH = 2;
const SEGMENT_GAP = 1;
const MAX_TOTAL_WIDTH = 100 - MIN_SEGMENT_WIDTH - SEGMENT_GAP;

interface StackedBarProps {
  counts: PassCounts;
  /** The total that fills the width. */
  maxTotal: number;
}

export function StackedBar({
  counts,
  maxTotal,
}: StackedBarProps): ReactElement {
  const { colors } = useTheme();

  function getWidth(count: number): number {
    return count === 0
      ? 0
      : Math.max(MIN_SEGMENT_WIDTH, (count / maxTotal) * MAX_TOTAL_WIDTH);
  }

  function renderSegment(x: number, width: number, fill: string): ReactElement {
    return (
      <Rect
        x={`${x}%`}
        width={`${width}%`}
        height={HEIGHT}
        rx={CORNER_RADIUS}
        fill={fill}
      />
    );
  }

  const passedWidth = getWidth(counts.passed);
  const deniedOffset = passedWidth === 0 ? 0 : passedWidth + SEGMENT_GAP;

  return (
    <Svg width="100%" height={HEIGHT}>
      {counts.passed > 0 && renderSegment(0, passedWidth, colors.primary)}
      {counts.denied > 0 &&
        renderSegment(deniedOffset, getWidth(counts.denied), colors.deniedBar)}
      {countTotal(counts) === 0 &&
        renderSegment(0, MIN_SEGMENT_WIDTH, colors.border)}
    </Svg>
  );
}
