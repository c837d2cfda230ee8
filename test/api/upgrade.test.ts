import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { migrateDatabase } from '@sesafar/database';
import { findLostFiles } from '../../apps/server/src/modules/files/check-files';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { openAccount } from '../../dev/accounts';
import { createDatabase, dropDatabase } from '../../dev/database';
import { filesFolder } from '../../dev/environment';
import { startStack } from '../../dev/stack';
import answers from '../releases/1.0.0/answers.json';
import facts from '../releases/1.0.0/facts.json';
import { postCallback } from '../support/callbacks';
import { fillAsReleased } from '../support/release';
import { sheetsOf } from '../support/spreadsheets';

const name = `sesafar_test_${randomBytes(4).toString('hex')}`;
const databaseUrl = await createDatabase(name);
await fillAsReleased(databaseUrl);
const progress: string[] = [];
await migrateDatabase(databaseUrl, (step) => progress.push(step));
const stack = await startStack({
  databaseUrl,
  env: { LOG_LEVEL: 'error' },
  handIn: { clock: { now: () => new Date(facts.now) } },
});
afterAll(async () => {
  await stack.close();
  await Promise.all([dropDatabase(name), rm(filesFolder(databaseUrl), { recursive: true })]);
});
const { db } = stack.server.services;
const mother = await openAccount(stack, facts.mother);

const open = (role: string) => openAccount(stack, facts.accounts[role]);

test('every invariant holds after the migration', async () => {
  expect(await findBreaches(db)).toEqual([]);
});

test.each(answers)('$name gives the $as what 1.0.0 gave', async ({ as, name, input, answer }) => {
  const given = await (await open(as))[name](input);
  const reworded = JSON.parse(JSON.stringify(answer).replaceAll('"Payment gateway"', '"Online payment"'));
  expect(JSON.parse(JSON.stringify(given instanceof Blob ? await sheetsOf(given) : given))).toMatchObject(reworded);
});

test('money from before the ledger is neither held nor payable, not even as an advance', async () => {
  const admin = await open('admin');
  await stack.server.runDeadlines();
  const { items } = await admin.listPayees({ view: 'all' });
  expect(items.length).toBeGreaterThan(1);
  for (const { id, ...balance } of items) {
    expect(balance).toMatchObject({ heldIdr: 0, payableIdr: 0, paidOutIdr: 0 });
    await expect(admin.recordPayout({ id, amountIdr: 1, transferRef: 'A', advance: true })).rejects.toMatchObject({
      code: 'payout_too_large',
    });
  }
  expect((await admin.getMonthBooks()).lines.closing).toMatchObject({ orders: 0, partners: 0, operator: 0 });
});

test('what 1.0.0 listed has its card, its date and its words as soon as the server has started', async () => {
  const { rows } = await db.$client.query(
    'select offering_id as id from listings join partners on partners.id = partner_id where verified and on_sale_until > $1',
    [facts.now],
  );
  const { items } = await mother.listOfferings({ limit: 100 });
  expect(items.map(({ id }) => id).sort()).toEqual(rows.map(({ id }) => id).sort());
  const trip = items.find(({ category }) => category === 'package')!;
  const { title, priceIdr, slots } = await mother.getOffering({ id: trip.id });
  expect(trip).toMatchObject({ title, priceIdr, nextSlot: { id: slots[0]!.id, booked: slots[0]!.booked } });
  expect((await mother.listOfferings({ q: 'paket umroh' })).items).toContainEqual(trip);
});

test('the migration says how far it is', () => {
  expect([progress[0], progress.at(-1)]).toEqual([
    expect.stringContaining('1 of 7'),
    expect.stringContaining('7 of 7'),
  ]);
});

test('an order that ended by itself says why, and mail that had not left goes out', async () => {
  const { items } = await (await open('pilgrim')).listOrders();
  const reasons = items.flatMap(({ timeline }) => timeline.flatMap(({ reason }) => reason ?? []));
  expect(reasons).toEqual(['partner_suspended', 'hold_expired', 'no_answer']);
  await expect
    .poll(() =>
      stack.inbox
        .list(facts.accounts.pilgrim)
        .map(({ subject }) => subject)
        .sort(),
    )
    .toEqual(['Order confirmed', 'Payment received']);
});

test('saving an offering unchanged keeps its terms, and changing it does not reach an older order', async () => {
  const [pilgrim, agency] = [await open('pilgrim'), await open('agency')];
  const { id, slots } = await agency.getOwnOffering({
    id: (await pilgrim.getOrder({ id: facts.orders.trip })).offeringId,
  });
  expect((await agency.updateOffering({ id })).slots).toEqual(slots);
  await agency.updateOffering({ id, facts: {} });
  expect(await pilgrim.getOrderPlan({ id: facts.orders.trip })).toMatchObject({ visaIncluded: true });
});

test('older orders go on, and only what they take afterwards is held for the partner', async () => {
  const [pilgrim, partner, admin] = [await open('pilgrim'), await open('partner'), await open('admin')];
  const { held, paid, owed } = facts.orders;
  const { id: reference, amountIdr } = (await pilgrim.getOrder({ id: held })).payments.at(-1)!;
  await postCallback(stack.apiUrl, { reference, amountIdr, state: 'succeeded', channel: 'card' });
  await partner.rejectOrder({ id: paid });
  await admin.recordRefundTransfer({ id: (await pilgrim.getOrder({ id: owed })).refunds[0]!.id, transferRef: 'TRF-3' });

  const statuses = await Promise.all([held, paid, owed].map(async (id) => (await pilgrim.getOrder({ id })).status));
  expect(statuses).toEqual(['paid', 'refunded', 'refunded']);
  const counted = 'select order_id, kind from ledger where partner_id is not null and not settled_outside';
  expect((await db.$client.query(counted)).rows).toEqual([{ order_id: held, kind: 'payment' }]);
  expect(await findBreaches(db)).toEqual([]);
});

test('what 1.0.0 stored opens whole: an order, its files and a session', async () => {
  expect(await findLostFiles(stack.server.services, 'all')).toEqual([]);
  expect(await mother.getOrder({ id: facts.orderId })).toMatchObject({
    status: 'confirmed',
    cancelRequest: { state: 'open', reason: 'Sakit' },
  });
  expect(await (await mother.getFile({ key: facts.fileKey })).text()).toContain('IEND');
  expect((await mother.refreshSession({ refreshToken: facts.refreshToken })).user.id).toBe(mother.id);
  expect((await mother.listSessions()).items).toMatchObject([{ current: true }, { current: false }]);
});

test('a request that 1.0.0 answered is still not done twice, though its key no longer holds what it made', async () => {
  for (const { name, input, key, id } of facts.sent)
    expect(await mother[name](input, { idempotencyKey: key })).toMatchObject({ id });
  expect(await mother.getWallet()).toEqual({ balanceIdr: 4_000_000 });
  expect(JSON.stringify((await db.$client.query('select * from idempotency_keys')).rows)).not.toMatch(
    /X7654321|Maimunah/,
  );
});

test('notices go where a link had already ended, and stay where it has not', async () => {
  const aboutHerOrder = async (email: string) =>
    (await (await openAccount(stack, email)).listNotifications()).items.filter(({ target }) =>
      target.includes(facts.orderId),
    );
  expect(await aboutHerOrder(facts.son)).toHaveLength(0);
  expect(await aboutHerOrder(facts.daughter)).toHaveLength(3);
});
