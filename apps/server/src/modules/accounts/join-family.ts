import { eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { orders } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { acceptInvitation } from '../family/invitations';
import type { Link } from '../family/links';
import { changeUser, lockUser } from '../people/users';

export function acceptFamilyLink(
  { transact }: Services,
  member: Viewer,
  { id }: Parsed<'acceptFamilyLink'>,
): Promise<Link> {
  return transact(async (tx) => {
    const { role } = await lockUser(tx, member.id);
    const link = await acceptInvitation(tx, member, id);
    const ownOrder = await tx.query.orders.findFirst({ columns: { id: true }, where: eq(orders.userId, member.id) });
    if (role === 'pilgrim' && !ownOrder) await changeUser(tx, member.id, { role: 'family' });
    return link;
  });
}
