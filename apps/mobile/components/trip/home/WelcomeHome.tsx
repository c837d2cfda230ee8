import { isService } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewButton } from '@/components/order/orders/ReviewButton';
import { Banner, Button, Column, Row, Text } from '@/components/ui';
import { useOrder } from '@/hooks/order/use-orders';
import { type ShownTrip, tripLink } from '@/lib/shown-trip';

function Review({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('home');
  const order = useOrder(orderId).data;
  return (
    order?.allowedActions.includes('review') && (
      <Column gap="sm">
        <Text variant="label">{t('back.howWas', { title: order.title })}</Text>
        <Row>
          <ReviewButton order={order} />
        </Row>
      </Column>
    )
  );
}

/** Asks for one review at a time, the package's first. */
export function WelcomeHome({ trip }: { trip: ShownTrip }): ReactElement {
  const { t } = useTranslation('home');
  const unreviewed = trip.orders.filter(
    (order) => isService(order) && order.status === 'completed' && !order.reviewed && order.relation !== 'family',
  );
  const next = unreviewed.find(({ category }) => category === 'package') ?? unreviewed[0];
  return (
    <Banner icon="home" title={trip.travels ? t('back.title') : t('back.theirs', trip.focus)} body={t('back.wish')}>
      {next && <Review key={next.id} orderId={next.id} />}
      <Row>
        <Button variant="link" label={t('back.lookBack')} onPress={() => router.push(tripLink(trip))} />
      </Row>
    </Banner>
  );
}
