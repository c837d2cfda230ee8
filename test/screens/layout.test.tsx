import { sizes } from '@sesafar/design-tokens';
import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions, Platform, View } from 'react-native';
import { Button, Chip, Dialog, Drawer, Notice, Row, Sheet, Text } from '@/components/ui';
import { QiblaDial } from '@/components/umrah/qibla/QiblaDial';
import { ServicesContext } from '@/contexts/services';
import { addWords } from '@/lib/i18n';
import * as umrahWords from '@/locales/en/umrah';
import { phoneServices } from '@/platform/phone';
import { type Box, everyBox, layOut } from '../stand-ins/yoga';
import { layoutFaults } from './layout-faults';
import { renderApp } from './render-app';

addWords({ en: umrahWords, id: umrahWords });

async function draw(part: ReactElement, width: number, fontScale = 1): Promise<Box[]> {
  Dimensions.set({ window: { width, height: 740, scale: 3, fontScale } });
  await renderAsync(<ServicesContext value={phoneServices('https://api.sesafar.test')}>{part}</ServicesContext>);
  return everyBox(await layOut(screen.toJSON()!));
}

test.each([1, 2])('a notice’s button drops under its message, with text at %d times its size', async (fontScale) => {
  const body = 'Notifications are off for Sesafar, so no reminder can ring.';
  const action = { label: 'Open the phone’s settings', onPress: jest.fn() };
  const boxes = await draw(<Notice body={body} action={action} />, 328, fontScale);
  expect(boxes.findLast(({ text }) => text === body)!.width).toBeGreaterThan(250);
});

test('a growing button takes a line of its own when its label has no room beside the price', async () => {
  const label = 'Konfirmasi dan bayar';
  const boxes = await draw(
    <Row wrap>
      <View style={{ width: 240 }} />
      <Button grow label={label} onPress={jest.fn()} />
    </Row>,
    328,
  );
  expect(boxes[1]!.children[1]).toMatchObject({ left: 0, width: 328 });
  expect(await layoutFaults()).toEqual([]);
});

test('a button and a chip that are as wide as their words keep them on one line', async () => {
  await draw(
    <Row>
      <Button small label="Bayar" onPress={jest.fn()} />
      <Button variant="link" label="Ubah" onPress={jest.fn()} />
      <Chip label="Semua" onPress={jest.fn()} />
    </Row>,
    328,
  );
  expect(await layoutFaults()).toEqual([]);
});

test.each([
  ['sheet', Sheet, false],
  ['tall sheet', Sheet, true],
  ['drawer', Drawer, false],
  ['dialog', Dialog, false],
])('a %s with a long form keeps its title and its button in the window', async (_, Overlay, tall) => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 3, fontScale: 1.3 } });
  const part = () => (
    <Overlay
      visible
      tall={tall}
      title="Jemaah"
      onClose={jest.fn()}
      footer={<Button label="Simpan" onPress={jest.fn()} />}
    >
      <View style={{ height: 2000 }} />
    </Overlay>
  );
  await renderApp({ link: '/part', screens: { part } });
  await screen.findByText('Simpan');
  const texts = everyBox(await layOut(screen.toJSON()!)).filter(({ longestWord }) => longestWord > 0);
  expect(texts.find(({ text }) => text === 'Jemaah')!.top).toBeGreaterThan(0);
  const save = texts.find(({ text }) => text === 'Simpan')!;
  expect(save.top).toBeGreaterThan(500);
  expect(save.top + save.height).toBeLessThan(640);
  expect(await layoutFaults()).toEqual([]);
});

test.each([280, 380])('the qibla dial is round in a column of %d', async (width) => {
  const boxes = await draw(<QiblaDial bearing={295} />, width);
  const side = Math.min(width, sizes.dial);
  expect(boxes.find(({ drawn }) => drawn.props.role === 'img')).toMatchObject({ width: side, height: side });
});

test('the check that every route passes finds what Yoga draws unlike a browser', async () => {
  await draw(
    <View style={{ alignItems: 'center' }}>
      <View style={{ width: '100%', maxWidth: 320, aspectRatio: 1 }} />
      <View style={{ width: '100%', flexDirection: 'row', flexWrap: 'wrap' }}>
        <Text style={{ flexGrow: 1 }}>Pembayaran</Text>
        <View style={{ width: 370 }} />
      </View>
    </View>,
    380,
  );
  expect((await layoutFaults()).join('\n')).toMatch(/shape: 320 × 380.*never wraps.*narrower than a word: 10 /s);
});

if (Platform.OS === 'android') {
  test('text that may grow no further keeps its line height too', async () => {
    const [, plain] = await draw(<Text maxScale={1.25}>Beranda</Text>, 360);
    await screen.unmountAsync();
    const [, enlarged] = await draw(<Text maxScale={1.25}>Beranda</Text>, 360, 2);
    expect(enlarged!.style.lineHeight).toBe(plain!.style.lineHeight! * 1.25);
    expect(enlarged!.drawn.props.allowFontScaling).toBe(false);
  });
}
