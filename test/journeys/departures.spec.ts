import type { Page } from '@playwright/test';
import { manyPilgrims, sampleRoster } from '../support/rosters';
import { sheetsOf } from '../support/spreadsheets';
import { expect, expectAccessible, test } from './support';
import { choose, chooseScan, fillIn, press } from './support/controls';

async function pickSheet(page: Page, button: string | RegExp, contents: string) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, button);
  await (await choosing).setFiles({ name: 'jemaah.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

test('on a desk, an agency imports its office, sets visas, makes rooms and moves the flight', async ({
  given,
  open,
}) => {
  const { partner, slot, pilgrim, order } = await given.confirmedOrder({ quota: 70 });
  await partner.importRoster({ id: slot.id, file: manyPilgrims(45) });
  const page = await open(`/partner/departures/${slot.id}?tab=rooms`, partner);
  await page.setViewportSize({ width: 1280, height: 800 });
  await press(page, 'Propose rooms');
  await expect(page.getByText('12 rooms · 3 spare beds')).toBeVisible();

  await choose(page, 'Roster');
  await press(page, 'Add or import');
  await pickSheet(page, /^Import a spreadsheet/, '<table>');
  await expect(page.getByText('save it as .xlsx')).toBeVisible();
  await pickSheet(page, 'Another file', sampleRoster.replace('1271016309610002', '1.27102E+15'));
  await expect(page.getByText('Excel kept only 15')).toBeVisible();
  await choose(page, 'Columns (9)');
  await press(page, /^F · NIK/);
  await choose(page, 'Leave out');
  await press(page, 'Add 5 pilgrims');
  await expect(page.getByText('51 of 70')).toBeVisible();

  await press(page, 'Next page');
  await expect(page.getByRole('row')).toHaveText([/Name/, /Zaskia Nur Azizah/]);
  await press(page, 'Name');
  await expect(page.getByRole('row').nth(2)).toContainText('Wagiman');
  await page.getByRole('searchbox').fill('ja’far');
  await page.getByRole('checkbox', { name: 'Choose all' }).click();
  await press(page, 'Set visa state');
  await choose(page, 'Applied');
  await expect(page.getByRole('row')).toHaveText([/Name/, /Ja'far Shodiq.*Applied/]);
  await expectAccessible(page);

  await press(page, 'Download');
  const saving = page.waitForEvent('download');
  await press(page, /^Flight manifest/);
  expect((await sheetsOf(await (await saving).path()))[0]).toHaveLength(51);

  await press(page, 'Move dates');
  await page.getByLabel('First day').fill(given.inDays(62));
  await expect(page.getByText('51 people are affected')).toBeVisible();
  await fillIn(page, { Reason: 'The airline moved the flight' });
  await press(page, 'Move the departure');
  await expect(page.getByText(/^Moved to/)).toBeVisible();
  expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({
    startDate: given.inDays(62),
    endDate: given.inDays(70),
  });
});

test('on phones, a pilgrim gives the details, and gets the visa and the new hotel', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const { partner, pilgrim, order } = await given.confirmedOrder({
    facts: { stays: [{ city: 'makkah', hotelName: 'Menara Ajyad', lat: 21.41, lng: 39.83 }] },
  });
  const tracker = await openOnAnotherDevice(`/orders/${order.id}`, pilgrim);
  await press(tracker, 'Fill in for Siti Rahmawati');
  await fillIn(tracker, { NIK: '3525 0157 0858', 'Place of birth': 'Gresik' });
  await press(tracker, 'Send to the agency');
  await expect(tracker.getByText('Enter the 16 digits of the NIK')).toBeVisible();
  await fillIn(tracker, { NIK: '3525 0157 0858 0001' });
  await press(tracker, 'Send to the agency');
  await expect(tracker.getByText('3 details to give')).toBeVisible();

  const page = await open('/partner/departures', partner);
  await press(page, /Umrah Syawal/);
  await press(page, 'More for this departure');
  await press(page, 'Change hotels');
  await fillIn(page, { 'Hotel name': 'Bustan Misfalah', Reason: 'Overbooked' });
  await press(page, 'Save and tell pilgrims');
  await press(page, /^Siti Rahmawati/);
  await expect(page.getByText('3525015708580001')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Attach the visa');
  await chooseScan(page);
  await press(page.getByRole('dialog').last(), 'Attach the visa');

  await expect(tracker.getByRole('button', { name: 'Open visa Siti Rahmawati' })).toBeVisible();
  expect((await pilgrim.getOrderTerms({ id: order.id })).facts.stays).toEqual([
    { city: 'makkah', hotelName: 'Bustan Misfalah' },
  ]);
});
