import type { Order } from '@sesafar/contract';
import type { ReactNode } from 'react';
import { useKeptVoucher, useOrdersWithKeptPapers } from '@/hooks/order/use-voucher';

function Keep({ order }: { order: Order }): null {
  useKeptVoucher(order);
  return null;
}

/** Saves the vouchers and files of any trip that is not over, unasked, whichever screen is open. It draws nothing. */
export function KeptVouchers(): ReactNode {
  return useOrdersWithKeptPapers().map((order) => <Keep key={order.id} order={order} />);
}
