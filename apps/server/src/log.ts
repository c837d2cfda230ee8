import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import { databaseError } from '@sesafar/database';

/** Drizzle puts a query's values in its message and PostgreSQL puts them in its own, so neither message is logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1).join('\n');
  const refused = databaseError(error);
  if (refused)
    return {
      type: 'DatabaseError',
      code: refused.code,
      table: refused.table,
      constraint: refused.constraint,
      routine: refused.routine,
      frames,
    };
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), frames };
  return {
    type: error.name,
    message: error.message,
    frames,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
