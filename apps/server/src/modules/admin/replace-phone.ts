import { eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { knownDevices, sessions } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { saveContact } from '../accounts/change-contact';
import { noteOf, recordAct } from '../audit/record-act';
import { endSessions } from '../auth/end-sessions';
import { alertOwner } from '../notifications/alert';
import { requireReachable } from '../notifications/sms-reach';
import { lockUser } from '../people/users';
import { readAccount } from './accounts';

export function replacePhone(
  services: Services,
  admin: Viewer,
  { id, phone, note }: Parsed<'replacePhone'>,
): Promise<Answer<'replacePhone'>> {
  requireReachable(services, phone);
  return services.transact(async (tx) => {
    const before = await lockUser(tx, id);
    // Otherwise one admin could act in another's name.
    permit(before.role !== 'admin');
    if (before.phone === phone) return readAccount(tx, id);

    await saveContact(tx, id, 'phone', phone);
    await endSessions(tx, eq(sessions.userId, id));
    await tx.delete(knownDevices).where(eq(knownDevices.userId, id));
    await alertOwner(tx, services.settings, before, (alerts) => alerts.phoneReplaced(phone.slice(-4)));
    const change = [before.phone, phone].filter(Boolean).join(' → ');
    await recordAct(tx, admin, 'replacePhone', { subjectId: id, aboutId: id, note: noteOf(change, note) });
    return readAccount(tx, id);
  });
}
