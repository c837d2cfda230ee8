import { expect, expectAccessible, test } from './support';
import { field, press } from './support/controls';

const stayAt = (hotelName: string) => ({
  visaIncluded: true,
  stays: [{ city: 'makkah' as const, hotelName }],
  itinerary: [{ title: 'Tawaf' }],
});

test('a checkout shows what the partner changed under it, and the order then keeps what was accepted', async ({
  page,
  open,
  given,
}) => {
  const { offering, slot, partner } = await given.offering({ policyNote: 'Free cancellation', facts: stayAt('Ajyad') });
  const pilgrim = await given.pilgrim({ toppedUpIdr: 1_000_000 });
  await open(`/checkout?offeringId=${offering.id}&slotId=${slot.id}`, pilgrim);
  await page.getByRole('radio', { name: /Wallet/ }).click();
  await page.waitForLoadState('networkidle');
  await partner.updateSlot({ id: slot.id, startDate: '2099-04-21', endDate: '2099-04-29' });
  await partner.updateOffering({ id: offering.id, policyNote: 'No refunds' });

  await press(page, 'Confirm and pay');
  for (const line of [/^Now: 21.29 Apr 2099/, 'Before: Free cancellation', 'Now: No refunds'])
    await expect(page.getByText(line)).toBeInViewport();
  expect((await pilgrim.listOrders()).items).toEqual([]);
  await expectAccessible(page);
  await press(page, 'Accept the changes');
  await press(page, 'Confirm and pay');
  await expect(page).toHaveURL(/payment/);
  await expect(page.getByText(/^21.29 Apr 2099$/)).toBeVisible();

  await partner.updateOffering({ id: offering.id, facts: stayAt('Aziziyah') });
  await press(page, /^Track/);
  await press(page, /^As booked/);
  await expect(page.getByText('Ajyad', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a renamed traveller stays as booked until the partner accepts the change', async ({
  page,
  open,
  openOnAnotherDevice,
  given,
}) => {
  const pilgrim = await given.pilgrim({ name: 'Siti Maesaroh' });
  await (await given.admin()).verifyDocument({ id: (await given.document(pilgrim)).id });
  const { partner, order } = await given.confirmedOrder({ pilgrim, requiredDocs: ['passport'] });
  const office = await openOnAnotherDevice(`/partner/orders?id=${order.id}`, partner);

  await open('/profile', pilgrim);
  await press(page, /^Edit/);
  await field(page, 'Full name').fill('Joko Susilo');
  await expect(page.getByText(/verified documents will be checked again.*keep the booked details/)).toBeVisible();
  await press(page, 'Save');
  await expect(office.getByText('Now: Joko Susilo')).toBeVisible();
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByText(/keeps the booked details until Cahaya Zaitun accepts/)).toBeVisible();
  await expect(page.getByText(/^Agreed by you/)).toBeVisible();

  await expectAccessible(office);
  await press(office, 'Accept the change');
  await press(office.getByRole('dialog'), 'Accept the change');
  await expect(page.getByText(/keeps the booked details/)).toBeHidden();
  await expect(page.getByText('Joko Susilo', { exact: true }).first()).toBeVisible();
});
