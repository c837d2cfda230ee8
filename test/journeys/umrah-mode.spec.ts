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
    expect(loaded.filter((address) => /umrah|surah|quran|iqra|manasik|scheherazade/i.test(address))).toEqual([]);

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

test('a busy browser opens the Quran at the ayah that was asked for, and lets the reader scroll', async ({ page }) => {
  await page.addInitScript(() => {
    const reportLate = (event: Event) => {
      if (!event.isTrusted) return;
      const scrolled = event.target!;
      event.stopImmediatePropagation();
      setTimeout(() => {
        scrolled.dispatchEvent(new Event('scroll'));
        requestIdleCallback(() => document.body.setAttribute('data-scrolled', ''));
      }, 300);
    };
    addEventListener('scroll', reportLate, true);
  });
  await page.goto('/umrah/quran');
  await page.getByLabel('Search the Quran').fill('2:281');
  await button(page, /^2 Al-Baqarah 2:281/).click();
  await expect(page.locator('body')).toHaveAttribute('data-scrolled');
  const latin = page.getByText(/^Wattaqū yauman turja‘ūna/);
  await expect(latin).toBeInViewport();
  await latin.hover();
  await page.mouse.wheel(0, -1500);
  await expect(latin).not.toBeInViewport();
});

test('a flag that 1.0.0 saved stays put while the reader looks elsewhere, by ayahs or by pages', async ({ page }) => {
  await page.addInitScript(() => {
    const state = { lastQuranAyah: { surah: 2, ayah: 100 }, bookmarks: [{ surah: 2, ayah: 281 }], arabicZoom: 1 };
    localStorage['local-prefs'] ??= JSON.stringify({ state, version: 1 });
  });
  await page.goto('/umrah/quran');
  await page.getByLabel('Search the Quran').fill('QS Al Baqarah (2) Ayat 281');
  await button(page, /^2 Al-Baqarah 2:281/).click();
  await expect(button(page, 'Remove the bookmark from 2:281')).toBeInViewport();
  await expect(page.getByText(/^Wattaqū yauman turja‘ūna/)).toBeInViewport();
  await button(page, 'Reading options').click();
  await page.getByRole('switch', { name: 'Night page' }).click();
  await button(page, 'Close').click();
  await expectAccessible(page);

  await button(page, 'Reading options').click();
  await page.getByRole('dialog').getByText('Page view').click();
  await expect(page.getByText('Page 47 · Juz 3')).toBeVisible();
  // Gestures load on first use.
  await page.locator('[style*="touch-action: pan-y"]').waitFor();
  await page.mouse.move(80, 300);
  await page.mouse.down();
  await page.mouse.move(280, 300, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Page 48 · Juz 3')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await button(page, 'Next page').click();
  await expect(page.getByText('Page 50 · Juz 3')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/umrah/quran');
  await expect(button(page, 'Continue reading Al-Baqarah 2:100')).toBeVisible();
  await expect(button(page, /^Last opened: .* 3:1$/)).toBeVisible();

  await page.goto('/quran/2?ayah=255');
  await button(page, 'Bookmark 2:255').click();
  await page.mouse.wheel(0, 2500);
  await page.waitForFunction(() => /"lastOpenedAyah":{"surah":2,"ayah":25[6-9]/.test(localStorage['local-prefs']));
});

test('saving a recitation goes on after a cut and a restart, says when it is complete, and plays offline', async ({
  open,
  context,
}) => {
  const fetched: string[] = [];
  let reaches = 6;
  await context.route('**/recitation/*.mp3', (route) => {
    const request = route.request();
    if (request.method() === 'HEAD') return route.continue();
    if (fetched.length >= reaches) return route.abort('internetdisconnected');
    fetched.push(request.url());
    return route.continue();
  });
  const page = await open('/quran/101');
  await button(page, 'Save for offline').click();
  const surah = page.getByRole('group', { name: /^Al-Qari/ });
  await expect(surah).toContainText('11 ayahs · about 0.1 MB');
  await surah.getByRole('button', { name: 'Save' }).click();
  await expect(surah).toContainText('Waiting for a connection');
  await expect(surah).toContainText('6 of 11 ayahs saved');
  await expectAccessible(page);

  reaches = 8;
  await page.reload();
  await button(page, 'Save for offline').click();
  await expect(surah).toContainText('8 of 11 ayahs saved');
  await context.setOffline(true);
  reaches = Infinity;
  await context.setOffline(false);
  await expect(page.getByText('The recitation is saved, and plays offline')).toBeVisible({ timeout: 10_000 });
  await expect(surah).toContainText('Saved in full');
  await button(page, 'Close').click();

  await context.setOffline(true);
  await button(page, 'Listen').click();
  await expect(page.getByRole('article', { name: '101:4' }).filter({ hasText: 'Playing' })).toBeInViewport({
    timeout: 10_000,
  });
  await expectAccessible(page);
  expect([fetched.length, new Set(fetched).size]).toEqual([11, 11]);
});

test('nothing of 2:282 or of the eight tabs is cut off at the largest text on the narrowest screen', async ({
  page,
}) => {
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

  await button(page, 'Back').click();
  const tabs = page.getByRole('tablist', { name: 'Umrah Mode' }).getByRole('tab');
  await expect(tabs).toHaveCount(8);
  for (const each of await tabs.all()) await expect(each).toBeInViewport({ ratio: 1 });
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

test('a double tap counts one round of tawaf, the count outlasts a restart, and both duas are in sight', async ({
  open,
}) => {
  const page = await open('/manasik/tawaf');
  await button(page, 'Count rounds').dblclick({ delay: 100 });
  await button(page, 'Finish round 1').dblclick({ delay: 100 });
  await expect(page.getByText('1 of 7 done')).toBeVisible();

  await page.reload();
  for (const words of ['Round 2', 'Allāhu akbar.', /^Rabbanā ātinā/, 'Finish round 2'])
    await expect(page.getByText(words, { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Undo')).toBeEnabled();
  await expectAccessible(page);
});
