import { sql } from 'drizzle-orm';
import type { Database } from '@sesafar/database';

const promises = sql`city, facts, inclusions, exclusions, policy_note, lat, lng, distance_metres`;

/** Points an offering at a lasting copy of what it now promises. Call it after any change, holding its row's lock. */
export async function copyTerms(db: Database, offeringId: string): Promise<void> {
  await db.execute(sql`
    with promised as (
      select left(encode(sha256(convert_to(row(${promises})::text, 'UTF8')), 'hex'), 32)::uuid as id, ${promises}
      from offerings where id = ${offeringId}
    ), copied as (insert into offering_terms (id, ${promises}) select * from promised on conflict do nothing)
    update offerings set terms_id = promised.id from promised
    where offerings.id = ${offeringId} and terms_id is distinct from promised.id`);
}

/** Of a slot joined to its offering. It changes with anything that an order on that slot would keep. */
export const termsVersion = sql<string>`left(md5(row(
  offerings.terms_id, offerings.title, offerings.unit, offerings.required_docs, offerings.price_idr, slots.start_date, slots.end_date
)::text), 16)`;
