import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { files, idempotencyKeys } from '@sesafar/database';
import { HOUR_MS, later, MINUTE_MS } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import { sweepScratchFolders } from '../../scratch-folder';
import type { Services } from '../../services';
import { discardFiles } from './attach-file';
import { removeBytes } from './stored-bytes';

const UNATTACHED_HOURS = 24;
const SWEPT_AT_ONCE = 1000;

function sweepUnattachedFiles({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    const abandoned = await tx
      .select({ key: files.key, ownerId: files.ownerId })
      .from(files)
      .where(and(isNull(files.purpose), lte(files.createdAt, later(tx.now, -UNATTACHED_HOURS * HOUR_MS))))
      .limit(SWEPT_AT_ONCE)
      // A locked one is being attached at this moment.
      .for('update', { skipLocked: true });
    if (abandoned.length === 0) return;
    const keys = abandoned.map(({ key }) => key);
    const owners = abandoned.map(({ ownerId }) => ownerId);
    await discardFiles(tx, keys);
    // An upload whose reply was lost may be sent again days later, and must not be answered with a file that is gone.
    const { userId, route, result } = idempotencyKeys;
    await tx
      .delete(idempotencyKeys)
      .where(and(inArray(userId, owners), eq(route, 'uploadFile'), inArray(sql`${result} ->> 'id'`, keys)));
  });
}

export const filesJobs: Job[] = [
  removeBytes,
  deadline(sweepUnattachedFiles, MINUTE_MS),
  deadline(sweepScratchFolders, HOUR_MS),
];
