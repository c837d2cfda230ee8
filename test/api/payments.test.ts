import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { slots, wallets } from '@sesafar/database';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { postCallback } from '../support/callbacks';
import { outcomeOf, tally, testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();

/** An order whose payment page is open. */
async function atPaymentPage(wish?: Parameters<typeof given.order>[0]) {
  const made = await given.order(wish);
  const pay = () => made.pilgrim.payOrder({ id: made.order.id, paymentMethod: 'gateway' });
  return { ...made, ...(await pay()), pay, reread: () => made.pilgrim.getOrder({ id: made.order.id }) };
}

describe('paying at the gateway', () => {
  test('again opens the same charge, with the same deadline', async () => {
    const { order, paymentUrl, pay } = await atPaymentPage();
    await stack.advanceClock(20);
    expect(await pay()).toMatchObject({
      paymentUrl,
      order: { expiresAt: order.expiresAt, payments: [{ state: 'open' }] },
    });
    expect((await stack.charges.read(order.payments[0]!.id))!.expiresAt).toBe(order.expiresAt);
  });

  test('after a failure opens a new charge, and the order waits meanwhile', async () => {
    const { paymentUrl, pay, reread } = await atPaymentPage();
    await payInSandbox(paymentUrl, 'failure');
    expect(await reread()).toMatchObject({ status: 'awaiting_payment', allowedActions: ['pay', 'cancel'] });
    await payInSandbox((await pay()).paymentUrl);
    expect(await reread()).toMatchObject({
      status: 'paid',
      payments: [{ state: 'failed' }, { state: 'succeeded', applied: true }],
    });
  });

  test('while it is down keeps the order, and works on its return', async () => {
    const { pilgrim, order } = await given.order();
    vi.spyOn(services.gateway, 'createCharge').mockRejectedValueOnce(new Error('down'));
    expect(await outcomeOf(given.pay(pilgrim, order))).toBe('503 gateway_unavailable');
    expect(await given.pay(pilgrim, order)).toMatchObject({ status: 'paid', payments: [{ applied: true }] });
  });

  test('is no longer possible once the order is cancelled', async () => {
    const { pilgrim, order } = await atPaymentPage();
    await pilgrim.cancelOrder({ id: order.id });
    await stack.advanceClock(0);
    expect((await stack.charges.read(order.payments[0]!.id))!.state).toBe('expired');
  });
});

describe('a callback', () => {
  test('that comes twice at once makes one payment, one timeline entry and one notification', async () => {
    const { pilgrim, paymentUrl, reread } = await atPaymentPage();
    await payInSandbox(paymentUrl, 'success_twice');
    await payInSandbox(paymentUrl, 'resend');
    expect(await reread()).toMatchObject({
      timeline: [{ status: 'awaiting_payment' }, { status: 'paid' }],
      payments: [{ applied: true }],
      refunds: [],
    });
    expect((await pilgrim.listNotifications()).items.map(({ title }) => title)).toEqual([
      'Payment received',
      'Awaiting payment',
    ]);
  });

  test('that is forged or stale pays nothing, and an old failure undoes no success', async () => {
    const { order, paymentUrl, reread } = await atPaymentPage();
    const success = {
      reference: order.payments[0]!.id,
      state: 'succeeded',
      amountIdr: order.totalIdr,
      channel: 'card',
    } as const;
    expect(await postCallback(stack.apiUrl, success, { secret: randomBytes(32).toString('base64') })).toBe(401);
    expect(await postCallback(stack.apiUrl, success, { sentAt: new Date(Date.now() - 600_000) })).toBe(401);
    expect(await postCallback(stack.apiUrl, { ...success, reference: order.id })).toBe(404);
    expect((await reread()).status).toBe('awaiting_payment');
    await payInSandbox(paymentUrl);
    expect(await postCallback(stack.apiUrl, { ...success, state: 'failed' })).toBe(204);
    expect(await reread()).toMatchObject({ status: 'paid', payments: [{ state: 'succeeded' }] });
  });

  test.each([1, 61])('that never comes is made up for by asking, %i minutes on', async (minutes) => {
    const { paymentUrl, reread } = await atPaymentPage();
    await payInSandbox(paymentUrl, 'success_silent');
    await stack.advanceClock(minutes);
    expect((await reread()).status).toBe('paid');
  });
});

describe('stray money', () => {
  test('in the wrong amount pays nothing and goes back', async () => {
    const { paymentUrl, reread } = await atPaymentPage();
    await payInSandbox(paymentUrl, 'wrong_amount');
    await stack.advanceClock(0);
    expect(await reread()).toMatchObject({
      status: 'awaiting_payment',
      refunds: [{ reason: 'wrong_amount', amountIdr: 999_000, state: 'sent' }],
    });
  });

  test('that arrives after the hold ended and the slot filled revives nothing and goes back', async () => {
    const { partner, offering, paymentUrl, reread } = await atPaymentPage({ quota: 1 });
    await stack.advanceClock(61);
    await given.paidOrder({ partner, offering });
    await payInSandbox(paymentUrl, 'success_late');
    await stack.advanceClock(0);
    expect(await reread()).toMatchObject({
      status: 'cancelled',
      refunds: [{ reason: 'late', amountIdr: 1_000_000, state: 'sent' }],
    });
    expect((await guest.getOffering({ id: offering.id })).slots).toMatchObject([{ booked: 1 }]);
  });
});

describe('a gateway refund', () => {
  test('is in progress until the gateway sends it, and is asked for under one key', async () => {
    const { pilgrim, order } = await given.paidOrder();
    const { refund } = services.gateway;
    const replyLost = vi
      .spyOn(services.gateway, 'refund')
      .mockImplementation((asked) => refund(asked).then(() => Promise.reject(new Error('timed out'))));
    await pilgrim.cancelOrder({ id: order.id });
    await stack.advanceClock(2);
    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ status: 'cancelled', refundInProgress: true });
    replyLost.mockRestore();
    await stack.advanceClock(2);
    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ status: 'refunded', refundInProgress: false });
    expect((await stack.charges.read(order.payments[0]!.id))!.refunds).toMatchObject([
      { amountIdr: 1_000_000, state: 'sent' },
    ]);
  });

  test('that is refused goes to the bank account that the payer names, once', async () => {
    const [{ pilgrim, partner, order }, admin] = [
      await given.paidOrder({ channel: 'bank_transfer' }),
      await given.admin(),
    ];
    await partner.rejectOrder({ id: order.id });
    await stack.advanceClock(0);
    const { id, state } = (await pilgrim.listRefunds()).items[0]!;
    expect(state).toBe('needs_account');
    const account = { bankName: 'BSI', accountNo: '0071-234 567', accountName: 'Siti Rahmawati' };
    expect(await outcomeOf(admin.setRefundAccount({ id, ...account }))).toBe('403 forbidden');
    expect(await pilgrim.setRefundAccount({ id, ...account })).toMatchObject({
      state: 'to_transfer',
      bankAccount: { accountNo: '0071234567' },
    });
    expect(
      await tally(['TRF-1', 'TRF-2'].map((transferRef) => admin.recordRefundTransfer({ id, transferRef }))),
    ).toEqual({ ok: 1, '409 already_decided': 1 });
    expect((await pilgrim.getOrder({ id: order.id })).status).toBe('refunded');
  });
});

