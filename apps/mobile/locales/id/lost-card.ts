import type { lostCard as en } from '../en/lost-card';

export const lostCard: typeof en = {
  title: 'Saya tersesat',
  summary: 'Kartu berbahasa Arab untuk ditunjukkan',
  whose: 'Kartu milik',
  how: 'Tetaplah di tempat, lalu tunjukkan kartu ini kepada petugas atau penjaga toko.',
  incomplete: 'Tambahkan hotel atau nomor telepon agar orang lain dapat menolong.',
  callLeader: 'Hubungi ketua rombongan',
  tonight: 'Hotel malam ini',
  room: 'Kamar {{room}}',
  way: {
    away: '{{distance}} ke arah {{direction}}',
    arrived: 'Anda sudah di hotel',
    show: 'Tunjukkan arah',
    follow: 'Pegang ponsel mendatar, lalu ikuti panah',
    northUp: 'Utara ada di atas',
    map: 'Buka di peta',
    denied: 'Izinkan Sesafar memakai lokasi untuk melihat arah.',
    unavailable: 'Nyalakan lokasi, atau pindah ke tempat terbuka.',
  },
  edit: 'Ubah kartu',
  print: 'Cetak',
  save: 'Simpan kartu',
  refill: 'Isi dari pesanan dan rombongan saya',
  conditions: 'Kondisi kesehatan',
  conditionsHint: 'Pilihan ini ikut tampil dalam bahasa Arab.',
  privacy: 'Isian Anda hanya disimpan di perangkat ini. Saat dicetak, isinya dikirim ke Sesafar tanpa disimpan.',
};
