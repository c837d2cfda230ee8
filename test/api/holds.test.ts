import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { checkoutOf } from '../support/given';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, services, given, guest } = await testStack();
const { gateway } = services;

async function paidWithoutCallback(count: number) {
  const { offering, partner } = await given.offering({ quota: count });
  const statuses = [];
  for (let made = 0; made < count; made++) {
    const { pilgrim, order } = await given.order({ offering, partner });
    await payInSandbox(
      (await pilgrim.payOrder({ id: order.id, paymentMethod: 'gateway' })).paymentUrl,
      'success_silent',
    );
    statuses.push(async () => (await pilgrim.getOrder({ id: order.id })).status);
  }
  return () => Promise.all(statuses.map((read) => read()));
}

function beforeEachAnswer(hinder: () => Promise<unknown>) {
  for (const name of ['readCharge', 'expireCharge'] as const) {
    const ask = gateway[name];
    vi.spyOn(gateway, name).mockImplementation((reference) => hinder().then(() => ask(reference)));
  }
}

const bookedOn = async ({ id }: { id: string }) => (await guest.getOffering({ id })).slots[0]!.booked;

describe('holds that were paid in time, and are found 61 minutes on,', () => {
  test('are all paid, though there are 100 and the gateway takes 300 ms a call', async () => {
    const statuses = await paidWithoutCallback(100);
    beforeEachAnswer(() => sleep(300));
    await stack.advanceClock(61);
    expect(await statuses()).toEqual(times(100, () => 'paid'));
  });

  test('are all paid, though the gateway drops its first answers', async () => {
    const statuses = await paidWithoutCallback(4);
    const { expireCharge } = gateway;
    const asked: string[] = [];
    vi.spyOn(gateway, 'expireCharge').mockImplementation((reference) => {
      asked.push(reference);
      return asked.filter((each) => each === reference).length > 2
        ? expireCharge(reference)
        : Promise.reject(new Error('lost'));
    });
    await stack.advanceClock(61);
    expect(await statuses()).toEqual(times(4, () => 'paid'));
  });

  test('give up their seats while the gateway is away, and the money goes back on its return', async () => {
    const { pilgrim, order, offering } = await given.order();
    await payInSandbox(
      (await pilgrim.payOrder({ id: order.id, paymentMethod: 'gateway' })).paymentUrl,
      'success_silent',
    );
    beforeEachAnswer(() => Promise.reject(new Error('down')));
    await stack.advanceClock(61);
    expect(await bookedOn(offering)).toBe(0);

    vi.restoreAllMocks();
    await stack.advanceClock(5);
    expect((await pilgrim.listRefunds()).items).toMatchObject([{ reason: 'late', state: 'sent' }]);
  });
});

describe('one account', () => {
  test('holds at most 50 seats unpaid, even in three checkouts at once, and may still pay for more', async () => {
    const pilgrim = await given.pilgrim({ toppedUpIdr: 450_000 });
    const { offering } = await given.offering({ category: 'extra', priceIdr: 10_000, quota: 200 });
    const hold = (quantity: number, paymentMethod: 'gateway' | 'wallet' = 'gateway') =>
      pilgrim.placeOrder(checkoutOf(offering, pilgrim, { quantity, paymentMethod }));

    expect(await tally(times(3, () => hold(45)))).toEqual({ ok: 1, '409 too_many_holds': 2 });
    await hold(5);
    await expect(hold(1)).rejects.toMatchObject({ details: { limit: 50, of: 'seats' } });
    await hold(45, 'wallet');
    expect(await bookedOn(offering)).toBe(95);
  });

  test('leaves at most 10 holds unpaid in a day, and those that it paid do not count', async () => {
    const { pilgrim, offering } = await given.paidOrder({ category: 'extra' });
    const hold = () => pilgrim.placeOrder(checkoutOf(offering, pilgrim));
    for (let left = 0; left < 10; left++) await pilgrim.cancelOrder({ id: (await hold()).id });

    await expect(hold()).rejects.toMatchObject({ code: 'rate_limited', details: { reason: 'unpaid_holds' } });
    await stack.advanceClock(24 * 60);
    expect(await outcomeOf(hold())).toBe('ok');
  });

  test('loses its holds when it is suspended, those for a relative too, and keeps what it paid for', async () => {
    const mother = await given.pilgrim();
    const { member } = await given.member(mother, { canBook: true });
    const { offering } = await given.paidOrder({ pilgrim: member, category: 'extra' });
    await member.placeOrder(checkoutOf(offering, member, { quantity: 20 }));
    await member.placeOrder(checkoutOf(offering, mother, { quantity: 20, pilgrimId: mother.id }));

    await (await given.admin()).updateUser({ id: member.id, status: 'suspended' });
    expect(await bookedOn(offering)).toBe(1);
  });
});

test('asking what became of a checkout gives its order or, if it has not arrived, keeps it from ever making one', async () => {
  const [pilgrim, { offering }] = [await given.pilgrim({ toppedUpIdr: 3_000_000 }), await given.offering()];
  const send = (idempotencyKey: string) =>
    pilgrim.placeOrder(checkoutOf(offering, pilgrim, { paymentMethod: 'wallet' }), { idempotencyKey });

  const { id } = await send('answered');
  expect(await pilgrim.recoverCheckout({ key: 'answered' })).toEqual({ orderId: id });
  expect(await (await given.pilgrim()).recoverCheckout({ key: 'answered' })).toEqual({ orderId: null });

  expect(await pilgrim.recoverCheckout({ key: 'late' })).toEqual({ orderId: null });
  expect(await outcomeOf(send('late'))).toBe('409 key_reused');
  expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 2_000_000 });
});
