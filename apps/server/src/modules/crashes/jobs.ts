import { lt } from 'drizzle-orm';
import { crashes } from '@sesafar/database';
import { DAY_MS, HOUR_MS, later } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';

const KEPT_MS = 30 * DAY_MS;

async function forgetOldCrashes({ db, clock }: Services): Promise<void> {
  await db.delete(crashes).where(lt(crashes.lastAt, later(clock.now(), -KEPT_MS)));
}

export const crashesJobs: Job[] = [deadline(forgetOldCrashes, HOUR_MS)];
