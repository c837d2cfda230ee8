import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Refusal } from '@sesafar/contract';
import { act, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { ConfirmDialog, DateField, MenuSheet, Sheet, Text, useKeyboardHeight } from '@/components/ui';
import { useToday } from '@/hooks/use-trips';
import { formatClock, formatDate, formatDateTime } from '@/lib/dates';
import { describeError } from '@/lib/describe-error';
import { restoreDevice } from '@/lib/device-storage';
import { checkDeviceZone, hourOnDevice } from '@/lib/device-zone';
import { formatPastDay } from '@/lib/elapsed';
import { createAccountStore } from '@/stores/account-store';
import { fitBackButton } from '../stand-ins/back-button';
import { aUser } from '../stand-ins/records';
import { sensors } from '../stand-ins/sensors';
import { letTimePass, press, renderApp, type } from './render-app';

// The library's own mock, but with the real hook, which hears the phone's events.
jest.mock('react-native-keyboard-controller', () => {
  const native = { getConstants: () => ({}), addListener: jest.fn(), removeListeners: jest.fn() };
  require('react-native').NativeModules.KeyboardController = native;
  const { useKeyboardState } = jest.requireActual('react-native-keyboard-controller');
  return { ...jest.requireActual<object>('react-native-keyboard-controller/jest'), useKeyboardState };
});

const pressHardwareBack = fitBackButton();
const show = (part: () => ReactElement): Promise<unknown> => renderApp({ link: '/part', screens: { part } });

test.each(['{"state":{"dra', ''])('a store whose saved state is %j starts afresh', async (saved) => {
  await AsyncStorage.setItem('account.guest.notes', saved);
  await restoreDevice();
  expect(createAccountStore('notes', 1, { drafts: [] }).getState()).toEqual({ drafts: [] });
});

test('a store that is made late is whole at once, and keeps what is written to it straight away', async () => {
  await AsyncStorage.setItem('account.guest.late', JSON.stringify({ version: 1, state: { keys: ['saved'] } }));
  await renderApp();
  const store = createAccountStore('late', 1, { keys: [] as string[] });
  store.setState(({ keys }) => ({ keys: [...keys, 'new'] }));
  await letTimePass(100);
  expect(store.getState().keys).toEqual(['saved', 'new']);
});

test.each([
  [new Refusal('file_type', { found: 'HEIC' }), /is HEIC/],
  [new Refusal('file_type', { reason: 'unreadable' }), /damaged/],
  [new Refusal('file_too_large', { reason: 'pixels', maxMegapixels: 50 }), /over 50 megapixels/],
  [new Refusal('file_type', { reason: 'password' }), /needs a password/],
  [new Refusal('phone_unsupported', { reason: 'landline' }), /not a mobile number/],
  [new Refusal('address_refused'), /Check the address/],
])('a refusal is explained by its real cause (%#)', (refusal, sentence) => {
  expect(describeError(refusal)).toMatch(sentence);
});

test('the app follows a keyboard that grows while it is open', async () => {
  await show(function Typing() {
    return <Text>{`Keyboard: ${useKeyboardHeight()}`}</Text>;
  });
  for (const [event, height] of [
    ['Show', 300],
    ['Show', 420],
    ['Hide', 0],
  ]) {
    await act(async () => DeviceEventEmitter.emit(`KeyboardController::keyboardDid${event}`, { height }));
    expect(await screen.findByText(`Keyboard: ${height}`)).toBeOnTheScreen();
  }
});

test('after a flight, the times and days on an open screen are those of the new zone', async () => {
  const landing = '2027-03-15T22:30:00+03:00';
  sensors.timeZone = 'Asia/Jakarta';
  await show(function Landing() {
    useTranslation();
    return (
      <Text>{[formatDateTime(landing), formatPastDay(landing), useToday(), formatDate('2027-03-15')].join(' | ')}</Text>
    );
  });
  jest.setSystemTime(new Date('2027-03-16T05:00:00+03:00'));
  await letTimePass(1000);
  await screen.findByText('16 Mar 2027, 02:30 | Today | 2027-03-16 | 15 Mar 2027');

  for (const [timeZone, shown] of Object.entries({
    'Asia/Riyadh': '15 Mar 2027, 22:30 | Yesterday | 2027-03-16 | 15 Mar 2027',
    'America/New_York': '15 Mar 2027, 15:30 | Today | 2027-03-15 | 15 Mar 2027',
  })) {
    sensors.timeZone = timeZone;
    await letTimePass(1000);
    expect(screen.getByText(shown)).toBeOnTheScreen();
    expect(formatClock('16:30')).toBe('16:30');
  }
});

test.each([
  ['Asia/Riyadh', '2027-03-15', '2027-03-15T00:00+03:00'],
  ['Australia/Sydney', '2027-10-03', '2027-10-03T00:00+10:00'],
  ['No/Such_Zone', '2027-03-15', '2027-03-15T00:00'],
])('in %s, the calendar and the date picker are given %s as it begins there', (timeZone, date, instant) => {
  sensors.timeZone = timeZone;
  checkDeviceZone();
  expect(hourOnDevice(date, 0)).toEqual(new Date(instant));
});

if (Platform.OS === 'ios') {
  const question = <ConfirmDialog visible title="Sure?" confirmLabel="Yes" onConfirm={jest.fn()} onClose={jest.fn()} />;
  const presented = (): number => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible).length;

  test('a question over a sheet shares its modal', async () => {
    await show(() => (
      <Sheet visible title="Form" onClose={jest.fn()}>
        {question}
      </Sheet>
    ));
    expect(await screen.findByText('Sure?')).toBeOnTheScreen();
    expect(presented()).toBe(1);
  });

  test('a dialog that follows a menu waits for the menu to be dismissed', async () => {
    await show(function MenuThenQuestion() {
      const [asking, setAsking] = useState(false);
      const item = { icon: 'trash', label: 'Delete', onPress: () => setAsking(true) } as const;
      return asking ? question : <MenuSheet visible title="Menu" items={[item]} onClose={jest.fn()} />;
    });
    await press(/Delete/);
    expect(presented()).toBe(0);
    expect(await screen.findByText('Sure?')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  test('the date picker reaches back to a birth before 1970', async () => {
    await show(() => <DateField label="Born" max="2027-01-01" value={null} onChange={jest.fn()} />);
    await press(/Born/);
    const [{ minimumDate }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    expect(minimumDate?.getFullYear()).toBe(1900);
  });

  test('the back button leads up from a screen that a link opened', async () => {
    const { currentLink } = await renderApp({ user: aUser(), link: '/help' });
    await screen.findByRole('button', { name: 'Back' });
    await pressHardwareBack();
    expect(currentLink()).toBe('/dashboard');
  });

  test('the back button leads from the code to the number', async () => {
    await renderApp({ link: '/welcome' });
    await type('Phone number', '0812 0000 0001');
    await press('Send code');
    await screen.findByLabelText('Sign-in code');
    await pressHardwareBack();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0812 0000 0001');
  });
}
