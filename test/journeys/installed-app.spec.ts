import { crashes } from '@sesafar/database';
import { expect, expectAccessible, test } from './support';
import { choose, field, press } from './support/controls';

test('an app that is too old still opens its voucher and reports a crash, and a fresh browser deletes an account', async ({
  page,
  openOnAnotherDevice,
  errors,
  given,
  stack,
}) => {
  const { db, settings } = stack.server.services;
  const { pilgrim, order } = await given.confirmedOrder({ title: 'Umrah Syawal' });
  const old = await openOnAnotherDevice(`/orders/${order.id}`, pilgrim);
  await expect(old.getByRole('button', { name: /Booking voucher.*Saved on this device/ })).toBeVisible();
  await expect.poll(() => old.evaluate(() => JSON.stringify(localStorage))).toContain('getVoucher');
  try {
    settings.updates.oldest = '99.0.0';
    await old.reload();
    await expect(old.getByRole('heading', { name: 'Time to update Sesafar' })).toBeVisible();
    await expectAccessible(old);
    await press(old, /^Umrah Syawal/);
    await expect(old.getByRole('img', { name: `QR code of order ${order.code}` })).toBeVisible();
    await press(old, 'Back');

    errors.expected.push(/Siti/);
    await old.evaluate(() => {
      void Promise.reject(new RangeError('Invalid time value for Siti'));
      setTimeout(() => JSON.parse('Siti'));
    });
    await expect
      .poll(() => db.select().from(crashes).orderBy(crashes.kind))
      .toMatchObject([
        { kind: 'rejection', platform: 'web', name: 'RangeError', message: 'Invalid time value' },
        { kind: 'uncaught', platform: 'web', name: 'SyntaxError', message: 'is not valid JSON' },
      ]);
  } finally {
    settings.updates.oldest = undefined;
  }
  await press(old, 'Reload to update');
  await expect(old.getByRole('button', { name: /Booking voucher/ })).toBeVisible();

  const email = (await (await given.pilgrim()).getMe()).email!;
  await page.goto('/delete-account');
  await expect(page.getByText('salam@sesafar.test')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Sign in to delete');
  await choose(page, 'E-mail');
  await field(page, 'E-mail address').fill(email);
  await press(page, 'Send code');
  await expect.poll(() => stack.inbox.latestCode(email)).toBeDefined();
  await field(page, 'Sign-in code').fill(stack.inbox.latestCode(email)!);
  await press(page, 'Delete my account');
  await page.getByRole('checkbox').click();
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});
