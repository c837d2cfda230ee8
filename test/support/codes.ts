import { eq } from 'drizzle-orm';
import type { ApiClient, Input } from '@sesafar/contract';
import { signInCodes } from '@sesafar/database';
import type { Stack } from '../../dev/stack';

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

export function codesOf({ inbox, server }: Stack, usualAsker: ApiClient) {
  const age = (target: string, seconds: number) =>
    server.services.db
      .update(signInCodes)
      .set({ sentAt: new Date(Date.now() - seconds * 1000) })
      .where(eq(signInCodes.target, target));

  async function codeFor(to: Input<'requestCode'>, asker = usualAsker) {
    const { target } = await asker.requestCode(to);
    return { target, code: inbox.latestCode(target)! };
  }

  return { age, codeFor };
}
