import { expect, test } from 'vitest';
import { hire } from '../support/staff';
import { outcomeOf, testStack } from './test-stack';

const { given } = await testStack();
const sale = await given.offering();
const { partner } = sale;

/** A daughter travels with her father, and has sent his photo and not her own passport. */
async function givenCopy() {
  const pilgrim = await given.pilgrim();
  const father = await pilgrim.addTraveller({ name: 'Slamet' });
  const [passport, photo] = [
    await given.document(pilgrim),
    await given.document(pilgrim, 'photo', { travellerId: father.id }),
  ];
  const { order } = await given.paidOrder({ ...sale, pilgrim, checkout: { travellerIds: [pilgrim.id, father.id] } });
  const { id } = order;
  expect((await partner.listSharedDocuments({ id })).items).toEqual([]);
  await pilgrim.shareDocuments({ id, documentIds: [photo.id] });
  return { pilgrim, father, passport, photo, id, copy: { id, documentId: photo.id } };
}

test('the partner opens only what was sent, and its owner sees each opening and by whom', async () => {
  const { pilgrim, passport, photo, id, copy } = await givenCopy();
  const clerk = await hire(partner, await given.pilgrim({ name: 'Fitri Handayani' }));
  const bytes = async (file: Promise<Blob>) => Buffer.from(await (await file).arrayBuffer());
  expect(await bytes(partner.getSharedDocument(copy))).toEqual(await bytes(pilgrim.getFile({ key: photo.fileKey })));
  await clerk.getSharedDocument(copy);
  await pilgrim.getSharedDocument(copy);
  expect(await outcomeOf(partner.getSharedDocument({ id, documentId: passport.id }))).toBe('404 not_found');
  expect(await outcomeOf(partner.getFile({ key: photo.fileKey }))).toBe('403 forbidden');

  const { items } = await pilgrim.shareDocuments({ id, documentIds: [photo.id, photo.id] });
  expect(items).toMatchObject([{ travellerName: 'Slamet', live: true, openCount: 2 }]);
  expect((await pilgrim.listCopyOpenings({ id: items[0]!.id })).items).toMatchObject([
    { byName: 'Fitri Handayani' },
    { byName: 'Hasan Basri' },
  ]);
  expect((await pilgrim.listNotifications()).items.filter(({ title }) => title.includes('opened'))).toHaveLength(1);

  const { id: travellerId } = await pilgrim.addTraveller({ name: 'Rizky' });
  const ofStayer = await given.document(pilgrim, 'photo', { travellerId });
  expect(await outcomeOf(pilgrim.shareDocuments({ id, documentIds: [ofStayer.id] }))).toBe('400 invalid_request');
});

const endings: Record<string, (made: Awaited<ReturnType<typeof givenCopy>>) => Promise<unknown>> = {
  'it is taken back': ({ pilgrim, copy }) => pilgrim.takeBackDocument(copy),
  'the order ends': ({ pilgrim, id }) => pilgrim.cancelOrder({ id }),
  'its traveller withdraws': ({ pilgrim, father, id }) => pilgrim.withdrawTravellers({ id, travellerIds: [father.id] }),
  'the document is replaced': ({ pilgrim, father }) => given.document(pilgrim, 'photo', { travellerId: father.id }),
  'the document is deleted': ({ pilgrim, photo }) => pilgrim.deleteDocument({ id: photo.id }),
};

test.each(Object.entries(endings))('a copy is gone when %s, and its openings stay on record', async (_when, end) => {
  const made = await givenCopy();
  const { pilgrim, id, copy } = made;
  await partner.getSharedDocument(copy);
  await end(made);
  expect(await outcomeOf(partner.getSharedDocument(copy))).toBe('404 not_found');
  expect((await partner.listSharedDocuments({ id })).items).toEqual([]);
  expect((await pilgrim.listSentCopies()).items).toEqual([]);
  expect((await pilgrim.listSharedDocuments({ id })).items).toMatchObject([{ live: false, openCount: 1 }]);
});
