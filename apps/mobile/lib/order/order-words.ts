import type { Order } from '@sesafar/contract';
import { formatRupiah, isBuyer, type CalendarDate, type Identity } from '@sesafar/rules';
import dayjs from 'dayjs';
import { formatDate, formatDateRange, formatDay, formatMoment, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { orderRefund } from './order-money';

const t = i18n.getFixedT(null, 'orders');
const progress = i18n.getFixedT(null, 'tracker', 'progress');

/** "today", "tomorrow" or "in 67 days". Nothing for a day that has passed. */
export function describeWait(date: CalendarDate, nowMs: number): string | undefined {
  const days = dayjs(date).diff(dayjs(nowMs).startOf('day'), 'day');
  return days > 1 ? t('inDays', { days }) : [t('today'), t('tomorrow')][days];
}

/** "2 travellers" or "3 rooms". */
export function describeQuantity({ unit, quantity: count }: Pick<Order, 'unit' | 'quantity'>): string {
  return unit === 'person' ? t('travellers', { count }) : i18n.t(`quantity.${unit}`, { ns: 'catalog', count });
}

/** Siti Aminah · Female · 17 Aug 1960 */
export function describeIdentity({ name, gender, birthDate }: Identity): string {
  return dotted(name, gender && i18n.t(`genders.${gender}`, { ns: 'traveller' }), birthDate && formatDate(birthDate));
}

/** 2 × Rp 31.900.000 */
export function describePriceLine({ quantity, priceIdr }: Pick<Order, 'quantity' | 'priceIdr'>): string {
  return `${quantity} × ${formatRupiah(priceIdr)}`;
}

export function progressTitle({ status, category, refundInProgress }: Order): string {
  if (status === 'in_progress') return i18n.t(`underWay.${category}`, { ns: 'tracker' });
  return refundInProgress ? t('next.refund') : t(`status.${status}`);
}

function whereTheMoneyIs(order: Order): string {
  const refund = orderRefund(order);
  const amount = formatRupiah(refund?.amountIdr ?? 0);
  if (order.status === 'refunded')
    return refund
      ? progress(`refundedTo.${refund.transferRef ? 'bank' : refund.method}`, { amount })
      : progress('refunded');
  if (refund?.state === 'needs_account') return progress('refundWaits', { amount });
  if (order.refundInProgress) return refund ? progress('refundingAmount', { amount }) : progress('refunding');
  return progress(order.timeline.some((entry) => entry.status === 'paid') ? 'nothingOwed' : 'nothingPaid');
}

/** What happens next, who must act and by when, or where the money is, in words for this viewer. */
export function describeProgress(order: Order, nowMs: number): string {
  const { status, relation, partnerName: partner } = order;
  const day = (date: CalendarDate): string => [formatDay(date), describeWait(date, nowMs)].filter(Boolean).join(', ');
  switch (status) {
    case 'awaiting_payment':
      if (nowMs >= Date.parse(order.expiresAt)) return progress('holdOver');
      return progress(isBuyer(relation) ? 'pay' : 'unpaid', {
        total: formatRupiah(order.totalIdr),
        time: formatTime(order.expiresAt),
      });
    case 'paid': {
      const when = order.answerBy ? formatMoment(order.answerBy) : '';
      if (relation === 'partner') return progress('answer', { when });
      return progress(isBuyer(relation) ? 'waitForAnswer' : 'answerDue', { partner, when });
    }
    case 'confirmed':
    case 'in_progress':
    case 'completed':
      if (relation === 'partner' || relation === 'admin')
        return dotted(formatDateRange(order.startDate, order.endDate), describeQuantity(order));
      return progress(`${status}.${order.category}`, { partner, start: day(order.startDate), end: day(order.endDate) });
    default:
      return whereTheMoneyIs(order);
  }
}
