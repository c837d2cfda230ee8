import { and, asc, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import type { CheckoutTraveller, Parsed } from '@sesafar/contract';
import { arg, orderTravellers, statement, travellers, users, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { documentProblems, heldDocuments, type DocumentedTraveller } from '../documents/problems';
import { readTies, type Ties } from '../family/ties';
import { selectListing } from './listing';

const selectCandidates = statement((db) =>
  db.query.travellers.findMany({
    columns: { id: true, userId: true, name: true, kinship: true },
    with: { documents: heldDocuments },
    where: and(
      isNull(travellers.removedAt),
      or(eq(travellers.userId, arg('pilgrimId')), sql`${travellers.id} = any(${arg('memberIds')})`),
    ),
    orderBy: asc(travellers.id),
  }),
);

/**
 * Who may travel on an order for `pilgrimId`: the pilgrim, those in their care, and their linked members. A member who
 * books for the pilgrim can add no member but themselves.
 */
export function readCandidates(
  db: Database,
  booker: Viewer,
  ties: Ties,
  pilgrimId: string,
): Promise<(DocumentedTraveller & { kinship: string })[]> {
  const own = pilgrimId === booker.id;
  permit(own || ties.booksFor.includes(pilgrimId));
  return selectCandidates(db, { pilgrimId, memberIds: own ? ties.followers : [booker.id] });
}

function tieOf(booker: Viewer, traveller: DocumentedTraveller): CheckoutTraveller['tie'] {
  if (traveller.id === booker.id) return 'self';
  return traveller.userId === booker.id ? 'care' : 'family';
}

export async function prepareCheckout(
  { db }: Services,
  booker: Viewer,
  query: Parsed<'prepareCheckout'>,
): Promise<Answer<'prepareCheckout'>> {
  const ties = await readTies(db, booker.id);
  const candidates = await readCandidates(db, booker, ties, query.pilgrimId ?? booker.id);
  const listing = found(await selectListing(db, query));
  const seated = await db
    .select()
    .from(orderTravellers)
    .where(
      and(
        inArray(
          orderTravellers.travellerId,
          candidates.map(({ id }) => id),
        ),
        eq(orderTravellers.seatSlotId, query.slotId),
      ),
    );
  return {
    travellers: candidates.map((traveller) => ({
      ...traveller,
      tie: tieOf(booker, traveller),
      problems: documentProblems(traveller, listing.terms, traveller.userId === booker.id),
      alreadyBooked: seated.some((seat) => seat.travellerId === traveller.id),
    })),
    pilgrims: await db.select().from(users).where(inArray(users.id, ties.booksFor)),
  };
}
