import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { routes, sendOverHttp, type Route, type RouteName } from '@sesafar/contract';
import { auditEntries, companyActs } from '@sesafar/database';
import type { Caller } from '../access/cast';
import { accessTable } from '../access/rows';
import { setScene } from '../access/scene';
import { testStack } from './test-stack';

const { stack, db, given } = await testStack();
const scene = await setScene({ ...stack, db, given });

// A message is told from its repeat by `clientId`, and an import reports who is listed by then.
const answeredAnew = ['postMessage', 'importRoster'];

// The journeys repeat what creates.
const changes = Object.values(accessTable)
  .flat()
  .filter(({ name, allowed, alone }) => {
    const route = (routes as Record<string, Route | undefined>)[name];
    if (!route || alone || allowed.length === 0 || answeredAnew.includes(name)) return false;
    return route.method !== 'GET' && route.access !== 'public' && !route.creates;
  });

test.each(changes.map((row) => [row.title, row] as const))(
  '%s, sent again after a lost reply, gets the same answer and is recorded once',
  async (_title, row) => {
    const caller = scene[row.allowed[0] as Exclude<Caller, 'guest'>];
    const input = await row.input(scene, caller);
    const options = { token: caller.session.accessToken, idempotencyKey: randomUUID() };
    const send = async () => ({
      answer: await sendOverHttp(stack.apiUrl, row.name as RouteName, input as never, options),
      records: [await db.$count(auditEntries), await db.$count(companyActs)],
    });
    const first = await send();
    expect(await send()).toEqual(first);
  },
);
