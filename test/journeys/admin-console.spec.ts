import type { Page } from '@playwright/test';
import { bankAccount, refundToTransfer } from '../support/admin-cases';
import { sheetsOf } from '../support/spreadsheets';
import { expect, expectAccessible, test } from './support';

const DESK = { width: 1280, height: 800 };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function openSection(office: Page, name: string): Promise<void> {
  await office.setViewportSize(DESK);
  await office.getByRole('navigation', { name: 'Admin Console' }).getByRole('button', { name }).click();
  await expect(office.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** An open item's detail may repeat the name. */
function openRow(office: Page, name: string): Promise<void> {
  return office.getByRole('button', { name }).first().click();
}

async function find(office: Page, typed: string, shown = typed): Promise<void> {
  const searched = office.waitForResponse(
    (response) => response.request().headers()['x-search'] === encodeURIComponent(typed),
  );
  await office.getByRole('searchbox').fill(typed);
  await searched;
  await openRow(office, shown);
}

async function decide(page: Page, action: string, reason?: string): Promise<void> {
  await button(page, action).click();
  const dialog = page.getByRole('dialog');
  if (reason) await dialog.getByRole('textbox').fill(reason);
  await dialog.getByRole('button', { name: action, exact: true }).click();
  await expect(dialog).toBeHidden();
}

test('documents are decided from the keyboard, and a replaced one is not approved unseen', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const pilgrim = await given.pilgrim({ name: 'Sumarni Karto' });
  const first = await given.document(pilgrim);
  const [phone, office] = await Promise.all([
    open('/documents', pilgrim),
    openOnAnotherDevice(`/admin/verification?id=${first.id}`, await given.admin()),
  ]);
  await expect(office.getByRole('img', { name: 'Passport of Sumarni Karto' })).toBeVisible();
  await expectAccessible(office);
  await office.setViewportSize(DESK);
  await expect(office.getByRole('navigation', { name: 'Admin Console' })).toBeVisible();
  const scan = office.getByRole('img', { name: 'Passport of Sumarni Karto' });
  expect(
    await scan.evaluate(async () => (await fetch(document.querySelector<HTMLImageElement>('img[src^=blob]')!.src)).ok),
  ).toBe(true);

  const [passport, photo] = [await given.document(pilgrim), await given.document(pilgrim, 'photo')];
  await expect(office.getByText('This document has left the queue')).toBeVisible();

  for (const [{ id }, keys, outcome] of [
    [passport, '1r', 'rejected'],
    [photo, 'v', 'verified'],
  ] as const) {
    await office.goto(`/admin/verification?id=${id}`);
    await expect(button(office, 'Verify and next')).toBeEnabled();
    await office.keyboard.type(keys);
    await expect(office.getByText(`of Sumarni Karto ${outcome}`)).toBeVisible();
  }
  await expect(phone.getByText('The picture is blurred')).toBeVisible();
  await expect(phone.getByText('Verified', { exact: true })).toBeVisible();
});

test('check 9: the wallet appears once an admin enables it, and the audit trail says who did', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const [pilgrim, admin] = [await given.pilgrim({ name: 'Taufik Hidayat', toppedUpIdr: 750_000 }), await given.admin()];
  await admin.updateUser({ id: pilgrim.id, walletEnabled: false });
  const [phone, office] = await Promise.all([
    open('/dashboard', { session: { ...pilgrim.session, user: await pilgrim.getMe() } }),
    openOnAnotherDevice('/admin', admin),
  ]);
  await expect(button(phone, /^Documents/)).toBeVisible();
  await expect(button(phone, /^Wallet/)).toBeHidden();

  await openSection(office, 'Wallet Control');
  await find(office, pilgrim.email);
  await button(office, 'Pay out').click();
  const payout = { Amount: '250.000', Bank: 'BSI', 'Account number': '700 123 4567', 'Transfer reference': 'TRX-81' };
  for (const [name, typed] of Object.entries(payout))
    await office.getByRole('textbox', { name, exact: true }).fill(typed);
  await button(office, 'Record the payout').click();
  await office.getByRole('switch', { name: 'Wallet enabled' }).click();

  await button(phone, /^Wallet.*Rp 500\.000/).click();
  await expect(phone.getByText('TRX-81')).toBeVisible();

  await openSection(office, 'Audit Trail');
  await expect(button(office, /^Enabled a wallet.*Taufik Hidayat.*by Nadia Putri/)).toBeVisible();
  await expectAccessible(office);

  await openSection(office, 'People');
  await find(office, pilgrim.email);
  await decide(office, 'Suspend', 'Stolen phone');
  await expect(phone.getByText(/account is suspended/)).toBeVisible();
  await expect(button(phone, /salam@sesafar\.test/)).toBeVisible();
});

