import { colors, fonts, sizes, typeScale } from '@sesafar/design-tokens';
import type { CSSProperties, ReactElement } from 'react';
import { useDeviceSettings } from '@/stores/device-settings';
import type { DatePickerProps } from '../types/date-picker';

// With no latest date, browsers let the year run to six digits.
const LAST_DATE = '2199-12-31';

export function DatePicker({ label, value, onChange, min, max = LAST_DATE }: DatePickerProps): ReactElement {
  const fontSize = typeScale.body.fontSize * useDeviceSettings((settings) => settings.textScale);
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value || undefined)}
      style={{ ...inputStyle, fontSize, color: value ? colors.text : colors.muted }}
    />
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 'none',
  background: 'none',
  // The field around it draws the focus ring.
  outline: 'none',
  fontFamily: fonts.systemStack,
};
