import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferingPage } from '@/components/browse/offering/OfferingPage';
import { OfferingSkeleton } from '@/components/browse/offering/OfferingSkeleton';
import { Loaded } from '@/components/ui';
import { useOffering } from '@/hooks/browse/use-catalog';

export default function OfferingScreen(): ReactElement {
  const { t } = useTranslation('offering');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded
      query={useOffering(id)}
      page={{ title: t('title'), back: '/services', width: 'wide' }}
      skeleton={<OfferingSkeleton />}
    >
      {(offering) => <OfferingPage key={id} offering={offering} />}
    </Loaded>
  );
}
