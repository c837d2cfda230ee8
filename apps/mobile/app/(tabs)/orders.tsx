import { orderTabs } from '@sesafar/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/account/auth/RequireAccount';
import { GuestOrders } from '@/components/order/orders/GuestOrders';
import { OrderList } from '@/components/order/orders/OrderList';
import { useUser } from '@/hooks/use-session';

export default function OrdersScreen(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  if (!useUser()) return <GuestOrders />;
  return (
    <RequireAccount>
      <OrderList tab={orderTabs.find((name) => name === tab) ?? 'active'} />
    </RequireAccount>
  );
}
