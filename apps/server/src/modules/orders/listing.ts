import { and, eq } from 'drizzle-orm';
import { arg, offerings, partners, slots, statement } from '@sesafar/database';

const { partnerId, category, unit, title, priceIdr, requiredDocs, policyNote } = offerings;
const { startDate, endDate, quota, booked, salesCloseAt, closed } = slots;

/** A slot as it is on sale now. `terms` is what an order keeps its own copy of. */
export const selectListing = statement((db) =>
  db
    .select({
      terms: { partnerId, category, unit, title, priceIdr, requiredDocs, policyNote, startDate, endDate },
      slot: { quota, booked, salesCloseAt, closed },
      status: offerings.status,
      partnerState: partners.state,
    })
    .from(slots)
    .innerJoin(offerings, eq(offerings.id, slots.offeringId))
    .innerJoin(partners, eq(partners.id, offerings.partnerId))
    .where(and(eq(slots.id, arg('slotId')), eq(offerings.id, arg('offeringId')))),
);
