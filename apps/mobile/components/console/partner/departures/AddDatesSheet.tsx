import { isRefusal, type Parsed, routes } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, SelectField, Text, toast, useField } from '@/components/ui';
import { useOwnOffering } from '@/hooks/console/partner/use-partner-console';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { dotted } from '@/lib/figures';
import { SeriesFields } from './SeriesFields';

interface AddDatesSheetProps {
  offerings: readonly { id: string; title: string }[];
  offeringId?: string;
  onClose: () => void;
}

export function AddDatesSheet({ offerings, offeringId, onClose }: AddDatesSheetProps): ReactElement {
  const { t } = useTranslation('departures', { keyPrefix: 'add' });
  const only = offerings.length === 1 ? offerings[0] : undefined;
  const form = useSchemaForm(routes.addOfferingSlots.input, { id: only?.id ?? offeringId, weeks: 1 });
  const { control } = form;
  const offering = useField(control, 'id');
  const startDate = useField(control, 'startDate');
  const days = useOwnOffering(offering.value).data?.facts.days;
  const add = useApiMutation('addOfferingSlots');
  const tooSoon = isRefusal(add.error, 'invalid_request') && add.variables?.startDate === startDate.value;

  async function save(series: Parsed<'addOfferingSlots'>): Promise<void> {
    const { added } = await add.mutateAsync(series);
    toast(dotted(t('done', { count: added }), added < series.weeks && t('skipped', { count: series.weeks - added })));
  }

  return (
    <FormSheet form={form} title={t('action')} submitLabel={t('action')} onSubmit={save} onClose={onClose}>
      {only ? (
        <Text tone="muted">{only.title}</Text>
      ) : (
        <SelectField
          label={t('offering')}
          options={offerings.map(({ id, title }) => ({ value: id, label: title }))}
          {...offering}
        />
      )}
      <SeriesFields
        days={days}
        startDate={{ ...startDate, error: tooSoon && startDate.error ? t('tooSoon') : startDate.error }}
        endDate={useField(control, 'endDate')}
        quota={useField(control, 'quota')}
        weeks={useField(control, 'weeks')}
      />
    </FormSheet>
  );
}
