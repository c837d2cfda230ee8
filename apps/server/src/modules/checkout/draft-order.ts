import { randomInt } from 'node:crypto';
import { hasAccess, Refusal, type Checkout } from '@sesafar/contract';
import { newId } from '@sesafar/database';
import {
  dayInRiyadh,
  depositOffer,
  documentsAtCheckout,
  formatOrderCode,
  HOLD_MINUTES,
  identityOf,
  later,
  MINUTE_MS,
  ORDER_CODE_LENGTH,
  orderTotalIdr,
  quotePrice,
  salesCloseAt,
  SPOKEN_ALPHABET,
  type CheckoutFacts,
  type OrderTraveller,
  type Quote,
} from '@sesafar/rules';
import { permit } from '../../http/records';
import type { Transaction } from '../../transaction';
import type { LockedOrder } from '../orders/load-order';
import { changeUser } from '../people/users';
import { readOffer, type Offer } from './read-offer';

function newOrderCode(): string {
  return formatOrderCode(
    Array.from({ length: ORDER_CODE_LENGTH }, () => SPOKEN_ALPHABET[randomInt(SPOKEN_ALPHABET.length)]).join(''),
  );
}

function seatParty({ bought, party }: Offer, orderId: string, { travellerIds, slotId }: Checkout): OrderTraveller[] {
  const seatSlotId = bought.unit === 'person' ? slotId : null;
  return travellerIds.map((travellerId, index) => {
    const person = party.find(({ id }) => id === travellerId);
    permit(person);
    return {
      id: newId(),
      orderId,
      position: index + 1,
      state: 'going',
      seatSlotId,
      travellerId,
      person,
      ...identityOf(person),
    };
  });
}

/** What does not fit is priced as the plain slot, so that `decide` can refuse in its own order. */
function priceCheckout(
  { bought, sold, roomSharing, slot, days }: Offer,
  checkout: Checkout,
): Quote & Pick<CheckoutFacts, 'misfit'> {
  const quote = quotePrice(
    { ...bought, ...sold, facts: { roomSharing } },
    { ...slot, days: days ?? undefined },
    checkout,
  );
  return 'why' in quote
    ? { ...slot, room: null, priceIdr: sold.priceIdr + slot.extraIdr, seatsLeft: 0, misfit: quote }
    : quote;
}

/** The order that a checkout asks for, and what `decide` checks it against. */
export async function draftOrder(
  tx: Transaction,
  bookerId: string,
  checkout: Checkout,
): Promise<{ draft: LockedOrder; facts: CheckoutFacts }> {
  const { offeringId, slotId, travellerIds, quantity, paymentMethod, notes, meeting, pilgrimId = bookerId } = checkout;
  const offer = await readOffer(tx, {
    bookerId,
    pilgrimId,
    offeringId,
    slotId,
    travellerIds,
    startDate: checkout.startDate,
    now: tx.now,
  });
  if (!offer?.termsId) throw new Refusal('offering_unavailable');
  const { bought, sold, termsId, termsVersion, booker, pilgrim, partner, followerIds, party, unpaid, walletIdr } =
    offer;
  if (!booker) throw new Refusal('not_found');
  permit(pilgrim && [booker, pilgrim].every((user) => hasAccess('booker', user) && user.status === 'active'));

  if (partner.staffIds.some((id) => id === bookerId || id === pilgrimId)) throw new Refusal('own_employer');

  const orderId = newId();
  const travellers = seatParty(offer, orderId, checkout);
  if (pilgrim.role === 'family') await changeUser(tx, pilgrimId, { role: 'pilgrim' });

  const today = dayInRiyadh(tx.now);
  const quote = priceCheckout(offer, checkout);
  const { startDate, endDate, room, priceIdr, seatsLeft, misfit } = quote;
  const deposit = checkout.plan === 'deposit' ? depositOffer(sold, quote, today) : undefined;
  const totalIdr = orderTotalIdr(priceIdr, quantity);
  const draft: LockedOrder = {
    id: orderId,
    ...bought,
    ...documentsAtCheckout(sold, startDate, today),
    code: newOrderCode(),
    status: 'draft',
    userId: pilgrimId,
    bookerId,
    offeringId,
    slotId,
    termsId,
    promisedTermsId: null,
    startDate,
    endDate,
    room,
    priceIdr,
    quantity,
    totalIdr,
    depositIdr: deposit?.depositIdr ?? null,
    balanceDueDate: deposit?.balanceDueDate ?? null,
    feesIdr: 0,
    creditsIdr: 0,
    balanceIdr: totalIdr,
    commissionBp: offer.commissionBp,
    meeting: meeting && Object.values(meeting).some(Boolean) ? meeting : null,
    paymentMethod,
    notes,
    partnerNote: '',
    createdAt: tx.now,
    expiresAt: later(tx.now, HOLD_MINUTES * MINUTE_MS),
    paidAt: null,
    answerBy: null,
    remindAt: null,
    chaseAt: null,
    freeCancelUntil: null,
    travellers,
    events: [],
    payments: [],
    refunds: [],
    links: [],
    cancelRequests: [],
    review: null,
    pilgrim,
    booker,
    partner,
    followerIds,
    offering: { photos: offer.photos },
    terms: { policyNote: offer.policyNote },
  };
  const seatedIds = party.filter(({ alreadyBooked }) => alreadyBooked).map(({ id }) => id);
  const onSale =
    offer.onSale && (misfit !== undefined || !bought.daily || salesCloseAt(bought.category, quote) > tx.now);
  return { draft, facts: { onSale, termsVersion, misfit, seatsLeft, seatedIds, unpaid, walletIdr } };
}
