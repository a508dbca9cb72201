import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles, Screen } from '../../components';
import {
  useHasElapsed,
  useIsScreenReaderEnabled,
  useSettings,
} from '../../hooks';
import type { OpenCheck } from '../../redux';
import { OUTCOME_COLORS, SPACING } from '../../themes';
import { CountdownBar } from './CountdownBar';
import { DecisionButtons } from './DecisionButtons';
import { DocumentDetails } from './DocumentDetails';
import { ExitLinks } from './ExitLinks';
import { OutcomeHeadline } from './OutcomeHeadline';
import { StripedBand } from './StripedBand';
import { useCountdown } from './useCountdown';
import { useResultExit } from './useResultExit';
import { useResultFeedback } from './useResultFeedback';

/** A double tap on the previous screen must not press a button on this one. */
const INPUT_LOCK_MS = 300;

interface ResultPanelProps {
  check: OpenCheck;
}

export function ResultPanel({ check }: ResultPanelProps): ReactElement {
  const { outcome } = check.evaluation;
  const { background, foreground } = OUTCOME_COLORS[outcome];
  const { autoReturnSeconds } = useSettings();
  const exit = useResultExit(check.record);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isLocked = !useHasElapsed(INPUT_LOCK_MS);
  const [isPaused, setIsPaused] = useState(false);
  const hasCountdown = !exit.hasSaveFailed && !isScreenReaderEnabled;
  const remainingSeconds = useCountdown(
    autoReturnSeconds,
    hasCountdown && !isPaused,
    () => exit.finishCheck('none'),
  );
  const pauseCountdown = (): void => setIsPaused(true);
  useResultFeedback(check);

  return (
    <Screen
      backgroundColor={background}
      isBackgroundDark={outcome === 'underage'}
    >
      <View onAccessibilityEscape={exit.goBack} style={layoutStyles.fill}>
        {outcome === 'expired' && <StripedBand color={foreground} />}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={layoutStyles.grow}
          onScrollBeginDrag={pauseCountdown}
        >
          <Pressable
            accessible={false}
            focusable={false}
            onPressIn={pauseCountdown}
            onPress={pauseCountdown}
            style={layoutStyles.grow}
          >
            <View style={[layoutStyles.content, layoutStyles.grow]}>
              <OutcomeHeadline check={check} />
              <DocumentDetails check={check} />
            </View>
          </Pressable>
        </ScrollView>
        <View style={[layoutStyles.content, styles.footer]}>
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
            onTogglePause={() => setIsPaused(!isPaused)}
          />
          <CountdownBar
            color={foreground}
            totalSeconds={autoReturnSeconds}
            remainingSeconds={remainingSeconds}
            isPaused={isPaused}
            isVisible={hasCountdown}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.tiny, paddingTop: SPACING.small },
});
