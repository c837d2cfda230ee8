import { sql, type SQL } from 'drizzle-orm';
import { MAX_LEDGER_ROWS, Refusal, type MonthBooks, type Parsed } from '@sesafar/contract';
import { onlyRow } from '@sesafar/database';
import { HOUR_MS, monthInJakarta, type CalendarMonth } from '@sesafar/rules';
import { onDays } from '../../http/table-query';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { recordRead } from '../audit/record-act';
import { spanOf } from '../ledger/sales';
import { monthChanges, unsummed } from '../ledger/sums';
import { monthLines, type MonthSum } from './month-lines';

const DOWNLOADS: RateLimit = { name: 'ledger_downloads', times: 60, perMs: HOUR_MS };

const sumsUpTo = (month: CalendarMonth): SQL => sql`(
  select coalesce(json_agg(sums), '[]')
  from (select * from month_sums union all ${monthChanges(unsummed)})
    as sums(month, kind, "fromAccount", "toAccount", "settledOutside", "amountIdr")
  where month <= ${month})`;

export async function getMonthBooks(
  { db, clock }: Services,
  _admin: Viewer,
  { month = monthInJakarta(clock.now()) }: Parsed<'getMonthBooks'>,
): Promise<MonthBooks> {
  const { rows } = await db.execute<{ sums: MonthSum[]; closed: boolean; firstAt: string | null }>(sql`
    select ${sumsUpTo(month)} as sums, closed_before >= ${spanOf(month).before} is true as closed,
      (select to_json(min(at)) from ledger) as "firstAt"
    from books`);
  const { sums, closed, firstAt } = onlyRow(rows);
  return { month, closed, firstMonth: firstAt && monthInJakarta(new Date(firstAt)), ...monthLines(sums, month) };
}

export async function exportLedger(
  services: Services,
  admin: Viewer,
  { month, ...days }: Parsed<'exportLedger'>,
): Promise<Download> {
  const { db, workshop } = services;
  const [{ language }, { since, before }] = [admin, spanOf(month)];
  await countUse(db, DOWNLOADS, admin.id);
  const name = [words[language].finance.ledger, ...new Set([days.from ?? month, days.to ?? month])].join(' ');
  return workshop.tabulate('ledgerSheet', name, async () => {
    // One statement, so that the two sheets agree even while money moves. This thread need not parse the entries.
    const { rows } = await db.execute<{ count: number; entriesJson: string; sums: MonthSum[] }>(sql`
      select count(*)::integer, coalesce(json_agg(entry order by at, seq), '[]')::text as "entriesJson", ${sumsUpTo(month)} as sums
      from (
        select at, seq, kind, from_account as "fromAccount", to_account as "toAccount", amount_idr as "amountIdr",
          settled_outside as "settledOutside", gateway_ref as "gatewayRef",
          case when to_account = 'bank' then label end as "bankRef",
          case when to_account = 'gateway' then cause_id end as "refundKey",
          (select code from orders where id = coalesce(ledger.order_id,
            (select order_id from refunds where id = cause_id), (select order_id from payments where id = cause_id))) as code,
          (select company_name from partners where id = partner_id) as "partnerName",
          (select name from users where id = user_id) as "walletName"
        from ledger where at >= ${since} and at < ${before} and ${onDays(sql`at`, days) ?? sql`true`}
        limit ${MAX_LEDGER_ROWS + 1}) as entry`);
    const { count, entriesJson, sums } = onlyRow(rows);
    if (count > MAX_LEDGER_ROWS) throw new Refusal('too_many_rows', { limit: MAX_LEDGER_ROWS });
    await recordRead(services, admin, 'exportLedger', { month, rows: count });
    return { entriesJson, month, ...monthLines(sums, month), language };
  });
}
