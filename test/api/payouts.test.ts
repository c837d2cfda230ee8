import { expect, test } from 'vitest';
import { companyAccount, finish } from '../support/payouts';
import { sheetsOf } from '../support/spreadsheets';
import { outcomeOf, tally, testStack } from './test-stack';

const JT = 1_000_000;
const DAY_MINUTES = 24 * 60;
const { stack, given } = await testStack();
const [admin, colleague] = [await given.admin(), await given.admin()];

async function saleAt(commissionPercent: number, wish?: Parameters<typeof given.offering>[0]) {
  const sale = await given.offering(wish);
  const id = sale.partner.partnerId;
  await admin.setPartnerCommission({ id, commissionPercent });
  await sale.partner.setBankAccount(companyAccount);
  return { sale, id, partner: sale.partner };
}

test('448 jt paid, 16 refunded and 3% make 419,04 jt payable, and a later refund is set against the next payout', async () => {
  const { sale, id, partner } = await saleAt(3, { category: 'hotel', priceIdr: 32 * JT });
  const { order } = await given.confirmedOrder({ ...sale, checkout: { quantity: 14 } });
  await admin.refundOrder({ id: order.id, amountIdr: 16 * JT, note: 'One room fewer' });
  expect(await partner.getPartnerBalance()).toEqual({ heldIdr: 419_040_000, payableIdr: 0, paidOutIdr: 0 });
  await stack.advanceClock(0);
  await finish(admin, order);
  expect(await partner.getPartnerBalance()).toEqual({ heldIdr: 0, payableIdr: 419_040_000, paidOutIdr: 0 });
  expect((await admin.listPayees()).items).toMatchObject([{ id, payableIdr: 419_040_000 }]);
  expect((await admin.getQueues()).payouts.count).toBe(1);

  await expect(admin.recordPayout({ id, amountIdr: 419_040_001, transferRef: 'A' })).rejects.toMatchObject({
    code: 'payout_too_large',
    details: { mostIdr: 419_040_000 },
  });
  const { id: payoutId } = await admin.recordPayout({ id, amountIdr: 419_040_000, transferRef: 'A' });
  await admin.refundOrder({ id: order.id, amountIdr: 2 * JT, note: 'No hot water' });
  expect(await partner.getPartnerBalance()).toEqual({ heldIdr: 0, payableIdr: -1_940_000, paidOutIdr: 419_040_000 });
  expect((await admin.listPayees()).items).toEqual([]);

  const behindIt = { paidIdr: 448 * JT, refundedIdr: 16 * JT, commissionIdr: 12_960_000, netIdr: 419_040_000 };
  expect(await partner.getSettlement({ id, payoutId })).toMatchObject({
    ...behindIt,
    broughtForwardIdr: 0,
    carriedForwardIdr: 0,
    payout: { bankAccount: companyAccount },
  });
  expect((await partner.listSettledOrders({ id, payoutId })).items).toMatchObject([{ ...behindIt, code: order.code }]);
  expect(await partner.getSettlement({ id })).toMatchObject({
    paidIdr: 0,
    refundedIdr: 2 * JT,
    commissionIdr: -60_000,
    broughtForwardIdr: 0,
    carriedForwardIdr: -1_940_000,
  });
});

test('an advance may take what confirmed orders hold, but nothing of one that is only paid', async () => {
  const { sale, id, partner } = await saleAt(2.5, { priceIdr: 1_000_001 });
  const { order } = await given.confirmedOrder(sale);
  await given.paidOrder(sale);
  const pay = (amountIdr: number, advance?: boolean) =>
    outcomeOf(admin.recordPayout({ id, amountIdr, advance, transferRef: 'B' }));
  expect([await pay(1), await pay(975_002, true), await pay(975_001, true)]).toEqual([
    '409 payout_too_large',
    '409 payout_too_large',
    'ok',
  ]);
  expect(await partner.getPartnerBalance()).toEqual({ heldIdr: 1_950_002, payableIdr: -975_001, paidOutIdr: 975_001 });
  await finish(admin, order);
  expect(await admin.getPayee({ id })).toMatchObject({ heldIdr: 975_001, payableIdr: 0, mostAdvanceIdr: 0 });
});

