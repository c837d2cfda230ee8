import type { Parsed } from '@sesafar/contract';
import { addDays, dayInJakarta, startInJakarta } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { sumSales } from '../ledger/sales';

const spans = { day: { days: 1, shown: 7 }, week: { days: 7, shown: 8 } };

export async function getSalesTrend(
  { db, clock }: Services,
  _admin: Viewer,
  { by }: Parsed<'getSalesTrend'>,
): Promise<Answer<'getSalesTrend'>> {
  const { days, shown } = spans[by];
  const today = dayInJakarta(clock.now());
  const periods = Array.from({ length: shown }, (_, index) => {
    const to = addDays(today, (index + 1 - shown) * days);
    const from = addDays(to, 1 - days);
    return { from, to, since: startInJakarta(from), before: startInJakarta(addDays(to, 1)) };
  });
  return { periods: await sumSales(db, periods) };
}
