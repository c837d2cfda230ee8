import { sql, type SQL } from 'drizzle-orm';
import { ledger, onlyRow, type Database } from '@sesafar/database';
import { monthsLater, startInJakarta, type CalendarMonth } from '@sesafar/rules';

/** `before` is the first moment that is not in it. */
export interface Span {
  since: Date;
  before: Date;
}

export function spanOf(first: CalendarMonth, last = first): Span {
  return { since: startInJakarta(`${first}-01`), before: startInJakarta(`${monthsLater(last, 1)}-01`) };
}

export interface Sales {
  /** Each counts when it is first paid. */
  orders: number;
  paidIdr: number;
  refundedIdr: number;
  netIdr: number;
}

/** The ledger's payments for orders, and the refunds of them: of one partner, or of all. */
export const isSale = ({ since, before }: Record<keyof Span, Date | SQL>, partnerId?: string): SQL => sql`
  ledger.partner_id ${partnerId ? sql`= ${partnerId}` : sql`is not null`}
  and at >= ${since} and at < ${before} and kind in ('payment', 'refund')`;

/** A JSON list of the spans, each with its `Sales`. */
export function salesIn<Given extends Span>(spans: Given[], partnerId?: string): SQL<(Given & Sales)[]> {
  const span = { since: sql`(span ->> 'since')::timestamptz`, before: sql`(span ->> 'before')::timestamptz` };
  return sql`(
    select jsonb_agg(span || to_jsonb(sales) || jsonb_build_object('netIdr', "paidIdr" - "refundedIdr") order by place)
    from jsonb_array_elements(${JSON.stringify(spans)}::jsonb) with ordinality as spans(span, place), lateral (
      select count(*) filter (where kind = 'payment')
          - (select count(*) from ${ledger} where later_part and ${isSale(span, partnerId)}) as orders,
        coalesce(sum(amount_idr) filter (where kind = 'payment'), 0) as "paidIdr",
        coalesce(sum(amount_idr) filter (where kind = 'refund'), 0) as "refundedIdr"
      from ${ledger} where ${isSale(span, partnerId)}
    ) as sales)`;
}

export async function sumSales<Given extends Span>(
  db: Database,
  spans: Given[],
  partnerId?: string,
): Promise<(Omit<Given, keyof Span> & Sales)[]> {
  const { rows } = await db.execute<{ sums: (Given & Sales)[] }>(sql`select ${salesIn(spans, partnerId)} as sums`);
  return onlyRow(rows).sums;
}
