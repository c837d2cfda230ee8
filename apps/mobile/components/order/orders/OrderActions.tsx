import type { Order } from '@sesafar/contract';
import { type OrderAction } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '@/components/ui';
import { CancelButton } from '@/components/order/cancelling/CancelButton';
import { PayButton } from './PayButton';
import { ReviewButton } from './ReviewButton';
import { StepButton } from './StepButton';

const steps = ['reject', 'accept', 'start', 'complete'] as const;

/** A button for each action that the server allows this viewer, with the one that moves the order on last. */
export function OrderActions({ order, children }: { order: Order; children?: ReactNode }): ReactElement {
  const allows = (action: OrderAction): boolean => order.allowedActions.includes(action);

  return (
    // The key keeps a note typed for one order out of the next.
    <Row key={order.id} wrap gap="md">
      <CancelButton order={order} />
      {children}
      {steps.filter(allows).map((step) => (
        <StepButton key={step} order={order} step={step} />
      ))}
      {allows('review') && <ReviewButton order={order} />}
      {allows('pay') && <PayButton order={order} />}
    </Row>
  );
}
