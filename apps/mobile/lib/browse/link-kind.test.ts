import { expect, test } from 'vitest';
import { linkKind } from './link-kind';

test('an article links to a screen, a page, an address or a phone', () => {
  expect(['/explore?city=makkah', 'HTTPS://example.test/a', 'mailto:a@example.test', 'tel:911'].map(linkKind)).toEqual([
    'app',
    'outside',
    'outside',
    'outside',
  ]);
});

test.each([
  'javascript:alert(1)',
  ' JaVaScRiPt:alert(1)',
  'java\tscript:alert(1)',
  'data:text/html,x',
  'file:///a',
  'intent://a',
  '//example.test',
  '/\\example.test',
  '/\t/example.test',
  'tel:*21*1#',
  '',
])('%j is no link', (href) => expect(linkKind(href)).toBeUndefined());
