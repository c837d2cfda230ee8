import { inArray, sql } from 'drizzle-orm';
import { officeFields } from '@sesafar/contract';
import { rosterEntries } from '@sesafar/database';
import { addDays, dayInRiyadh, HOUR_MS, ROSTER_KEPT_DAYS, tabStatuses } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { discardFiles } from '../files/attach-file';

const ERASED_AT_ONCE = 1000;

const blanks = {
  ...Object.fromEntries(officeFields.map((field) => [field, null])),
  ...{ name: '', familyId: null, rooms: {}, bus: null },
};

/**
 * A booked traveller's entry goes sooner if they never travel, or are removed from their account. A visa that was bought
 * as an order of its own stays the pilgrim's for as long as they keep the traveller.
 */
async function eraseSome(tx: Transaction): Promise<number> {
  const { rows } = await tx.execute<{ id: string; visaKey: string | null; keepsVisa: boolean | null }>(sql`
    select entry.id, visa_key as "visaKey",
      orders.category = 'visa' and orders.status = 'completed' and booked.state = 'going' and removed_at is null as "keepsVisa"
    from roster_entries entry join slots on slots.id = entry.slot_id
      left join orders on orders.id = entry.order_id
      left join order_travellers booked on booked.id = entry.id
      left join travellers on travellers.id = booked.traveller_id
    where (erased_at is null or visa_key is not null) and (removed_at is not null or erased_at is null and (
      slots.end_date <= ${addDays(dayInRiyadh(tx.now), -ROSTER_KEPT_DAYS)}
      or orders.status in ${tabStatuses.cancelled} or booked.state = 'withdrawn'))
    limit ${ERASED_AT_ONCE} for update of entry skip locked`);
  if (rows.length === 0) return 0;
  const among = (some: typeof rows) =>
    inArray(
      rosterEntries.id,
      some.map(({ id }) => id),
    );
  const losingVisa = rows.filter(({ keepsVisa }) => !keepsVisa);
  await tx
    .update(rosterEntries)
    .set({ ...blanks, erasedAt: tx.now })
    .where(among(rows));
  await tx.update(rosterEntries).set({ visaState: 'not_started', visaKey: null }).where(among(losingVisa));
  await discardFiles(
    tx,
    losingVisa.flatMap(({ visaKey }) => visaKey ?? []),
  );
  return rows.length;
}

async function eraseOldRosters({ transact }: Services): Promise<void> {
  while ((await transact(eraseSome)) === ERASED_AT_ONCE);
}

export const departuresJobs: Job[] = [deadline(eraseOldRosters, HOUR_MS)];
