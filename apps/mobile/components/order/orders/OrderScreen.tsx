import type { Order } from '@sesafar/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { ResultSkeleton } from '@/components/order/payment/ResultCard';
import { PayerReceipts } from '@/components/order/vouchers/PayerReceipts';
import { Loaded, Page, type PageProps } from '@/components/ui';
import { useOrder } from '@/hooks/order/use-orders';
import { useReceiptsInstead } from '@/hooks/order/use-refunds';

interface OrderScreenProps {
  /** Shown until the order has loaded. */
  page: PageProps;
  skeleton?: ReactNode;
  children: (order: Order) => ReactNode;
}

function LinkedOrder({ skeleton = <ResultSkeleton />, ...rest }: OrderScreenProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const receipts = useReceiptsInstead(id, query.error);
  if (receipts.length > 0)
    return (
      <Page {...rest.page} width="reading" worksOffline>
        <PayerReceipts receipts={receipts} />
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
