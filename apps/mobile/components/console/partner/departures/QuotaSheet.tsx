import { count, type Departure, MAX_QUOTA, type NewSlot, newSlot } from '@sesafar/contract';
import { daysBetween } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, Text, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { explainDates } from './explain-dates';
import { DateFields, QuotaFields } from './SeriesFields';

export function QuotaSheet({ departure, onClose }: { departure: Departure; onClose: () => void }): ReactElement {
  const { t } = useTranslation('departures', { keyPrefix: 'change' });
  const { id, booked, daily } = departure;
  const [seen] = useState(departure);
  const { startDate, endDate, quota, extraIdr } = seen;
  const form = useSchemaForm(newSlot.safeExtend({ quota: count(booked, MAX_QUOTA) }), {
    startDate,
    endDate,
    quota,
    extraIdr: extraIdr || undefined,
  });
  const { control } = form;
  const dates = { startDate: useField(control, 'startDate'), endDate: useField(control, 'endDate') };
  const update = useApiMutation('updateSlot');

  async function save(slot: NewSlot): Promise<void> {
    // What was left alone is not sent, since a colleague may have changed it.
    const typed = Object.entries({ ...slot, extraIdr: slot.extraIdr ?? 0 });
    await update.mutateAsync({
      id,
      ...Object.fromEntries(typed.filter(([name, value]) => value !== seen[name as keyof NewSlot])),
    });
    toast(t('done'));
  }

  return (
    <FormSheet form={form} title={t('action')} submitLabel={t('save')} onSubmit={save} onClose={onClose}>
      <QuotaFields daily={daily} quota={useField(control, 'quota')} extraIdr={useField(control, 'extraIdr')} />
      {(booked === 0 || daily) && (
        <DateFields
          {...explainDates(dates, update.error, seen, seen)}
          days={daily ? undefined : daysBetween(startDate, endDate) + 1}
        />
      )}
      {booked > 0 && (
        <Text variant="small" tone="muted">
          {t(daily ? 'seasonBooked' : 'booked', { count: booked })}
        </Text>
      )}
    </FormSheet>
  );
}
