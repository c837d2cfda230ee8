import { HOUR_MS, KAABA } from '@sesafar/rules';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { haptics } from '@/lib/haptics';
import { setPrefs } from '@/stores/local-prefs';
import { lookAround } from '@/stores/session';
import { notificationCentre, tapNotification } from '../stand-ins/notifications';
import { sensors } from '../stand-ins/sensors';
import { letTimePass, press, renderApp, type } from './render-app';

const mockBuild: { adhanFile?: string } = {};
jest.mock('expo-constants', () => {
  const real = jest.requireActual<{ default: object }>('expo-constants');
  const expoConfig = {
    get extra() {
      return mockBuild;
    },
  };
  return { __esModule: true, ...real, default: { ...real.default, expoConfig } };
});

const jakarta = { lat: -6.2088, lng: 106.8456 };
const makkah = { name: 'Makkah', lat: 21.427, lng: 39.826, timeZone: 'Asia/Riyadh' };

const point = (trueHeading: number, accuracy = 3): void =>
  void act(() => sensors.onHeading!({ trueHeading, accuracy }));
const waiting = (): { title: string; body: string; at: Date }[] =>
  [...notificationCentre.waiting.values()].map(({ content, trigger }) => ({ ...content, at: trigger.date }));

test('with location denied a city can be chosen, and the qibla says that location is needed', async () => {
  await renderApp({ link: '/umrah' });
  expect(sensors.permission).toBe('undetermined');
  await screen.findByText('Your position stays on this device.');
  await press('Use my location');
  await screen.findByRole('button', { name: 'Open settings' });

  await press('Choose a city');
  await type('Search for a city or regency', 'medina');
  await press(/^Madinah/);
  await screen.findByText('Madinah · Umm al-Qura');

  await press('Qibla', 'tab');
  await screen.findByText('Location needed');
  expect(screen.getByText('176°')).toBeOnTheScreen();
  expect(sensors.onHeading).toBeUndefined();
});

test('a phone that gets no fix says that its times are for the last known place', async () => {
  sensors.permission = 'granted';
  setPrefs({ devicePlace: { ...jakarta, name: 'Jakarta', timeZone: 'Asia/Jakarta' } });
  await renderApp({ link: '/umrah' });
  await letTimePass(46_000);
  expect(screen.getByText('Last known place: Jakarta')).toBeOnTheScreen();
});

test('after a flight, the compass does not go on pointing from where the phone took off', async () => {
  Object.assign(sensors, { permission: 'granted', position: jakarta });
  await renderApp({ link: '/umrah/qibla' });
  await screen.findByText('Waiting for the compass');
  act(() => focusManager.setFocused(false));
  sensors.position = null;
  jest.setSystemTime(Date.now() + 10 * HOUR_MS);
  act(() => focusManager.setFocused(true));
  await screen.findByText('Looking for your position…');
  expect(screen.queryByText('295°')).toBeNull();
  expect(sensors.onHeading).toBeUndefined();
});

test('with no magnetometer, Jakarta shows 295° on a still dial, and why', async () => {
  Object.assign(sensors, { permission: 'granted', position: jakarta, hasMagnetometer: false });
  await renderApp({ link: '/umrah/qibla' });
  await screen.findByText('No compass on this device');
  expect(screen.getByText('295°')).toBeOnTheScreen();
});

test('beside the Kaaba there is no bearing to trust', async () => {
  Object.assign(sensors, { permission: 'granted', position: { ...KAABA, lng: KAABA.lng + 0.001 } });
  await renderApp({ link: '/umrah/qibla' });
  await screen.findByText('Face the Kaaba');
  expect(screen.queryByText(/°/)).toBeNull();
});

