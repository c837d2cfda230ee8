import { and, desc, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { sessions, users, type Database } from '@sesafar/database';
import { CODE_MINUTES, later, MINUTE_MS, targetKind } from '@sesafar/rules';
import type { Answer, Caller } from '../../http/handler';
import type { Services } from '../../services';
import { alertOwner } from '../notifications/alert';
import { smsPrefixes } from '../notifications/sms-reach';
import { ensureUser } from '../people/users';
import { keepCode, redeemCode } from './codes';
import { deviceOf, type Device } from './devices';
import { addSession, firstTokens, type SessionRow } from './sessions';

export function getSignInOptions(services: Services): Answer<'getSignInOptions'> {
  return { phonePrefixes: smsPrefixes(services), support: services.settings.support, ...services.settings.legal };
}

/** The session that this device was given a moment ago, in an answer that may not have reached it. */
async function justOpened(db: Database, target: string, { deviceHash }: Device): Promise<SessionRow | undefined> {
  if (!deviceHash) return undefined;
  const [session] = await db
    .select(getTableColumns(sessions))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(users[targetKind(target)], target),
        eq(sessions.deviceHash, deviceHash),
        eq(sessions.generation, 0),
        gt(sessions.usedAt, later(new Date(), -CODE_MINUTES * MINUTE_MS)),
      ),
    )
    .orderBy(desc(sessions.id))
    .limit(1);
  return session;
}

export async function verifyCode(
  services: Services,
  caller: Caller,
  { target, code }: Parsed<'verifyCode'>,
): Promise<Answer<'verifyCode'>> {
  const { db, transact, settings } = services;
  const device = deviceOf(settings, caller);
  const opened = await justOpened(db, target, device);
  const { returning, repeated } = await redeemCode(services, caller, target, code, opened?.id);
  return transact(async (tx) => {
    const row =
      repeated && opened ? opened : await addSession(tx, await ensureUser(tx, target, caller.language), device);
    const session = await firstTokens(tx, settings, row);
    if (device.deviceHash) await keepCode(tx, services, { target, code }, row.id);
    const otherContact = { ...session.user, [targetKind(target)]: null };
    if (!returning)
      await alertOwner(tx, settings, otherContact, (alerts) => alerts.newDevice(targetKind(target), device.deviceName));
    return session;
  });
}
