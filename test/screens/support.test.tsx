import { router } from 'expo-router';
import { Refusal, type AppNotification } from '@sesafar/contract';
import { act, screen } from '@testing-library/react-native';
import type { NotificationChannel } from '@/platform/types/notification-channel';
import { createFakeServer, type FakeServer } from '../stand-ins/fake-server';
import { aUser } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

async function say(text: string): Promise<void> {
  await type('Message', text);
  await press('Send');
}

/** From the top of the screen down. */
const shown = (): unknown[] =>
  screen
    .queryAllByText(/^(Mine|Theirs) \d$/)
    .map(({ props }) => props.children)
    .reverse();
const stored = (server: FakeServer): string[] => server.chat.messages.map(({ text }) => text);

describe('chat', () => {
  test('nothing is lost, doubled or reordered when an acknowledgement is lost and the token expires', async () => {
    const { server } = await renderApp({ user: aUser(), link: '/help/chat' });
    await say('Mine 1');
    server.socket.dropAfterNext('message:send');
    await say('Mine 2');
    server.data.accessTokens.clear();
    server.chat.reply('Theirs 1');
    await say('Mine 3');
    await say('Mine 4');

    await letTimePass(5000);
    expect(stored(server)).toEqual(['Mine 1', 'Mine 2', 'Theirs 1', 'Mine 3', 'Mine 4']);
    expect(shown()).toEqual(stored(server));
    expect([screen.getAllByLabelText('Read').length, screen.getAllByLabelText('Sent').length]).toEqual([2, 2]);
    expect(server.chat.threads[0]?.userReadSeq).toBe(3);
  });

  test('events that come never, late or twice leave the right history', async () => {
    const { server } = await renderApp({ user: aUser(), link: '/help/chat' });
    await say('Mine 1');
    const late = server.chat.reply('Theirs 1', { unannounced: true });
    server.chat.reply('Theirs 2', { unannounced: true });
    act(() => {
      const newest = server.chat.reply('Theirs 3');
      for (const message of [late, newest]) server.socket.push('message:new', message);
    });
    await screen.findByText('Theirs 2');
    expect(shown()).toEqual(['Mine 1', 'Theirs 1', 'Theirs 2', 'Theirs 3']);
  });

  test('offline it says so, and history, outbox and draft survive a restart', async () => {
    const { server, restart } = await renderApp({ user: aUser(), link: '/help/chat' });
    await say('Mine 1');
    act(() => server.setOnline(false));
    await say('Mine 2');
    await type('Message', 'Half a thought');

    await restart();
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect([shown(), stored(server)]).toEqual([['Mine 1', 'Mine 2'], ['Mine 1']]);

    act(() => server.setOnline(true));
    await letTimePass(2000);
    expect(stored(server)).toEqual(['Mine 1', 'Mine 2']);
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  test('signing out warns of a message that has not been sent', async () => {
    const { server } = await renderApp({ user: aUser(), link: '/help/chat' });
    await say('Mine 1');
    act(() => server.setOnline(false));
    await say('Mine 2');
    act(() => router.push('/profile'));
    await press(/^\W*Sign out\W*$/);
    expect(screen.getByText('A message has not been sent yet. Signing out discards it.')).toBeOnTheScreen();
  });

  test('a refused message says why and waits for a retry, without holding up the next', async () => {
    const { server } = await renderApp({ user: aUser(), link: '/help/chat' });
    await say('Mine 1');
    jest.spyOn(server.socket, 'emitWithAck').mockResolvedValueOnce({ ok: false, ...new Refusal('forbidden').toJSON() });
    await say('Mine 2');
    await say('Mine 3');
    expect(screen.getByText(/^Not sent\. This account is not allowed/)).toBeOnTheScreen();
    await press('Try again');
    expect(stored(server)).toEqual(['Mine 1', 'Mine 3', 'Mine 2']);
  });
});

describe('notifications', () => {
  async function openWithChannel(permitted: boolean) {
    const user = aUser();
    const listed: AppNotification = {
      id: '1',
      userId: user.id,
      title: 'Ticket answered',
      body: 'Read it',
      target: '/help',
      read: false,
      createdAt: new Date().toISOString(),
    };
    const server = createFakeServer({ notifications: [listed] });
    server.handle({ markNotificationsRead: () => void (listed.read = true) });
    const channel: NotificationChannel = {
      register: () => Promise.resolve(permitted),
      onMessage(listener) {
        listener({ ...listed, title: 'Just arrived' });
        return () => undefined;
      },
    };
    return renderApp({ user, server, link: '/orders', services: { createNotificationChannel: () => channel } });
  }

  test('with permission denied nothing pops up, and the bell, the list and its links still work', async () => {
    const { currentLink, server } = await openWithChannel(false);
    await press('Notifications, 1 unread');
    expect(screen.queryByText('Just arrived')).toBeNull();
    await press(/Ticket answered/);
    expect(currentLink()).toBe('/help');
    expect(server.callsTo('markNotificationsRead')).toMatchObject([{ input: { ids: ['1'] } }]);
  });

  test('with permission, what the channel brings shows at once and opens its target', async () => {
    const { currentLink } = await openWithChannel(true);
    expect(await screen.findByText('Just arrived')).toBeOnTheScreen();
    await press('Open');
    expect(currentLink()).toBe('/help');
  });
});
