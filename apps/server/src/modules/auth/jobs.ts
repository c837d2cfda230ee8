import { lt } from 'drizzle-orm';
import { idempotencyKeys, rateLimits, sessions, signInCodes } from '@sesafar/database';
import { DAY_MS, HOUR_MS, later } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';
import { SESSION_IDLE_MS } from './sessions';

// An upload can wait in a phone's queue for days between its first try and its next.
const IDEMPOTENCY_KEY_MS = 7 * DAY_MS;

async function forgetWhatHasLapsed({ db }: Services): Promise<void> {
  const now = new Date();
  await db.delete(sessions).where(lt(sessions.usedAt, later(now, -SESSION_IDLE_MS)));
  await db.delete(signInCodes).where(lt(signInCodes.sentAt, later(now, -HOUR_MS)));
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, later(now, -IDEMPOTENCY_KEY_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

export const authJobs: Job[] = [deadline(forgetWhatHasLapsed, HOUR_MS)];
