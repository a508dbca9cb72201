import { useDeferredValue, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles, Screen } from '../../components';
import type { OpenCheck } from '../../redux';
import { OUTCOME_COLORS } from '../../themes';
import { DocumentDetails } from './DocumentDetails';
import { OutcomeHeadline } from './OutcomeHeadline';
import { CONTROLS_HEIGHT, ResultControls } from './ResultControls';
import { StripedBand } from './StripedBand';
import { useResultExit } from './useResultExit';

interface ResultPanelProps {
  check: OpenCheck;
}

export function ResultPanel({ check }: ResultPanelProps): ReactElement {
  const { outcome } = check.evaluation;
  const { background, foreground } = OUTCOME_COLORS[outcome];
  const exit = useResultExit(check.record);
  const [isPaused, setIsPaused] = useState(false);
  const pauseCountdown = (): void => setIsPaused(true);
  // The outcome renders first; the controls, vibration and tone follow it.
  const hasOutcomeRendered = useDeferredValue(true, false);

  return (
    <Screen
      backgroundColor={background}
      isBackgroundDark={outcome === 'underage'}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={exit.goBack}
        style={layoutStyles.fill}
      >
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
        <View style={styles.controlArea}>
          {hasOutcomeRendered && (
            <ResultControls
              check={check}
              exit={exit}
              isPaused={isPaused}
              onTogglePause={() => setIsPaused(!isPaused)}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controlArea: { minHeight: CONTROLS_HEIGHT },
});
