import { and, asc, desc, gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Contact, Paged, PageQuery } from '@sesafar/contract';
import { readIdCursor, toPage } from '../../http/paging';

interface Selection<Row> {
  where: (where: SQL | undefined) => { orderBy: (order: SQL) => { limit: (limit: number) => PromiseLike<Row[]> } };
}

/** A page of a selection in the order of its ids, which is that of time. */
export async function pageById<Row extends { id: string }>(
  selection: Selection<Row>,
  { id, where, oldestFirst }: { id: PgColumn; where: SQL | undefined; oldestFirst?: boolean },
  { cursor, limit }: PageQuery,
): Promise<Paged<Row>> {
  const last = readIdCursor(cursor);
  const [beyond, direction] = oldestFirst ? [gt, asc] : [lt, desc];
  const rows = await selection
    .where(and(where, last ? beyond(id, last) : undefined))
    .orderBy(direction(id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.id);
}

export function contactOf<Users extends Record<keyof Contact, PgColumn>>({
  id,
  name,
  email,
  phone,
}: Users): Pick<Users, keyof Contact> {
  return { id, name, email, phone };
}
