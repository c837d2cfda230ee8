import { and, eq, gte, inArray, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { endedTokens, knownDevices, refreshTokens, sessions } from '@sesafar/database';
import type { Caller, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { markStale, sessionRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { hashRefreshToken } from './tokens';

/** A device holds its session's newest token or, if that reply was lost, the one before. */
export const deviceMayHold = gte(refreshTokens.generation, sql`${sessions.generation} - 1`);

export async function endSessions(tx: Transaction, which: SQL | undefined): Promise<void> {
  // Locked first, so that a token which is being renewed at this moment is among those that are kept.
  for (const { id, userId } of await tx.select().from(sessions).where(which).for('update')) {
    const held = await tx
      .select({ tokenHash: refreshTokens.tokenHash })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .where(and(eq(sessions.id, id), deviceMayHold));
    await tx.insert(endedTokens).values(held.map((token) => ({ ...token, endedAt: new Date() })));
    await tx.delete(sessions).where(eq(sessions.id, id));
    tx.realtime.disconnect(sessionRoom(id));
    markStale(tx, [userId], 'sessions');
  }
}

/** Their devices become strangers again, so the owner is told if one of them comes back. */
export async function endOtherSessions(tx: Transaction, { id, sessionId }: Viewer): Promise<void> {
  await endSessions(tx, and(eq(sessions.userId, id), ne(sessions.id, sessionId)));
  const ownDevice = tx
    .select({ hash: sql`coalesce(${sessions.deviceHash}, '')` })
    .from(sessions)
    .where(eq(sessions.id, sessionId));
  await tx.delete(knownDevices).where(and(eq(knownDevices.userId, id), notInArray(knownDevices.deviceHash, ownDevice)));
}

export async function endAllSessions(tx: Transaction, viewer: Viewer): Promise<void> {
  await endOtherSessions(tx, viewer);
  await endSessions(tx, eq(sessions.id, viewer.sessionId));
}

export function endSession({ transact }: Services, viewer: Viewer, { id }: Parsed<'endSession'>): Promise<void> {
  return transact(async (tx) => {
    const [session] = await tx.select().from(sessions).where(eq(sessions.id, id));
    if (!session) return;
    permit(session.userId === viewer.id);
    await endSessions(tx, eq(sessions.id, id));
    await tx
      .delete(knownDevices)
      .where(and(eq(knownDevices.userId, viewer.id), eq(knownDevices.deviceHash, session.deviceHash ?? '')));
  });
}

export function signOut(
  { transact, settings }: Services,
  _caller: Caller,
  { refreshToken }: Parsed<'signOut'>,
): Promise<void> {
  return transact((tx) => {
    const itsSession = tx
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashRefreshToken(settings, refreshToken)));
    return endSessions(tx, inArray(sessions.id, itsSession));
  });
}
