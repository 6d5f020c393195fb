import type { IconName } from "../display/icon";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** One value out of a few. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
