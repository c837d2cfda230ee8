import { act, screen } from '@testing-library/react-native';
import { createFakeServer } from '../stand-ins/fake-server';
import { aUser, newId } from '../stand-ins/records';
import { letTimePass, press, renderApp } from './render-app';

test('a notice opened offline is read at once, and one for a removed traveller opens nobody else’s documents', async () => {
  const user = aUser();
  const notice = { id: '7', userId: user.id, title: 'Photo rejected', body: 'Blurred', read: false };
  const server = createFakeServer({
    notifications: [{ ...notice, target: `/documents?traveller=${newId()}`, createdAt: new Date().toISOString() }],
  });
  server.handle({ markNotificationsRead: () => void (server.data.notifications[0]!.read = true) });
  const { restart } = await renderApp({ user, server, link: '/notifications' });
  await screen.findByText('1 unread');
  act(() => server.setOnline(false));
  await press(/Photo rejected/);
  expect(await screen.findByText('This traveller has been removed')).toBeOnTheScreen();

  await restart('/notifications');
  await screen.findByText('Photo rejected');
  expect(screen.queryByText(/^(New|1 unread)$/)).toBeNull();
  act(() => server.setOnline(true));
  await letTimePass(2000);
  expect(server.callsTo('markNotificationsRead')).toMatchObject([{ input: { ids: ['7'] } }]);
});
