import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { PickerSheet, type ChoiceProps } from '../../../components';
import { LinkRow } from './LinkRow';

interface PickerRowProps<Value> extends ChoiceProps<Value> {
  icon: LucideIcon;
  selected: Value;
}

export function PickerRow<Value extends string>({
  icon,
  onSelect,
  ...choiceProps
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, selected, getOptionLabel } = choiceProps;

  function selectOption(option: Value): void {
    setIsOpen(false);
    onSelect(option);
  }

  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        value={getOptionLabel(selected)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...choiceProps}
          onSelect={selectOption}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
