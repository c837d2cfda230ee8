import type { home as en } from '../en/home';

export const home: typeof en = {
  greeting: 'Assalamu’alaikum',
  greetingByName: 'Assalamu’alaikum, {{name}}',
  invitation: 'Rencanakan umrah bersama mitra yang izinnya sudah kami periksa.',
  bookService: 'Pesan layanan',
  leavingSoon: 'Segera berangkat',
  seeAll: 'Lihat semua',
  seeAllPackages: 'Lihat semua paket',
};
