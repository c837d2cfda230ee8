import { sql } from 'drizzle-orm';
import { Refusal, type SalesMonth, type SalesPeriod } from '@sesafar/contract';
import { onlyRow } from '@sesafar/database';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { countUse } from '../../rate-limit';
import type { Services } from '../../services';
import { isSale, salesIn, spanOf } from '../ledger/sales';
import { ownedCompanyOf } from '../people/company-accounts';
import { SPREADSHEETS } from './company';
import { monthsOf } from './sales';

const MAX_STATEMENT_ENTRIES = 20_000;

export async function getSalesStatement(
  { db, clock, workshop }: Services,
  partner: Viewer,
  period: SalesPeriod,
): Promise<Download> {
  await countUse(db, SPREADSHEETS, partner.id);
  const { language } = partner;
  const { first, last, all } = monthsOf(period, clock.now());
  const [partnerId, whole, say] = [
    ownedCompanyOf(partner),
    spanOf(first, last),
    words[language].partnerConsole.statement,
  ];
  const name = [say.title, ...new Set([first, last])].join(' ');
  return workshop.tabulate('statementSheet', name, async () => {
    // Entries have no key to read them in batches by, so they come as one text that this thread need not parse.
    // The months are summed in the same statement, so the two sheets agree even while money comes in.
    const { rows } = await db.execute<{ count: number; entriesJson: string; months: SalesMonth[] }>(sql`
      select count(*)::integer, coalesce(json_agg(entry order by at, seq), '[]')::text as "entriesJson",
        ${salesIn([...all, { month: say.total, ...whole }], partnerId)} as months
      from (
        select at, seq, kind, amount_idr as "amountIdr", code, title, start_date as "startDate",
          case when kind = 'refund' then (select reason from refunds where refunds.id = cause_id)
            when later_part then 'balance' else 'first' end as purpose
        from ledger join orders on orders.id = order_id
        where ${isSale(whole, partnerId)} limit ${MAX_STATEMENT_ENTRIES + 1}) as entry`);
    const { count, entriesJson, months } = onlyRow(rows);
    if (count > MAX_STATEMENT_ENTRIES) throw new Refusal('too_many_rows', { limit: MAX_STATEMENT_ENTRIES });
    return { entriesJson, months, language };
  });
}
