import { lte, sql } from 'drizzle-orm';
import { companionGroups, leaderInvitations } from '@sesafar/database';
import { addDays, dayInRiyadh, HOUR_MS, IN_TOUCH_DAYS } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';

/** A departure's group ends two weeks after the trip, and its leader's sight of the roster with it. */
async function endPastGroups({ db, clock }: Services): Promise<void> {
  const lastDay = addDays(dayInRiyadh(clock.now()), -IN_TOUCH_DAYS);
  await db
    .delete(companionGroups)
    .where(sql`slot_id is not null and (select end_date from slots where slots.id = slot_id) < ${lastDay}`);
  await db.delete(leaderInvitations).where(lte(leaderInvitations.expiresAt, clock.now()));
}

export const groupsJobs: Job[] = [deadline(endPastGroups, HOUR_MS)];
