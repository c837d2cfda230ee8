import type { Order } from '@sesafar/contract';
import type { ReactNode } from 'react';
import { useKeptVoucher } from '@/hooks/order/use-voucher';
import { useOrders } from '@/hooks/use-order-list';
import { useIsBooker } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-trips';
import { needsPapersOffline } from '@/lib/order/kept-vouchers';

function Keep({ order }: { order: Order }): null {
  useKeptVoucher(order);
  return null;
}

/** Saves the vouchers and files of any trip that is not over, unasked, whichever screen is open. It draws nothing. */
export function KeptVouchers(): ReactNode {
  const [books, today] = [useIsBooker(), useToday()];
  return [useOrders('active', books), useOrders('completed', books)]
    .flatMap(({ data }) => data?.items ?? [])
    .filter(
      (order, index, all) => needsPapersOffline(order, today) && all.findIndex(({ id }) => id === order.id) === index,
    )
    .map((order) => <Keep key={order.id} order={order} />);
}
