import { z } from 'zod';
import { calendarDate, flag, ifStated, pageQuery, problem } from './fields';

/** Days in Jakarta, both included. */
export const dayRange = z.object({ from: ifStated(calendarDate), to: ifStated(calendarDate) });
export type DayRange = z.output<typeof dayRange>;

export const daysInOrder = z.refine<DayRange>(
  ({ from, to }) => !from || !to || from <= to,
  problem('date_order', 'to'),
);

/** A page of a console's table. Each route adds the columns that it can `sort` by. */
export const tableQuery = pageQuery.extend({ ...dayRange.shape, descending: flag.optional() });
