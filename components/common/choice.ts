export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface SingleChoiceProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
