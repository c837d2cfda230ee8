import { spell } from '../words';
import type { Saying } from './dhikr';
import type { Advice } from './health';

export const emergencyAdvice: Advice[] = [
  {
    icon: 'people',
    title: { id: 'Terpisah dari rombongan', en: 'Separated from your group' },
    body: {
      id: 'Berhentilah di tempat teduh dan cari nomor pintu terdekat. Telepon ketua rombongan, atau tunjukkan kartu “Saya tersesat” kepada petugas.',
      en: 'Stop in the shade and find the nearest gate number. Call your leader, or show an officer your “I am lost” card.',
    },
  },
  {
    icon: 'walk',
    title: { id: 'Terjebak desakan', en: 'Caught in a crush' },
    body: {
      id: 'Tetap berdiri dan lindungi dada dengan lengan. Ikuti arus sambil menepi, dan jangan memungut barang yang jatuh.',
      en: 'Stay on your feet, with your arms in front of your chest. Move with the crowd towards its edge, and leave whatever you drop.',
    },
  },
  {
    icon: 'passport',
    title: { id: 'Paspor hilang', en: 'A lost passport' },
    body: {
      id: 'Tanyakan dahulu kepada biro, yang sering menyimpannya. Jika benar hilang, lapor polisi, lalu hubungi KJRI Jeddah untuk surat perjalanan pengganti (SPLP).',
      en: 'Ask your organiser first, who often holds it. If it is gone, report it to the police, then ask the Indonesian consulate in Jeddah for a travel document (SPLP).',
    },
  },
];

export const helpPhrases: Saying[] = [
  {
    id: 'help',
    arabic: 'سَاعِدْنِي مِنْ فَضْلِكَ',
    reading: spell('Sā‘idnī min faḍlik'),
    meaning: { id: 'Tolong bantu saya', en: 'Please help me' },
  },
  {
    id: 'doctor',
    arabic: 'أَحْتَاجُ إِلَى طَبِيبٍ',
    reading: spell('Aḥtāju ilā ṭabīb'),
    meaning: { id: 'Saya perlu dokter', en: 'I need a doctor' },
  },
  {
    id: 'ambulance',
    arabic: 'اِتَّصِلْ بِالْإِسْعَافِ',
    reading: spell('Ittaṣil bil-is‘āf'),
    meaning: { id: 'Panggilkan ambulans', en: 'Call an ambulance' },
  },
  {
    id: 'wheelchair',
    arabic: 'أَحْتَاجُ إِلَى كُرْسِيٍّ مُتَحَرِّكٍ',
    reading: spell('Aḥtāju ilā kursiyyin mutaḥarrik'),
    meaning: { id: 'Saya perlu kursi roda', en: 'I need a wheelchair' },
  },
  {
    id: 'pharmacy',
    arabic: 'أَيْنَ أَقْرَبُ صَيْدَلِيَّةٍ؟',
    reading: spell('Aina aqrabu ṣaidaliyyah?'),
    meaning: { id: 'Di mana apotek terdekat?', en: 'Where is the nearest pharmacy?' },
  },
];
