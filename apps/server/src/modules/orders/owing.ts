import { sql, type SQL } from 'drizzle-orm';
import { dayInRiyadh } from '@sesafar/rules';

/** Of a row of `orders`: its deposit is paid, and its balance is not. */
export const isOwing = sql`balance_idr > 0 and paid_at is not null`;

export const isBalanceOverdue = (now: Date): SQL => sql`${isOwing} and balance_due_date < ${dayInRiyadh(now)}`;
