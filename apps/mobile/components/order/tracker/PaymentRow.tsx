import type { Order, Payment } from '@sesafar/contract';
import { formatRupiah, type PaymentState } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptRow } from '@/components/order/vouchers/ReceiptRow';
import { ListRow, type Signal, Tag } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { formatDay, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeMethod, firstPayment } from '@/lib/order/order-money';

const tones: Record<PaymentState, Signal> = { open: 'waiting', failed: 'wrong', expired: 'neutral', succeeded: 'good' };

export function PaymentStateTag({ state }: { state: PaymentState }): ReactElement {
  const { t } = useTranslation('tracker');
  return <Tag label={t(`money.paymentStates.${state}`)} tone={tones[state]} />;
}

/** A row of a `CardList`. One that paid for the order gives its receipt. */
export function PaymentRow({ order, payment }: { order: Order; payment: Payment }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'money' });
  const { id, state, applied, payerId, payerName = '', linkId } = payment;
  const name = useUser()?.id === payerId ? t('you') : payerName;
  const title = formatRupiah(state === 'succeeded' ? payment.receivedIdr : payment.amountIdr);
  const subtitle = dotted(
    order.depositIdr !== null && payment === firstPayment(order) && t('deposit'),
    linkId && name ? t('byLink', { name }) : name,
    describeMethod(payment),
    (applied ? formatDay : formatMoment)(payment.settledAt ?? payment.createdAt),
  );
  if (!applied) return <ListRow icon="card" {...{ title, subtitle }} trailing={<PaymentStateTag state={state} />} />;
  const place = order.payments.filter((each) => each.applied).indexOf(payment) + 1;
  return (
    <ReceiptRow
      icon="checkmark"
      {...{ title, subtitle }}
      aria-label={t('receiptOf', { amount: title, details: subtitle })}
      paymentId={id}
      name={place > 1 ? `${order.code} ${place}` : order.code}
    />
  );
}
