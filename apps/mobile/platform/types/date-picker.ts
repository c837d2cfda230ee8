/** The bare control, for a field to frame. Every date is `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string | undefined;
  /** Gets `undefined` while a typed date is cleared or incomplete. */
  onChange: (date: string | undefined) => void;
  min?: string;
  max?: string;
}
