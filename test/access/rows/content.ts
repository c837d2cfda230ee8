import { faqTopics } from '@sesafar/rules';
import { admin, anyone, idOf, row, users } from '../row';
import type { Scene } from '../scene';

const hiddenDraft = { of: 'a draft', others: '404 not_found' };
const article = { kind: 'news', title: 'Kabar', body: 'Isi' } as const;
const video = { kind: 'guide', title: 'Tawaf', sourceId: 'tawaf' } as const;
const faq = { topic: faqTopics[0], question: { id: 'Apa?', en: 'What?' }, answer: { id: 'Ini.', en: 'This.' } };
const ambulance = { name: { id: 'Ambulans', en: 'Ambulance' }, number: '997' };

const newArticle = (s: Scene) => idOf(s.admin.createArticle(article));
const newVideo = (s: Scene) => idOf(s.admin.addVideo(video));
const anyFaq = async (s: Scene) => idOf((await s.admin.listFaq()).items.at(-1) ?? s.admin.addFaqEntry(faq));
const anyNumber = async (s: Scene) =>
  idOf((await s.admin.listEmergencyNumbers()).items[0] ?? s.admin.addEmergencyNumber(ambulance));

export const contentRows = [
  row('listArticles', anyone),
  row('getArticle', anyone, (s) => idOf(s.article)),
  row('getArticle', [], (s) => idOf(s.draftArticle), hiddenDraft),
  row('getArticleCover', anyone, (s) => ({ id: s.article.id, key: s.article.coverKey! })),
  row('getArticleCover', [], (s) => ({ id: s.article.id, key: s.orderFile.key }), {
    of: "an order's file",
    others: '404 not_found',
  }),
  row('saveArticle', users, (s) => idOf(s.article)),
  row('saveArticle', [], (s) => idOf(s.draftArticle), { ...hiddenDraft, but: { guest: '401', suspended: '403' } }),
  row('listSavedArticles', users),
  row('unsaveArticle', users, (s) => idOf(s.article)),
  row('listAllArticles', admin),
  row('getAnyArticle', admin, (s) => idOf(s.draftArticle)),
  row('createArticle', admin, () => article),
  row('updateArticle', admin, async (s) => ({ ...(await newArticle(s)), publishedAt: '2026-01-01' })),
  row('deleteArticle', admin, newArticle),

  row('listVideos', anyone),
  row('previewVideo', admin, () => ({ sourceId: video.sourceId })),
  row('addVideo', admin, () => video),
  row('updateVideo', admin, async (s) => ({ ...(await newVideo(s)), ...video, title: 'Tawaf wada' })),
  row('deleteVideo', admin, newVideo),

  row('listFaq', anyone),
  row('addFaqEntry', admin, () => faq),
  row('updateFaqEntry', admin, async (s) => ({ ...(await anyFaq(s)), ...faq, answer: { id: 'Itu.', en: 'That.' } })),
  row('raiseFaqEntry', admin, anyFaq),
  row('deleteFaqEntry', admin, anyFaq),

  row('listEmergencyNumbers', anyone),
  row('addEmergencyNumber', admin, () => ambulance),
  row('updateEmergencyNumber', admin, async (s) => ({ ...(await anyNumber(s)), ...ambulance, number: '937' })),
  row('deleteEmergencyNumber', admin, anyNumber),
  row('listExchangeRates', anyone),
  row('setExchangeRate', admin, () => ({ idrPerSar: 4300 })),
];
