import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import { Typography } from '../texts/Typography';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

export function ChipGroup<Value extends string>(
  choiceProps: ChoiceProps<Value>,
): ReactElement {
  const { colors } = useTheme();

  function renderChip(label: string, isSelected: boolean): ReactElement {
    return (
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.text : colors.raised },
        ]}
      >
        <Typography
          variant="label"
          weight="medium"
          color={isSelected ? colors.background : colors.text}
        >
          {label}
        </Typography>
      </View>
    );
  }

  return (
    <RadioGroup
      {...choiceProps}
      style={styles.group}
      optionStyle={styles.target}
      renderOption={renderChip}
    />
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 6,
  },
  target: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.input,
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
  },
});
