import { randomInt } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import { hasAccess, Refusal, type Checkout } from '@sesafar/contract';
import { idList, newId, offerings, partners, slots, sqlStatement, statement, type Args } from '@sesafar/database';
import {
  formatOrderCode,
  HOLD_MINUTES,
  identityOf,
  later,
  MINUTE_MS,
  ORDER_CODE_LENGTH,
  orderTotalIdr,
  seatsLeft,
  SPOKEN_ALPHABET,
  type CheckoutFacts,
  type UnpaidOrder,
} from '@sesafar/rules';
import { permit } from '../../http/records';
import type { Transaction } from '../../transaction';
import { isOnSale } from '../catalog/on-sale';
import { termsVersion } from '../catalog/terms';
import { followersOf } from '../family/ties';
import { balanceOf } from '../ledger/wallets';
import type { LockedOrder } from '../orders/load-order';
import { changeUser, type UserRow } from '../people/users';
import { candidates, isChosenSlot, type Choice } from './party';

interface Wanted extends Choice {
  travellerIds: string[];
  now: Date;
}

type Account = Pick<UserRow, 'name' | 'role' | 'status'>;

/**
 * Keeps both accounts from closing or turning partner, and the travellers' documents from going between the gate and the
 * commit. Spouses may book for each other at once, hence the sort.
 */
const lockParty = sqlStatement<Wanted>(
  ({ bookerId, pilgrimId, travellerIds }) => sql`
    select array(select 1 from users where id in (${bookerId}, ${pilgrimId}) order by id for no key update)
      || array(select 1 from travellers where id = any(${idList(travellerIds)}) order by id for share) is null`,
);

const accountOf = (id: SQL): SQL<Account | null> =>
  sql`(select json_build_object('name', name, 'role', role, 'status', status) from users where id = ${id} and deleted_at is null)`;

const unpaidOrders = ({ bookerId, now }: Args<Wanted>): SQL<UnpaidOrder[]> => sql`(
  select coalesce(json_agg(unpaid), '[]') from (
    select status, quantity, extract(epoch from created_at) * 1000 as "createdAtMs", extract(epoch from expires_at) * 1000 as "expiresAtMs"
    from orders where booker_id = ${bookerId} and paid_at is null and created_at > ${now}::timestamptz - interval '1 day' order by created_at
  ) as unpaid)`;

const selectOffer = statement((db, wanted: Args<Wanted>) => {
  const { partnerId, category, unit, title, priceIdr, requiredDocs, termsId, policyNote, photos } = offerings;
  const { startDate, endDate, quota, booked } = slots;
  return db
    .select({
      bought: { partnerId, category, unit, title, priceIdr, requiredDocs, startDate, endDate },
      termsId,
      policyNote,
      photos,
      partner: { userId: partners.userId, companyName: partners.companyName },
      slot: { quota, booked },
      onSale: isOnSale(wanted.now),
      termsVersion,
      booker: accountOf(wanted.bookerId),
      pilgrim: accountOf(wanted.pilgrimId),
      followerIds: sql<string[]>`array(${followersOf(wanted.pilgrimId)})::text[]`,
      party: candidates(wanted, idList(wanted.travellerIds)),
      unpaid: unpaidOrders(wanted),
      walletIdr: balanceOf(wanted.bookerId),
    })
    .from(slots)
    .innerJoin(offerings, eq(offerings.id, slots.offeringId))
    .innerJoin(partners, eq(partners.id, offerings.partnerId))
    .where(isChosenSlot(wanted));
});

function newOrderCode(): string {
  return formatOrderCode(
    Array.from({ length: ORDER_CODE_LENGTH }, () => SPOKEN_ALPHABET[randomInt(SPOKEN_ALPHABET.length)]).join(''),
  );
}

/** The order that a checkout asks for, and what `decide` checks it against, in one round trip. */
export async function draftOrder(
  tx: Transaction,
  bookerId: string,
  { offeringId, slotId, travellerIds, quantity, paymentMethod, notes, pilgrimId = bookerId }: Checkout,
): Promise<{ draft: LockedOrder; facts: CheckoutFacts }> {
  const wanted = { bookerId, pilgrimId, offeringId, slotId, travellerIds, now: tx.now };
  const [, [offer]] = await Promise.all([lockParty(tx, wanted), selectOffer(tx, wanted)]);
  if (!offer?.termsId) throw new Refusal('offering_unavailable');
  const { bought, termsId, booker, pilgrim, partner, followerIds, party, onSale, unpaid, walletIdr } = offer;
  if (!booker) throw new Refusal('not_found');
  permit(pilgrim && [booker, pilgrim].every((user) => hasAccess('booker', user) && user.status === 'active'));

  const orderId = newId();
  const travellers = travellerIds.map((travellerId, index) => {
    const person = party.find(({ id }) => id === travellerId);
    permit(person);
    const seatSlotId = bought.unit === 'person' ? slotId : null;
    return {
      id: newId(),
      orderId,
      position: index + 1,
      state: 'going' as const,
      seatSlotId,
      travellerId,
      person,
      ...identityOf(person),
    };
  });
  if (pilgrim.role === 'family') await changeUser(tx, pilgrimId, { role: 'pilgrim' });

  const draft: LockedOrder = {
    id: orderId,
    ...bought,
    code: newOrderCode(),
    status: 'draft',
    userId: pilgrimId,
    bookerId,
    offeringId,
    slotId,
    termsId,
    quantity,
    totalIdr: orderTotalIdr(bought.priceIdr, quantity),
    paymentMethod,
    notes,
    partnerNote: '',
    createdAt: tx.now,
    expiresAt: later(tx.now, HOLD_MINUTES * MINUTE_MS),
    paidAt: null,
    answerBy: null,
    remindAt: null,
    travellers,
    events: [],
    payments: [],
    refunds: [],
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
  return {
    draft,
    facts: { onSale, termsVersion: offer.termsVersion, seatsLeft: seatsLeft(offer.slot), seatedIds, unpaid, walletIdr },
  };
}
