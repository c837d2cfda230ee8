import { sql } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { onlyRow } from '@sesafar/database';
import { addDays, dayInJakarta, startInJakarta } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { salesSums } from '../partner-console/sales';

const spans = { day: { days: 1, shown: 7 }, week: { days: 7, shown: 8 } };

export async function getSalesTrend(
  { db, clock }: Services,
  _admin: Viewer,
  { by }: Parsed<'getSalesTrend'>,
): Promise<Answer<'getSalesTrend'>> {
  const { days, shown } = spans[by];
  const today = dayInJakarta(clock.now());
  const periods = [];
  for (let ago = shown - 1; ago >= 0; ago--) {
    const to = addDays(today, -ago * days);
    const from = addDays(to, 1 - days);
    // Going partner by partner uses the index of their statements, and spares each payment a second one.
    const entries = sql`partners, lateral (
      select amount_idr from sales_entries
      where partner_id = partners.id and at >= ${startInJakarta(from)} and at < ${startInJakarta(addDays(to, 1))}
      order by at) as entries`;
    periods.push({ from, to, ...onlyRow(await db.select(salesSums).from(entries)) });
  }
  return { periods };
}
