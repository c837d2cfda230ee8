import type { ReactNode } from 'react';
import { CardList, Column } from '@/components/ui';
import { useRefunds } from '@/hooks/order/use-refunds';
import { AccountNeeded } from './AccountNeeded';
import { RefundRow } from './RefundRow';

/** The money that has not gone back yet. A suspended account may see this much. */
export function OwedRefunds(): ReactNode {
  const owed = useRefunds().data?.items.filter(({ state }) => state !== 'sent');
  return owed?.map((refund) => (
    <Column key={refund.id} gap="sm">
      <CardList>
        <RefundRow refund={refund} />
      </CardList>
      <AccountNeeded refund={refund} />
    </Column>
  ));
}
