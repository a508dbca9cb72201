import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../components';
import {
  useHasElapsed,
  useIsScreenReaderEnabled,
  useSettings,
} from '../../hooks';
import type { OpenCheck } from '../../redux';
import { OUTCOME_COLORS, SIZES, SPACING } from '../../themes';
import { CountdownBar } from './CountdownBar';
import { DecisionButtons } from './DecisionButtons';
import { ExitLinks } from './ExitLinks';
import { useCountdown } from './useCountdown';
import type { ResultExit } from './useResultExit';
import { useResultFeedback } from './useResultFeedback';

/** A double tap on the previous screen must not press a button on this one. */
const INPUT_LOCK_MS = 300;

/** At the default text size: the padding, both rows, their gaps and the bar. */
export const CONTROLS_HEIGHT =
  SPACING.small +
  SIZES.resultButton +
  SIZES.touchTarget +
  2 * SPACING.tiny +
  SIZES.progressBar;

interface ResultControlsProps {
  check: OpenCheck;
  exit: ResultExit;
  isPaused: boolean;
  onTogglePause: () => void;
}

/** The buttons and the countdown, pinned at the bottom of Result. */
export function ResultControls({
  check,
  exit,
  isPaused,
  onTogglePause,
}: ResultControlsProps): ReactElement {
  const { outcome } = check.evaluation;
  const { foreground } = OUTCOME_COLORS[outcome];
  const { autoReturnSeconds } = useSettings();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isLocked = !useHasElapsed(INPUT_LOCK_MS);
  const hasCountdown = !exit.hasSaveFailed && !isScreenReaderEnabled;
  const remainingSeconds = useCountdown(
    autoReturnSeconds,
    hasCountdown && !isPaused,
    () => exit.finishCheck('none'),
  );
  useResultFeedback(check);

  return (
    <View style={[layoutStyles.content, styles.controls]}>
      <DecisionButtons
        outcome={outcome}
        isLocked={isLocked}
        onDecide={exit.finishCheck}
      />
      <ExitLinks
        exit={exit}
        color={foreground}
        isLocked={isLocked}
        countdown={hasCountdown ? { remainingSeconds, isPaused } : null}
        onTogglePause={onTogglePause}
      />
      <CountdownBar
        color={foreground}
        totalSeconds={autoReturnSeconds}
        remainingSeconds={remainingSeconds}
        isPaused={isPaused}
        isVisible={hasCountdown}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.tiny, paddingTop: SPACING.small },
});
