import { describe, expect, test } from 'vitest';
import { checkoutOf } from '../support/given';
import { sheetsOf } from '../support/spreadsheets';
import { outcomeOf, testStack } from './test-stack';

const { stack, given, guest } = await testStack();
const admin = await given.admin();

const promised = {
  facts: {
    visaIncluded: true,
    stays: [{ city: 'makkah' as const, hotelName: 'Ajyad' }],
    itinerary: [{ title: 'Tawaf' }],
  },
  inclusions: ['Zamzam'],
  exclusions: ['Laundry'],
  policyNote: 'Free cancellation',
};
const edited = {
  facts: {
    visaIncluded: false,
    stays: [{ city: 'makkah' as const, hotelName: 'Aziziyah' }],
    itinerary: [{ title: 'Transit' }],
  },
  inclusions: [],
  exclusions: ['Zamzam'],
  policyNote: 'No refunds',
};

test('editing an offering reaches no order, schedule, calendar or lost card, and the next order gets the new terms', async () => {
  const { pilgrim, partner, offering, order } = await given.confirmedOrder(promised);
  const { id } = order;
  await partner.updateOffering({ id: offering.id, title: 'Another trip', priceIdr: 2_000_000, ...edited });

  expect(await pilgrim.getOrder({ id })).toEqual(order);
  expect(await pilgrim.getOrderTerms({ id })).toMatchObject(promised);
  expect(await pilgrim.getOrderPlan({ id })).toEqual({ itinerary: [{ title: 'Tawaf' }], visaIncluded: true });
  expect(await (await pilgrim.getCalendarFile()).text()).toContain('SUMMARY:Tawaf');
  expect((await pilgrim.listLostCards()).items).toMatchObject([{ makkahHotel: 'Ajyad' }]);
  const next = await given.order({ offering, partner });
  expect(await next.pilgrim.getOrderTerms({ id: next.order.id })).toMatchObject(edited);
});

describe('a checkout that names the terms that it showed', async () => {
  const [pilgrim, partner] = [await given.pilgrim({ toppedUpIdr: 50_000_000 }), await given.partner()];
  async function openCheckout() {
    const { offering, slot } = await given.offering({ partner, ...promised });
    const pay = (termsVersion = slot.termsVersion) =>
      pilgrim.placeOrder(checkoutOf(offering, pilgrim, { paymentMethod: 'wallet', termsVersion }));
    return { id: offering.id, slot, pay };
  }

  const changes = { ...edited, title: 'Other', priceIdr: 900_000, city: 'madinah', requiredDocs: ['visa'] };
  test.each(Object.entries(changes))('books nothing once the %s has changed', async (field, value) => {
    const [{ id, pay }, wallet] = [await openCheckout(), await pilgrim.getWallet()];
    await partner.updateOffering({ id, [field]: value });
    expect(await outcomeOf(pay())).toBe('409 terms_changed');
    expect(await pilgrim.getWallet()).toEqual(wallet);
    expect((await guest.getOffering({ id })).slots).toMatchObject([{ booked: 0 }]);
  });

  test('is told the new dates of a slot that moved, and can then book them', async () => {
    const { slot, pay } = await openCheckout();
    const dates = { startDate: given.inDays(100), endDate: given.inDays(108) };
    const { termsVersion } = await partner.updateSlot({ id: slot.id, ...dates });
    await expect(pay()).rejects.toMatchObject({ code: 'terms_changed', details: { ...dates, termsVersion } });
    expect(await pay(termsVersion)).toMatchObject(dates);
  });

  test('goes through after a new description, quota or booking, and after a change that was undone', async () => {
    const { id, slot, pay } = await openCheckout();
    await partner.updateOffering({ id, ...edited });
    const offering = await partner.updateOffering({ id, ...promised, description: 'Reworded' });
    await partner.updateSlot({ id: slot.id, quota: 9 });
    await given.order({ offering, partner });
    expect(await outcomeOf(pay())).toBe('ok');
  });
});

