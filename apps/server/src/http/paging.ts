import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { calendarDate, id, invalidField, type Paged, type PageQuery } from '@sesafar/contract';

/** A cursor is the sort key of a page's last row, which `shape` checks. */
export function readCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
): z.output<Shape> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'Use the nextCursor of the page before');
  }
}

/** Takes rows fetched with `limit + 1`. The extra one only tells that there is a next page. */
export function toPage<Row>(rows: Row[], limit: number, sortKey: (row: Row) => unknown): Paged<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}

/** What a cursor may hold for a column of each type. PostgreSQL has no year 0. */
const cursorValues = {
  PgUUID: id,
  PgText: z.string().refine((text) => !text.includes('\0')),
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
  PgDateString: calendarDate,
  PgTimestamp: z.iso.datetime().regex(/^[12]/),
};

type SortColumn = PgColumn & { columnType: keyof typeof cursorValues };
type RowWith<Column extends SortColumn> = Record<Column['_']['name'], unknown>;

export interface List<Column extends SortColumn = SortColumn> {
  where?: SQL;
  /** No two rows may tie on all of these. */
  by: Column[];
  oldestFirst?: boolean;
}

export interface PageWindow {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

function afterCursor({ by, oldestFirst }: List, cursor: string | undefined): SQL | undefined {
  const last = readCursor(
    cursor,
    z.object(Object.fromEntries(by.map(({ name, columnType }) => [name, cursorValues[columnType]]))),
  );
  return (
    last && sql`(${sql.join(by, sql`, `)}) ${sql.raw(oldestFirst ? '>' : '<')} ${by.map(({ name }) => last[name])}`
  );
}

/** One page of a list, whose rows `read` fetches. */
export async function readPage<Column extends SortColumn, Row extends RowWith<Column>>(
  read: (window: PageWindow) => PromiseLike<Row[]>,
  list: List<Column>,
  { cursor, limit }: PageQuery,
): Promise<Paged<Row>> {
  const rows = await read({
    where: and(list.where, afterCursor(list, cursor)),
    orderBy: list.by.map(list.oldestFirst ? asc : desc),
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => Object.fromEntries(list.by.map(({ name }) => [name, row[name as keyof Row]])));
}

interface Selection<Row> {
  where: (where: SQL | undefined) => { orderBy: (...order: SQL[]) => { limit: (limit: number) => PromiseLike<Row[]> } };
}

/** One page of a `select` that ends at its `from` and joins. */
export function selectPage<Column extends SortColumn, Row extends RowWith<Column>>(
  selection: Selection<Row>,
  list: List<Column>,
  page: PageQuery,
): Promise<Paged<Row>> {
  return readPage(
    ({ where, orderBy, limit }) =>
      selection
        .where(where)
        .orderBy(...orderBy)
        .limit(limit),
    list,
    page,
  );
}

export function mapPage<Row, Item>({ items, nextCursor }: Paged<Row>, present: (row: Row) => Item): Paged<Item> {
  return { items: items.map(present), nextCursor };
}
