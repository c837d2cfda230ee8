import type { Order } from '@sesafar/contract';
import { hasVoucher, isBuyer } from '@sesafar/rules';
import type { ReactNode } from 'react';
import { useKeptVoucher } from '@/hooks/order/use-voucher';
import { useOrders } from '@/hooks/use-order-list';
import { useIsBooker } from '@/hooks/use-session';

function Keep({ order }: { order: Order }): null {
  useKeptVoucher(order);
  return null;
}

/** Saves the voucher of every active order unasked, whichever screen is open. It draws nothing. */
export function KeptVouchers(): ReactNode {
  const orders = useOrders('active', useIsBooker()).data?.items;
  return orders
    ?.filter((order) => hasVoucher(order) && isBuyer(order.relation))
    .map((order) => <Keep key={order.id} order={order} />);
}
