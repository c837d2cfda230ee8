import { eq, sql } from 'drizzle-orm';
import { Refusal, type Route } from '@sesafar/contract';
import { partners, sessions, sqlStatement, statement, users, type Args } from '@sesafar/database';
import type { UserStatus } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { employerId, roleAtWork } from '../people/company-accounts';
import { readAccessToken } from './tokens';

export type Bearer = Viewer & { tokenExpiresAt: number };

const { id, role, status, name, email, phone, language, walletEnabled } = users;

const findViewer = statement((db, { sessionId }: Args<{ sessionId: string }>) =>
  db
    .select({ id, role, status, name, email, phone, language, walletEnabled, partnerId: partners.id, employerId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(partners, eq(partners.userId, users.id))
    .where(eq(sessions.id, sessionId)),
);

const findOwnOrders = sqlStatement<{ userId: string; partnerId: string }, { id: string }>(
  ({ userId, partnerId }) => sql`
    select id from orders where partner_id = ${partnerId} and id = any(array(
      select id from orders where user_id = any(${userId}::uuid
        || array(select pilgrim_id from family_links where member_id = ${userId} and state = 'accepted'))
      union select order_id from payments where payer_id = ${userId} and applied
      union select order_id from order_travellers where traveller_id = ${userId}))`,
);

export function refuseIfSuspended(user: { status: UserStatus }): void {
  if (user.status === 'suspended') throw new Refusal('account_suspended');
}

/** The token only names a session. Rights are read afresh, so a sign-out or a suspension holds from the next request. */
export async function authenticate({ db, settings }: Services, token: unknown, route?: Route): Promise<Bearer> {
  const claims = await readAccessToken(settings, token);
  const [viewer] = await findViewer(db, claims);
  if (!viewer) throw new Refusal('unauthorized');
  if (!route?.whileSuspended) refuseIfSuspended(viewer);
  const bearer = Object.assign(viewer, claims, roleAtWork(viewer));
  if (!viewer.employerId) return bearer;
  const own = await findOwnOrders(db, { userId: viewer.id, partnerId: viewer.employerId });
  return { ...bearer, partnerId: viewer.employerId, ownOrderIds: own.map((order) => order.id) };
}
