import { and, asc, eq, gt, isNull, sql } from 'drizzle-orm';
import { broadcasts, users } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import { markStale, markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import { inAudience, targetFor } from './audience';

/** Each open app fetches what it is told of, so the pace spares the server that rush as well as the writing. */
export const RECIPIENTS_A_SECOND = 500;

/** The notifications and the record of how far they got commit together, so a crash can neither skip nor repeat anyone. */
function sendNextBatch({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    const [broadcast] = await tx
      .select()
      .from(broadcasts)
      .where(isNull(broadcasts.finishedAt))
      // A warning to the few who are travelling must not wait behind a greeting to everyone.
      .orderBy(sql`${broadcasts.recipientCount} - ${broadcasts.sentCount}`, asc(broadcasts.id))
      .limit(1)
      .for('no key update', { skipLocked: true });
    if (!broadcast) return;

    const { id, title, body, target, createdAt, lastUserId, sentCount } = broadcast;
    const unreached = and(inAudience(broadcast, createdAt), lastUserId ? gt(users.id, lastUserId) : undefined);
    const { rows } = await tx.execute<{ userId: string }>(sql`
      insert into notifications (user_id, title, body, target, created_at)
      select id, ${title}, ${body}, ${targetFor(target)}, ${tx.now} from users where ${unreached} order by id limit ${RECIPIENTS_A_SECOND}
      returning user_id as "userId"`);
    const reached = rows.map(({ userId }) => userId).sort();

    await tx
      .update(broadcasts)
      .set({
        lastUserId: reached.at(-1),
        sentCount: sentCount + reached.length,
        finishedAt: reached.length < RECIPIENTS_A_SECOND ? tx.now : null,
      })
      .where(eq(broadcasts.id, id));
    markStale(tx, reached, 'notifications');
    markStaleForAdmins(tx, 'broadcasts');
  });
}

export const broadcastsJobs: Job[] = [deadline(sendNextBatch, SECOND_MS)];
