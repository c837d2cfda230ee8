import { count, extraIdr, ifStated, type Slot } from '@sesafar/contract';
import { addDays, dayOfSeason, daysBetween, formatRupiah, type SlotDates } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, Text, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatDateRange } from '@/lib/dates';
import { QuotaFields } from './SeriesFields';

interface SeasonDaysSheetProps {
  season: Slot;
  range: SlotDates;
  /** The price of a day with no extra of its own. */
  usualIdr: number;
  onSaved: () => void;
  onClose: () => void;
}

const ifShared = ([first, ...others]: number[]): number | undefined =>
  others.every((other) => other === first) ? first : undefined;

export function SeasonDaysSheet({ season, range, usualIdr, onSaved, onClose }: SeasonDaysSheetProps): ReactElement {
  const { t } = useTranslation('departures');
  const { startDate: from, endDate: to } = range;
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, at) => dayOfSeason(season, addDays(from, at)));
  const booked = Math.max(...days.map((day) => day.booked));
  const [seen] = useState({
    quota: ifShared(days.map((day) => day.quota)),
    extraIdr: ifShared(days.map((day) => day.extraIdr)),
  });
  const schema = z.object({ quota: ifStated(count(booked, season.quota)), extraIdr: ifStated(extraIdr) });
  const form = useSchemaForm(schema, { quota: seen.quota, extraIdr: seen.extraIdr || undefined });
  const [quota, extra] = [useField(form.control, 'quota'), useField(form.control, 'extraIdr')];
  const setDays = useApiMutation('setSeasonDays');

  async function save(typed: z.output<typeof schema>): Promise<void> {
    /** An emptied field goes back to the season's value. One that was left alone is not sent. */
    const changed = (name: keyof typeof seen, usual: number): number | undefined => {
      const value = typed[name] ?? (seen[name] === undefined ? undefined : usual);
      return value === seen[name] ? undefined : value;
    };
    await setDays.mutateAsync({
      id: season.id,
      from,
      to,
      quota: changed('quota', season.quota),
      extraIdr: changed('extraIdr', 0),
    });
    toast(t('days.done'));
    onSaved();
  }

  const hasOnePrice = (extra.value ?? seen.extraIdr) !== undefined;
  return (
    <FormSheet
      form={form}
      title={formatDateRange(from, to)}
      submitLabel={t('change.save')}
      onSubmit={save}
      onClose={onClose}
    >
      <QuotaFields
        daily
        quota={{
          ...quota,
          hint: t(booked > 0 ? 'days.quotaBooked' : 'days.quotaHint', { booked, most: season.quota }),
        }}
        extraIdr={{
          ...extra,
          hint: hasOnePrice
            ? t('days.comesTo', { price: formatRupiah(usualIdr + (Number(extra.value) || 0)) })
            : undefined,
        }}
      />
      {Object.values(seen).includes(undefined) && (
        <Text variant="small" tone="muted">
          {t('days.differ')}
        </Text>
      )}
    </FormSheet>
  );
}
