import { describe, expect, test } from 'vitest';
import { checkoutOf } from '../support/given';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { given, guest } = await testStack();

describe('a slot', () => {
  test('keeps its dates, and a quota no less than is booked, while it has orders', async () => {
    const {
      partner,
      pilgrim,
      order,
      slot: { id },
    } = await given.order({ category: 'hotel', checkout: { quantity: 3 } });
    const moved = { startDate: given.inDays(2), endDate: given.inDays(5) };
    expect(await outcomeOf(partner.updateSlot({ id, quota: 2 }))).toBe('409 quota_below_booked');
    expect(await outcomeOf(partner.updateSlot({ id, ...moved }))).toBe('409 dates_frozen');
    expect(await partner.updateSlot({ id, quota: 3 })).toMatchObject({ quota: 3, booked: 3, onSale: true });
    await pilgrim.cancelOrder({ id: order.id });
    expect(await outcomeOf(partner.updateSlot({ id, endDate: moved.endDate }))).toBe('400 invalid_request');
    expect(await partner.updateSlot({ id, ...moved })).toMatchObject({ ...moved, onSale: true });
  });

  const from = (day: number) => ({ startDate: given.inDays(day), endDate: given.inDays(day + 8) });

  test('moves neither into the past nor onto another, and one that lies in the past can be corrected', async () => {
    const { partner, offering } = await given.offering({
      slots: [-335, 60].map((day) => ({ ...from(day), quota: 5 })),
    });
    const [mistyped, id] = offering.slots.map((slot) => slot.id) as [string, string];
    expect(await outcomeOf(partner.updateSlot({ id, ...from(-305) }))).toBe('400 invalid_request');
    expect(await outcomeOf(partner.updateSlot({ id, startDate: given.inDays(-305) }))).toBe('400 invalid_request');
    expect(await outcomeOf(partner.addOfferingSlots({ id: offering.id, ...from(-305), quota: 5 }))).toBe(
      '400 invalid_request',
    );
    expect(await outcomeOf(partner.updateSlot({ id: mistyped, ...from(60) }))).toBe('409 dates_taken');
    await partner.updateSlot({ id: mistyped, ...from(30), extraIdr: '6.000.000' });
    expect((await guest.listOfferings({ ids: [offering.id] })).items).toMatchObject([
      { slotCount: 2, nextSlot: from(30), priceIdr: offering.priceIdr + 6_000_000 },
    ]);
  });

  test('can be deleted once nothing is booked, and its ended order still opens', async () => {
    const { partner, pilgrim, offering, order, slot } = await given.order();
    const { id, startDate, endDate } = slot;
    expect(await outcomeOf(partner.deleteSlot({ id }))).toBe('409 dates_frozen');
    await pilgrim.cancelOrder({ id: order.id });
    expect(await tally(times(2, () => partner.deleteSlot({ id })))).toEqual({ ok: 2 });

    expect((await partner.getOwnOffering({ id: offering.id })).slots).toEqual([]);
    expect((await partner.listDepartures({})).items).toEqual([]);
    expect(await outcomeOf(partner.updateSlot({ id, closed: false }))).toBe('404 not_found');
    expect((await guest.listOfferings({ ids: [offering.id] })).total).toBe(0);
    expect(await outcomeOf(pilgrim.placeOrder(checkoutOf(offering, pilgrim)))).toMatch(/^409/);
    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ status: 'cancelled', startDate });
    expect(await partner.addOfferingSlots({ id: offering.id, startDate, endDate, quota: 5 })).toEqual({ added: 1 });
  });

  test('is either booked or cut to nothing, when both are tried at once', async () => {
    const { partner, offering } = await given.offering({
      slots: times(8, () => ({ startDate: given.inDays(30), endDate: given.inDays(38), quota: 1 })),
    });
    for (const { id } of offering.slots) {
      const pilgrim = await given.pilgrim();
      const outcomes = await tally([
        pilgrim.placeOrder(checkoutOf(offering, pilgrim, { slotId: id })),
        partner.updateSlot({ id, quota: 0 }),
      ]);
      expect([
        { ok: 1, '409 quota_full': 1 },
        { ok: 1, '409 quota_below_booked': 1 },
      ]).toContainEqual(outcomes);
    }
  });

  test('leaves the catalog while its partner has closed sales', async () => {
    const {
      partner,
      slot: { id },
    } = await given.offering();
    const listed = async () => (await guest.listOfferings({ partnerId: partner.partnerId })).total;
    await partner.updateSlot({ id, closed: true });
    expect(await listed()).toBe(0);
    await partner.updateSlot({ id, closed: false });
    expect(await listed()).toBe(1);
  });
});

