import { availableParallelism } from 'node:os';
import { chromium } from '@playwright/test';
import pLimit from 'p-limit';
import { openAccount, type Account } from '../../dev/accounts';
import { findChromium } from '../../dev/chromium';
import { WEB_BUILD } from '../../dev/environment';
import { testLogins } from '../../dev/logins';
import { addSamples } from '../../dev/samples';
import { createScratchDatabase, startStack, type Stack } from '../../dev/stack';
import { photograph, type Condition } from './photograph';
import { listVisits, type Login } from './visits';

const EVERY_WIDTH = [390, 360, 1280];

const conditions: Condition[] = [
  { name: 'en', locale: 'en-GB', widths: EVERY_WIDTH },
  { name: 'id', locale: 'id-ID', widths: EVERY_WIDTH },
  { name: 'large', locale: 'id-ID', widths: [360], textScale: 2 },
  { name: 'failed', locale: 'en-GB', widths: [390], trouble: 'failed' },
  { name: 'offline', locale: 'en-GB', widths: [390], trouble: 'offline' },
];

/** Matched against names such as `en/admin-orders`. */
const wanted = new RegExp(process.argv[2] ?? '^(en|id)/');

async function tour(stack: Stack): Promise<void> {
  // Each visit signs in anew, because a tour can outlast an access token.
  const signIn = (login: Login): Promise<Account> => openAccount(stack, testLogins[login].email);
  const accounts = await Promise.all(
    Object.keys(testLogins).map(async (login) => [login, await signIn(login as Login)]),
  );
  const visits = await listVisits(Object.fromEntries(accounts));
  const shots = conditions
    .flatMap((condition) => visits.map((visit) => ({ condition, visit, name: `${condition.name}/${visit.name}` })))
    .filter(({ name }) => wanted.test(name));

  const browser = await chromium.launch({ executablePath: findChromium() });
  const failures = await pLimit(availableParallelism())
    .map(shots, async ({ condition, visit, name }) => {
      const account = visit.visitor === 'guest' ? undefined : await signIn(visit.visitor);
      const faults = await photograph(browser, stack.apiUrl, account, visit, condition);
      if (faults.length > 0) console.error([name, ...faults].join('\n  '));
      return faults.length > 0;
    })
    .finally(() => browser.close());
  const failed = failures.filter(Boolean).length;
  console.log(`${shots.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

const database = await createScratchDatabase('screenshots');
try {
  await addSamples(database.url);
  const stack = await startStack({ databaseUrl: database.url, env: { WEB_DIR: WEB_BUILD } });
  await tour(stack).finally(stack.close);
} finally {
  await database.remove();
}
