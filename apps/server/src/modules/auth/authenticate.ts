import { eq } from 'drizzle-orm';
import { Refusal, type Route } from '@sesafar/contract';
import { partners, sessions, statement, users, type Args } from '@sesafar/database';
import type { UserStatus } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { readAccessToken } from './tokens';

export type Bearer = Viewer & { tokenExpiresAt: number };

const { id, role, status, name, email, phone, language, walletEnabled } = users;

const findViewer = statement((db, { sessionId }: Args<{ sessionId: string }>) =>
  db
    .select({ id, role, status, name, email, phone, language, walletEnabled, partnerId: partners.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(partners, eq(partners.userId, users.id))
    .where(eq(sessions.id, sessionId)),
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
  return Object.assign(viewer, claims);
}
