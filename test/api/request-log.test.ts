import { sql } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { routes } from '@sesafar/contract';
import { createLog } from '../../apps/server/src/log';
import { startStack } from '../../dev/stack';
import { outcomeOf, testStack } from './test-stack';

const lines: string[] = [];
const { stack, db, guest, given } = await testStack({
  handIn: { log: createLog('debug', { write: (line) => lines.push(line) }) },
});
const entries = () => lines.map((line) => JSON.parse(line));
beforeEach(() => void lines.splice(0));

test("a request's line has the id that its caller was given, its route, its user and its refusal", async () => {
  const { id, session } = await given.pilgrim();
  const response = await fetch(`${stack.apiUrl}/orders/${id}`, {
    headers: { Authorization: `Bearer ${session.accessToken}` },
  });
  const requestId = response.headers.get('X-Request-Id');

  await expect
    .poll(() => entries().filter((entry) => entry.requestId === requestId))
    .toMatchObject([{ method: 'GET', route: '/orders/:id', status: 404, refusal: 'not_found', userId: id }]);
});

test('no line holds a code, a token, a contact, a query or a passport number, even when the database refuses one', async () => {
  const [email, passportNo] = ['maimunah@example.test', 'X7654321'];
  await guest.requestCode({ email });
  const code = stack.inbox.latestCode(email)!;
  const { accessToken, refreshToken } = await guest.verifyCode({ target: email, code });
  await guest.refreshSession({ refreshToken });
  await (await given.admin()).listAccounts({ q: passportNo });
  await fetch(`${stack.apiUrl}/${passportNo}?token=${accessToken}`, { headers: { 'X-Request-Id': passportNo } });
  await fetch(stack.apiUrl + routes.verifyCode.path, { method: 'POST', body: `{"code":${code},` });

  const pilgrim = await given.pilgrim();
  await pilgrim.inviteFamily({ target: email });
  await expect.poll(() => stack.inbox.list(email)).toHaveLength(2);
  await db.execute(sql`alter table documents add constraint out_of_order check (passport_no is null)`);
  expect(await outcomeOf(given.document(pilgrim, 'passport', { passportNo }))).toBe('500 server_error');
  const { partner, order } = await given.paidOrder();
  await db.execute(sql`alter table order_events add constraint out_of_order check (note = '')`);
  const { failed } = await partner.moveOrders({ step: 'accept', orderIds: [order.id], note: passportNo });
  expect(failed).toMatchObject([{ refusal: 'server_error' }]);

  const failure = entries().find(({ msg }) => msg === 'A request failed');
  expect(failure).toMatchObject({ requestId: expect.any(String), error: { constraint: 'out_of_order' } });
  const logged = JSON.stringify(entries().map(({ pid, ...entry }) => entry));
  for (const secret of ['maimunah', passportNo, accessToken, refreshToken, pilgrim.session.accessToken]) {
    expect(logged).not.toContain(secret);
  }
  expect(logged).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test("a caller's request id is taken from a proxy only when one is trusted", async () => {
  const proxied = await startStack({ databaseUrl: stack.databaseUrl, env: { TRUSTED_PROXIES: '1' } });
  onTestFinished(proxied.close);
  const idFrom = async (apiUrl: string) =>
    (await fetch(apiUrl + routes.getLiveness.path, { headers: { 'X-Request-Id': 'from-the-proxy' } })).headers.get(
      'X-Request-Id',
    );

  expect(await idFrom(stack.apiUrl)).not.toBe('from-the-proxy');
  expect(await idFrom(proxied.apiUrl)).toBe('from-the-proxy');
});

test('a search for a person finds them, and puts no name in an address for a proxy to log', async () => {
  const [admin, { id }] = [await given.admin(), await given.pilgrim({ name: 'Zubaidah Nur’aini' })];
  const sent = vi.spyOn(globalThis, 'fetch');

  expect((await admin.listAccounts({ q: 'Zubaidah Nur’aini' })).items).toMatchObject([{ id }]);
  expect(sent.mock.calls.map(([address]) => address)).toContain(stack.apiUrl + routes.listAccounts.path);
});
