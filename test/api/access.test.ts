import { describe, expect, test } from 'vitest';
import {
  clientEventNames,
  isRefusal,
  routeNames,
  routes,
  sendOverHttp,
  toRefusal,
  type RouteName,
} from '@sesafar/contract';
import { auditEntries, rateLimits } from '@sesafar/database';
import { callers, type Caller } from '../access/cast';
import { expectedOf, type Call, type Row } from '../access/row';
import { accessTable } from '../access/rows';
import { setScene, type Scene } from '../access/scene';
import { emitOnce } from '../support/sockets';
import { testStack } from './test-stack';

const { stack, db, given } = await testStack();
const stage = { ...stack, db, given };
const sharedScene = await setScene(stage);
const secretsMet = new Set<string>();

async function send(name: Call, input: unknown, token?: string) {
  if (name in routes) return sendOverHttp(stack.apiUrl, name as RouteName, input as never, { token });
  const acknowledgement = await emitOnce(stack.apiUrl, token, name, input);
  if (!acknowledgement.ok) throw toRefusal(acknowledgement);
  return acknowledgement;
}

function outcomeOf(answer: unknown) {
  if (!isRefusal(answer)) return 'ok';
  return answer.status === 401 || answer.status === 403 ? `${answer.status}` : `${answer.status} ${answer.code}`;
}

async function attempt(scene: Scene, row: Row, caller: Caller) {
  const account = caller === 'guest' ? undefined : scene[caller];
  const input = await row.input(scene, account && caller !== 'suspended' ? account : scene.stranger);
  const answer = await send(row.name, input, account?.session.accessToken).catch((error: unknown) =>
    isRefusal(error) ? error : Promise.reject(error),
  );
  const text = answer instanceof Blob ? await answer.text() : JSON.stringify(answer ?? null);
  const met = Object.entries(scene.secrets).filter(([, secret]) => text.includes(secret.text));
  for (const [name] of met) secretsMet.add(name);
  const leaks = met.filter(
    ([, secret]) => !secret.for.includes(caller) && !(caller === 'staff' && secret.for.includes('partner')),
  );
  return [outcomeOf(answer), ...leaks.map(([name]) => `leaks the ${name}`)].join(', ');
}

test('every route and socket event is in the table', () => {
  const listed = Object.values(accessTable).flatMap((rows) => rows.map(({ name }) => name));
  expect([...routeNames, ...clientEventNames].filter((name) => !listed.includes(name))).toEqual([]);
});

describe.each(Object.entries(accessTable))('who may call what: %s', (_feature, rows) => {
  test.each(rows.map((row) => [row.title, row] as const))('%s', async (_title, row) => {
    await db.delete(rateLimits);
    const scene = row.alone ? await setScene(stage) : sharedScene;
    const outcomes: Partial<Record<Caller, string>> = {};
    for (const caller of callers) outcomes[caller] = await attempt(scene, row, caller);
    expect(outcomes).toEqual(Object.fromEntries(callers.map((caller) => [caller, expectedOf(row, caller)])));
  });
});

test('each secret was in some answer, so a leak of it would have been seen', () => {
  expect([...secretsMet].sort()).toEqual(Object.keys(sharedScene.secrets).sort());
});

// What an admin does for themselves is no act of the operator's.
const PERSONAL = /^\/(auth|crashes|files|groups|lost-cards|notifications|saved-)/;
const isAudited = (name: RouteName) =>
  routes[name].method !== 'GET' &&
  !PERSONAL.test(routes[name].path) &&
  name !== 'updateMe' &&
  !['postMessage', 'markThreadRead', 'markTicketRead'].includes(name);

test('each kind of change that an admin made is in the audit trail', async () => {
  const made = Object.values(accessTable).flatMap((rows) => rows.filter(({ allowed }) => allowed.includes('admin')));
  const changes = routeNames.filter((name) => isAudited(name) && made.some((row) => row.name === name));
  const recorded = (await db.select().from(auditEntries)).map(({ action }) => action);
  expect(changes).toContain('cancelOrder');
  expect(changes.filter((name) => !recorded.includes(name))).toEqual([]);
});
