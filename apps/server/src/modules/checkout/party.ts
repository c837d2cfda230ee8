import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { CheckoutTraveller, Parsed } from '@sesafar/contract';
import { offerings, slots, statement, users, type Args } from '@sesafar/database';
import { dayInRiyadh, documentProblems, documentsAtCheckout, type OrderTraveller } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { letsBook, membersOf, readTies } from '../family/ties';

export interface Choice {
  bookerId: string;
  pilgrimId: string;
  offeringId: string;
  slotId: string;
}

type Candidate = OrderTraveller['person'] & { kinship: string; alreadyBooked: boolean };

export const isChosenSlot = ({ offeringId, slotId }: Args<Choice>): SQL | undefined =>
  and(eq(slots.id, slotId), eq(offerings.id, offeringId));

/**
 * Who may travel on an order for the pilgrim: the pilgrim, those in their care, and their linked members. A member who
 * books for the pilgrim can add no member but themselves. For anyone else there is nobody.
 */
export function candidates({ bookerId, pilgrimId, slotId }: Args<Choice>, among: SQL): SQL<Candidate[]> {
  return sql`(
    select coalesce(json_agg(candidate order by id), '[]') from (
      select id, user_id as "userId", name, gender, birth_date as "birthDate", kinship,
        (select coalesce(json_agg(json_build_object('type', type, 'state', state, 'expiryDate', expiry_date,
            'issuedDate', issued_date, 'passportNo', passport_no)), '[]')
          from documents where traveller_id = travellers.id) as documents,
        (select count(*) > 0 from order_travellers where traveller_id = travellers.id and seat_slot_id = ${slotId}) as "alreadyBooked"
      from travellers where id = any(${among}) and removed_at is null and case
        when ${bookerId}::uuid = ${pilgrimId} then user_id = ${pilgrimId} or id = any(array(${membersOf(pilgrimId)}))
        else ${letsBook(pilgrimId, bookerId)} and (user_id = ${pilgrimId} or id = ${bookerId}) end
    ) as candidate)`;
}

const selectParty = statement((db, choice: Args<Choice>) => {
  const { pilgrimId } = choice;
  const known = sql`array(select id from travellers where user_id = ${pilgrimId} union all ${membersOf(pilgrimId)})`;
  const { daily, requiredDocs, laterDocs, docsDueDays } = offerings;
  const slot = { startDate: slots.startDate, endDate: slots.endDate };
  return db
    .select({ sold: { daily, requiredDocs, laterDocs, docsDueDays }, slot, party: candidates(choice, known) })
    .from(slots)
    .innerJoin(offerings, eq(offerings.id, slots.offeringId))
    .where(isChosenSlot(choice));
});

function tieOf(booker: Viewer, traveller: Candidate): CheckoutTraveller['tie'] {
  if (traveller.id === booker.id) return 'self';
  return traveller.userId === booker.id ? 'care' : 'family';
}

export async function prepareCheckout(
  { db, clock }: Services,
  booker: Viewer,
  { pilgrimId = booker.id, startDate, endDate = startDate, ...chosen }: Parsed<'prepareCheckout'>,
): Promise<Answer<'prepareCheckout'>> {
  const { booksFor } = await readTies(db, booker.id);
  permit(pilgrimId === booker.id || booksFor.includes(pilgrimId));
  const { party, sold, slot } = found(await selectParty(db, { ...chosen, pilgrimId, bookerId: booker.id }));
  const dates = sold.daily && startDate && endDate ? { startDate, endDate } : slot;
  const needs = { ...dates, ...documentsAtCheckout(sold, dates.startDate, dayInRiyadh(clock.now())) };
  return {
    travellers: party.map((traveller) => ({
      ...traveller,
      tie: tieOf(booker, traveller),
      problems: documentProblems(traveller, needs, traveller.userId === booker.id),
      documentsFollow: documentProblems(traveller, { ...needs, requiredDocs: needs.laterDocs }, false).length > 0,
    })),
    pilgrims: await db.select().from(users).where(inArray(users.id, booksFor)),
  };
}
