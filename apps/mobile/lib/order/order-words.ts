import type { Order } from '@sesafar/contract';
import {
  countDaysTaken,
  daysBetween,
  dueNowIdr,
  formatRupiah,
  isBuyer,
  type CalendarDate,
  type Identity,
} from '@sesafar/rules';
import { formatDate, formatDateRange, formatDay, formatMoment, formatTime } from '@/lib/dates';
import { dayOnDevice } from '@/lib/device-zone';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { endingRefunds, owesBalance } from './order-money';

const t = i18n.getFixedT(null, 'orders');
const progress = i18n.getFixedT(null, 'tracker', 'progress');

/** "today", "tomorrow" or "in 67 days". Nothing for a day that has passed. */
export function describeWait(date: CalendarDate, nowMs: number): string | undefined {
  const days = daysBetween(dayOnDevice(nowMs), date);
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

/** "Double room" or "3 nights", where the buyer had that to choose. */
export function describeChoice(order: Pick<Order, 'category' | 'room' | 'daily' | 'startDate' | 'endDate'>): string {
  const { category, room, daily } = order;
  const count = countDaysTaken(category, order);
  return dotted(
    room && t(`rooms.${room}`),
    category === 'hotel'
      ? count > 0 && i18n.t('nights', { ns: 'facts', count })
      : daily && count > 1 && i18n.t('days', { ns: 'facts', count }),
  );
}

export function statusName(order: Parameters<typeof owesBalance>[0]): string {
  return order.status === 'paid' && owesBalance(order) ? t('depositPaid') : t(`status.${order.status}`);
}

export function progressTitle(order: Order): string {
  const { status, category, refundInProgress } = order;
  if (status === 'in_progress') return i18n.t(`underWay.${category}`, { ns: 'tracker' });
  return refundInProgress && (status === 'cancelled' || status === 'rejected') ? t('next.refund') : statusName(order);
}

function whereTheRefundIs(order: Order): string {
  const refunds = endingRefunds(order);
  const amount = formatRupiah(order.refundedIdr);
  if (order.status === 'refunded') {
    const [way, other] = new Set(refunds.map(({ transferRef, method }) => (transferRef ? 'bank' : method)));
    const isWhole = refunds.reduce((sum, { amountIdr }) => sum + amountIdr, 0) === order.refundedIdr;
    return progress(way && !other && isWhole ? `refundedTo.${way}` : 'refunded', { amount });
  }
  const waiting = refunds.find(({ state }) => state === 'needs_account');
  if (waiting) return progress('refundWaits', { amount: formatRupiah(waiting.amountIdr) });
  if (order.refundInProgress) return progress('refunding', { amount });
  return progress(order.timeline.some((entry) => entry.status === 'paid') ? 'nothingOwed' : 'nothingPaid');
}

function whereTheMoneyIs(order: Order): string {
  const kept = order.paidIdr > 0 ? ` ${progress('feeKept', { amount: formatRupiah(order.paidIdr) })}` : '';
  return whereTheRefundIs(order) + kept;
}

/** What happens next, who must act and by when, or where the money is, in words for this viewer. */
export function describeProgress(order: Order, nowMs: number): string {
  const { status, relation, partnerName: partner } = order;
  const day = (date: CalendarDate): string => [formatDay(date), describeWait(date, nowMs)].filter(Boolean).join(', ');
  switch (status) {
    case 'awaiting_payment':
      if (nowMs >= Date.parse(order.expiresAt)) return progress('holdOver');
      if (!isBuyer(relation)) return progress('unpaid', { time: formatTime(order.expiresAt) });
      return progress(order.depositIdr ? 'payDeposit' : 'pay', {
        total: formatRupiah(dueNowIdr(order)),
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
