import { invalidField, Refusal } from '@sesafar/contract';
import { newId } from '@sesafar/database';
import {
  decide,
  type Acting,
  type OrderCommand,
  type OrderRefusal,
  type PaymentRecord,
  type TravellerProblem,
} from '@sesafar/rules';
import { words } from '../../locales';
import type { Transaction } from '../../transaction';
import type { LockedOrder } from './load-order';
import { saveChange } from './save-change';

export const BY_SYSTEM: Acting = { by: 'system', byUserId: null };

/** For the pilgrim, or a family member who books or pays for them. */
export const asBuyer = (order: { userId: string }, byUserId: string): Acting & { by: 'pilgrim' | 'booker' } => ({
  by: byUserId === order.userId ? 'pilgrim' : 'booker',
  byUserId,
});

export const asPayer = (
  order: { userId: string },
  { payerId, linkId }: Pick<PaymentRecord, 'payerId' | 'linkId'>,
): Acting => (linkId && payerId !== order.userId ? { by: 'payer', byUserId: payerId } : asBuyer(order, payerId));

function describeProblem({ reason, type = 'other', validUntil }: TravellerProblem): string {
  if (reason === 'not_ready') return "A traveller's documents are not ready";
  if (reason === 'same_number') return 'Two travellers have one passport number';
  const name = words.en.documents.names[type];
  return reason === 'expires_too_soon' ? `${name} must be valid until ${validUntil}` : `${name} required`;
}

export function toError(refusal: OrderRefusal): Refusal {
  if (refusal.code === 'invalid_request') return invalidField(refusal.details.field, refusal.why);
  const problems = refusal.code === 'document_missing' && new Set(refusal.details.problems.map(describeProblem));
  return new Refusal(refusal.code, refusal.details, problems ? [...problems].join('. ') : undefined);
}

/** The one way in which an order is written. Gives it as it then stands: the very same object if nothing changed. */
export function commandOrder(tx: Transaction, order: LockedOrder, command: OrderCommand): LockedOrder {
  const decision = decide(order, command, tx.now, newId);
  if ('refusal' in decision) throw toError(decision.refusal);
  saveChange(tx, order, decision);
  return decision.order;
}