describe('a wallet', () => {
  test('that is disabled answers 403, keeps its balance and still takes refunds', async () => {
    const [{ pilgrim, order }, admin] = [
      await given.paidOrder({ by: 'wallet', toppedUpIdr: 1_500_000 }),
      await given.admin(),
    ];
    await admin.updateUser({ id: pilgrim.id, walletEnabled: false });
    expect(
      await tally([pilgrim.getWallet(), pilgrim.listWalletTx(), pilgrim.topUpWallet({ amountIdr: 10_000 })]),
    ).toEqual({ '403 wallet_disabled': 3 });
    await pilgrim.cancelOrder({ id: order.id });
    await admin.updateUser({ id: pilgrim.id, walletEnabled: true });
    expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 1_500_000 });
  });

  test('is topped up once for one key, within the limits', async () => {
    const pilgrim = await given.pilgrim({ toppedUpIdr: 0 });
    expect(await tally([9_999, 100_000_001].map((amountIdr) => pilgrim.topUpWallet({ amountIdr })))).toEqual({
      '400 invalid_request': 2,
    });
    for (let sent = 0; sent < 2; sent++) {
      await payInSandbox(
        (await pilgrim.topUpWallet({ amountIdr: 'Rp 250.000' }, { idempotencyKey: 'top-up' })).paymentUrl,
        sent ? 'resend' : 'success_twice',
      );
    }
    expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 250_000 });
  });
});

test('the invariants find a seat and a rupiah that went astray', async () => {
  const { pilgrim, slot } = await given.paidOrder({ by: 'wallet' });
  const tampered = services.transact(async (tx) => {
    await tx.update(slots).set({ booked: 0 }).where(eq(slots.id, slot.id));
    await tx.update(wallets).set({ balanceIdr: 4_000_001 }).where(eq(wallets.userId, pilgrim.id));
    throw (await findBreaches(tx)).map(({ ids }) => ids);
  });
  await expect(tampered).rejects.toEqual([[slot.id], [pilgrim.id]]);
});
