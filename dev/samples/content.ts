import type { Input } from '@sesafar/contract';
import { articleKinds } from '@sesafar/rules';
import { experiences } from './articles/experiences';
import { guides } from './articles/guides';
import { inEnglish } from './articles/in-english';
import { news } from './articles/news';
import { artPhoto, uploadPicture } from './pictures';
import type { Story } from './world';

const articles = { article: guides, news, experience: experiences };

const videos: Input<'addVideo'>[] = [
  {
    kind: 'live',
    title: 'Masjidil Haram, Makkah',
    sourceId: 'kaaba-live',
    scene: 'kaaba',
    description: 'Suasana tawaf dan salat berjemaah, sepanjang hari.',
  },
  {
    kind: 'live',
    title: 'Masjid Nabawi, Madinah',
    sourceId: 'nabawi-live',
    scene: 'nabawi',
    description: 'Dari pelataran dan ruang salat Masjid Nabawi.',
  },
  {
    kind: 'guide',
    title: 'Cara mengenakan kain ihram',
    sourceId: 'flight-ihram',
    scene: 'flight',
    description: 'Agar kain tidak mudah lepas dan aurat tetap tertutup.',
  },
  {
    kind: 'guide',
    title: 'Tawaf, putaran demi putaran',
    sourceId: 'kaaba-tawaf',
    scene: 'kaaba',
    description: 'Mulai dari Hajar Aswad, dengan Ka’bah di sebelah kiri.',
  },
  {
    kind: 'guide',
    title: 'Sa’i dan tahalul',
    sourceId: 'mountain-sai',
    scene: 'mountain',
    description: 'Tujuh perjalanan dari Safa, berakhir di Marwah.',
  },
  {
    kind: 'religious',
    title: 'Makna talbiyah',
    sourceId: 'skyline-talbiyah',
    scene: 'skyline',
    description: 'Kajian singkat sebelum berangkat.',
  },
  {
    kind: 'religious',
    title: 'Adab berziarah di Madinah',
    sourceId: 'quba-adab',
    scene: 'dates',
    description: 'Menjadi tamu yang baik di kota Nabi.',
  },
];

const numbers: Input<'addEmergencyNumber'>[] = [
  { number: '937', name: { id: 'Konsultasi kesehatan', en: 'Health advice' } },
  { number: '1966', name: { id: 'Pusat layanan jemaah', en: 'Pilgrim care centre' } },
  { number: '999', name: { id: 'Polisi', en: 'Police' } },
  { number: '998', name: { id: 'Pemadam kebakaran', en: 'Fire service' } },
  { number: '+966503609667', name: { id: 'KJRI Jeddah', en: 'Indonesian consulate, Jeddah' } },
];

export const content: Story = ({ at, stack, logins: { admin } }) => {
  for (const kind of articleKinds) {
    for (const { cover, daysAgo, ...text } of [...articles[kind], ...inEnglish[kind]]) {
      at(-(daysAgo ?? 1), async () =>
        admin.createArticle({
          ...text,
          kind,
          coverKey: await uploadPicture(admin, artPhoto(cover)),
          publishedAt: daysAgo ? stack.clock.now().toISOString() : null,
        }),
      );
    }
  }
  at(-30, async () => {
    for (const video of videos) await admin.addVideo(video);
    for (const number of numbers) await admin.addEmergencyNumber(number);
  });
  at(-9, () => admin.setExchangeRate({ idrPerSar: 4420 }));
  at(-2, () => admin.setExchangeRate({ idrPerSar: 4450, idrPerUsd: 16_690 }));
};