test('the compass takes the short way, buzzes once on the qibla, warns of metal and stops with its tab', async () => {
  const buzz = jest.spyOn(haptics, 'done');
  Object.assign(sensors, { permission: 'granted', position: jakarta });
  await renderApp({ link: '/umrah/qibla' });
  await screen.findByText('Waiting for the compass');
  point(-1);
  expect(screen.getByText('Waiting for the compass')).toBeOnTheScreen();

  for (const [heading, rotate] of [
    [358, '2deg'],
    [1, '-1deg'],
    [0.000_000_1, '0deg'],
    [359, '1deg'],
    [2, '-2deg'],
  ] as const) {
    point(heading);
    expect(screen.getByRole('img', { name: 'Qibla: 295° from north' })).toHaveStyle({ transform: `rotate(${rotate})` });
  }
  expect(screen.getByText('Turn left 67°')).toBeOnTheScreen();
  point(277);
  expect(screen.getByText('Turn right 18°')).toBeOnTheScreen();

  for (const heading of [294, 300, 296]) point(heading);
  expect(screen.getByText('You are facing the qibla')).toBeOnTheScreen();
  expect(buzz).toHaveBeenCalledTimes(1);

  sensors.onField!({ x: 150, y: 0, z: 40 });
  point(296);
  expect(screen.getByText('The compass needs calibrating')).toBeOnTheScreen();

  await press('Prayer Times', 'tab');
  expect([sensors.onHeading, sensors.onField]).toEqual([undefined, undefined]);
});

test('reminders are set weeks ahead, follow the place and the lead time, and can be turned off', async () => {
  setPrefs({ chosenPlace: makkah });
  await renderApp({ link: '/umrah' });
  jest.setSystemTime(new Date('2027-01-07T12:00+03:00'));
  await press('Turn on the Maghrib reminder');
  await letTimePass(1000);
  expect(waiting()).toHaveLength(50);
  expect(waiting()[0]).toMatchObject({
    title: 'Maghrib 17:54',
    interruptionLevel: 'timeSensitive',
    body: 'Makkah · Saudi time (UTC+3)',
    at: new Date('2027-01-07T17:54+03:00'),
  });

  await press('Prayer settings');
  await press('30 min before', 'radio');
  expect(waiting()[0]).toMatchObject({ title: 'Maghrib 17:54 · in 30 min', at: new Date('2027-01-07T17:24+03:00') });
  await press(/^Makkah/);
  await press(/^Jakarta/);
  expect(waiting().filter(({ body }) => body.startsWith('Jakarta · WIB'))).toHaveLength(50);

  await press('Back');
  await press('Turn off the Maghrib reminder');
  await letTimePass(1000);
  expect(waiting()).toEqual([]);
});

if (Platform.OS === 'android') {
  test('without exact alarms the screen asks for them, and the reminders are set again once allowed', async () => {
    const exact = (): unknown[] => [...new Set([...notificationCentre.waiting.values()].map(({ exact }) => exact))];
    notificationCentre.exact = false;
    setPrefs({ chosenPlace: makkah });
    await renderApp({ link: '/umrah' });
    await screen.findByRole('button', { name: 'Turn on the Maghrib reminder' });
    expect(screen.queryByText('Reminders may ring late')).toBeNull();
    await press('Turn on the Maghrib reminder');
    await screen.findByText('Reminders may ring late');
    expect(exact()).toEqual([false]);

    jest.mocked(startActivityAsync).mockImplementationOnce(async () => {
      notificationCentre.exact = true;
      return { resultCode: -1 };
    });
    await press('Allow alarms');
    await letTimePass(1000);
    expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:id.sesafar.app',
    });
    expect(screen.queryByText('Reminders may ring late')).toBeNull();
    expect(exact()).toEqual([true]);
  });
}

test('a tap on a reminder opens the prayer times, once, whether or not the app was running', async () => {
  lookAround();
  tapNotification('prayer:3');
  const app = await renderApp();
  await screen.findByRole('tab', { name: 'Prayer Times' });
  expect(app.currentLink()).toBe('/umrah');

  await app.restart('/prayer/settings');
  await screen.findByText('Prayer reminders');
  expect(app.currentLink()).toBe('/prayer/settings');
  act(() => tapNotification('prayer:4'));
  await letTimePass(0);
  expect(app.currentLink()).toBe('/umrah');
});

