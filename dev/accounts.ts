import { eq } from 'drizzle-orm';
import { createClient, sendOverHttp, session as sessionSchema, type ApiClient, type Session } from '@sesafar/contract';
import { travellers } from '@sesafar/database';
import { addSession, firstTokens } from '../apps/server/src/modules/auth/sessions';
import { changeUser, ensureUser, type UserRow } from '../apps/server/src/modules/people/users';
import type { Services } from '../apps/server/src/services';

/** A signed-in user, with one function for each route. */
export type Account = ApiClient & { id: string; session: Session };

/** A stack, or as much of one as it takes to reach a server in another process. */
export interface AccountHost {
  apiUrl: string;
  server: { services: Pick<Services, 'transact' | 'settings'> };
}

/** Signs in without a code, making the account if need be. `changes` can do what no route does, such as make an admin. */
export async function openAccount(
  { apiUrl, server }: AccountHost,
  target: string,
  changes: Partial<UserRow> = {},
): Promise<Account> {
  const { transact, settings } = server.services;
  const session = sessionSchema.parse(
    await transact(async (tx) => {
      const id = await ensureUser(tx, target, 'id');
      await changeUser(tx, id, changes);
      if (changes.name) await tx.update(travellers).set({ name: changes.name }).where(eq(travellers.id, id));
      return firstTokens(tx, settings, await addSession(tx, id));
    }),
  );
  const api = createClient((name, input, options) =>
    sendOverHttp(apiUrl, name, input, { ...options, token: session.accessToken }),
  );
  return { ...api, id: session.user.id, session };
}
