import type { Caller } from '../cast';
import { once } from '../once';
import { admin, all, except, family, idOf, partners, row, users } from '../row';
import type { Scene } from '../scene';

const bothSides: Caller[] = ['owner', 'partner'];
const readers: Caller[] = [...bothSides, 'admin'];
const reporters = except(users, 'admin');
const withPartner = { of: 'with the partner' };

const chat = once(async (s) => {
  const { id } = await s.owner.openThread({ orderId: s.order.id, with: 'partner' });
  const [text, key] = ['Ibu saya tidak kuat naik tangga', await s.given.file(s.owner)];
  await s.owner.postMessage({ id, text, attachmentKey: key });
  s.secrets['message to the partner'] = { text, for: readers };
  return { id, key };
});
const threadId = async (s: Scene) => ({ threadId: (await chat(s)).id });
const partnersMessage = async (s: Scene) => s.partner.postMessage({ id: (await chat(s)).id, text: 'Transfer ke saya' });

async function copy(s: Scene) {
  const { items } = await s.owner.shareDocuments({ id: s.order.id, documentIds: [s.passport.id] });
  return { id: s.order.id, documentId: s.passport.id, copyId: items.at(-1)!.id };
}

async function report(s: Scene) {
  await s.stranger.sendReport({ kind: 'offering', subjectId: s.offering.id, reason: 'spam' });
  return idOf((await s.admin.listReports()).items[0]!);
}
const review = once((s) => s.fresh.review());

export const partnerChatRows = [
  row('openThread', bothSides, (s) => ({ orderId: s.order.id, with: 'partner' }), withPartner),
  row('getThread', readers, (s) => idOf(chat(s)), withPartner),
  row('listMessages', readers, (s) => idOf(chat(s)), withPartner),
  row('listThreads', [...family, 'partner', 'admin'], (s) => ({ about: s.order.id, with: 'partner' }), withPartner),
  row('listPartnerThreads', partners),
  row('countUnreadPartnerThreads', partners),
  row('getChatAttachment', readers, chat, withPartner),
  row('thread:join', readers, threadId, withPartner),
  row('message:send', bothSides, async (s) => ({ ...(await threadId(s)), text: 'Halo' }), withPartner),
  row('postMessage', bothSides, async (s) => ({ ...(await idOf(chat(s))), text: 'Halo' }), withPartner),
  row('markThreadRead', bothSides, async (s) => ({ ...(await idOf(chat(s))), seq: 1 }), withPartner),

  row('shareDocuments', ['owner'], (s) => ({ id: s.order.id, documentIds: [s.passport.id] })),
  row('listSharedDocuments', [...family, 'partner', 'admin'], (s) => idOf(s.order)),
  row('getSharedDocument', readers, copy),
  row('takeBackDocument', ['owner'], copy),
  row('listSentCopies', users),
  row('listCopyOpenings', ['owner'], async (s) => ({ id: (await copy(s)).copyId })),

  row(
    'sendReport',
    reporters,
    async (s) => ({ kind: 'review', subjectId: (await review(s)).id, reason: 'spam' }) as const,
  ),
  row('sendReport', [], (s) => ({ kind: 'offering', subjectId: s.draft.id, reason: 'spam' }), {
    of: 'of a draft',
    but: all(reporters, '404 not_found'),
  }),
  row(
    'sendReport',
    ['owner'],
    (s) =>
      partnersMessage(s).then(
        ({ threadId: subjectId, seq }) => ({ kind: 'message', subjectId, seq, reason: 'scam' }) as const,
      ),
    { of: 'of a message' },
  ),
  row('listReports', admin),
  row('getReport', admin, once(report)),
  row('decideReport', admin, async (s) => ({ ...(await report(s)), state: 'dismissed' }) as const),
  row('removeMessage', admin, (s) =>
    partnersMessage(s).then(({ threadId: id, seq }) => ({ id, seq, note: 'Penipuan' })),
  ),
];
