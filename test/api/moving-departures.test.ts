import { expect, test } from 'vitest';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { checkoutOf } from '../support/given';
import { behindSlotLock } from '../support/rosters';
import { outcomeOf, testStack } from './test-stack';

const { given, db } = await testStack();
const partner = await given.partner();
const days = (first: number, last = first + 8) => ({ startDate: given.inDays(first), endDate: given.inDays(last) });
const note = 'The airline changed the flight';

test('a move is previewed, takes orders and holds with their due dates, and happens once', async () => {
  const pilgrim = await given.pilgrim();
  await given.document(pilgrim, 'passport', { expiryDate: given.inDays(260) });
  const sale = await given.confirmedOrder({
    ...{ partner, pilgrim, depositIdr: 200_000, laterDocs: ['passport'] },
    cancelFees: [{ daysBefore: 365, percent: 10 }],
    checkout: { plan: 'deposit' },
  });
  const [{ id }, hold] = [sale.slot, await given.order({ partner, offering: sale.offering })];
  await partner.addOfficePilgrim({ id, name: 'Hasan', passportExpiry: given.inDays(100) });
  expect(await partner.previewDepartureChange({ id, ...days(80) })).toMatchObject({
    ...{ orders: 1, holds: 1, needsAdmin: null, obstacle: null },
    people: [
      { orderCode: sale.order.code, failing: [{ type: 'passport', already: false }] },
      { name: 'Hasan', failing: [{ already: true }] },
    ],
  });

  for (let tap = 0; tap < 2; tap++)
    expect(await partner.moveDeparture({ id, ...days(80), note })).toMatchObject({ ...days(80), booked: 3 });
  expect(await pilgrim.getOrder({ id: sale.order.id })).toMatchObject({
    ...days(80),
    balanceDueDate: given.inDays(50),
  });
  expect(await hold.pilgrim.getOrder({ id: hold.order.id })).toMatchObject(days(80));
  expect(await pilgrim.getCancelQuote({ id: sale.order.id })).toMatchObject({ feeIdr: 0, refundIdr: 200_000 });
  expect((await pilgrim.listNotifications()).items.filter(({ body }) => body.includes(note))).toMatchObject([
    { body: expect.stringMatching(/Rp 800\.000 is left to pay by .* no fee for 7 days/) },
  ]);
  expect((await partner.getRoster({ id })).people[0]).toMatchObject({ passport: 'expires_too_soon' });
  expect((await partner.listDepartureChanges({ id })).items).toMatchObject([
    { actorName: 'Hasan Basri', people: 2, note, dates: { from: days(60), to: days(80) } },
  ]);
});

test('only an admin shortens a trip or brings it to under 7 days ahead, and nobody moves the start of one under way', async () => {
  const {
    slot: { id },
    order,
  } = await given.confirmedOrder({ partner });
  const admin = await given.admin();
  const move = (by: typeof admin, first: number, last?: number) =>
    outcomeOf(by.moveDeparture({ id, ...days(first, last), note }));
  expect([await move(partner, 60, 67), await move(partner, 6), await move(partner, -1)]).toEqual([
    '403 forbidden',
    '403 forbidden',
    '400 invalid_request',
  ]);
  expect([await move(partner, 7), await move(admin, 3, 9)]).toEqual(['ok', 'ok']);
  expect((await partner.listNotifications()).items[0]).toMatchObject({ title: 'A departure was moved' });
  await admin.startOrder({ id: order.id });
  expect([await move(partner, 8), await move(partner, 3, 10)]).toEqual(['400 invalid_request', 'ok']);
});

test("a change of hotel reaches that departure's orders, and not the offering", async () => {
  const stays = (hotelName: string) => [{ city: 'makkah' as const, hotelName }];
  const { slot, pilgrim, order, offering } = await given.confirmedOrder({
    partner,
    facts: { airline: 'Saudia', stays: stays('Menara Ajyad') },
  });
  for (let tap = 0; tap < 2; tap++)
    await partner.reviseDeparture({ id: slot.id, stays: stays('Bustan Misfalah'), note: 'Overbooked' });
  expect(await pilgrim.getOrderTerms({ id: order.id })).toMatchObject({
    facts: { airline: 'Saudia', stays: stays('Bustan Misfalah') },
    promisedFacts: { stays: stays('Menara Ajyad') },
  });
  expect((await partner.getOffering({ id: offering.id })).facts.stays).toEqual(stays('Menara Ajyad'));
  expect((await partner.listDepartureChanges({ id: slot.id })).items).toMatchObject([{ kind: 'revise' }]);
  const later = await given.order({ partner, offering });
  expect((await later.pilgrim.getOrderTerms({ id: later.order.id })).facts.stays).toEqual(stays('Bustan Misfalah'));
});

test('a move that races with checkouts and payments loses none of them, and leaves no order on the old dates', async () => {
  const sale = await given.confirmedOrder({
    partner,
    by: 'wallet',
    depositIdr: 200_000,
    checkout: { plan: 'deposit' },
  });
  const { offering, slot, pilgrim, order } = sale;
  const hold = await given.order({ partner, offering });
  const { paymentUrl } = await hold.pilgrim.payOrder({ id: hold.order.id, paymentMethod: 'gateway' });
  const [early, late] = [await given.pilgrim(), await given.pilgrim()];
  await behindSlotLock<unknown>(db, slot.id, [
    () => early.placeOrder(checkoutOf(offering, early)),
    () => partner.moveDeparture({ id: slot.id, ...days(62), note }),
    () => late.placeOrder(checkoutOf(offering, late)),
    () => pilgrim.payOrder({ id: order.id, paymentMethod: 'wallet', amountIdr: 300_000 }),
    () => payInSandbox(paymentUrl),
  ]);
  expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ ...days(62), paidIdr: 500_000 });
  expect(await hold.pilgrim.getOrder({ id: hold.order.id })).toMatchObject({ ...days(62), status: 'paid' });
  for (const buyer of [early, late]) expect((await buyer.listOrders()).items).toMatchObject([days(62)]);
});
