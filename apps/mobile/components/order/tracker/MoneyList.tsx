import type { Order, Payment } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentLinks } from '@/components/order/balance/PaymentLinks';
import { RefundRow } from '@/components/order/refunds/RefundRow';
import { CardList, Section } from '@/components/ui';
import { PaymentRow } from './PaymentRow';

const SHOWN_AT_FIRST = 6;

const cameToNothing = ({ state }: Payment): boolean => state === 'failed' || state === 'expired';

/** Every attempt to pay, every link that is out and every refund, so that each rupiah can be followed. */
export function MoneyList({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracker');
  const [expanded, setExpanded] = useState(false);
  const { payments, refunds } = order;
  const payable = order.allowedActions.includes('pay');
  if (payments.length === 0 && !payable) return null;
  const whole = expanded || payments.length <= SHOWN_AT_FIRST;
  const shown = whole ? payments : payments.filter((each) => !cameToNothing(each)).slice(-SHOWN_AT_FIRST);
  return (
    <Section
      title={t('money.title')}
      action={whole ? undefined : { label: t('showAll', { count: payments.length }), onPress: () => setExpanded(true) }}
    >
      <CardList>
        {shown.map((payment) => (
          <PaymentRow key={payment.id} order={order} payment={payment} />
        ))}
        {refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
        {payable && <PaymentLinks order={order} />}
      </CardList>
    </Section>
  );
}
