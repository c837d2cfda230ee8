import { and, eq } from 'drizzle-orm';
import { invalidField, Refusal } from '@sesafar/contract';
import { arg, args, idempotencyKeys, statement } from '@sesafar/database';
import type { Services } from '../services';
import type { Transact } from '../transaction';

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

  const transactOnce: Transact = async (work) => {
    try {
      return await services.transact(async (tx) => {
        const result = await work(tx);
        await saveKey(tx, { ...request, result: JSON.stringify(result ?? null) });
        return result;
      });
    } catch (error) {
      const [first] = await findKey(services.db, { ...request });
      if (!first) throw error;
      if (first.inputHash !== request.inputHash) throw new Refusal('key_reused');
      return first.result as never;
    }
  };
  return { ...services, transactOnce };
}
