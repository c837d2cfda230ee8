import { and, eq } from 'drizzle-orm';
import { hasAccess, invalidField, Refusal, type OfferingFacts } from '@sesafar/contract';
import { offerings, slots, type Database } from '@sesafar/database';
import { hotelsOf, type RosterHotel } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Transaction } from '../../transaction';
import { lockSlot, type LockedSlot } from '../catalog/edit-slots';

export type Departure = LockedSlot;

/** Only the routes that move a departure let an admin this far. */
function admit(viewer: Viewer, departure: Departure): Departure {
  const { offering, slot } = departure;
  if (slot.removed) throw new Refusal('not_found');
  permit(hasAccess('admin', viewer) || (hasAccess('partner', viewer) && offering.partnerId === viewer.partnerId));
  if (offering.daily) throw invalidField('id', 'A season is no departure: each of its orders has its own days');
  return departure;
}

export async function findDeparture(db: Database, viewer: Viewer, id: string): Promise<Departure> {
  const rows = await db
    .select({ offering: offerings, slot: slots })
    .from(slots)
    .innerJoin(offerings, and(eq(offerings.id, slots.offeringId), eq(slots.id, id)));
  return admit(viewer, found(rows));
}

/** Makes changes to a roster take turns with each other, and with checkouts. */
export async function lockDeparture(tx: Transaction, viewer: Viewer, id: string): Promise<Departure> {
  return admit(viewer, await lockSlot(tx, id));
}

export const factsOf = ({ offering, slot }: Departure): OfferingFacts => ({ ...offering.facts, ...slot.revision });

export const hotelsOn = (departure: Departure): RosterHotel[] =>
  hotelsOf(departure.offering.category, factsOf(departure).stays);

/** Staff never act for their employer on an order of their own. */
export function refuseOwnOrders({ ownOrderIds = [] }: Viewer, orderIds: (string | null)[]): void {
  permit(!ownOrderIds.some((id) => orderIds.includes(id)));
}
