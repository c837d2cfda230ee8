import { expect, expectAccessible, test } from './support';
import { choose, field, press } from './support/controls';

test('an admin takes over a refund that the gateway holds, and its suspended payer names an account', async ({
  page,
  stack,
  given,
  open,
  openOnAnotherDevice,
}) => {
  const [{ pilgrim, order }, admin] = [await given.paidOrder(), await given.admin()];
  await stack.charges.edit(order.payments[0]!.id, (charge) => (charge.stuck = true));
  const { id } = (await pilgrim.cancelOrder({ id: order.id })).refunds[0]!;
  await admin.updateUser({ id: pilgrim.id, status: 'suspended' });

  const office = await openOnAnotherDevice(`/admin/refunds?id=${id}`, admin);
  await press(office, 'Transfer by hand');
  await press(office, 'Stop asking the gateway');
  await expect(office.getByRole('button', { name: 'Enter their account' })).toBeVisible();

  await open('/dashboard', pilgrim);
  await expect(page.getByRole('button', { name: /salam@sesafar\.test/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Add bank account');
  await choose(page, 'BSI');
  await field(page, 'Account number').fill('7123 456 789');
  await press(page, 'Save account');

  await expect(page.getByText('BSI · 7123456789 · Siti Rahmawati')).toBeVisible();
  await expect(office.getByRole('button', { name: 'Record the transfer' })).toBeVisible();
});
