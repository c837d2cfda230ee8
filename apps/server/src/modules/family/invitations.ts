import { and, eq, inArray } from 'drizzle-orm';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { familyLinks, onlyRow } from '@sesafar/database';
import { DAY_MS, INVITATION_DAYS, later, MAX_FAMILY_LINKS, shortName } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { words } from '../../locales';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { notify } from '../notifications/notify';
import { sendLetter } from '../notifications/send-message';
import { requireReachable } from '../notifications/sms-reach';
import { lockUser } from '../people/users';
import { accountsAt, changeLink, isLive, isMember, lockLink, readLink, targetsOf, type Link } from './links';

const FAMILY_PAGE = '/family';
// Each invitation is an e-mail or an SMS to someone who did not ask for it.
const INVITATIONS: RateLimit = { name: 'invitations', times: MAX_FAMILY_LINKS, perMs: DAY_MS };

export async function inviteFamily(
  services: Services,
  pilgrim: Viewer,
  { target, canBook }: Parsed<'inviteFamily'>,
): Promise<Link> {
  if (targetsOf(pilgrim).includes(target)) throw invalidField('target', 'This is your own');
  requireReachable(services, target);
  const { id } = await services.transactOnce(async (tx) => {
    await lockUser(tx, pilgrim.id);
    const invitedIds = await accountsAt(tx, target);
    const [linked] = await tx
      .select()
      .from(familyLinks)
      .where(
        and(
          eq(familyLinks.pilgrimId, pilgrim.id),
          eq(familyLinks.state, 'accepted'),
          inArray(familyLinks.memberId, invitedIds),
        ),
      )
      .for('update');
    if (linked) return changeLink(tx, linked, { canBook });

    await countUse(tx, INVITATIONS, pilgrim.id);
    const live = await tx.$count(familyLinks, and(eq(familyLinks.pilgrimId, pilgrim.id), isLive(tx.now)));
    if (live >= MAX_FAMILY_LINKS) throw new Refusal('limit_reached', { limit: MAX_FAMILY_LINKS });

    const terms = { canBook, expiresAt: later(tx.now, INVITATION_DAYS * DAY_MS) };
    const sameInvitation = and(
      eq(familyLinks.pilgrimId, pilgrim.id),
      eq(familyLinks.target, target),
      eq(familyLinks.state, 'invited'),
    );
    const [earlier] = await tx.select().from(familyLinks).where(sameInvitation).for('update');
    const link =
      earlier ??
      onlyRow(
        await tx
          .insert(familyLinks)
          .values({ pilgrimId: pilgrim.id, target, ...terms })
          .returning(),
      );

    const { language, name } = pilgrim;
    notify(tx, {
      userIds: invitedIds,
      target: FAMILY_PAGE,
      text: ({ family }) => family.invited(name, INVITATION_DAYS),
    });
    await sendLetter.enqueue(tx, {
      ...words[language].family.invited(shortName(name), INVITATION_DAYS),
      to: target,
      language,
      target: FAMILY_PAGE,
    });
    return changeLink(tx, link, terms);
  });
  return readLink(services.db, id);
}

export async function acceptInvitation(tx: Transaction, member: Viewer, id: string): Promise<Link> {
  const link = await lockLink(tx, id);
  permit(isMember(link, member) && link.pilgrimId !== member.id);
  if (link.state === 'accepted') return changeLink(tx, link, {});
  if (link.state === 'revoked' || link.expiresAt <= tx.now) throw new Refusal('invitation_ended');
  // A second invitation from the same pilgrim takes the place of the link that the first one made.
  await tx
    .update(familyLinks)
    .set({ state: 'revoked' })
    .where(and(eq(familyLinks.pilgrimId, link.pilgrimId), eq(familyLinks.memberId, member.id)));
  notify(tx, {
    userIds: [link.pilgrimId],
    target: FAMILY_PAGE,
    text: ({ family }) => family.accepted(member.name || link.target),
  });
  return changeLink(tx, link, { state: 'accepted', memberId: member.id });
}
