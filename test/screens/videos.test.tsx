import type { Video } from '@sesafar/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { WebView, type WebViewProps } from 'react-native-webview';
import { fitBackButton } from '../stand-ins/back-button';
import { onePage } from '../stand-ins/fake-data';
import { createFakeServer } from '../stand-ins/fake-server';
import { letTimePass, press, renderApp } from './render-app';

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape', PORTRAIT_UP: 'portrait' },
  lockAsync: jest.fn(() => Promise.resolve()),
}));

const stream: Video = {
  id: 'makkah',
  kind: 'live',
  title: 'Masjidil Haram',
  description: '',
  sourceId: 'abc',
  scene: 'kaaba',
  playerUrl: 'https://player.example.test/embed/abc',
};

const pressHardwareBack = fitBackButton();

beforeEach(() => void jest.mocked(lockAsync).mockClear());

const players = () => screen.UNSAFE_queryAllByType(WebView);
const turns = () => jest.mocked(lockAsync).mock.calls.flat();

async function play() {
  const server = createFakeServer();
  server.handle({ listVideos: () => onePage([stream]) });
  const app = await renderApp({ link: '/umrah/videos', server, services: { apiUrl: 'http://api.sesafar.test:4000' } });
  await press('Play Masjidil Haram');
  expect(players()).toHaveLength(1);
  return app;
}

test('hardware back leaves full screen without restarting the video, then returns to the list', async () => {
  const { currentLink } = await play();
  const [player] = players();
  await press('Full screen');
  await pressHardwareBack();
  expect(screen.getByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
  expect(players()[0] === player).toBe(true);
  await pressHardwareBack();
  expect(currentLink()).toBe('/umrah/videos');
});

test('our own back control turns a phone that is held sideways back to portrait, once', async () => {
  await play();
  await press('Full screen');
  await press('Back from full screen');
  await press('Back');
  expect(turns()).toEqual([OrientationLock.LANDSCAPE, OrientationLock.PORTRAIT_UP]);
});

test("the web view sends an https Referer, and stays on the player's site", async () => {
  await play();
  const { source, onShouldStartLoadWithRequest: allows } = players()[0]!.props as Required<WebViewProps>;
  expect(source).toEqual({ uri: stream.playerUrl, headers: { Referer: 'https://api.sesafar.test/' } });
  const urls = [stream.playerUrl, 'https://player.example.test.other.test/', 'intent://other'];
  expect(urls.map((url) => allows({ url } as Parameters<typeof allows>[0]))).toEqual([true, false, false]);
});

test.each(['/umrah/quran', '/lost'])(
  'a live stream stops, and the phone turns upright, when %s opens over it',
  async (link) => {
    await play();
    await press('Full screen');
    act(() => router.push(link));
    await letTimePass(0);
    expect(players()).toHaveLength(0);
    expect(turns().at(-1)).toBe(OrientationLock.PORTRAIT_UP);
  },
);

test('a player that fails or goes offline says so, with a retry and the way back', async () => {
  const { server } = await play();
  await press('Full screen');
  fireEvent(players()[0]!, 'httpError');
  expect(screen.getByText('This video could not be played')).toBeOnTheScreen();
  await press('Try again');
  expect(players()).toHaveLength(1);

  act(() => server.setOnline(false));
  expect(players()).toHaveLength(0);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back from full screen' })).toBeOnTheScreen();
});

test('a player that never loads gives up, and one that has loaded plays on', async () => {
  await play();
  await letTimePass(21_000);
  expect(screen.getByText('This video could not be played')).toBeOnTheScreen();
  await press('Try again');
  fireEvent(players()[0]!, 'load');
  await letTimePass(21_000);
  expect(players()).toHaveLength(1);
});
