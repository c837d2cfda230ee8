import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { outbox, sqlStatement } from '@sesafar/database';
import { SECOND_MS, type Language } from '@sesafar/rules';
import { delivery, type Delivery } from '../../jobs/job';
import type { Message } from '../../locales';
import type { Services } from '../../services';
import { sendMessage } from './send-message';

/** A crash in the middle of a batch sends all of it again. */
const BATCH_SIZE = 25;
const BATCHES_AT_ONCE = 40;
/** With one message's own time-out, this ends a batch before the queue would take it for abandoned. */
const BATCH_MS = 25 * SECOND_MS;

interface Unsent {
  id: string;
  userId: string;
}

type Addressed = Message & { id: string; accountId: string; to: string; language: Language; target: string };

const selectAddressed = sqlStatement<{ batchJson: string }, Addressed>(
  ({ batchJson }) => sql`
    select letter.* from json_to_recordset(${batchJson}::json) as unsent(id bigint, "userId" uuid), lateral (
      select notifications.id, title, body, target, users.id as "accountId", coalesce(email, phone) as "to", language
      from notifications join users on users.id = user_id where user_id = "userId" and notifications.id = unsent.id
        and deleted_at is null limit 1
    ) as letter`,
);

export const sendNotices: Delivery<Unsent[]> = delivery<Unsent[]>('send_notices', async (services, batch) => {
  const letters = await selectAddressed(services.db, { batchJson: JSON.stringify(batch) });
  const endsAt = performance.now() + BATCH_MS;
  const inTurn = pLimit(1);
  return batch.map((unsent) =>
    inTurn((): Promise<unknown> | undefined => {
      // By itself it no longer waits behind the messages that hang.
      if (performance.now() > endsAt) return sendNotices.enqueue(services.db, [unsent]);
      // Its notification may have been withdrawn, or its account deleted.
      const letter = letters.find((each) => each.id === unsent.id);
      return letter && sendMessage(services, letter);
    }),
  );
});

const findUnsent = sqlStatement(() => sql`select from ${outbox} order by notification_id limit 1`);

const takeUnsent = sqlStatement<{ limit: number }, Unsent>(
  ({ limit }) => sql`
    with taken as (
      delete from ${outbox} where notification_id = any(array(
        select notification_id from ${outbox} order by 1 limit ${limit} for update skip locked)) returning *
    ) select notification_id as id, user_id as "userId" from taken order by 1`,
);

/**
 * Hands what waits in the outbox to the job queue. A job for each message would cost more than the request that caused
 * it, and adding one sends a NOTIFY, for which commits take turns.
 */
export async function emptyOutbox({ db, transact }: Services): Promise<void> {
  const limit = BATCH_SIZE * BATCHES_AT_ONCE;
  let more = (await findUnsent(db, {})).length > 0;
  while (more) {
    more = await transact(async (tx) => {
      const unsent = await takeUnsent(tx, { limit });
      for (let from = 0; from < unsent.length; from += BATCH_SIZE)
        await sendNotices.enqueue(tx, unsent.slice(from, from + BATCH_SIZE));
      return unsent.length === limit;
    });
  }
}
