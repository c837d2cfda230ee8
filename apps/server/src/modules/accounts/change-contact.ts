import { Refusal, type Parsed } from '@sesafar/contract';
import { violates } from '@sesafar/database';
import { targetKind } from '@sesafar/rules';
import type { Answer, Caller, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { redeemCode } from '../auth/codes';
import { notify } from '../notifications/notify';
import { sendLetter } from '../notifications/send-message';
import { changeUser, lockUser, readUser } from '../people/users';

export async function changeContact(
  services: Services,
  viewer: Caller & Viewer,
  { target, code }: Parsed<'changeContact'>,
): Promise<Answer<'changeContact'>> {
  // The code comes first, so that only whoever holds the address learns that an account has it.
  await redeemCode(services, viewer, target, code);
  const kind = targetKind(target);

  return services.transact(async (tx) => {
    const { language, ...before } = await lockUser(tx, viewer.id);
    if (before[kind] === target) return readUser(tx, viewer.id);
    await changeUser(tx, viewer.id, { [kind]: target }).catch((error: unknown) => {
      throw violates(error, `users_${kind}_unique`) ? new Refusal('contact_taken') : error;
    });

    await notify(tx, { userIds: [viewer.id], target: '/profile', text: ({ profile }) => profile.contactChanged(kind) });
    // If a stranger did this on a borrowed phone, only the earlier addresses still reach the owner.
    for (const to of [before.email, before.phone]) {
      if (to) await sendLetter.enqueue(tx, { ...words[language].profile.contactChanged(kind), to, language });
    }
    markStale(tx, [viewer.id], ['listFamilyLinks']);
    return readUser(tx, viewer.id);
  });
}
