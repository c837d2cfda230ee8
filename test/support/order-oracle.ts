/** The order rules as the specification gives them, written apart from the product's own, to say what must happen. */

export type Role = 'buyer' | 'partner' | 'admin' | 'stranger';
export type Step = 'accept' | 'reject' | 'start' | 'complete' | 'cancel';

export interface ExpectedBuyer {
  walletIdr: number;
}

export interface ExpectedOrder {
  buyer: ExpectedBuyer;
  quantity: number;
  plan: string;
  timeline: string[];
  placedAt: number;
  paidAt?: number;
  /** What is left of each payment, and the wallet that it came from. */
  payments: { keptIdr: number; wallet?: ExpectedBuyer }[];
  refundedIdr: number;
  feesIdr: number;
  creditsIdr: number;
  request?: string;
}

export const PRICE_IDR = 1_000_000;
export const DEPOSIT_IDR = 250_000;
const [HOUR, DAY] = [60, 24 * 60];
const [NOT_NOW, INVALID] = ['409 invalid_transition', '400 invalid_request'];
const ACTIVE = ['awaiting_payment', 'paid', 'confirmed', 'in_progress'];

const steps: Record<Step, { to: string; from: Partial<Record<Role, string[]>> }> = {
  accept: { to: 'confirmed', from: { partner: ['paid'], admin: ['paid'] } },
  reject: { to: 'rejected', from: { partner: ['paid'], admin: ['paid'] } },
  start: { to: 'in_progress', from: { partner: ['confirmed'], admin: ['confirmed'] } },
  complete: { to: 'completed', from: { partner: ['in_progress'], admin: ['in_progress'] } },
  cancel: { to: 'cancelled', from: { buyer: ['awaiting_payment', 'paid'], admin: ACTIVE } },
};

const statusOf = (order: ExpectedOrder) => order.timeline.at(-1)!;
const keptBy = (order: ExpectedOrder) => order.payments.reduce((sum, { keptIdr }) => sum + keptIdr, 0);

export function owedOn(order: ExpectedOrder) {
  const owedIdr = order.quantity * PRICE_IDR + order.feesIdr - order.creditsIdr - keptBy(order);
  return ACTIVE.includes(statusOf(order)) ? Math.max(0, owedIdr) : 0;
}

function refund(order: ExpectedOrder, amountIdr: number) {
  order.refundedIdr += amountIdr;
  for (const payment of order.payments.toReversed()) {
    const partIdr = Math.min(amountIdr, payment.keptIdr);
    payment.keptIdr -= partIdr;
    amountIdr -= partIdr;
    if (payment.wallet) payment.wallet.walletIdr += partIdr;
  }
}

