import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@sesafar/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '@/lib/connection-error';
import { phoneServices } from '@/platform/phone';
import { createAccountStore } from '@/stores/account-store';
import { createFakeServer, type FakeServer } from '../stand-ins/fake-server';
import { anOffering, anOrder, aUser } from '../stand-ins/records';
import { keychain } from '../stand-ins/secure-store';
import { letTimePass, press, renderApp, type } from './render-app';

const useDraft = createAccountStore('draft', 1, { notes: '' });

async function askForCode(email: string): Promise<void> {
  await press('E-mail', 'tab');
  await type('E-mail address', email);
  await press('Send code');
}

async function signIn(server: FakeServer, email: string): Promise<void> {
  await askForCode(email);
  await type('Sign-in code', server.data.codes.get(email) ?? '');
}

async function everythingInAsyncStorage(): Promise<string> {
  await letTimePass(2000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('signing in', () => {
  test('a new pilgrim pastes the code with a space, gives a one-word name and reaches Home', async () => {
    const { server, currentLink } = await renderApp();
    await type('Phone number', '0812-0000-0001');
    await press('Send code');
    await type('Sign-in code', '123 456');
    await type('Full name', 'Sumarni');
    expect(screen.getByText(/visa needs a name of two words/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Pilgrim/ })).toBeChecked();
    await press('Continue');

    await waitFor(() => expect(currentLink()).toBe('/'));
    expect(server.data.users).toMatchObject([{ name: 'Sumarni', phone: '+6281200000001' }]);
    expect(keychain.get('tokens')).toContain('refresh-');
    expect(await everythingInAsyncStorage()).not.toMatch(/access-|refresh-/);
  });

  test('every spelling of a phone number reaches the same account', async () => {
    const { server } = await renderApp();
    for (const typed of ['0812-0000-0001', '+62 812 0000 0001', '6281200000001', '812 0000 0001']) {
      await type('Phone number', typed);
      await press('Send code');
      await press('Change number');
    }
    expect([...server.data.codes.keys()]).toEqual(['+6281200000001']);
  });

  test('a mistyped number is explained in the chosen language, and nothing is sent', async () => {
    const { server } = await renderApp();
    await press('Bahasa Indonesia', 'radio');
    await type('Nomor HP', '0812');
    await press('Kirim kode');
    expect(await screen.findByText('Isi nomor HP, misalnya 0812-3456-7890')).toBeOnTheScreen();
    expect(server.callsTo('requestCode')).toEqual([]);
  });

  test('an unreachable server shows "You\'re offline" and keeps the form', async () => {
    const { server } = await renderApp();
    server.handle({ requestCode: () => Promise.reject(new ConnectionError('offline')) });
    await askForCode('siti@example.com');
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('siti@example.com');
  });

  test('a server that never answers is given up on, with a way to try again', async () => {
    const fetch = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(
        (_url, request) =>
          new Promise((_resolve, reject) =>
            request?.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
          ),
      );
    await renderApp({ services: { serverLink: phoneServices('https://api.sesafar.test').serverLink } });
    await askForCode('siti@example.com');
    await letTimePass(20_000);
    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
    screen.unmount();
    fetch.mockRestore();
  });

  test('a refused code is an inline error, and a new one can be had after a minute', async () => {
    const { server } = await renderApp();
    await askForCode('siti@example.com');
    await type('Sign-in code', '000000');
    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();

    await letTimePass(61_000);
    await press('Send a new code');
    expect(server.callsTo('requestCode')).toHaveLength(2);
  });

  test.each([
    [40, 'New code in 0:40'],
    [1500, 'Too many tries. Try again in 25 minutes.'],
  ])('asking for a code %i seconds too soon shows "%s"', async (retryAfterSeconds, words) => {
    const { server } = await renderApp();
    server.handle({ requestCode: () => Promise.reject(new Refusal('rate_limited', { retryAfterSeconds })) });
    await askForCode('siti@example.com');
    expect(await screen.findByText(words)).toBeOnTheScreen();
  });

  test('phone sign-in is not offered where the server sends no SMS', async () => {
    const server = createFakeServer();
    server.handle({ getSignInOptions: () => ({ phonePrefixes: [] }) });
    await renderApp({ server });
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
  });

  test.each([
    ['/profile?from=mail', '/profile?from=mail'],
    ['/welcome?next=//elsewhere.test', '/'],
  ])('a guest who opens %s signs in and lands on %s', async (link, landing) => {
    const { server, currentLink } = await renderApp({ link, server: createFakeServer({ users: [aUser()] }) });
    await signIn(server, 'siti@example.com');
    await waitFor(() => expect(currentLink()).toBe(landing));
  });
});

describe('a session', () => {
  async function openOrders(): ReturnType<typeof renderApp> {
    const user = aUser();
    const server = createFakeServer({
      users: [user, aUser({ name: 'Budi Santoso', email: 'budi@example.com' })],
      orders: [anOrder(user, anOffering({ title: 'Umrah Syawal' }), { status: 'confirmed' })],
    });
    const app = await renderApp({ link: '/orders', user, server });
    await screen.findByText('Umrah Syawal');
    return app;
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

  test('that expires leads to Welcome, hides its data from the next account and keeps it for its own', async () => {
    const { server, currentLink } = await openOrders();
    useDraft.setState({ notes: 'A wheelchair for Ibu' });
    expireTokens(server, 'accessTokens', 'refreshTokens');
    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();

    await signIn(server, 'budi@example.com');
    await waitFor(() => expect(currentLink()).toBe('/orders'));
    expect(screen.queryByText('Umrah Syawal')).toBeNull();
    expect(useDraft.getState().notes).toBe('');

    expireTokens(server, 'accessTokens', 'refreshTokens');
    await signIn(server, 'siti@example.com');
    await waitFor(() => expect(useDraft.getState().notes).toBe('A wheelchair for Ibu'));
  });

  test('that is suspended gives way to the operator’s address', async () => {
    const { server } = await openOrders();
    await letTimePass(100);
    server.handle({ getMe: () => Promise.reject(new Refusal('account_suspended', { contact: 'salam@sesafar.test' })) });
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
    expect(useDraft.getState()).toEqual({ notes: 'Two beds', restored: true });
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
