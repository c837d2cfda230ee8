import { and, asc, eq, exists, getTableColumns, gt, gte, inArray, lt, notInArray, sql, type SQL } from 'drizzle-orm';
import { MAX_BULK_ORDERS, type Parsed } from '@sesafar/contract';
import { cancelRequests, offerings, orders, partners, slots, users } from '@sesafar/database';
import { committedStatuses, dayInRiyadh, tabStatuses } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { isOnSale } from '../catalog/on-sale';
import { mostLeft } from '../catalog/season-days';
import { partnerIdOf } from './company';
import { stepsFor } from './move-orders';

type DepartureRow = Answer<'listDepartures'>['items'][number];

function selectDepartures({ db, clock }: Services) {
  return db
    .select({
      ...getTableColumns(slots),
      partnerId: offerings.partnerId,
      title: offerings.title,
      category: offerings.category,
      unit: offerings.unit,
      daily: offerings.daily,
      mostLeft: sql<number>`coalesce(${mostLeft(clock.now())}, ${slots.quota} - ${slots.booked})`,
      offeringStatus: offerings.status,
      onSale: isOnSale(clock.now()),
      office: sql<number>`(select count(*)::int from roster_entries where slot_id = ${slots.id} and order_id is null)`,
      held: sql<number>`(
        select coalesce(sum(quantity), 0)::int from ${orders}
        where ${orders.partnerId} = ${offerings.partnerId} and ${orders.status} = 'awaiting_payment' and ${orders.slotId} = ${slots.id}
      )`,
    })
    .from(slots)
    .innerJoin(offerings, eq(offerings.id, slots.offeringId))
    .innerJoin(partners, eq(partners.id, offerings.partnerId));
}

export async function findOwnDeparture(services: Services, partner: Viewer, id: string): Promise<DepartureRow> {
  const departure = found(await selectDepartures(services).where(and(eq(slots.id, id), eq(slots.removed, false))));
  permit(departure.partnerId === partner.partnerId);
  return departure;
}

/** Paid for and not yet ended: the orders whose travellers a partner knows. */
const underWay = tabStatuses.active.filter((status) => status !== 'awaiting_payment');
export const isUnderWay = inArray(orders.status, underWay);

export const isOnDeparture = (slotId: string): SQL | undefined => and(eq(orders.slotId, slotId), isUnderWay);

/** A departure is current until its last day has passed and all its orders are finished. */
function currentSlots({ db, clock }: Services, partnerId: string) {
  const today = dayInRiyadh(clock.now());
  const unfinished = db
    .select({ id: orders.slotId })
    .from(orders)
    .where(and(eq(orders.partnerId, partnerId), inArray(orders.status, committedStatuses), lt(orders.endDate, today)));
  return db
    .select({ id: slots.id })
    .from(slots)
    .innerJoin(offerings, eq(offerings.id, slots.offeringId))
    .where(and(eq(offerings.partnerId, partnerId), gte(slots.endDate, today)))
    .union(unfinished);
}

export function listDepartures(
  services: Services,
  partner: Viewer,
  { offeringId, past, booked, ...page }: Parsed<'listDepartures'>,
): Promise<Answer<'listDepartures'>> {
  const partnerId = partnerIdOf(partner);
  const where = and(
    eq(offerings.partnerId, partnerId),
    eq(slots.removed, false),
    booked ? gt(slots.booked, 0) : undefined,
    (past ? notInArray : inArray)(slots.id, currentSlots(services, partnerId)),
    offeringId ? eq(offerings.id, offeringId) : sql`(${offerings.status} <> 'archived' or ${slots.booked} > 0)`,
  );
  return selectPage(selectDepartures(services), { by: [slots.startDate, slots.id], where, oldestFirst: !past }, page);
}

export async function getDeparture(
  services: Services,
  partner: Viewer,
  { id }: Parsed<'getDeparture'>,
): Promise<Answer<'getDeparture'>> {
  const departure = await findOwnDeparture(services, partner, id);
  const { status, category, startDate, endDate, expiresAt, balanceIdr } = orders;
  const isItsOpenRequest = and(eq(cancelRequests.orderId, orders.id), eq(cancelRequests.state, 'open'));
  const cancelRequested = exists(services.db.select().from(cancelRequests).where(isItsOpenRequest)).mapWith(Boolean);
  const first = [];
  // The first few in each status are all that a step can name.
  for (const wanted of underWay) {
    first.push(
      await services.db
        .select({
          id: orders.id,
          status,
          category,
          startDate,
          endDate,
          expiresAt,
          balanceIdr,
          cancelRequested,
          pilgrimName: sql<string>`coalesce((select name from order_travellers where order_id = orders.id and traveller_id = users.id), users.name)`,
        })
        .from(orders)
        .innerJoin(users, eq(users.id, orders.userId))
        .where(and(eq(orders.slotId, id), eq(status, wanted)))
        .orderBy(...(departure.daily ? [asc(startDate)] : []), asc(orders.id))
        .limit(MAX_BULK_ORDERS),
    );
  }
  const activeOrders = await services.db.$count(orders, isOnDeparture(id));
  return { ...departure, activeOrders, steps: stepsFor(first.flat(), services.clock.now()) };
}
