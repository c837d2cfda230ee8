import type { Page } from '@playwright/test';
import { addDays, addMonths } from '@sesafar/rules';
import dayjs from 'dayjs';
import { newEmail } from '../support/given';
import { expect, expectAccessible, test } from './support';
import { choose, field, press } from './support/controls';

const short = (date: string) => dayjs(date).format('D MMM');
const day = (page: Page, date: string) => page.getByRole('button', { name: dayjs(date).format('dddd D MMM YYYY') });

test('a family finds a hotel for its nights, and pays for just those', async ({ given, open }) => {
  const partner = await given.partner({ category: 'hotel', companyName: 'Griya Melati' });
  const on = (date: number) => addDays(addMonths(given.inDays(0).replace(/\d+$/, '01'), 1), date - 1);
  const [pilgrim, { offering, slot }] = await Promise.all([
    given.pilgrim(),
    given.offering({
      partner,
      title: 'Melati Ajyad',
      daily: true,
      priceIdr: 1_600_000,
      slots: [{ startDate: on(1), endDate: on(28), quota: 4 }],
    }),
    given.offering({
      partner,
      title: 'Melati Sepekan',
      priceIdr: 7_000_000,
      slots: [{ startDate: on(13), endDate: on(20), quota: 9 }],
    }),
  ]);
  await partner.setSeasonDays({ id: slot.id, from: on(12), to: on(12), extraIdr: 400_000 });
  await partner.setSeasonDays({ id: slot.id, from: on(19), to: on(20), quota: 0 });

  const page = await open('/', pilgrim);
  const cards = page.getByRole('button', { name: 'Griya Melati' });
  await page.getByRole('searchbox').fill('griya melati');
  await page.keyboard.press('Enter');
  await expect(page.getByText('2 offerings', { exact: true })).toBeVisible();
  await expect(cards.filter({ hasText: 'Sepekan' })).toContainText(
    /Rp 7\.000\.0007 nights, per room\sRp 1\.000\.000 a night/,
  );
  await choose(page, 'Visa');
  await press(page, 'Hotel (2)');

  await press(page, /^Any city/);
  await choose(page, 'Makkah');
  await press(page, 'Next month');
  for (const date of [10, 13]) await day(page, on(date)).click();
  await press(page, 'Show 1 offering');
  await expect(cards).toHaveText([
    /Melati Ajyad.*Rp 5\.200\.0003 nights, per room\sRp 1\.733\.333 a night.*4 rooms left/,
  ]);

  await cards.click();
  await expect(day(page, on(12))).toHaveAccessibleName(/Rp 2\.000\.000, chosen$/);
  await expect(day(page, on(19))).toBeDisabled();
  await expectAccessible(page);
  for (const date of [17, 22]) await day(page, on(date)).click();
  await expect(page.getByRole('alert')).toContainText(`The night of ${short(on(19))} is full`);
  for (const date of [17, 19]) await day(page, on(date)).click();
  await expect(page.getByText('Rp 3.200.000')).toBeVisible();
  await press(page, 'Book');
  await expect(page).toHaveURL(
    `/checkout?offeringId=${offering.id}&slotId=${slot.id}&startDate=${on(17)}&endDate=${on(19)}`,
  );
});

