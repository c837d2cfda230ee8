import type { Browser, Page } from '@playwright/test';
import type { Account } from '../../dev/accounts';
import { findSeriousViolations } from '../journeys/support/accessibility';
import { watchErrors, REFUSED_OR_OFFLINE } from '../journeys/support/browser-errors';
import { rememberSession } from '../support/device';
import type { Visit } from './visits';

export interface Condition {
  name: string;
  locale: string;
  widths: number[];
  /** What goes wrong before anything has been fetched. */
  trouble?: 'failed' | 'offline';
  textScale?: number;
}

const JAKARTA = { latitude: -6.2088, longitude: 106.8456 };
const LAYOUT_MS = 400;

async function makeTrouble(page: Page, trouble: Condition['trouble']): Promise<void> {
  if (trouble === 'offline') await page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: false })");
  if (trouble === 'failed') {
    await page.route('**/*', (route) =>
      route.request().headers().accept === 'application/json'
        ? route.fulfill({ status: 500, json: { code: 'server_error' } })
        : route.fallback(),
    );
  }
}

/** A screen may load in steps, each with a skeleton of its own. */
async function untilDrawn(page: Page): Promise<void> {
  const skeleton = page.getByRole('progressbar', { name: /^(Loading|Memuat)/ }).first();
  await page.getByRole('button').first().waitFor();
  do {
    await skeleton.waitFor({ state: 'hidden' });
    await page.waitForTimeout(LAYOUT_MS);
  } while (await skeleton.isVisible());
}

/** Text that reaches past the side of the window, unless it is in something made to scroll sideways. */
function findOverflow(): string[] {
  const spilt = [...document.querySelectorAll('[dir="auto"], input')].filter((element) => {
    const { left, right, width } = element.getBoundingClientRect();
    if (width === 0 || (left > -1 && right < innerWidth + 1) || element.closest('[aria-hidden="true"]')) return false;
    for (let box = element.parentElement; box; box = box.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(box).overflowX)) return false;
    }
    return true;
  });
  const wide = document.documentElement.scrollWidth > innerWidth;
  return [
    ...(wide ? ['the page scrolls sideways'] : []),
    ...spilt.map(({ textContent }) => `overflows: ${textContent}`),
  ];
}

/** Opens a link on a new device, saves its picture at each width, and gives what is wrong with it. */
export async function photograph(
  browser: Browser,
  appUrl: string,
  account: Account | undefined,
  visit: Visit,
  condition: Condition,
): Promise<string[]> {
  const device = await browser.newContext({
    locale: condition.locale,
    timezoneId: 'Asia/Jakarta',
    geolocation: JAKARTA,
    permissions: ['geolocation'],
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const faults: string[] = [];
  try {
    watchErrors(device, faults);
    await rememberSession(device, appUrl, account, condition.textScale);
    const page = await device.newPage();
    await makeTrouble(page, condition.trouble);
    for (const [turn, width] of condition.widths.entries()) {
      await page.setViewportSize({ width, height: width === 390 ? 844 : 800 });
      if (turn === 0) await page.goto(appUrl + visit.link, { waitUntil: 'networkidle' });
      await untilDrawn(page);
      await page.screenshot({ path: `screenshots/${condition.name}-${width}/${visit.name}.png` });
      const found = [...(await page.evaluate(findOverflow)), ...(await findSeriousViolations(page))];
      faults.push(...found.map((fault) => `at ${width}: ${fault}`));
    }
  } catch (error) {
    faults.push(String(error));
  } finally {
    await device.close();
  }
  return faults.filter(
    (fault) => !REFUSED_OR_OFFLINE.test(fault) && !(condition.trouble === 'failed' && fault.includes('status of 500')),
  );
}
