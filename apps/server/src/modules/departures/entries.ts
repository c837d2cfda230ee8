import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { MinistryDetails } from '@sesafar/contract';
import { rosterEntries, type Database } from '@sesafar/database';

export type Entry = typeof rosterEntries.$inferSelect;
export type EntryChange = Pick<Entry, 'id' | 'orderId'> & Partial<Omit<Entry, 'slotId'>>;

/**
 * Saves many entries in one statement, making those that do not exist yet. Every change must set the same fields, and
 * no other field is touched.
 */
export async function saveEntries(db: Database, slotId: string, changes: EntryChange[]): Promise<void> {
  const [first] = changes;
  if (!first) return;
  const fields = (Object.keys(getTableColumns(rosterEntries)) as (keyof EntryChange)[]).filter(
    (field) => first[field] !== undefined,
  );
  const names = fields.map(toSnakeCase);
  const rows = changes.map(
    (change) => Object.fromEntries(fields.map((field, index) => [names[index], change[field]])) as object,
  );
  const columns = sql.raw(names.join());
  await db.execute(sql`
    insert into roster_entries (slot_id, ${columns})
    select ${slotId}, ${columns} from json_populate_recordset(null::roster_entries, ${JSON.stringify(rows)}::json)
    on conflict (id) do update set (${columns}) = row(${sql.raw(names.map((name) => `excluded.${name}`).join())})`);
}

/** A booked traveller's. Where and when a passport was issued no longer holds once they have another. */
export function ministryDetailsOf(entry: Entry | null | undefined, passportNo: string | null): MinistryDetails {
  const issued = entry?.passportNo && passportNo && entry.passportNo !== passportNo ? undefined : entry;
  return {
    nik: entry?.nik ?? null,
    birthPlace: entry?.birthPlace ?? null,
    fatherName: entry?.fatherName ?? null,
    passportIssuedOn: issued?.passportIssuedOn ?? null,
    passportIssuePlace: issued?.passportIssuePlace ?? null,
  };
}
