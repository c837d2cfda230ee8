import { and, asc, eq, gte, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import {
  offeringTerms,
  orders,
  orderTravellers,
  partners,
  rosterEntries,
  sqlStatement,
  travellers,
  tripEntries,
  type Database,
} from '@sesafar/database';
import {
  addDays,
  dayInRiyadh,
  groupedBy,
  hotelsOf,
  MAX_TRIP_ORDERS_A_STATUS,
  orderSteps,
  planOf,
  type CalendarDate,
  type OrderPlan,
  type ReadinessOrder,
  type TravellerFacts,
} from '@sesafar/rules';

/** A past trip is still read, so that the visa which it used is not taken for the next one's. */
const ENTRIES_READ_DAYS = 730;

export type BookedTraveller = ReadinessOrder['travellers'][number] & {
  bus?: number | null;
  entry: typeof rosterEntries.$inferSelect | null;
};

export type RecordedOrder = typeof orders.$inferSelect &
  OrderPlan & { partnerName: string; orderedOn: CalendarDate; reviewed: boolean; travellers: BookedTraveller[] };

export interface Records {
  orders: RecordedOrder[];
  entries: (typeof tripEntries.$inferSelect)[];
  people: (typeof travellers.$inferSelect & TravellerFacts)[];
}

const newestOrdersOf = (accounts: SQL): SQL => sql`
  select newest.id from (${accounts}) account(id), unnest(${sql.raw(`'{${orderSteps.join()}}'`)}::text[]) step, lateral (
    select id from orders where user_id = account.id and status = step order by id desc limit ${MAX_TRIP_ORDERS_A_STATUS}) newest`;

// A traveller can be on a relative's order too, and is judged on all of theirs.
const selectCircle = sqlStatement<{ accountIds: string[] }, { accountIds: string[]; orderIds: string[] }>(
  ({ accountIds }) => sql`
    with named as (
      select id from travellers where user_id = any(${accountIds}::uuid[])
      union select traveller_id from order_travellers
      where order_id = any(array(${newestOrdersOf(sql`select unnest(${accountIds}::uuid[])`)}))
    ), circle as (
      select user_id from travellers where id = any(array(table named))
      union select (select user_id from orders where id = order_id) from order_travellers where traveller_id = any(array(table named))
    )
    select array(table circle)::text[] as "accountIds", array(${newestOrdersOf(sql`table circle`)})::text[] as "orderIds"`,
);

async function readOrders(db: Database, ids: string[]): Promise<RecordedOrder[]> {
  if (ids.length === 0) return [];
  const { city, facts, lat, lng } = offeringTerms;
  const { orderId, travellerId: id, name, state, position } = orderTravellers;
  const [bought, booked] = await Promise.all([
    db
      .select({
        order: orders,
        terms: { city, facts, lat, lng },
        partnerName: partners.companyName,
        reviewed: sql<boolean>`exists (select from reviews where order_id = orders.id)`,
        completedAt:
          sql`(select max(at) from order_events event where order_id = orders.id and event.status = 'completed')`.mapWith(
            orders.paidAt,
          ),
      })
      .from(orders)
      .innerJoin(offeringTerms, eq(offeringTerms.id, orders.termsId))
      .innerJoin(partners, eq(partners.id, orders.partnerId))
      .where(inArray(orders.id, ids))
      .orderBy(asc(orders.id)),
    db
      .select({ orderId, id, name, entry: rosterEntries })
      .from(orderTravellers)
      .leftJoin(rosterEntries, eq(rosterEntries.id, orderTravellers.id))
      .where(and(inArray(orderId, ids), eq(state, 'going')))
      .orderBy(asc(position)),
  ]);
  const parties = groupedBy(booked, (traveller) => traveller.orderId);

  return bought.map(({ order, terms, completedAt, ...rest }) => {
    const dated = {
      ...order,
      orderedOn: dayInRiyadh(order.createdAt),
      completedOn: completedAt ? dayInRiyadh(completedAt) : undefined,
    };
    const hotels = hotelsOf(order.category, terms.facts.stays);
    const party = (parties.get(order.id) ?? []).map((traveller) => ({
      ...traveller,
      visaState: traveller.entry?.visaState,
      bus: traveller.entry?.bus,
      rooms: hotels.map(({ key }) => traveller.entry?.rooms[key] ?? ''),
    }));
    return { ...dated, ...rest, ...planOf(dated, terms), travellers: party };
  });
}

/** All that the trips of these accounts, and of their travellers, are made from. Much of it is not theirs to see. */
export async function readTravelRecords(db: Database, accountIds: string[], today: CalendarDate): Promise<Records> {
  const [circle = { accountIds, orderIds: [] }] = await selectCircle(db, { accountIds });
  const [booked, entries] = await Promise.all([
    readOrders(db, circle.orderIds),
    db
      .select()
      .from(tripEntries)
      .where(
        and(
          inArray(tripEntries.userId, circle.accountIds),
          isNull(tripEntries.removedAt),
          gte(tripEntries.endDate, addDays(today, -ENTRIES_READ_DAYS)),
        ),
      )
      .orderBy(asc(tripEntries.id)),
  ]);
  const travellerIds = new Set(booked.flatMap((order) => order.travellers.map(({ id }) => id)));
  const people = await db.query.travellers.findMany({
    where: or(inArray(travellers.id, [...travellerIds]), inArray(travellers.id, accountIds)),
    with: { documents: true },
  });
  return { orders: booked, entries, people };
}
