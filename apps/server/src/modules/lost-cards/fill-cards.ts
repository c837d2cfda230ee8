import { and, asc, eq, gte, inArray } from 'drizzle-orm';
import { offeringTerms, orders, orderTravellers, partners, travellers, type Database } from '@sesafar/database';
import { committedStatuses, dayInRiyadh, nextTrip, type CalendarDate, type City } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { readGroupsOf } from '../groups/group-rows';
import { keptBy } from '../people/travellers';

type Booking = Pick<typeof orders.$inferSelect, 'category' | 'title' | 'startDate' | 'endDate'> &
  Pick<typeof offeringTerms.$inferSelect, 'city' | 'facts'> & { travellerId: string; companyName: string };

function readBookings(db: Database, travellerIds: string[], today: CalendarDate): Promise<Booking[]> {
  const { category, title, startDate, endDate } = orders;
  const { city, facts } = offeringTerms;
  const { travellerId } = orderTravellers;
  return db
    .select({ category, title, startDate, endDate, city, facts, travellerId, companyName: partners.companyName })
    .from(orderTravellers)
    .innerJoin(orders, eq(orders.id, orderTravellers.orderId))
    .innerJoin(offeringTerms, eq(offeringTerms.id, orders.termsId))
    .innerJoin(partners, eq(partners.id, orders.partnerId))
    .where(
      and(
        inArray(travellerId, travellerIds),
        inArray(category, ['package', 'hotel']),
        inArray(orders.status, committedStatuses),
        gte(endDate, today),
      ),
    );
}

/** A room booked on its own comes before the one in a package. */
function hotelIn(city: City, trip: Booking[]): string | undefined {
  const room = trip.find((booking) => booking.category === 'hotel' && booking.city === city);
  return room?.title ?? trip.flatMap(({ facts }) => facts.stays ?? []).find((stay) => stay.city === city)?.hotelName;
}

export async function listLostCards({ db, clock }: Services, viewer: Viewer): Promise<Answer<'listLostCards'>> {
  const today = dayInRiyadh(clock.now());
  const party = await db.select().from(travellers).where(keptBy(viewer.id)).orderBy(asc(travellers.id));
  const bookings = await readBookings(
    db,
    party.map(({ id }) => id),
    today,
  );
  const groups = await readGroupsOf(db, viewer.id);
  const group = groups.find(({ ownerId }) => ownerId !== viewer.id) ?? groups[0];
  const ownPhone = group?.members.find(({ id }) => id === viewer.id)?.phone || viewer.phone || '';

  const items = party.map(({ id, name }) => {
    const trip =
      nextTrip(
        bookings.filter(({ travellerId }) => travellerId === id),
        today,
      )?.orders ?? [];
    const leader = group?.members.find((member) => member.id === group.ownerId && member.id !== id);
    return {
      id,
      name,
      leaderName: leader?.name,
      leaderPhone: leader?.phone,
      makkahHotel: hotelIn('makkah', trip),
      madinahHotel: hotelIn('madinah', trip),
      jeddahHotel: hotelIn('jeddah', trip),
      organiser: trip.find(({ category }) => category === 'package')?.companyName,
      familyPhone: id === viewer.id ? '' : ownPhone,
    };
  });
  return { items, nextCursor: null };
}