test('a request to cancel gets its refund, and a refund by hand is recorded', async ({
  stack,
  given,
  open,
  openOnAnotherDevice,
}) => {
  const pilgrim = await given.pilgrim({ name: 'Hendra Gunawan', toppedUpIdr: 1_000_000 });
  const { order } = await given.confirmedOrder({
    pilgrim,
    by: 'wallet',
    policyNote: 'Half back until a month before.',
  });
  await pilgrim.requestCancellation({ id: order.id, reason: 'My wife is ill' });
  const { refund } = await refundToTransfer(stack, given, pilgrim);
  const [phone, office] = await Promise.all([
    open('/refunds', pilgrim),
    openOnAnotherDevice('/admin', await given.admin()),
  ]);
  await office.setViewportSize(DESK);

  await button(office, /^Cancellation requests/).click();
  await openRow(office, order.code);
  await button(office, 'Cancel order').click();
  await expect(office.getByRole('dialog').getByText('Half back until a month before.')).toBeVisible();
  await office.getByRole('radio', { name: '50%' }).click();
  await office.getByRole('dialog').getByRole('textbox').last().fill('By the policy');
  await office.getByRole('dialog').getByRole('button', { name: 'Yes, cancel' }).click();
  await expect(phone.getByRole('main')).toContainText(/Rp 500\.000Refund · [^·]*?\d\d:\d\dSent/);

  await office.getByRole('radio', { name: 'All', exact: true }).click();
  await find(office, pilgrim.email, order.code);
  await button(office, 'Full table').click();
  await button(office, 'Export').click();
  const [download] = await Promise.all([office.waitForEvent('download'), button(office, 'Download').click()]);
  expect((await sheetsOf(await download.path()))[0]).toMatchObject([
    { 'Refunded (Rp)': 500_000 },
    { 'Refunded (Rp)': 1_000_000 },
  ]);

  await openSection(office, 'Refunds');
  await openRow(office, 'Hendra Gunawan');
  await expect(office.getByText(bankAccount.accountNo)).toBeVisible();
  await pilgrim.setRefundAccount({ id: refund.id, ...bankAccount, accountNo: '999888777' });
  await expect(button(office, 'Record the transfer')).toBeDisabled();
  await button(office, 'Show the new account').click();
  await decide(office, 'Record the transfer', 'TRX-82');
  await expect(phone.getByText('Transfer reference TRX-82')).toBeVisible();
});

test('a partner is approved, and learns why an offering was taken down', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const owner = await given.pilgrim();
  const { id: partnerId } = await owner.applyAsPartner({
    companyName: 'Kilat Murah',
    licenseNo: 'U.77/2026',
    category: 'package',
  });
  const partner = { ...owner, partnerId, session: { ...owner.session, user: await owner.getMe() } };
  const [phone, office] = await Promise.all([
    open('/partner', partner),
    openOnAnotherDevice('/admin', await given.admin()),
  ]);

  await openSection(office, 'Partners');
  await find(office, 'Kilat Murah');
  await decide(office, 'Approve');
  await given.offering({ partner, title: 'Umrah for a song' });
  await button(phone, /^My Offerings/).click();
  await button(phone, /Umrah for a song/).click();

  await office.getByRole('tab', { name: 'Offerings' }).click();
  await find(office, 'Umrah for a song');
  await expect(office.getByText(/^Rp .* under the reference price/)).toBeVisible();
  await decide(office, 'Take down', 'No airline sells seats at this price');
  await expect(phone.getByText('No airline sells seats at this price')).toBeVisible();
  await expect(button(phone, 'Publish')).toBeHidden();

  await decide(office, 'Allow again');
  await expect(button(phone, 'Publish')).toBeVisible();
});
