import { expect } from 'vitest';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { outcomeOf, type testStack } from '../api/test-stack';
import { checkoutOf } from './given';
import { seededPicker } from './order-model';
import { createOracle, DEPOSIT_IDR, owedOn, PRICE_IDR, type Role, type Step } from './order-oracle';

const [QUOTA, WALLET_IDR, ORDERS_COMPARED] = [16, 7_000_000, 30];
const onward: Record<string, Step> = { paid: 'accept', confirmed: 'start', in_progress: 'complete' };

/** Runs random commands, and holds each outcome, order, wallet and seat count to the oracle's. Gives all that it met. */
export async function runAgainstOracle(
  { stack, given }: Awaited<ReturnType<typeof testStack>>,
  { seed, length }: { seed: number; length: number },
) {
  const [pick, oracle] = [seededPicker(seed, length * 8), createOracle(QUOTA)];
  const slots = [{ startDate: given.inDays(600), endDate: given.inDays(9000), quota: QUOTA }];
  const [{ offering, partner }, admin, stranger] = [
    await given.offering({ category: 'visa', slots, depositIdr: DEPOSIT_IDR }),
    await given.admin(),
    await given.pilgrim(),
  ];
  const buyers = await Promise.all(
    [1, 2].map(async () => ({ ...(await given.pilgrim({ toppedUpIdr: WALLET_IDR })), walletIdr: WALLET_IDR })),
  );
  const placed: { id: string; travellerIds: string[] }[] = [];
  const method = () => pick(['gateway', 'wallet'] as const);

  function book(): [string, Promise<unknown>] {
    const [buyer, quantity, paymentMethod] = [pick(buyers), pick([1, 2, 3]), method()];
    const plan = pick(['full', 'deposit'] as const);
    const placing = Promise.all(Array.from({ length: quantity }, () => buyer.addTraveller({ name: 'Sumarni' }))).then(
      (party) =>
        buyer.placeOrder(checkoutOf(offering, buyer, { travellerIds: party.map(({ id }) => id), paymentMethod, plan })),
    );
    return [oracle.book(buyer, quantity, paymentMethod, plan), placing.then((order) => placed.push(order))];
  }

  function act(): [string, Promise<unknown>] {
    const order = pick(oracle.orders.slice(-4));
    if (!order) return book();
    const [{ id, travellerIds }, buyer] = [
      placed[oracle.orders.indexOf(order)]!,
      buyers.find((each) => each === order.buyer)!,
    ];
    const kind = pick([
      'pay',
      'pay',
      'link',
      'onward',
      'onward',
      'onward',
      'any',
      'cancel',
      'withdraw',
      'credit',
      'ask',
      'ask',
      'decline',
    ]);
    if (kind === 'ask') return [oracle.askToCancel(order), buyer.requestCancellation({ id, reason: 'Ill' })];
    if (kind === 'decline') return [oracle.decline(order), admin.declineCancellation({ id, note: 'Too late' })];
    if (kind === 'credit')
      return [oracle.credit(order, 333_333), admin.refundOrder({ id, amountIdr: 333_333, note: 'Owed' })];
    if (kind === 'withdraw') {
      const [role, feeIdr] = [pick(['buyer', 'admin'] as const), pick([0, 0, 200_001])];
      const leaving = { buyer, admin }[role].withdrawTravellers({
        id,
        feeIdr,
        travellerIds: [travellerIds[order.quantity - 1]!],
      });
      return [oracle.withdrawOne(order, role, feeIdr), leaving];
    }
    if (kind === 'pay' || kind === 'link') {
      const [paymentMethod, payer] = [method(), kind === 'pay' ? buyer : pick(buyers)];
      const amountIdr = pick([400_000, 99_999, owedOn(order) || 1, ...(kind === 'pay' ? [undefined, undefined] : [])]);
      const paying =
        kind === 'pay'
          ? buyer.payOrder({ id, paymentMethod, amountIdr })
          : buyer
              .sendPaymentLink({ id, amountIdr: amountIdr! })
              .then((link) => payer.payByLink({ id: link.id, paymentMethod }));
      return [
        oracle.pay(order, paymentMethod, amountIdr, payer),
        paying.then(({ paymentUrl }) => paymentUrl && payInSandbox(paymentUrl)),
      ];
    }
    const anyStep = kind === 'cancel' ? kind : pick<Step>(['accept', 'reject', 'start', 'complete']);
    const step = (kind === 'onward' && onward[order.timeline.at(-1)!]) || anyStep;
    const role = kind === 'onward' ? 'partner' : pick<Role>(['buyer', 'partner', 'admin', 'admin', 'stranger']);
    const refundIdr = step === 'cancel' ? pick([undefined, undefined, 0, PRICE_IDR / 2, 4 * PRICE_IDR]) : undefined;
    const stepping = { buyer, partner, admin, stranger }[role][`${step}Order`]({ id, note: 'As agreed', refundIdr });
    return [oracle.step(order, step, role, refundIdr), stepping];
  }

  function wait(): [string, Promise<unknown>] {
    // No sum of these falls just short of a deadline, so the seconds that the test itself takes decide nothing.
    const minutes = pick([25, 25, 75, 1500]);
    return [oracle.wait(minutes), stack.advanceClock(minutes)];
  }

  async function expectSameState(after: string) {
    const read = async () => (await admin.findOrders({ partnerId: partner.partnerId, limit: ORDERS_COMPARED })).items;
    if ((await read()).some(({ refundInProgress }) => refundInProgress)) await stack.advanceClock(0);
    const orders = (await read()).reverse().map(({ timeline, refunds, balanceIdr, cancelRequest }) => ({
      balanceIdr,
      timeline: timeline.map(({ status }) => status),
      refundedIdr: refunds.reduce((sum, { amountIdr }) => sum + amountIdr, 0),
      request: cancelRequest?.state,
    }));
    const expected = oracle.orders.slice(-ORDERS_COMPARED);
    expect(orders, after).toEqual(
      expected.map((order) => ({
        balanceIdr: owedOn(order),
        timeline: order.timeline,
        refundedIdr: order.refundedIdr,
        request: order.request,
      })),
    );
    for (const buyer of buyers) expect(await buyer.getWallet(), after).toEqual({ balanceIdr: buyer.walletIdr });
    expect((await admin.getOffering({ id: offering.id })).slots[0]!.booked, after).toBe(oracle.booked());
  }

  const outcomes = new Set<string>();
  for (let done = 1; done <= length; done++) {
    const [expected, call] = pick([book, book, book, ...Array<typeof act>(12).fill(act), wait])();
    expect(await outcomeOf(call), `command ${done}`).toBe(expected);
    await expectSameState(`after command ${done}`);
    outcomes.add(expected);
  }
  return [...outcomes, ...new Set(oracle.orders.flatMap(({ timeline }) => timeline))];
}
