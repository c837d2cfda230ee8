import { describe, expect, test, vi } from 'vitest';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { bankAccount } from '../support/admin-cases';
import { codesOf } from '../support/codes';
import { outcomeOf, testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();
const { codeFor } = codesOf(stack, guest);
const admin = await given.admin();

async function owed(channel?: 'bank_transfer') {
  const { pilgrim, order } = await given.paidOrder({ channel, category: 'hotel' });
  const { id } = (await pilgrim.cancelOrder({ id: order.id })).refunds[0]!;
  await stack.advanceClock(0);
  return { pilgrim, order, id };
}

const breakRefunds = () =>
  vi.spyOn(services.gateway, 'refund').mockRejectedValue(new Error('The gateway answered 500'));
const waiting = async () =>
  Object.entries(await admin.getQueues()).flatMap(([name, { count }]) => (count ? `${count} ${name}` : []));

describe('a refund that the gateway keeps failing', () => {
  test('is in the queue after a day, and once an admin has taken it over the gateway never sends it', async () => {
    const broken = breakRefunds();
    const { pilgrim, order, id } = await owed();
    await stack.advanceClock(23 * 60);
    expect(await waiting()).toEqual([]);
    await stack.advanceClock(61);
    expect(await waiting()).toEqual(['1 stuck']);
    expect((await admin.listOwedRefunds({ view: 'stuck' })).items).toMatchObject([{ id }]);

    await admin.takeOverRefund({ id });
    broken.mockRestore();
    await stack.advanceClock(5);
    await pilgrim.setRefundAccount({ id, ...bankAccount });
    await admin.recordRefundTransfer({ id, transferRef: 'TRF-1' });
    expect((await pilgrim.getOrder({ id: order.id })).status).toBe('refunded');
    expect((await stack.charges.read(order.payments[0]!.id))!.refunds).toEqual([]);
    expect(await waiting()).toEqual([]);
  });

  test('cannot be taken over if the gateway turns out to have sent it', async () => {
    const broken = breakRefunds();
    const { pilgrim, id } = await owed();
    broken.mockRestore();
    expect(await outcomeOf(admin.takeOverRefund({ id, bankAccount }))).toBe('409 already_decided');
    await stack.advanceClock(2);
    expect((await pilgrim.listRefunds()).items).toMatchObject([{ state: 'sent', bankAccount: null }]);
  });
});

describe('a refund that waits for a bank account', () => {
  test('is in the queue, and an admin can settle it without its payer', async () => {
    const { pilgrim, order, id } = await owed('bank_transfer');
    expect(await waiting()).toEqual(['1 needs_account']);
    await admin.takeOverRefund({ id, bankAccount });
    expect(await admin.recordRefundTransfer({ id, transferRef: 'TRF-2', seenAccount: bankAccount })).toMatchObject({
      state: 'sent',
      bankAccount,
    });
    expect((await pilgrim.getOrder({ id: order.id })).status).toBe('refunded');
  });

  test('gets one from a suspended payer, who can sign in for that alone', async () => {
    const { pilgrim, id } = await owed('bank_transfer');
    await admin.updateUser({ id: pilgrim.id, status: 'suspended' });
    const signIn = async () => outcomeOf(guest.verifyCode(await codeFor({ email: pilgrim.email })));

    expect(await pilgrim.setRefundAccount({ id, ...bankAccount })).toMatchObject({ state: 'to_transfer' });
    expect(await signIn()).toBe('ok');
    expect(await outcomeOf(pilgrim.listOrders())).toBe('403 account_suspended');
    expect(await admin.getOwedRefund({ id })).toMatchObject({ payerSuspended: true });
    await admin.recordRefundTransfer({ id, transferRef: 'TRF-3' });
    expect(await signIn()).toBe('403 account_suspended');
  });
});

test('an account is not deleted while a transfer whose callback was lost may still be on its way back', async () => {
  const { pilgrim, order } = await given.order();
  const { paymentUrl } = await pilgrim.payOrder({ id: order.id, paymentMethod: 'gateway' });
  const slow = vi.spyOn(services.gateway, 'expireCharge').mockRejectedValue(new Error('timed out'));
  await payInSandbox(paymentUrl, 'success_silent', 'bank_transfer');
  await pilgrim.cancelOrder({ id: order.id });
  await expect(pilgrim.deleteMe()).rejects.toMatchObject({ code: 'account_in_use', details: { open: ['payment'] } });

  slow.mockRestore();
  await stack.advanceClock(2);
  await expect(pilgrim.deleteMe()).rejects.toMatchObject({ details: { open: ['refund'] } });
  const { id } = (await pilgrim.listRefunds()).items[0]!;
  await admin.recordRefundTransfer({ id, transferRef: 'TRF-4', seenAccount: bankAccount });
  expect(await outcomeOf(pilgrim.deleteMe())).toBe('ok');
});
