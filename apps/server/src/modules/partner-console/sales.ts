import { eq, min } from 'drizzle-orm';
import type { SalesPeriod } from '@sesafar/contract';
import { ledger, onlyRow } from '@sesafar/database';
import { monthInJakarta, monthsLater } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { spanOf, sumSales, type Span } from '../ledger/sales';
import { ownedCompanyOf } from '../people/company-accounts';

export function monthsOf(
  { until, months }: SalesPeriod,
  now: Date,
): { first: string; last: string; all: (Span & { month: string })[] } {
  const last = until ?? monthInJakarta(now);
  const first = monthsLater(last, 1 - months);
  const all = Array.from({ length: months }, (_, index) => monthsLater(first, index));
  return { first, last, all: all.map((month) => ({ month, ...spanOf(month) })) };
}

export async function getSales(
  { db, clock }: Services,
  partner: Viewer,
  period: SalesPeriod,
): Promise<Answer<'getSales'>> {
  const partnerId = ownedCompanyOf(partner);
  const months = await sumSales(db, monthsOf(period, clock.now()).all, partnerId);
  const { firstAt } = onlyRow(
    await db
      .select({ firstAt: min(ledger.at) })
      .from(ledger)
      .where(eq(ledger.partnerId, partnerId)),
  );
  return { months, firstMonth: firstAt && monthInJakarta(firstAt) };
}
