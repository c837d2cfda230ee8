import { groupThousands, parseRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Text too, since the contract's schemas take either. */
  value: number | string | null | undefined;
  /** Gets `undefined` for an empty field, and `NaN` for text that is no whole number, which no schema lets through. */
  onChange: (value: number | undefined) => void;
  /** The error for text that is no whole number. */
  unreadable?: string;
}

function read(text: string): number | undefined {
  return text.trim() === '' ? undefined : (parseRupiah(text) ?? NaN);
}

/** A whole number, left as typed until the field loses focus and then grouped by thousands. */
export function NumberField({ value, onChange, onBlur, error, unreadable, ...field }: NumberFieldProps): ReactElement {
  const { t } = useTranslation('kit');
  const [typed, setTyped] = useState<{ text: string; editing: boolean }>();
  const refused = Number.isNaN(value) && typed?.editing === false;
  const tidy = typeof value === 'number' && !Number.isNaN(value) ? groupThousands(value) : String(value || '');
  const asTyped = typed && (typed.editing || refused);
  return (
    <TextField
      inputMode="numeric"
      {...field}
      value={asTyped ? typed.text : tidy}
      error={refused ? (unreadable ?? t('notANumber')) : error}
      onChange={(text) => {
        setTyped({ text, editing: true });
        onChange(read(text));
      }}
      onBlur={() => {
        setTyped(typed && { ...typed, editing: false });
        onBlur?.();
      }}
    />
  );
}

export function MoneyField(props: NumberFieldProps): ReactElement {
  const { t } = useTranslation('kit');
  return <NumberField leading={<Text tone="muted">{t('rupiah')}</Text>} unreadable={t('notAnAmount')} {...props} />;
}
