import { randomBytes } from 'node:crypto';
import { and, eq, gte } from 'drizzle-orm';
import { Refusal, type PageQuery, type Parsed } from '@sesafar/contract';
import { endedTokens, onlyRow, refreshTokens, sessions } from '@sesafar/database';
import { DAY_MS, HOUR_MS, later, type Role } from '@sesafar/rules';
import type { Answer, Caller, Viewer } from '../../http/handler';
import { mapPage, selectPage } from '../../http/paging';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { Transaction } from '../../transaction';
import { countUnsentRefunds } from '../ledger/unsent-refunds';
import { readUser } from '../people/users';
import { refuseIfSuspended } from './authenticate';
import { deviceOf, rememberDevice, type Device } from './devices';
import { endSessions } from './end-sessions';
import { hashRefreshToken, keyedHash, signAccessToken } from './tokens';

export const SESSION_IDLE_MS = 30 * DAY_MS;
const ADMIN_SESSION_IDLE_MS = 12 * HOUR_MS;

type Session = Answer<'verifyCode'>;
export type SessionRow = typeof sessions.$inferSelect;

/** A session that has not been used since then has run out. */
const liveSince = (role: Role): Date => later(new Date(), role === 'admin' ? -ADMIN_SESSION_IDLE_MS : -SESSION_IDLE_MS);

/** A suspended account keeps a session only while it is owed money, so that it can say where to send it. */
async function refuseIfShutOut(tx: Transaction, user: Session['user']): Promise<void> {
  if (user.status === 'suspended' && (await countUnsentRefunds(tx, user.id)) === 0) refuseIfSuspended(user);
}

export async function addSession(tx: Transaction, userId: string, device?: Device): Promise<SessionRow> {
  const session = onlyRow(
    await tx
      .insert(sessions)
      .values({ ...device, userId, usedAt: new Date() })
      .returning(),
  );
  await rememberDevice(tx, userId, session.deviceHash);
  markStale(tx, [userId], 'sessions');
  return session;
}

export async function firstTokens(tx: Transaction, settings: Settings, session: SessionRow): Promise<Session> {
  const user = await readUser(tx, session.userId);
  await refuseIfShutOut(tx, user);
  const refreshToken = randomBytes(32).toString('base64url');
  await tx
    .insert(refreshTokens)
    .values({ tokenHash: hashRefreshToken(settings, refreshToken), sessionId: session.id, generation: 0 });
  return { accessToken: await signAccessToken(settings, session), refreshToken, user };
}

async function rotate(
  tx: Transaction,
  settings: Settings,
  presented: string,
  device: Device,
): Promise<Session | 'ended' | 'expired'> {
  const tokenHash = hashRefreshToken(settings, presented);
  const [held] = await tx
    .select({ session: sessions, generation: refreshTokens.generation })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .where(eq(refreshTokens.tokenHash, tokenHash))
    .for('update', { of: sessions });
  if (!held) return (await tx.$count(endedTokens, eq(endedTokens.tokenHash, tokenHash))) ? 'ended' : 'expired';

  const { session } = held;
  const generation = held.generation + 1;
  // Its successor has been used, so this token was copied and not merely sent again after a lost reply.
  if (generation < session.generation) {
    await endSessions(tx, eq(sessions.id, session.id));
    return 'ended';
  }
  const user = await readUser(tx, session.userId);
  if (session.usedAt < liveSince(user.role)) return 'expired';
  await refuseIfShutOut(tx, user);

  // Derived and not drawn, so that a request sent twice gets the same successor whichever reply arrives.
  const refreshToken = keyedHash(settings, 'successor', presented);
  await tx
    .insert(refreshTokens)
    .values({ tokenHash: hashRefreshToken(settings, refreshToken), sessionId: session.id, generation })
    .onConflictDoNothing();
  const { deviceName, deviceHash } = session.deviceHash ? session : device;
  await tx
    .update(sessions)
    .set({ generation, deviceName, deviceHash, usedAt: new Date() })
    .where(eq(sessions.id, session.id));
  await rememberDevice(tx, user.id, deviceHash);
  return { accessToken: await signAccessToken(settings, session), refreshToken, user };
}

export async function refreshSession(
  { transact, settings }: Services,
  caller: Caller,
  { refreshToken }: Parsed<'refreshSession'>,
): Promise<Session> {
  // The refusal comes after the commit, or it would undo the ending of the session.
  const outcome = await transact((tx) => rotate(tx, settings, refreshToken, deviceOf(settings, caller)));
  if (outcome === 'ended') throw new Refusal('unauthorized', { ended: true });
  if (outcome === 'expired') throw new Refusal('unauthorized');
  return outcome;
}

export async function listSessions({ db }: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listSessions'>> {
  const where = and(eq(sessions.userId, viewer.id), gte(sessions.usedAt, liveSince(viewer.role)));
  const live = await selectPage(db.select().from(sessions), { by: [sessions.id], where }, page);
  return mapPage(live, (session) => ({ ...session, current: session.id === viewer.sessionId }));
}
