import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '@sesafar/contract';
import type { Database } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';

export interface RateLimit {
  name: string;
  times: number;
  perMs: number;
}

export function tooSoon(waitMs: number): Refusal {
  return new Refusal('rate_limited', { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / SECOND_MS)) });
}

/**
 * Counts one use for `subject`, in PostgreSQL so that every copy of the server shares the count, and refuses past the
 * limit. The function that it returns takes the use back. In a transaction a rollback does so too, which spares
 * a repeated request, and is why a guess is counted outside one.
 */
export async function spend(db: Database, limit: RateLimit, subject: string): Promise<() => Promise<unknown>> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.times,
    duration: limit.perMs / SECOND_MS,
  });
  const key = createHash('sha256').update(subject).digest('base64url');
  await limiter.consume(key).catch((error: unknown) => {
    throw error instanceof RateLimiterRes ? tooSoon(error.msBeforeNext) : error;
  });
  return () => limiter.reward(key);
}
