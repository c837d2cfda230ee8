import { addDays } from '@sesafar/rules';
import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { formatDay, formatDayRange } from '@/lib/dates';
import { formatShortRupiah } from '@/lib/figures';
import { createFakeServer } from '../stand-ins/fake-server';
import { anOffering, aSlot } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';
import { askForCode } from './sign-in-steps';

const inDays = (days: number): string => dayjs().add(days, 'day').format('YYYY-MM-DD');

test('a short price is never a rounded one', () => {
  expect([32_000_000, 48_750_000, 1_600_000, 850_000, 31_999_000, 999].map(formatShortRupiah)).toEqual([
    'Rp 32 jt',
    'Rp 48,75 jt',
    'Rp 1,6 jt',
    'Rp 850 rb',
    'Rp 31.999.000',
    'Rp 999',
  ]);
});

test.each([-182, 0, 60])('a date %i days from now does not look like the same one a year later', (days) => {
  const date = inDays(days);
  const later = dayjs(date).add(1, 'year').format('YYYY-MM-DD');
  expect(formatDay(date)).not.toBe(formatDay(later));
  expect(formatDayRange(later, addDays(later, 8))).toContain(later.slice(0, 4));
});

test("a ride's day is picked on the calendar, and goes with the guest to sign in and back", async () => {
  const date = inDays(40);
  const season = aSlot({ startDate: date, endDate: inDays(100), quota: 10, booked: 0, mostLeft: 10, days: [] });
  const ride = anOffering({
    category: 'transport',
    unit: 'vehicle',
    daily: true,
    priceIdr: 850_000,
    facts: {},
    slots: [season],
  });
  const app = await renderApp({ link: `/offerings/${ride.id}`, server: createFakeServer({ offerings: [ride] }) });
  await press('Book');
  expect(screen.getByText('Choose a date first, then book')).toBeOnTheScreen();
  await press(`${dayjs(date).format('dddd D MMM YYYY')}, Rp 850.000`);
  expect(screen.getByText(/· 10 vehicles left$/)).toBeOnTheScreen();

  await press('Book');
  await screen.findByRole('button', { name: 'Send code' });
  await app.restart(app.currentLink());
  await press('Look around first');
  await waitFor(() =>
    expect(app.currentLink()).toBe(`/offerings/${ride.id}?slot=${season.id}&startDate=${date}&endDate=${date}`),
  );
});

test('after five wrong codes it says to ask for a new one, until one is sent', async () => {
  await renderApp();
  await askForCode('siti@example.com');
  const advice = () => screen.queryByText(/this code no longer works\. Ask for a new one/);
  for (const digit of '01234') {
    expect(advice()).toBeNull();
    await type('Sign-in code', digit.repeat(6));
    await screen.findByText('That code is wrong or has expired.');
  }
  expect(advice()).toBeOnTheScreen();
  await letTimePass(61_000);
  await press('Send a new code');
  await waitFor(() => expect(advice()).toBeNull());
});
