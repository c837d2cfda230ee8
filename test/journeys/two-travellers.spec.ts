import { expect, expectAccessible, test } from './support';
import { chooseScan, fillIn, press } from './support/controls';

test('a daughter who stays at home gets both her parents ready to go', async ({ open, given }) => {
  const { offering, partner } = await given.offering({ requiredDocs: ['passport'], facts: { visaIncluded: true } });
  const [daughter, admin] = [await given.pilgrim(), await given.admin()];
  const page = await open('/documents', daughter);
  const parents = [
    ['Sumarni', 'Mother', 'x 123 4567'],
    ['Slamet Riyadi', 'Father', 'x 765 4321'],
  ] as const;

  for (const [name, kinship, passportNo] of parents) {
    await press(page, 'Add a traveller');
    await page.getByRole('textbox', { name: 'Full name' }).fill(name);
    await page.getByRole('radio', { name: kinship, exact: true }).click();
    await page.getByLabel('Date of birth').fill('1958-08-17');
    await press(page, 'Save');
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();

    await press(page, /^Passport/);
    await chooseScan(page);
    await page.getByRole('textbox', { name: 'Passport number' }).fill(passportNo);
    await page.getByLabel('Expiry date').fill(given.inDays(3000));
    await press(page, 'Upload');
    await expect(page.getByText('In review')).toHaveCount(1);

    // The certificate is chosen where there is no signal.
    await page.context().setOffline(true);
    await press(page, /^Vaccination/);
    await chooseScan(page);
    await press(page, 'Upload when online');
    await expect(page.getByText('Queued', { exact: true })).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByText('In review')).toHaveCount(2);
  }
  await expectAccessible(page);

  await page.goto(`/offerings/${offering.id}`);
  await press(page, /^Book/);
  for (const [name] of parents) await page.getByRole('checkbox', { name }).check();
  await page.getByRole('checkbox', { name: 'Siti Rahmawati' }).uncheck();
  await page.getByRole('checkbox', { name: /agree/i }).check();
  await press(page, 'Confirm and pay');
  await press(page, 'Pay Rp 2.000.000');
  await press(page, 'Back to Home');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  for (const [index, [name]] of parents.entries()) {
    await press(page, `Give ${name}’s details for the ministry`);
    await fillIn(page, {
      NIK: `990101010101000${index}`,
      'Place of birth': 'Klaten',
      'Father’s name': 'Karto',
      'Passport’s place of issue': 'Surakarta',
    });
    await page.getByLabel('Passport’s date of issue').fill(given.inDays(-600));
    await press(page, 'Send to the agency');
  }
  await expect(page.getByRole('button', { name: 'Waiting for Cahaya Zaitun to confirm' })).toBeVisible();

  const order = (await daughter.listOrders()).items[0]!;
  expect(order.travellers.map(({ name }) => name)).toEqual(['Sumarni', 'Slamet Riyadi']);
  const documents = (await daughter.listDocuments()).items;
  expect(documents).toHaveLength(4);
  const certificate = documents.find(
    ({ type, travellerId }) => type === 'vaccination' && travellerId === order.travellerIds[0],
  )!;
  await partner.acceptOrder({ id: order.id });
  await admin.rejectDocument({ id: certificate.id, rejectReason: 'The date is cut off.' });
  await expect(page.getByRole('button', { name: 'Documents, 1 needs you' })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Replace Sumarni’s vaccination certificate');
  await expect(page.getByRole('dialog').getByText('The date is cut off.')).toBeVisible();
  await chooseScan(page);
  await press(page, 'Upload');
  await press(page, 'Alhamdulillah, everything is ready');
  await expect(page.getByRole('progressbar', { name: 'Steps done' })).toHaveAttribute('aria-valuenow', '7');
  await expect(page.getByRole('group', { name: 'Sumarni' })).toContainText('A name of one word');
  await expect(page.getByRole('group', { name: 'Siti Rahmawati' })).toHaveCount(0);
});
