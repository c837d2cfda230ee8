import type { IconName } from './Icon';

/** One of the things to choose from, in chips, segments, radio rows or a select. */
export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** The name of the whole group, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
