import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from './support';

test('check 1: a new account sees the categories, no order cards and an empty Orders list', async ({ page, stack }) => {
  const email = `${randomUUID()}@example.test`;

  await page.goto('/');
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect.poll(() => stack.inbox.latestCode(email)).toBeDefined();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(stack.inbox.latestCode(email)!);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Dewi Lestari');
  await expect(page.getByRole('radio', { name: 'Pilgrim' })).toBeChecked();
  await page.getByRole('button', { name: 'Continue' }).click();

  // The greeting stands where order cards would.
  await expect(page.getByText('Assalamu’alaikum, Dewi')).toBeVisible();
  for (const name of ['Package', 'Visa', 'Hotel', 'Transport', 'Guide', 'Extras']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('No active orders')).toBeVisible();
  await expectAccessible(page);
});

test('signing in goes on by itself when each step loses its reply', async ({ page, stack }) => {
  for (const step of ['**/otp/request', '**/otp/verify'])
    await page.route(step, (route) => route.fetch().then(() => route.abort('internetdisconnected')), { times: 1 });
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('0812-7700-0001');
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: 'Sign-in code' });
  await code.waitFor();
  await code.fill(stack.inbox.latestCode('+6281277000001')!);
  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeVisible();
});
