import { lte, sql } from 'drizzle-orm';
import { idList, listings, sqlStatement } from '@sesafar/database';
import type { Services } from '../../services';
import { todayInRiyadh } from './season-days';
import { isSeason, shownSlot, slotsAsked } from './slots-asked';

/** Sums up the slots of these listings. Lock them in an earlier statement, so that this one sees every seat that was sold. */
export const sumUpSlots = sqlStatement<{ ids: string[]; now: Date }>(({ ids, now }) => {
  const onSale = slotsAsked({ now });
  const { startDate, price, passing } = onSale;
  const midnight = sql`(${todayInRiyadh(now)} + 1)::timestamp at time zone interval '+03:00'`;
  return sql`
    update listings set
      (next_slot_id, next_date, next_price_idr) = ${shownSlot(onSale, 'next', sql`id, ${startDate}, ${price}`)},
      (cheapest_slot_id, cheapest_price_idr) = ${shownSlot(onSale, 'cheapest', sql`id, ${price}`)},
      (slot_count, lowest_price_idr, highest_price_idr, fresh_until) = (
        select count(*), min(${price}), max(${price}), min(case when ${isSeason} then ${midnight} else sales_close_at end)
        from ${passing})
    where offering_id = any(${idList(ids)})`;
});

const LISTINGS_AT_ONCE = 100;

/** Keeps the catalog quick. It is right without this, since a request reads the slots of any listing that is stale. */
export async function freshenListings({ transact }: Pick<Services, 'transact'>): Promise<void> {
  for (let count = LISTINGS_AT_ONCE; count === LISTINGS_AT_ONCE;) {
    count = await transact(async (tx) => {
      const stale = await tx
        .select({ id: listings.offeringId })
        .from(listings)
        .where(lte(listings.freshUntil, tx.now))
        .limit(LISTINGS_AT_ONCE)
        .for('no key update', { skipLocked: true });
      if (stale.length > 0) await sumUpSlots(tx, { ids: stale.map(({ id }) => id), now: tx.now });
      return stale.length;
    });
  }
}
