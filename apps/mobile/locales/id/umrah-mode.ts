import type { umrah as en } from '../en/umrah-mode';

export const umrah: typeof en = {
  title: 'Mode Umrah',
  open: 'Buka Mode Umrah',
  summary: 'Jadwal salat, kiblat, Al-Qur’an, dan manasik tanpa internet',
  tabs: {
    prayer: 'Jadwal Salat',
    qibla: 'Kiblat',
    quran: 'Al-Qur’an',
    iqra: 'Iqra',
    manasik: 'Manasik',
    health: 'Kesehatan',
    tools: 'Alat Bantu',
    videos: 'Video',
  },
  shortTabs: { prayer: 'Salat', tools: 'Alat' },
};
