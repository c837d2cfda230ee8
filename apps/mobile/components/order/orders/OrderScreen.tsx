import type { Order } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { PayerReceipts } from '@/components/order/vouchers/PayerReceipts';
import { Card, Loaded, Page, type PageProps, Skeleton, SkeletonText } from '@/components/ui';
import { useOrder } from '@/hooks/order/use-orders';
import { useReceiptInstead } from '@/hooks/order/use-refunds';

interface OrderScreenProps {
  /** Shown until the order has loaded. */
  page: PageProps;
  skeleton?: ReactNode;
  children: (order: Order) => ReactNode;
}

const framedCard = (
  <Card padding="lg" gap="lg">
    <Skeleton height={sizes.hero} />
    <SkeletonText lines={6} />
  </Card>
);

function LinkedOrder({ skeleton = framedCard, ...rest }: OrderScreenProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const receipt = useReceiptInstead(id, query.error);
  if (receipt)
    return (
      <Page {...rest.page} width="reading" worksOffline>
        <PayerReceipts receipts={[receipt]} />
      </Page>
    );
  return <Loaded query={query} skeleton={skeleton} {...rest} />;
}

/** A screen about the order that its link names. */
export function OrderScreen(props: OrderScreenProps): ReactElement {
  return (
    <RequireAccount>
      <LinkedOrder {...props} />
    </RequireAccount>
  );
}
