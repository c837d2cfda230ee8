import { startInRiyadh, HOUR_MS, later } from '@sesafar/rules';
import { bookHotel, preparedPilgrim, threeHotels } from '../support/trips';
import { expect, expectAccessible, test } from './support';
import { field, press } from './support/controls';

test.use({
  timezoneId: 'Asia/Jakarta',
  permissions: ['geolocation'],
  geolocation: { latitude: 21.4225, longitude: 39.8262 },
});

test('with the network off from its first day, Home and the lost card are right on each day of a trip', async ({
  page,
  context,
  open,
  given,
}) => {
  const { inDays } = given;
  const { pilgrim } = await given.confirmedOrder({
    facts: threeHotels,
    slots: [{ startDate: inDays(10), endDate: inDays(14), quota: 9 }],
  });
  await given.completedOrder({
    pilgrim,
    category: 'guide',
    title: 'Guide to Uhud',
    slots: [{ startDate: inDays(10), endDate: inDays(10), quota: 9 }],
  });
  await bookHotel(given, pilgrim, ['Menara Multazam', 'makkah', 35, 38]);
  const leader = await given.pilgrim({ name: 'Ahmad Fauzi' });
  const group = await leader.createGroup({ name: 'Al-Ikhlas', phone: '0500000100' });
  await pilgrim.joinGroup({ code: group.joinCode });
  await leader.setMeeting({ id: group.id, place: 'the lobby', date: inDays(12), time: '22.30' });

  const answers: Promise<unknown>[] = [];
  page.on('request', (request) => answers.push(request.response()));
  await open('/', pilgrim);
  const main = page.getByRole('main');
  await expect(main).toContainText(/\d+ days to go/);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/(?=.*tripEndDate)(?=.*the lobby)(?=.*"review\\")/);
  await context.setOffline(true);
  // An answer that was still on its way would set the app's clock back to the server's.
  await Promise.all(answers);

  // At nine in the evening there, the phone's own calendar is already on the next day.
  const setDay = (days: number) => page.clock.setSystemTime(later(startInRiyadh(inDays(days)), 21 * HOUR_MS));
  const days = [
    ['Madinah', 'Qasr Raudhah'],
    ['Makkah', 'Wisma Aziziyah'],
    ['Makkah', 'Dar Ajyad'],
    ['Makkah', 'Dar Ajyad'],
    ['Makkah', 'Dar Ajyad'],
  ] as const;
  const tonight = page.getByRole('group', { name: 'Tonight’s hotel' });
  for (const [index, [city, hotel]] of days.entries()) {
    await setDay(10 + index);
    await expect(main.getByRole('heading', { name: `Day ${index + 1} in ${city}` })).toBeVisible();
    await expect(main.getByText(threeHotels.itinerary[index]!.title, { exact: true })).toBeVisible();
    await expect(main.getByText(hotel, { exact: true })).toBeVisible();
    await expect(main.getByText('Meet at the lobby')).toHaveCount(index <= 2 ? 1 : 0);
    await expect(main).toContainText(/Fajr 0[45]:\d\d/);
    for (const name of ['Call Ahmad Fauzi, +966 50 000 0100', 'Voucher'])
      await expect(main.getByRole('button', { name, exact: true })).toBeVisible();
    if (index === 2) await expectAccessible(page);

    await press(page, 'I am lost');
    await expect(tonight).toContainText(hotel);
    await expect(main).not.toContainText('Menara Multazam');
    if (index === 2) {
      for (const text of ['دار أجياد', 'Ajyad Street 12', /460\sm south of you/])
        await expect(tonight).toContainText(text);
      await expectAccessible(page);
    }
    await press(page, 'Back');
  }

  await setDay(15);
  await expect(main.getByRole('heading', { name: 'Welcome home' })).toBeVisible();
  await expect(main).toContainText('How was Guide to Uhud?');
  await setDay(35);
  await press(page, 'I am lost');
  await expect(tonight).toContainText('Menara Multazam');
});

test('a trip of several bookings warns of a night with no bed, and is ready once it has one and its visa', async ({
  open,
  given,
}) => {
  const pilgrim = await preparedPilgrim(given, { visa: null });
  await bookHotel(given, pilgrim, ['Dar Ajyad', 'makkah', 30, 34]);
  await bookHotel(given, pilgrim, ['Qasr Raudhah', 'madinah', 35, 39]);
  const { partner, order } = await given.completedOrder({
    pilgrim,
    category: 'visa',
    title: 'Umrah visa',
    startsInDays: 1,
  });
  await partner.attachOrderFile({ id: order.id, fileKey: await given.file(partner), title: 'E-visa' });
  const { offering, slot } = await given.offering({
    category: 'hotel',
    title: 'Bahari',
    city: 'jeddah',
    startsInDays: 37,
  });

  const page = await open(`/checkout?offeringId=${offering.id}&slotId=${slot.id}`, pilgrim);
  await expect(page.getByText('Qasr Raudhah and Bahari overlap.')).toBeVisible();

  await page.goto('/schedule');
  await expect(page.getByRole('main')).toContainText('3 bookings · 1 traveller');
  await expectAccessible(page);
  await press(page, /^Find: No bed on/);
  await expect(page).toHaveURL(new RegExp(`category=hotel.*checkIn=${given.inDays(34)}&checkOut=${given.inDays(35)}`));

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByRole('button', { name: /^Before .*7 of 8/ })).toBeVisible();
  await press(page, 'Find a bed for every night');
  await press(page, 'I booked it elsewhere');
  await field(page, 'Name of the hotel').fill('Taif Inn');
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, /^7 of 7 done/);
  await press(page, /Visa Delivered by/);
  await press(page, 'E-visa');
  await expect(page.getByRole('button', { name: 'Save or share' })).toBeVisible();
});

test('an open app shows a roll call once, and family at home see the same day in Saudi time', async ({
  open,
  openOnAnotherDevice,
  given,
}) => {
  const pilgrim = await given.pilgrim();
  await bookHotel(given, pilgrim, ['Dar Ajyad', 'makkah', 0, 4]);
  const leader = await given.pilgrim({ name: 'Hasan Basri' });
  const { id, joinCode: code } = await leader.createGroup({ name: 'Al-Ikhlas' });
  await pilgrim.joinGroup({ code });
  const { member } = await given.member(pilgrim);
  const [hers, his] = await Promise.all([open('/dashboard', pilgrim), openOnAnotherDevice('/', member)]);

  await expect(his.getByRole('heading', { name: 'Day 1 in Makkah' })).toBeVisible();
  await expect(his.getByText(/Siti Rahmawati’s trip · \d\d:\d\d Saudi time/)).toBeVisible();
  await expect(his.getByRole('button', { name: 'I am lost' })).toHaveCount(0);
  await his.goto('/readiness');
  await expect(his.getByRole('group', { name: 'Siti Rahmawati' })).toContainText('4 to go');
  await expect(his.getByRole('main')).not.toContainText(/passport/i);

  await leader.startRollCall({ id });
  const banner = hers.getByRole('alert').filter({ hasText: 'Al-Ikhlas' });
  await expect(banner).toHaveCount(1);
  await expectAccessible(hers);
  await press(banner, 'Open');
  await expect(hers).toHaveURL(`/groups/${id}`);
  await press(hers, 'Back');
  await expect(banner).toHaveCount(0);
  await expect.poll(async () => (await pilgrim.listNotifications()).items[0]?.read).toBe(true);
});
