import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../texts/Typography';
import type { ChoiceProps } from './choice';

export function ChipGroup<Value extends string>({
  label,
  options,
  selected,
  getOptionLabel,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option === selected;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            aria-checked={isSelected}
            android_ripple={null}
            onPress={() => onSelect(option)}
            style={styles.target}
          >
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
                {getOptionLabel(option)}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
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
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
  },
});
