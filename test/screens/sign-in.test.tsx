import { Refusal } from '@sesafar/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '@/lib/connection-error';
import { phoneServices } from '@/platform/phone';
import { createFakeServer } from '../stand-ins/fake-server';
import { aUser } from '../stand-ins/records';
import { keychain } from '../stand-ins/secure-store';
import { everythingInAsyncStorage, letTimePass, press, renderApp, type } from './render-app';
import { askForCode, signIn } from './sign-in-steps';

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

  test('a clerk who was invited before she had an account lands on the invitation without its link', async () => {
    const { server, currentLink } = await renderApp();
    const invitation = {
      id: 'invitation',
      companyName: 'Cahaya Zaitun',
      target: 'wulan@example.com',
      name: null,
      state: 'invited',
      expiresAt: '2057-01-01T00:00:00.000Z',
      joinedAt: null,
    } as const;
    server.handle({ listEmployers: () => ({ items: [invitation], nextCursor: null }) });
    await signIn(server, invitation.target);
    await type('Full name', 'Wulan Sari');
    await waitFor(() => expect(screen.queryByRole('radio', { name: /Partner/ })).toBeNull());
    await press('Continue');
    await waitFor(() => expect(currentLink()).toBe('/partner/join'));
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

  test('with +62 chosen, a Saudi mobile is read as Saudi, and one that could be either is asked about', async () => {
    const { server } = await renderApp();
    await type('Phone number', '0561732123');
    await press('Send code');
    expect(await screen.findByText(/\+966 or \+62/)).toBeOnTheScreen();
    await type('Phone number', '٠٥٥ ١٢٣ ٤٥٦٧');
    await press('Send code');
    expect([...server.data.codes.keys()]).toEqual(['+966551234567']);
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
