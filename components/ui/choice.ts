import type { IconName } from "./icons";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  testID?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
}
