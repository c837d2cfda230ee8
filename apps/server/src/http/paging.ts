import { z } from 'zod';
import { id, invalidField, type Paged } from '@sesafar/contract';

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

const sequenceNumber = z.int().min(1);

export const readIdCursor = (cursor?: string): string | undefined => readCursor(cursor, id);
export const readNumberCursor = (cursor?: string): number | undefined => readCursor(cursor, sequenceNumber);

/** Takes rows fetched with `limit + 1`. The extra one only tells that there is a next page. */
export function toPage<Row>(rows: Row[], limit: number, sortKey: (row: Row) => unknown): Paged<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}
