import { and, eq, sql } from 'drizzle-orm';
import { invalidField, Refusal } from '@sesafar/contract';
import { idempotencyKeys, sqlStatement, statement, type Args, type Database, type Made } from '@sesafar/database';
import type { Services } from '../services';
import type { Transaction, TransactOnce } from '../transaction';

const MAX_KEY_LENGTH = 200;

interface KeyedRequest {
  userId: string;
  route: string;
  key: string;
  inputHash: string;
}

type Key = Omit<KeyedRequest, 'inputHash'>;

const saveKey = sqlStatement<KeyedRequest & { resultJson: string }>(
  ({ userId, route, key, inputHash, resultJson }) => sql`
    insert into ${idempotencyKeys} (user_id, route, key, input_hash, result)
    values (${userId}, ${route}, ${key}, ${inputHash}, ${resultJson})`,
);

const findKey = statement((db, { userId, route, key }: Args<Key>) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.route, route), eq(idempotencyKeys.key, key))),
);

/**
 * The key is saved last, in the action's own transaction. A repeat therefore always fails and rolls back: either it is
 * refused because of what the first request did, or it collides with the saved key. It then gets the first result.
 */
export function withIdempotencyKey(services: Services, request: KeyedRequest): Services {
  if (request.key.length > MAX_KEY_LENGTH)
    throw invalidField('Idempotency-Key', `At most ${MAX_KEY_LENGTH} characters`);

  async function transactOnce(work: (tx: Transaction) => Promise<Made | undefined>): Promise<unknown> {
    try {
      return await services.transact(async (tx) => {
        const made = await work(tx);
        tx.withCommit(saveKey(tx, { resultJson: JSON.stringify({ id: made?.id, count: made?.count }), ...request }));
        return made;
      });
    } catch (error) {
      const [first] = await findKey(services.db, request);
      if (!first) throw error;
      if (first.inputHash !== request.inputHash) throw new Refusal('key_reused');
      return first.result;
    }
  }
  return { ...services, transactOnce: transactOnce as TransactOnce };
}

/** What the request with this key made. If it has made nothing yet, the key is taken so that it never can. */
export async function closeKey(db: Database, request: Key): Promise<Made | undefined> {
  await db
    .insert(idempotencyKeys)
    .values({ ...request, inputHash: '' })
    .onConflictDoNothing();
  const [saved] = await findKey(db, request);
  return saved?.result ?? undefined;
}
