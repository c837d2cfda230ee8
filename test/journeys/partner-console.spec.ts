import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { picture } from '../support/given';
import { sheetsOf } from '../support/spreadsheets';
import { expect, expectAccessible, test } from './support';

const DAY_MINUTES = 24 * 60;

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const confirm = (page: Page, name: string) => button(page.getByRole('dialog'), name).click();

test('check 2: a hotel with a quota of 2 is published, after a reload that loses nothing, and pilgrims see it', async ({
  page,
  open,
  given,
}) => {
  const title = `Hotel Safa ${randomUUID().replace(/[^a-f]/g, '')}`;
  await open('/partner', await given.partner({ category: 'hotel' }));
  await button(page, 'New offering').click();
  await field(page, 'Name').fill(title);
  await field(page, 'Position').fill('https://maps.example/@21.4189,39.8256,17z');
  await field(page, 'Price per room').fill('Rp 1.250.000');
  await field(page, 'First day').fill(given.inDays(30));
  await field(page, 'Last day').fill(given.inDays(34));
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await choosing).setFiles({ name: 'room.png', mimeType: 'image/png', buffer: await picture() });
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();

  await page.reload();
  await button(page, 'Publish').click();
  await expect(field(page, 'Quota')).toBeFocused();
  await expectAccessible(page);
  await field(page, 'Quota').fill('2');
  await button(page, 'Publish').click();
  await expect(button(page, /0 paid · 0 held · 2 available/)).toBeVisible();

  await open(`/services?category=hotel&q=${title}`, await given.pilgrim());
  await expect(button(page, new RegExp(title))).toContainText('2 rooms left');
  await expect(button(page, new RegExp(title))).toContainText('Rp 1.250.000');
});

test('check 8: a wallet order that arrives live and is rejected goes back to the wallet', async ({
  page,
  open,
  given,
}) => {
  const sale = await given.offering();
  await open('/partner', sale.partner);
  await expect(page.getByText('No orders are waiting')).toBeVisible();
  const { pilgrim, order } = await given.paidOrder({ ...sale, by: 'wallet', toppedUpIdr: 5_000_000 });

  await expect(page.getByText(/4[78] h left/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('The flight is full');
  await confirm(page, 'Reject order');
  await expect(page.getByText('No orders are waiting')).toBeVisible();
  expect((await pilgrim.getOrder({ id: order.id })).status).toBe('refunded');

  await open('/wallet', pilgrim);
  await expect(page.getByRole('heading', { name: 'Rp 5.000.000' })).toBeVisible();
  await expect(button(page, /^Refund\b.*Rp 1\.000\.000/)).toBeVisible();
});

test('an agency applies, is approved on its second try and brings a departure home from a desk', async ({
  page,
  stack,
  given,
}) => {
  const [applicant, admin] = await Promise.all([given.pilgrim(), given.admin()]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  await button(page, 'Become a partner').click();
  await button(page, 'Sign in to apply').click();
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await field(page, 'E-mail address').fill(applicant.email);
  await button(page, 'Send code').click();
  await expect.poll(() => stack.inbox.latestCode(applicant.email)).toBeDefined();
  await field(page, 'Sign-in code').fill(stack.inbox.latestCode(applicant.email)!);

  await field(page, 'Company name').fill('Cahaya Zaitun');
  await field(page, 'Licence number').fill('U.1/2019');
  await page.getByRole('radio', { name: 'Package', exact: true }).click();
  await button(page, 'Send application').click();
  await expect(button(page, 'Withdraw application')).toBeVisible();
  const { id: partnerId } = await applicant.getPartnerApplication();
  await admin.refusePartner({ id: partnerId, note: 'The licence has expired' });
  await expect(page.getByText('The licence has expired')).toBeVisible();
  await field(page, 'Licence number').fill('U.7/2026');
  await button(page, 'Apply again').click();
  await expect(button(page, 'Withdraw application')).toBeVisible();
  await admin.approvePartner({ id: partnerId });

  await button(page, 'New offering').click();
  await field(page, 'Name').fill('Umrah Syawal');
  await field(page, 'Price per person').fill('31,900,000');
  for (const name of ['Photo', 'Vaccination']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Rp 31.900.000');
  await button(page, 'Publish').click();
  await button(page, 'Add dates').click();
  await field(page, 'First day').fill(given.inDays(5));
  await field(page, 'Last day').fill(given.inDays(13));
  await field(page, 'Quota').fill('45');
  await button(page, 'Increase Repeat weekly').click();
  await confirm(page, 'Add dates');
  await expect(button(page, /45 available/)).toHaveCount(2);
  await button(page, /45 available/)
    .first()
    .click();

  const [listed] = (await applicant.listOwnOfferings({})).items;
  const sale = { partner: { ...applicant, partnerId }, offering: await applicant.getOwnOffering({ id: listed!.id }) };
  async function joins(name: string, passportNo: string) {
    const pilgrim = await given.pilgrim({ name });
    await given.document(pilgrim, 'passport', { passportNo });
    return given.paidOrder({ ...sale, pilgrim });
  }
  const [stays, leaves] = await Promise.all([joins('Ratna Dewi', '00123456'), joins('Budi Hartono', 'X7654321')]);

  await button(page, 'Accept 2 orders').click();
  await leaves.pilgrim.cancelOrder({ id: leaves.order.id });
  await confirm(page, 'Accept 2 orders');
  await expect(page.getByRole('dialog', { name: '1 order could not be moved' })).toContainText(leaves.order.code);
  await confirm(page, 'Got it');

  await expect(page.getByText('Passport 00123456')).toBeVisible();
  await expectAccessible(page);
  const downloading = page.waitForEvent('download');
  await button(page, 'Download .xlsx').click();
  expect(await sheetsOf(await (await downloading).path())).toMatchObject([[{ Name: 'Ratna Dewi' }]]);
  await button(page, 'Announce').click();
  await field(page, 'Announcement').fill('We meet at Terminal 3');
  await confirm(page, 'Send announcement');
  await expect(page.getByText(/· Sent to 1 person/)).toBeVisible();

  await stack.advanceClock(13 * DAY_MINUTES);
  await page.reload();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('00123456');
  for (const step of ['Start 1 order', 'Complete 1 order']) {
    await button(page, step).click();
    await confirm(page, step);
  }
  await expect(page.getByText('Nobody on the manifest')).toBeVisible();
  expect((await stays.pilgrim.getOrder({ id: stays.order.id })).status).toBe('completed');
});
