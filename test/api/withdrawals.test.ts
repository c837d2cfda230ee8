import { describe, expect, test } from 'vitest';
import { JT, parentsTrip } from '../support/parents-trip';
import { orderRow, racing } from './race';
import { outcomeOf, testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();
const [partner, admin, race] = [await given.partner(), await given.admin(), racing(services)];
const atH20 = { startsInDays: 20, balanceDueDays: 10, confirmed: true };

test.each([
  ['full', { feeIdr: 16 * JT, refundIdr: 16 * JT }, 0],
  ['deposit', { feeIdr: 5 * JT, refundIdr: 0 }, 27 * JT],
] as const)(
  'of 2 × 32 jt, with half as the fee from H-21, one withdraws at H-20: paid by %s',
  async (plan, quote, balanceIdr) => {
    const { id, offering, daughter, mother, father } = await parentsTrip(given, partner, {
      ...atH20,
      checkout: { plan },
    });
    const travellerIds = [father.id];
    expect(await daughter.getCancelQuote({ id, travellers: 1 })).toEqual(quote);
    expect(await outcomeOf(daughter.withdrawTravellers({ id, travellerIds }))).toBe('409 invalid_transition');
    await daughter.requestCancellation({ id, travellerIds, reason: 'Ill' });
    expect(await outcomeOf(daughter.requestCancellation({ id, reason: 'Both' }))).toBe('409 cancel_requested');

    await admin.withdrawTravellers({ id, travellerIds });
    expect(await admin.withdrawTravellers({ id, travellerIds })).toMatchObject({
      ...{
        status: 'confirmed',
        quantity: 1,
        totalIdr: 32 * JT,
        feesIdr: quote.feeIdr,
        refundedIdr: quote.refundIdr,
        balanceIdr,
      },
      ...{ travellerIds: [mother.id], withdrawn: [{ name: 'Slamet' }], cancelRequest: { state: 'approved' } },
    });
    const [slot] = (await guest.getOffering({ id: offering.id })).slots;
    expect(slot!.booked).toBe(1);
    expect((await partner.listManifest({ id: slot!.id })).items).toMatchObject([{ travellers: [{ name: 'Sumarni' }] }]);
    expect(await outcomeOf(daughter.removeTraveller({ id: father.id }))).toBe('ok');
  },
);

test('before confirmation a traveller leaves at once with their share, the last one cancels, and a hold can only be cancelled', async () => {
  const { id, daughter, mother, father } = await parentsTrip(given, partner);
  const withdraw = (traveller: { id: string }) => daughter.withdrawTravellers({ id, travellerIds: [traveller.id] });
  expect(await withdraw(father)).toMatchObject({ status: 'paid', paidIdr: 5 * JT, feesIdr: 0, balanceIdr: 27 * JT });
  expect(await withdraw(mother)).toMatchObject({ status: 'refunded', paidIdr: 0, balanceIdr: 0 });
  expect(await daughter.getWallet()).toEqual({ balanceIdr: 100 * JT });

  const hold = await parentsTrip(given, partner, { checkout: { paymentMethod: 'gateway' } });
  const leaving = hold.daughter.withdrawTravellers({ id: hold.id, travellerIds: [hold.father.id] });
  expect(await outcomeOf(leaving)).toBe('409 invalid_transition');
});

test("asking fixes the fee, and only the buyer and the team read its reason and the doctor's letter", async () => {
  const cancelFees = [
    { daysBefore: 19, percent: 75 },
    { daysBefore: 30, percent: 25 },
  ];
  const { id, daughter } = await parentsTrip(given, partner, { ...atH20, cancelFees, checkout: { plan: 'full' } });
  const { member } = await given.member(daughter);
  const { cancelRequest } = await daughter.requestCancellation({
    id,
    reason: 'A stroke',
    letterKey: await given.file(daughter),
  });
  expect(cancelRequest).toMatchObject({ feeIdr: 16 * JT, hasLetter: true, travellerIds: null });
  for (const other of [member, partner])
    expect((await other.getOrder({ id })).cancelRequest).toMatchObject({ reason: '', hasLetter: false });

  await stack.advanceClock(2 * 24 * 60);
  expect(await admin.getCancelQuote({ id })).toEqual({ feeIdr: 16 * JT, refundIdr: 48 * JT });
  await admin.cancelOrder({ id, note: 'As asked' });
  expect(await partner.getOrder({ id })).toMatchObject({
    status: 'refunded',
    refundedIdr: 48 * JT,
    feesIdr: 16 * JT,
    refunds: [],
  });
});

test('a confirmed order with no tiers has no figure', async () => {
  const { id, daughter } = await parentsTrip(given, partner, { cancelFees: [], confirmed: true });
  expect(await daughter.getCancelQuote({ id })).toEqual({ feeIdr: null, refundIdr: null });
});

test('a refund of a part makes no debt, goes to the newest payment first, and is possible after completion', async () => {
  const { id, order, daughter } = await parentsTrip(given, partner, { confirmed: true });
  const refund = (amountIdr: number) =>
    admin.refundOrder({ id, amountIdr, note: 'No bus' }, { idempotencyKey: `${id} ${amountIdr}` });
  await refund(2 * JT);
  expect(await refund(2 * JT)).toMatchObject({ paidIdr: 8 * JT, creditsIdr: 2 * JT, balanceIdr: 54 * JT });
  expect(await outcomeOf(refund(8 * JT + 1))).toBe('400 invalid_request');

  await given.pay(daughter, order);
  await admin.startOrder({ id });
  await admin.completeOrder({ id });
  const { status, paidIdr, refunds } = await refund(55 * JT);
  expect([status, paidIdr]).toEqual(['completed', 7 * JT]);
  expect(refunds.slice(1)).toMatchObject([
    { method: 'gateway', amountIdr: 54 * JT },
    { method: 'wallet', amountIdr: JT },
  ]);
});

describe('whichever comes first of two admins on one request', () => {
  test.each([
    ['approve', 'decline', 1],
    ['decline', 'approve', 2],
  ])('%s', async (first, second, quantity) => {
    const { id, daughter, father, read } = await parentsTrip(given, partner, atH20);
    const [other, travellerIds] = [await given.admin(), [father.id]];
    const requestId = (await daughter.requestCancellation({ id, travellerIds, reason: 'Ill' })).cancelRequest!.id;
    const outcomes = await race(orderRow({ id }), first, {
      approve: () => admin.withdrawTravellers({ id, travellerIds, requestId }),
      decline: () => other.declineCancellation({ id, requestId, note: 'Too late' }),
    });
    expect([outcomes, (await read()).quantity]).toEqual([{ [first]: 'ok', [second]: '409 already_decided' }, quantity]);
  });
});
