import type { moderation as en } from '../en/moderation';

export const moderation: typeof en = {
  parts: { companies: 'Perusahaan', offerings: 'Layanan', reviews: 'Ulasan' },
  partners: {
    one: 'Mitra',
    search: 'Perusahaan atau nomor izin',
    states: {
      pending: 'Menunggu',
      approved: 'Disetujui',
      suspended: 'Ditangguhkan',
      refused: 'Ditolak',
      withdrawn: 'Mundur',
    },
    empty: { title: 'Tidak ada perusahaan di sini', body: 'Perusahaan muncul begitu mendaftar.' },

    licence: 'Nomor izin',
    applied: 'Tanggal daftar',
    checked: 'Izin diperiksa',
    about: 'Profil perusahaan',
    note: 'Catatan keputusan terakhir',
    checkFirst:
      'Cocokkan nomor izin ini dengan instansi penerbitnya sebelum menyetujui. Jemaah diberi tahu bahwa izinnya sudah diperiksa.',
    orders: 'Pesanan',
    publicPage: 'Halaman publik',
  },
  approve: {
    action: 'Setujui',
    title: 'Setujui {{name}}?',
    body: 'Mitra langsung bisa menayangkan layanan, dengan tanda izin sudah diperiksa.',
    done: 'Mitra disetujui',
  },
  refuse: {
    action: 'Tolak',
    title: 'Tolak {{name}}?',
    body: 'Akunnya kembali menjadi akun jemaah dan boleh mendaftar ulang.',
    label: 'Alasan (dibaca pendaftar)',
    reasons: ['Izin tidak ditemukan', 'Izin sudah kedaluwarsa', 'Nama berbeda dengan izin'],
    done: 'Pendaftaran ditolak',
  },
  offerings: {
    one: 'Layanan',
    search: 'Nama layanan',
    views: { flagged: 'Ditandai', published: 'Tayang', taken_down: 'Diturunkan' },
    empty: { title: 'Tidak ada layanan di sini', body: 'Paket di bawah harga referensi ditandai begitu ditayangkan.' },

    cheap: '{{amount}} di bawah harga referensi',
    cheapHint: 'Tanyakan kepada mitra bagaimana harga ini menutup tiket, hotel, dan visa.',
    cheapAccepted: 'Harga ini sudah diterima admin. Jemaah tetap melihat peringatannya.',
    open: 'Lihat sebagai jemaah',
  },
  takeDown: {
    action: 'Turunkan',
    title: 'Turunkan layanan ini?',
    body: 'Layanan hilang dari katalog, sedangkan pesanannya tetap berjalan. Mitra tidak bisa menayangkannya sebelum Anda izinkan.',
    label: 'Alasan (dibaca mitra)',
    reasons: ['Harganya tidak wajar', 'Deskripsinya menyesatkan', 'Fotonya tidak sesuai'],
    done: 'Layanan diturunkan',
  },
  allow: {
    action: 'Izinkan lagi',
    title: 'Izinkan layanan ini tayang lagi?',
    body: 'Mitra diberi tahu, lalu bisa menayangkannya.',
    done: 'Layanan diizinkan',
  },
  acceptPrice: {
    action: 'Terima harga',
    title: 'Terima harga ini?',
    body: 'Tandanya hilang selama harga tidak turun lagi. Jemaah tetap melihat peringatannya.',
    done: 'Harga diterima',
  },
  reviews: {
    views: { low: 'Bintang 1–2', hidden: 'Disembunyikan' },
    empty: { title: 'Tidak ada ulasan di sini', body: 'Jemaah bisa menulis ulasan setelah pesanannya selesai.' },
    one: 'Ulasan',

    order: 'Lihat pesanan',
  },
  hide: {
    action: 'Sembunyikan',
    title: 'Sembunyikan ulasan ini?',
    body: 'Ulasan hilang dari halaman layanan dan tidak dihitung dalam nilainya. Keluhan yang jujur sebaiknya dibiarkan.',
    reasons: ['Berbahasa kasar', 'Memuat data pribadi', 'Iklan'],
    done: 'Ulasan disembunyikan',
  },
  unhide: {
    action: 'Tampilkan lagi',
    title: 'Tampilkan lagi ulasan ini?',
    body: 'Ulasan kembali dihitung dalam nilai layanan.',
    done: 'Ulasan ditampilkan',
  },
};
