import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal, type DetailsByCode } from '@sesafar/contract';
import type { Database } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';

export interface RateLimit {
  name: string;
  times: number;
  perMs: number;
}

export function tooSoon(waitMs: number, reason?: DetailsByCode['rate_limited']['reason']): Refusal {
  return new Refusal('rate_limited', { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / SECOND_MS)), reason });
}

function limiterOf(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.times,
    duration: limit.perMs / SECOND_MS,
  });
}

const keyOf = (subject: string): string => createHash('sha256').update(subject).digest('base64url');

/**
 * Counts one use for `subject`, in PostgreSQL so that every copy of the server shares the count, and refuses past the
 * limit. In a transaction a rollback takes the use back, which spares a repeated request, so a wrong guess must be
 * refused only after its count is committed.
 */
export async function countUse(db: Database, limit: RateLimit, subject: string): Promise<void> {
  await limiterOf(db, limit)
    .consume(keyOf(subject))
    .catch((error: unknown) => {
      throw error instanceof RateLimiterRes ? tooSoon(error.msBeforeNext) : error;
    });
}

export async function uncountUse(db: Database, limit: RateLimit, subject: string): Promise<void> {
  await limiterOf(db, limit).reward(keyOf(subject));
}
