import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../texts/Typography';
import type { ChoiceProps } from './choice';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  isOnCard?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selected,
  getOptionLabel,
  onSelect,
  isOnCard = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: isOnCard ? colors.raised : colors.card },
      ]}
    >
      {options.map(option => {
        const isSelected = option === selected;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.text },
              ]}
            >
              <Typography
                variant="control"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? colors.background : colors.secondaryText}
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
