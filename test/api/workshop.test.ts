import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { bundleServer } from '../../scripts/bundle-server';
import { heaviestLostCard } from '../support/lost-cards';
import { testStack, times } from './test-stack';

const { given, guest } = await testStack();

test('the request thread does not even load what makes or opens a PDF or a spreadsheet', async () => {
  const code = await readFile(await bundleServer(), 'utf8');
  expect(new Set(code.match(/(?<=")(express(?=")|pdfkit|unpdf|write-excel-file)/g))).toEqual(new Set(['express']));
});

test('other requests are answered all the while that twenty lost cards full of ﷺ are made', async () => {
  const pilgrim = await given.pilgrim();
  let [made, answered] = [0, 0];
  const cards = Promise.all(times(20, () => pilgrim.printLostCard(heaviestLostCard).finally(() => made++)));
  for (; made < 20; answered++) await guest.getLiveness();

  expect(new Set((await cards).map(({ type }) => type))).toEqual(new Set(['application/pdf']));
  expect(answered).toBeGreaterThan(made);
});
