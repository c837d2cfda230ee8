import { and, eq, getTableColumns, gt, inArray, or, type SQL } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { partners, partnerStaff, users, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found, permit } from '../../http/records';
import { markStale, userRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { accountsAt, targetsOf } from '../family/links';
import { withdrawNotifications } from '../notifications/inbox';
import { notify } from '../notifications/notify';
import { accountsOfCompany, ownedCompanyOf } from '../people/company-accounts';
import { noticesFromWork } from './work-notices';

export type Member = Answer<'inviteStaff'>;
export type MemberRow = typeof partnerStaff.$inferSelect;

export const isLive = (now: Date): SQL | undefined =>
  or(eq(partnerStaff.state, 'active'), and(eq(partnerStaff.state, 'invited'), gt(partnerStaff.expiresAt, now)));

export const isTheirs = ({ memberId, target }: MemberRow, viewer: Viewer): boolean =>
  memberId ? memberId === viewer.id : targetsOf(viewer).includes(target);

function selectMembers(db: Database) {
  return db
    .select({ ...getTableColumns(partnerStaff), name: users.name, companyName: partners.companyName })
    .from(partnerStaff)
    .innerJoin(partners, eq(partners.id, partnerStaff.partnerId))
    .leftJoin(users, eq(users.id, partnerStaff.memberId));
}

export async function readMember(db: Database, id: string): Promise<Member> {
  return found(await selectMembers(db).where(eq(partnerStaff.id, id)));
}

export async function lockMember(tx: Transaction, id: string): Promise<MemberRow> {
  return found(await tx.select().from(partnerStaff).where(eq(partnerStaff.id, id)).for('update'));
}

function listLive({ db, clock }: Services, which: SQL | undefined, page: PageQuery): Promise<Answer<'listStaff'>> {
  const live = { by: [partnerStaff.id], where: and(which, isLive(clock.now())), oldestFirst: true };
  return selectPage(selectMembers(db), live, page);
}

export function listStaff(services: Services, owner: Viewer, page: PageQuery): Promise<Answer<'listStaff'>> {
  return listLive(services, eq(partnerStaff.partnerId, ownedCompanyOf(owner)), page);
}

export function listEmployers(services: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listEmployers'>> {
  const { state, memberId, target } = partnerStaff;
  const invited = and(eq(state, 'invited'), inArray(target, targetsOf(viewer)));
  return listLive(services, or(and(eq(state, 'active'), eq(memberId, viewer.id)), invited), page);
}

export function removeStaff({ transact }: Services, viewer: Viewer, { id }: Parsed<'removeStaff'>): Promise<void> {
  return transact(async (tx) => {
    const member = await lockMember(tx, id);
    const { partnerId, memberId, state, target } = member;
    permit(isTheirs(member, viewer) || ownedCompanyOf(viewer) === partnerId);
    if (state === 'ended') return;
    markStale(tx, [...(await accountsOfCompany(tx, partnerId)), ...(await accountsAt(tx, target))], 'staff');
    await tx.update(partnerStaff).set({ state: 'ended' }).where(eq(partnerStaff.id, id));
    if (!memberId) return;
    await withdrawNotifications(tx, memberId, noticesFromWork(memberId, partnerId));
    const { companyName } = await readMember(tx, id);
    if (memberId !== viewer.id)
      notify(tx, { userIds: [memberId], target: '/dashboard', text: ({ staff }) => staff.removed(companyName) });
    markStale(tx, [memberId], 'account');
    // Their sockets may have joined the company's threads. The app connects again, with the rights that are left.
    tx.realtime.disconnect(userRoom(memberId));
  });
}
