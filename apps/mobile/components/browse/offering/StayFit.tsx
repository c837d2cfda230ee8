import type { SlotDates } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconText } from '@/components/ui';
import { useOrders } from '@/hooks/use-order-list';
import { useIsBooker } from '@/hooks/use-session';
import { formatDay, formatDayRange } from '@/lib/dates';

/** How these nights lie against the hotels that the pilgrim has booked already. */
export function StayFit({ startDate, endDate }: SlotDates): ReactElement | null {
  const { t } = useTranslation('stay', { keyPrefix: 'fit' });
  const orders = useOrders('active', useIsBooker()).data?.items ?? [];
  const hotels = orders.filter(({ category, travels }) => category === 'hotel' && travels);
  const clash = hotels.find((hotel) => hotel.startDate < endDate && startDate < hotel.endDate);
  const next = hotels.find((hotel) => hotel.startDate === endDate);
  const other = clash ?? next ?? hotels.find((hotel) => hotel.endDate === startDate);
  if (!other) return null;
  const { title } = other;
  return (
    <Card variant="pale">
      <IconText variant="small" icon={clash ? 'warning' : 'information-circle'} tone={clash ? 'waiting' : 'plain'}>
        {clash
          ? t('overlaps', { title, dates: formatDayRange(clash.startDate, clash.endDate) })
          : t(next ? 'before' : 'after', { title, date: formatDay(next ? endDate : startDate) })}
      </IconText>
    </Card>
  );
}
