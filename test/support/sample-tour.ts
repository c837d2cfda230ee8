import { rateLimits } from '@sesafar/database';
import { openAccount, type Account } from '../../dev/accounts';
import { testLogins } from '../../dev/logins';
import { addSamples } from '../../dev/samples';
import { createScratchDatabase, startStack, type Stack, type StackOptions } from '../../dev/stack';
import type { Login } from '../screenshots/sample-links';
import { listVisits, type Visit } from '../screenshots/visits';

export interface SampleTour {
  stack: Stack;
  visits: Visit[];
  /** Each visit signs in anew, because a tour can outlast an access token. A guest gets no account. */
  signIn: (visit: Visit) => Promise<Account | undefined>;
}

async function plan(stack: Stack): Promise<SampleTour> {
  const open = (login: Login): Promise<Account> => openAccount(stack, testLogins[login].email);
  const accounts = await Promise.all(Object.keys(testLogins).map(async (login) => [login, await open(login as Login)]));
  return {
    stack,
    visits: await listVisits(Object.fromEntries(accounts)),
    async signIn({ visitor }) {
      // Each visit is a new device that fetches its vouchers, and nobody real has dozens of those a minute.
      await stack.server.services.db.delete(rateLimits);
      return visitor === 'guest' ? undefined : open(visitor);
    },
  };
}

/** Runs `take` against the real server, on a scratch database that holds the samples. */
export async function withSampleTour(
  take: (tour: SampleTour) => Promise<void>,
  env?: StackOptions['env'],
): Promise<void> {
  const database = await createScratchDatabase('tour');
  try {
    await addSamples(database.url);
    const stack = await startStack({ databaseUrl: database.url, env });
    await plan(stack).then(take).finally(stack.close);
  } finally {
    await database.remove();
  }
}
