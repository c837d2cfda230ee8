import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isRefusal, type MonthBooks } from '@sesafar/contract';
import { newId } from '@sesafar/database';
import { MINUTE_MS, monthInJakarta, monthsLater } from '@sesafar/rules';
import { keepBooks } from '../../apps/server/src/modules/finance/keep-books';
import { spanOf } from '../../apps/server/src/modules/ledger/sales';
import { postTransfers } from '../../apps/server/src/modules/ledger/transfers';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import type { Person } from '../support/given';
import { companyAccount, finish } from '../support/payouts';
import { sheetsOf } from '../support/spreadsheets';
import { testStack } from './test-stack';

const { stack, services, given } = await testStack();
const admin = await given.admin();

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const thisMonth = () => monthInJakarta(stack.clock.now());
const windTo = (moment: Date, minutes: number) =>
  stack.clock.setOffset(moment.getTime() + minutes * MINUTE_MS - Date.now());

async function sandboxTotals() {
  const taken = (await stack.charges.list()).filter(({ state }) => state === 'succeeded');
  const sent = taken.flatMap(({ refunds }) => refunds).filter(({ state }) => state === 'sent');
  return [taken, sent].map((each) => sum(each.map(({ amountIdr }) => amountIdr)));
}

test('a year of random orders, parts, refunds and payouts closes each month to the rupiah, and for good', async () => {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: 1448, numRuns: 2000 });
  const below = (bound: number) => draws.pop()! % bound;
  const pick = <Item>(items: readonly Item[]) => items[below(items.length)]!;

  await admin.updateOperatorSettings({ commissionPercent: 2.75 });
  const terms = { depositIdr: 5_000_000, startsInDays: 500, quota: 500, category: 'hotel' } as const;
  const sales = [
    await given.offering({ ...terms, priceIdr: 31_999_999 }),
    await given.offering({ ...terms, priceIdr: 27_500_001 }),
  ];
  for (const { partner } of sales) await partner.setBankAccount(companyAccount);
  const pilgrims = [await given.pilgrim({ toppedUpIdr: 90_000_000 }), await given.pilgrim({ toppedUpIdr: 50_000_000 })];
  const placed: { id: string; pilgrim: Person }[] = [];
  let bankOutIdr = 0;

  async function place() {
    const [pilgrim, channel] = [pick(pilgrims), pick(['card', 'qris', 'bank_transfer'] as const)];
    const { order } = await given.confirmedOrder({
      ...pick(sales),
      pilgrim,
      channel,
      checkout: { plan: pick(['full', 'deposit'] as const) },
    });
    placed.push({ id: order.id, pilgrim });
  }
  const acts: Record<string, (order: (typeof placed)[number], amountIdr: number) => Promise<unknown>> = {
    payPart: async ({ id, pilgrim }, amountIdr) =>
      payInSandbox(
        (await pilgrim.payOrder({ id, amountIdr, paymentMethod: 'gateway' })).paymentUrl,
        pick(['success', 'wrong_amount'] as const),
      ),
    payFromWallet: ({ id, pilgrim }, amountIdr) => pilgrim.payOrder({ id, amountIdr, paymentMethod: 'wallet' }),
    refund: ({ id }, amountIdr) => admin.refundOrder({ id, amountIdr, note: 'Goodwill' }),
    cancel: ({ id }, refundIdr) => admin.cancelOrder({ id, refundIdr, note: 'By the policy' }),
    finish: (order) => finish(admin, order),
    async payOut(_order, amountIdr) {
      await admin.recordPayout({ id: pick(sales).partner.partnerId, amountIdr, advance: true, transferRef: newId() });
      bankOutIdr += amountIdr;
    },
    async emptyWallet({ pilgrim }, amountIdr) {
      await admin.payOutWallet({ id: pilgrim.id, amountIdr, transferRef: newId(), ...companyAccount });
      bankOutIdr += amountIdr;
    },
  };

  const closed: MonthBooks[] = [];
  const done = new Set<string>();
  while (closed.length < 12) {
    const month = thisMonth();
    await place().then(place);
    for (let step = 0; step < 10; step++) {
      const [name, act] = pick(Object.entries(acts));
      await act(pick(placed.slice(-6)), 100_000 + below(3_000_000)).then(
        () => done.add(name),
        (error) => (isRefusal(error) && error.status < 500) || Promise.reject(error),
      );
    }
    await stack.advanceClock(0);
    for (const { id, amountIdr } of (await admin.listOwedRefunds({ view: 'needs_account' })).items.slice(1)) {
      await admin.recordRefundTransfer({ id, transferRef: newId() });
      bankOutIdr += amountIdr;
    }
    expect((await admin.getMonthBooks()).closed).toBe(false);
    await windTo(spanOf(month).before, 1);
    await keepBooks(services);

    const books = await admin.getMonthBooks({ month });
    expect(books.closed).toBe(true);
    expect(books.lines.opening).toEqual(closed.at(-1)?.lines.closing ?? books.lines.settledOutside);
    closed.push(books);
    const [takenIdr = 0, sentIdr = 0] = await sandboxTotals();
    const soFar = (['gatewayInIdr', 'gatewayOutIdr', 'bankOutIdr'] as const).map((way) =>
      sum(closed.map(({ outside }) => outside[way])),
    );
    expect(soFar).toEqual([takenIdr, sentIdr, bankOutIdr]);
    const balances = await Promise.all(sales.map(({ partner }) => partner.getPartnerBalance()));
    expect(books.lines.closing).toMatchObject({
      total: takenIdr - sentIdr - bankOutIdr,
      partners: sum(balances.map(({ payableIdr }) => payableIdr)),
      wallets: sum(await Promise.all(pilgrims.map(async (each) => (await each.getWallet()).balanceIdr))),
    });
  }
  expect([...done].sort()).toEqual(Object.keys(acts).sort());
  expect(await Promise.all(closed.map(({ month }) => admin.getMonthBooks({ month })))).toEqual(closed);

  const { month, outside, lines } = closed.findLast((books) => Object.values(books.outside).every(Boolean))!;
  const [summary = [], entries = []] = await sheetsOf(await admin.exportLedger({ month }));
  const totalWith = (reference: string) =>
    sum(entries.filter((row) => row[reference]).map((row) => Number(row['Amount (Rp)'])));
  expect(summary.at(-1)).toMatchObject({ 'Total (Rp)': lines.closing.total, 'Operator (Rp)': lines.closing.operator });
  expect(totalWith('Gateway reference')).toBe(outside.gatewayInIdr + outside.gatewayOutIdr);
  expect(totalWith('Bank reference')).toBe(outside.bankOutIdr);
}, 120_000);

