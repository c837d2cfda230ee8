import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

test.use({ geolocation: { latitude: -6.2088, longitude: 106.8456 }, permissions: ['geolocation'] });

const ARABIC = /[\u0621-\u064a]/;

const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name, exact: true });

test('check 11: in Jakarta the qibla is 295°, with no account, and Makkah’s times are labelled Saudi', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Open Umrah Mode').click();
  await button(page, /^Jakarta · Kemenag/).click();
  await button(page, /^Makkah/).click();
  await expect(button(page, /^Makkah · Umm al-Qura.*Saudi time \(UTC\+3\)/)).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Dhuhr' })).toContainText(/12:\d\d/);
  await expectAccessible(page);

  await tab(page, 'Qibla').click();
  await expect(page.getByRole('heading', { name: '295°' })).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 12: after one visit to Home, prayer times, the Quran and Iqra open offline', async ({
    open,
    context,
  }) => {
    const page = await open('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    expect(loaded.filter((address) => /surah|quran|iqra|scheherazade/i.test(address))).toEqual([]);

    await context.setOffline(true);
    // Being offline does not reach a service worker's own requests.
    await context.route('**', (route) => route.abort('internetdisconnected'));
    await page.reload();
    await button(page, /^Umrah Mode/).click();
    await expect(page.getByRole('listitem').filter({ hasText: 'Maghrib' })).toContainText(/1[78]:\d\d/);

    await tab(page, 'Quran').click();
    await page.getByLabel('Search the Quran').fill('yasin');
    await button(page, /^36 Ya-Sin/).click();
    await expect(page.getByRole('article', { name: '36:2', exact: true }).getByText(ARABIC)).toBeVisible();
    await button(page, 'Back').click();

    await tab(page, 'Iqra').click();
    await button(page, /^Start learning/).click();
    await button(page, 'أَ بَ').click();
    await expect(button(page, 'أَ بَ a ba')).toBeVisible();

    const answer = await page.evaluate(() =>
      fetch('/offerings').then(
        () => 'saved',
        () => 'none',
      ),
    );
    expect(answer).toBe('none');
  });
});

test('reading that stopped at 2:255 continues there after a restart, and follows the scroll', async ({ open }) => {
  const page = await open('/umrah/quran');
  await page.getByLabel('Search the Quran').fill('2:255');
  await button(page, /^2 Al-Baqarah 2:255/).click();
  await button(page, 'Bookmark 2:255').click();

  await page.goto('/umrah/quran');
  await button(page, 'Continue reading Al-Baqarah 2:255').click();
  await expect(button(page, 'Remove the bookmark from 2:255')).toBeInViewport();
  await expectAccessible(page);

  await page.mouse.wheel(0, 2500);
  await expect(page.getByRole('article').filter({ hasText: 'Last read' })).toHaveAccessibleName(/2:25[7-9]/);
});

test('nothing of 2:282 is cut off at the largest text on the narrowest screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() => {
    localStorage.setItem('device-settings', JSON.stringify({ state: { textScale: 2 }, version: 1 }));
    localStorage.setItem('local-prefs', JSON.stringify({ state: { arabicZoom: 2 }, version: 1 }));
  });
  await page.goto('/quran/2?ayah=282');
  const arabic = page.getByRole('article', { name: '2:282' }).getByText(ARABIC);
  await expect(arabic).toBeInViewport();

  const spoiled = await arabic.evaluate((element) => {
    const { left, right } = element.getBoundingClientRect();
    const word = new Range();
    return [...element.textContent.matchAll(/[^ ]+/g)].flatMap(({ 0: text, index }) => {
      word.setStart(element.firstChild!, index);
      word.setEnd(element.firstChild!, index + text.length);
      const [box, secondLine] = Array.from(word.getClientRects());
      return !box || secondLine || box.left < left - 1 || box.right > right + 1 ? [text] : [];
    });
  });
  expect(spoiled).toEqual([]);
});

test('passing the last self-check of an Iqra level opens the next level, and that is kept', async ({ open }) => {
  const page = await open('/iqra/1-14');
  await expect(button(page, 'Check yourself')).toBeVisible();
  const drills = (await page.getByRole('button', { name: ARABIC }).allInnerTexts()).map((card) => card.split('\n'));
  await button(page, 'Check yourself').click();
  for (const number of [1, 2, 3, 4]) {
    await expect(page.getByRole('heading', { name: `Question ${number} of 4` })).toBeVisible();
    const asked = await page.getByRole('dialog').getByText(ARABIC).textContent();
    await button(page, drills.find(([arabic]) => arabic === asked)![1]!).click();
    await button(page, 'Next').click();
  }
  await expect(page.getByText('4 of 4 right')).toBeVisible();

  await page.goto('/umrah/iqra');
  await expect(button(page, /^Continue learning Iqra 2/)).toBeVisible();
});

test('a tawaf count can be undone, outlasts a restart, and leads on after the seventh round', async ({ open }) => {
  const page = await open('/umrah/manasik');
  await button(page, /^Tawaf counter/).click();
  for (const round of [1, 2, 3]) await button(page, `Finish round ${round}`).click();
  await expect(page.getByText('Counted twice within seconds')).toBeVisible();
  await button(page, 'Undo').click();

  await page.reload();
  for (const round of [3, 4, 5, 6, 7]) await button(page, `Finish round ${round}`).click();
  await expect(page.getByText('Tawaf is complete')).toBeVisible();
  await button(page, 'Finish this step').click();
  await expect(page.getByRole('heading', { name: 'Maqam Ibrahim and Zamzam' })).toBeVisible();
  await expectAccessible(page);
});
