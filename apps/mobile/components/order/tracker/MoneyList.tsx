import type { Order, Payment } from '@sesafar/contract';
import { formatRupiah, type PaymentState } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundRow } from '@/components/order/refunds/RefundRow';
import { ReceiptRow } from '@/components/order/vouchers/ReceiptRow';
import { CardList, ListRow, Section, type Signal, Tag } from '@/components/ui';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { appliedPayment, describeMethod } from '@/lib/order/order-money';

const tones: Record<PaymentState, Signal> = { open: 'waiting', failed: 'wrong', expired: 'neutral', succeeded: 'good' };

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'money' });
  const { state, method } = payment;
  return (
    <ListRow
      icon={method === 'wallet' ? 'wallet' : 'card'}
      title={formatRupiah(state === 'succeeded' ? payment.receivedIdr : payment.amountIdr)}
      subtitle={dotted(describeMethod(payment), formatMoment(payment.settledAt ?? payment.createdAt))}
      trailing={<Tag label={t(`paymentStates.${state}`)} tone={tones[state]} />}
    />
  );
}

/** Every attempt to pay and every refund, so that each rupiah can be followed. */
export function MoneyList({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracker', { keyPrefix: 'money' });
  if (order.payments.length === 0) return null;
  return (
    <Section title={t('title')}>
      <CardList>
        {order.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        {order.refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
        {appliedPayment(order) && <ReceiptRow order={order} />}
      </CardList>
    </Section>
  );
}
