import { sizes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/contexts/services';
import type { DatePickerProps } from '@/platform/types/date-picker';
import { Field, FieldBox, type FieldProps } from './Field';
import { Row } from './Layout';

type DateFieldProps = Omit<FieldProps, 'disabled'> &
  Omit<DatePickerProps, 'value'> & { value: string | null | undefined };

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  return (
    <Field {...field}>
      <FieldBox
        error={field.error}
        render={({ onFocus, onBlur }) => (
          <Row grow paddingX="md" style={styles.control} onFocus={onFocus} onBlur={onBlur}>
            <DatePicker label={field.label} value={value ?? undefined} onChange={onChange} min={min} max={max} />
          </Row>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ control: { minHeight: sizes.target } });
