import { isRefusal, Refusal } from '@sesafar/contract';
import type { Settings } from '../../settings';

/** A suspended account can open neither a chat nor a ticket, so its refusal says how else to reach the operator. */
export function withOperatorContact(error: unknown, { support }: Settings): unknown {
  if (!isRefusal(error, 'account_suspended')) return error;
  return new Refusal(error.code, { support }, `${error.message}. Write to ${support.email}`);
}
