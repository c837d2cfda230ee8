import type { schedule as en } from '../en/schedule';

export const schedule: typeof en = {
  title: 'Jadwal perjalanan',
  whose: 'Jadwal milik',
  mine: 'Perjalanan saya',
  today: 'Hari ini',
  next: 'Berikutnya: {{title}}, {{day}}',
  nothingNext: 'Pesanan Anda, hari demi hari',
  comingUp: 'Agenda terdekat',
  seeAll: 'Jadwal lengkap',
  earlier_one: 'Tampilkan {{count}} hari sebelumnya',
  earlier_other: 'Tampilkan {{count}} hari sebelumnya',
  dayOf: 'Hari ke-{{day}}',
  kinds: { single: 'Satu hari', start: 'Hari pertama', end: 'Hari terakhir', due: 'Paling lambat selesai' },
  package: { start: 'Berangkat', end: 'Pulang' },
  hotel: { start: 'Check-in', end: 'Check-out' },
  kept: 'Tersimpan di perangkat ini dan bisa dibuka tanpa internet.',
  calendar: {
    add: 'Tambahkan ke kalender',
    signature: 'Sesafar · {{name}}',
    added: 'Jadwal sudah masuk ke kalender Anda.',
    denied: 'Sesafar belum diizinkan memakai kalender. Buka berkas ini dengan aplikasi kalender Anda.',
  },
  empty: {
    title: 'Belum ada jadwal',
    body: 'Paket, hotel, transportasi, dan mutawif yang Anda pesan akan tersusun di sini, hari demi hari.',
    action: 'Lihat layanan',
  },
  emptyTheirs: 'Jadwal akan muncul di sini setelah {{name}} memesan.',
};
