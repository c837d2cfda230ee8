import { expect, test } from 'vitest';
import { withoutPersonalData } from './crash';

const HASH = '0123456789abcdef0123456789abcdef';
const script = `https://sesafar.example/_expo/static/js/web/index-${HASH}.js`;

test.each([
  ['Chrome', `    at Siti (${script}:12:345)\n    at ${script}:6:7`, `${HASH}.js:12:345\n${HASH}.js:6:7`],
  ['Safari and Firefox', `Siti@${script}:12:345\nforEach@[native code]`, `${HASH}.js:12:345`],
  ['Android', '    at Siti (address at index.android.bundle:1:2345678)', 'index.android.bundle:1:2345678'],
  ['iOS', '    at Siti (address at /var/containers/5F2A/Sesafar.app/main.jsbundle:1:99)', 'main.jsbundle:1:99'],
  ['a page', '    at https://sesafar.example/orders/0194f3a2?q=Siti:1:2', ''],
])("of a stack from %s, only places in the app's bundles are kept", (_from, stack, kept) => {
  const cleaned = withoutPersonalData({ name: 'Error', message: '', stack });
  expect(cleaned.stack).toBe(kept);
  expect(withoutPersonalData(cleaned)).toEqual(cleaned);
});

test.each([
  ["Cannot read properties of undefined (reading 'Siti')", 'Cannot read properties'],
  ["Cannot read property 'X7654321' of undefined", 'Cannot read property'],
  ['Unexpected token \'S\', "Siti Aminah" is not valid JSON', 'is not valid JSON'],
  ['Minified React error #31; visit https://react.dev/errors/31?args[]=Siti', 'Minified React error #31'],
  ['Minified React error #081234567890', ''],
  ['No passport for Siti Aminah', ''],
])('"%s" is kept as "%s"', (message, kept) => {
  const cleaned = withoutPersonalData({ name: 'TypeError', message, stack: '' });
  expect(cleaned).toEqual({ name: 'TypeError', message: kept, stack: '' });
  expect(withoutPersonalData(cleaned)).toEqual(cleaned);
});

test('a message that looks like a frame is not taken for one, and a long stack is cut short', () => {
  const message = 'main.jsbundle:812:34567890';
  const stack = `Error: ${message}${'\n    at f (main.jsbundle:1:2)'.repeat(100)}`;
  expect(withoutPersonalData({ name: 'Error', message, stack }).stack.split('\n')).toEqual(
    Array(30).fill('main.jsbundle:1:2'),
  );
});
