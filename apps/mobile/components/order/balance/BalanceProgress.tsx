import type { Order } from '@sesafar/contract';
import { type CalendarDate, formatRupiah, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Tag, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDay } from '@/lib/dates';
import { isOverdue } from '@/lib/order/order-money';
import { describeWait } from '@/lib/order/order-words';

export function DueTag({ dueDate }: { dueDate: CalendarDate }): ReactElement {
  const { t } = useTranslation('orders');
  const nowMs = useServerNow(MINUTE_MS);
  return isOverdue(dueDate, nowMs) ? (
    <Tag tone="wrong" icon="alert-circle" label={t('overdue')} />
  ) : (
    <Tag tone="solid" label={describeWait(dueDate, nowMs) ?? t('today')} />
  );
}

function Figure({ amountIdr, children }: { amountIdr: number; children: string }): ReactElement {
  return (
    <Text variant="small">
      <Text variant="small" strong>
        {formatRupiah(amountIdr)}
      </Text>
      {` ${children}`}
    </Text>
  );
}

/** What is paid, what is left and by when, of an order that owes a balance. */
export function BalanceProgress({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('balance');
  const { paidIdr, balanceIdr } = order;
  const dueDate = order.balanceDueDate ?? order.startDate;
  const wholeIdr = paidIdr + balanceIdr;
  return (
    <Column gap="sm">
      <Figure amountIdr={paidIdr}>{t('paidOf', { whole: formatRupiah(wholeIdr) })}</Figure>
      <ProgressBar label={t('progress')} fraction={paidIdr / wholeIdr} />
      <Row wrap justify="between">
        <Figure amountIdr={balanceIdr}>{t('leftBy', { day: formatDay(dueDate) })}</Figure>
        <DueTag dueDate={dueDate} />
      </Row>
    </Column>
  );
}
