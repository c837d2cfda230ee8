import { Refusal, type Parsed } from '@sesafar/contract';
import { violates } from '@sesafar/database';
import { targetKind } from '@sesafar/rules';
import type { Answer, Caller, Viewer } from '../../http/handler';
import type { Message, Words } from '../../locales';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct } from '../audit/record-act';
import { redeemCode } from '../auth/codes';
import { endOtherSessions } from '../auth/end-sessions';
import { alertOwner } from '../notifications/alert';
import { notify } from '../notifications/notify';
import { changeUser, lockUser, readUser } from '../people/users';

type User = Answer<'getMe'>;

export function saveContact(
  tx: Transaction,
  userId: string,
  kind: 'email' | 'phone',
  target: string | null,
): Promise<void> {
  return changeUser(tx, userId, { [kind]: target }).catch((error: unknown) => {
    throw violates(error, `users_${kind}_unique`) ? new Refusal('contact_taken') : error;
  });
}

function setContact(
  { transact, settings }: Services,
  viewer: Viewer,
  kind: 'email' | 'phone',
  target: string | null,
): Promise<User> {
  return transact(async (tx) => {
    const before = await lockUser(tx, viewer.id);
    if (before[kind] === target) return readUser(tx, viewer.id);
    if (!target && !before.email) throw new Refusal('last_contact');
    await saveContact(tx, viewer.id, kind, target);
    // Whoever has the earlier address or number now may have signed in with it.
    if (before[kind]) await endOtherSessions(tx, viewer);

    const news = (alerts: Words['alerts']): Message => (target ? alerts.contactChanged(kind) : alerts.phoneRemoved);
    notify(tx, { userIds: [viewer.id], target: '/profile', text: ({ alerts }) => news(alerts) });
    // If a stranger did this on a borrowed phone, only the earlier addresses still reach the owner.
    await alertOwner(tx, settings, before, news);
    await recordAct(tx, viewer, target ? 'changeContact' : 'removePhone', { subjectId: viewer.id, aboutId: viewer.id });
    return readUser(tx, viewer.id);
  });
}

export async function changeContact(
  services: Services,
  viewer: Caller & Viewer,
  { target, code }: Parsed<'changeContact'>,
): Promise<User> {
  // A repeat, whose code the first request used up.
  if (viewer[targetKind(target)] === target) return readUser(services.db, viewer.id);
  // The code comes first, so that only whoever holds the address learns that an account has it.
  await redeemCode(services, viewer, target, code);
  return setContact(services, viewer, targetKind(target), target);
}

export function removePhone(services: Services, viewer: Viewer): Promise<User> {
  return setContact(services, viewer, 'phone', null);
}
