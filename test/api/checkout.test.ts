import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { slots, violates } from '@sesafar/database';
import { checkoutOf } from '../support/given';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, db, given, guest } = await testStack();

const bookedOf = async ({ id }: { id: string }) => (await guest.getOffering({ id })).slots[0]!.booked;

test('a checkout holds the seats for 60 minutes, at the price that the server works out', async () => {
  const { order, offering } = await given.order({
    category: 'hotel',
    priceIdr: '1.250.000',
    checkout: { quantity: 3 },
  });
  expect(order).toMatchObject({ status: 'awaiting_payment', totalIdr: 3_750_000, allowedActions: ['pay', 'cancel'] });
  expect(order.code).toMatch(/^SF-\w{4}-\w{4}$/);
  expect(order.timeline).toEqual([{ status: 'awaiting_payment', at: order.createdAt, by: 'pilgrim', note: '' }]);
  expect(Date.parse(order.expiresAt) - Date.parse(order.createdAt)).toBe(3_600_000);
  expect(await bookedOf(offering)).toBe(3);
});

test('45 × Rp 50.000.000 is stored and paid whole', async () => {
  const { order } = await given.paidOrder({ category: 'hotel', priceIdr: 50_000_000, checkout: { quantity: 45 } });
  expect(order).toMatchObject({ status: 'paid', totalIdr: 2_250_000_000, payments: [{ receivedIdr: 2_250_000_000 }] });
});

test('an order keeps the title, price and policy that it was bought with, also once the offering is archived', async () => {
  const { pilgrim, partner, offering, order } = await given.order({ policyNote: 'Half back until a month before' });
  await partner.updateOffering({
    id: offering.id,
    title: 'Another trip',
    priceIdr: 9_000_000,
    policyNote: 'Nothing back',
  });
  await partner.archiveOffering({ id: offering.id });
  expect(await given.pay(pilgrim, order)).toMatchObject({
    status: 'paid',
    title: offering.title,
    totalIdr: 1_000_000,
    policyNote: 'Half back until a month before',
  });
});

test('refusals come in their documented order, and leave nothing behind', async () => {
  const { partner, offering, slot } = await given.offering({ quota: 0, requiredDocs: ['passport'] });
  const [pilgrim, stranger] = [await given.pilgrim({ toppedUpIdr: 400_000 }), await given.pilgrim()];
  const book = (changes = {}) =>
    pilgrim.placeOrder(checkoutOf(offering, pilgrim, { paymentMethod: 'wallet', expectedTotalIdr: 1, ...changes }));

  await partner.archiveOffering({ id: offering.id });
  expect(await outcomeOf(book({ travellerIds: [stranger.id] }))).toBe('403 forbidden');
  expect(await outcomeOf(book())).toBe('409 offering_unavailable');
  await partner.publishOffering({ id: offering.id });
  expect(await outcomeOf(book())).toBe('409 quota_full');
  await partner.updateSlot({ id: slot.id, quota: 1 });
  expect(await outcomeOf(book())).toBe('422 document_missing');
  await given.document(pilgrim);
  await expect(book()).rejects.toMatchObject({ code: 'price_changed', details: { totalIdr: 1_000_000 } });
  await expect(book({ expectedTotalIdr: 1_000_000 })).rejects.toMatchObject({
    status: 422,
    code: 'insufficient_balance',
    details: { shortIdr: 600_000 },
  });

  expect((await pilgrim.listOrders()).items).toEqual([]);
  expect((await pilgrim.listNotifications()).items.map(({ title }) => title)).toEqual(['Top-up received']);
  expect(await bookedOf(offering)).toBe(0);
});

test('a package is per person, and nobody is on two of its active orders', async () => {
  const { pilgrim, offering, order } = await given.order();
  await expect(pilgrim.placeOrder(checkoutOf(offering, pilgrim, { quantity: 2 }))).rejects.toMatchObject({
    details: { field: 'quantity' },
  });
  expect(await outcomeOf(pilgrim.placeOrder(checkoutOf(offering, pilgrim)))).toBe('409 traveller_booked');
  await pilgrim.cancelOrder({ id: order.id });
  expect(await outcomeOf(pilgrim.placeOrder(checkoutOf(offering, pilgrim)))).toBe('ok');
});

test('a booker has at most three unpaid holds, even when they ask at once', async () => {
  const [{ offering }, pilgrim] = [await given.offering({ category: 'extra' }), await given.pilgrim()];
  expect(await tally(times(8, () => pilgrim.placeOrder(checkoutOf(offering, pilgrim))))).toEqual({
    ok: 3,
    '409 too_many_holds': 5,
  });
});

