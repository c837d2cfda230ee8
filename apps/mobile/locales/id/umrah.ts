import type { umrah as en } from '../en/umrah';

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
  notSaved:
    'Bagian ini belum tersimpan di peramban. Sambungkan internet sekali dan muat ulang halaman; setelah itu bisa dibuka tanpa internet.',
  missing: { title: 'Halaman ini tidak ada', body: 'Tautannya mungkin keliru. Kembali, lalu pilih dari daftar.' },
};
