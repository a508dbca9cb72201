import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { OutcomeIcon, Typography } from '../../components';
import { useContentWidth, useIsCompact, useIsTextLarge } from '../../hooks';
import type { OpenCheck } from '../../redux';
import {
  DURATIONS,
  OUTCOME_COLORS,
  SPACING,
  TEXT_VARIANTS,
} from '../../themes';

/** The widest headline's mean letter width, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.68;

interface OutcomeHeadlineProps {
  check: OpenCheck;
}

export function OutcomeHeadline({
  check: { evaluation, record },
}: OutcomeHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  const contentWidth = useContentWidth();
  const iconScale = useSharedValue(0.8);
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: iconScale.get() }],
  }));

  useEffect(() => {
    iconScale.set(withTiming(1, { duration: DURATIONS.enter }));
  }, [iconScale]);

  const { outcome, age, thresholdDate } = evaluation;
  const color = OUTCOME_COLORS[outcome].foreground;
  const headline = t(`result.outcome.${outcome}`);
  const fontSize = Math.min(
    TEXT_VARIANTS.outcome.fontSize,
    contentWidth / (headline.length * CHARACTER_WIDTH_RATIO),
  );

  return (
    <View style={styles.headline}>
      <Animated.View style={iconStyle}>
        <OutcomeIcon
          outcome={outcome}
          size={isCompact || isTextLarge ? 56 : 116}
          color={color}
        />
      </Animated.View>
      <Typography
        role="heading"
        variant="outcome"
        color={color}
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {headline}
      </Typography>
      <Typography variant="display" color={color}>
        {t('result.age', { count: age })}
      </Typography>
      {thresholdDate === record.localDay && (
        <Typography variant="button" color={color} isCentered>
          {t('result.birthdayToday')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.small,
  },
});
