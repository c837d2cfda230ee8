import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  Badge,
  Button,
  Chip,
  ChipRow,
  Dialog,
  Drawer,
  RadioCard,
  Sheet,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { everyBox, layOut } from '../stand-ins/yoga';
import { letTimePass, press, renderApp } from './render-app';

const show = (part: ReactElement) => renderApp({ link: '/part', screens: { part: () => part } });
const setWindow = (width: number, fontScale = 1) =>
  Dimensions.set({ window: { width, height: 740, scale: 3, fontScale } });
const boxesOnScreen = async () => everyBox(await layOut(screen.toJSON()!));

beforeEach(() => setWindow(360));

test('strong text names no font family, which would make Android draw it regular', async () => {
  await show(
    <>
      <Text strong>Total</Text>
      <Button label="Pay" onPress={jest.fn()} />
      <Chip label="Visa" onPress={jest.fn()} />
      <Badge count={3} />
      <TextField code label="Code" value="" onChange={jest.fn()} />
    </>,
  );
  for (const drawn of [...screen.getAllByText(/^(Total|Pay|Visa|3)$/), screen.getByLabelText('Code')]) {
    const { fontFamily, fontWeight } = StyleSheet.flatten(drawn.props.style);
    expect([fontFamily, Number(fontWeight) >= 600]).toEqual([undefined, true]);
  }
});

test('at double text, a button and a chip wrap their words, and a short chip stays short', async () => {
  setWindow(360, 2);
  const label = 'Nama di paspor berbeda dari profil';
  await show(
    <>
      <Button label={label} onPress={jest.fn()} />
      <ChipRow>
        <Chip label={label} onPress={jest.fn()} />
        <Chip label="1" onPress={jest.fn()} />
      </ChipRow>
    </>,
  );
  const boxes = await boxesOnScreen();
  const words = boxes.filter(({ text, longestWord }) => text === label && longestWord > 0);
  expect(words.map(({ height, style }) => height / (2 * style.lineHeight!))).toEqual([2, 2]);
  expect(words.every(({ left, width }) => left + width <= 360)).toBe(true);
  expect(boxes.find(({ drawn }) => drawn.props.accessibilityLabel === '1')!.width).toBe(48);
});

test.each(Object.entries({ Dialog, Sheet, Drawer }))(
  'a long %s scrolls, and its footer stays in view',
  async (_, Frame) => {
    await show(
      <Frame visible title="Terms" onClose={jest.fn()} footer={<Button label="Agree" onPress={jest.fn()} />}>
        <Text>{'word '.repeat(900)}</Text>
      </Frame>,
    );
    await letTimePass(200);
    const boxes = await boxesOnScreen();
    const [around, panel] = ['modal-wrapper', 'modal-surface'].map((id) =>
      boxes.find(({ drawn }) => drawn.props.testID === id),
    );
    const filled = panel!.children.reduce((sum, { height }) => sum + height, 0);
    expect(filled).toBeGreaterThan(600);
    expect(filled).toBeLessThanOrEqual(Math.min(around!.children[0]!.height, 740));
  },
);

test('a row or a chip is one control, whatever Paper draws inside it', async () => {
  const changed = jest.fn();
  await show(
    <>
      <SwitchRow label="Adhan" value onChange={changed} />
      <RadioCard label="Wallet" selected onPress={changed} />
      <Chip label="Visa" selected onPress={changed} />
    </>,
  );
  expect(screen.queryByRole('button')).toBeNull();
  for (const role of ['switch', 'radio', 'checkbox']) {
    expect(screen.getByRole(role)).toBeChecked();
    await press(/./, role);
  }
  expect(changed.mock.calls).toEqual([[false], [], []]);
});

test('Paper’s animations stop when the device asks for less motion', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
  const Scale = () => <Text>{`Scale ${useTheme().animation.scale}`}</Text>;
  await show(<Scale />);
  expect(screen.getByText('Scale 0')).toBeOnTheScreen();
});

test('a drawer starts below the status bar', async () => {
  await show(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Drawer visible title="Filters" onClose={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
  await letTimePass(200);
  expect(screen.getByTestId('modal-wrapper')).toHaveStyle({ marginTop: 47, marginBottom: 0 });
});

describe('the side rail of a desk', () => {
  const rail = () => screen.getByLabelText('Main menu');
  const marked = () => within(rail()).getByRole('tab', { selected: true });
  beforeEach(() => setWindow(1280));

  test('stays beside every page, marks its tab, and opens a tab as it was left', async () => {
    const { currentLink } = await renderApp({ link: '/services?category=visa' });
    const first = rail();
    for (const [link, tab] of Object.entries({ '/compare': /Services/, '/articles': /Home/, '/about': /Dashboard/ })) {
      act(() => router.push(link));
      await letTimePass(0);
      expect(marked()).toHaveTextContent(tab);
    }
    expect(rail()).toBe(first);

    await press(/Orders/, 'tab');
    expect([currentLink(), router.canDismiss()]).toEqual(['/orders', false]);
    await press(/Services/, 'tab');
    expect(currentLink()).toBe('/services?category=visa');
  });

  test('keeps a page that was opened from its link for Back, and leaves Welcome alone', async () => {
    const { currentLink } = await renderApp({ link: '/about' });
    await press(/Orders/, 'tab');
    act(() => router.back());
    expect(currentLink()).toBe('/about');
    act(() => router.push('/welcome'));
    await letTimePass(0);
    expect(screen.queryByLabelText('Main menu')).toBeNull();
  });
});
