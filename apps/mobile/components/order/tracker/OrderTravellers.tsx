import type { Order } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TravellerRow } from '@/components/order/orders/ManifestCard';
import { Quote } from '@/components/order/orders/Quote';
import { CardList, Loaded, Section, SkeletonRows } from '@/components/ui';
import { useManifest } from '@/hooks/order/use-orders';

/** One order's part of the manifest, for its partner. */
export function OrderTravellers({ order: { id, slotId, notes } }: { order: Order }): ReactElement {
  const { t } = useTranslation('partner', { keyPrefix: 'orders' });
  return (
    <Section
      title={t('travellers')}
      action={{ label: t('wholeManifest'), onPress: () => router.push(`/partner/departures/${slotId}`) }}
    >
      {notes ? <Quote from={t('request')} text={notes} /> : null}
      <Loaded query={useManifest({ id: slotId, orderId: id })} skeleton={<SkeletonRows count={1} />}>
        {({ items: [booked] }) => (
          <CardList>
            {booked?.travellers.map((traveller) => (
              <TravellerRow key={traveller.id} traveller={traveller} />
            ))}
          </CardList>
        )}
      </Loaded>
    </Section>
  );
}
