import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { useLocalPrefs } from '@/stores/local-prefs';
import { speaker } from '../stand-ins/audio';
import { createFakeServer } from '../stand-ins/fake-server';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { letTimePass, press, renderApp } from './render-app';

const url = 'https://sound.sesafar.test/murottal';

async function withRecitation(link: string): Promise<{ kept: Set<string> }> {
  const [server, { privateFiles, kept }] = [createFakeServer(), createMemoryFiles()];
  server.handle({ getRecitation: () => ({ url, reciter: 'Qari' }) });
  await renderApp({ link, server, services: { privateFiles } });
  return { kept };
}

async function hearToTheEnd(times = 1): Promise<void> {
  for (let time = 0; time < times; time++) {
    act(() => speaker.report!({ didJustFinish: true }));
    await letTimePass(0);
  }
}

const played = (): string[] => speaker.played.map((uri) => uri.replace(`${url}/`, '').replace('.mp3', ''));

afterEach(() => jest.restoreAllMocks());

test('with no recitation set there is no control for sound, Latin can be hidden, and only the reader moves the flag', async () => {
  await renderApp({ link: '/quran/112' });
  await screen.findByText('Allāhuṣ-ṣamad(u).');
  expect(screen.queryByLabelText(/Play|Listen|Save/)).toBeNull();
  await press('Mark 112:2 as last read');
  await press('Reading options');
  await press(/^Latin/, 'switch');
  await press('Close');
  expect(screen.queryByText('Allāhuṣ-ṣamad(u).')).toBeNull();
  expect(screen.getByText(/Eternal Refuge/)).toBeOnTheScreen();

  act(() => router.push('/quran/108'));
  await screen.findByText('108:1');
  expect(useLocalPrefs.getState().lastQuranAyah).toEqual({ surah: 112, ayah: 2 });
});

test('it plays on from any ayah, from the device where that is saved, repeats, and says when it hangs', async () => {
  const { kept } = await withRecitation('/quran/112');
  kept.add('file:///private/recitation/112003.mp3');
  await press('Play from 112:2');
  await hearToTheEnd(2);
  await press('Repeat each ayah 3 times');
  await hearToTheEnd(3);
  expect(played()).toEqual(['112002', 'file:///private/recitation/112003', '112004', '112004', '112004']);
  expect(speaker.sounding).toBe(false);

  await press('Listen');
  await press('Pause');
  await letTimePass(21_000);
  await press('Play');
  await letTimePass(21_000);
  expect(screen.getByText(/^112:1 could not be played/)).toBeOnTheScreen();
});

test('leaving the app pauses the recitation, which is not then taken to have failed', async () => {
  await withRecitation('/quran/112');
  const listeners = jest.mocked(AppState.addEventListener).mockClear();
  await press('Play from 112:2');
  act(() => listeners.mock.calls.forEach(([, onChange]) => onChange('background')));
  await letTimePass(21_000);
  expect(speaker.sounding).toBe(false);
  await press('Play');
  expect([played(), speaker.sounding]).toEqual([['112002'], true]);
});

test('a dua from the Quran plays its ayahs, and leaving the screen stops it', async () => {
  await withRecitation('/duas/journey');
  await press('Listen to the whole ayah, 43:13–14');
  await hearToTheEnd();
  expect([played(), speaker.sounding]).toEqual([['043013', '043014'], true]);
  await press('Back');
  expect(speaker.sounding).toBe(false);
});

test('a sign-in page is never saved as a recording, and a missing one stops the saving', async () => {
  const host = jest.spyOn(globalThis, 'fetch');
  host.mockImplementation(async () => new Response('Sign in', { headers: { 'Content-Type': 'text/html' } }));
  const { kept } = await withRecitation('/quran/112');
  await press('Save for offline');
  await press('Save Al-Ikhlas');
  await screen.findByText('Waiting for a connection');
  host.mockImplementation(async () => new Response('', { status: 404 }));
  await letTimePass(5000);
  await screen.findByText(/a recording is missing/);
  expect([...kept]).toEqual([]);
});

test('Iqra goes on at the lesson that was open, after a restart', async () => {
  const { restart } = await renderApp({ link: '/iqra/3-4' });
  await screen.findByText('Check yourself');
  await restart('/umrah/iqra');
  expect(await screen.findByText(/^Iqra 3 · Lesson 4/)).toBeOnTheScreen();
  expect(screen.getByText('Iqra 3')).toBeOnTheScreen();
});
