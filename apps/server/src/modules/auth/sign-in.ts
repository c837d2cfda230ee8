import type { Parsed } from '@sesafar/contract';
import { targetKind } from '@sesafar/rules';
import type { Answer, Caller } from '../../http/handler';
import type { Services } from '../../services';
import { alertOwner } from '../notifications/alert';
import { smsPrefixes } from '../notifications/sms-reach';
import { ensureUser } from '../people/users';
import { redeemCode } from './codes';
import { deviceOf } from './devices';
import { openSession } from './sessions';

export function getSignInOptions(services: Services): Answer<'getSignInOptions'> {
  return { phonePrefixes: smsPrefixes(services), support: services.settings.support, ...services.settings.legal };
}

export async function verifyCode(
  services: Services,
  caller: Caller,
  { target, code }: Parsed<'verifyCode'>,
): Promise<Answer<'verifyCode'>> {
  const { transact, settings } = services;
  const { returning } = await redeemCode(services, caller, target, code);
  const device = deviceOf(settings, caller);
  return transact(async (tx) => {
    const session = await openSession(tx, settings, await ensureUser(tx, target, caller.language), device);
    const otherContact = { ...session.user, [targetKind(target)]: null };
    if (!returning)
      await alertOwner(tx, settings, otherContact, (alerts) => alerts.newDevice(targetKind(target), device.deviceName));
    return session;
  });
}
