import { orderTabs } from '@sesafar/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/auth/RequireAccount';
import { OrderList } from '@/components/orders/OrderList';

export default function OrdersScreen(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return (
    <RequireAccount>
      <OrderList tab={orderTabs.find((name) => name === tab) ?? 'active'} />
    </RequireAccount>
  );
}
