import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices, useTimeout } from '../../hooks';
import { DURATIONS, RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import { ignoreFailure } from '../../utils';
import { FormScrollView } from '../containers/FormScrollView';
import { Typography } from '../texts/Typography';

const ENTER_OFFSET = 64;
const DISMISS_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** Stays in view while the children scroll. */
  footer: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet that takes screen reader focus and closes on a drag down. */
export function SheetPanel({
  title,
  subtitle,
  onDismiss,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<Text>(null);
  const offset = useSharedValue(ENTER_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATIONS.enter }));
  }, [offset]);

  function focusTitle(): void {
    const element = titleRef.current;
    if (element) {
      ignoreFailure(() => screenReader.moveFocus(element));
    }
  }
  useTimeout(focusTitle, DURATIONS.enter, true);

  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        onDismiss();
      } else {
        offset.set(withTiming(0, { duration: DURATIONS.press }));
      }
    },
  });

  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[
        styles.panel,
        {
          marginTop: insets.top + SPACING.small,
          paddingBottom: Math.max(insets.bottom, SPACING.gap),
          backgroundColor: colors.sheet,
        },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.handleArea}>
          <View style={[styles.handle, { backgroundColor: colors.track }]} />
        </View>
      </GestureDetector>
      <FormScrollView contentStyle={styles.body}>
        <View>
          <Typography ref={titleRef} role="heading" variant="heading">
            {title}
          </Typography>
          {subtitle && <Typography isSecondary>{subtitle}</Typography>}
        </View>
        {children}
      </FormScrollView>
      <View style={styles.footer}>{footer}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 16 },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill },
  body: { gap: SPACING.gap, paddingHorizontal: SPACING.edge },
  footer: { paddingHorizontal: SPACING.edge, paddingTop: SPACING.gap },
});
