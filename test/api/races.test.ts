import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { checkoutOf } from '../support/given';
import { orderRow, racing, row } from './race';
import { testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();

const race = racing(services);

describe('whichever comes first', () => {
  test.each([
    ['pay', 'ok', 'paid', 4_000_000],
    ['expire', '409 invalid_transition', 'cancelled', 5_000_000],
  ])('of pay and expire: %s', async (first, pay, status, balanceIdr) => {
    const { pilgrim, order } = await given.order({ toppedUpIdr: 5_000_000 });
    await stack.advanceClock(55);
    const calls = {
      pay: () => pilgrim.payOrder({ id: order.id, paymentMethod: 'wallet' }),
      expire: () => stack.advanceClock(6),
    };
    expect(await race(orderRow(order), first, calls)).toMatchObject({ pay });
    expect((await pilgrim.getOrder({ id: order.id })).status).toBe(status);
    expect(await pilgrim.getWallet()).toEqual({ balanceIdr });
  });

  test.each([
    ['pay', 'refunded', 'order_ended'],
    ['cancel', 'cancelled', 'late'],
  ])('of pay and cancel: %s', async (first, status, reason) => {
    const { pilgrim, order } = await given.order();
    const { paymentUrl } = await pilgrim.payOrder({ id: order.id, paymentMethod: 'gateway' });
    await race(orderRow(order), first, {
      pay: () => payInSandbox(paymentUrl),
      cancel: () => pilgrim.cancelOrder({ id: order.id }),
    });
    await stack.advanceClock(0);
    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({
      status,
      refunds: [{ reason, amountIdr: 1_000_000, state: 'sent' }],
    });
  });

  test.each([
    ['accept', 'cancel', 'confirmed'],
    ['cancel', 'accept', 'refunded'],
  ])('of accept and cancel: %s', async (first, second, status) => {
    const { pilgrim, partner, order } = await given.paidOrder({ by: 'wallet' });
    const calls = {
      accept: () => partner.acceptOrder({ id: order.id }),
      cancel: () => pilgrim.cancelOrder({ id: order.id }),
    };
    expect(await race(orderRow(order), first, calls)).toEqual({ [first]: 'ok', [second]: '409 invalid_transition' });
    expect((await pilgrim.getOrder({ id: order.id })).status).toBe(status);
  });

  test.each([
    ['wallet', 4_000_000, [{ reason: 'duplicate', amountIdr: 1_000_000 }]],
    ['gateway', 5_000_000, []],
  ])('of wallet and gateway: %s', async (first, balanceIdr, refunds) => {
    const { pilgrim, order } = await given.order({ toppedUpIdr: 5_000_000 });
    const { paymentUrl } = await pilgrim.payOrder({ id: order.id, paymentMethod: 'gateway' });
    await race(orderRow(order), first, {
      wallet: () => pilgrim.payOrder({ id: order.id, paymentMethod: 'wallet' }),
      gateway: () => payInSandbox(paymentUrl),
    });
    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ status: 'paid', paymentMethod: first, refunds });
    expect(await pilgrim.getWallet()).toEqual({ balanceIdr });
  });

  test.each([
    ['checkout', 'pay'],
    ['pay', 'checkout'],
  ])('of two debits of one wallet: %s', async (first, second) => {
    const { pilgrim, offering, order } = await given.order({ category: 'extra', toppedUpIdr: 1_500_000 });
    const outcomes = await race(row(sql`wallets where user_id = ${pilgrim.id}`), first, {
      checkout: () => pilgrim.placeOrder(checkoutOf(offering, pilgrim, { paymentMethod: 'wallet' })),
      pay: () => pilgrim.payOrder({ id: order.id, paymentMethod: 'wallet' }),
    });
    expect(outcomes).toEqual({ [first]: 'ok', [second]: '422 insufficient_balance' });
    expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 500_000 });
  });

  // The checkout is stopped at a table that it writes to after taking its seats, or between its quote and that.
  test.each([
    ['book', 'idempotency_keys', { book: 'ok', lower: '409 quota_below_booked' }, { quota: 2, booked: 2 }],
    ['lower', 'order_events', { lower: 'ok', book: '409 quota_full' }, { quota: 1, booked: 0 }],
  ])('of book and lower the quota: %s', async (_first, stopAt, outcomes, seats) => {
    const [{ partner, offering, slot }, pilgrim] = [
      await given.offering({ category: 'hotel', quota: 2 }),
      await given.pilgrim(),
    ];
    const calls = {
      book: () => pilgrim.placeOrder(checkoutOf(offering, pilgrim, { quantity: 2 }), { idempotencyKey: 'book' }),
      lower: () => partner.updateSlot({ id: slot.id, quota: 1 }),
    };
    expect(await race(sql`lock table ${sql.identifier(stopAt)} in exclusive mode`, 'book', calls)).toEqual(outcomes);
    expect((await guest.getOffering({ id: offering.id })).slots).toMatchObject([seats]);
  });

  test.each([
    ['book', 'idempotency_keys', { book: 'ok', move: '409 dates_frozen' }],
    ['move', 'order_events', { move: 'ok', book: '409 terms_changed' }],
  ])('of book and move the dates: %s', async (_first, stopAt, outcomes) => {
    const [{ partner, offering, slot }, pilgrim] = [await given.offering(), await given.pilgrim()];
    const checkout = checkoutOf(offering, pilgrim, { termsVersion: slot.termsVersion });
    const calls = {
      book: () => pilgrim.placeOrder(checkout, { idempotencyKey: 'book' }),
      move: () => partner.updateSlot({ id: slot.id, endDate: given.inDays(90) }),
    };
    expect(await race(sql`lock table ${sql.identifier(stopAt)} in exclusive mode`, 'book', calls)).toEqual(outcomes);
  });

  test.each([
    ['book', { name: 'Sumarni', change: { now: { name: 'Joko' } } }],
    ['rename', { name: 'Joko' }],
  ])('of book and rename the traveller: %s', async (first, traveller) => {
    const [{ offering }, pilgrim] = [await given.offering(), await given.pilgrim({ toppedUpIdr: 1_000_000 })];
    const { id } = await pilgrim.addTraveller({ name: 'Sumarni' });
    await race(row(sql`travellers where id = ${id}`), first, {
      book: () => pilgrim.placeOrder(checkoutOf(offering, { id }, { paymentMethod: 'wallet' })),
      rename: () => pilgrim.updateTraveller({ id, name: 'Joko' }),
    });
    expect((await pilgrim.listOrders()).items).toMatchObject([{ travellers: [traveller] }]);
  });

  test.each([
    ['book', { book: 'ok', remove: '409 document_in_use' }],
    ['remove', { remove: 'ok', book: '422 document_missing' }],
  ])('of book and delete the document: %s', async (first, outcomes) => {
    const [{ offering }, pilgrim, admin] = [
      await given.offering({ requiredDocs: ['passport'] }),
      await given.pilgrim(),
      await given.admin(),
    ];
    const { id } = await admin.verifyDocument({ id: (await given.document(pilgrim)).id });
    const calls = {
      book: () => pilgrim.placeOrder(checkoutOf(offering, pilgrim)),
      remove: () => pilgrim.deleteDocument({ id }),
    };
    expect(await race(row(sql`travellers where id = ${pilgrim.id}`), first, calls)).toEqual(outcomes);
  });

  test.each([
    ['topUp', { topUp: 'ok', leave: '409 account_in_use' }],
    ['leave', { leave: 'ok', topUp: '404 not_found' }],
  ])('of a top-up and deleting the account: %s', async (first, outcomes) => {
    const pilgrim = await given.pilgrim({ toppedUpIdr: 0 });
    const calls = { topUp: () => pilgrim.topUpWallet({ amountIdr: 50_000 }), leave: () => pilgrim.deleteMe() };
    expect(await race(row(sql`users where id = ${pilgrim.id}`), first, calls)).toEqual(outcomes);
  });
});

test('two transactions that wait for each other both commit', async () => {
  const ids = [(await given.pilgrim()).id, (await given.pilgrim()).id];
  const locked = new Set<string>();
  const lockBoth = (inOrder: string[]) =>
    services.transact(async (tx) => {
      for (const id of inOrder) {
        await tx.execute(row(sql`users where id = ${id}`));
        await expect.poll(() => locked.add(id).size).toBe(2);
      }
      return 'committed';
    });
  expect(await Promise.all([lockBoth(ids), lockBoth(ids.toReversed())])).toEqual(['committed', 'committed']);
});
