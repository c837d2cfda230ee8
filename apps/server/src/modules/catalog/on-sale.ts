import { sql, type SQL } from 'drizzle-orm';
import { offerings, partners, slots } from '@sesafar/database';

/** Of a slot by itself: its partner has not closed it, and its time is not up. */
export const salesAreOpen = (now: Date | SQL): SQL<boolean> =>
  sql`(not ${slots.closed} and ${slots.salesCloseAt} > ${now})`;

/** Whether a slot can be booked, seats permitting. The query must join its offering and that offering's partner. */
export const isOnSale = (now: Date | SQL): SQL<boolean> =>
  sql`(${offerings.status} = 'published' and ${partners.verified} and ${salesAreOpen(now)})`;
