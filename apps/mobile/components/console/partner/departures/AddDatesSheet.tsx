import { type Parsed, routes } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, SelectField, Text, toast, useField } from '@/components/ui';
import { useOwnOffering } from '@/hooks/console/partner/use-partner-console';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { dotted } from '@/lib/figures';
import { SeriesFields } from './SeriesFields';
import { explainDates } from './explain-dates';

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
  const dates = { startDate: useField(control, 'startDate'), endDate: useField(control, 'endDate') };
  const chosen = useOwnOffering(offering.value).data;
  const add = useApiMutation('addOfferingSlots');

  async function save(typed: Parsed<'addOfferingSlots'>): Promise<void> {
    const series = chosen?.daily ? { ...typed, weeks: 1 } : typed;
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
      {chosen?.daily && (
        <Text variant="small" tone="muted">
          {t('seasonHint')}
        </Text>
      )}
      <SeriesFields
        {...explainDates(dates, add.error, chosen)}
        days={chosen?.facts.days}
        daily={chosen?.daily}
        extraIdr={useField(control, 'extraIdr')}
        quota={useField(control, 'quota')}
        weeks={useField(control, 'weeks')}
      />
    </FormSheet>
  );
}