/** Each method changes what is expected, and gives the outcome that the API must have. Time is in minutes. */
export function createOracle(quota: number) {
  const orders: ExpectedOrder[] = [];
  let [now, booked] = [0, 0];

  function pay(order: ExpectedOrder, by: string, askedIdr?: number, payer = order.buyer) {
    const [owedIdr, held] = [owedOn(order), statusOf(order) === 'awaiting_payment'];
    if (owedIdr === 0) return order.payments.length > 0 && !askedIdr ? 'ok' : NOT_NOW;
    const dueIdr = held && order.plan === 'deposit' ? order.quantity * DEPOSIT_IDR : owedIdr;
    const amountIdr = askedIdr ?? dueIdr;
    const isPart = !held && amountIdr >= 100_000 && amountIdr < owedIdr;
    if (!isPart && amountIdr !== dueIdr && amountIdr !== owedIdr) return INVALID;
    const wallet = by === 'wallet' ? payer : undefined;
    if (wallet && amountIdr > wallet.walletIdr) return '422 insufficient_balance';
    if (wallet) wallet.walletIdr -= amountIdr;
    order.payments.push({ keptIdr: amountIdr, wallet });
    order.paidAt ??= now;
    if (held) order.timeline.push('paid');
    return 'ok';
  }

  function endEarly(order: ExpectedOrder, status: string, refundIdr = keptBy(order)) {
    booked -= order.quantity;
    refund(order, refundIdr);
    order.timeline.push(status, ...(refundIdr > 0 ? ['refunded'] : []));
    if (order.request === 'open') order.request = 'approved';
    return 'ok';
  }

  return {
    orders,
    booked: () => booked,
    pay,

    book(buyer: ExpectedBuyer, quantity: number, by: string, plan: string) {
      const unpaid = orders.filter(
        (order) => order.buyer === buyer && order.payments.length === 0 && now - order.placedAt < DAY,
      );
      if (booked + quantity > quota) return '409 quota_full';
      if (by === 'gateway' && unpaid.filter((order) => statusOf(order) === 'awaiting_payment').length >= 3)
        return '409 too_many_holds';
      if (by === 'gateway' && unpaid.length >= 10) return '429 rate_limited';
      const money = { payments: [], refundedIdr: 0, feesIdr: 0, creditsIdr: 0 };
      const order = { buyer, quantity, plan, timeline: ['awaiting_payment'], placedAt: now, ...money };
      const outcome = by === 'wallet' ? pay(order, by) : 'ok';
      if (outcome !== 'ok') return outcome;
      orders.push(order);
      booked += quantity;
      return outcome;
    },

    step(order: ExpectedOrder, step: Step, role: Role, askedIdr?: number) {
      const [{ to, from }, status, keptIdr] = [steps[step], statusOf(order), keptBy(order)];
      if (!from[role]) return '403 forbidden';
      if (step === 'complete' && role === 'partner' && order.request === 'open') return '409 cancel_requested';
      if (!from[role].includes(status)) return order.timeline.includes(to) ? 'ok' : NOT_NOW;
      if (step === 'start' && owedOn(order) > 0) return '409 balance_due';
      if (step === 'cancel' || step === 'reject') {
        const refundIdr = status === 'awaiting_payment' ? 0 : (askedIdr ?? Math.max(0, keptIdr - order.feesIdr));
        return refundIdr > keptIdr || (status === 'paid' && refundIdr < keptIdr)
          ? INVALID
          : endEarly(order, to, refundIdr);
      }
      order.timeline.push(to);
      if (order.request === 'open' && step === 'complete') order.request = 'declined';
      return 'ok';
    },

    withdrawOne(order: ExpectedOrder, role: 'buyer' | 'admin', feeIdr: number) {
      const [status, keptIdr] = [statusOf(order), keptBy(order)];
      if (order.quantity === 1 && order.timeline.includes('cancelled')) return 'ok';
      if (status === 'awaiting_payment' || !steps.cancel.from[role]!.includes(status)) return NOT_NOW;
      const shareIdr = Math.floor(Math.max(0, keptIdr - order.feesIdr) / order.quantity);
      if (feeIdr > (status === 'paid' ? 0 : shareIdr)) return INVALID;
      if (order.quantity === 1) return endEarly(order, 'cancelled', shareIdr - feeIdr);
      [order.quantity, order.feesIdr, booked] = [order.quantity - 1, order.feesIdr + feeIdr, booked - 1];
      const neededIdr = Math.max(0, order.quantity * PRICE_IDR - order.creditsIdr) + order.feesIdr;
      refund(order, Math.max(keptIdr - neededIdr, status === 'paid' ? shareIdr : 0));
      return 'ok';
    },

    credit(order: ExpectedOrder, amountIdr: number) {
      if (amountIdr > keptBy(order)) return INVALID;
      order.creditsIdr += amountIdr;
      refund(order, amountIdr);
      if (statusOf(order) === 'cancelled') order.timeline.push('refunded');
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
        if (statusOf(order) === 'paid' && now - order.paidAt! >= 2 * DAY) endEarly(order, 'rejected');
      }
      return 'ok';
    },
  };
}
