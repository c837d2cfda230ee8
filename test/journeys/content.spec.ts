import { DAY_MS } from '@sesafar/rules';
import { picture } from '../support/given';
import { expect, expectAccessible, test } from './support';
import { choose, field, press } from './support/controls';

const BODY = `## The walk

- Leave after **Fajr**

<script>alert(1)</script>

<img src=x onerror=alert(2)> [Trap](javascript:alert(3)) ![Pixel](/pixel.png) [Places](/explore)`;

test('an admin drafts and publishes an experience, which a pilgrim saves and reads offline with its HTML inert', async ({
  page,
  context,
  open,
  openOnAnotherDevice,
  given,
}) => {
  const [admin, pilgrim] = [await given.admin(), await given.pilgrim()];
  const desk = await openOnAnotherDevice('/admin/content/articles', admin);
  await press(desk, 'New article');
  await choose(desk, 'Experience');
  await field(desk, 'Title').fill('On foot to Quba');
  await field(desk, 'Text').fill(BODY);
  await press(desk, 'Back');
  await press(desk, 'New article');
  await expect(field(desk, 'Text')).toHaveValue(BODY);
  const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), press(desk, 'Choose a cover')]);
  await chooser.setFiles({ name: 'quba.png', mimeType: 'image/png', buffer: await picture() });
  await choose(desk, 'Preview');
  await expect(desk.getByRole('heading', { name: 'The walk' })).toBeVisible();
  await press(desk, 'Save draft');
  await press(desk, /^On foot to Quba.*Draft/);
  expect((await pilgrim.listArticles({ kind: 'experience' })).items).toEqual([]);
  await press(desk, 'Publish');
  await expect(desk.getByRole('button', { name: 'On foot to Quba' })).toContainText('Published');

  const alerts: string[] = [];
  page.on('dialog', (dialog) => alerts.push(dialog.message()));
  await open('/', pilgrim);
  await press(page, /^On foot to Quba/);
  const article = page.getByRole('article');
  await expect(article.getByRole('listitem')).toContainText('Leave after Fajr');
  await expect(article).toContainText('<script>alert(1)</script>');
  await expect(article.getByRole('link')).toHaveText(['Places']);
  await expect(article.locator('script, img')).toHaveCount(0);
  await expect(page.getByRole('main').locator('img[src*="/cover/"]')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Save');
  await press(page, 'View');
  await context.setOffline(true);
  await press(page, /^On foot to Quba/);
  await expect(page.getByRole('heading', { name: 'The walk' })).toBeVisible();
  expect(alerts).toEqual([]);

  await press(desk, /^On foot to Quba/);
  await press(desk, 'Delete');
  await press(desk, 'Delete permanently');
  await expect.poll(async () => (await pilgrim.listSavedArticles()).items).toEqual([]);
});

test('an admin previews and adds a video, which a guest plays full screen and comes back from', async ({
  page,
  context,
  open,
  given,
}) => {
  const sourceId = '"><script>alert(1)</script>';
  await open('/admin/content/videos', await given.admin());
  await press(page.getByRole('banner'), 'Add video');
  await field(page, 'Title').fill('Tawaf');
  await field(page, 'Video ID').fill(sourceId);
  await press(page, 'Preview');
  const playing = page.frameLocator('iframe').getByText(`Sample player: ${sourceId}`);
  await expect(playing).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Tawaf/ })).toBeVisible();

  await open('/umrah/videos');
  await press(page, 'Play Tawaf');
  await press(page, 'Full screen');
  await expect(playing).toBeVisible();
  expect(await page.locator('iframe').boundingBox()).toMatchObject(page.viewportSize()!);
  await press(page, 'Back from full screen');
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await context.setOffline(false);
  await expect(playing).toBeVisible();

  await page.route('**/player/*', (route) => route.abort('internetdisconnected'));
  await press(page, 'Reload');
  await expect(page.getByRole('alert')).toContainText('This video could not be played');
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(playing).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Guide videos' })).toBeVisible();
});

test("an admin's emergency numbers and rate reach a pilgrim's device, and the rate says how old it is", async ({
  page,
  context,
  open,
  given,
}) => {
  await open('/admin/content', await given.admin());
  await press(page, /^Emergency numbers/);
  await press(page, 'Add number');
  await field(page, 'Number').fill('+966 50 000 0000');
  await field(page, 'Name in Indonesian').fill('Posko Makkah');
  await field(page, 'Name in English').fill('Makkah office');
  await press(page, 'Save');
  await press(page, 'Back');
  await press(page, /^Exchange rates/);
  await page.getByRole('button', { name: 'Set today’s rate' }).last().click();
  await field(page, 'Rupiah for 1 riyal').fill('4500');
  await press(page, 'Save rate');
  await expect(page.getByRole('heading', { name: '1 riyal = Rp 4.500' })).toBeVisible();

  await open('/tools/emergency');
  await expect(page.getByRole('button', { name: 'Call Makkah office, +966 50 000 0000' })).toBeVisible();
  await expect(page.getByText('I need a doctor')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('account.guest.queries'))).toContain('idrPerSar');
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await press(page, 'Back');
  await press(page, /^Currency converter/);
  await expect(page.getByText(/^Sesafar’s rate · [89] days old$/)).toBeVisible();
  await field(page, 'Rupiah').fill('450.000');
  await expect(field(page, 'Saudi riyal')).toHaveValue('100.00');
});

test('a new reference price puts a caution on a package that costs less', async ({ page, open, given }) => {
  const admin = await given.admin();
  const before = await admin.getOperatorSettings();
  const { offering } = await given.offering({ priceIdr: 40_000_000 });
  await open('/admin/content', admin);
  await press(page, /^Reference price.*Rp/);
  await field(page, 'Reference price').fill('41.000.000');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Rp 41.000.000' })).toBeVisible();

  await open(`/offerings/${offering.id}`);
  await expect(page.getByText('seldom costs less than Rp 41.000.000')).toBeVisible();
  await admin.updateOperatorSettings(before);
});