test("a package's date is the pilgrim's to choose, and sets its price, terms and comparison", async ({
  given,
  open,
}) => {
  const partner = await given.partner({ companyName: 'Anggrek Safar' });
  const leaving = (days: number, extraIdr = 0) => ({
    startDate: given.inDays(days),
    endDate: given.inDays(days + 8),
    quota: 45,
    extraIdr,
  });
  const [{ offering }, other] = await Promise.all([
    given.offering({
      partner,
      title: 'Anggrek Reguler',
      priceIdr: 32_000_000,
      roomUpgrades: [{ room: 'double', extraIdr: 5_000_000 }],
      depositIdr: 5_000_000,
      laterDocs: ['passport'],
      cancelFees: [{ daysBefore: 21, percent: 50 }],
      slots: [leaving(50), leaving(60), leaving(90, 6_000_000), leaving(455)],
    }),
    given.offering({ partner, title: 'Anggrek Promo', priceIdr: 19_000_000, slots: [leaving(20), leaving(93)] }),
  ]);

  const page = await open(`/offerings/${other.offering.id}`);
  await press(page, 'Back');
  await page.getByRole('searchbox').fill('anggrek reguler xylofon');
  await expect(page.getByText('Nothing matches all of “anggrek reguler xylofon”')).toBeVisible();
  const card = page.getByRole('button', { name: 'Anggrek Reguler' });
  await expect(card).toContainText('Deposit Rp 5 jt');
  await partner.deleteSlot({ id: offering.slots[0]!.id });
  await card.click();
  await expect(page.getByRole('alert')).toContainText(`${short(given.inDays(50))} is no longer on sale`);
  const dates = page.getByRole('radiogroup', { name: 'Choose a date' });
  await page.getByText('From 21 days before').scrollIntoViewIfNeeded();
  await press(page, 'Book');
  await expect(dates).toBeInViewport();
  await expect(dates.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(dates.getByRole('radio').last()).toContainText(given.inDays(463).slice(0, 4));

  await dates.getByRole('radio', { name: 'Rp 38 jt' }).click();
  await page.getByRole('radio', { name: /^Double.*Rp 43 jt/ }).click();
  const due = dayjs(given.inDays(60)).format('D MMM YYYY');
  await expect(page.getByText(`Pay the rest in any parts, by ${due}.`)).toBeVisible();
  await expect(page.getByText(`Passport: can follow after you book, by ${due}.`)).toBeVisible();
  const fees = page.getByRole('group', { name: 'If you cancel' });
  await expect(fees).toHaveText(`Until ${short(given.inDays(68))}FreeFrom ${short(given.inDays(69))}50%`);
  await expectAccessible(page);

  await press(page, 'Compare');
  await page.getByRole('checkbox', { name: 'Anggrek Promo' }).click();
  await press(page, 'Compare 2 offerings');
  const row = (name: string) => page.getByRole('group', { name, exact: true });
  await expect(row('Price')).toContainText(
    /Rp 43\.000\.000Per person, double roomRp 19\.000\.000.*Under the reference price/,
  );
  await expect(row('Date')).toContainText(
    new RegExp(`${short(given.inDays(98))}.*${short(given.inDays(101))} \\d+Its nearest date`),
  );
  await expect(row('Payment')).toContainText(/Deposit Rp 5\.000\.000 per person.*Paid in full when you book/);
});

test('from a shared link, a guest keeps their place, their heart and their lists through signing in', async ({
  given,
  page,
  stack,
  context,
}) => {
  const [pilgrim, { offering }] = await Promise.all([
    given.pilgrim(),
    given.offering({ category: 'transport', title: 'Bus Kamboja' }),
  ]);
  const heading = page.getByRole('heading', { name: 'Bus Kamboja' });
  async function signIn(email: string) {
    await choose(page, 'E-mail');
    await field(page, 'E-mail address').fill(email);
    await press(page, 'Send code');
    await expect.poll(() => stack.inbox.latestCode(email)).toBeDefined();
    await field(page, 'Sign-in code').fill(stack.inbox.latestCode(email)!);
  }

  await page.goto(`/offerings/${offering.id}`);
  await press(page, 'Book');
  await press(page, 'Look around first');
  await expect(heading).toBeVisible();

  const seller = /Cahaya Zaitun Licence checked/;
  const card = page.getByRole('button', { name: 'Bus Kamboja' });
  await press(page, seller);
  await expect(card).toBeVisible();
  // Answers are saved once a second, and only a test can sign in and out again sooner.
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toMatch(/"listOfferings",\{[^}]*partnerId/);
  await press(page, 'Back');
  await press(page, 'Save');
  await signIn(newEmail());
  await press(page, 'Use another account');
  await signIn(pilgrim.email);
  await expect(page.getByText('Saved to your list')).toBeVisible();
  await expect(page).toHaveURL(`/offerings/${offering.id}`);
  expect((await pilgrim.listSavedOfferings()).items).toMatchObject([{ id: offering.id }]);

  await context.setOffline(true);
  await press(page, seller);
  await expect(card).toBeVisible();
});
