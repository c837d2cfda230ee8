import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { partners, savedOfferings } from '@sesafar/database';
import { MINUTE_MS, salesCloseAt } from '@sesafar/rules';
import { addReview, setReviewHidden } from '../../apps/server/src/modules/catalog/reviews';
import type { Seller } from '../support/given';
import { outcomeOf, testStack, times } from './test-stack';

const { stack, services, db, given, guest } = await testStack();

const cardsOf = async ({ partnerId }: Seller) => (await guest.listOfferings({ partnerId })).items;
const slotIn = (days: number, quota = 45) => ({
  startDate: given.inDays(days),
  endDate: given.inDays(days + 8),
  quota,
});
const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

describe('what the catalog shows', () => {
  test('a draft shows nowhere, not even once it is archived', async () => {
    const [partner, pilgrim] = [await given.partner(), await given.pilgrim()];
    const { id } = await partner.createOffering({
      title: 'Rencana',
      description: '',
      city: 'makkah',
      priceIdr: 1,
      requiredDocs: [],
      slots: [slotIn(30)],
    });
    const tryEveryWayIn = () =>
      Promise.all(
        [
          guest.getOffering({ id }),
          guest.listSimilarOfferings({ id }),
          guest.listOfferingReviews({ id }),
          pilgrim.saveOffering({ id }),
        ].map(outcomeOf),
      );

    expect(await cardsOf(partner)).toEqual([]);
    expect(await tryEveryWayIn()).toEqual(times(4, () => '404 not_found'));
    await partner.archiveOffering({ id });
    expect(await tryEveryWayIn()).toEqual(times(4, () => '404 not_found'));
  });

  test('a new offering, a change and a booking each show on the next request', async () => {
    const { partner, offering, slot } = await given.offering({ quota: 2 });
    expect(await cardsOf(partner)).toMatchObject([
      { id: offering.id, partnerName: 'Cahaya Zaitun', unit: 'person', reviewCount: 0 },
    ]);
    await partner.updateOffering({ id: offering.id, title: 'Umrah Muharram', priceIdr: 'Rp 31.900.000' });
    expect(idsOf(await guest.listOfferings({ q: 'muharram', minPrice: '31.900.000' }))).toEqual([offering.id]);
    await given.order({ partner, offering });
    expect(await cardsOf(partner)).toMatchObject([
      { priceIdr: 31_900_000, nextSlot: { id: slot.id, quota: 2, booked: 1 } },
    ]);
    expect((await guest.listOfferings({ q: 'muharram', seats: 2 })).total).toBe(0);
  });

  test('a card is full only when every date is', async () => {
    const { partner, offering } = await given.offering({ slots: [slotIn(30, 1), slotIn(40, 1)] });
    const [first, second] = offering.slots.map(({ id }) => id);
    await given.order({ partner, offering });
    expect(await cardsOf(partner)).toMatchObject([{ nextSlot: { id: second, booked: 0 }, slotCount: 2 }]);
    await given.order({ partner, offering, checkout: { slotId: second } });
    expect(await cardsOf(partner)).toMatchObject([{ nextSlot: { id: first, booked: 1 } }]);
  });

  test('a seat that comes back shows at once, before and after the listing is summed up anew', async () => {
    const { partner, offering, slot } = await given.offering({
      slots: [slotIn(30, 1), { ...slotIn(40), extraIdr: 500 }],
    });
    const { pilgrim, order } = await given.order({ partner, offering });
    await stack.server.runDeadlines();
    expect(await cardsOf(partner)).toMatchObject([{ priceIdr: offering.priceIdr + 500 }]);
    await pilgrim.cancelOrder({ id: order.id });
    const atOnce = await cardsOf(partner);
    expect(atOnce).toMatchObject([{ priceIdr: offering.priceIdr, nextSlot: { id: slot.id, booked: 0 } }]);
    await stack.server.runDeadlines();
    expect((await guest.listOfferings({ limit: 100 })).items).toContainEqual(atOnce[0]);
  });

  test('a shelf’s total follows an offering that moves, closes, reopens and is archived', async () => {
    const { partner, offering, slot } = await given.offering({ category: 'guide', city: 'jeddah' });
    await given.offering({ partner, category: 'guide', city: 'jeddah' });
    for (const change of [
      () => partner.updateOffering({ id: offering.id, city: 'madinah' }),
      () => partner.updateSlot({ id: slot.id, closed: true }),
      () => stack.server.runDeadlines(),
      () => partner.updateSlot({ id: slot.id, closed: false }),
      () => partner.archiveOffering({ id: offering.id }),
      () => stack.server.runDeadlines(),
    ]) {
      await change();
      for (const city of ['jeddah', 'madinah', undefined] as const) {
        const { items, total } = await guest.listOfferings({ category: 'guide', city, limit: 100 });
        expect(total).toBe(items.length);
      }
    }
  });

  test('a hotel is listed for a stay until one of its nights is sold out, and is full only when all are', async () => {
    const [checkIn, second, third, checkOut] = [30, 31, 32, 33].map(given.inDays) as [string, string, string, string];
    const { partner, offering, slot } = await given.offering({
      category: 'hotel',
      daily: true,
      priceIdr: 1_600_000,
      slots: [{ startDate: checkIn, endDate: third, quota: 1 }],
    });
    await partner.setSeasonDays({ id: slot.id, from: third, to: third, extraIdr: 400_000 });
    const forTheStay = async () =>
      (await guest.listOfferings({ partnerId: partner.partnerId, checkIn, checkOut })).items;
    expect(await forTheStay()).toMatchObject([
      { priceIdr: 5_200_000, dayPriceIdr: 1_733_333, stay: { endDate: checkOut } },
    ]);

    await given.order({ partner, offering, checkout: { startDate: checkIn, endDate: third } });
    expect(await forTheStay()).toEqual([]);
    expect(await cardsOf(partner)).toMatchObject([{ priceIdr: 2_000_000, nextSlot: { booked: 1, mostLeft: 1 } }]);
    expect((await guest.listOfferings({ partnerId: partner.partnerId, date: second, seats: 1 })).total).toBe(0);
    await given.order({ partner, offering, checkout: { startDate: third, endDate: checkOut } });
    expect(await cardsOf(partner)).toMatchObject([{ nextSlot: { mostLeft: 0 } }]);
  });

  test('an archived offering leaves the catalog, and still opens for its orders', async () => {
    const {
      partner,
      pilgrim,
      offering: { id },
    } = await given.order();
    await partner.archiveOffering({ id });
    expect(await cardsOf(partner)).toEqual([]);
    expect(await pilgrim.getOffering({ id })).toMatchObject({ status: 'archived', slots: [{ onSale: false }] });
    await partner.publishOffering({ id });
    expect(await cardsOf(partner)).toHaveLength(1);
  });

  test("a suspended partner's offerings leave the catalog, and lose the mark of a checked licence", async () => {
    const { partner, offering } = await given.offering();
    await db.update(partners).set({ state: 'suspended' }).where(eq(partners.id, partner.partnerId));
    expect(await guest.listOfferings({ partnerId: partner.partnerId })).toMatchObject({ items: [], total: 0 });
    expect(await guest.getOffering({ id: offering.id })).toMatchObject({
      partner: { verified: false },
      slots: [{ onSale: false }],
    });
  });

  test('a slot leaves as its sales close, and the offering leaves with its last slot', async () => {
    const { partner, offering, slot } = await given.offering({ slots: [slotIn(4), slotIn(5)] });
    const last = offering.slots[1]!;
    await stack.advanceClock(
      Math.ceil((salesCloseAt('package', slot).getTime() - stack.clock.now().getTime()) / MINUTE_MS),
    );
    expect(await cardsOf(partner)).toMatchObject([{ nextSlot: { id: last.id }, slotCount: 1 }]);
    expect((await guest.getOffering({ id: offering.id })).slots).toEqual([last]);
    await stack.advanceClock(24 * 60);
    expect(await guest.listOfferings({ partnerId: partner.partnerId })).toMatchObject({ items: [], total: 0 });
  });
});

