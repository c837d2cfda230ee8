import { moveForm, newDates } from '@sesafar/contract';
import { addDays, dayInRiyadh, daysBetween, MINUTE_MS, type SlotDates } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField, FormSheet, Grid, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDateRange } from '@/lib/dates';
import { ChangeImpact } from './ChangeImpact';

interface MoveDepartureSheetProps {
  slotId: string;
  from: SlotDates;
  onClose: () => void;
}

/** For the partner, and for an admin, who alone can shorten a trip. It shows for as long as it is mounted. */
export function MoveDepartureSheet({ slotId, from, onClose }: MoveDepartureSheetProps): ReactElement {
  const { t } = useTranslation(['departureChanges', 'departures']);
  const form = useSchemaForm(moveForm, { startDate: from.startDate, endDate: from.endDate, note: '' });
  const [start, end] = [useField(form.control, 'startDate'), useField(form.control, 'endDate')];
  const today = dayInRiyadh(new Date(useServerNow(MINUTE_MS)));
  const move = useApiMutation('moveDeparture');
  const differs = (to: SlotDates): boolean => to.startDate !== from.startDate || to.endDate !== from.endDate;
  const typed = newDates.safeParse({ startDate: start.value, endDate: end.value }).data;

  function changeStart(date: string | undefined): void {
    start.onChange(date);
    if (date && date >= today) end.onChange(addDays(date, daysBetween(from.startDate, from.endDate)));
  }

  async function send(to: z.output<typeof moveForm>): Promise<void> {
    if (!differs(to)) return toast(t('unchanged'));
    await move.mutateAsync({ id: slotId, ...to });
    toast(t('move.done', { dates: formatDateRange(to.startDate, to.endDate) }));
  }

  return (
    <FormSheet form={form} title={t('move.action')} submitLabel={t('move.send')} onSubmit={send} onClose={onClose}>
      <Text variant="small" tone="muted">
        {t('move.now', { dates: formatDateRange(from.startDate, from.endDate) })}
      </Text>
      <Grid maxColumns={2}>
        <DateField label={t('departures:startDate')} min={today} {...start} onChange={changeStart} />
        <DateField label={t('departures:endDate')} min={start.value} {...end} />
      </Grid>
      {typed && differs(typed) && <ChangeImpact moves slotId={slotId} {...typed} />}
      <TextField multiline label={t('reason')} hint={t('reasonHint')} {...useField(form.control, 'note')} />
    </FormSheet>
  );
}