describe('who travels', () => {
  const siti = { name: 'Siti Aminah', gender: 'female', birthDate: '1960-08-17' } as const;
  const joko = { name: 'Joko Susilo', gender: 'male', birthDate: '1990-01-02' } as const;

  async function booked(details: { name: string } = siti, make = given.confirmedOrder) {
    const pilgrim = await given.pilgrim({ name: 'Rina Wulandari' });
    const { id: travellerId } = await pilgrim.addTraveller(details);
    await admin.verifyDocument({ id: (await given.document(pilgrim, 'passport', { travellerId })).id });
    const { partner, slot, order } = await make({
      pilgrim,
      requiredDocs: ['passport'],
      checkout: { travellerIds: [travellerId] },
    });
    return {
      pilgrim,
      partner,
      slot,
      id: order.id,
      travellerId,
      change: (to: object) => pilgrim.updateTraveller({ id: travellerId, ...to }),
      passport: async () => (await pilgrim.listDocuments()).items[0]!.state,
      onManifest: async () => (await partner.listManifest({ id: slot.id })).items[0]!.travellers[0],
      toldPartner: async () =>
        (await partner.listNotifications()).items.filter(({ title }) => title.includes('traveller')),
    };
  }

  test('stays as booked until the partner, who is told the old and the new, accepts a change', async () => {
    const { pilgrim, partner, slot, id, travellerId, change, passport, onManifest, toldPartner } = await booked();
    const { member } = await given.member(pilgrim);
    const voucher = await pilgrim.getVoucher({ id });
    await Promise.all([change(joko), change(joko)]);

    expect(await passport()).toBe('uploaded');
    expect(await onManifest()).toMatchObject({ ...siti, changedTo: joko, documents: [{ state: 'uploaded' }] });
    expect(await toldPartner()).toMatchObject([
      { body: expect.stringMatching(/Siti Aminah.*1960.*Joko Susilo.*1990/) },
    ]);
    expect((await partner.getOrder({ id })).travellers).toEqual([
      { id: travellerId, name: siti.name, change: { booked: siti, now: joko } },
    ]);
    expect((await member.getOrder({ id })).travellers).toEqual([{ id: travellerId, name: siti.name }]);
    expect((await partner.listIncomingOrders({ q: 'aminah' })).items).toMatchObject([{ id }]);
    expect(JSON.stringify(await sheetsOf(await partner.getManifest({ id: slot.id })))).toMatch(
      /Siti Aminah.*not yet accepted":"Joko/,
    );
    expect(await pilgrim.getVoucher({ id })).toEqual(voucher);

    await Promise.all([partner, admin].map((each) => each.acceptTravellerChange({ id, travellerId, seen: joko })));
    expect(await onManifest()).toMatchObject(joko);
    expect((await pilgrim.getOrder({ id })).travellers).toEqual([{ id: travellerId, name: joko.name }]);
    expect((await pilgrim.getVoucher({ id })).edition).not.toBe(voucher.edition);
    expect((await pilgrim.listNotifications()).items.filter(({ title }) => title.includes('new details'))).toHaveLength(
      1,
    );
  });

  test('is not accepted as someone whom the partner has not seen, and a change that is undone needs no answer', async () => {
    const { partner, id, travellerId, change, onManifest, toldPartner } = await booked();
    await change(joko);
    await change({ name: 'Budi Santoso' });
    expect(await outcomeOf(partner.acceptTravellerChange({ id, travellerId, seen: joko }))).toBe(
      '409 traveller_changed',
    );
    await change(siti);
    expect(await onManifest()).not.toHaveProperty('changedTo');
    expect((await toldPartner())[0]!.title).toContain('as booked again');
  });

  test('is not changed by case or spacing, or by filling in what was blank', async () => {
    const { change, passport, onManifest, toldPartner } = await booked({ name: siti.name });
    await change({ name: '  SITI   aminah ' });
    await change({ name: 'Sitiaminah', gender: siti.gender, birthDate: siti.birthDate });
    expect([await passport(), await toldPartner()]).toEqual(['verified', []]);
    expect(await onManifest()).toMatchObject(siti);
  });

  test('follows a change at once while the order is an unpaid hold', async () => {
    const { pilgrim, id, travellerId, change, passport, toldPartner } = await booked(siti, given.order);
    await change(joko);
    expect((await pilgrim.getOrder({ id })).travellers).toEqual([{ id: travellerId, name: joko.name }]);
    expect([await passport(), await toldPartner()]).toEqual(['uploaded', []]);
  });

  test('is erased, with every earlier name, when a relative who travelled deletes their account', async () => {
    const pilgrim = await given.pilgrim();
    const { member } = await given.member(pilgrim, { name: 'Zainab Satu' });
    const { partner, order } = await given.paidOrder({ pilgrim, checkout: { travellerIds: [member.id] } });
    for (const name of ['Zainab Dua', 'Zainab Tiga']) await member.updateMe({ name });
    await partner.rejectOrder({ id: order.id });
    await member.deleteMe();
    expect(JSON.stringify([await partner.listNotifications(), await pilgrim.getOrder({ id: order.id })])).not.toContain(
      'Zainab',
    );
  });

  test('is kept when the pilgrim renames herself in her profile', async () => {
    const { pilgrim, order } = await given.confirmedOrder();
    await pilgrim.updateMe({ name: joko.name });
    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ pilgrimName: 'Siti Rahmawati' });
    expect((await pilgrim.getOrder({ id: order.id })).travellers).toMatchObject([
      { name: 'Siti Rahmawati', change: { now: { name: joko.name } } },
    ]);
  });
});

