import { beforeAll, expect, test } from 'vitest';
import { sampleOfferings } from '../../dev/samples/offerings';
import { companies } from '../../dev/samples/partners';
import { searchPhrases } from '../support/search-phrases';
import { testStack } from './test-stack';

const { given, guest } = await testStack();

beforeAll(() =>
  Promise.all(
    Object.entries(companies).map(async ([name, { category, companyName }]) => {
      const partner = await given.partner({ category, companyName });
      for (const { slots, ...details } of sampleOfferings.filter(({ seller }) => seller === name)) {
        const dated = slots.map((slot) => ({
          ...slot,
          startDate: given.inDays(slot.from),
          endDate: given.inDays(slot.to),
        }));
        await partner.publishOffering(await partner.createOffering({ ...details, slots: dated }));
      }
    }),
  ),
);

test('at least 57 of sixty phrases put a right offering in the first three', async () => {
  const missed = [];
  for (const [q, right] of searchPhrases) {
    const titles = (await guest.listOfferings({ q, limit: 3 })).items.map(({ title }) => title);
    if (!titles.some((title) => right.some((start) => title.startsWith(start))))
      missed.push(`${q}: ${titles.join('; ')}`);
  }
  expect(searchPhrases).toHaveLength(60);
  expect(searchPhrases.length - missed.length, missed.join('\n')).toBeGreaterThanOrEqual(57);
});

test('no two sample offerings of a category share a cover', () => {
  const covers = sampleOfferings.map(({ seller, art }) => `${companies[seller].category} ${art[0]}`);
  expect(covers).toEqual([...new Set(covers)]);
});
