import type { Parsed } from '@sesafar/contract';
import type { Answer, Caller } from '../../http/handler';
import type { Services } from '../../services';
import { smsPrefixes } from '../notifications/send-message';
import { ensureUser } from '../people/users';
import { redeemCode } from './codes';
import { openSession } from './sessions';

export function getSignInOptions(services: Services): Answer<'getSignInOptions'> {
  return { phonePrefixes: smsPrefixes(services), support: services.settings.support };
}

export async function verifyCode(
  services: Services,
  caller: Caller,
  { target, code }: Parsed<'verifyCode'>,
): Promise<Answer<'verifyCode'>> {
  await redeemCode(services, caller, target, code);
  return services.transact(async (tx) =>
    openSession(tx, services.settings, await ensureUser(tx, target, caller.language)),
  );
}