test.each([
  [true, 'C1234567'],
  [undefined, 'C1234567'],
  [false, null],
])(
  'with sharesDetails %s, the manifest has the passport %s, and the order says who agreed',
  async (sharesDetails, passportNo) => {
    const [pilgrim, { offering, partner, slot }] = [
      await given.pilgrim(),
      await given.offering({ requiredDocs: ['passport'] }),
    ];
    const { member } = await given.member(pilgrim, { canBook: true, toppedUpIdr: 1_000_000 });
    await given.document(pilgrim, 'passport', { passportNo: 'C1234567' });
    const { id, createdAt } = await member.placeOrder(
      checkoutOf(offering, pilgrim, { pilgrimId: pilgrim.id, paymentMethod: 'wallet', sharesDetails }),
    );
    expect((await partner.listManifest({ id: slot.id })).items).toMatchObject([{ travellers: [{ passportNo }] }]);
    expect((await pilgrim.getOrder({ id })).detailsShared).toEqual(
      passportNo ? { at: createdAt, by: 'booker', byName: 'Ahmad Fauzi' } : undefined,
    );
  },
);

type Made = Awaited<ReturnType<typeof given.order>>;
const suspendPartner = ({ partner }: Made) => admin.suspendPartner({ id: partner.partnerId, note: 'Licence revoked' });

test.each([
  ['paidOrder', 'partner_suspended', suspendPartner],
  ['order', 'partner_suspended', suspendPartner],
  ['order', 'account_suspended', ({ pilgrim }: Made) => admin.updateUser({ id: pilgrim.id, status: 'suspended' })],
  ['order', undefined, ({ pilgrim, order }: Made) => pilgrim.cancelOrder({ id: order.id })],
  ['order', 'hold_expired', () => stack.advanceClock(61)],
  ['paidOrder', 'no_answer', () => stack.advanceClock(49 * 60)],
] as const)('the timeline of an ended %s gives the reason %s', async (state, reason, end) => {
  const made = await given[state]();
  await end(made);
  const { timeline } = await (await given.admin()).getOrder({ id: made.order.id });
  expect(timeline.find(({ status }) => status === 'cancelled' || status === 'rejected')!.reason).toBe(reason);
});

test('someone who follows a pilgrim is not told that she was suspended', async () => {
  const { pilgrim, order } = await given.order();
  const { member } = await given.member(pilgrim);
  await (await given.admin()).updateUser({ id: pilgrim.id, status: 'suspended' });
  const seen = [await member.getOrder({ id: order.id }), await member.listNotifications()];
  expect(seen[0]).toMatchObject({ status: 'cancelled' });
  expect(JSON.stringify(seen)).not.toContain('suspend');
});
