import { and, eq, inArray, ne } from 'drizzle-orm';
import type { ChangePreview, Parsed } from '@sesafar/contract';
import { orders, slots, type Database } from '@sesafar/database';
import {
  dayInRiyadh,
  documentFaults,
  neededUntil,
  whyMoveNeedsAdmin,
  type DocumentType,
  type SlotDates,
} from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { findDeparture, type Departure } from './departure';
import { readRoster, type Person } from './read-roster';

/** Once a trip has started, only its end can move. */
export async function obstacleTo(db: Database, { slot }: Departure, to: SlotDates): Promise<ChangePreview['obstacle']> {
  const started = and(eq(orders.slotId, slot.id), inArray(orders.status, ['in_progress', 'completed']));
  if (to.startDate !== slot.startDate && (await db.$count(orders, started)) > 0) return 'started';
  const { id, offeringId, removed, startDate, endDate } = slots;
  const twin = and(
    eq(offeringId, slot.offeringId),
    ne(id, slot.id),
    eq(removed, false),
    eq(startDate, to.startDate),
    eq(endDate, to.endDate),
  );
  return (await db.$count(slots, twin)) > 0 ? 'dates_taken' : null;
}

function runningOut({ order, documents, held }: Person, { startDate, endDate }: SlotDates): DocumentType[] {
  const requiredDocs = (order ? documents : held).map(({ type }) => type);
  const faults = documentFaults(held, { requiredDocs, startDate, endDate });
  return faults.filter(({ reason }) => reason === 'expires_too_soon').map(({ type }) => type);
}

export async function previewDepartureChange(
  { db, clock }: Services,
  viewer: Viewer,
  { id, ...to }: Parsed<'previewDepartureChange'>,
): Promise<ChangePreview> {
  const departure = await findDeparture(db, viewer, id);
  const people = await readRoster(db, departure);
  return {
    orders: new Set(people.flatMap(({ orderId }) => orderId ?? [])).size,
    holds: await db.$count(orders, and(eq(orders.slotId, id), eq(orders.status, 'awaiting_payment'))),
    people: people.map((person) => ({
      id: person.id,
      name: person.name,
      orderCode: person.order?.code ?? null,
      failing: runningOut(person, to).map((type) => ({
        type,
        validUntil: neededUntil(type, to),
        already: runningOut(person, departure.slot).includes(type),
      })),
    })),
    needsAdmin: whyMoveNeedsAdmin(departure.slot, to, dayInRiyadh(clock.now())) ?? null,
    obstacle: await obstacleTo(db, departure, to),
  };
}
