import type { Order } from '@sesafar/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BeforeAndNow } from '@/components/order/orders/BeforeAndNow';
import { Card, ConfirmButton, Notice } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { describeIdentity } from '@/lib/order/order-words';

/** Each traveller who is no longer who was booked. The partner or an admin accepts the change here. */
export function TravellerChanges({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('tracker', { keyPrefix: 'change' });
  const accept = useOrderChange('acceptTravellerChange');
  const decides = order.relation === 'partner' || order.relation === 'admin';
  return order.travellers.map(({ id: travellerId, change }) => {
    if (!change) return null;
    const now = describeIdentity(change.now);
    return (
      // A further change closes the question that was asked about this one.
      <Card key={travellerId + now} variant="outlined">
        <Notice
          flat
          tone="waiting"
          title={t('title')}
          body={t(decides ? 'toAccept' : 'waiting', { partner: order.partnerName })}
        />
        <BeforeAndNow before={[describeIdentity(change.booked)]} now={[now]} />
        {decides && (
          <ConfirmButton
            grow={false}
            action={t('accept')}
            title={t('confirm', { name: change.now.name })}
            body={t('effect')}
            done={t('done')}
            onConfirm={() => accept.mutateAsync({ id: order.id, travellerId, seen: change.now })}
          />
        )}
      </Card>
    );
  });
}
