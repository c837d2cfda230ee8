import { lostCard } from '@sesafar/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { Button } from '@/components/ui';
import { useSignOut } from '@/hooks/use-session';
import { createAuth } from '@/lib/auth';
import { phoneServices } from '@/platform/phone';
import { useSession } from '@/stores/session';
import { openSession } from '../stand-ins/fake-accounts';
import { onePage } from '../stand-ins/fake-data';
import { createFakeServer } from '../stand-ins/fake-server';
import { aUser, newId } from '../stand-ins/records';
import { everythingInAsyncStorage, letTimePass, press, renderApp, type } from './render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

function SignOut() {
  const signOut = useSignOut();
  return <Button label="Sign out" onPress={() => void signOut()} />;
}

async function withEditedCard() {
  const user = aUser();
  const server = createFakeServer();
  const stayAt = (makkahHotel: string) =>
    server.handle({ listLostCards: () => onePage([lostCard.parse({ id: user.id, name: user.name, makkahHotel })]) });
  stayAt('Dar Ajyad');
  const app = await renderApp({ link: '/lost', user, server, screens: { 'sign-out': SignOut } });
  await screen.findByText('Dar Ajyad');
  await press('Edit card');
  await type('Medical notes', 'Metformin 500 mg');
  await press('Save card');
  return { ...app, stayAt };
}

test('a fresh install that has never been online calls an ambulance with one tap', async () => {
  const server = createFakeServer();
  server.setOnline(false);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ link: '/umrah/health', server });
  await press('Call Ambulance, 997');
  expect(openURL).toHaveBeenLastCalledWith('tel:997');
  expect(screen.getByRole('button', { name: 'Call All emergencies, 911' })).toBeOnTheScreen();
});

test('911 and 997 stay beside an urgent number that an admin has added', async () => {
  const server = createFakeServer();
  const office = { id: newId(), number: '+966500000000', name: { id: 'Posko', en: 'Office' }, urgent: true };
  server.handle({ listEmergencyNumbers: () => onePage([office]) });
  await renderApp({ link: '/tools/emergency', server });
  for (const name of [/^Call Office/, 'Call Ambulance, 997', 'Call All emergencies, 911'])
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the lost card keeps what was typed, and still follows a change of hotel', async () => {
  const { stayAt, restart } = await withEditedCard();
  stayAt('Menara Multazam');
  await restart();
  expect(await screen.findByText('Menara Multazam')).toBeOnTheScreen();
  expect(screen.getByText('Metformin 500 mg')).toBeOnTheScreen();
});

test('the lost card stays open when the session runs out, and Welcome leads back to it offline', async () => {
  const { server, restart, currentLink } = await withEditedCard();
  server.data.accessTokens.clear();
  server.data.refreshTokens.clear();
  await restart();
  await letTimePass(1000);
  expect(useSession.getState().user).toBeNull();
  expect(currentLink()).toBe('/lost');

  act(() => server.setOnline(false));
  await restart('/');
  await press('I am lost');
  expect(await screen.findByText('Dar Ajyad')).toBeOnTheScreen();
  expect(screen.getByText('Metformin 500 mg')).toBeOnTheScreen();
});

test('signing out wipes the lost card from the device', async () => {
  await withEditedCard();
  expect(await everythingInAsyncStorage()).toContain('Metformin');
  act(() => router.push('/sign-out'));
  await press('Sign out');
  expect(await everythingInAsyncStorage()).not.toMatch(/Metformin|Dar Ajyad/);
});

test('what a guest typed on the card moves into the account, and is gone after signing out', async () => {
  const { server } = await renderApp({ link: '/lost', screens: { 'sign-out': SignOut } });
  await press('Edit card');
  await type('Name', 'Sumarni');
  await type('Medical notes', 'Metformin 500 mg');
  await press('Save card');
  await act(() => createAuth(phoneServices('')).signIn(openSession(server.data, aUser())));
  expect(await screen.findByText('Metformin 500 mg')).toBeOnTheScreen();
  act(() => router.push('/sign-out'));
  await press('Sign out');
  expect(await everythingInAsyncStorage()).not.toContain('Metformin');
});

test('a number typed for one leader does not stay beside the name of the next', async () => {
  const [user, server] = [aUser(), createFakeServer()];
  const ledBy = (leaderName: string) =>
    server.handle({ listLostCards: () => onePage([lostCard.parse({ id: user.id, name: user.name, leaderName })]) });
  ledBy('Ahmad Fauzi');
  const { restart } = await renderApp({ link: '/lost', user, server });
  await screen.findByText('Ahmad Fauzi');
  await press('Edit card');
  await type('Leader’s phone', '+966500000100');
  await press('Save card');
  expect(await screen.findByText('+966 50 000 0100')).toBeOnTheScreen();
  ledBy('Hasan Basri');
  await restart();
  expect(await screen.findByText('Hasan Basri')).toBeOnTheScreen();
  expect(screen.queryByText('+966 50 000 0100')).toBeNull();
});

test('the dua counter ticks at each tap, and buzzes otherwise at the goal', async () => {
  await renderApp({ link: '/tools/counter' });
  await screen.findByText('of 33');
  fireEvent.press(screen.getByText('7'));
  for (let done = 0; done < 7; done++) await press(`Count one. Now ${done}`);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(6);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});
