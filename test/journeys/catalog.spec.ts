import { type Locator, type Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

// Journeys share a catalog, so each finds its own offerings by their partner's name.
const cards = (page: Page, partnerName: string) => page.getByRole('button', { name: partnerName });

test('a search and filters narrow the catalog, live in the link and survive going back', async ({ given, open }) => {
  const partner = await given.partner({ companyName: 'Kenanga Wisata' });
  await given.offering({ partner, title: 'Umrah Hemat', priceIdr: 27_000_000, facts: { directFlight: false } });
  await given.offering({ partner, title: 'Umrah Reguler', priceIdr: 33_000_000, facts: { directFlight: true } });
  await given.offering({ partner, title: 'Umrah Mewah', priceIdr: 58_000_000, facts: { directFlight: true } });

  const page = await open('/');
  const found = cards(page, 'Kenanga Wisata');
  const search = page.getByRole('searchbox');
  await page.getByRole('button', { name: 'Package', exact: true }).click();
  await search.pressSequentially('UMROH  kenanga');
  await expect(page).toHaveURL(/q=UMROH(%20|\+)kenanga/);
  await expect(page.getByText('3 offerings', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('textbox', { name: 'Highest price' }).fill('Rp 40.000.000');
  await expect(page.getByRole('button', { name: 'Show 2 offerings' })).toBeVisible();
  await page.getByRole('switch', { name: 'Direct flights only' }).press('Space');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Show 1 offering' }).click();
  await expect(found).toHaveText([/Umrah Reguler.*Rp 33\.000\.000.*New.*45 seats/]);

  await found.click();
  await expect(page.getByRole('heading', { name: 'Umrah Reguler' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Filters, 2 on' })).toBeVisible();
  await page.reload();
  await expect(search).toHaveValue('UMROH kenanga');
  await page.getByRole('button', { name: 'Remove Up to Rp 40.000.000' }).click();
  await expect(found).toHaveCount(2);
  await expectAccessible(page);

  await search.fill('zzzz 100%');
  await expect(page.getByText('No offerings yet for these filters')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(search).toHaveValue('');
  await expect(page).not.toHaveURL(/q=|directFlight/);
});

test('a sorted list pages to its end, and keeps its place', async ({ given, open, context }) => {
  const partner = await given.partner({ category: 'extra', companyName: 'Toko Cempaka' });
  await Promise.all(
    Array.from({ length: 25 }, (_, n) =>
      given.offering({ partner, title: `Kurma ${n + 1} kg`, priceIdr: 100_000 * (n + 1) }),
    ),
  );

  const page = await open('/services?category=extra&q=cempaka');
  await page.getByRole('button', { name: 'Sort by: Best match' }).click();
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await cards(page, 'Kurma 25 kg').hover();

  const scrollTo = (end: Locator) =>
    expect(async () => {
      await page.mouse.wheel(0, 1500);
      expect(await end.isVisible()).toBe(true);
    }).toPass({ intervals: [200] });
  await context.setOffline(true);
  await scrollTo(page.getByText('Only these 20 are saved on this device'));
  await context.setOffline(false);
  const cheapest = cards(page, 'Kurma 1 kg');
  await scrollTo(cheapest);
  // Opened while the list still moves.
  await cheapest.evaluate(async (card: HTMLElement) => {
    card.scrollIntoView({ block: 'end' });
    await new Promise(requestAnimationFrame);
    card.click();
  });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Services' })).toBeVisible();
  await expect(cheapest).toBeInViewport();
});

test('offline, what was seen before opens read-only and says how old it is', async ({ given, open, context }) => {
  const partner = await given.partner({ category: 'guide', companyName: 'Mutawif Seroja' });
  await given.offering({ partner, title: 'Ziarah Uhud' });

  const page = await open('/services?category=guide&q=seroja');
  const book = page.getByRole('button', { name: 'Book', exact: true });
  await cards(page, 'Mutawif Seroja').click();
  await expect(book).toBeEnabled();
  await page.goBack();

  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText(
    /You're offline.*Showing what was saved on \d+ \w+ \d{4}, \d\d:\d\d/,
  );
  await cards(page, 'Mutawif Seroja').click();
  await expect(page.getByRole('heading', { name: 'Ziarah Uhud' })).toBeVisible();
  await expect(book).toBeDisabled();

  await page.goBack();
  await page.getByRole('tab', { name: 'Visa' }).click();
  await expect(page.getByText('This has not been saved on your device yet')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('No offerings yet for these filters')).toBeVisible();
});