test("another offering's slot cannot be had at this one's price", async () => {
  const [cheap, dear, pilgrim] = [
    await given.offering(),
    await given.offering({ priceIdr: 40_000_000 }),
    await given.pilgrim(),
  ];
  expect(await outcomeOf(pilgrim.placeOrder(checkoutOf(cheap.offering, pilgrim, { slotId: dear.slot.id })))).toBe(
    '409 offering_unavailable',
  );
});

test('sales of a package close two days before it starts', async () => {
  const [{ offering }, pilgrim] = [await given.offering({ startsInDays: 4 }), await given.pilgrim()];
  await stack.advanceClock(2 * 24 * 60);
  expect(await outcomeOf(pilgrim.placeOrder(checkoutOf(offering, pilgrim)))).toBe('409 offering_unavailable');
});

describe('quota', () => {
  test('200 buyers at once for 45 seats get exactly 45 orders', async () => {
    const { offering } = await given.offering({ quota: 45 });
    const buyers = await Promise.all(times(200, () => given.pilgrim()));
    expect(await tally(buyers.map((buyer) => buyer.placeOrder(checkoutOf(offering, buyer))))).toEqual({
      ok: 45,
      '409 quota_full': 155,
    });
    expect(await bookedOf(offering)).toBe(45);
  });

  test('with 43 of 45 booked, one of two orders of 2 is taken', async () => {
    const { offering } = await given.order({ category: 'transport', checkout: { quantity: 43 } });
    const buyers = [await given.pilgrim(), await given.pilgrim()];
    expect(await tally(buyers.map((buyer) => buyer.placeOrder(checkoutOf(offering, buyer, { quantity: 2 }))))).toEqual({
      ok: 1,
      '409 quota_full': 1,
    });
    expect(await bookedOf(offering)).toBe(45);
  });

  test('the database itself refuses to oversell', async () => {
    const { slot } = await given.offering({ quota: 2 });
    await expect(db.update(slots).set({ booked: 3 }).where(eq(slots.id, slot.id))).rejects.toSatisfy((error) =>
      violates(error, 'booked_within_quota'),
    );
  });

  test('a hold is cancelled after 60 minutes, with a reminder before, and its seats come back', async () => {
    const { pilgrim, offering, order } = await given.order();
    await stack.advanceClock(51);
    expect((await pilgrim.listNotifications()).items[0]).toMatchObject({
      title: 'Your hold ends soon',
      target: `/orders/${order.id}`,
    });
    expect(await bookedOf(offering)).toBe(1);
    await stack.advanceClock(9);
    expect((await pilgrim.getOrder({ id: order.id })).timeline.at(-1)).toMatchObject({
      status: 'cancelled',
      by: 'system',
    });
    expect(await bookedOf(offering)).toBe(0);
  });

  test('an overdue hold is released before the slot answers Full', async () => {
    const [{ offering }, next] = [await given.order({ quota: 1 }), await given.pilgrim()];
    await stack.clock.advance(3_600_000);
    expect(await outcomeOf(next.placeOrder(checkoutOf(offering, next)))).toBe('ok');
  });
});

describe('an Idempotency-Key', () => {
  test('gives back the order that took the last seat, not Full', async () => {
    const [{ offering }, pilgrim] = [await given.offering({ quota: 1 }), await given.pilgrim()];
    const send = () => pilgrim.placeOrder(checkoutOf(offering, pilgrim), { idempotencyKey: 'last-seat' });
    expect((await send()).id).toBe((await send()).id);
  });

  test('sent fifty times at once makes one order and one debit', async () => {
    const [{ offering }, pilgrim] = [
      await given.offering({ category: 'extra', quota: 100 }),
      await given.pilgrim({ toppedUpIdr: 90_000_000 }),
    ];
    const checkout = checkoutOf(offering, pilgrim, { paymentMethod: 'wallet' });
    const answers = await Promise.all(times(50, () => pilgrim.placeOrder(checkout, { idempotencyKey: 'once' })));
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 89_000_000 });
  });

  test('belongs to one user and one body, and a refusal does not use it up', async () => {
    const { partner, offering, slot } = await given.offering({ category: 'extra', quota: 0 });
    const [first, second] = [await given.pilgrim(), await given.pilgrim()];
    const send = (buyer: typeof first, quantity = 1) =>
      buyer.placeOrder(checkoutOf(offering, buyer, { quantity }), { idempotencyKey: 'shared' });
    expect(await outcomeOf(send(first))).toBe('409 quota_full');
    await partner.updateSlot({ id: slot.id, quota: 9 });
    expect((await send(first)).id).not.toBe((await send(second)).id);
    expect(await outcomeOf(send(first, 2))).toBe('409 key_reused');
    expect(await bookedOf(offering)).toBe(2);
  });
});
