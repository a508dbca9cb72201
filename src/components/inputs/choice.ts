/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  selected: Value | null;
  getOptionLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
}
