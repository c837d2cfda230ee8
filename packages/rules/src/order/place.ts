import { documentProblems, sharedPassports } from '../document-gate';
import { DAY_MS, MAX_UNPAID_HOLDS, MAX_UNPAID_HOLDS_A_DAY, MAX_UNPAID_SEATS, SECOND_MS } from '../limits';
import { addEvent, move, type Deciding } from './change';
import {
  invalidInput,
  notNow,
  type Agreement,
  type CheckoutFacts,
  type OrderRefusal,
  type UnpaidOrder,
} from './command';
import { payFromWallet } from './pay';
import { isBuyer } from './permission';

/** A hold costs nothing, so these keep one account from taking a departure off sale. */
function whyNoHold(unpaid: UnpaidOrder[], seats: number, nowMs: number): OrderRefusal | undefined {
  const live = unpaid.filter(({ status, expiresAtMs }) => status === 'awaiting_payment' && expiresAtMs > nowMs);
  if (live.length >= MAX_UNPAID_HOLDS)
    return { code: 'too_many_holds', details: { limit: MAX_UNPAID_HOLDS, of: 'holds' } };
  if (live.reduce((sum, { quantity }) => sum + quantity, seats) > MAX_UNPAID_SEATS)
    return { code: 'too_many_holds', details: { limit: MAX_UNPAID_SEATS, of: 'seats' } };
  const oldestCounted = unpaid.at(-MAX_UNPAID_HOLDS_A_DAY);
  if (!oldestCounted) return undefined;
  const retryAfterSeconds = Math.ceil((oldestCounted.createdAtMs + DAY_MS - nowMs) / SECOND_MS);
  return { code: 'rate_limited', details: { retryAfterSeconds, reason: 'unpaid_holds' } };
}

/** Refuses in the documented order. */
function whyNotPlace({ order, now }: Deciding, facts: CheckoutFacts, agreed: Agreement): OrderRefusal | undefined {
  const { travellers, quantity, priceIdr, totalIdr, startDate, endDate } = order;
  const { termsVersion, seatsLeft } = facts;
  if (!facts.onSale) return { code: 'offering_unavailable' };
  if ((agreed.termsVersion ?? termsVersion) !== termsVersion)
    return { code: 'terms_changed', details: { termsVersion, priceIdr, startDate, endDate } };
  if (facts.misfit) return invalidInput(facts.misfit.field, facts.misfit.why);
  if (agreed.plan === 'deposit' && !order.depositIdr) return { code: 'deposit_unavailable' };
  if (order.unit === 'seat' && quantity < travellers.length)
    return invalidInput('quantity', 'Each traveller needs a seat');
  if (order.unit === 'person' && quantity !== travellers.length)
    return invalidInput('quantity', 'Must equal the number of travellers');
  if (seatsLeft < quantity) return { code: 'quota_full', details: { seatsLeft } };

  const problems = travellers.flatMap(({ person }) =>
    documentProblems(person, order, person.userId === order.bookerId),
  );
  if (problems.length === 0) problems.push(...sharedPassports(travellers.map(({ person }) => person)));
  if (problems.length > 0) return { code: 'document_missing', details: { problems } };
  if ((agreed.expectedTotalIdr ?? totalIdr) !== totalIdr)
    return { code: 'price_changed', details: { priceIdr, totalIdr } };

  const noHold = order.paymentMethod === 'gateway' && whyNoHold(facts.unpaid, quantity, now.getTime());
  if (noHold) return noHold;
  return order.unit === 'person' && facts.seatedIds.length > 0 ? { code: 'traveller_booked' } : undefined;
}

/** Makes a hold of a draft. With the wallet it also pays. */
export function place(change: Deciding, facts: CheckoutFacts, agreed: Agreement): OrderRefusal | undefined {
  const { status, requiredDocs, laterDocs, quantity, paymentMethod } = change.order;
  if (!isBuyer(change.by)) return { code: 'forbidden' };
  const refusal = status === 'draft' ? whyNotPlace(change, facts, agreed) : notNow({ status });
  if (refusal) return refusal;

  if (requiredDocs.length + laterDocs.length > 0 && agreed.sharesDetails !== false)
    addEvent(change, 'share_details', { data: { implied: !agreed.sharesDetails } });
  move(change, 'place');
  change.seats += quantity;
  return paymentMethod === 'wallet' ? payFromWallet(change, facts.walletIdr) : undefined;
}