test('a phone that lands with the app open moves its reminders to where it is', async () => {
  Object.assign(sensors, { permission: 'granted', position: jakarta, timeZone: 'Asia/Jakarta' });
  notificationCentre.granted = true;
  setPrefs({ reminders: ['maghrib'] });
  await renderApp({ link: '/umrah' });
  await screen.findByText(/^Jakarta.* · Kemenag/);
  Object.assign(sensors, { position: makkah, timeZone: 'Asia/Riyadh' });
  await letTimePass(1000);
  await screen.findByText('Makkah · Umm al-Qura');
  await letTimePass(0);
  expect(waiting()[0]!.body).toBe('Makkah · Saudi time (UTC+3)');
});

test('location that was allowed only once is asked for again, and not taken as refused', async () => {
  Object.assign(sensors, { permission: 'lapsed', reply: 'granted', position: jakarta });
  await renderApp({ link: '/umrah/qibla' });
  await screen.findByText('Your position stays on this device.');
  await press('Use my location');
  expect(await screen.findByText('Waiting for the compass')).toBeOnTheScreen();
});

test('with notifications denied the bell stays off, and the screen says why', async () => {
  notificationCentre.allows = false;
  setPrefs({ chosenPlace: makkah });
  await renderApp({ link: '/umrah' });
  await press('Turn on the Fajr reminder');
  await screen.findByText(/Notifications are off/);
  expect(screen.getByRole('button', { name: 'Turn on the Fajr reminder' })).toBeOnTheScreen();
  expect(waiting()).toEqual([]);
});

test('an adhan in the build sounds a prayer that is on time, and nothing else', async () => {
  const rings = (): unknown[] =>
    [...notificationCentre.waiting.values()]
      .slice(0, 2)
      .map(({ content, trigger }) => [content.sound, trigger.channelId]);
  setPrefs({ chosenPlace: makkah, reminders: ['sunrise', 'maghrib'] });
  notificationCentre.granted = true;
  await renderApp({ link: '/prayer/settings' });
  await screen.findByText('Prayer reminders');
  expect(screen.queryByText('Sound the adhan')).toBeNull();

  mockBuild.adhanFile = 'adhan.wav';
  jest.setSystemTime(new Date('2027-01-07T12:00+03:00'));
  const plain = [true, 'prayer'];
  await press('10 min before', 'radio');
  expect(rings()).toEqual([plain, plain]);
  await press('On time', 'radio');
  expect(rings()).toEqual([['adhan.wav', 'prayer-adhan.wav'], plain]);
  await press(/^Sound the adhan/, 'switch');
  expect(rings()).toEqual([plain, plain]);
  delete mockBuild.adhanFile;
});

test('a chosen city outlasts a refusal of location, Friday says Jumu’ah, and the month has Imsak', async () => {
  setPrefs({ chosenPlace: { ...jakarta, name: 'Jakarta', timeZone: 'Asia/Jakarta' } });
  await renderApp({ link: '/umrah?date=2027-01-08' });
  await screen.findByText('Jumu’ah / Dhuhr');
  await press(/^Jakarta · Kemenag/);
  await press('Use my location');
  await screen.findByText(/^Sesafar is not allowed to use your location/);
  await press('Close');
  expect(screen.getByText('Jakarta · Kemenag')).toBeOnTheScreen();
  await press('Month timetable');
  await screen.findByLabelText(/^Friday, 8 Jan, Imsak 04:\d\d, Fajr .*, Jumu’ah 12:/);
});

test('with Makkah chosen, the qibla says why that is not enough', async () => {
  setPrefs({ chosenPlace: makkah });
  await renderApp({ link: '/umrah/qibla' });
  expect(await screen.findByText(/^You chose Makkah/)).toBeOnTheScreen();
});

test('Explore opens on the chosen city, and lists Madinah’s hospitals without a pin', async () => {
  setPrefs({ chosenPlace: { ...makkah, name: 'Madinah', lat: 24.469, lng: 39.614 } });
  await renderApp({ link: '/explore' });
  await press('Hospital', 'radio');
  expect(screen.getByRole('button', { name: 'Search in maps for King Fahad Hospital' })).toBeOnTheScreen();
});
