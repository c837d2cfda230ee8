import { eq, sql, type SQL } from 'drizzle-orm';
import { idList, offerings, partners, slots, sqlStatement, statement, type Args } from '@sesafar/database';
import { MAX_STAY_DAYS, type RoomSharing, type UnpaidOrder } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import { isOnSale } from '../catalog/on-sale';
import { notableDays } from '../catalog/season-days';
import { slotTermsId, termsVersion } from '../catalog/terms';
import { followersOf } from '../family/ties';
import { balanceOf } from '../ledger/wallets';
import { staffIdsOf } from '../people/company-accounts';
import type { UserRow } from '../people/users';
import { candidates, isChosenSlot, type Choice } from './party';

interface Wanted extends Choice {
  travellerIds: string[];
  startDate: string | undefined;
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
  const { partnerId, category, unit, title, daily, cancelFees, policyNote, photos } = offerings;
  const { priceIdr, roomUpgrades, depositIdr, balanceDueDays, requiredDocs, laterDocs, docsDueDays } = offerings;
  const { startDate, endDate, quota, booked, extraIdr } = slots;
  return db
    .select({
      bought: { partnerId, category, unit, title, daily, cancelFees },
      sold: { priceIdr, roomUpgrades, depositIdr, balanceDueDays, requiredDocs, laterDocs, docsDueDays },
      roomSharing: sql<RoomSharing | null>`${offerings.facts} ->> 'roomSharing'`,
      termsId: slotTermsId,
      policyNote,
      photos,
      partner: { userId: partners.userId, staffIds: staffIdsOf(partners.id), companyName: partners.companyName },
      commissionBp: sql<number>`coalesce(${partners.commissionBp}, (select settings.commission_bp from operator_settings settings), 0)`,
      slot: { startDate, endDate, quota, booked, extraIdr },
      days: notableDays(
        sql`day >= ${wanted.startDate}::date and day < ${wanted.startDate}::date + ${sql.raw(String(MAX_STAY_DAYS))}`,
      ),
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

export type Offer = Awaited<ReturnType<typeof selectOffer>>[number];

/** All that a checkout needs to know, under its locks, in one round trip. */
export async function readOffer(tx: Transaction, wanted: Wanted): Promise<Offer | undefined> {
  const [, [offer]] = await Promise.all([lockParty(tx, wanted), selectOffer(tx, wanted)]);
  return offer;
}
