import { lt, sql } from 'drizzle-orm';
import {
  endedTokens,
  idempotencyKeys,
  knownDevices,
  rateLimits,
  refreshTokens,
  sessions,
  signInCodes,
} from '@sesafar/database';
import { DAY_MS, HOUR_MS, later } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';
import { deviceMayHold } from './end-sessions';
import { SESSION_IDLE_MS } from './sessions';

// An upload can wait in a phone's queue for days between its first try and its next.
const IDEMPOTENCY_KEY_MS = 7 * DAY_MS;
// A phone can lie in a drawer long after its session ran out, and must still learn if that session is then ended.
const DEVICE_MEMORY_MS = 730 * DAY_MS;

async function forgetWhatHasLapsed({ db }: Services): Promise<void> {
  const now = new Date();
  const longAgo = later(now, -DEVICE_MEMORY_MS);
  await db.execute(sql`
    delete from ${refreshTokens} using ${sessions}
    where session_id = ${sessions.id} and ${lt(sessions.usedAt, later(now, -SESSION_IDLE_MS))} and not ${deviceMayHold}`);
  await db.delete(sessions).where(lt(sessions.usedAt, longAgo));
  await db.delete(endedTokens).where(lt(endedTokens.endedAt, longAgo));
  await db.delete(knownDevices).where(lt(knownDevices.usedAt, longAgo));
  await db.delete(signInCodes).where(lt(signInCodes.sentAt, later(now, -HOUR_MS)));
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, later(now, -IDEMPOTENCY_KEY_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

export const authJobs: Job[] = [deadline(forgetWhatHasLapsed, HOUR_MS)];