test('two admins paying one partner at once pay once, and so does a request that is sent again', async () => {
  const { sale, id, partner } = await saleAt(0, { priceIdr: 9 * JT });
  await given.completedOrder(sale);
  const both = (amountIdr: number, one: string, other: string) =>
    tally([
      admin.recordPayout({ id, amountIdr, transferRef: one }),
      colleague.recordPayout({ id, amountIdr, transferRef: other }),
    ]);
  expect(await both(JT, 'TRF-1', ' trf-1')).toEqual({ ok: 1, '409 reference_used': 1 });
  expect(await both(7 * JT, 'TRF-2', 'TRF-3')).toEqual({ ok: 1, '409 payout_too_large': 1 });
  const last = () => admin.recordPayout({ id, amountIdr: JT, transferRef: 'TRF-4' }, { idempotencyKey: 'last' });
  expect(await last()).toEqual(await last());
  expect(await partner.getPartnerBalance()).toMatchObject({ payableIdr: 0, paidOutIdr: 9 * JT });
  expect((await partner.listPayouts({ id })).items.map(({ amountIdr }) => amountIdr)).toEqual([JT, 7 * JT, JT]);
});

test('a new bank account is mailed to the owner, is new for three days, and stops a transfer to the old one', async () => {
  const { partner } = await given.completedOrder();
  const id = partner.partnerId;
  const pay = () => outcomeOf(admin.recordPayout({ id, amountIdr: 1, transferRef: 'C', seenAccount: companyAccount }));
  expect(await admin.recordPayout({ id, amountIdr: 1, transferRef: 'A' })).toMatchObject({ bankAccount: null });
  const other = await partner.setBankAccount({ ...companyAccount, accountNo: '700-123 9999' });
  expect(await pay()).toBe('409 bank_account_changed');
  await expect
    .poll(
      () =>
        stack.inbox
          .list(partner.email)
          .map(({ text }) => text)
          .join(),
      { timeout: 5000 },
    )
    .toContain('ending in 9999');

  await stack.advanceClock(3 * DAY_MINUTES - 1);
  expect((await admin.getPayee({ id })).bankAccount?.isNew).toBe(true);
  await partner.setBankAccount(other);
  await stack.advanceClock(1);
  expect((await admin.getPayee({ id })).bankAccount?.isNew).toBe(false);
});

test("an order keeps the rate that it was bought at, the partner's own before the operator's", async () => {
  const sale = await given.offering();
  const id = sale.partner.partnerId;
  await given.paidOrder(sale);
  expect(await admin.updateOperatorSettings({ commissionPercent: '1,15 %' })).toMatchObject({
    commissionPercent: 1.15,
  });
  await given.paidOrder(sale);
  await admin.setPartnerCommission({ id, commissionPercent: 10 });
  await given.paidOrder(sale);
  expect(await admin.setPartnerCommission({ id, commissionPercent: null })).toMatchObject({
    heldIdr: JT + 988_500 + 900_000,
    commissionPercent: 1.15,
    ownCommission: false,
  });
  for (const commissionPercent of [1.155, -1, 100.01, ''])
    expect(await outcomeOf(admin.updateOperatorSettings({ commissionPercent }))).toBe('400 invalid_request');
  expect(await admin.updateOperatorSettings({ commissionPercent: 0 })).toMatchObject({ commissionPercent: 0 });
});

test('an order in parts is one sale, is queued once its balance is late, and exports with all its money', async () => {
  const { sale, partner } = await saleAt(0, { priceIdr: 30 * JT, depositIdr: 5 * JT, startsInDays: 35 });
  const { order, pilgrim } = await given.confirmedOrder({
    ...sale,
    toppedUpIdr: 10 * JT,
    checkout: { plan: 'deposit' },
  });
  const { id } = order;
  await pilgrim.payOrder({ id, paymentMethod: 'wallet', amountIdr: 10 * JT });
  await admin.refundOrder({ id, amountIdr: JT, note: 'Goodwill' });
  expect((await partner.getPartnerOverview()).sales).toMatchObject({ orders: 1, paidIdr: 15 * JT, netIdr: 14 * JT });
  const [, entries] = await sheetsOf(await partner.getSalesStatement());
  expect(entries?.map((entry) => entry.For)).toEqual([
    'First payment',
    'Towards the balance',
    'Refund by the Sesafar team',
  ]);
  const [rows] = await sheetsOf(
    await admin.exportOrders({ userId: pilgrim.id, from: given.inDays(0), to: given.inDays(0) }),
  );
  expect(rows).toMatchObject([{ Payments: 2, 'Paid (Rp)': 15 * JT, 'Credits (Rp)': JT, 'Balance (Rp)': 15 * JT }]);

  const late = async () => (await admin.findOrders({ view: 'balance_overdue' })).items.map((each) => each.id);
  await stack.advanceClock(5 * DAY_MINUTES);
  expect(await late()).toEqual([]);
  await stack.advanceClock(DAY_MINUTES);
  expect(await late()).toEqual([id]);
  expect((await admin.getQueues()).balance_overdue.count).toBe(1);
  await given.pay(pilgrim, order);
  expect(await late()).toEqual([]);
});
