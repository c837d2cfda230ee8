import type { Order } from '@sesafar/contract';
import type { OrderStatus } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Signal, Tag } from '@/components/ui';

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

export function StatusTag({ order: { status } }: { order: Pick<Order, 'status'> }): ReactElement {
  const { t } = useTranslation('orders');
  return <Tag label={t(`status.${status}`)} tone={tones[status]} />;
}
