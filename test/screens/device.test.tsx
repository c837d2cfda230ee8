import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Refusal } from '@sesafar/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { AboveKeyboard, ConfirmDialog, DateField, MenuSheet, Sheet } from '@/components/ui';
import { describeError } from '@/lib/describe-error';
import { restoreDevice } from '@/lib/device-storage';
import { createAccountStore } from '@/stores/account-store';
import { fitBackButton } from '../stand-ins/back-button';
import { aUser } from '../stand-ins/records';
import { letTimePass, press, renderApp, type } from './render-app';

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

  test('the keyboard leaves no gap behind', async () => {
    await show(() => <AboveKeyboard testID="page" />);
    const page = await screen.findByTestId('page');
    fireEvent(page, 'layout', { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } });
    async function report(event: string, screenY: number, height: number): Promise<void> {
      await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height } }));
    }

    await report('keyboardDidShow', 500, 252);
    expect(page).toHaveStyle({ paddingBottom: 300 });
    await report('keyboardDidHide', 728, 0);
    expect(page).toHaveStyle({ paddingBottom: 0 });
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
