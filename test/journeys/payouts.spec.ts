import { openAccount } from '../../dev/accounts';
import { newEmail } from '../support/given';
import { sheetsOf } from '../support/spreadsheets';
import { expect, expectAccessible, test } from './support';
import { choose, fillIn, press } from './support/controls';

const DESK = { width: 1280, height: 800 };

test('an admin pays the account that she saw, and the partner and the books show what lay behind it', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const [partner, admin] = [await given.partner({ companyName: 'Pelita Multazam' }), await given.admin()];
  const [phone, office] = await Promise.all([
    open('/partner/sales', partner),
    openOnAnotherDevice(`/admin/payouts?id=${partner.partnerId}`, admin),
  ]);
  await office.setViewportSize(DESK);
  await press(office, /^Commission 0%.*Usual/);
  await fillIn(office, { 'Commission (%)': '2,5' });
  await press(office, 'Save');
  await expect(office.getByText('Set for this partner')).toBeVisible();
  const { order } = await given.completedOrder({ partner, priceIdr: 32_000_000 });

  await choose(phone, 'Payouts');
  await press(phone, 'Add bank account');
  await fillIn(phone, { Bank: 'BSI', 'Account number': '700 123 4567' });
  await press(phone, 'Save account');
  await expect(office.getByText('The account changed in the last 3 days')).toBeVisible();
  await partner.setBankAccount({ bankName: 'BCA', accountNo: '8850172264', accountName: 'PT Pelita Multazam' });
  await expect(office.getByRole('button', { name: 'Record a payout' })).toBeDisabled();
  await expectAccessible(office);
  await press(office, 'Show the new account');
  await press(office, 'Record a payout');
  await fillIn(office, { 'Transfer reference': 'FT-2701' });
  await press(office, 'Record the payout');

  await press(phone, /^Rp 31\.200\.000.*FT-2701/);
  await expect(phone.getByRole('dialog')).toContainText(
    new RegExp(`8850172264.*${order.code}.*Commission−Rp 800\\.000`),
  );
  await expectAccessible(phone);

  await press(office, 'Finance');
  await expect(office.getByRole('row', { name: /^Payouts to partners/ })).toBeVisible();
  await expectAccessible(office);
  await press(office, 'Download the ledger');
  const [download] = await Promise.all([office.waitForEvent('download'), press(office, 'Download')]);
  expect((await sheetsOf(await download.path()))[1]).toContainEqual(
    expect.objectContaining({ 'Bank reference': 'FT-2701', 'Amount (Rp)': 31_200_000 }),
  );
});

test('a clerk joins, works without seeing the money, and loses the console when the owner removes her', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const [{ partner }, clerk] = [await given.paidOrder(), await given.pilgrim({ name: 'Wulan Sari' })];
  await partner.inviteStaff({ target: clerk.email });
  const [hers, owners] = await Promise.all([
    open('/partner/join', clerk),
    openOnAnotherDevice('/partner/company', partner),
  ]);
  await press(hers, 'Accept');
  await press(hers, 'Open the console');
  await expect(hers.getByRole('heading', { name: 'Waiting for you' })).toBeVisible();
  await expect(hers.getByRole('button', { name: /^Sales/ })).toBeHidden();

  await press(owners, 'Edit');
  await fillIn(owners, { 'Company name': 'Cahaya Zaitun Wisata', 'Office phone': '(021) 555-0142' });
  await press(owners, 'Save');
  await expect(owners.getByText(/^Cahaya Zaitun Wisata, licence/)).toBeVisible();
  await expect(owners.getByRole('dialog')).toBeHidden();
  await expectAccessible(owners);
  await press(owners, 'Remove');
  await press(owners.getByRole('dialog'), 'Remove');
  await expect(hers).toHaveURL(/\/$/);
});

test('a new admin is asked no role, is warned of an expired passport, reopens it, and is told of a clash', async ({
  page,
  stack,
  given,
  open,
}) => {
  const pilgrim = await given.pilgrim({ name: 'Zubaidah Harahap' });
  const { id } = await given.document(pilgrim, 'passport', { expiryDate: '2020-05-17', passportNo: 'B4471902' });
  await page.setViewportSize(DESK);
  await open(`/admin/verification?id=${id}`, await openAccount(stack, newEmail(), { role: 'admin' }));
  await expect(page).toHaveURL(/welcome/);
  await page.getByRole('textbox').fill('Nadia Putri');
  await expect(page.getByRole('radio', { name: /pilgrim|partner/i })).toHaveCount(0);
  await press(page, 'Continue');
  await expect(page.getByText('This document expired on 17 May 2020.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Verify and next' })).toBeEnabled();
  await page.keyboard.type('v');
  await press(page, 'Verify anyway');
  await expect(page.getByText('of Zubaidah Harahap verified')).toBeVisible();

  await choose(page, 'Verified');
  await press(page, /^Zubaidah Harahap Passport/);
  await press(page, 'Reopen');
  await press(page.getByRole('dialog'), 'Reopen');
  await expect(page.getByText('Back in the queue')).toBeVisible();
  await choose(page, 'Waiting');
  const searched = page.waitForResponse((response) => response.request().headers()['x-search'] === 'b4471902');
  await page.getByRole('searchbox').fill('b4471902');
  await searched;
  await expect(page.getByText('B4471902')).toBeVisible();

  await page.route(/\/reject$/, async (route) => {
    await (await given.admin()).rejectDocument({ id, rejectReason: 'Expired' });
    await route.continue();
  });
  await choose(page, 'Blurred');
  await press(page, 'Reject');
  await expect(page.getByText(/Your decision was not saved/)).toBeVisible();
});

test('a new article reaches a Home that is already open', async ({ given, open }) => {
  const page = await open('/', await given.pilgrim());
  await page.waitForLoadState('networkidle');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await (
    await given.admin()
  ).createArticle({
    kind: 'news',
    title: 'Gate 79 has reopened',
    body: 'From today.',
    publishedAt: new Date().toISOString(),
  });
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Gate 79 has reopened')).toBeAttached();
});
