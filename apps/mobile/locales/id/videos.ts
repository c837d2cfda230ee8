import type { videos as en } from '../en/videos';

export const videos: typeof en = {
  title: 'Video',
  kinds: { live: 'Langsung dari dua masjid suci', guide: 'Video panduan', religious: 'Kajian' },
  kind: { live: 'Langsung', guide: 'Panduan', religious: 'Kajian' },
  play: 'Putar {{title}}',
  empty: {
    title: 'Belum ada video',
    body: 'Sambil menunggu, Manasik memandu Anda langkah demi langkah.',
    action: 'Buka Manasik',
  },
  dataUse: 'Video memakai banyak kuota data. Gunakan Wi-Fi selama roaming.',
  fullScreen: 'Layar penuh',
  leaveFullScreen: 'Kembali dari layar penuh',
  reload: 'Muat ulang',
  offline: 'Video memerlukan koneksi internet.',
  failed: 'Video ini tidak bisa diputar',
  failedWhy: 'Koneksi atau siarannya mungkin sedang terganggu.',
  noPlayer: 'Pemutar video belum disiapkan.',
  more: 'Tontonan lainnya',
};
