import { Refusal } from '@sesafar/contract';
import { args, salesEntries, statement } from '@sesafar/database';
import {
  answerDeadline,
  findTransition,
  HOLD_REMINDER_MINUTES,
  isActive,
  later,
  MINUTE_MS,
  salesCloseAt,
  type Actor,
  type Move,
  type OrderStatus,
} from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import { endAttempts } from '../payments/attempts';
import { refundOrder } from '../payments/refunds';
import { announce } from './announce';
import { answerCancelRequest } from './cancel-requests';
import { insertOrder, updateOrder, type OrderRow } from './order-rows';
import { releaseSeats, unseatTravellers } from './seats';

export interface Step {
  action: Move;
  by: Actor;
  byUserId?: string;
  note?: string;
  /** What a paid order that ends early gives back. All of it, unless an admin says otherwise. */
  refundIdr?: number;
}

const appendSale = statement((db) => db.insert(salesEntries).values(args('orderId', 'partnerId', 'at', 'amountIdr')));

async function recordSale(tx: Transaction, { id, partnerId }: OrderRow, amountIdr: number): Promise<void> {
  await appendSale(tx, { orderId: id, partnerId, at: tx.now, amountIdr });
}

function deadlinesIn(status: OrderStatus, order: OrderRow, now: Date): Partial<OrderRow> {
  if (status === 'awaiting_payment') return { remindAt: later(order.expiresAt, -HOLD_REMINDER_MINUTES * MINUTE_MS) };
  if (status !== 'paid') return { remindAt: null };
  const answerBy = answerDeadline(now, salesCloseAt(order.category, order));
  return { answerBy, remindAt: new Date((now.getTime() + answerBy.getTime()) / 2) };
}

/** The one way in which an order changes status. The caller holds its lock, unless it is a draft. */
export async function moveOrder(tx: Transaction, order: OrderRow, step: Step): Promise<OrderRow> {
  const { action, by, byUserId = null, note = '' } = step;
  const status = findTransition(order.status, action, by)?.to;
  if (!status) throw new Refusal('invalid_transition', { status: order.status });

  const moved = { ...order, status, ...deadlinesIn(status, order, tx.now) };
  await (order.status === 'draft' ? insertOrder : updateOrder)(tx, { ...moved, at: tx.now, by, byUserId, note });
  if (status === 'paid') await recordSale(tx, order, order.totalIdr);
  await announce(tx, moved, status, { by, note });

  if (order.status === 'awaiting_payment') await endAttempts(tx, order.id);
  if (!isActive(order.status) || isActive(status)) return moved;
  return wrapUp(tx, moved, order.status === 'awaiting_payment' ? 0 : (step.refundIdr ?? order.totalIdr));
}

async function wrapUp(tx: Transaction, order: OrderRow, refundIdr: number): Promise<OrderRow> {
  await unseatTravellers(tx, order);
  await answerCancelRequest(tx, order.id, order.status === 'completed' ? 'declined' : 'approved');
  if (order.status === 'completed') return order;

  const refund = refundIdr > 0 ? await refundOrder(tx, order, refundIdr) : undefined;
  if (refund) await recordSale(tx, order, -refund.amountIdr);
  const ended = refund?.state === 'sent' ? await moveOrder(tx, order, { action: 'refund', by: 'system' }) : order;
  await releaseSeats(tx, order);
  return ended;
}
