import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, ProgressBar, Row, Text } from '@/components/ui';
import { dotted } from '@/lib/figures';
import type { ShownTrip } from '@/lib/shown-trip';
import { formatTripDates, whoseTrip } from '@/lib/trip/trip-words';

export function TripSummary({ trip }: { trip: ShownTrip }): ReactElement {
  const { t } = useTranslation('schedule');
  const { orders, checklists } = trip;
  const sum = (field: `${'total' | 'fees' | 'credits' | 'balance'}Idr`): number =>
    orders.reduce((total, order) => total + order[field], 0);
  const [totalIdr, leftIdr] = [sum('totalIdr') + sum('feesIdr') - sum('creditsIdr'), sum('balanceIdr')];
  return (
    <Banner title={formatTripDates(trip)} eyebrow={whoseTrip(trip)}>
      {orders.length > 0 && (
        <Column gap="sm">
          <Row wrap justify="between">
            <Text variant="small">
              {dotted(
                t('bookings', { count: orders.length }),
                checklists.length > 0 && t('travellers', { count: checklists.length }),
              )}
            </Text>
            <Text variant="label">{formatRupiah(totalIdr)}</Text>
          </Row>
          {leftIdr > 0 && <ProgressBar label={t('paidSoFar')} fraction={1 - leftIdr / totalIdr} />}
          <Row wrap justify="between">
            <Text variant="small">{t('leftToPay')}</Text>
            <Text variant="label">{leftIdr > 0 ? formatRupiah(leftIdr) : t('nothingToPay')}</Text>
          </Row>
        </Column>
      )}
    </Banner>
  );
}
