import { sql } from 'drizzle-orm';
import { Refusal, type SalesPeriod } from '@sesafar/contract';
import { onlyRow } from '@sesafar/database';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { spend } from '../../rate-limit';
import type { Services } from '../../services';
import { SPREADSHEETS } from './company';
import { entriesOf, spanOf } from './sales';

const MAX_STATEMENT_ENTRIES = 20_000;

export async function getSalesStatement(
  { db, clock, workshop }: Services,
  partner: Viewer,
  period: SalesPeriod,
): Promise<Download> {
  await spend(db, SPREADSHEETS, partner.id);
  const { language } = partner;
  const { first, last, all } = spanOf(period, clock.now());
  const name = [words[language].partnerConsole.statement.title, ...new Set([first, last])].join(' ');
  return workshop.tabulate('statementSheet', name, async () => {
    // Entries have no key to read them in batches by, so they come as one text that this thread need not parse.
    const { rows } = await db.execute<{ count: number; entriesJson: string }>(sql`
      select count(*)::integer, coalesce(json_agg(entry order by at), '[]')::text as "entriesJson" from (
        select at, amount_idr as "amountIdr", code, title, start_date as "startDate"
        from sales_entries join orders on orders.id = order_id
        where ${entriesOf(partner, first, last)} limit ${MAX_STATEMENT_ENTRIES + 1}) as entry`);
    const { count, entriesJson } = onlyRow(rows);
    if (count > MAX_STATEMENT_ENTRIES) throw new Refusal('too_many_rows', { limit: MAX_STATEMENT_ENTRIES });
    return { entriesJson, monthsShown: all, language };
  });
}
