import { and, eq } from 'drizzle-orm';
import { invalidField, Refusal } from '@sesafar/contract';
import { arg, args, idempotencyKeys, statement, type Database, type Made } from '@sesafar/database';
import type { Services } from '../services';
import type { Transaction, TransactOnce } from '../transaction';

const MAX_KEY_LENGTH = 200;

interface KeyedRequest {
  userId: string;
  route: string;
  key: string;
  inputHash: string;
}

const saveKey = statement((db) =>
  db.insert(idempotencyKeys).values(args('userId', 'route', 'key', 'inputHash', 'result')),
);

const findKey = statement((db) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, arg('userId')),
        eq(idempotencyKeys.route, arg('route')),
        eq(idempotencyKeys.key, arg('key')),
      ),
    ),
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
        await saveKey(tx, { ...request, result: JSON.stringify({ id: made?.id, count: made?.count }) });
        return made;
      });
    } catch (error) {
      const [first] = await findKey(services.db, { ...request });
      if (!first) throw error;
      if (first.inputHash !== request.inputHash) throw new Refusal('key_reused');
      return first.result;
    }
  }
  return { ...services, transactOnce: transactOnce as TransactOnce };
}

/** What the request with this key made. If it has made nothing yet, the key is taken so that it never can. */
export async function closeKey(db: Database, request: Omit<KeyedRequest, 'inputHash'>): Promise<Made | undefined> {
  await db
    .insert(idempotencyKeys)
    .values({ ...request, inputHash: '' })
    .onConflictDoNothing();
  const [saved] = await findKey(db, request);
  return saved?.result ?? undefined;
}
