import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from './ChoiceRows';
import { type FieldProps, PickerField } from './Field';
import type { ChoiceProps } from './options';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchField } from './TextField';

const MOST_OPTIONS_WITHOUT_SEARCH = 12;

type SelectFieldProps<Value> = FieldProps & ChoiceProps<Value> & { placeholder?: string };

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation('kit');
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        onClose={() => setOpen(false)}
        label={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

type ChoiceSheetProps<Value> = ChoiceProps<Value> & { visible: boolean; onClose: () => void };

/** Closes on a choice. A long list can be searched. */
export function ChoiceSheet<Value>({
  visible,
  onClose,
  label,
  options,
  value,
  onChange,
}: ChoiceSheetProps<Value>): ReactElement {
  const { t } = useTranslation('kit');
  const [search, setSearch] = useState('');
  const searchable = options.length > MOST_OPTIONS_WITHOUT_SEARCH;
  const shown = options.filter((option) => option.label.toLowerCase().includes(search.trim().toLowerCase()));
  const close = (): void => {
    setSearch('');
    onClose();
  };
  return (
    <Sheet visible={visible} title={label} onClose={close} tall={searchable}>
      {searchable && <SearchField label={t('search')} value={search} onChange={setSearch} />}
      {shown.length === 0 ? (
        <Text tone="muted">{t('noMatch')}</Text>
      ) : (
        <RadioGroup
          label={label}
          options={shown}
          value={value}
          onChange={(chosen) => {
            close();
            onChange(chosen);
          }}
        />
      )}
    </Sheet>
  );
}
