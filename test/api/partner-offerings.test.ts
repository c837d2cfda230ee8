import { describe, expect, test } from 'vitest';
import { checkoutOf } from '../support/given';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { given, guest } = await testStack();

describe('becoming a partner', () => {
  const application = { companyName: ' Bukit  Safa Tour ', licenseNo: 'U.412/2025', category: 'hotel' } as const;
  const draft = { title: 'Kamar', description: '', city: 'makkah' as const, priceIdr: 1, requiredDocs: [], slots: [] };

  test('an applicant is pending, with no page and no offerings, until an admin approves', async () => {
    const [applicant, admin] = [await given.pilgrim(), await given.admin()];
    const { id, ...applied } = await applicant.applyAsPartner(application);
    expect(applied).toMatchObject({
      companyName: 'Bukit Safa Tour',
      state: 'pending',
      verified: false,
      userId: applicant.id,
    });
    expect(await applicant.getMe()).toMatchObject({ role: 'partner', status: 'pending' });
    expect(await tally([applicant.createOffering(draft), applicant.approvePartner({ id })])).toEqual({
      '403 forbidden': 2,
    });
    expect(await outcomeOf(guest.getPartnerPage({ id }))).toBe('404 not_found');

    expect(await tally(times(3, () => admin.approvePartner({ id })))).toEqual({ ok: 3 });
    expect(await applicant.getPartnerApplication()).toMatchObject({ state: 'approved', verified: true });
    expect((await applicant.listNotifications()).items).toMatchObject([
      { title: 'Your partner application is approved' },
    ]);
    expect(await applicant.createOffering(draft)).toMatchObject({
      status: 'draft',
      category: 'hotel',
      unit: 'room',
      partnerId: id,
    });
    const page = await guest.getPartnerPage({ id });
    expect(page).toMatchObject({ licenseNo: 'U.412/2025', verifiedAt: expect.any(String), completedOrders: 0 });
    expect(page).not.toHaveProperty('userId');
  });

  test('an application sent again with its key is the same one, and a second one is refused', async () => {
    const applicant = await given.pilgrim();
    const first = await applicant.applyAsPartner(application, { idempotencyKey: 'once' });
    expect(await applicant.applyAsPartner(application, { idempotencyKey: 'once' })).toEqual(first);
    expect(await outcomeOf(applicant.applyAsPartner({ ...application, category: 'visa' }))).toBe('409 already_decided');
  });

  test('neither an admin nor a pilgrim with an open order can apply', async () => {
    expect(await outcomeOf((await given.admin()).applyAsPartner(application))).toBe('403 forbidden');
    expect(await outcomeOf((await given.order()).pilgrim.applyAsPartner(application))).toBe('409 account_in_use');
  });
});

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
    ['slots.0.endDate', { slots: [{ startDate: '2030-03-15', endDate: '2030-03-14', quota: 1 }] }],
  ])('is refused with a bad %s', async (field, wish) => {
    await expect(given.offering(wish)).rejects.toMatchObject({ code: 'invalid_request', details: { field } });
  });
});

describe('a slot', () => {
  test('keeps its dates, and a quota no less than is booked, while it has orders', async () => {
    const {
      partner,
      pilgrim,
      order,
      slot: { id },
    } = await given.order({ category: 'hotel', checkout: { quantity: 3 } });
    const moved = { startDate: given.inDays(-2), endDate: given.inDays(5) };
    expect(await outcomeOf(partner.updateSlot({ id, quota: 2 }))).toBe('409 quota_below_booked');
    expect(await outcomeOf(partner.updateSlot({ id, ...moved }))).toBe('409 dates_frozen');
    expect(await partner.updateSlot({ id, quota: 3 })).toMatchObject({ quota: 3, booked: 3, onSale: true });
    await pilgrim.cancelOrder({ id: order.id });
    expect(await outcomeOf(partner.updateSlot({ id, endDate: moved.endDate }))).toBe('400 invalid_request');
    expect(await partner.updateSlot({ id, ...moved })).toMatchObject({ ...moved, onSale: false });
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
