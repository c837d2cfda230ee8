import { expect, test } from 'vitest';
import { readSettings } from '../../apps/server/src/settings';

test.each([
  'media.example.com/murottal',
  'https://media.example.com/murottal?key=1',
  'https://me:pw@media.example.com',
])('the server refuses %s as the address of its recitation', (RECITATION_URL) =>
  expect(() => readSettings({ RECITATION_URL })).toThrow('RECITATION_URL'),
);
