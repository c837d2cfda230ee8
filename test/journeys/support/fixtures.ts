import { existsSync } from 'node:fs';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Account } from '../../../dev/accounts';
import { chromiumOptions } from '../../../dev/chromium';
import { WEB_BUILD } from '../../../dev/environment';
import { DEFAULT_PORTS } from '../../../dev/options';
import { createScratchDatabase, startStack, type Stack } from '../../../dev/stack';
import { rememberSession } from '../../support/device';
import { createGiven, type Given } from '../../support/given';
import { REFUSED_OR_OFFLINE, watchErrors } from './browser-errors';

/** The app of a running `npm run dev`, to try a journey on without building first. */
const devAppUrl = process.env.JOURNEY_APP_URL;

/** Opens a path as that account or, without one, as a guest who is looking around. */
type Open = (path: string, account?: Pick<Account, 'session'>) => Promise<Page>;

interface TestFixtures {
  /** Opens it in `page`. For a fresh install, use `page.goto`. */
  open: Open;
  openOnAnotherDevice: Open;
  /** Any other error in a page or its console fails the test. A test that causes one adds its pattern. */
  errors: { expected: RegExp[]; watch: (context: BrowserContext) => void };
}

export const test = base.extend<TestFixtures, { stack: Stack; given: Given }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      if (!devAppUrl && !existsSync(WEB_BUILD))
        throw new Error('There is no browser build: run `npm run build` first.');
      const database = await createScratchDatabase('journey');
      const env = { LOG_LEVEL: 'error', WEB_DIR: devAppUrl ? undefined : WEB_BUILD };
      const stack = await startStack({ databaseUrl: database.url, appUrl: devAppUrl, env });
      await use(stack);
      await stack.close().finally(database.remove);
    },
    { scope: 'worker' },
  ],
  given: [({ stack }, use) => use(createGiven(stack)), { scope: 'worker' }],
  launchOptions: [
    ({ stack }, use) => {
      // The dev app has the default ports built in.
      const ownPorts = [
        `MAP localhost:${DEFAULT_PORTS.PORT} ${new URL(stack.apiUrl).host}`,
        `MAP localhost:${DEFAULT_PORTS.DEV_TOOLS_PORT} ${new URL(stack.toolsUrl).host}`,
      ];
      return use(devAppUrl ? chromiumOptions(`--host-resolver-rules=${ownPorts.join()}`) : chromiumOptions());
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, use) => use(devAppUrl ?? stack.apiUrl),

  errors: [
    async ({ context }, use) => {
      const seen: string[] = [];
      const expected = [REFUSED_OR_OFFLINE];
      const watch = (device: BrowserContext): void => watchErrors(device, seen);
      watch(context);
      // Keeps an edit to the app from reloading the page in mid-journey.
      if (devAppUrl)
        await context.routeWebSocket(
          ({ host }) => host === new URL(devAppUrl).host,
          () => undefined,
        );
      await use({ expected, watch });
      expect(
        seen.filter((error) => !expected.some((pattern) => pattern.test(error))),
        'errors in the browser',
      ).toEqual([]);
    },
    { auto: true },
  ],
  open: ({ page, baseURL }, use) =>
    use(async (path, account) => {
      // An app that is still open would write its own session back.
      await page.goto('about:blank');
      await rememberSession(page.context(), baseURL!, account);
      await page.goto(path);
      return page;
    }),
  async openOnAnotherDevice({ browser, baseURL, errors }, use) {
    const devices: BrowserContext[] = [];
    await use(async (path, account) => {
      const device = await browser.newContext();
      devices.push(device);
      errors.watch(device);
      await rememberSession(device, baseURL!, account);
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});
