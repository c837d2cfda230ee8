import { randomBytes } from 'node:crypto';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { onlyRow, refreshTokens, sessions } from '@sesafar/database';
import { DAY_MS, HOUR_MS } from '@sesafar/rules';
import type { Answer, Caller } from '../../http/handler';
import { sessionRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { Transaction } from '../../transaction';
import { readUser } from '../people/users';
import { refuseIfSuspended } from './authenticate';
import { keyedHash, signAccessToken } from './tokens';

export const SESSION_IDLE_MS = 30 * DAY_MS;
const ADMIN_SESSION_IDLE_MS = 12 * HOUR_MS;

type Session = Answer<'verifyCode'>;

const hashToken = (settings: Settings, token: string): string => keyedHash(settings, 'refresh', token);

function sessionOf(tx: Transaction, tokenHash: string): SQL {
  return inArray(
    sessions.id,
    tx.select({ id: refreshTokens.sessionId }).from(refreshTokens).where(eq(refreshTokens.tokenHash, tokenHash)),
  );
}

export async function openSession(tx: Transaction, settings: Settings, userId: string): Promise<Session> {
  const user = await readUser(tx, userId);
  refuseIfSuspended(user);
  const session = onlyRow(await tx.insert(sessions).values({ userId, usedAt: new Date() }).returning());
  const refreshToken = randomBytes(32).toString('base64url');
  await tx
    .insert(refreshTokens)
    .values({ tokenHash: hashToken(settings, refreshToken), sessionId: session.id, generation: 0 });
  return { accessToken: await signAccessToken(settings, session), refreshToken, user };
}

async function endSessions(tx: Transaction, which: SQL): Promise<void> {
  for (const { id } of await tx.delete(sessions).where(which).returning()) tx.realtime.disconnect(sessionRoom(id));
}

export function endAllSessions(tx: Transaction, userId: string): Promise<void> {
  return endSessions(tx, eq(sessions.userId, userId));
}

async function rotate(tx: Transaction, settings: Settings, presented: string): Promise<Session | undefined> {
  const [held] = await tx
    .select({ session: sessions, generation: refreshTokens.generation })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .where(eq(refreshTokens.tokenHash, hashToken(settings, presented)))
    .for('update', { of: sessions });
  if (!held) return undefined;

  const { session } = held;
  const generation = held.generation + 1;
  const user = await readUser(tx, session.userId);
  const idle =
    Date.now() - session.usedAt.getTime() > (user.role === 'admin' ? ADMIN_SESSION_IDLE_MS : SESSION_IDLE_MS);
  // Its successor has been used, so this token was copied and not merely sent again after a lost reply.
  const copied = generation < session.generation;
  if (idle || copied) return void (await endSessions(tx, eq(sessions.id, session.id)));
  refuseIfSuspended(user);

  // Derived and not drawn, so that a request sent twice gets the same successor whichever reply arrives.
  const refreshToken = keyedHash(settings, 'successor', presented);
  await tx
    .insert(refreshTokens)
    .values({ tokenHash: hashToken(settings, refreshToken), sessionId: session.id, generation })
    .onConflictDoNothing();
  await tx.update(sessions).set({ generation, usedAt: new Date() }).where(eq(sessions.id, session.id));
  return { accessToken: await signAccessToken(settings, session), refreshToken, user };
}

export async function refreshSession(
  { transact, settings }: Services,
  _caller: Caller,
  { refreshToken }: Parsed<'refreshSession'>,
): Promise<Session> {
  // The refusal comes after the commit, or it would undo the ending of the session.
  const session = await transact((tx) => rotate(tx, settings, refreshToken));
  if (!session) throw new Refusal('unauthorized');
  return session;
}

export function signOut(
  { transact, settings }: Services,
  _caller: Caller,
  { refreshToken }: Parsed<'signOut'>,
): Promise<void> {
  return transact((tx) => endSessions(tx, sessionOf(tx, hashToken(settings, refreshToken))));
}
