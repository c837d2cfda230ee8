import { expect, test } from 'vitest';
import { dayInJakarta, MINUTE_MS, monthOf, monthsLater, startInJakarta } from '@sesafar/rules';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { sheetsOf } from '../support/spreadsheets';
import { testStack } from './test-stack';

const { stack, given } = await testStack();

test("the statement agrees with payments and refunds to the rupiah, across a month's end in Jakarta", async () => {
  const month = monthsLater(monthOf(dayInJakarta(stack.clock.now())), 1);
  const next = monthsLater(month, 1);
  await stack.advanceClock(
    Math.floor((startInJakarta(`${next}-01`).getTime() - stack.clock.now().getTime()) / MINUTE_MS) - 20,
  );

  const sale = await given.offering({ category: 'hotel', title: '=1+1', priceIdr: 50_000_001, quota: 100 });
  const { partner } = sale;
  const large = await given.confirmedOrder({ ...sale, checkout: { quantity: 45 } });
  const byWallet = await given.paidOrder({ ...sale, by: 'wallet', toppedUpIdr: 60_000_000 });
  await partner.rejectOrder({ id: byWallet.order.id });
  const stray = await given.order(sale);
  await payInSandbox(
    (await stray.pilgrim.payOrder({ id: stray.order.id, paymentMethod: 'gateway' })).paymentUrl,
    'wrong_amount',
  );

  await stack.advanceClock(40);
  await (await given.admin()).cancelOrder({ id: large.order.id, note: 'By the policy', refundIdr: 1_000_000_007 });

  const months = [
    { month, orders: 2, paidIdr: 2_300_000_046, refundedIdr: 50_000_001, netIdr: 2_250_000_045 },
    { month: next, orders: 0, paidIdr: 0, refundedIdr: 1_000_000_007, netIdr: -1_000_000_007 },
  ];
  expect(await partner.getSales({ months: 2 })).toEqual({ months, firstMonth: month });
  expect((await partner.getSales({ until: month, months: 1 })).months).toEqual([months[0]]);
  expect((await partner.getPartnerOverview()).sales).toEqual(months[1]);

  const [byMonth, entries] = await sheetsOf(await partner.getSalesStatement({ months: 2 }));
  expect(byMonth?.map(Object.values)).toEqual([
    ...months.map(Object.values),
    ['Total', 2, 2_300_000_046, 1_050_000_008, 1_250_000_038],
  ]);
  expect(entries).toMatchObject([
    { Order: large.order.code, Offering: '=1+1', 'Paid (Rp)': 2_250_000_045 },
    { Order: byWallet.order.code, 'Paid (Rp)': 50_000_001 },
    { Order: byWallet.order.code, 'Refunded (Rp)': 50_000_001 },
    { Order: large.order.code, 'Refunded (Rp)': 1_000_000_007, 'Date (WIB)': new Date(`${next}-01`) },
  ]);
});
