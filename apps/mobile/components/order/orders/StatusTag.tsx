import type { Order } from '@sesafar/contract';
import type { OrderStatus } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Signal, Tag } from '@/components/ui';
import { statusName } from '@/lib/order/order-words';

const tones: Record<OrderStatus, Signal> = {
  draft: 'neutral',
  awaiting_payment: 'waiting',
  paid: 'solid',
  confirmed: 'good',
  in_progress: 'good',
  completed: 'good',
  cancelled: 'wrong',
  rejected: 'wrong',
  refunded: 'neutral',
};

export function StatusTag({ order }: { order: Pick<Order, 'status'> & { balanceIdr?: number } }): ReactElement {
  // Draws it again when the language changes.
  useTranslation();
  return <Tag label={statusName(order)} tone={tones[order.status]} />;
}
