import { and, eq, ne, sql } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { onlyRow, partners, partnerStaff } from '@sesafar/database';
import { DAY_MS, INVITATION_DAYS, later, MAX_STAFF } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { findById, permit } from '../../http/records';
import { words, type Message, type Words } from '../../locales';
import { countUse, type RateLimit } from '../../rate-limit';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { accountsAt, targetsOf } from '../family/links';
import { notify } from '../notifications/notify';
import { sendLetter } from '../notifications/send-message';
import { requireReachable } from '../notifications/sms-reach';
import { companyNameOf } from '../partner-console/company';
import { accountsOfCompany, leaveEmployer, ownedCompanyOf } from '../people/company-accounts';
import { lockUser, readUser } from '../people/users';
import { isLive, isTheirs, lockMember, readMember, type Member } from './members';

const JOIN_PAGE = '/partner/join';
// Each invitation is an e-mail or an SMS to someone who did not ask for it.
const INVITATIONS: RateLimit = { name: 'staff_invitations', times: 2 * MAX_STAFF, perMs: DAY_MS };

/** Inviting the same address again renews its invitation. */
export async function inviteStaff(
  services: Services,
  owner: Viewer,
  { target }: Parsed<'inviteStaff'>,
): Promise<Member> {
  const partnerId = ownedCompanyOf(owner);
  if (targetsOf(owner).includes(target)) throw invalidField('target', 'This is your own');
  requireReachable(services, target);
  const { id } = await services.transactOnce(async (tx) => {
    await lockUser(tx, owner.id);
    await countUse(tx, INVITATIONS, owner.id);
    const [invited, colleagues] = [await accountsAt(tx, target), await accountsOfCompany(tx, partnerId)];
    if (invited.some((userId) => colleagues.includes(userId))) throw new Refusal('already_employed');
    const others = and(eq(partnerStaff.partnerId, partnerId), ne(partnerStaff.target, target), isLive(tx.now));
    if ((await tx.$count(partnerStaff, others)) >= MAX_STAFF) throw new Refusal('limit_reached', { limit: MAX_STAFF });

    const [{ language }, companyName] = [owner, await companyNameOf(tx, owner)];
    const text = ({ staff }: Words): Message => staff.invited(companyName, INVITATION_DAYS);
    notify(tx, { userIds: invited, target: JOIN_PAGE, text });
    markStale(tx, invited, 'staff');
    await sendLetter.enqueue(tx, { ...text(words[language]), to: target, language, target: JOIN_PAGE });
    const expiresAt = later(tx.now, INVITATION_DAYS * DAY_MS);
    return onlyRow(
      await tx
        .insert(partnerStaff)
        .values({ partnerId, target, expiresAt })
        .onConflictDoUpdate({
          target: [partnerStaff.target, partnerStaff.partnerId],
          targetWhere: sql`state = 'invited'`,
          set: { expiresAt },
        })
        .returning(),
    );
  });
  return readMember(services.db, id);
}

export function acceptStaffInvitation(
  { transact }: Services,
  viewer: Viewer,
  { id }: Parsed<'acceptStaffInvitation'>,
): Promise<Member> {
  return transact(async (tx) => {
    await lockUser(tx, viewer.id);
    const member = await lockMember(tx, id);
    const { role } = await readUser(tx, viewer.id);
    permit(isTheirs(member, viewer) && role !== 'admin');
    if (member.state === 'active') return readMember(tx, id);
    const { userId: ownerId, verified } = await findById(tx, partners, member.partnerId);
    if (member.state === 'ended' || member.expiresAt <= tx.now || !verified) throw new Refusal('invitation_ended');
    if (role === 'partner') throw new Refusal('already_employed');

    await leaveEmployer(tx, viewer.id);
    await tx
      .update(partnerStaff)
      .set({ state: 'active', memberId: viewer.id, joinedAt: tx.now })
      .where(eq(partnerStaff.id, id));
    notify(tx, {
      userIds: [ownerId],
      target: '/partner/company',
      text: ({ staff }) => staff.joined(viewer.name || member.target),
    });
    markStale(tx, [ownerId], 'staff');
    return readMember(tx, id);
  });
}
