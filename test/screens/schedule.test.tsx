import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { createFakeServer } from '../stand-ins/fake-server';
import { tripHandlers } from '../stand-ins/fake-trips';
import { aDocument, anOffering, anOrder, aSlot, aUser } from '../stand-ins/records';
import { letTimePass, press, renderApp } from './render-app';

const mockEvents = new Map<string, Partial<Calendar.Event>>();

jest.mock('expo-calendar', () => ({
  requestCalendarPermissionsAsync: jest.fn(),
  getDefaultCalendarAsync: async () => ({ id: 'own' }),
  getCalendarsAsync: async () => [
    { id: 'holidays', allowsModifications: false },
    { id: 'own', allowsModifications: true, isPrimary: true },
  ],
  getEventsAsync: async () => [...mockEvents].map(([id, event]) => ({ ...event, id })),
  deleteEventAsync: async (id: string) => mockEvents.delete(id),
  createEventAsync: async (calendarId: string, event: object) =>
    mockEvents.set(crypto.randomUUID(), { ...event, calendarId }),
}));

async function openApp(link: string, granted = true) {
  jest.mocked(Calendar.requestCalendarPermissionsAsync).mockResolvedValue({ granted } as Calendar.PermissionResponse);
  mockEvents.clear();
  const user = aUser();
  const offering = anOffering({ slots: [aSlot({ startDate: '2057-03-15', endDate: '2057-03-23' })] });
  const server = createFakeServer({
    orders: [anOrder(user, offering, { status: 'paid' })],
    documents: [aDocument(user, { type: 'vaccination', state: 'verified', expiryDate: '2057-03-14' })],
  });
  server.handle({
    ...tripHandlers(server.data, { itinerary: [{ title: 'Fly to Madinah' }], visaIncluded: true }),
    getCalendarFile: () => new Blob(['BEGIN:VCALENDAR']),
  });
  const saveFile = jest.fn();
  return { saveFile, user, ...(await renderApp({ user, server, link, services: { saveFile } })) };
}

test('the schedule opens offline after a restart, though it was never opened before', async () => {
  const { server, restart } = await openApp('/settings');
  await letTimePass(1000);
  await letTimePass(1000);
  act(() => server.setOnline(false));
  await restart('/schedule');
  expect(await screen.findByText('Fly to Madinah')).toBeOnTheScreen();
});

test('the trip’s total has the fee of a traveller who withdrew, less what the team gave back', async () => {
  const user = aUser();
  const money = { totalIdr: 68_000_000, feesIdr: 3_400_000, creditsIdr: 400_000 };
  const server = createFakeServer({ orders: [anOrder(user, anOffering(), { status: 'paid', ...money })] });
  server.handle(tripHandlers(server.data));
  await renderApp({ user, server, link: '/schedule' });
  expect(await screen.findByText('Rp 71.000.000')).toBeOnTheScreen();
});

test('after an update, what an earlier release saved opens offline, unless its shape has changed', async () => {
  const { server, restart, user } = await openApp('/settings');
  for (let second = 0; second < 4; second++) await letTimePass(1000);
  act(() => server.setOnline(false));
  const key = `account.${user.id}.queries`;
  const earlier = JSON.stringify({ ...JSON.parse((await AsyncStorage.getItem(key))!), buster: '0.9.0' });

  await AsyncStorage.setItem(key, earlier);
  await restart('/schedule');
  expect(await screen.findByText('Fly to Madinah')).toBeOnTheScreen();

  await letTimePass(2000);
  await AsyncStorage.setItem(key, earlier.replaceAll('"visaIncluded"', '"withVisa"'));
  await restart('/schedule');
  expect(await screen.findAllByText(new RegExp(server.data.orders[0]!.title))).not.toHaveLength(0);
  expect(screen.queryByText('Fly to Madinah')).toBeNull();
});

test('adding the trip twice leaves it in the calendar once, on the right days, beside the user’s own events', async () => {
  await openApp('/schedule');
  mockEvents.set('theirs', { title: 'Dentist' });
  await press('Add to calendar');
  await letTimePass(100);
  await press('Add to calendar');
  await letTimePass(100);

  const days =
    Platform.OS === 'ios'
      ? { startDate: new Date(2057, 2, 15), endDate: new Date(2057, 2, 23) }
      : { startDate: new Date('2057-03-15T00:00Z'), endDate: new Date('2057-03-24T00:00Z'), timeZone: 'UTC' };
  expect([...mockEvents.values()]).toMatchObject([
    { title: 'Dentist' },
    { title: 'Umrah Syawal, 9 days', calendarId: 'own', allDay: true, ...days },
    { title: 'Fly to Madinah' },
  ]);
});

test('with the calendar denied, the trip is handed over as a file', async () => {
  const { saveFile } = await openApp('/schedule', false);
  await press('Add to calendar');
  expect(await screen.findByText(/has no access to your calendar/)).toBeOnTheScreen();
  expect(saveFile).toHaveBeenCalledWith(expect.anything(), {
    fileName: 'Trip-schedule.ics',
    mediaType: 'text/calendar',
  });
  expect(mockEvents.size).toBe(0);
});

test('Health and Documents both ask to renew a certificate that expires before the trip', async () => {
  const { restart } = await openApp('/umrah/health');
  expect(await screen.findByText('Renew')).toBeOnTheScreen();
  await restart('/documents');
  expect(await screen.findByText('Renew')).toBeOnTheScreen();
});
