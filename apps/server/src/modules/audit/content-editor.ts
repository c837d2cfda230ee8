import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { Refusal } from '@sesafar/contract';
import { onlyRow } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct } from './record-act';

type ContentTable = PgTable & { id: PgColumn };
type Row<Table extends ContentTable> = Table['$inferSelect'] & { id: string };
type Act<Input, Result> = (services: Services, admin: Viewer, input: Input) => Promise<Result>;

interface Content<Table extends ContentTable> {
  /** How the names of its routes end. */
  name: 'EmergencyNumber' | 'FaqEntry' | 'Video';
  limit: number;
  labelOf: (row: Row<Table>) => string;
}

interface ContentEditor<Table extends ContentTable> {
  add: Act<Table['$inferInsert'], Row<Table>>;
  update: Act<Table['$inferInsert'] & { id: string }, Row<Table>>;
  delete: Act<{ id: string }, unknown>;
}

/** Writes to a table of the operator's own content, each with its entry in the audit trail. */
export function contentEditor<Table extends ContentTable>(
  table: Table,
  { name, limit, labelOf }: Content<Table>,
): ContentEditor<Table> {
  async function record(
    tx: Transaction,
    admin: Viewer,
    verb: keyof ContentEditor<Table>,
    written: object[],
  ): Promise<Row<Table>[]> {
    const rows = written as Row<Table>[];
    for (const row of rows) await recordAct(tx, admin, `${verb}${name}`, { subjectId: row.id, label: labelOf(row) });
    return rows;
  }

  return {
    async add({ db, transactOnce }, admin, details) {
      const { id } = await transactOnce(async (tx) => {
        if ((await tx.$count(table)) >= limit) throw new Refusal('limit_reached', { limit });
        const added = await tx.insert<PgTable>(table).values(details).returning();
        return onlyRow(await record(tx, admin, 'add', added));
      });
      return { ...(await findById(db, table, id)), id };
    },
    update: ({ transact }, admin, { id, ...details }) =>
      transact(async (tx) => {
        const before: Row<Table> = { ...(await findById(tx, table, id)), id };
        if (isDeepStrictEqual({ ...before, ...details }, before)) return before;
        const updated = await tx.update<PgTable>(table).set(details).where(eq(table.id, id)).returning();
        return found(await record(tx, admin, 'update', updated));
      }),
    delete: ({ transact }, admin, { id }) =>
      transact(async (tx) => {
        const deleted = await tx.delete<PgTable>(table).where(eq(table.id, id)).returning();
        return record(tx, admin, 'delete', deleted);
      }),
  };
}
