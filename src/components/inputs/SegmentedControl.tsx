import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import { Typography } from '../texts/Typography';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  isOnCard?: boolean;
}

export function SegmentedControl<Value extends string>({
  isOnCard = false,
  ...choiceProps
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();

  function renderSegment(label: string, isSelected: boolean): ReactElement {
    return (
      <View
        style={[styles.thumb, isSelected && { backgroundColor: colors.text }]}
      >
        <Typography
          variant="control"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? colors.background : colors.secondaryText}
        >
          {label}
        </Typography>
      </View>
    );
  }

  return (
    <RadioGroup
      {...choiceProps}
      style={[
        styles.track,
        { backgroundColor: isOnCard ? colors.raised : colors.card },
      ]}
      optionStyle={styles.segment}
      renderOption={renderSegment}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: SIZES.touchTarget / 2,
  },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: SIZES.touchTarget,
    padding: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.pill,
  },
});
