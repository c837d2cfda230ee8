import { expect, expectAccessible, test } from './support';

test('a guest weighs up a package, and after signing in books the date they chose', async ({ given, open, stack }) => {
  const [partner, pilgrim] = await Promise.all([given.partner({ companyName: 'Bukit Safa Tour' }), given.pilgrim()]);
  const { offering } = await given.offering({
    partner,
    priceIdr: 19_000_000,
    photos: [await given.file(partner), await given.file(partner)],
    facts: { airline: 'Saudia', stays: [{ city: 'makkah', hotelName: 'Rawabi Ajyad' }, { city: 'madinah' }] },
    slots: [30, 4].map((quota, n) => ({
      quota,
      startDate: given.inDays(60 + 30 * n),
      endDate: given.inDays(68 + 30 * n),
    })),
  });

  const page = await open(`/offerings/${offering.id}`);
  await expect(page.getByText('seldom costs less than Rp 23.000.000')).toBeVisible();
  await expect(page.getByRole('group', { name: '5 Pasti' })).toContainText(
    /U\.001\/2026, checked on.*Saudia.*Contents not stated.*Makkah: Rawabi Ajyad\s+Madinah: Not stated.*VisaNot stated/,
  );
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Enlarge photo 2 of 2' }).click();
  await expect(page.getByRole('dialog').getByRole('img', { name: /photo 2$/ })).toBeInViewport();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: '4 seats left' }).click();
  await page.getByRole('button', { name: /Bukit Safa Tour Licence checked/ }).click();
  await expect(page.getByText('Completed orders')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(pilgrim.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => stack.inbox.latestCode(pilgrim.email)).toBeDefined();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(stack.inbox.latestCode(pilgrim.email)!);
  await expect(page).toHaveURL(`/checkout?offeringId=${offering.id}&slotId=${offering.slots[1]!.id}`);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: '4 seats left' })).toBeChecked();
});

test('saved hotels follow the account, and compare with their differences marked', async ({
  given,
  open,
  openOnAnotherDevice,
}) => {
  const [partner, pilgrim] = await Promise.all([given.partner({ category: 'hotel' }), given.pilgrim()]);
  const hotel = async (title: string, stars: number, lat: number) =>
    (await given.offering({ partner, title, lat, lng: 39.8262, facts: { stars, meals: 'breakfast' } })).offering;
  const [near, far] = [await hotel('Menara Safa', 5, 21.4198), await hotel('Wisma Misfalah', 3, 21.4117)];
  await pilgrim.saveOffering({ id: far.id });

  const phone = await open(`/offerings/${near.id}`, pilgrim);
  await expect(phone.getByText('300 m from Masjid al-Haram')).toBeVisible();
  await expect(phone.getByText('The mosque lies to the north,')).toBeVisible();
  await phone.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(phone.getByText('Saved to your list')).toBeVisible();

  const page = await openOnAnotherDevice('/saved', pilgrim);
  for (const { title } of [near, far]) await page.getByRole('group', { name: title }).getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Compare 2 offerings' }).click();
  const row = (name: string) => page.getByRole('group', { name, exact: true });
  await expect(row('To the mosque')).toContainText(/Differs300\sm1\.2\skm/);
  await expect(row('Meals')).toHaveText('MealsBreakfastBreakfast');
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Show only the differences' }).click();
  await expect(row('Meals')).toBeHidden();
  await expect(row('Class')).toBeVisible();

  await page.goBack();
  await row(far.title).getByRole('button', { name: 'Remove from saved' }).click();
  await expect(row(far.title)).toBeHidden();
  expect((await pilgrim.listSavedOfferings()).items).toMatchObject([{ id: near.id }]);
});
