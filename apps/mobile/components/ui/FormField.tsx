import type { ReactElement, ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  get,
  type RefCallBack,
  useController,
  useWatch,
} from 'react-hook-form';

/** What every field of the kit takes. */
export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value | undefined) => void;
  onBlur: () => void;
  error: string | undefined;
  ref: RefCallBack;
}

/** Binds a field of the kit to a form: `<TextField label={…} {...useField(form.control, 'name')} />`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Sent>(
  control: Control<Values, unknown, Sent>,
  name: Name,
): BoundField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  // `field.value` springs back to the default once a date or a number is emptied.
  const { value } = useWatch({
    control,
    compute: (values: Values) => ({ value: get(values, name) as FieldPathValue<Values, Name> }),
  });
  const { onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Sent> {
  control: Control<Values, unknown, Sent>;
  name: Name;
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactNode;
}

/** `useField` for a field inside a condition or a loop. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Sent>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Sent>): ReactElement {
  return <>{children(useField(control, name))}</>;
}
