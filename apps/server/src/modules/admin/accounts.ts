import { and, eq, getTableColumns, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { target, type Parsed, type PeopleView } from '@sesafar/contract';
import { findableText, hasWords, partners, travellers, users, type Database } from '@sesafar/database';
import { targetKind } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { balanceOf } from '../ledger/wallets';

const PART_OF_PHONE = /^[+(]*\d[\d\s().-]*$/;

const balanceIdr = balanceOf(sql`users.id`);

export const isStranded = and(isNotNull(users.walletDisabledAt), sql`${balanceIdr} > 0`);

export const looksLikeContact = (typed: string): boolean =>
  typed.includes('@') || PART_OF_PHONE.test(typed) || target.safeParse(typed).success;

/** The account with this very address or phone, or else those that hold what was typed. */
export async function matchAccounts(db: Database, typed: string): Promise<SQL | undefined> {
  const { data: whole } = target.safeParse(typed);
  const exactly = whole && eq(users[targetKind(whole)], whole);
  if (exactly && (await db.$count(users, exactly))) return exactly;
  // A phone is kept as +62812…, and typed as 0812-….
  return hasWords(findableText(users), PART_OF_PHONE.test(typed) ? typed.replace(/^\D*0|\D/g, '') : typed);
}

function inView(view: PeopleView): SQL | undefined {
  if (view === 'stranded') return isStranded;
  if (view === 'bookers') return inArray(users.role, ['pilgrim', 'family']);
  if (view === 'wallet_enabled') return eq(users.walletEnabled, true);
  return view === 'suspended' ? eq(users.status, view) : eq(users.role, view);
}

function selectAccounts(db: Database) {
  const { birthDate, gender, nationality } = travellers;
  const partnerId = sql<
    string | null
  >`(select id from ${partners} where user_id = users.id and users.role = 'partner')`;
  return db
    .select({ ...getTableColumns(users), birthDate, gender, nationality, balanceIdr, partnerId })
    .from(users)
    .innerJoin(travellers, eq(travellers.id, users.id));
}

export async function listAccounts(
  { db }: Services,
  _admin: Viewer,
  { view, q, ...page }: Parsed<'listAccounts'>,
): Promise<Answer<'listAccounts'>> {
  const where = and(isNull(users.deletedAt), view && inView(view), q ? await matchAccounts(db, q) : undefined);
  return selectPage(selectAccounts(db), { by: [users.id], where }, page);
}

export async function readAccount(db: Database, id: string): Promise<Answer<'getAccount'>> {
  return found(await selectAccounts(db).where(and(eq(users.id, id), isNull(users.deletedAt))));
}
