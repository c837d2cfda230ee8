import type { Order } from '@sesafar/contract';

type Traveller = Order['travellers'][number];

/** Some of its travellers can leave while the rest go on. */
export function canSplit({ unit, status, travellers }: Order): boolean {
  return unit === 'person' && travellers.length > 1 && status !== 'awaiting_payment';
}

export interface Leaving {
  leavers: Traveller[];
  /** Everyone leaves, which cancels the order. */
  whole: boolean;
  /** How much of the order's quantity goes with them. */
  units: number;
}

export function leavingOf(order: Order, tickedIds: readonly string[]): Leaving {
  const leavers = order.travellers.filter(({ id }) => tickedIds.includes(id));
  const whole = leavers.length === order.travellers.length;
  return { leavers, whole, units: whole ? order.quantity : leavers.length };
}

export function openRequestOn({ cancelRequest }: Order): Order['cancelRequest'] {
  return cancelRequest?.state === 'open' ? cancelRequest : null;
}

/** When a moved order stops cancelling with no fee, if that is still to come. */
export function freeCancelEnd({ freeCancelUntil }: Order, nowMs: number): string | undefined {
  return freeCancelUntil && nowMs < Date.parse(freeCancelUntil) ? freeCancelUntil : undefined;
}