const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

test.each([
  ['category', 'category=cruise'],
  ['city', 'city=makkah&city=madinah'],
  ['date', 'date=2027-02-30'],
  ['dateTo', 'date=2027-03-15&dateTo=2027-03-14'],
  ['departTo', 'departFrom=2027-03-15&departTo=2027-03-14'],
  ['checkOut', 'checkIn=2027-03-15&checkOut=2027-03-14'],
  ['checkIn', 'checkOut=2027-03-14'],
  ['ids.0', 'ids=first'],
  ['price', 'price=murah'],
  ['minPrice', 'minPrice=-1'],
  ['rating', 'rating=6'],
  ['seats', 'seats=99999999999'],
  ['q', 'q=a%00b'],
  ['sort', 'sort=nearest'],
  ['limit', 'limit=101'],
  ['cursor', 'cursor=nonsense'],
  [
    'cursor',
    `cursor=${cursorOf({ start_date: '2027-02-30', offering_id: '00000000-0000-4000-8000-000000000000', direction: 'asc' })}`,
  ],
])('a bad %s is a 400 that names it: %s', async (field, query) => {
  const response = await fetch(`${stack.apiUrl}/offerings?${query}`);
  expect([response.status, await response.json()]).toMatchObject([
    400,
    { code: 'invalid_request', details: { field } },
  ]);
});

