import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { id as recordId, NEW_ACCOUNT_DAYS, type Parsed } from '@sesafar/contract';
import { hasWords, onlyRow, orders, partnerBankAccounts, partners, type Database } from '@sesafar/database';
import { DAY_MS, later } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { mapPage, readCursor, toPage } from '../../http/paging';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { addedTo, afterCommission, partnerBalances } from '../ledger/sums';
import { ownedCompanyOf } from '../people/company-accounts';

const payable = sql`coalesce(payable_idr, 0)`;
const placeKey = z.tuple([z.int(), recordId]);

function selectPayees(db: Database, partnerId?: string) {
  const { id, userId, companyName, verified, commissionBp } = partners;
  return db
    .select({
      id,
      userId,
      companyName,
      verified,
      heldIdr: sql`coalesce(held_idr, 0)`.mapWith(Number),
      payableIdr: sql`${payable}`.mapWith(Number),
      paidOutIdr: sql`coalesce(paid_out_idr, 0)`.mapWith(Number),
      bankAccount: partnerBankAccounts,
      commissionPercent:
        sql`coalesce(${commissionBp}, (select commission_bp from operator_settings), 0) / 100.0`.mapWith(Number),
      ownCommission: sql<boolean>`${commissionBp} is not null`,
    })
    .from(partners)
    .leftJoin(partnerBankAccounts, eq(partnerBankAccounts.partnerId, id))
    .leftJoin(sql`(${partnerBalances(partnerId)}) as balances`, sql`balances.partner_id = ${id}`);
}

type PayeeRow = Awaited<ReturnType<typeof selectPayees>>[number];
export type Payee = Omit<Answer<'getPayee'>, 'mostAdvanceIdr'> & { userId: string };

function show({ bankAccount, ...payee }: PayeeRow, now: Date): Payee {
  const newSince = later(now, -NEW_ACCOUNT_DAYS * DAY_MS);
  return { ...payee, bankAccount: bankAccount && { ...bankAccount, isNew: bankAccount.changedAt > newSince } };
}

async function readBalance(db: Database, id: string, now: Date): Promise<Payee> {
  return show(found(await selectPayees(db, id).where(eq(partners.id, id))), now);
}

/** No advance is made on these, since the pilgrim can still take it all back. They are few: each is answered in two days. */
async function heldByUnanswered(db: Database, partnerId: string): Promise<number> {
  const kept = sql`lateral (
    select sum(${addedTo('order')}) as kept_idr from ledger where order_id = orders.id and not settled_outside) as kept`;
  const { heldIdr } = onlyRow(
    await db
      .select({ heldIdr: sql`coalesce(sum(${afterCommission(sql`kept_idr`)}), 0)`.mapWith(Number) })
      .from(orders)
      .crossJoin(kept)
      .where(and(eq(orders.partnerId, partnerId), eq(orders.status, 'paid'))),
  );
  return heldIdr;
}

export async function readPayee(db: Database, id: string, now: Date): Promise<Payee & { mostAdvanceIdr: number }> {
  const payee = await readBalance(db, id, now);
  return { ...payee, mostAdvanceIdr: Math.max(0, payee.payableIdr + payee.heldIdr - (await heldByUnanswered(db, id))) };
}

/** 403 unless the viewer is an admin or the company's owner. */
export function requireTreasurer(viewer: Viewer, partnerId: string): void {
  permit(viewer.role === 'admin' || ownedCompanyOf(viewer) === partnerId);
}

export function getPayee(
  { db, clock }: Services,
  viewer: Viewer,
  { id }: Parsed<'getPayee'>,
): Promise<Answer<'getPayee'>> {
  requireTreasurer(viewer, id);
  return readPayee(db, id, clock.now());
}

export const getPartnerBalance = ({ db, clock }: Services, owner: Viewer): Promise<Payee> =>
  readBalance(db, ownedCompanyOf(owner), clock.now());

export async function listPayees(
  { db, clock }: Services,
  _admin: Viewer,
  { view, q, cursor, limit }: Parsed<'listPayees'>,
): Promise<Answer<'listPayees'>> {
  const last = readCursor(cursor, placeKey);
  const rows = await selectPayees(db)
    .where(
      and(
        view === 'due' ? sql`payable_idr > 0` : isNotNull(partners.verifiedAt),
        q ? hasWords(partners.companyName, q) : undefined,
        last && sql`(${payable}, ${partners.id}) < ${last}`,
      ),
    )
    .orderBy(desc(payable), desc(partners.id))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ payableIdr, id }) => [payableIdr, id]),
    (row) => show(row, clock.now()),
  );
}
