import { asc } from 'drizzle-orm';
import { MAX_CARD_STAYS } from '@sesafar/contract';
import { travellers } from '@sesafar/database';
import { dayInRiyadh, hotelAt, isOn, journeysOf, staysOf, type City, type TripStay } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { readGroupsOf } from '../groups/group-rows';
import { readOrderGroups } from '../groups/order-groups';
import { readTravelRecords } from '../people/travel-records';
import { keptBy } from '../people/travellers';

/** Tonight's, or else the next, or else the last. */
function hotelIn(city: City, stays: TripStay[], now: Date): string | undefined {
  const there = stays.filter((stay) => stay.city === city);
  return (hotelAt(there, now) ?? there.find(({ startDate }) => startDate >= dayInRiyadh(now)) ?? there.at(-1))?.name;
}

export async function listLostCards({ db, clock }: Services, viewer: Viewer): Promise<Answer<'listLostCards'>> {
  const now = clock.now();
  const today = dayInRiyadh(now);
  const [party, records, groups] = await Promise.all([
    db.select().from(travellers).where(keptBy(viewer.id)).orderBy(asc(travellers.id)),
    readTravelRecords(db, [viewer.id], today),
    readGroupsOf(db, viewer.id),
  ]);
  const paidFor = { ...records, orders: records.orders.filter(({ paidAt }) => paidAt) };
  const led = await readOrderGroups(
    db,
    paidFor.orders.filter(({ endDate }) => endDate >= today).map(({ id }) => id),
  );
  const newest = groups.find(({ departure }) => !departure);
  const ownPhone = newest?.members.find(({ id }) => id === viewer.id)?.phone || viewer.phone || '';

  const items = party.map((traveller) => {
    const { id, name } = traveller;
    const trips = journeysOf(paidFor, traveller).flatMap((trip) => {
      const tripEndDate = trip.dates?.endDate ?? '';
      const stays = staysOf(trip, id).flatMap((stay) => (stay.name ? { ...stay, tripEndDate } : []));
      return tripEndDate >= today ? { stays, orders: trip.orders.filter((order) => isOn(order, id)) } : [];
    });
    const { stays = [], orders = [] } = trips[0] ?? {};
    const leader =
      led.find((group) => orders.some((order) => order.id === group.id))?.leader ??
      newest?.members.find((member) => member.id === newest.ownerId && member.id !== id);
    const packages = orders.filter(({ category }) => category === 'package');
    return {
      id,
      name,
      leaderName: leader?.name,
      leaderPhone: leader?.phone,
      stays: trips.flatMap((trip) => trip.stays).slice(0, MAX_CARD_STAYS),
      makkahHotel: hotelIn('makkah', stays, now),
      madinahHotel: hotelIn('madinah', stays, now),
      jeddahHotel: hotelIn('jeddah', stays, now),
      organiser: (packages.find(({ endDate }) => endDate >= today) ?? packages.at(-1))?.partnerName,
      familyPhone: id === viewer.id ? '' : ownPhone,
    };
  });
  return { items, nextCursor: null };
}