test('a cursor of one sort is refused by another', async () => {
  await Promise.all([given.offering(), given.offering()]);
  const { nextCursor } = await guest.listOfferings({ sort: 'cheapest', limit: 1 });
  expect(await outcomeOf(guest.listOfferings({ sort: 'dearest', cursor: nextCursor! }))).toBe('400 invalid_request');
});

test('only a package under the reference price carries a caution, and an admin moves that price', async () => {
  const wishes = [{ priceIdr: 22_999_999 }, { priceIdr: 23_000_000 }, { category: 'hotel' as const }];
  const made = await Promise.all(wishes.map(given.offering));
  const cautions = () =>
    Promise.all(made.map(async ({ offering: { id } }) => (await guest.getOffering({ id })).belowReferenceIdr));
  expect(await cautions()).toEqual([23_000_000, null, null]);

  const lifted = await given.offering({
    priceIdr: 22_000_000,
    slots: [{ ...slotIn(30), extraIdr: 6_000_000 }, slotIn(60)],
  });
  expect(await cardsOf(lifted.partner)).toMatchObject([{ priceIdr: 28_000_000, belowReferenceIdr: null }]);
  expect((await guest.listOfferings({ ids: [lifted.offering.id], sort: 'cheapest' })).items).toMatchObject([
    { priceIdr: 22_000_000, belowReferenceIdr: 23_000_000 },
  ]);

  const admin = await given.admin();
  await admin.updateOperatorSettings({ referencePriceIdr: '25.000.000' });
  expect(await admin.updateOperatorSettings({})).toMatchObject({ referencePriceIdr: 25_000_000 });
  expect(await cautions()).toEqual([25_000_000, 25_000_000, null]);
  expect(await cardsOf(made[1]!.partner)).toMatchObject([{ belowReferenceIdr: 25_000_000 }]);
});

test('similar offerings share the category and city, have seats, and come nearest in price first', async () => {
  const partner = await given.partner({ category: 'guide' });
  const wishes = [
    { priceIdr: 500 },
    { priceIdr: 900 },
    { priceIdr: 400 },
    { priceIdr: 500, quota: 0 },
    { priceIdr: 500, city: 'jeddah' as const },
  ];
  const [id, far, near] = await Promise.all(
    wishes.map(async (wish) => (await given.offering({ partner, ...wish })).offering.id),
  );
  expect(idsOf(await guest.listSimilarOfferings({ id: id! }))).toEqual([near, far]);
});

