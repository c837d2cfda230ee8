import { sql, type SQL } from 'drizzle-orm';
import type { OfferingFacts } from '@sesafar/contract';
import { onlyRow, type Database } from '@sesafar/database';

const promisesWith = (facts: SQL): SQL =>
  sql`city, ${facts}, inclusions, exclusions, policy_note, lat, lng, distance_metres`;
const promises = promisesWith(sql`facts`);

/** Saves the terms of the rows of `source` with these facts, and names each in `promised` by its `owner` and its `id`. */
const keepTerms = (owner: SQL, facts: SQL, source: SQL): SQL => sql`
  promised(owner, id, ${promises}) as (
    select ${owner}, left(encode(sha256(convert_to(row(${promisesWith(facts)})::text, 'UTF8')), 'hex'), 32)::uuid, ${promisesWith(facts)}
    from ${source}
  ), copied as (insert into offering_terms (id, ${promises}) select id, ${promises} from promised on conflict do nothing)`;

/**
 * Points an offering, and each of its revised departures, at a lasting copy of what it now promises. Call it after any
 * change, holding its row's lock.
 */
export async function copyTerms(db: Database, offeringId: string): Promise<void> {
  await db.execute(sql`
    with ${keepTerms(sql`id`, sql`facts`, sql`offerings where id = ${offeringId}`)}
    update offerings set terms_id = promised.id from promised
    where offerings.id = owner and terms_id is distinct from promised.id`);
  const revised = sql`slots join offerings on offerings.id = offering_id where offering_id = ${offeringId} and revision is not null`;
  await db.execute(sql`
    with ${keepTerms(sql`slots.id`, sql`facts || revision`, revised)}
    update slots set terms_id = promised.id from promised where slots.id = owner and terms_id is distinct from promised.id`);
}

/** The id of kept terms that are these but for the revised facts. */
export async function termsRevised(db: Database, termsId: string, revision: OfferingFacts): Promise<string> {
  const facts = sql`facts || ${JSON.stringify(revision)}::jsonb`;
  const kept = keepTerms(sql`id`, facts, sql`offering_terms where id = ${termsId}`);
  return onlyRow((await db.execute<{ id: string }>(sql`with ${kept} select id from promised`)).rows).id;
}

/** The terms that an order on a slot would keep. The query must join its offering. */
export const slotTermsId = sql<string | null>`coalesce(slots.terms_id, offerings.terms_id)`;

/** Of a slot joined to its offering. It changes with anything that an order on that slot would keep. */
export const termsVersion = sql<string>`left(md5(row(
  ${slotTermsId}, offerings.title, offerings.unit, offerings.required_docs, offerings.later_docs, offerings.docs_due_days,
  offerings.price_idr, offerings.room_upgrades, offerings.deposit_idr, offerings.balance_due_days, offerings.cancel_fees,
  slots.start_date, slots.end_date, slots.extra_idr, slots.days_version
)::text), 16)`;
