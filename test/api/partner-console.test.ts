import { describe, expect, test } from 'vitest';
import { routes, type Input, type RouteName } from '@sesafar/contract';
import type { Account } from '../../dev/accounts';
import { outcomeOf, testStack } from './test-stack';

const { stack, given, guest } = await testStack();
const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

describe('access', () => {
  type PartnerRoute = {
    [Name in RouteName]: (typeof routes)[Name]['access'] extends 'partner' ? Name : never;
  }[RouteName];

  /** A call to every route of the console, each aimed at one partner's records where it takes any. */
  async function everyCall() {
    const { partner, offering, slot, order } = await given.paidOrder();
    const dates = { startDate: given.inDays(90), endDate: given.inDays(98), quota: 5 };
    const aimed = {
      getOwnOffering: { id: offering.id },
      updateOffering: { id: offering.id, priceIdr: 1 },
      duplicateOffering: { id: offering.id, title: 'Copy' },
      publishOffering: { id: offering.id },
      archiveOffering: { id: offering.id },
      addOfferingSlots: { id: offering.id, ...dates },
      getOwnPhoto: { key: await given.file(partner) },
      updateSlot: { id: slot.id, quota: 9 },
      getDeparture: { id: slot.id },
      listManifest: { id: slot.id },
      getManifest: { id: slot.id },
      listAnnouncements: { id: slot.id },
      sendAnnouncement: { id: slot.id, text: 'Hello' },
      writePartnerNote: { id: order.id, partnerNote: 'Hello' },
    };
    const all: { [Name in PartnerRoute]: Input<Name> } = {
      ...aimed,
      createOffering: { ...offering, slots: [] },
      getPartnerOverview: undefined,
      listOwnOfferings: {},
      listDepartures: {},
      listIncomingOrders: {},
      moveOrders: { step: 'accept', orderIds: [order.id] },
      getSales: {},
      getSalesStatement: {},
    };
    return {
      partner,
      offering,
      slot,
      order,
      aimed: { ...aimed, acceptOrder: order, listOrderAnnouncements: { id: order.id } },
      all: { ...all, acceptOrder: order },
    };
  }

  async function expectAllRefused(caller: Account, calls: object, outcome: string) {
    for (const [name, input] of Object.entries(calls)) {
      const call = caller[name as RouteName] as (input: unknown) => Promise<unknown>;
      expect(await outcomeOf(call(input)), name).toBe(outcome);
    }
  }

  test("a partner reads and changes nothing of another's", async () => {
    const { partner, offering, slot, order, aimed } = await everyCall();
    const { partner: rival, slot: ownSlot } = await given.offering();
    await expectAllRefused(rival, aimed, '403 forbidden');

    for (const filter of [{}, { state: 'paid' }, { slotId: slot.id }, { q: order.code }, { q: 'Siti' }] as const)
      expect(idsOf(await rival.listIncomingOrders(filter))).toEqual([]);
    expect(idsOf(await rival.listDepartures({ offeringId: offering.id }))).toEqual([]);
    expect(idsOf(await rival.listManifest({ id: ownSlot.id, orderId: order.id }))).toEqual([]);
    expect(idsOf(await rival.listOwnOfferings({}))).not.toContain(offering.id);
    expect(await rival.getPartnerOverview()).toMatchObject({ activeOrders: 0, waiting: [], sales: { paidIdr: 0 } });
    expect(await rival.moveOrders({ step: 'accept', orderIds: [order.id] })).toEqual({
      moved: [],
      failed: [{ id: order.id, refusal: 'forbidden', order: null }],
    });
    expect((await partner.getOrder({ id: order.id })).status).toBe('paid');
  });

  test('a pending or suspended partner can use none of it', async () => {
    const { partner, all } = await everyCall();
    const applicant = await given.pilgrim();
    await applicant.applyAsPartner({ companyName: 'Griya Safa', licenseNo: 'CR 4031', category: 'package' });
    await expectAllRefused(applicant, all, '403 forbidden');
    await (await given.admin()).suspendPartner({ id: partner.partnerId });
    await expectAllRefused(partner, all, '403 account_suspended');
  });
});