test('departure cities are counted however they were typed', async () => {
  const partner = await given.partner();
  for (const departureCity of ['Solo', 'banda  aceh', 'BANDA ACEH'])
    await given.offering({ partner, facts: { departureCity } });
  expect((await guest.listDepartureCities()).items).toEqual([
    { name: 'Banda Aceh', offerings: 2 },
    { name: 'Solo', offerings: 1 },
  ]);
});

describe('saved offerings', () => {
  test('belong to the account, the latest first, and stay without a date once archived', async () => {
    const [pilgrim, { partner, offering: first }, { offering: second }] = await Promise.all([
      given.pilgrim(),
      given.offering(),
      given.offering(),
    ]);
    for (const { id } of [first, second, first]) await pilgrim.saveOffering({ id });
    await partner.archiveOffering({ id: first.id });
    await (await given.pilgrim()).unsaveOffering({ id: second.id });
    expect((await pilgrim.listSavedOfferings()).items).toMatchObject([
      { id: second.id, slotCount: 1 },
      { id: first.id, nextSlot: null, slotCount: 0 },
    ]);
    expect((await partner.listSavedOfferings()).items).toEqual([]);
    await pilgrim.unsaveOffering({ id: second.id });
    expect(idsOf(await pilgrim.listSavedOfferings())).toEqual([first.id]);
  });

  test('stop at 100, which one page holds', async () => {
    const [pilgrim, partner] = [await given.pilgrim(), await given.partner({ category: 'extra' })];
    const [id, ...others] = await Promise.all(
      times(101, async () => (await given.offering({ partner, slots: [] })).offering.id),
    );
    await db.insert(savedOfferings).values(others.map((offeringId) => ({ userId: pilgrim.id, offeringId })));
    expect(await outcomeOf(pilgrim.saveOffering({ id: id! }))).toBe('409 limit_reached');
    expect(await pilgrim.listSavedOfferings({ limit: 100 })).toMatchObject({
      items: { length: 100 },
      nextCursor: null,
    });
  });
});

test('reviews that arrive at once all count in the ratings of offering and partner, until one is hidden', async () => {
  const { partner, offering } = await given.offering();
  const written = await Promise.all(
    [5, 5, 3].map(async (stars) => {
      const { order } = await given.completedOrder({ partner, offering });
      return { orderId: order.id, offeringId: offering.id, userId: order.userId, stars, text: 'Pembimbingnya sabar' };
    }),
  );
  await Promise.all(written.map((review) => services.transact((tx) => addReview(tx, review))));
  expect(await outcomeOf(services.transact((tx) => addReview(tx, written[0]!)))).toBe('409 already_decided');
  expect(await cardsOf(partner)).toMatchObject([{ rating: 4.3, reviewCount: 3 }]);
  const { items, starCounts } = await guest.listOfferingReviews({ id: offering.id });
  expect(starCounts).toEqual([0, 0, 1, 0, 2]);
  expect(items[0]).toMatchObject({ authorName: 'Siti R.', offeringTitle: offering.title });
  expect(JSON.stringify(items)).not.toMatch(/Rahmawati|userId|orderId/);

  await services.transact((tx) => setReviewHidden(tx, items.find(({ stars }) => stars === 3)!.id, true));
  expect(idsOf(await guest.listOfferings({ rating: 5 }))).toEqual([offering.id]);
  expect(await guest.getPartnerPage({ id: partner.partnerId })).toMatchObject({
    rating: 5,
    reviewCount: 2,
    completedOrders: 3,
  });
  const newest = await guest.listPartnerReviews({ id: partner.partnerId, limit: 1 });
  const rest = await guest.listPartnerReviews({ id: partner.partnerId, cursor: newest.nextCursor! });
  expect([...newest.items, ...rest.items]).toEqual(items.filter(({ stars }) => stars === 5));
});
