import type { Page } from '@playwright/test';
import type { Offering } from '@sesafar/contract';
import { addMonths } from '@sesafar/rules';
import { keptOn } from '../support/device';
import { picture } from '../support/given';
import { expect, expectAccessible, test } from './support';
import { fillIn, press } from './support/controls';

const checkoutOf = ({ id, slots }: Offering) => `/checkout?offeringId=${id}&slotId=${slots[0]!.id}`;
const confirm = (page: Page) => page.getByRole('button', { name: 'Confirm and pay' });
const blocker = (page: Page, hasText: string | RegExp) => page.getByRole('main').getByRole('alert').filter({ hasText });

test('check 3: checkout is blocked with "Passport required" until one is uploaded', async ({ page, open, given }) => {
  const { offering } = await given.offering({ requiredDocs: ['passport'] });
  await open(`/offerings/${offering.id}`, await given.pilgrim());
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await expect(blocker(page, 'Passport required')).toBeVisible();
  await expect(confirm(page)).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Notes for the partner' }).fill('A wheelchair, please');
  await page.getByRole('button', { name: 'Upload: Passport' }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await chooser.setFiles({ name: 'paspor.png', mimeType: 'image/png', buffer: await picture() });
  await page.getByRole('textbox', { name: 'Passport number' }).fill('X1234567');
  await page.getByLabel('Expiry date').fill(given.inDays(3000));
  await page.getByRole('button', { name: 'Upload', exact: true }).click();

  await expect(confirm(page)).toBeEnabled();
  await expect(page.getByRole('textbox', { name: 'Notes for the partner' })).toHaveValue('A wheelchair, please');
  await confirm(page).click();
  await expect(blocker(page, 'Tick this box to continue')).toBeInViewport({ ratio: 1 });
});

test('check 4: a passport that expires 3 months after the slot blocks checkout', async ({ page, open, given }) => {
  const { offering, slot } = await given.offering({ requiredDocs: ['passport'] });
  const pilgrim = await given.pilgrim();
  await given.document(pilgrim, 'passport', { expiryDate: addMonths(slot.endDate, 3) });
  const [year, , day] = addMonths(slot.endDate, 6).split('-').map(Number);

  await open(checkoutOf(offering), pilgrim);
  await expect(
    blocker(page, new RegExp(`passport must be valid until ${day} \\w+ ${year}, 6 months after`)),
  ).toBeVisible();
  await expect(confirm(page)).toBeDisabled();
});

test('check 5: 2 × Rp 1.000.000 through the gateway is paid, with 2 timeline entries', async ({
  page,
  open,
  given,
}) => {
  const { offering, partner } = await given.offering();
  const pilgrim = await given.pilgrim();
  await open(checkoutOf(offering), pilgrim);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Sumarni');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('2 × Rp 1.000.000')).toBeVisible();
  await confirm(page).click();

  await page.getByRole('button', { name: 'Pay Rp 2.000.000' }).click();
  await expect(page.getByRole('heading', { name: 'Alhamdulillah, payment received' })).toBeVisible();
  await page.getByRole('button', { name: 'Track this order' }).click();
  const timeline = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
  await expect(timeline).toHaveText([/Awaiting payment/, /Paid.*Rp 2\.000\.000/]);
  const { items } = await pilgrim.listOrders();
  expect(items).toMatchObject([{ status: 'paid', totalIdr: 2_000_000 }]);

  await partner.acceptOrder({ id: items[0]!.id, note: 'Manasik class is on Saturday.' });
  await expect(timeline.nth(2)).toHaveText(/Confirmed.*Manasik class is on Saturday/);
  await expectAccessible(page);
});

test('check 6: a slot with quota 2 and booked 2 shows "Full", and no order is made', async ({ page, open, given }) => {
  const slots = [60, 90].map((days) => ({ startDate: given.inDays(days), endDate: given.inDays(days + 3), quota: 2 }));
  const sale = await given.offering({ category: 'hotel', slots });
  const second = await given.pilgrim();
  await open(checkoutOf(sale.offering), second);
  // The first pilgrim takes both rooms just as the second confirms.
  await page.route(
    '**/orders',
    async (route) => {
      await given.order({ ...sale, checkout: { quantity: 2 } });
      await route.continue();
    },
    { times: 1 },
  );
  await confirm(page).click();

  await expect(blocker(page, 'Full')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Full' })).toBeDisabled();
  await expect(confirm(page)).toBeDisabled();
  expect((await second.listOrders()).items).toEqual([]);

  await page.getByRole('radio', { name: '2 rooms left' }).click();
  await expect(confirm(page)).toBeEnabled();
});

test('a top-up covers the shortfall and comes back to the checkout as it was', async ({ page, open, given }) => {
  const pilgrim = await given.pilgrim({ toppedUpIdr: 400_000 });
  await open(checkoutOf((await given.offering()).offering), pilgrim);
  await page.getByRole('textbox', { name: 'Notes for the partner' }).fill('Near the lift');
  await expect(page.getByText('Rp 600.000 short')).toBeVisible();
  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await page.getByRole('button', { name: 'Pay Rp 600.000' }).click();

  await expect(page.getByRole('radio', { name: 'Wallet · Rp 1.000.000' })).toBeChecked();
  await confirm(page).click();
  await expect(page.getByRole('heading', { name: 'Alhamdulillah, payment received' })).toBeVisible();
  expect((await pilgrim.listOrders()).items).toMatchObject([{ paymentMethod: 'wallet', notes: 'Near the lift' }]);
});

test('an airport pickup takes a seat for each traveller and the flight, whatever another day comes to cost', async ({
  page,
  open,
  openOnAnotherDevice,
  given,
}) => {
  const { offering, slot, partner } = await given.offering({
    category: 'transport',
    daily: true,
    priceIdr: 150_000,
    requiredDocs: ['passport'],
    facts: { airportPickup: true },
  });
  const mother = await given.pilgrim({ toppedUpIdr: 300_000 });
  const { member: daughter } = await given.member(mother, { name: 'Zahra Aulia' });
  await given.document(mother);
  await open(`${checkoutOf(offering)}&startDate=${slot.startDate}&endDate=${slot.startDate}`, mother);
  for (const name of ['Siti Rahmawati', 'Zahra Aulia', 'I agree']) await page.getByRole('checkbox', { name }).check();
  await expect(page.getByText('2 seats × Rp 150.000')).toBeVisible();
  await expect(blocker(page, 'Documents not ready')).toBeVisible();
  await given.document(daughter);

  await page.getByRole('radio', { name: /^Wallet/ }).click();
  await confirm(page).click();
  await expect(blocker(page, 'Fill this in')).toHaveCount(4);
  await fillIn(page, {
    'Where to meet': 'Terminal 1',
    Time: '14.30',
    'Flight number': 'ga 980',
    'Phone on the day': '0812-3456-7890',
  });
  await expectAccessible(page);
  await page.route(
    '**/orders',
    async (route) => {
      await partner.setSeasonDays({ id: slot.id, from: slot.endDate, to: slot.endDate, extraIdr: 50_000 });
      await route.continue();
    },
    { times: 1 },
  );
  await confirm(page).click();
  await press(page, 'Track this order');
  await expect(page.getByRole('main')).toContainText(/Terminal 1.*14:30 local time.*GA980/);

  const { id, ...order } = (await mother.listOrders()).items[0]!;
  expect(order).toMatchObject({ quantity: 2, totalIdr: 300_000, meeting: { phone: '+6281234567890' } });
  await partner.acceptOrder({ id });
  const herPhone = await openOnAnotherDevice('/', daughter);
  await expect.poll(() => keptOn(herPhone.context())).toContain(`order-${id}-voucher`);
});
