import { widths } from '@sesafar/design-tokens';
import { type CalendarDate, formatRupiah, MAX_STAY_DAYS } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Grid, Notice, Text } from '@/components/ui';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { daysOnSale, quoteDays, type SoldByDay, type Stay, type StayObstacle, stayObstacle } from '@/lib/browse/stay';
import { formatDay, formatShortWeekday } from '@/lib/dates';
import { inMillions, inThousands } from '@/lib/figures';
import type { CalendarDay } from './calendar-props';
import { MonthCalendar } from './MonthCalendar';

const MILLIONS_FROM_IDR = 1_000_000;

interface EndProps {
  label: string;
  date: CalendarDate | undefined;
  /** The next tap on the calendar sets it. */
  awaited: boolean;
  onPress: () => void;
}

function End({ label, date, awaited, onPress }: EndProps): ReactElement {
  const { t } = useTranslation('stay');
  return (
    <Card variant={awaited ? 'chosen' : 'outlined'} gap="none" fill onPress={onPress}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="label" tone={date || awaited ? 'plain' : 'muted'}>
        {date ? `${formatShortWeekday(date)} ${formatDay(date)}` : t(awaited ? 'tapADay' : 'notChosen')}
      </Text>
    </Card>
  );
}

interface StayPickerProps {
  offering: SoldByDay;
  value: Stay;
  /** `endDate` and `slotId` come once the stay is whole. A ride's or guide's ends on the day that it starts. */
  onChange: (stay: Stay & { slotId?: string }) => void;
  /** A day with fewer left than this counts as full. */
  quantity?: number;
}

/** Check-in and check-out for a hotel that is sold by the night, or the day for a ride or a guide. */
export function StayPicker({ offering, value, onChange, quantity = 1 }: StayPickerProps): ReactElement | null {
  const { t } = useTranslation(['stay', 'catalog']);
  const span = daysOnSale(offering, useSaleDay());
  const [obstacle, setObstacle] = useState<StayObstacle>();
  if (!span) return null;

  const byNight = offering.category === 'hotel';
  const checkIn = byNight && !value.endDate ? value.startDate : undefined;
  const scale = offering.priceIdr < MILLIONS_FROM_IDR ? 'thousands' : 'millions';
  const obstacleUntil = (endDate: CalendarDate): StayObstacle | undefined =>
    checkIn && endDate > checkIn ? stayObstacle(offering, { startDate: checkIn, endDate }, quantity) : undefined;
  const endsStay = (date: CalendarDate): boolean => checkIn !== undefined && date > checkIn && !obstacleUntil(date);

  function change(startDate?: CalendarDate, endDate?: CalendarDate, because?: StayObstacle): void {
    setObstacle(because);
    onChange({ startDate, endDate, slotId: endDate && quoteDays(offering, { startDate, endDate })?.slot.id });
  }

  function pick(date: CalendarDate): void {
    if (!byNight) change(date, date);
    else if (endsStay(date)) change(checkIn, date);
    else change(date, undefined, obstacleUntil(date));
  }

  function describeDay(date: CalendarDate): CalendarDay {
    const day = quoteDays(offering, { startDate: date });
    if (day && day.seatsLeft >= quantity) {
      const note = scale === 'millions' ? inMillions(day.priceIdr, 1) : inThousands(day.priceIdr);
      return { note, spoken: formatRupiah(day.priceIdr) };
    }
    const note = day && t('catalog:full');
    return endsStay(date) ? { note, spoken: t('checkOutOnly') } : { note, full: Boolean(day), disabled: true };
  }

  return (
    <Column>
      {byNight && (
        <Grid minItemWidth={widths.fact} maxColumns={2}>
          <End label={t('checkIn')} date={value.startDate} awaited={!value.startDate} onPress={() => change()} />
          <End
            label={t('checkOut')}
            date={value.endDate}
            awaited={Boolean(checkIn)}
            onPress={() => change(value.startDate)}
          />
        </Grid>
      )}
      <MonthCalendar
        min={span.startDate}
        max={span.endDate}
        value={value}
        legend={t(`legend.${byNight ? 'night' : 'day'}`, { scale: t(`legend.${scale}`) })}
        describeDay={describeDay}
        onPick={pick}
      />
      {obstacle && (
        <Column role="alert">
          <Notice
            tone="waiting"
            icon="information-circle"
            title={t(`obstacles.${obstacle.why}`, {
              most: MAX_STAY_DAYS,
              date: 'date' in obstacle ? formatDay(obstacle.date) : '',
            })}
            body={t('startedAgain')}
          />
        </Column>
      )}
    </Column>
  );
}
