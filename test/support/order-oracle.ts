/** The order rules as the specification gives them, written apart from the product's own, to say what must happen. */

export type Role = 'buyer' | 'partner' | 'admin' | 'stranger';
export type Step = 'accept' | 'reject' | 'start' | 'complete' | 'cancel';

export interface ExpectedBuyer {
  walletIdr: number;
}

export interface ExpectedOrder {
  buyer: ExpectedBuyer;
  quantity: number;
  timeline: string[];
  placedAt: number;
  paid?: { at: number; by: string };
  refundedIdr: number;
  request?: string;
}

export const PRICE_IDR = 1_000_000;
const [HOUR, DAY] = [60, 24 * 60];
const NOT_NOW = '409 invalid_transition';

const steps: Record<Step, { to: string; from: Partial<Record<Role, string[]>> }> = {
  accept: { to: 'confirmed', from: { partner: ['paid'], admin: ['paid'] } },
  reject: { to: 'rejected', from: { partner: ['paid'], admin: ['paid'] } },
  start: { to: 'in_progress', from: { partner: ['confirmed'], admin: ['confirmed'] } },
  complete: { to: 'completed', from: { partner: ['in_progress'], admin: ['in_progress'] } },
  cancel: {
    to: 'cancelled',
    from: { buyer: ['awaiting_payment', 'paid'], admin: ['awaiting_payment', 'paid', 'confirmed', 'in_progress'] },
  },
};

const statusOf = (order: ExpectedOrder) => order.timeline.at(-1)!;

/** Each method changes what is expected, and gives the outcome that the API must have. Time is in minutes. */
export function createOracle(quota: number) {
  const orders: ExpectedOrder[] = [];
  let [now, booked] = [0, 0];

  function pay(order: ExpectedOrder, by: string) {
    if (order.paid) return 'ok';
    if (statusOf(order) !== 'awaiting_payment') return NOT_NOW;
    const debitIdr = by === 'wallet' ? order.quantity * PRICE_IDR : 0;
    if (debitIdr > order.buyer.walletIdr) return '422 insufficient_balance';
    order.buyer.walletIdr -= debitIdr;
    order.paid = { at: now, by };
    order.timeline.push('paid');
    return 'ok';
  }

  function endEarly(order: ExpectedOrder, status: string, refundIdr = order.quantity * PRICE_IDR) {
    booked -= order.quantity;
    order.refundedIdr = order.paid ? refundIdr : 0;
    order.timeline.push(status, ...(order.refundedIdr > 0 ? ['refunded'] : []));
    if (order.paid?.by === 'wallet') order.buyer.walletIdr += refundIdr;
  }

  return {
    orders,
    booked: () => booked,
    pay,

    book(buyer: ExpectedBuyer, quantity: number, by: string) {
      const unpaid = orders.filter((order) => order.buyer === buyer && !order.paid && now - order.placedAt < DAY);
      if (booked + quantity > quota) return '409 quota_full';
      if (by === 'gateway' && unpaid.filter((order) => statusOf(order) === 'awaiting_payment').length >= 3)
        return '409 too_many_holds';
      if (by === 'gateway' && unpaid.length >= 10) return '429 rate_limited';
      const order = { buyer, quantity, timeline: ['awaiting_payment'], placedAt: now, refundedIdr: 0 };
      const outcome = by === 'wallet' ? pay(order, by) : 'ok';
      if (outcome !== 'ok') return outcome;
      orders.push(order);
      booked += quantity;
      return outcome;
    },

    step(order: ExpectedOrder, step: Step, role: Role, refundIdr = order.quantity * PRICE_IDR) {
      const { to, from } = steps[step];
      if (!from[role]) return '403 forbidden';
      if (step === 'complete' && role === 'partner' && order.request === 'open') return '409 cancel_requested';
      if (!from[role].includes(statusOf(order))) return order.timeline.includes(to) ? 'ok' : NOT_NOW;
      const overIdr = order.paid ? refundIdr - order.quantity * PRICE_IDR : 0;
      if (overIdr > 0 || (overIdr < 0 && statusOf(order) === 'paid')) return '400 invalid_request';

      if (step === 'cancel' || step === 'reject') endEarly(order, to, refundIdr);
      else order.timeline.push(to);
      if (order.request === 'open' && step !== 'start') order.request = step === 'cancel' ? 'approved' : 'declined';
      return 'ok';
    },

    askToCancel(order: ExpectedOrder) {
      if (!['confirmed', 'in_progress'].includes(statusOf(order))) return NOT_NOW;
      order.request = 'open';
      return 'ok';
    },

    decline(order: ExpectedOrder) {
      if (order.request !== 'open') return '409 already_decided';
      order.request = 'declined';
      return 'ok';
    },

    wait(minutes: number) {
      now += minutes;
      for (const order of orders) {
        if (statusOf(order) === 'awaiting_payment' && now - order.placedAt >= HOUR) endEarly(order, 'cancelled');
        if (statusOf(order) === 'paid' && now - order.paid!.at >= 2 * DAY) endEarly(order, 'rejected');
      }
      return 'ok';
    },
  };
}
