import { formatPhone, targetKind } from '@sesafar/rules';

/** An e-mail address as it is, and a phone number in groups. */
export function formatTarget(target: string): string {
  return targetKind(target) === 'phone' ? formatPhone(target) : target;
}
