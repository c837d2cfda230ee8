import type { Order } from '@sesafar/contract';
import { formatRupiah, paidForIdr } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, FactRow, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import type { Leaving } from '@/lib/order/leaving';
import { describeFee, describeRefundWay } from '@/lib/order/quote-words';
import { serverNow } from '@/lib/server-clock';

interface QuoteCardProps {
  order: Order;
  leaving: Leaving;
  feeIdr: number;
  refundIdr: number;
}

/** From what was paid for the leavers down to what comes back, so that the sum can be followed. */
export function QuoteCard({
  order,
  leaving: { leavers, whole, units },
  feeIdr,
  refundIdr,
}: QuoteCardProps): ReactElement {
  const { t } = useTranslation('moves', { keyPrefix: 'quote' });
  const user = useUser();
  const paidIdr = paidForIdr(order, units);
  const carriedIdr = paidIdr - feeIdr - refundIdr;
  const leftIdr = order.balanceIdr - order.priceIdr * units + feeIdr + refundIdr;
  return (
    <CardList variant="pale" aria-live="polite">
      <FactRow
        label={whole ? t('paid') : t('paidFor', { count: units, name: leavers[0]?.name })}
        value={formatRupiah(paidIdr)}
      />
      <FactRow
        label={describeFee(order, units, feeIdr, serverNow())}
        value={feeIdr > 0 ? formatRupiah(-feeIdr) : t('free')}
      />
      {carriedIdr > 0 && <FactRow label={t('carried')} value={formatRupiah(-carriedIdr)} />}
      <FactRow label={t('comesBack')} value={<Text variant="amount">{formatRupiah(refundIdr)}</Text>} />
      {refundIdr > 0 && <FactRow label={t('goesTo')} value={describeRefundWay(order, user)} />}
      {!whole && leftIdr > 0 && <FactRow label={t('left')} value={formatRupiah(leftIdr)} />}
    </CardList>
  );
}
