import { randomUUID } from 'node:crypto';
import { sampleRoster, sheetFile } from '../../support/rosters';
import type { Caller } from '../cast';
import { family, row } from '../row';
import type { Scene } from '../scene';

const partner: Caller[] = ['partner'];
const slot = ({ slot: { id } }: Scene) => ({ id });

async function person(s: Scene) {
  return {
    ...slot(s),
    personId: (await s.partner.addOfficePilgrim({ ...slot(s), name: `Jemaah ${randomUUID()}` })).id,
  };
}

const people = async (s: Scene) => ({ ...slot(s), personIds: [(await person(s)).personId] });
const ownDates = ({ slot: { id, startDate, endDate } }: Scene) => ({ id, startDate, endDate });

/** The scene's partner sells extras, so the owner's package is the other partner's. */
async function makeTrip({ given, owner, otherPartner }: Scene) {
  const {
    order,
    slot: { id },
  } = await given.paidOrder({ partner: otherPartner, pilgrim: owner, by: 'wallet', priceIdr: 10_000 });
  const personId = (await otherPartner.getRoster({ id })).people[0]!.id;
  await otherPartner.attachVisa({ id, personId, fileKey: await given.file(otherPartner) });
  return { id, personId, traveller: { id: order.id, travellerId: owner.id } };
}

const trips = new WeakMap<Scene, ReturnType<typeof makeTrip>>();
const trip = (s: Scene) => trips.get(s) ?? trips.set(s, makeTrip(s)).get(s)!;

export const departuresRows = [
  row('getRoster', partner, slot),
  row('addOfficePilgrim', partner, (s) => ({ ...slot(s), name: `Jemaah ${randomUUID()}` })),
  row('importRoster', partner, (s) => ({ ...slot(s), file: sheetFile(sampleRoster) })),
  row('updateRosterPerson', partner, async (s) => ({ ...(await person(s)), birthPlace: 'Gresik' })),
  row('removeOfficePilgrims', partner, people),
  row('markRoster', partner, async (s) => ({ ...(await people(s)), bus: 2 })),
  row('remindRoster', partner, people),
  row('attachVisa', partner, async (s) => ({ ...(await person(s)), fileKey: null })),
  row('getRosterVisa', ['otherPartner'], async (s) => ({ id: (await trip(s)).id, personId: (await trip(s)).personId })),
  row('proposeRooms', partner, slot),
  row('assignRooms', ['otherPartner'], async (s) => {
    const { id, personId } = await trip(s);
    return { id, hotel: 'makkah', places: [{ personId, number: '1201' }] };
  }),
  row('proposeBuses', partner, (s) => ({ ...slot(s), seats: 45 })),
  row('getRosterDownload', partner, (s) => ({ ...slot(s), kind: 'siskopatuh' as const })),
  row('previewDepartureChange', ['partner', 'admin'], ownDates),
  row('moveDeparture', ['partner', 'admin'], async ({ fresh, given }) => ({
    id: (await fresh.offering()).slots[0]!.id,
    startDate: given.inDays(62),
    endDate: given.inDays(70),
    note: 'Jadwal maskapai',
  })),
  row('reviseDeparture', ['otherPartner'], async (s) => ({
    id: (await trip(s)).id,
    stays: [{ city: 'makkah' as const }],
    note: 'Hotel penuh',
  })),
  row('listDepartureChanges', partner, slot),
  row('getArrangements', family, async (s) => ({ id: (await trip(s)).traveller.id })),
  row('giveMinistryDetails', ['owner'], async (s) => ({ ...(await trip(s)).traveller, birthPlace: 'Gresik' })),
  row('getTravellerVisa', ['owner'], async (s) => (await trip(s)).traveller),
];
