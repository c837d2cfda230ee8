import { type Order, type OrderTerms } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isActive } from '@sesafar/rules';
import { HotelLocation } from '@/components/browse/offering/HotelLocation';
import { Itinerary } from '@/components/browse/offering/Itinerary';
import { OfferingFacts } from '@/components/browse/offering/OfferingFacts';
import { Policy } from '@/components/browse/offering/Policy';
import { BeforeAndNow } from '@/components/order/orders/BeforeAndNow';
import { OrderPicture } from '@/components/order/orders/OrderPicture';
import { Button, Card, CardList, Column, ListRow, Loaded, Notice, Section, SkeletonText } from '@/components/ui';
import { useOrderTerms } from '@/hooks/order/use-orders';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeChoice, describePriceLine } from '@/lib/order/order-words';
import { factChanges } from '@/lib/order/term-changes';

function Revisions({ order, terms }: { order: Order; terms: OrderTerms }): ReactElement | null {
  const { t } = useTranslation('tracker', { keyPrefix: 'booked' });
  const changes = terms.promisedFacts ? factChanges({ ...order, ...terms }, terms.promisedFacts) : [];
  if (changes.length === 0) return null;
  return (
    <Section title={t('revised')} hint={order.history.filter(({ kind }) => kind === 'revise_terms').at(-1)?.note}>
      <Card variant="outlined" gap="none">
        {changes.map((change) => (
          <BeforeAndNow key={change.label} promised {...change} />
        ))}
      </Card>
    </Section>
  );
}

/** The order's own copy of its offering. */
export function AsBooked({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'booked' });
  return (
    <>
      <CardList>
        <ListRow
          leading={<OrderPicture order={order} />}
          title={order.title}
          subtitle={`${dotted(formatDateRange(order.startDate, order.endDate), describeChoice(order))}\n${describePriceLine(order)}`}
        />
      </CardList>
      <Notice icon="shield-checkmark" body={t('intro', { partner: order.partnerName })} />
      <Loaded query={useOrderTerms(order.id)} skeleton={<SkeletonText lines={8} />}>
        {(terms) => (
          <Column gap="xl">
            <Revisions order={order} terms={terms} />
            <OfferingFacts
              offering={{
                ...order,
                ...terms,
                facts: { ...terms.facts, roomSharing: order.room ?? terms.facts.roomSharing },
              }}
            />
            <Itinerary days={terms.facts.itinerary ?? []} />
            {order.category === 'hotel' && <HotelLocation offering={{ ...order, ...terms }} />}
            <Policy
              note={terms.policyNote}
              tiers={order.cancelFees}
              startDate={isActive(order.status) ? order.startDate : undefined}
            />
          </Column>
        )}
      </Loaded>
      <Button variant="link" label={t('today')} onPress={() => router.push(`/offerings/${order.offeringId}`)} />
    </>
  );
}
