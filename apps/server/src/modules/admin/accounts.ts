import { and, eq, getTableColumns, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { passportNo, target, type Parsed, type PeopleView } from '@sesafar/contract';
import { documents, findableText, hasWords, partners, travellers, users, type Database } from '@sesafar/database';
import { targetKind } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { mapPage, selectPage } from '../../http/paging';
import { found } from '../../http/records';
import { onDays, sortedAs } from '../../http/table-query';
import type { Services } from '../../services';
import { balanceOf } from '../ledger/wallets';
import { employerId, roleAtWork } from '../people/company-accounts';

const PART_OF_PHONE = /^[+(]*\d[\d\s().-]*$/;

const balanceIdr = balanceOf(sql`users.id`);

export const isStranded = and(isNotNull(users.walletDisabledAt), sql`${balanceIdr} > 0`);

export const looksLikeContact = (typed: string): boolean =>
  typed.includes('@') || PART_OF_PHONE.test(typed) || target.safeParse(typed).success;

/** Who has a passport with this whole number on file. */
export async function passportHolders(db: Database, typed: string): Promise<{ userId: string; travellerId: string }[]> {
  const { data: number } = passportNo.safeParse(typed);
  const { userId, travellerId } = documents;
  return number && /\d/.test(number)
    ? db.select({ userId, travellerId }).from(documents).where(eq(documents.passportNo, number))
    : [];
}

/** The account with this very address or phone, or else those that hold what was typed. */
export async function matchAccounts(db: Database, typed: string): Promise<SQL | undefined> {
  const { data: whole } = target.safeParse(typed);
  const exactly = whole && eq(users[targetKind(whole)], whole);
  if (exactly && (await db.$count(users, exactly))) return exactly;
  // A phone is kept as +62812…, and typed as 0812-….
  return hasWords(findableText(users), PART_OF_PHONE.test(typed) ? typed.replace(/^\D*0|\D/g, '') : typed);
}

async function matchPeople(db: Database, typed: string): Promise<SQL | undefined> {
  const keeperIds = (await passportHolders(db, typed)).map(({ userId }) => userId);
  return or(inArray(users.id, keeperIds), await matchAccounts(db, typed));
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
    .select({ ...getTableColumns(users), birthDate, gender, nationality, balanceIdr, partnerId, employerId })
    .from(users)
    .innerJoin(travellers, eq(travellers.id, users.id));
}

function showAccount(row: Awaited<ReturnType<typeof selectAccounts>>[number]): Answer<'getAccount'> {
  return { ...row, ...roleAtWork(row), partnerId: row.employerId ?? row.partnerId };
}

export async function listAccounts(
  { db }: Services,
  _admin: Viewer,
  { view, q, ...page }: Parsed<'listAccounts'>,
): Promise<Answer<'listAccounts'>> {
  const where = and(
    isNull(users.deletedAt),
    view && inView(view),
    q ? await matchPeople(db, q) : undefined,
    onDays(users.createdAt, page),
  );
  const order = sortedAs(page, users.id, { name: users.name, role: users.role });
  return mapPage(await selectPage(selectAccounts(db), { ...order, where }, page), showAccount);
}

export async function readAccount(db: Database, id: string): Promise<Answer<'getAccount'>> {
  return showAccount(found(await selectAccounts(db).where(and(eq(users.id, id), isNull(users.deletedAt)))));
}
