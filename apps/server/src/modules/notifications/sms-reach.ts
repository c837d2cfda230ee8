import { isValidPhoneNumber as isMobile } from 'libphonenumber-js/mobile';
import { Refusal, type DetailsByCode } from '@sesafar/contract';
import { targetKind } from '@sesafar/rules';
import type { Services } from '../../services';

type Reason = DetailsByCode['phone_unsupported']['reason'];

const explanations: Record<Reason, string> = {
  country: 'SMS is not sent to this country. Use e-mail',
  landline: 'This is not a mobile number, so it cannot get an SMS. Use a mobile or e-mail',
};

export function smsPrefixes({ sms, settings }: Services): string[] {
  return sms ? settings.sms.prefixes : [];
}

export function whyUnreachable(services: Services, to: string): Reason | undefined {
  if (targetKind(to) === 'email') return undefined;
  if (!smsPrefixes(services).some((prefix) => to.startsWith(prefix))) return 'country';
  return isMobile(to) ? undefined : 'landline';
}

export function requireReachable(services: Services, to: string): void {
  const reason = whyUnreachable(services, to);
  if (reason) throw new Refusal('phone_unsupported', { reason }, explanations[reason]);
}
