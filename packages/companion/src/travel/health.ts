import type { Bilingual } from '../words';

export interface Advice {
  icon: 'water' | 'umbrella' | 'footsteps' | 'thermometer' | 'medkit' | 'people' | 'passport' | 'walk';
  title: Bilingual;
  body: Bilingual;
}

export const heatAdvice: Advice[] = [
  {
    icon: 'water',
    title: { id: 'Minum sebelum haus', en: 'Drink before you are thirsty' },
    body: {
      id: 'Sekitar segelas tiap jam selama di luar. Urine yang pekat tanda Anda kurang minum. Jika dokter membatasi cairan Anda, ikuti batas itu.',
      en: 'About a glass every hour while you are out. Dark urine means that you need more. If your doctor limits your fluids, keep to that limit.',
    },
  },
  {
    icon: 'umbrella',
    title: { id: 'Hindari terik siang', en: 'Keep out of the midday sun' },
    body: {
      id: 'Pilih pagi atau malam untuk tawaf dan ziarah. Pakai payung, yang boleh saat ihram, dan basahi wajah dengan semprotan air.',
      en: 'Choose morning or night for tawaf and visits. Carry an umbrella, which is allowed in ihram, and mist your face with water.',
    },
  },
  {
    icon: 'footsteps',
    title: { id: 'Bawa sandal ke dalam masjid', en: 'Keep your sandals with you' },
    body: {
      id: 'Jalan yang panas cepat melepuhkan kaki. Penderita diabetes perlu memeriksa kakinya setiap hari.',
      en: 'Hot paving burns bare feet quickly. With diabetes, check your feet every day.',
    },
  },
  {
    icon: 'thermometer',
    title: { id: 'Pusing, mual, atau kram? Berhenti', en: 'Dizzy, sick or cramping? Stop' },
    body: {
      id: 'Berbaringlah di tempat sejuk, lalu minum air atau oralit sedikit demi sedikit. Jika 30 menit tidak membaik, hubungi 997.',
      en: 'Lie down somewhere cool and sip water or rehydration salts. If you are no better in 30 minutes, call 997.',
    },
  },
  {
    icon: 'medkit',
    title: { id: 'Jangan putus obat', en: 'Keep taking your medicines' },
    body: {
      id: 'Bawa obat untuk sehari dan jauhkan dari panas. Pakai masker di keramaian, dan sering cuci tangan.',
      en: 'Carry a day’s supply, away from the heat. Wear a mask in crowds, and wash your hands often.',
    },
  },
];

export const heatStrokeSigns: Bilingual[] = [
  { id: 'Bingung, meracau, atau bicara pelo', en: 'Confusion, odd behaviour or slurred speech' },
  { id: 'Tubuh sangat panas, berkeringat ataupun tidak', en: 'Very hot skin, with or without sweat' },
  { id: 'Sakit kepala berat, dengan napas dan nadi cepat', en: 'A severe headache, with fast breathing and pulse' },
  { id: 'Kejang atau pingsan', en: 'A seizure or collapse' },
];

export const heatStrokeSteps: Bilingual[] = [
  { id: 'Hubungi 997 atau 911, dan panggil petugas terdekat.', en: 'Call 997 or 911, and alert the nearest officer.' },
  { id: 'Pindahkan ke tempat teduh dan longgarkan pakaiannya.', en: 'Move them into shade and loosen their clothes.' },
  {
    id: 'Siram dengan air dingin dan kipasi terus. Kompres leher, ketiak, dan lipat paha.',
    en: 'Soak them with cold water and keep fanning. Put cold packs at the neck, armpits and groin.',
  },
  {
    id: 'Jangan beri minum jika ia bingung atau mengantuk, dan jangan beri obat demam.',
    en: 'Give no drink if they are confused or drowsy, and no fever medicine.',
  },
  {
    id: 'Jika tidak sadar, miringkan tubuhnya. Jika napasnya tidak normal, mulai pijat jantung.',
    en: 'If they are unconscious, lay them on their side. If they are not breathing normally, start CPR.',
  },
];
