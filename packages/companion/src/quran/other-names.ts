import type { AyahRef } from './surah';

/** What else a surah is called: in older Indonesian prints, by its first words, or with k for a glottal stop. */
export const otherSurahNames: Record<number, string[] | undefined> = {
  1: ['Ummul Kitab', 'Ummul Quran'],
  3: ['Al-Imran'],
  7: ['Al-Akraf'],
  9: ['Baraah', 'At-Tobah'],
  13: ['Ar-Radu'],
  17: ['Bani Israil'],
  23: ['Al-Mukminun'],
  32: ['Alif Lam Mim Sajdah', 'As-Sajadah'],
  35: ['Al-Malaikah'],
  40: ['Al-Mumin', 'Al-Mukmin'],
  41: ['Ha Mim Sajdah', 'Ha Mim As-Sajdah'],
  47: ['Al-Qital'],
  58: ['Al-Mujadilah'],
  62: ['Al-Jumat', 'Al-Jumah'],
  67: ['Tabarak'],
  68: ['Nun'],
  76: ['Ad-Dahr'],
  78: ['Amma'],
  83: ['At-Tathfif'],
  94: ['Asy-Syarh', 'Alam Nasyrah'],
  96: ['Iqra'],
  97: ['Al-Qadar'],
  99: ['Az-Zilzal'],
  103: ['Wal-Ashri'],
  105: ['Alam Tara'],
  111: ['Al-Masad', 'Tabbat'],
  112: ['Qulhu', 'At-Tauhid'],
};

/** Ayahs that people ask for by a name, written here without "ayat" or "doa". */
export const wellKnownAyahs: (AyahRef & { names: string[] })[] = [
  { surah: 2, ayah: 201, names: ['sapu jagat', 'sapu jagad'] },
  { surah: 2, ayah: 255, names: ['kursi', 'ayatul kursi', 'al kursi', 'throne'] },
  { surah: 2, ayah: 285, names: ['amanar rasul', 'amana rasul', 'dua terakhir al baqarah', '2 terakhir al baqarah'] },
  { surah: 9, ayah: 128, names: ['laqad jaakum'] },
  { surah: 21, ayah: 87, names: ['dzun nun', 'tasbih nabi yunus', 'nabi yunus'] },
  { surah: 33, ayah: 56, names: ['shalawat', 'selawat'] },
  { surah: 43, ayah: 13, names: ['naik kendaraan'] },
  { surah: 65, ayah: 2, names: ['seribu dinar', '1000 dinar'] },
];
