import { Refusal, type Offering } from '@sesafar/contract';
import { PROPHETS_MOSQUE } from '@sesafar/rules';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { Marker } from 'react-native-maps';
import { onePage } from '../stand-ins/fake-data';
import { createFakeServer } from '../stand-ins/fake-server';
import { aDocument, anOffering, aSlot, aUser, cardOf } from '../stand-ins/records';
import { letTimePass, press, renderApp } from './render-app';

const SKETCH = 'A sketch of the hotel and the mosque';
const [lat, lng] = [PROPHETS_MOSQUE.lat, PROPHETS_MOSQUE.lng + 0.004];
const hotel = anOffering({ category: 'hotel', unit: 'room', title: 'Dar Quba & Spa', city: 'madinah', lat, lng });

function serve(offering: Offering) {
  return { link: `/offerings/${offering.id}`, server: createFakeServer({ offerings: [offering] }) };
}

function buildWithMapsKey(platform: string): void {
  process.env.EXPO_PUBLIC_MAPS_IOS_KEY = platform === 'ios' ? 'key' : '';
  process.env.EXPO_PUBLIC_MAPS_ANDROID_KEY = platform === 'android' ? 'key' : '';
}

const pins = (): unknown[] => screen.UNSAFE_queryAllByType(Marker).map(({ props }): unknown => props);

test('a hotel is pinned on the map with its mosque, and sketched while offline', async () => {
  buildWithMapsKey(Platform.OS);
  const { server } = await renderApp(serve(hotel));
  await screen.findByText(/400\sm from the Prophet's Mosque/);
  expect(pins()).toMatchObject([
    { title: hotel.title, coordinate: { latitude: lat, longitude: lng } },
    { coordinate: { latitude: PROPHETS_MOSQUE.lat, longitude: PROPHETS_MOSQUE.lng } },
  ]);
  expect(screen.queryByLabelText(SKETCH)).toBeNull();

  await act(() => server.setOnline(false));
  expect(screen.getByLabelText(SKETCH)).toBeOnTheScreen();
  expect(pins()).toEqual([]);
});

test("without this platform's key the hotel is sketched, and still opens in the phone's maps app", async () => {
  buildWithMapsKey(Platform.OS === 'ios' ? 'android' : 'ios');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(serve(hotel));
  await press('Open in maps');

  expect(pins()).toEqual([]);
  expect(screen.getByText(/The mosque lies to the west,/)).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=Dar%20Quba%20%26%20Spa`
      : `geo:${lat},${lng}?q=${lat},${lng}(Dar%20Quba%20%26%20Spa)`,
  );
});

test('sharing sends the price and a link that opens without the app', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const offering = anOffering();
  await renderApp(serve(offering));
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    message: `Umrah Syawal, 9 days by Cahaya Zaitun: Rp 31.900.000 per person\nhttps://api.sesafar.test/offerings/${offering.id}`,
  });
});

test('a link to a date that has filled up does not book another date unasked', async () => {
  const [free, full] = [aSlot({ quota: 45, booked: 42 }), aSlot({ quota: 2, booked: 2 })];
  const { link, server } = serve(anOffering({ slots: [free, full] }));
  await renderApp({ server, link: `${link}?slot=${full.id}` });
  expect(await screen.findByRole('button', { name: 'Book' })).toBeDisabled();
  await press(/3 seats left/, 'radio');
  expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();
});

test('a passport is ready for one date and too short for a later one', async () => {
  const user = aUser();
  const slots = [
    aSlot({ startDate: '2099-03-01', endDate: '2099-03-09' }),
    aSlot({ startDate: '2099-05-01', endDate: '2099-05-09' }),
  ];
  const { link, server } = serve(anOffering({ slots, requiredDocs: ['passport', 'photo'] }));
  server.data.documents.push(aDocument(user, { type: 'passport', expiryDate: '2099-09-09' }));
  await renderApp({ link, server, user });

  expect(await screen.findByText('Passport ready')).toBeOnTheScreen();
  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  await press(/1–9 May/, 'radio');
  expect(screen.getByText('Passport expires too soon')).toBeOnTheScreen();
});

test('a call that hangs shows a skeleton, then a retry that asks afresh', async () => {
  const { link, server } = serve(hotel);
  server.handle({ getOffering: () => new Promise(() => undefined) });
  await renderApp({ link, server });
  await screen.findByRole('progressbar', { name: 'Loading' });

  await letTimePass(6000);
  server.handle({ getOffering: () => hotel });
  await press('Try again');
  expect(await screen.findByText(hotel.title)).toBeOnTheScreen();
});

test('a refused save turns the heart back', async () => {
  const { link, server } = serve(hotel);
  server.handle({
    saveOffering: () => new Promise((_, refuse) => setTimeout(() => refuse(new Refusal('limit_reached')), 500)),
  });
  await renderApp({ link, server, user: aUser() });
  await press('Save');
  expect(screen.getByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
  await letTimePass(600);
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('taking an offering off the saved list can be undone', async () => {
  const { server } = serve(hotel);
  const saved = new Set([hotel]);
  server.handle({
    listSavedOfferings: () => onePage([...saved].map(cardOf)),
    saveOffering: () => void saved.add(hotel),
    unsaveOffering: () => void saved.delete(hotel),
  });
  await renderApp({ link: '/saved', server, user: aUser() });
  await press('Remove from saved');
  await screen.findByText('Nothing saved yet');
  await press('Undo');
  expect(await screen.findByText(hotel.title)).toBeOnTheScreen();
});
