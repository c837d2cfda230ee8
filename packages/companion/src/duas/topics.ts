import type { Bilingual } from '../words';
import type { DuaName } from './duas';

/** Duas that belong together, or a short guide with those that it needs. */
export interface DuaTopic {
  id: 'journey' | 'after-prayer' | 'morning-evening' | 'places' | 'travel-prayer' | 'funeral';
  isGuide?: boolean;
  title: Bilingual;
  summary: Bilingual;
  advice: { title: Bilingual; inOrder?: boolean; points: Bilingual[] }[];
  duas: DuaName[];
}

export const duaCollections: DuaTopic[] = [
  {
    id: 'journey',
    title: { id: 'Perjalanan', en: 'The journey' },
    summary: { id: 'Dari berpamitan sampai pulang', en: 'From the farewell to the way home' },
    advice: [],
    duas: ['farewell', 'leavingHome', 'travel', 'onTheWay', 'landing', 'lodging', 'distress', 'illness', 'returning'],
  },
  {
    id: 'after-prayer',
    title: { id: 'Sesudah salat', en: 'After prayer' },
    summary: { id: 'Zikir dan doa sesudah salam', en: 'Dhikr and duas after the salam' },
    advice: [],
    duas: [
      'forgiveness',
      'peace',
      'noneWithholds',
      'ayatAlKursi',
      'thirtyThree',
      'hundredth',
      'helpToWorship',
      'afterFajr',
      'parents',
    ],
  },
  {
    id: 'morning-evening',
    title: { id: 'Pagi dan petang', en: 'Morning and evening' },
    summary: { id: 'Sesudah Subuh dan sesudah Asar', en: 'After Fajr and after Asr' },
    advice: [],
    duas: [
      'morning',
      'evening',
      'ikhlas',
      'falaq',
      'nas',
      'chiefOfForgiveness',
      'nothingHarms',
      'contentment',
      'health',
      'gloryAndPraise',
    ],
  },
  {
    id: 'places',
    title: { id: 'Tempat ziarah', en: 'Places you visit' },
    summary: { id: 'Dua masjid suci, Raudhah, Baqi, Uhud', en: 'The two mosques, the Raudhah, Baqi, Uhud' },
    advice: [
      {
        title: { id: 'Masuk Raudhah', en: 'Entering the Raudhah' },
        points: [
          {
            id: 'Izin masuk Raudhah (tasreh) diterbitkan lewat Nusuk, aplikasi resmi Arab Saudi. Pesan jadwal di sana atau lewat travel Anda. Sesafar tidak menerbitkannya.',
            en: 'A Raudhah permit comes from Nusuk, Saudi Arabia’s official app. Book a time there, or ask your agency. Sesafar does not issue it.',
          },
          {
            id: 'Tidak ada doa khusus di Raudhah. Salatlah dua rakaat, berselawat, lalu berdoa dengan bahasa sendiri.',
            en: 'The Raudhah has no dua of its own. Pray two rak’ahs, send blessings on the Prophet, and ask in your own words.',
          },
        ],
      },
    ],
    duas: [
      'enteringMosque',
      'leavingMosque',
      'seeingKaaba',
      'zamzam',
      'enteringMadinah',
      'salawat',
      'greetingProphet',
      'greetingCompanions',
      'graves',
    ],
  },
];
