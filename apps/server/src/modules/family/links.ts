import { and, eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { familyLinks, users, type Database } from '@sesafar/database';
import { targetKind } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage, type PageWindow } from '../../http/paging';
import { found, permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { withdrawNotifications } from '../notifications/inbox';

export type Link = Answer<'inviteFamily'>;
type LinkRow = typeof familyLinks.$inferSelect;

export const targetsOf = ({ email, phone }: Viewer): string[] => [email, phone].filter((target) => target !== null);
export const isLive = (now: Date): SQL | undefined =>
  or(eq(familyLinks.state, 'accepted'), and(eq(familyLinks.state, 'invited'), gt(familyLinks.expiresAt, now)));
export const isMember = (link: LinkRow, viewer: Viewer): boolean =>
  link.memberId ? link.memberId === viewer.id : targetsOf(viewer).includes(link.target);

async function readLinks(db: Database, which: Partial<PageWindow>): Promise<Link[]> {
  const named = { columns: { name: true } } as const;
  const rows = await db.query.familyLinks.findMany({ ...which, with: { pilgrim: named, member: named } });
  return rows.map((row) => ({ ...row, pilgrimName: row.pilgrim.name, memberName: row.member?.name ?? null }));
}

export async function readLink(db: Database, id: string): Promise<Link> {
  return found(await readLinks(db, { where: eq(familyLinks.id, id) }));
}

export async function accountsAt(db: Database, target: string): Promise<string[]> {
  return (
    await db
      .select({ id: users.id })
      .from(users)
      .where(eq(users[targetKind(target)], target))
  ).map(({ id }) => id);
}

export async function lockLink(tx: Transaction, id: string): Promise<LinkRow> {
  return found(await tx.select().from(familyLinks).where(eq(familyLinks.id, id)).for('update'));
}

export async function changeLink(tx: Transaction, link: LinkRow, changes: Partial<LinkRow>): Promise<Link> {
  await tx
    .update(familyLinks)
    .set({ ...link, ...changes })
    .where(eq(familyLinks.id, link.id));
  markStale(tx, [link.pilgrimId, ...(link.memberId ? [link.memberId] : await accountsAt(tx, link.target))], 'family');
  return readLink(tx, link.id);
}

export function listFamilyLinks(
  { db, clock }: Services,
  viewer: Viewer,
  page: PageQuery,
): Promise<Answer<'listFamilyLinks'>> {
  const invited = and(eq(familyLinks.state, 'invited'), inArray(familyLinks.target, targetsOf(viewer)));
  const mine = or(eq(familyLinks.pilgrimId, viewer.id), eq(familyLinks.memberId, viewer.id), invited);
  return readPage(
    (window) => readLinks(db, window),
    { by: [familyLinks.id], where: and(mine, isLive(clock.now())) },
    page,
  );
}

const noticesAbout = (pilgrimId: string): SQL => sql`(
  target in (select '/orders/' || id from orders where user_id = ${pilgrimId})
  or target = '/family' and body ^@ (select name || ' ' from users where id = ${pilgrimId}))`;

export function revokeFamilyLink(
  { transact }: Services,
  viewer: Viewer,
  { id }: Parsed<'revokeFamilyLink'>,
): Promise<Link> {
  return transact(async (tx) => {
    const link = await lockLink(tx, id);
    permit(link.pilgrimId === viewer.id || isMember(link, viewer));
    if (link.state === 'accepted' && link.memberId)
      await withdrawNotifications(tx, link.memberId, noticesAbout(link.pilgrimId));
    return changeLink(tx, link, { state: 'revoked' });
  });
}

export function updateFamilyLink(
  { transact }: Services,
  viewer: Viewer,
  { id, canBook }: Parsed<'updateFamilyLink'>,
): Promise<Link> {
  return transact(async (tx) => {
    const link = await lockLink(tx, id);
    permit(link.pilgrimId === viewer.id);
    return changeLink(tx, link, { canBook });
  });
}
