import { and, isNull, lte } from 'drizzle-orm';
import { files } from '@sesafar/database';
import { HOUR_MS, later, MINUTE_MS } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';
import { discardFiles } from './attach-file';
import { removeBytes } from './stored-bytes';

const UNATTACHED_HOURS = 24;
const SWEPT_AT_ONCE = 1000;

function sweepUnattachedFiles({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    const abandoned = await tx
      .select({ key: files.key })
      .from(files)
      .where(and(isNull(files.purpose), lte(files.createdAt, later(tx.now, -UNATTACHED_HOURS * HOUR_MS))))
      .limit(SWEPT_AT_ONCE)
      // A locked one is being attached at this moment.
      .for('update', { skipLocked: true });
    await discardFiles(
      tx,
      abandoned.map(({ key }) => key),
    );
  });
}

export const filesJobs: Job[] = [removeBytes, deadline(sweepUnattachedFiles, MINUTE_MS)];
