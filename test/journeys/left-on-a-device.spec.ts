import { openAccount } from '../../dev/accounts';
import { keptOn } from '../support/device';
import { checkoutOf } from '../support/given';
import { expect, expectAccessible, test } from './support';
import { press } from './support/controls';

test('a device that is signed out from Profile on another one keeps no lost card, scan or order', async ({
  page,
  stack,
  given,
  open,
  openOnAnotherDevice,
}) => {
  const { pilgrim, order } = await given.confirmedOrder();
  const { fileKey } = await given.document(pilgrim);
  const lostPhone = await openOnAnotherDevice('/orders', await openAccount(stack, pilgrim.email));
  const traces = ['Siti Rahmawati', 'lost-cards', order.id, fileKey];
  for (const trace of traces) await expect.poll(() => keptOn(lostPhone.context())).toContain(trace);

  await open('/profile', pilgrim);
  await expect(page.getByText('This device')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Sign out (?!everywhere)./);
  await press(page, 'Sign it out');

  await expect(lostPhone.getByText('This device was signed out')).toBeVisible();
  for (const trace of traces) await expect.poll(() => keptOn(lostPhone.context())).not.toContain(trace);
});

test('once a link has ended, her order no longer opens on his device offline, and his receipt stays', async ({
  page,
  context,
  given,
  open,
}) => {
  const [mother, { offering }] = [await given.pilgrim({ name: 'Sumarni Karto' }), await given.offering()];
  const { member: son, link } = await given.member(mother, { canBook: true });
  const { id, code } = await given.pay(
    son,
    await son.placeOrder(checkoutOf(offering, mother, { pilgrimId: mother.id, notes: 'Insulin twice a day' })),
  );
  await open(`/orders/${id}`, son);
  await expect.poll(() => keptOn(context)).toContain('Insulin');

  // His app is closed when she ends the link.
  await page.goto('about:blank');
  await mother.revokeFamilyLink({ id: link.id });
  await page.goto('/family');
  await expect(page.getByRole('button', { name: new RegExp(code) })).toBeVisible();
  await expect.poll(() => keptOn(context)).not.toMatch(/Insulin|Sumarni/);
  await expectAccessible(page);
});
