import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { routeNames, routes, type ApiClient, type Route } from '@sesafar/contract';
import { newId } from '@sesafar/database';
import { makeAdmin } from '../../apps/server/src/modules/accounts/make-admin';
import { openAccount } from '../../dev/accounts';
import { outcomeOf, testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();

const adminRoutes = routeNames.filter(
  (name) => routes[name].access === 'admin' || routes[name].path.startsWith('/admin'),
);

async function outcomesFor(caller: ApiClient) {
  const outcomes: Record<string, string> = {};
  for (const name of adminRoutes) outcomes[name] = await outcomeOf(caller[name]({ id: newId() } as never));
  return outcomes;
}

const always = (outcome: string) => Object.fromEntries(adminRoutes.map((name) => [name, outcome]));

const others: Record<string, () => Promise<ApiClient>> = {
  pilgrim: () => given.pilgrim(),
  'family member': async () => (await given.member(await given.pilgrim())).member,
  partner: () => given.partner(),
  'pending partner': () => openAccount(stack, 'pending@example.test', { role: 'partner', status: 'pending' }),
};

test.each(Object.entries(others))('every admin route is 403 to a %s', async (_role, signIn) => {
  expect(await outcomesFor(await signIn())).toEqual(always('403 forbidden'));
});

test('every admin route refuses a guest and a suspended admin', async () => {
  const [admin, former] = [await given.admin(), await given.admin()];
  await admin.updateUser({ id: former.id, status: 'suspended' });
  expect(await outcomesFor(former)).toEqual(always('403 account_suspended'));
  expect(await outcomesFor(guest)).toEqual(always('401 unauthorized'));
});

test('an admin gets past the door of each, and a made-up id breaks none', async () => {
  const outcomes = Object.entries(await outcomesFor(await given.admin()));
  expect(outcomes.length).toBeGreaterThan(50);
  expect(outcomes.filter(([, outcome]) => /^(401|403|5)/.test(outcome))).toEqual([]);
});

test('every admin list refuses a cursor that is not its own', async () => {
  const admin = await given.admin();
  const paged = adminRoutes.filter((name) => 'cursor' in Object(Object((routes[name] as Route).input).shape));
  expect(paged).toContain('findOrders');
  for (const name of paged)
    expect(await outcomeOf(admin[name]({ id: admin.id, cursor: 'e30' } as never)), name).toBe('400 invalid_request');
});

test('the server command makes an admin of a phone as people type it', async () => {
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'admin:create', '--', '0812', '0000-0042'], {
    env: { ...process.env, DATABASE_URL: stack.databaseUrl },
  });
  expect(stdout).toContain('+6281200000042 is an admin');
  const admin = await openAccount(stack, '+6281200000042');
  expect((await admin.listAuditEntries({ actorId: admin.id })).items).toMatchObject([{ action: 'makeAdmin' }]);
}, 60_000);

test('a pilgrim who is made an admin signs in anew, and a partner or a buyer is refused', async () => {
  const promote = ({ email }: { email: string }) => services.transact((tx) => makeAdmin(tx, email));
  const pilgrim = await given.pilgrim();
  await promote(pilgrim);
  expect(await outcomeOf(guest.refreshSession({ refreshToken: pilgrim.session.refreshToken }))).toBe(
    '401 unauthorized',
  );
  await expect(promote(await given.partner())).rejects.toThrow("a partner's account");
  await expect(promote((await given.order()).pilgrim)).rejects.toThrow('has an open order');
});
