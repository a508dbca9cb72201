import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../buttons/Touchable';

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  selected: Value | null;
  getOptionLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
}

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
  renderOption: (optionLabel: string, isSelected: boolean) => ReactNode;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  selected,
  getOptionLabel,
  onSelect,
  style,
  optionStyle,
  renderOption,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === selected}
          onPress={() => onSelect(option)}
          style={optionStyle}
        >
          {renderOption(getOptionLabel(option), option === selected)}
        </Touchable>
      ))}
    </View>
  );
}
