import type { duas as en } from '../../en/umrah/duas';

export const duas: typeof en = {
  title: 'Doa',
  summary: 'Sesudah salat dan di perjalanan',
  guides: 'Panduan singkat',
  umrah: { title: 'Doa-doa umrah', summary: 'Ada di Manasik, pada tiap langkahnya' },
  sources: {
    bukhari: 'HR Bukhari',
    muslim: 'HR Muslim',
    abuDawud: 'HR Abu Dawud',
    ibnMajah: 'HR Ibnu Majah',
    nasaiKubra: 'HR Nasai dalam As-Sunan al-Kubra',
    custom: 'Lazim dibaca, bukan bacaan yang ditetapkan',
    quran: 'QS {{ayahs}}',
  },
};
