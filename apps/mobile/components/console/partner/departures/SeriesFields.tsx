import { calendarDate, MAX_REPEAT_WEEKS, MAX_TRIP_DAYS } from '@sesafar/contract';
import { addDays, addWeeks } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type BoundField, DateField, Grid, NumberField, Stepper } from '@/components/ui';
import { formatDate } from '@/lib/dates';

type DayField = Omit<BoundField<string>, 'value'> & { value: string | undefined };

interface DateFieldsProps {
  startDate: DayField;
  endDate: DayField;
  /** How long the offering lasts, from which the first day gives the last. */
  days?: number;
}

export function DateFields({ startDate, endDate, days }: DateFieldsProps): ReactElement {
  const { t } = useTranslation('departures');

  function lastDayFrom(typed: string | undefined): string | undefined {
    const first = calendarDate.safeParse(typed).data;
    return first && days && days <= MAX_TRIP_DAYS ? addDays(first, days - 1) : undefined;
  }

  function moveStart(first: string | undefined): void {
    const typedByHand = endDate.value && endDate.value !== lastDayFrom(startDate.value);
    startDate.onChange(first);
    if (days && !typedByHand) endDate.onChange(lastDayFrom(first));
  }

  return (
    <Grid maxColumns={2}>
      <DateField label={t('startDate')} {...startDate} onChange={moveStart} />
      <DateField label={t('endDate')} min={startDate.value} {...endDate} />
    </Grid>
  );
}

/** The contract also takes a count as text, though these fields only ever hold numbers. */
type CountField = Omit<BoundField<number>, 'value'> & { value: unknown };

export function QuotaField({ value, ...field }: CountField & { hint?: string }): ReactElement {
  const { t } = useTranslation('departures');
  return <NumberField label={t('quota')} {...field} value={value as number | undefined} />;
}

/** A slot, and how many weeks in a row it runs. */
export function SeriesFields({
  quota,
  weeks,
  ...dates
}: DateFieldsProps & { quota: CountField; weeks: CountField }): ReactElement {
  const { t } = useTranslation('departures', { keyPrefix: 'add' });
  const times = Number(weeks.value ?? 1);
  const first = calendarDate.safeParse(dates.startDate.value).data;
  const lastOn = first && t('lastOn', { date: formatDate(addWeeks(first, times - 1)) });
  return (
    <>
      <DateFields {...dates} />
      <QuotaField {...quota} />
      <Stepper
        label={t('weeks')}
        hint={times > 1 ? lastOn : t('once')}
        max={MAX_REPEAT_WEEKS}
        format={(count) => t('times', { count })}
        value={times}
        onChange={weeks.onChange}
      />
    </>
  );
}
