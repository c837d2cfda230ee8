import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed, type Slot } from '@sesafar/contract';
import { departureActs, orders, rosterPeople, slots, users } from '@sesafar/database';
import { dayInRiyadh, SHORT_NOTICE_DAYS, tabStatuses, whyMoveNeedsAdmin, type Acting } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { noteOf, recordAct } from '../audit/record-act';
import { changeSlot, sameDates } from '../catalog/edit-slots';
import { lockOffering } from '../catalog/lock-offering';
import { copyTerms, termsRevised } from '../catalog/terms';
import { notify } from '../notifications/notify';
import { commandOrder } from '../orders/command-order';
import { lockOrder, type LockedOrder } from '../orders/load-order';
import { accountsOfCompany } from '../people/company-accounts';
import { findDeparture, lockDeparture, refuseOwnOrders, type Departure } from './departure';
import { obstacleTo } from './preview-change';

const ADMINS_ONLY = `Only an admin can shorten a trip, or bring it forward to under ${SHORT_NOTICE_DAYS} days ahead`;

const actingAs = ({ id, role }: Viewer): Acting => ({ by: role === 'admin' ? 'admin' : 'partner', byUserId: id });

/**
 * Orders are locked before their slot, as everywhere. A checkout may commit in between, so they are looked for again
 * once the slot is held. One that commits later finds the slot changed, and starts over.
 */
async function lockWithOrders(tx: Transaction, viewer: Viewer, id: string): Promise<[Departure, LockedOrder[]]> {
  const locked = new Map<string, LockedOrder>();
  async function lockActiveOrders(): Promise<void> {
    const isActive = and(eq(orders.slotId, id), inArray(orders.status, tabStatuses.active));
    for (const order of await tx.select({ id: orders.id }).from(orders).where(isActive).orderBy(asc(orders.id)))
      if (!locked.has(order.id)) locked.set(order.id, await lockOrder(tx, order.id));
  }

  await lockOffering(tx, (await findDeparture(tx, viewer, id)).offering.id);
  await lockActiveOrders();
  const departure = await lockDeparture(tx, viewer, id);
  await lockActiveOrders();
  refuseOwnOrders(viewer, [...locked.keys()]);
  return [departure, [...locked.values()]];
}

type Act = Pick<typeof departureActs.$inferInsert, 'kind' | 'note' | 'dates'>;

async function recordChange(tx: Transaction, viewer: Viewer, { slot }: Departure, act: Act): Promise<void> {
  const people = await tx.$count(rosterPeople, eq(rosterPeople.slotId, slot.id));
  await tx.insert(departureActs).values({ ...act, slotId: slot.id, actorId: viewer.id, people, at: tx.now });
}

export function moveDeparture(
  { transact }: Services,
  viewer: Viewer,
  { id, note, ...to }: Parsed<'moveDeparture'>,
): Promise<Slot> {
  return transact(async (tx) => {
    const [departure, active] = await lockWithOrders(tx, viewer, id);
    const {
      offering,
      slot: { startDate, endDate },
    } = departure;
    const from = { startDate, endDate };
    const moved = await changeSlot(tx, departure, to);
    if (sameDates(from, to)) return moved;
    if (viewer.role !== 'admin' && whyMoveNeedsAdmin(from, to, dayInRiyadh(tx.now)))
      throw new Refusal('forbidden', undefined, ADMINS_ONLY);
    if ((await obstacleTo(tx, departure, to)) === 'started')
      throw invalidField('startDate', 'The trip has started, so only its end can move');

    for (const order of active) commandOrder(tx, order, { ...actingAs(viewer), kind: 'reschedule', to, note });
    await recordChange(tx, viewer, departure, { kind: 'move', note, dates: { from, to } });
    await recordAct(tx, viewer, 'moveDeparture', { subjectId: id, note: noteOf(offering.title, note) });
    const company = await accountsOfCompany(tx, offering.partnerId);
    markStale(tx, company, 'roster', 'offerings');
    notify(tx, {
      userIds: company.filter((userId) => userId !== viewer.id),
      target: `/partner/departures/${id}`,
      text: ({ roster }) => roster.moved(offering.title, to, note),
    });
    return moved;
  });
}

export function reviseDeparture(
  { transact }: Services,
  partner: Viewer,
  { id, note, ...revised }: Parsed<'reviseDeparture'>,
): Promise<Slot> {
  return transact(async (tx) => {
    const [departure, active] = await lockWithOrders(tx, partner, id);
    const { offering, slot } = departure;
    if (offering.category !== 'package') throw invalidField('id', 'Only a package has hotels and an itinerary');
    if (!revised.stays && !revised.itinerary)
      throw invalidField('stays', 'Send the new stays, the new itinerary, or both');

    await tx
      .update(slots)
      .set({ revision: { ...slot.revision, ...revised } })
      .where(eq(slots.id, id));
    await copyTerms(tx, offering.id);
    // Orders bought at different times keep what else each was promised.
    const revisedIds = new Map<string, string>();
    for (const order of active) {
      const termsId = revisedIds.get(order.termsId) ?? (await termsRevised(tx, order.termsId, revised));
      revisedIds.set(order.termsId, termsId);
      commandOrder(tx, order, { ...actingAs(partner), kind: 'revise_terms', termsId, note });
    }
    const after = await findDeparture(tx, partner, id);
    if (after.slot.termsId !== slot.termsId) await recordChange(tx, partner, departure, { kind: 'revise', note });
    return changeSlot(tx, after, {});
  });
}

export async function listDepartureChanges(
  { db }: Services,
  partner: Viewer,
  { id: slotId, ...page }: Parsed<'listDepartureChanges'>,
): Promise<Answer<'listDepartureChanges'>> {
  await findDeparture(db, partner, slotId);
  const { id, kind, people, note, dates, at } = departureActs;
  const actorName = sql<string | null>`case when ${users.role} <> 'admin' then ${users.name} end`;
  const acts = db
    .select({ id, kind, people, note, dates, at, actorName })
    .from(departureActs)
    .innerJoin(users, eq(users.id, departureActs.actorId));
  return selectPage(acts, { by: [id], where: eq(departureActs.slotId, slotId) }, page);
}
