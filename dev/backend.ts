import { databaseName } from './database';
import { testLogins } from './logins';
import type { DevOptions } from './options';
import { prepareDatabase } from './prepare-database';
import { startStack, type Stack } from './stack';
import type { InboxMessage } from './tools/inbox';

function printCode({ to, code }: InboxMessage): void {
  if (code) console.log(`Sign-in code for ${to}: ${code}`);
}

/** The database, the API and the dev tools, as a developer uses them. */
export async function startBackend({ reset, ...options }: DevOptions): Promise<Stack> {
  await prepareDatabase(options.databaseUrl, { reset });
  return startStack({ ...options, env: { LOG_LEVEL: process.env.LOG_LEVEL || 'warn' }, onMessage: printCode });
}

function columns(rows: [string, string][]): string[] {
  const width = Math.max(...rows.map(([label]) => label.length));
  return rows.map(([label, value]) => `  ${label.padEnd(width)}  ${value}`);
}

export function printReady(stack: Stack, appAddresses: [string, string][] = []): void {
  const addresses = columns([
    ...appAddresses,
    ['Dev tools', `${stack.toolsUrl}  (inbox, test logins, clock)`],
    ['API', stack.apiUrl],
    ['Database', databaseName(stack.databaseUrl)],
  ]);
  const logins = columns(Object.values(testLogins).map(({ email, about }) => [email, about]));
  const signIn = 'Sign in with any e-mail address or one of these. The code appears here and in the dev tools.';
  console.log(
    ['', 'Sesafar is ready.', '', ...addresses, '', signIn, '', ...logins, '', 'Ctrl-C stops everything.', ''].join(
      '\n',
    ),
  );
}
