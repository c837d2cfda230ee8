import { Refusal } from '@sesafar/contract';
import { APP_VERSION, DAY_MS, MINUTE_MS } from '@sesafar/rules';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { enqueue } from '@/lib/account/queued-uploads';
import { reportCrash } from '@/lib/shell/crash-reports';
import { watchErrors } from '@/platform/phone/errors';
import { useSession } from '@/stores/session';
import { useUploadQueue } from '@/stores/upload-queue';
import { createFakeServer, storeLinks } from '../stand-ins/fake-server';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { aUser } from '../stand-ins/records';
import { personalTexts } from '../support/crashes';
import { everythingInAsyncStorage, letTimePass, press, renderApp, type } from './render-app';

test.each(['/welcome', '/about'])(
  '%s links a guest to the pages that the operator has set, and no other',
  async (link) => {
    const [server, openPage] = [createFakeServer(), jest.fn().mockResolvedValue(undefined)];
    server.handle({ getSignInOptions: () => ({ phonePrefixes: [], privacyUrl: 'https://sesafar.test/privasi' }) });
    await renderApp({ link, server, services: { openPage } });
    await press('Privacy policy');
    expect(openPage).toHaveBeenCalledWith('https://sesafar.test/privasi');
    expect(screen.queryByText('Terms of service')).toBeNull();
  },
);

describe('an app that is too old', () => {
  const TITLE = 'Time to update Sesafar';

  test('leads to its store, and still opens Umrah Mode, the emergency numbers and the lost card', async () => {
    const server = createFakeServer();
    server.setOutdated(true);
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ server });
    await press(/^Update on/);
    expect(openURL).toHaveBeenLastCalledWith(storeLinks[Platform.OS]);

    await press(/^Emergency info/);
    expect(await screen.findByRole('button', { name: 'Call Ambulance, 997' })).toBeOnTheScreen();
    await press('Back');
    await press(/^I am lost/);
    expect(await screen.findByRole('button', { name: 'Edit card' })).toBeOnTheScreen();
    await press('Back');
    await press(/^Umrah Mode/);
    expect(await screen.findByText('Manasik')).toBeOnTheScreen();
    expect(screen.queryByText(TITLE)).toBeNull();
    act(() => router.navigate('/services'));
    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test('keeps its session and what waits to be sent, and goes on by itself once it is allowed again', async () => {
    const [user, files] = [aUser(), createMemoryFiles()];
    const { server } = await renderApp({ user, link: '/help/chat', services: { privateFiles: files.privateFiles } });
    await type('Message', 'Is the bus late?');
    act(() => server.setOnline(false));
    await press('Send');
    const file = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 };
    await act(() =>
      enqueue(files.privateFiles(user.id), { id: 'photo', traveller: user, type: 'photo', details: {}, file }),
    );

    server.setOutdated(true);
    server.data.accessTokens.clear();
    act(() => server.setOnline(true));
    await letTimePass(MINUTE_MS);
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(useSession.getState().user?.id).toBe(user.id);
    expect(server.chat.messages).toEqual([]);
    expect(server.callsTo('uploadFile').length).toBeLessThanOrEqual(2);

    server.setOutdated(false);
    await letTimePass(2 * MINUTE_MS);
    expect(screen.queryByText(TITLE)).toBeNull();
    expect(server.chat.messages).toMatchObject([{ text: 'Is the bus late?' }]);
    expect(server.callsTo('addDocument')).toHaveLength(1);
    expect(useUploadQueue.getState().uploads).toEqual([]);
    expect(server.socket.connected).toBe(true);
  });
});

describe('a crash', () => {
  const errorAt = (offset: number, message = 'Failed') =>
    Object.assign(new TypeError(message), {
      stack: `TypeError: ${message}\n    at draw (address at index.android.bundle:1:${offset})`,
    });
  const reported = (server) => server.callsTo('reportCrash').map(({ input }) => input);

  test('of a screen that cannot be sent goes at the next start, with nothing of the user', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation();
    const broken = () => {
      throw errorAt(7, `${personalTexts.join()} is not a function`);
    };
    const { server, restart } = await renderApp({ user: aUser(), link: '/about', screens: { broken } });
    const request = jest.spyOn(server.link, 'request');
    server.handle({ reportCrash: () => Promise.reject(new Refusal('not_ready')) });
    act(() => router.push('/broken'));
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(await everythingInAsyncStorage()).not.toContain('X7654321');

    server.handle({ reportCrash: () => undefined });
    request.mockClear();
    await restart();
    await restart();
    const report = {
      kind: 'render',
      platform: Platform.OS,
      appVersion: APP_VERSION,
      name: 'TypeError',
      message: 'is not a function',
      stack: 'index.android.bundle:1:7',
    };
    expect(request.mock.calls.filter(([name]) => name === 'reportCrash')).toEqual([['reportCrash', report, {}]]);
    quiet.mockRestore();
  });

  test('in a loop is sent once a day, and no more than five crashes are', async () => {
    const { server } = await renderApp({ link: '/about' });
    act(() => server.setOnline(false));
    for (let turn = 0; turn < 100; turn++) await reportCrash(server.link, 'uncaught', errorAt(Math.floor(turn / 10)));
    act(() => server.setOnline(true));
    await letTimePass(0);
    expect(reported(server).map(({ stack }) => stack.at(-1))).toEqual(['0', '1', '2', '3', '4']);

    await reportCrash(server.link, 'uncaught', errorAt(0));
    expect(reported(server)).toHaveLength(5);
    jest.setSystemTime(Date.now() + DAY_MS);
    await reportCrash(server.link, 'uncaught', errorAt(0));
    expect(reported(server)).toHaveLength(6);
  });

  test('that is fatal ends the app once it is saved, even if the server hangs, and a rejection is sent too', async () => {
    const { server } = await renderApp({ link: '/about' });
    const [die, enablePromiseRejectionTracker] = [jest.fn(), jest.fn()];
    Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
    ErrorUtils.setGlobalHandler(die);
    watchErrors((kind, thrown) => reportCrash(server.link, kind, thrown));

    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, 'Siti Maimunah');
    await letTimePass(0);
    expect(reported(server)).toMatchObject([{ kind: 'rejection', name: 'Error', message: '', stack: '' }]);

    server.handle({ reportCrash: () => new Promise((resolve) => setTimeout(resolve, 5000)) });
    const fatal = errorAt(9);
    ErrorUtils.getGlobalHandler()(fatal, true);
    expect(die).not.toHaveBeenCalled();
    expect(await everythingInAsyncStorage()).toContain('index.android.bundle:1:9');
    expect(die).toHaveBeenCalledWith(fatal, true);
    await letTimePass(5000);
  });
});
