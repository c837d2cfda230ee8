import { expect, test } from 'vitest';
import { testStack } from './test-stack';

const { given } = await testStack();
const [admin, colleague] = [await given.admin(), await given.admin()];
const entriesAbout = async ({ id }: { id: string }) => (await admin.listAuditEntries({ aboutId: id })).items;

test('a document is named by its traveller, and of two rejections only the one that took effect is listed', async () => {
  const son = await given.pilgrim({ name: 'Ahmad Fauzi' });
  const { id: travellerId } = await son.addTraveller({ name: 'Maimunah' });
  const { id, fileKey } = await given.document(son, 'passport', { travellerId });
  await admin.getFile({ key: fileKey });
  await Promise.allSettled([
    admin.rejectDocument({ id, rejectReason: 'Blurred' }),
    colleague.rejectDocument({ id, rejectReason: 'Cut off' }),
  ]);

  const details = { holderName: 'Maimunah', documentType: 'passport' };
  const note = (await son.listDocuments()).items[0]!.rejectReason;
  expect(await entriesAbout(son)).toMatchObject([
    { action: 'rejectDocument', details, note },
    { action: 'getFile', details },
  ]);
});

test('acts on a company name the company, and an act that changed nothing is not listed', async () => {
  const { partner, offering } = await given.offering();
  for (const each of [admin, colleague]) {
    await each.takeDownOffering({ id: offering.id, note: 'No such hotel' });
    await each.suspendPartner({ id: partner.partnerId, note: 'Licence revoked' });
    await each.updateUser({ id: partner.id, status: 'suspended', walletEnabled: false });
  }
  const details = { holderName: 'Cahaya Zaitun' };
  expect(await entriesAbout(partner)).toMatchObject(
    ['suspendPartner', 'takeDownOffering', 'approvePartner'].map((action) => ({ action, details })),
  );
});

test('saving an article says whether it was published, scheduled or withdrawn', async () => {
  const editor = await given.admin();
  const { id } = await editor.createArticle({ kind: 'news', title: 'Visa', body: 'Baru.' });
  await editor.updateArticle({ id, publishedAt: given.inDays(5) });
  await editor.updateArticle({ id, publishedAt: given.inDays(-1) });
  await editor.updateArticle({ id, title: 'Visa baru' });
  await editor.updateArticle({ id, publishedAt: null });
  const { items } = await admin.listAuditEntries({ actorId: editor.id });
  expect(items.map(({ details }) => details.publication)).toEqual([
    'withdrawn',
    undefined,
    'published',
    'scheduled',
    undefined,
  ]);
});

test('cancelling says what was refunded, also when the admin left the amount to the default', async () => {
  const { pilgrim, order } = await given.confirmedOrder();
  for (const each of [admin, colleague]) await each.cancelOrder({ id: order.id, note: 'Ill' });
  expect(await entriesAbout(pilgrim)).toMatchObject([
    { details: { label: order.code, amountIdr: 1_000_000 }, note: 'Ill' },
  ]);
});
