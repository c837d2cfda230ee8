import { sql, type SQL } from 'drizzle-orm';
import type { Services } from '../../services';
import { listingPasses } from './conditions';
import type { Asked } from './slots-asked';

/** How many listings of a category and city are on sale, as long as no summary is stale. */
export const countListed = ({ category, city, now }: Asked): SQL =>
  sql`(select coalesce(sum(listed), 0)::integer from listing_counts listings where ${listingPasses({ category, city, now })})`;

/** A trigger adds a row for each change, so that no edit waits for another. This joins them. */
export async function joinListingCounts({ db }: Pick<Services, 'db'>): Promise<void> {
  const key = sql`partner_id, category, cities`;
  await db.execute(sql`
    with parts as (
      delete from listing_counts where (${key}) in (select ${key} from listing_counts group by ${key} having count(*) > 1)
      returning *
    )
    insert into listing_counts (${key}, listed) select ${key}, sum(listed) from parts group by ${key} having sum(listed) <> 0`);
}