describe('a season', () => {
  const day = given.inDays;
  const season = (first: number, last: number) => ({ startDate: day(first), endDate: day(last), quota: 5 });

  /** Ten nights from day 30, with two rooms taken on days 32 and 33. */
  async function bookedSeason() {
    const { partner, offering, slot } = await given.offering({
      category: 'hotel',
      daily: true,
      slots: [season(30, 39)],
    });
    await given.order({ partner, offering, checkout: { startDate: day(32), endDate: day(34), quantity: 2 } });
    const setDays = (first: number, last: number, own: { quota?: number; extraIdr?: number }) =>
      partner.setSeasonDays({ id: slot.id, from: day(first), to: day(last), ...own });
    return { partner, offering, id: slot.id, setDays, termsVersion: slot.termsVersion };
  }

  test('has days with their own quota and extra, each set without touching the other', async () => {
    const { partner, id, setDays, termsVersion } = await bookedSeason();
    expect(await setDays(33, 34, { quota: 2 })).toMatchObject({ termsVersion });
    const dearer = await setDays(34, 35, { extraIdr: 400_000 });
    expect(dearer.termsVersion).not.toBe(termsVersion);
    expect(await partner.updateSlot({ id, quota: 9 })).toMatchObject({
      booked: 2,
      mostLeft: 9,
      days: [
        { date: day(32), quota: 9, booked: 2, extraIdr: 0 },
        { date: day(33), quota: 2, booked: 2, extraIdr: 0 },
        { date: day(34), quota: 2, booked: 0, extraIdr: 400_000 },
        { date: day(35), quota: 9, booked: 0, extraIdr: 400_000 },
      ],
    });
    expect((await setDays(30, 39, { quota: 9, extraIdr: 0 })).days).toMatchObject([
      { date: day(32) },
      { date: day(33), quota: 9 },
    ]);
  });

  test('refuses, whole, a change that would undercut a booking or leave its bounds', async () => {
    const { partner, offering, id, setDays } = await bookedSeason();
    const before = await guest.getOffering({ id: offering.id });
    await expect(setDays(30, 39, { quota: 1, extraIdr: 7 })).rejects.toMatchObject({
      code: 'quota_below_booked',
      details: { booked: 2, date: day(32) },
    });
    const outOfBounds = [
      setDays(29, 30, { quota: 3 }),
      setDays(39, 40, { quota: 3 }),
      setDays(31, 30, {}),
      setDays(30, 30, { quota: 6 }),
    ];
    expect(await tally(outOfBounds)).toEqual({ '400 invalid_request': 4 });
    expect(await outcomeOf(partner.updateSlot({ id, quota: 1 }))).toBe('409 quota_below_booked');
    const dropsBookings = [
      partner.updateSlot({ id, startDate: day(33) }),
      partner.deleteSlot({ id }),
      partner.updateOffering({ id: offering.id, daily: false }),
    ];
    expect(await tally(dropsBookings)).toEqual({ '409 dates_frozen': 3 });
    const rival = await given.partner({ category: 'hotel' });
    expect(await outcomeOf(rival.setSeasonDays({ id, from: day(30), to: day(30), quota: 0 }))).toBe('403 forbidden');
    expect(await guest.getOffering({ id: offering.id })).toEqual(before);
  });

  test('grows and shrinks around its booked days, and never overlaps another', async () => {
    const { partner, offering, id } = await bookedSeason();
    const sells = async (night: number) =>
      (await guest.listOfferings({ ids: [offering.id], checkIn: day(night) })).total;
    await partner.updateSlot({ id, startDate: day(32), endDate: day(45) });
    expect([await sells(31), await sells(45)]).toEqual([0, 1]);
    expect(await outcomeOf(partner.addOfferingSlots({ id: offering.id, ...season(45, 50) }))).toBe('409 dates_taken');
    expect(await outcomeOf(partner.addOfferingSlots({ id: offering.id, ...season(46, 46 + 731) }))).toBe(
      '400 invalid_request',
    );
    expect(await outcomeOf(partner.addOfferingSlots({ id: offering.id, ...season(-355, 20) }))).toBe(
      '400 invalid_request',
    );
    await partner.addOfferingSlots({ id: offering.id, ...season(46, 50) });
    expect(await outcomeOf(partner.updateSlot({ id, endDate: day(46) }))).toBe('409 dates_taken');
  });

  test('is made of a fixed block and back, while nothing is booked', async () => {
    const {
      partner,
      offering: { id },
    } = await given.offering({ category: 'hotel', slots: [season(30, 34)] });
    const sells = async (last: number) =>
      (await guest.listOfferings({ ids: [id], checkIn: day(30), checkOut: day(last) })).total;
    await partner.updateOffering({ id, daily: true });
    expect([await sells(32), await sells(35), await sells(36)]).toEqual([1, 1, 0]);
    await partner.updateOffering({ id, daily: false });
    expect([await sells(32), await sells(34)]).toEqual([0, 1]);
  });
});
