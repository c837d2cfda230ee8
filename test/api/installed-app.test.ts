import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { like } from 'drizzle-orm';
import { transform } from 'esbuild';
import { io } from 'socket.io-client';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createClient, sendOverHttp, VERSION_HEADER } from '@sesafar/contract';
import { crashes, rateLimits } from '@sesafar/database';
import { createLog } from '../../apps/server/src/log';
import { describeCrashes } from '../../apps/server/src/modules/crashes/describe-crashes';
import { readSettings } from '../../apps/server/src/settings';
import { aCrash, personalTexts } from '../support/crashes';
import { nextEvent, outcomeOf, tally, testStack, times } from './test-stack';

const APP_STORE_URL = 'https://apps.apple.com/app/id1234567890';
const lines: string[] = [];
const { stack, db, guest, guestWith, given } = await testStack({
  env: { MIN_APP_VERSION: '0.10.0', APP_STORE_URL },
  handIn: { log: createLog('debug', { write: (line) => lines.push(line) }) },
});

const appAt = (appVersion?: string, token?: string) =>
  createClient((name, input) => sendOverHttp(stack.apiUrl, name, input, { appVersion, token }));

test.each([
  ['TERMS_URL', 'javascript:alert(1)'],
  ['PRIVACY_URL', 'sesafar.example/privacy'],
  ['APP_STORE_URL', 'id1234567890'],
  ['MIN_APP_VERSION', '1.1'],
  ['MIN_APP_VERSION', '99.0.0'],
])('the server refuses to start with %s=%s', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('a guest is given the terms and the privacy policy, if they are set', async () => {
  const { termsUrl, privacyUrl } = await guest.getSignInOptions();
  expect(await (await fetch(termsUrl!)).text()).toContain('Terms of service');
  expect(await (await fetch(privacyUrl!)).text()).toContain('Privacy policy');
  expect(await (await guestWith({ TERMS_URL: '' })).getSignInOptions()).not.toHaveProperty('termsUrl');
});

describe('the oldest allowed version', () => {
  test.each([
    ['0.9.12', '426 app_outdated'],
    ['0.10.0', 'ok'],
    ['1.0.0', 'ok'],
    ['nightly', 'ok'],
    [undefined, 'ok'],
  ])('a caller at %s gets %s', async (version, outcome) => {
    expect(await outcomeOf(appAt(version).listOfferings())).toBe(outcome);
  });

  test('an old app is told the stores, keeps its session, reports crashes, and hears when it is signed out', async () => {
    const { session } = await given.pilgrim();
    const { accessToken, refreshToken } = await appAt('0.9.0').refreshSession(session);
    const old = appAt('0.9.0', accessToken);
    await expect(old.getMe()).rejects.toMatchObject({
      details: {
        stores: { android: 'https://play.google.com/store/apps/details?id=id.sesafar.app', ios: APP_STORE_URL },
      },
    });
    await old.reportCrash(aCrash());
    await old.signOut({ refreshToken });
    expect(await outcomeOf(old.getMe())).toBe('401 unauthorized');
  });

  test("an old app's socket is refused", async () => {
    const { session } = await given.pilgrim();
    const socketAt = (appVersion: string) => {
      const auth = { token: session.accessToken, appVersion };
      const socket = io(stack.apiUrl, { transports: ['websocket'], forceNew: true, auth });
      onTestFinished(() => void socket.close());
      return socket;
    };
    expect(await nextEvent(socketAt('0.9.0'), 'connect_error')).toMatchObject({ message: 'app_outdated' });
    await nextEvent(socketAt('0.10.0'), 'connect');
  });

  test('a browser at another origin may name its version, and read the refusal', async () => {
    const [url, Origin] = [`${stack.apiUrl}/offerings`, 'https://app.example.test'];
    const asking = { Origin, 'Access-Control-Request-Method': 'GET', 'Access-Control-Request-Headers': VERSION_HEADER };
    const preflight = await fetch(url, { method: 'OPTIONS', headers: asking });
    expect(preflight.headers.get('Access-Control-Allow-Headers')).toContain(VERSION_HEADER);
    const refused = await fetch(url, { headers: { Origin, [VERSION_HEADER]: '0.9.0' } });
    expect([refused.status, refused.headers.get('Access-Control-Allow-Origin')]).toEqual([426, '*']);
  });
});

describe('crash reports', () => {
  beforeEach(async () => {
    await Promise.all([db.delete(crashes), db.delete(rateLimits)]);
    lines.splice(0);
  });

  test('nothing personal is stored or logged, even if a device sends it', async () => {
    const pilgrim = await given.pilgrim();
    for (const text of personalTexts) {
      const stack = `${text}\n    at ${text} (https://sesafar.test/${text}:1:2)\n    at ${text} (${text}/main.jsbundle:1:4)`;
      const sent = { ...aCrash({ name: text, message: `${text} is not a function`, stack }), userId: pilgrim.id };
      await pilgrim.reportCrash(sent);
      for (const field of ['kind', 'platform', 'appVersion'])
        expect(await outcomeOf(pilgrim.reportCrash(aCrash({ [field]: text })))).toBe('400 invalid_request');
    }

    expect(await db.select().from(crashes)).toEqual([
      {
        ...aCrash({ name: 'Error', stack: 'main.jsbundle:1:4' }),
        count: personalTexts.length,
        fingerprint: expect.any(String),
        firstAt: expect.any(Date),
        lastAt: expect.any(Date),
      },
    ]);
    const logged = lines.filter((line) => line.includes('crash')).join();
    expect(logged.match(/crashed in a new way/g)).toHaveLength(1);
    for (const text of [...personalTexts, pilgrim.id, '127.0.0.1']) expect(logged).not.toContain(text);
  });

  test('a report that is too long is refused, and so is the 31st in an hour from one address', async () => {
    expect(await outcomeOf(guest.reportCrash(aCrash({ stack: 'x'.repeat(8001) })))).toBe('400 invalid_request');
    expect(await tally(times(31, () => guest.reportCrash(aCrash())))).toEqual({ ok: 30, '429 rate_limited': 1 });
    expect(await db.select().from(crashes)).toMatchObject([{ count: 30 }]);
  });

  test('after 500 new crashes in a day, only known ones are counted', async () => {
    await guest.reportCrash(aCrash());
    await db.update(rateLimits).set({ points: 500 }).where(like(rateLimits.key, 'new-crashes%'));
    expect(await outcomeOf(guest.reportCrash(aCrash({ platform: 'ios' })))).toBe('429 rate_limited');
    await guest.reportCrash(aCrash());
    expect(await db.select().from(crashes)).toMatchObject([{ count: 2 }]);
  });

  test('the operator reads a minified stack as places in the source', async () => {
    const source = 'export function total(order) {\n  return order.lines.length;\n}';
    const { code, map } = await transform(source, { minify: true, sourcemap: true, sourcefile: '/lib/total.ts' });
    const [folder, bundle] = [await mkdtemp(`${tmpdir()}/sesafar-maps-`), `${'ab'.repeat(16)}.js`];
    onTestFinished(() => rm(folder, { recursive: true }));
    await mkdir(`${folder}/1.1.0`);
    await writeFile(`${folder}/1.1.0/index-${bundle}.map`, map);

    const unmapped = `${'cd'.repeat(16)}.js:3:4`;
    await guest.reportCrash(
      aCrash({ platform: 'web', stack: `${bundle}:1:${code.indexOf('length') + 1}\n${unmapped}` }),
    );
    const [described] = await describeCrashes(db, folder, 20);
    expect(described!.split('\n')).toEqual([
      'TypeError: is not a function (render, web 1.1.0)',
      expect.stringContaining('reports: 1'),
      '    at lib/total.ts:2:22',
      `    at ${unmapped}`,
    ]);
  });

  test('a crash is forgotten 30 days after it was last seen', async () => {
    await guest.reportCrash(aCrash({ platform: 'ios' }));
    await guest.reportCrash(aCrash());
    await stack.advanceClock(29 * 24 * 60);
    await guest.reportCrash(aCrash());
    await stack.advanceClock(2 * 24 * 60);
    expect(await db.select().from(crashes)).toMatchObject([{ platform: 'android' }]);
  });
});
