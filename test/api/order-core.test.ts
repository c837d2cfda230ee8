import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { download, routes, routesReading, topicsChangedBy, type Route } from '@sesafar/contract';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { postTransfers } from '../../apps/server/src/modules/ledger/transfers';
import { checkoutOf } from '../support/given';
import { testStack, times } from './test-stack';

const { stack, services, db, given } = await testStack();

test('a wallet checkout sends PostgreSQL eight statements, and answers what a later read does', async () => {
  const [{ offering }, pilgrim] = [
    await given.offering({ category: 'extra' }),
    await given.pilgrim({ toppedUpIdr: 10_000_000 }),
  ];
  await given.member(pilgrim);
  const query = vi.spyOn(pg.Client.prototype, 'query');
  const counts = [];
  for (const idempotencyKey of times(10, String)) {
    query.mockClear();
    const placed = await pilgrim.placeOrder(checkoutOf(offering, pilgrim, { paymentMethod: 'wallet' }), {
      idempotencyKey,
    });
    counts.push(query.mock.calls.length);
    expect(await pilgrim.getOrder({ id: placed.id })).toEqual(placed);
  }
  query.mockRestore();
  // The background jobs add theirs to some of the counts.
  expect(Math.min(...counts)).toBe(8);
});

test('each movement of an order’s money is one transfer, and what it keeps ends with its partner', async () => {
  const { order } = await given.confirmedOrder();
  const admin = await given.admin();
  const cancelled = await admin.cancelOrder({ id: order.id, note: 'Ill', refundIdr: 750_000 });
  await stack.advanceClock(0);
  const { rows } = await db.$client.query({
    text: 'select from_account, to_account, amount_idr::int from ledger where cause_id = any($1) order by seq',
    values: [[cancelled.payments[0]!.id, cancelled.refunds[0]!.id]],
    rowMode: 'array',
  });
  expect(rows).toEqual([
    ['gateway', 'order', 1_000_000],
    ['order', 'refunds', 750_000],
    ['order', 'partner', 250_000],
    ['refunds', 'gateway', 750_000],
  ]);
});

test('PostgreSQL refuses a second transfer for one cause, an overdraft, and a wallet that was never opened', async () => {
  const { pilgrim, order } = await given.paidOrder({ by: 'wallet', toppedUpIdr: 1_500_000 });
  const debit = (causeId: string, amountIdr: number, userId = pilgrim.id) =>
    services.transact(async (tx) =>
      postTransfers(tx, { kind: 'payment', causeId, from: 'wallet', to: 'bank', amountIdr, userId }),
    );
  await expect(debit(order.payments[0]!.id, 1)).rejects.toMatchObject({ constraint: 'one_transfer_a_cause' });
  await expect(debit(order.id, 500_001)).rejects.toMatchObject({ constraint: 'balance_not_negative' });
  await expect(debit(order.id, 1, (await given.pilgrim()).id)).rejects.toMatchObject({
    constraint: 'wallet_took_the_transfer',
  });
  expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 500_000 });
});

test('several transfers of one wallet in one save each get their own balance', async () => {
  const pilgrim = await given.pilgrim({ toppedUpIdr: 100_000 });
  const payOut = (amountIdr: number) =>
    ({
      kind: 'payment',
      causeId: crypto.randomUUID(),
      from: 'wallet',
      to: 'bank',
      amountIdr,
      userId: pilgrim.id,
    }) as const;
  await services.transact(async (tx) => postTransfers(tx, payOut(10_000), payOut(25_000)));
  expect((await pilgrim.listWalletTx()).items.map(({ balanceAfter }) => balanceAfter)).toEqual([
    65_000, 90_000, 100_000,
  ]);
});

test.each([
  ['update payments set received_idr = 1 where order_id = $1', 'is in the ledger once'],
  ["update orders set status = 'completed' where id = $1", 'went to the partner'],
  ['update wallets set balance_idr = 1 where user_id = (select user_id from orders where id = $1)', 'balance matches'],
])('the invariants notice: %s', async (damage, invariant) => {
  const { order } = await given.paidOrder({ by: 'wallet' });
  const undone = services.transact(async (tx) => {
    await tx.$client.query(damage, [order.id]);
    throw new Error(JSON.stringify(await findBreaches(tx)));
  });
  await expect(undone).rejects.toThrow(invariant);
});

test('every route that is not a download says what it reads or changes, and every topic is both read and changed', () => {
  const all = Object.entries<Route>(routes).filter(([, { output }]) => output !== download);
  expect(all.filter(([, route]) => !(route.method === 'GET' ? route.reads : route.changes))).toEqual([]);
  const [read, changed] = [
    all.flatMap(([, { reads }]) => reads ?? []),
    all.flatMap(([, { changes }]) => changes ?? []),
  ];
  expect(new Set([...changed, 'auditTrail'])).toEqual(new Set(read));
  expect(routesReading(topicsChangedBy('placeOrder'))).toEqual(
    expect.arrayContaining(['getOffering', 'getWallet', 'listOrders']),
  );
});
