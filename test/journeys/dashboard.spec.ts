import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support';

test('check 9: the wallet is hidden until an admin enables it, and then takes a top-up', async ({ open, given }) => {
  const pilgrim = await given.pilgrim();
  const page = await open('/dashboard', pilgrim);
  await expect(page.getByText('No upcoming trip')).toBeVisible();
  await page.getByRole('button', { name: 'Menu' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeAttached();
  await expect(page.getByText(/wallet/i)).toHaveCount(0);
  await page.getByRole('button', { name: 'Close' }).click();

  await (await given.admin()).updateUser({ id: pilgrim.id, walletEnabled: true });
  await page.getByRole('button', { name: 'Wallet, Rp 0' }).click();
  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1.250.000');
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await page.getByRole('button', { name: 'Pay Rp 1.250.000' }).click();
  await expect(page.getByText('Rp 1.250.000 was added to your wallet.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Rp 1.250.000' })).toBeVisible();
  await expect(page.getByText('+ Rp 1.250.000')).toBeVisible();
  await expectAccessible(page);
});

test('check 10: a family member sees the pilgrim’s orders, with no Pay or Cancel', async ({ open, given }) => {
  const { pilgrim, order } = await given.order({ facts: { itinerary: [{ title: 'Fly to Madinah' }] } });
  const member = await given.pilgrim({ name: 'Ahmad Fauzi' });
  const link = await pilgrim.inviteFamily({ target: member.email });
  const page = await open('/', member);
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Siti Rahmawati’s order')).toBeVisible();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('button', { name: 'Family, 1 linked' }).click();

  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect(page.getByText('Fly to Madinah', { exact: true })).toBeVisible();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain('SUMMARY:Fly to Madinah');
  await page.getByRole('button', { name: 'Back' }).click();

  const payOrCancel = page.getByRole('button', { name: /^(Pay|Cancel|Ask to cancel)/ });
  const card = page.getByRole('button', { name: /Siti Rahmawati’s order/ });
  await page.getByRole('button', { name: 'Orders' }).click();
  await expect(card).toContainText('Awaiting payment');
  await expect(payOrCancel).toHaveCount(0);
  await card.click();
  await expect(page.getByRole('heading', { name: 'Awaiting payment' })).toBeVisible();
  await expect(payOrCancel).toHaveCount(0);

  await given.pay(pilgrim, order);
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await expect(payOrCancel).toHaveCount(0);
  await pilgrim.revokeFamilyLink({ id: link.id });
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeHidden();
});

for (const timezoneId of ['Asia/Jakarta', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a one-word name and a birth date are kept and shown exactly so', async ({ open, given }) => {
      const pilgrim = await given.pilgrim();
      const page = await open('/profile', pilgrim);
      await page.getByRole('button', { name: 'Edit details' }).click();
      await page.getByRole('textbox', { name: 'Full name' }).fill('Sumarni');
      await page.getByLabel('Date of birth').fill('1958-08-17');
      await page.getByRole('button', { name: 'Save', exact: true }).click();
      await expect(page.getByRole('heading', { name: 'Sumarni' })).toBeVisible();
      await expect(page.getByRole('main').getByText('17 Aug 1958')).toBeVisible();
      expect(await pilgrim.getMe()).toMatchObject({ name: 'Sumarni', birthDate: '1958-08-17' });
    });
  });
}

test('a pilgrim adds a phone, downloads their data and deletes the account', async ({ open, given, stack }) => {
  const pilgrim = await given.pilgrim();
  const page = await open('/profile', pilgrim);
  await page.getByRole('button', { name: 'Add a phone number' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('0812-0000-0090');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => stack.inbox.latestCode('+6281200000090')).toBeDefined();
  await page.getByRole('textbox', { name: 'Code' }).fill(stack.inbox.latestCode('+6281200000090')!);
  await expect(page.getByRole('button', { name: 'Change phone number' })).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(JSON.parse(await readFile(await (await downloading).path(), 'utf8'))).toMatchObject({
    users: [{ phone: '+6281200000090' }],
  });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(pilgrim.id);
  await expect(pilgrim.getMe()).rejects.toMatchObject({ code: 'unauthorized' });
});
