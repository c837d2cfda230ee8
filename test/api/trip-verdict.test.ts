import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  documentFaults,
  sharedPassports,
  documentCheck,
  isOpenCheck,
  tasksOf,
  isActive,
  isOn,
  isService,
  tripEntryKinds,
  assessTrip,
  tripsOf,
  categories,
  documentTypes,
} from '@sesafar/rules';
import { aPlannedOrder, aTraveller, type Papers, TODAY } from '../support/trip-records';

const accounts = ['mother', 'son'];
const keepers = { mother: 'mother', father: 'mother', son: 'son' };
const day = (days: number) => addDays(TODAY, days);

/** Mostly the first, so that many trips are ready and one fault is what tells the rest apart. */
const rarely = <Value>(usual: Value, ...others: Value[]) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 5 }, { arbitrary: fc.constantFrom(...others), weight: 1 });

const dates = fc
  .tuple(fc.integer({ min: 20, max: 70 }), fc.integer({ min: 1, max: 9 }))
  .map(([from, nights]) => ({ startDate: day(from), endDate: day(from + nights) }));

const papers = rarely<Papers>(
  {},
  ...documentTypes.flatMap((type): Papers[] => [
    { [type]: null },
    { [type]: { state: 'rejected' } },
    { [type]: { expiryDate: day(45) } },
  ]),
  { passport: { expiryDate: day(230) } },
  ...[-1790, -1060].map((days) => ({ vaccination: { issuedDate: day(days), expiryDate: null } })),
);

const order = fc
  .record({
    dates,
    userId: fc.constantFrom(...accounts),
    party: fc.subarray(Object.keys(keepers), { minLength: 1 }),
    category: fc.constantFrom(...categories, 'package', 'hotel'),
    status: rarely<'confirmed' | 'awaiting_payment' | 'paid'>('confirmed', 'awaiting_payment', 'paid'),
    owes: rarely(false, true),
    requiredDocs: fc.subarray([...documentTypes], { maxLength: 1 }),
    laterDocs: fc.subarray([...documentTypes], { maxLength: 1 }),
    visaIncluded: fc.boolean(),
  })
  .map(({ dates: when, userId, party, owes, ...terms }) => ({
    ...aPlannedOrder({
      ...when,
      ...terms,
      balanceIdr: owes || terms.status === 'awaiting_payment' ? 1 : 0,
      readyBy: terms.category === 'visa' ? when.endDate : undefined,
      travellers: party.map((id) => ({ id, name: id })),
    }),
    userId,
  }));

const entry = fc
  .record({ dates, id: fc.uuid(), userId: fc.constantFrom(...accounts), kind: fc.constantFrom(...tripEntryKinds) })
  .map((made) => ({ ...made, ...made.dates, title: made.id, time: null, city: null, note: '' }));

const household = fc.record({
  orders: fc.array(order, { minLength: 1, maxLength: 4 }),
  entries: fc.array(entry, { maxLength: 2 }),
  people: fc.tuple(
    ...Object.entries(keepers).map(([id, userId]) => papers.map((held) => aTraveller(held, { id, userId }))),
  ),
});

test('no screen, for any viewer, says ready while another names something missing', () => {
  const seen = { ready: 0, not: 0 };
  const agrees = fc.property(household, (records) => {
    for (const trip of accounts.flatMap((pilgrimId) =>
      tripsOf(records, pilgrimId).map((each) => ({ ...each, pilgrimId })),
    )) {
      const views = [...accounts, 'aunt'].map((id) => {
        const payableIds = records.orders.filter(({ userId }) => userId === id).map((each) => each.id);
        return { ...trip, viewerId: id, ...assessTrip(trip, records, { id, payableIds }, TODAY) };
      });

      // The score, the next thing to do, each traveller's tag and each row of a checklist.
      const saysReady = views.flatMap((view) => [
        view.done === view.total,
        tasksOf(view, TODAY).length === 0,
        view.checklists.every(({ left }) => left === 0),
        !view.checklists.some(({ checks }) => checks.some(isOpenCheck)),
      ]);
      expect(new Set(saysReady).size).toBe(1);
      expect(
        new Set(views.map(({ done, total, checklists }) => [done, total, ...checklists.map(({ left }) => left)].join()))
          .size,
      ).toBe(1);
      seen[saysReady[0] ? 'ready' : 'not']++;
      if (!saysReady[0]) continue;

      const party = records.people.filter(({ id }) =>
        views[0]!.checklists.some(({ traveller }) => traveller.id === id),
      );
      // The trip's page.
      expect(views.flatMap(({ warnings }) => warnings).filter(({ kind }) => kind !== 'two_beds')).toEqual([]);
      // The tracker, the partner's manifest and the border.
      for (const booked of trip.orders.filter(({ status }) => isActive(status))) {
        const going = party
          .filter(({ id }) => isOn(booked, id))
          .map((each) => ({ ...each, documents: [...each.documents] }));
        const requiredDocs = [
          ...booked.requiredDocs,
          ...booked.laterDocs,
          ...(isService(booked) ? (['passport', 'vaccination'] as const) : []),
        ];
        expect(booked.balanceIdr).toBe(0);
        expect([
          ...going.flatMap(({ documents }) => documentFaults(documents, { ...booked, requiredDocs })),
          ...sharedPassports(going),
        ]).toEqual([]);
      }
      // Documents and Health, for whoever keeps each traveller.
      for (const { id: travellerId, userId, documents } of party) {
        const theirs = views.filter(({ viewerId }) => viewerId === userId);
        const checks = documentTypes.flatMap(
          (type) => documentCheck(theirs, documents, { travellerId, type }, TODAY) ?? [],
        );
        expect(checks.filter(isOpenCheck)).toEqual([]);
      }
    }
  });
  fc.assert(agrees, { seed: 1448, numRuns: 400 });
  expect(Math.min(seen.ready, seen.not)).toBeGreaterThan(100);
});
