import type { Order, TimelineEntry } from '@sesafar/contract';
import { formatRupiah, isActive, type OrderStatus, orderSteps, slotIsWindow } from '@sesafar/rules';
import { formatDay, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { currentAccountId, useSession } from '@/stores/session';
import { describeMethod, firstPayment, owesBalance } from './order-money';

export interface TimelineStep {
  status: OrderStatus;
  name: string;
  state: 'done' | 'current' | 'stopped' | 'upcoming';
  when?: string;
  detail?: string;
  note?: { from: string; text: string };
}

const t = i18n.getFixedT(null, 'tracker', 'timeline');

export function actorName(order: Order, { by: actor, byName }: Pick<TimelineEntry, 'by' | 'byName'>): string {
  // Any admin may have acted, so an admin is never "you".
  if (actor === 'admin' || actor === 'system') return t('actors.team');
  // Within a company, and to admins, a clerk's act has the clerk's name.
  if (actor === 'partner' && byName) return `${byName} (${order.partnerName})`;
  if (actor === 'partner' && useSession.getState().user?.staff) return order.partnerName;
  if (actor === 'booker' ? order.bookerId === currentAccountId() : actor === order.relation) return t('actors.you');
  // A follower is given no payer's name but their own.
  if (actor === 'payer' && byName && order.relation === 'family') return t('actors.you');
  if (actor === 'partner') return order.partnerName;
  return actor === 'pilgrim' ? order.pilgrimName : byName || t(actor === 'payer' ? 'actors.payer' : 'actors.family');
}

function stepName({ depositIdr }: Order, status: OrderStatus): string {
  if (status === 'awaiting_payment') return t('awaitingPayment');
  return i18n.t(status === 'paid' && depositIdr ? 'depositPaid' : `status.${status}`, { ns: 'orders' });
}

/** A partner or a follower is shown no payments, and learns an amount only where it was the whole price. */
function describeFirstPayment(order: Order): string {
  const payment = firstPayment(order);
  const untouched = !order.depositIdr && !order.history.some(({ kind }) => kind === 'withdraw');
  const amountIdr = payment?.amountIdr ?? (untouched ? order.totalIdr : undefined);
  return dotted(
    amountIdr !== undefined && formatRupiah(amountIdr),
    describeMethod(payment ?? { method: order.paymentMethod, channel: null }),
  );
}

function describeEntry(order: Order, entry: TimelineEntry): string | undefined {
  const { status, by, reason, note } = entry;
  const actor = actorName(order, entry);
  if (status === 'awaiting_payment') return t('placedBy', { actor });
  if (status === 'paid') {
    const othersMayPay = order.bookerId !== order.userId || by === 'payer';
    return dotted(describeFirstPayment(order), othersMayPay && t('by', { actor }));
  }
  if (status === 'refunded') return formatRupiah(order.refundedIdr);
  if (reason) return t(`reasons.${reason}`);
  return dotted(
    status === 'in_progress' && t(`underWay.${order.category}`),
    !note && by !== 'system' && t('by', { actor }),
  );
}

function pastStep(order: Order, entry: TimelineEntry): TimelineStep {
  const { status, at, note } = entry;
  const reached = status === order.status && isActive(status) ? 'current' : 'done';
  return {
    status,
    name: stepName(order, status),
    state: status === 'cancelled' || status === 'rejected' ? 'stopped' : reached,
    when: formatMoment(at),
    detail: describeEntry(order, entry),
    note: note ? { from: t('noteFrom', { actor: actorName(order, entry) }), text: note } : undefined,
  };
}

function upcomingStep(order: Order, status: OrderStatus): TimelineStep {
  const window = slotIsWindow(order.category);
  const [start, end] = [formatDay(order.startDate), formatDay(order.endDate)];
  const expected: Partial<Record<OrderStatus, Partial<TimelineStep>>> = {
    paid: { when: t('due', { when: formatMoment(order.expiresAt) }) },
    confirmed: {
      when: order.answerBy ? t('due', { when: formatMoment(order.answerBy) }) : undefined,
      detail: t('willAnswer', { partner: order.partnerName }),
    },
    in_progress: {
      when: window ? undefined : t('from', { day: start }),
      detail: t(owesBalance(order) ? 'afterBalance' : `underWay.${order.category}`),
    },
    completed: { when: window ? t('due', { when: end }) : end },
  };
  return { status, name: stepName(order, status), state: 'upcoming', ...expected[status] };
}

function statusesToCome({ status, refundInProgress }: Order): OrderStatus[] {
  if (isActive(status)) return orderSteps.slice(orderSteps.indexOf(status) + 1);
  return refundInProgress ? ['refunded'] : [];
}

export function timelineSteps(order: Order): { past: TimelineStep[]; upcoming: TimelineStep[] } {
  return {
    past: order.timeline.map((entry) => pastStep(order, entry)),
    upcoming: statusesToCome(order).map((status) => upcomingStep(order, status)),
  };
}
