import type { Page } from '@playwright/test';
import { addDays, monthOf, monthsLater } from '@sesafar/rules';
import { choose, field, fillIn, press } from './support/controls';
import { expect, expectAccessible, test } from './support';

const turnOn = (page: Page, name: RegExp) => page.getByRole('switch', { name }).click();
const inDialog = (page: Page) => page.getByRole('dialog').or(page.getByRole('alertdialog')).last();

async function keepDraftAsFirstReleaseDid(page: Page) {
  const key = await page.waitForFunction(() =>
    Object.keys(localStorage).find((name) => name.includes('offering-drafts') && localStorage[name].includes('Safa')),
  );
  await page.evaluate((name) => {
    const { daily, depositIdr, balanceDueDays, laterDocs, docsDueDays, cancelFees, roomExtras, ...older } = JSON.parse(
      localStorage[name!],
    ).state.drafts.new;
    localStorage[name!] = JSON.stringify({ state: { drafts: { new: older } }, version: 1 });
  }, key);
}

test('an edit left on a phone adds rooms and terms, keeps what a desk saved meanwhile, and shows a conflict', async ({
  given,
  open,
}) => {
  const {
    partner,
    offering: { id },
  } = await given.offering({
    priceIdr: 32_000_000,
    requiredDocs: ['passport'],
    facts: { stays: [{ city: 'makkah' }] },
  });
  const page = await open(`/partner/offerings/${id}`, partner);
  await fillIn(page, { Name: 'Umrah Rajab', 'Extra for double': '5.000.000', Airline: 'Saudia' });
  await press(page, 'Add its address');
  await fillIn(page, { Position: 'https://maps.example/@21.4189,39.8256,17z' });
  for (const term of [/Accept a deposit/, /Let documents follow/, /Set cancellation fees/]) await turnOn(page, term);
  await press(page, 'Remove Fee 1');
  await expect(page.getByRole('region', { name: 'What pilgrims are told' })).toContainText(
    /Deposit Rp.5\.000\.000.*Passport.*50%/,
  );
  await expectAccessible(page);

  const photos = [await given.file(partner)];
  await partner.updateOffering({
    id,
    title: 'Umrah Syaban',
    priceIdr: 33_000_000,
    photos,
    facts: { days: 9, stays: [{ city: 'makkah' }] },
  });
  await page.reload();
  await expect(field(page, 'Price per person')).toHaveValue('33.000.000');
  await press(page, 'Save changes');
  await expect(inDialog(page).getByRole('radio')).toHaveText([/Umrah Rajab/, /Umrah Syaban/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: /The saved version/ }).click();
  await press(page, 'Use these');
  await press(page, 'Save changes');
  await expect(page.getByText('Offering saved')).toBeVisible();
  expect(await partner.getOwnOffering({ id })).toMatchObject({
    title: 'Umrah Syaban',
    priceIdr: 33_000_000,
    photos,
    facts: { days: 9, airline: 'Saudia', stays: [{ lat: 21.4189, lng: 39.8256 }] },
    roomUpgrades: [{ room: 'double', extraIdr: 5_000_000 }],
    depositIdr: 5_000_000,
    requiredDocs: [],
    laterDocs: ['passport'],
    cancelFees: [
      { daysBefore: 21, percent: 50 },
      { daysBefore: 7, percent: 90 },
    ],
  });
});

test('a hotel is sold by the night: its season gets dearer days, refuses last year, and is deleted', async ({
  given,
  open,
}) => {
  const partner = await given.partner({ category: 'hotel' });
  const first = `${monthsLater(monthOf(given.inDays(0)), 2)}-01`;
  const page = await open('/partner/offerings/new', partner);
  await fillIn(page, { Name: 'Hotel Safa' });
  await keepDraftAsFirstReleaseDid(page);
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Hotel Safa');
  await choose(page, 'By the night');
  await fillIn(page, { 'Price per room, for one night': '1.600.000' });
  await press(page, 'Publish');
  await expect(page.getByText('Published, but not in the catalog yet. Add a date with a quota.')).toBeVisible();

  await press(page, 'Add dates');
  await fillIn(page, { 'First day': first, 'Last day': addDays(first, 40), 'Quota each day': '8' });
  await press(inDialog(page), 'Add dates');
  await press(page, /8 each day/);
  for (const date of [12, 13]) await press(page, new RegExp(`day ${date} .*0 of 8 booked`));
  await press(page, /^Change 12/);
  await fillIn(page, { 'Quota each day': '3', 'Extra on the price': '400.000' });
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /2\.000\.000, 0 of 3 booked/ })).toHaveCount(2);
  await expectAccessible(page);
  const stay = { partnerId: partner.partnerId, checkIn: addDays(first, 9), checkOut: addDays(first, 12) };
  expect((await partner.listOfferings(stay)).items).toMatchObject([{ priceIdr: 5_200_000, nextSlot: { mostLeft: 3 } }]);

  await press(page, 'Change quota or price');
  await fillIn(page, { 'First day': addDays(first, -365) });
  await press(page, 'Save');
  await expect(page.getByText('This day has passed. Check the year.')).toBeVisible();
  await fillIn(page, { 'First day': first });
  await press(page, 'Save');
  await press(page, 'Delete');
  await press(page, 'Delete dates');
  await expect(page.getByText('only while it has an open date')).toBeVisible();
  expect((await partner.listOfferings(stay)).total).toBe(0);
});
