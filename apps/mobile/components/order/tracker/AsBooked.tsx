import type { Order } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HotelLocation } from '@/components/browse/offering/HotelLocation';
import { Itinerary } from '@/components/browse/offering/Itinerary';
import { OfferingFacts } from '@/components/browse/offering/OfferingFacts';
import { Policy } from '@/components/browse/offering/Policy';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { Button, CardList, Column, ListRow, Loaded, Notice, SkeletonText } from '@/components/ui';
import { useOrderTerms } from '@/hooks/order/use-orders';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describePriceLine } from '@/lib/order/order-words';

/** The order's own copy of its offering. */
export function AsBooked({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'booked' });
  return (
    <>
      <CardList>
        <ListRow
          leading={<OrderPicture order={order} />}
          title={order.title}
          subtitle={dotted(formatDateRange(order.startDate, order.endDate), describePriceLine(order))}
        />
      </CardList>
      <Notice icon="shield-checkmark" body={t('intro', { partner: order.partnerName })} />
      <Loaded query={useOrderTerms(order.id)} skeleton={<SkeletonText lines={8} />}>
        {(terms) => (
          <Column gap="xl">
            <OfferingFacts offering={{ ...order, ...terms }} />
            <Itinerary days={terms.facts.itinerary ?? []} />
            {order.category === 'hotel' && <HotelLocation offering={{ ...order, ...terms }} />}
            <Policy note={terms.policyNote} />
          </Column>
        )}
      </Loaded>
      <Button variant="link" label={t('today')} onPress={() => router.push(`/offerings/${order.offeringId}`)} />
    </>
  );
}