/** A wallet's payout that starts a minute before the month ends, and commits once the books have tried to close. */
async function straddleMidnight(writes: 'before' | 'after') {
  const { id: userId } = await given.pilgrim({ toppedUpIdr: 50_000 });
  const month = thisMonth();
  await windTo(spanOf(month).before, -1);
  const meanwhile = await services.transact(async (tx) => {
    const post = () =>
      postTransfers(tx, { kind: 'payment', causeId: newId(), from: 'wallet', to: 'bank', amountIdr: 7, userId });
    if (writes === 'before') post();
    await tx.execute('select');
    await windTo(spanOf(month).before, 1);
    await keepBooks(services);
    if (writes === 'after') post();
    return admin.getMonthBooks({ month });
  });
  await keepBooks(services);
  const [ended, next] = [
    await admin.getMonthBooks({ month }),
    await admin.getMonthBooks({ month: monthsLater(month, 1) }),
  ];
  return {
    closedMeanwhile: meanwhile.closed,
    closed: ended.closed,
    paidOut: [ended, next].map(({ outside }) => outside.bankOutIdr),
  };
}

test('a month stays open for a transfer that is being written, and one that comes too late goes in the next', async () => {
  expect(await straddleMidnight('before')).toEqual({ closedMeanwhile: false, closed: true, paidOut: [7, 0] });
  expect(await straddleMidnight('after')).toEqual({ closedMeanwhile: true, closed: true, paidOut: [0, 7] });
});
