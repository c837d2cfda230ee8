import type { Socket } from 'socket.io-client';
import { afterAll, afterEach, expect, inject, onTestFinished } from 'vitest';
import { createClient, isRefusal, sendOverHttp } from '@sesafar/contract';
import { addDays, dayInRiyadh, HOUR_MS, startInRiyadh } from '@sesafar/rules';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import type { Account } from '../../dev/accounts';
import { createScratchDatabase, startStack, type Stack, type StackOptions } from '../../dev/stack';
import { createGiven } from '../support/given';
import { openSocket } from '../support/sockets';

/** Hours from midnight in Riyadh, Jakarta and UTC, so that no day ends under a test unless it moves the clock. */
function msToTomorrowMorning() {
  return startInRiyadh(addDays(dayInRiyadh(new Date()), 1)).getTime() + 9.5 * HOUR_MS - Date.now();
}

const guestOf = ({ apiUrl }: Stack) =>
  createClient((name, input, options) => sendOverHttp(apiUrl, name, input, options));

/** Starts the real server on a database of its own for this file, and checks its invariants after every test. */
export async function testStack(options: Omit<StackOptions, 'databaseUrl'> = {}) {
  const database = await createScratchDatabase('test', { template: inject('templateDatabase') });
  const stack = await startStack({
    databaseUrl: database.url,
    ...options,
    env: { LOG_LEVEL: 'error', ...options.env },
  });
  await stack.clock.setOffset(msToTomorrowMorning());
  const { services } = stack.server;
  afterEach(async () => expect(await findBreaches(services.db)).toEqual([]));
  afterAll(() => stack.close().finally(database.remove));

  /** Resolves once connected, and closes with the test. */
  async function socketOf({ session }: Pick<Account, 'session'>) {
    const socket = await openSocket(stack.apiUrl, session.accessToken);
    onTestFinished(() => void socket.close());
    return socket;
  }

  /** A guest of another server on the same database, with other settings. It stops with the test. */
  async function guestWith(env: StackOptions['env']) {
    const other = await startStack({ databaseUrl: database.url, env: { LOG_LEVEL: 'silent', ...env } });
    onTestFinished(other.close);
    return guestOf(other);
  }

  return { stack, services, db: services.db, given: createGiven(stack), guest: guestOf(stack), guestWith, socketOf };
}

/** "409 quota_full", or "ok" if the call was not refused. */
export function outcomeOf(call: Promise<unknown>) {
  return call.then(
    () => 'ok',
    (error) => (isRefusal(error) ? `${error.status} ${error.code}` : Promise.reject(error)),
  );
}

/** How many of the calls ended each way. */
export async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf))) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

export const nextEvent = (socket: Socket, name: string) => new Promise((resolve) => socket.once(name, resolve));
