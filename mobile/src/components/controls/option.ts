export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}

/** The props shared by every control that selects one of several options. */
export interface SelectionProps<Value extends OptionValue, Extra = unknown> {
  options: readonly (Option<Value> & Extra)[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