describe('offerings', () => {
  test('a duplicate is a draft without dates, whose photos outlive those of the original', async () => {
    const partner = await given.partner();
    const details = {
      facts: { days: 9, itinerary: [{ title: 'Jakarta to Jeddah' }] },
      inclusions: ['Visa'],
      policyNote: 'Half back',
    };
    const { offering } = await given.offering({ partner, photos: [await given.file(partner)], ...details });
    const copy = await partner.duplicateOffering({ id: offering.id, title: 'Umrah Syawal, double room' });
    await partner.updateOffering({ id: offering.id, photos: [] });

    expect(copy).toMatchObject({ ...details, status: 'draft', slots: [], title: 'Umrah Syawal, double room' });
    expect(idsOf(await partner.listOwnOfferings({ status: 'draft' }))).toEqual([copy.id]);
    const key = copy.photos[0]!;
    expect((await partner.getOwnPhoto({ key })).size).toBeGreaterThan(0);
    expect(await outcomeOf(guest.getOfferingPhoto({ id: copy.id, key }))).toBe('404 not_found');
  });

  test('weekly dates reach the catalog, skipping those that exist and refusing those too soon to sell', async () => {
    const {
      partner,
      offering: { id },
    } = await given.offering({ startsInDays: 37 });
    const from = (day: number) => ({ id, startDate: given.inDays(day), endDate: given.inDays(day + 8), quota: 20 });
    expect(await partner.addOfferingSlots({ ...from(30), weeks: 3 })).toEqual({ added: 2 });
    expect((await guest.getOffering({ id })).slots).toMatchObject(
      [30, 37, 44].map((day) => ({ startDate: given.inDays(day), quota: day === 37 ? 45 : 20 })),
    );
    expect((await partner.listOwnOfferings({})).items).toMatchObject([{ openSlots: 3 }]);
    await expect(partner.addOfferingSlots(from(1))).rejects.toMatchObject({ details: { field: 'startDate' } });
    const pastTheCalendar = { id, startDate: '2199-12-31', endDate: '2199-12-31', quota: 1, weeks: 2 };
    await expect(partner.addOfferingSlots(pastTheCalendar)).rejects.toMatchObject({ details: { field: 'weeks' } });
  });
});

describe('incoming orders', () => {
  test('are found by code or by any name on them, however it is typed', async () => {
    const sale = await given.offering();
    const pilgrim = await given.pilgrim({ name: 'Ratna Dewi' });
    const mother = await pilgrim.addTraveller({
      name: 'Sri Mulyati',
      birthDate: '1958-01-25',
      gender: 'female',
      nationality: 'ID',
    });
    const { order } = await given.paidOrder({ ...sale, pilgrim, checkout: { travellerIds: [mother.id] } });
    await given.paidOrder(sale);
    await given.order({ ...sale, pilgrim });

    const find = async (q: string) => idsOf(await sale.partner.listIncomingOrders({ q }));
    for (const q of [
      order.code,
      order.code.toLowerCase().replaceAll('-', ' '),
      order.code.slice(3),
      order.code.slice(0, -1),
      ' dewi  RATNA',
      'mulya',
    ])
      expect(await find(q), q).toEqual([order.id]);
    expect(await find('%')).toEqual([]);

    await sale.partner.rejectOrder({ id: order.id });
    expect([await find('mulyati'), await find('ratna')]).toEqual([[], [order.id]]);
  });

  test('are filtered by state and slot, with the nearest deadline first among those waiting', async () => {
    const { partner, order: relaxed, slot } = await given.paidOrder();
    const { order: urgent } = await given.paidOrder({ partner, startsInDays: 3 });
    await stack.advanceClock(1);
    const { order: latest } = await given.paidOrder({ partner });
    const { order: confirmed } = await given.confirmedOrder({ partner });
    const { order: rejected } = await given.paidOrder({ partner, by: 'wallet' });
    await partner.rejectOrder({ id: rejected.id });

    const first = await partner.listIncomingOrders({ state: 'paid', limit: 2 });
    const rest = await partner.listIncomingOrders({ state: 'paid', cursor: first.nextCursor! });
    expect([...idsOf(first), ...idsOf(rest)]).toEqual([urgent.id, relaxed.id, latest.id]);
    expect(idsOf(await partner.listIncomingOrders({ state: 'confirmed' }))).toEqual([confirmed.id]);
    expect(idsOf(await partner.listIncomingOrders({ state: 'cancelled' }))).toEqual([rejected.id]);
    expect(idsOf(await partner.listIncomingOrders({ slotId: slot.id }))).toEqual([relaxed.id]);

    const overview = await partner.getPartnerOverview();
    expect(overview).toMatchObject({ waitingOrders: 3, activeOrders: 4, publishedOfferings: 5, draftOfferings: 0 });
    expect([overview.waiting[0]?.id, overview.departures[0]?.id]).toEqual([urgent.id, urgent.slotId]);
  });

  test('take a note, of which the pilgrim is told once, from when they are paid until they end', async () => {
    const { partner, pilgrim, order } = await given.order();
    const note = { id: order.id, partnerNote: 'Meet at gate 2' };
    expect(await outcomeOf(partner.writePartnerNote(note))).toBe('403 forbidden');
    await given.pay(pilgrim, order);
    await partner.writePartnerNote(note);
    await partner.writePartnerNote(note);

    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject(note);
    expect((await pilgrim.listNotifications({})).items.filter(({ body }) => body.includes('gate 2'))).toHaveLength(1);
    await partner.rejectOrder({ id: order.id });
    expect(await outcomeOf(partner.writePartnerNote(note))).toBe('409 invalid_transition');
  });
});
