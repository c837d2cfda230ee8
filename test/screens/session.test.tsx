import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@sesafar/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '@/lib/connection-error';
import { createAccountStore } from '@/stores/account-store';
import { useUploadQueue } from '@/stores/upload-queue';
import { createFakeServer, type FakeServer } from '../stand-ins/fake-server';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { anOffering, anOrder, aUser } from '../stand-ins/records';
import { keychain } from '../stand-ins/secure-store';
import { everythingInAsyncStorage, letTimePass, press, renderApp } from './render-app';
import { signIn } from './sign-in-steps';

const useDraft = createAccountStore('draft', 1, { notes: '' });

describe('a session', () => {
  async function openOrders() {
    const user = aUser();
    const server = createFakeServer({
      users: [user, aUser({ name: 'Budi Santoso', email: 'budi@example.com' })],
      orders: [anOrder(user, anOffering({ title: 'Umrah Syawal' }), { status: 'confirmed' })],
    });
    const { privateFiles, kept } = createMemoryFiles();
    const app = await renderApp({ link: '/orders', user, server, services: { privateFiles } });
    await screen.findByText('Umrah Syawal');
    const keepScan = () => privateFiles(user.id).keep('scan.pdf', { uri: 'file:///scan.pdf' });
    return { ...app, user, kept, keepScan };
  }

  function expireTokens(server: FakeServer, ...kinds: ('accessTokens' | 'refreshTokens')[]): void {
    for (const kind of kinds) server.data[kind].clear();
    act(() => server.socket.disconnect());
  }

  test('outlives a cold start offline with an expired access token, and refreshes once when online', async () => {
    const { server, restart, currentLink } = await openOrders();
    act(() => server.setOnline(false));
    expireTokens(server, 'accessTokens');
    await restart();
    expect(await screen.findByText('Umrah Syawal')).toBeOnTheScreen();

    act(() => server.setOnline(true));
    await waitFor(() => expect(server.socket.connected).toBe(true));
    expect(server.callsTo('refreshSession')).toHaveLength(1);
    expect(currentLink()).toBe('/orders');
  });

  test('outlives a lost refresh reply, by sending the same token again', async () => {
    const { server, currentLink } = await openOrders();
    server.loseNextReply('refreshSession');
    expireTokens(server, 'accessTokens');
    await letTimePass(2000);

    const [lost, repeated] = server.callsTo('refreshSession');
    expect(repeated).toEqual(lost);
    expect(server.socket.connected).toBe(true);
    expect(currentLink()).toBe('/orders');
  });

  test('outlives a server error while refreshing', async () => {
    const { server, currentLink } = await openOrders();
    server.handle({ refreshSession: () => Promise.reject(new Refusal('server_error')) });
    expireTokens(server, 'accessTokens');
    await letTimePass(2000);
    expect(server.callsTo('refreshSession')).not.toEqual([]);
    expect(currentLink()).toBe('/orders');
  });

  test('that expires leads to Welcome, and keeps its data for its own return', async () => {
    const { server } = await openOrders();
    useDraft.setState({ notes: 'A wheelchair for Ibu' });
    expireTokens(server, 'accessTokens', 'refreshTokens');
    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(useDraft.getState().notes).toBe('');

    await signIn(server, 'siti@example.com');
    await waitFor(() => expect(useDraft.getState().notes).toBe('A wheelchair for Ibu'));
  });

  test.each(['while in use', 'after it had expired'])(
    'that is ended elsewhere %s leaves nothing on the device',
    async (when) => {
      const { server, restart, kept, keepScan } = await openOrders();
      useDraft.setState({ notes: 'A wheelchair for Ibu' });
      await keepScan();
      const tokens = [...server.data.refreshTokens.keys()];
      if (when !== 'while in use') {
        expireTokens(server, 'accessTokens', 'refreshTokens');
        await screen.findByText(/Your session has ended/);
      }
      expect(await everythingInAsyncStorage()).toContain('wheelchair');

      server.data.endedTokens = tokens;
      server.data.accessTokens.clear();
      await restart(when === 'while in use' ? '/orders' : '/welcome');
      await letTimePass(100);
      expect(await everythingInAsyncStorage()).not.toMatch(/Umrah Syawal|wheelchair|Siti/);
      expect([kept.size, keychain.size]).toEqual([0, 0]);
      expect(screen.getByText(/This device was signed out/)).toBeOnTheScreen();
    },
  );

  test('that expired is wiped by another person’s sign-in, after a warning about its unsent file', async () => {
    const { server, currentLink, user, kept, keepScan } = await openOrders();
    server.handle({ uploadFile: () => Promise.reject(new ConnectionError('timeout')) });
    const file = { uri: await keepScan(), name: 'scan.pdf', mimeType: 'application/pdf' };
    act(
      () =>
        void useUploadQueue.setState({
          uploads: [{ id: 'scan.pdf', traveller: user, type: 'visa', details: {}, file }],
        }),
    );
    expireTokens(server, 'accessTokens', 'refreshTokens');

    await signIn(server, 'budi@example.com');
    expect(await screen.findByText('Another account has unsent files here')).toBeOnTheScreen();
    expect(await everythingInAsyncStorage()).toContain('Siti');
    await press('Discard and sign in');
    await waitFor(() => expect(currentLink()).toBe('/orders'));
    expect(await everythingInAsyncStorage()).not.toMatch(/Umrah Syawal|Siti/);
    expect(kept.size).toBe(0);
  });

  test('that is suspended gives way to the operator’s address', async () => {
    const { server } = await openOrders();
    await letTimePass(100);
    server.handle({
      getMe: () =>
        Promise.reject(new Refusal('account_suspended', { support: { email: 'salam@sesafar.test', phone: null } })),
    });
    act(() => server.socket.disconnect());
    expect(await screen.findByRole('button', { name: /salam@sesafar.test/ })).toBeOnTheScreen();
    expect(screen.queryByText('Umrah Syawal')).toBeNull();
  });

  test('leaves nothing on the device after signing out', async () => {
    const { server, currentLink } = await openOrders();
    useDraft.setState({ notes: 'A wheelchair for Ibu' });
    expect(await everythingInAsyncStorage()).toContain('Umrah Syawal');

    await press(/Dashboard/, 'tab');
    await press('Menu');
    await press(/Sign out/);
    await press('Yes, sign out');
    await waitFor(() => expect(currentLink()).toBe('/welcome'));
    expect(await everythingInAsyncStorage()).not.toMatch(/Umrah Syawal|wheelchair|Siti/);
    expect(keychain.size).toBe(0);
    expect(server.data.refreshTokens.size).toBe(0);
  });

  test('opens a draft that an older release saved', async () => {
    const user = aUser();
    await AsyncStorage.setItem(
      `account.${user.id}.draft`,
      JSON.stringify({ version: 0, state: { notes: 'Two beds' } }),
    );
    await renderApp({ link: '/dashboard', user });
    expect(useDraft.getState()).toEqual({ notes: 'Two beds' });
  });

  test('shows what the server says has changed', async () => {
    const user = aUser();
    const { server } = await renderApp({ link: '/dashboard', user });
    await screen.findByText('Siti Rahmawati');
    await letTimePass(100);
    user.name = 'Siti Aminah';
    act(() => server.socket.push('stale', { routes: ['getMe'] }));
    expect(await screen.findByText('Siti Aminah')).toBeOnTheScreen();
  });
});
