import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { CheckoutForm } from '@/components/order/checkout/CheckoutForm';
import { Loaded, SkeletonRows } from '@/components/ui';
import { useOffering } from '@/hooks/browse/use-catalog';

function Checkout({ offeringId }: { offeringId: string }): ReactElement {
  const { t } = useTranslation('checkout');
  return (
    <Loaded
      query={useOffering(offeringId)}
      page={{ title: t('title'), back: '/services' }}
      skeleton={<SkeletonRows picture />}
    >
      {(offering) => <CheckoutForm key={offering.id} offering={offering} />}
    </Loaded>
  );
}

export default function CheckoutScreen(): ReactElement {
  const { offeringId } = useLocalSearchParams<{ offeringId?: string }>();
  if (!offeringId) return <Redirect href="/services" />;
  return (
    <RequireBooker>
      <Checkout offeringId={offeringId} />
    </RequireBooker>
  );
}
