import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { Refusal } from '@sesafar/contract';
import type { Database } from '@sesafar/database';

/** The first row of a look-up, or 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

/** A table's row, or 404. */
export async function findById<Table extends PgTable & { id: PgColumn }>(
  db: Database,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  return found(await db.select().from<PgTable>(table).where(eq(table.id, id)));
}

/** 403 unless the viewer has the right. */
export function permit(allowed: unknown): asserts allowed {
  if (!allowed) throw new Refusal('forbidden');
}
