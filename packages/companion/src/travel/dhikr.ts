import { spell, type Bilingual } from '../words';

export interface Saying {
  id: string;
  arabic: string;
  reading: Bilingual;
  meaning: Bilingual;
}

export const commonDhikr: [Saying, ...Saying[]] = [
  {
    id: 'tasbih',
    arabic: 'سُبْحَانَ اللَّهِ',
    reading: spell('Subḥānallāh'),
    meaning: { id: 'Mahasuci Allah', en: 'Glory be to Allah' },
  },
  {
    id: 'tahmid',
    arabic: 'الْحَمْدُ لِلَّهِ',
    reading: spell('Alḥamdulillāh'),
    meaning: { id: 'Segala puji bagi Allah', en: 'All praise is for Allah' },
  },
  {
    id: 'takbir',
    arabic: 'اللَّهُ أَكْبَرُ',
    reading: spell('Allāhu akbar'),
    meaning: { id: 'Allah Mahabesar', en: 'Allah is the greatest' },
  },
  {
    id: 'tahlil',
    arabic: 'لَا إِلَٰهَ إِلَّا اللَّهُ',
    reading: spell('Lā ilāha illallāh'),
    meaning: { id: 'Tiada tuhan selain Allah', en: 'There is no god but Allah' },
  },
  {
    id: 'istighfar',
    arabic: 'أَسْتَغْفِرُ اللَّهَ',
    reading: spell('Astaghfirullāh'),
    meaning: { id: 'Aku memohon ampun kepada Allah', en: 'I ask Allah’s forgiveness' },
  },
  {
    id: 'salawat',
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ',
    reading: spell('Allāhumma ṣalli ‘alā Muḥammad'),
    meaning: { id: 'Ya Allah, limpahkanlah selawat kepada Nabi Muhammad', en: 'O Allah, send blessings on Muhammad' },
  },
  {
    id: 'hawqalah',
    arabic: 'لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ',
    reading: spell('Lā ḥaula wa lā quwwata illā billāh'),
    meaning: {
      id: 'Tiada daya dan kekuatan kecuali dengan pertolongan Allah',
      en: 'There is no power or strength except through Allah',
    },
  },
];
