import { calendarDate, MAX_REPEAT_WEEKS, MAX_TRIP_DAYS } from '@sesafar/contract';
import { addDays, addWeeks } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Grid, MoneyField, NumberField, Stepper, type BoundField } from '@/components/ui';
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

interface QuotaFieldsProps {
  /** The slot is a season. */
  daily?: boolean;
  quota: CountField & { hint?: string };
  extraIdr: CountField & { hint?: string };
}

export function QuotaFields({ daily, quota, extraIdr }: QuotaFieldsProps): ReactElement {
  const { t } = useTranslation('departures');
  return (
    <Grid maxColumns={2}>
      <NumberField label={t(daily ? 'dayQuota' : 'quota')} {...quota} value={quota.value as number | undefined} />
      <MoneyField
        label={t('extra')}
        hint={t(daily ? 'dayExtraHint' : 'extraHint')}
        {...extraIdr}
        value={extraIdr.value as number | undefined}
      />
    </Grid>
  );
}

/** A slot and how many weeks in a row it runs, or one season. */
export function SeriesFields({
  daily,
  quota,
  extraIdr,
  weeks,
  ...dates
}: DateFieldsProps & QuotaFieldsProps & { weeks: CountField }): ReactElement {
  const { t } = useTranslation('departures', { keyPrefix: 'add' });
  const times = Number(weeks.value ?? 1);
  const first = calendarDate.safeParse(dates.startDate.value).data;
  const lastOn = first && t('lastOn', { date: formatDate(addWeeks(first, times - 1)) });
  return (
    <>
      <DateFields {...dates} />
      <QuotaFields daily={daily} quota={quota} extraIdr={extraIdr} />
      {!daily && (
        <Stepper
          label={t('weeks')}
          hint={times > 1 ? lastOn : t('once')}
          max={MAX_REPEAT_WEEKS}
          format={(count) => t('times', { count })}
          value={times}
          onChange={weeks.onChange}
        />
      )}
    </>
  );
}
