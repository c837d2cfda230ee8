import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { Input } from '@sesafar/contract';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { checkoutOf, type Person } from '../support/given';
import { JT } from '../support/parents-trip';
import { textOfPdf } from '../support/pdf-text';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, services, given, guest } = await testStack();
const day = (fromStart: number) => given.inDays(30 + fromStart);
const hotelier = await given.partner({ category: 'hotel' });

async function dailyHotel(quota: number) {
  const slots = [{ startDate: day(0), endDate: day(59), quota }];
  const { offering, slot } = await given.offering({ partner: hotelier, daily: true, priceIdr: 1.6 * JT, slots });
  const stay = (buyer: Person, from: number, to: number, more?: Partial<Input<'placeOrder'>>) =>
    buyer.placeOrder(checkoutOf(offering, buyer, { startDate: day(from), endDate: day(to), ...more }));
  return { offering, slot, stay, season: async () => (await guest.getOffering({ id: offering.id })).slots[0]! };
}

test('a couple in a double in Ramadan pays 2 × 43 jt, from the quota that every room shares', async () => {
  const { offering, partner } = await given.offering({
    priceIdr: 32 * JT,
    roomUpgrades: [{ room: 'double', extraIdr: 5 * JT }],
    slots: [{ startDate: day(0), endDate: day(8), quota: 3, extraIdr: 6 * JT }],
  });
  const [wife, single, late] = [
    await given.pilgrim({ toppedUpIdr: 86 * JT }),
    await given.pilgrim(),
    await given.pilgrim(),
  ];
  const travellerIds = [wife.id, (await wife.addTraveller({ name: 'Slamet' })).id];
  const order = await wife.placeOrder(
    checkoutOf(offering, wife, { travellerIds, room: 'double', paymentMethod: 'wallet' }),
  );
  expect(order).toMatchObject({ room: 'double', priceIdr: 43 * JT, totalIdr: 86 * JT });
  await partner.acceptOrder({ id: order.id });
  expect(await textOfPdf(await wife.getVoucherPdf({ id: order.id }))).toContain('Double, two to a room');

  expect(await outcomeOf(single.placeOrder(checkoutOf(offering, single, { room: 'triple' })))).toBe(
    '400 invalid_request',
  );
  expect(await single.placeOrder(checkoutOf(offering, single))).toMatchObject({ room: 'quad', priceIdr: 38 * JT });
  expect(await outcomeOf(late.placeOrder(checkoutOf(offering, late, { room: 'double' })))).toBe('409 quota_full');
});

test('three nights at 1,6 jt, one with 0,4 more, are 2 × 5,2 jt for two rooms, and the check-out day takes none', async () => {
  const [{ slot, stay, season }, pilgrim] = [await dailyHotel(2), await given.pilgrim({ toppedUpIdr: 50 * JT })];
  await hotelier.setSeasonDays({ id: slot.id, from: day(12), to: day(12), extraIdr: 0.4 * JT });
  expect(await outcomeOf(stay(pilgrim, 10, 13, { termsVersion: slot.termsVersion }))).toBe('409 terms_changed');
  const order = await stay(pilgrim, 10, 13, { quantity: 2 });
  expect(order).toMatchObject({ priceIdr: 5.2 * JT, totalIdr: 10.4 * JT, startDate: day(10), endDate: day(13) });
  expect(await season()).toMatchObject({
    booked: 2,
    mostLeft: 2,
    days: [10, 11, 12].map((each) => ({ date: day(each), booked: 2 })),
  });

  const outcomes = [];
  for (const [from, to] of [
    [12, 14],
    [13, 14],
    [8, 10],
    [20, 20],
    [20, 51],
    [-1, 2],
    [59, 61],
  ] as const)
    outcomes.push(await outcomeOf(stay(pilgrim, from, to, { paymentMethod: 'wallet' })));
  expect(outcomes).toEqual(['409 quota_full', 'ok', 'ok', ...times(4, () => '400 invalid_request')]);
  await pilgrim.cancelOrder({ id: order.id });
  expect((await season()).booked).toBe(1);
});

test('twenty buyers racing for overlapping stays never oversell a night, and the audit checks each day', async () => {
  const [{ slot, stay, season }, buyers] = [await dailyHotel(3), await Promise.all(times(20, () => given.pilgrim()))];
  // Every stay has night 4 in it.
  expect(await tally(buyers.map((buyer, turn) => stay(buyer, turn % 5, 5 + (turn % 4))))).toEqual({
    ok: 3,
    '409 quota_full': 17,
  });
  expect((await season()).days).toContainEqual({ date: day(4), quota: 3, booked: 3, extraIdr: 0 });

  const spoilt = services.transact(async (tx) => {
    await tx.execute(sql`update slot_days set booked = 1 where slot_id = ${slot.id} and day = ${day(40)}`);
    throw new Error(JSON.stringify(await findBreaches(tx)));
  });
  await expect(spoilt).rejects.toThrow("Each day's booked");
});

test('a ride takes its last day too, seats each traveller, keeps where to meet, and goes by its own dates', async () => {
  const slots = [{ startDate: given.inDays(0), endDate: day(300), quota: 10 }];
  const { offering, partner } = await given.offering({
    category: 'transport',
    daily: true,
    requiredDocs: ['passport'],
    slots,
  });
  const mother = await given.pilgrim({ toppedUpIdr: 10 * JT });
  const { member: daughter } = await given.member(mother);
  await given.document(daughter, 'passport', { expiryDate: day(200) });
  await stack.advanceClock(24 * 60);
  const ride = (more: Partial<Input<'placeOrder'>>) =>
    mother.placeOrder(checkoutOf(offering, daughter, { paymentMethod: 'wallet', startDate: day(1), ...more }));

  expect(await outcomeOf(ride({ startDate: given.inDays(-1) }))).toBe('409 offering_unavailable');
  expect(await outcomeOf(ride({ startDate: day(100) }))).toBe('422 document_missing');
  await expect(ride({ travellerIds: [mother.id, daughter.id], quantity: 1 })).rejects.toThrow(
    'Each traveller needs a seat',
  );
  const { id, priceIdr } = await ride({
    endDate: day(2),
    meeting: { place: 'Terminal 1', time: '7.30', phone: '0812-3456-7890', flightNo: 'ga 980' },
  });
  expect(priceIdr).toBe(2 * JT);
  expect((await partner.acceptOrder({ id })).meeting).toEqual({
    place: 'Terminal 1',
    time: '07:30',
    phone: '+6281234567890',
    flightNo: 'GA980',
  });
  expect(await outcomeOf(partner.startOrder({ id }))).toBe('409 invalid_transition');
  expect(await textOfPdf(await daughter.getVoucherPdf({ id }))).toContain('Flight GA980');
});
