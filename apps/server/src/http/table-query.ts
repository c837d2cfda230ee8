import { and, sql, type Column, type SQL } from 'drizzle-orm';
import type { DayRange } from '@sesafar/contract';
import { addDays, startInJakarta } from '@sesafar/rules';

export function onDays(moment: Column | SQL, { from, to }: DayRange): SQL | undefined {
  return and(
    from ? sql`${moment} >= ${startInJakarta(from)}` : undefined,
    to ? sql`${moment} < ${startInJakarta(addDays(to, 1))}` : undefined,
  );
}

/** The order that was asked for, to spread over a list's own. Ids grow with time, so they stand for a `date` that is not given. */
export function sortedAs<Columns extends Record<string, Column>, Id>(
  { sort, descending }: { sort?: keyof NoInfer<Columns> | 'date'; descending?: boolean },
  id: Id,
  columns: Columns,
): { by: (Columns[keyof Columns] | Id)[]; oldestFirst?: boolean } {
  if (!sort) return { by: [id] };
  return { by: sort in columns ? [columns[sort], id] : [id], oldestFirst: !descending };
}
