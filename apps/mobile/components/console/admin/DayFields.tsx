import type { DayRange } from '@sesafar/contract';
import type { ReactElement } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, useField } from '@/components/ui';

interface DayFieldsProps<Values extends FieldValues, Sent> {
  control: Control<Values, unknown, Sent>;
  min?: string;
  max: string;
}

/** A form's `from` and `to`. */
export function DayFields<Values extends FieldValues, Sent extends DayRange>({
  control,
  ...bounds
}: DayFieldsProps<Values, Sent>): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'days' });
  const days = control as unknown as Control<DayRange>;
  return (
    <>
      <DateField label={t('from')} {...bounds} {...useField(days, 'from')} />
      <DateField label={t('to')} {...bounds} {...useField(days, 'to')} />
    </>
  );
}
