import { describe, expect, test } from 'vitest';
import { outcomeOf, tally, testStack } from './test-stack';

const { given, guest } = await testStack();

describe('an offering', () => {
  test('cannot be changed by another partner', async () => {
    const [{ offering, slot }, rival] = [await given.offering(), await given.partner()];
    const { id } = offering;
    const tries = [
      rival.updateOffering({ id, priceIdr: 1 }),
      rival.publishOffering({ id }),
      rival.archiveOffering({ id }),
      rival.updateSlot({ id: slot.id, quota: 0 }),
    ];
    expect(await tally(tries)).toEqual({ '403 forbidden': 4 });
    expect(await guest.getOffering({ id })).toEqual(offering);
  });

  test('keeps every field that a change does not name', async () => {
    const { partner, offering } = await given.offering({
      policyNote: 'Half back',
      inclusions: ['Visa'],
      facts: { days: 9 },
      lat: 21.42,
      lng: 39.82,
    });
    expect(await partner.updateOffering({ id: offering.id })).toEqual(offering);
    expect(await partner.updateOffering({ id: offering.id, title: 'Umrah Rajab' })).toEqual({
      ...offering,
      slots: offering.slots.map((slot) => ({ ...slot, termsVersion: expect.not.stringMatching(slot.termsVersion) })),
      title: 'Umrah Rajab',
    });
  });

  test('takes its terms as typed and in any order, keeps them in a copy, and drops them again', async () => {
    const { partner, offering } = await given.offering({
      priceIdr: 32_000_000,
      depositIdr: 'Rp 5.000.000',
      roomUpgrades: [
        { room: 'double', extraIdr: '5.000.000' },
        { room: 'quad', extraIdr: 0 },
        { room: 'triple', extraIdr: 2_000_000 },
      ],
      requiredDocs: ['passport'],
      laterDocs: ['passport', 'photo'],
      docsDueDays: '21',
      cancelFees: [
        { daysBefore: 7, percent: 90 },
        { daysBefore: 21, percent: 50 },
      ],
    });
    const terms = {
      depositIdr: 5_000_000,
      balanceDueDays: 30,
      roomUpgrades: [
        { room: 'triple', extraIdr: 2_000_000 },
        { room: 'double', extraIdr: 5_000_000 },
      ],
      laterDocs: ['photo'],
      docsDueDays: 21,
      cancelFees: [
        { daysBefore: 21, percent: 50 },
        { daysBefore: 7, percent: 90 },
      ],
    };
    expect(offering).toMatchObject(terms);
    expect(await partner.updateOffering({ id: offering.id, title: 'Umrah Rajab' })).toMatchObject(terms);
    expect(await partner.duplicateOffering({ id: offering.id, title: 'Salinan' })).toMatchObject(terms);
    await partner.updateOffering({ id: offering.id, depositIdr: 0, roomUpgrades: [] });
    expect((await guest.listOfferings({ ids: [offering.id] })).items).toMatchObject([
      { depositIdr: null, roomUpgrades: [] },
    ]);
  });

  test('is not overwritten by an editor who saw an older value of the same field', async () => {
    const { partner, offering } = await given.offering({ facts: { days: 9 } });
    const { id, priceIdr, facts, lat } = offering;
    const reprice = (to: number) => partner.updateOffering({ id, priceIdr: to, seen: { priceIdr } });
    expect(await tally([reprice(7), reprice(8)])).toEqual({ ok: 1, '409 edited_meanwhile': 1 });
    const saved = (await guest.getOffering({ id })).priceIdr;
    expect(await outcomeOf(reprice(saved))).toBe('ok');
    await expect(
      partner.updateOffering({ id, priceIdr: 9, facts: {}, seen: { priceIdr, facts } }),
    ).rejects.toMatchObject({ details: { fields: ['priceIdr'] } });
    expect(await partner.updateOffering({ id, facts: { days: 12 }, seen: { priceIdr, facts, lat } })).toMatchObject({
      priceIdr: saved,
      facts: { days: 12 },
    });
  });

  test('takes facts as a form holds them, and its card leaves out the itinerary', async () => {
    const itinerary = [{ title: 'Jakarta to Jeddah' }];
    const { partner, offering } = await given.offering({
      facts: { days: ' 9 ', airline: ' ', roomSharing: '', directFlight: null, itinerary },
    });
    expect(offering.facts).toEqual({ days: 9, itinerary });
    expect((await guest.listOfferings({ partnerId: partner.partnerId })).items[0]?.facts).toEqual({ days: 9 });
  });

  test('is measured to the mosque of its city', async () => {
    const {
      partner,
      offering: { id, distanceMetres },
    } = await given.offering({ category: 'hotel', lat: '21,4189', lng: 39.8262 });
    expect(distanceMetres).toBe(400);
    expect(
      (await partner.updateOffering({ id, city: 'madinah', lat: 24.471, lng: 39.611 })).distanceMetres,
    ).toBeLessThan(500);
    expect((await partner.updateOffering({ id, lat: null, lng: null })).distanceMetres).toBeNull();
  });

  test.each([
    ['facts.stars', { facts: { stars: 5 } }],
    ['unit', { unit: 'room' as const }],
    ['lng', { lat: 21.42 }],
    ['lat', { lat: 39.82, lng: 21.42 }],
    ['priceIdr', { priceIdr: 0 }],
    ['facts.stays.0.lat', { facts: { stays: [{ city: 'makkah' as const, lat: 39.82, lng: 21.42 }] } }],
    ['daily', { daily: true }],
    ['depositIdr', { priceIdr: 5_000_000, depositIdr: 5_000_000 }],
    ['roomUpgrades', { category: 'hotel' as const, roomUpgrades: [{ room: 'double' as const, extraIdr: 1 }] }],
    ['roomUpgrades', { roomUpgrades: [{ room: 'quad' as const, extraIdr: 1 }] }],
    ['cancelFees', { cancelFees: [30, 7].map((daysBefore) => ({ daysBefore, percent: daysBefore })) }],
    ['cancelFees', { cancelFees: [10, 20].map((percent) => ({ daysBefore: 7, percent })) }],
    ['slots.0.endDate', { slots: [{ startDate: '2030-03-15', endDate: '2030-03-14', quota: 1 }] }],
  ])('is refused with a bad %s', async (field, wish) => {
    await expect(given.offering(wish)).rejects.toMatchObject({ code: 'invalid_request', details: { field } });
  });
});
