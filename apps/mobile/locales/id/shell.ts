import type { shell as en } from '../en/shell';

export const shell: typeof en = {
  appName: 'Sesafar',
  timePattern: 'HH.mm',
  chooseDate: 'Pilih tanggal',
  done: 'Selesai',
  goHome: 'Ke Beranda',
  notFound: { title: 'Halaman tidak ditemukan', body: 'Tautannya mungkin sudah lama atau salah ketik.' },
  otherRole: { title: 'Bukan untuk akun ini', body: 'Halaman ini khusus untuk jenis akun lain.' },
  update: {
    title: 'Sesafar perlu diperbarui',
    body: 'Pemesanan, pembayaran, dan chat memerlukan versi terbaru. Akun, pesanan, dan dokumen Anda tetap aman. Yang belum terkirim akan dikirim setelah pembaruan.',
    stores: { android: 'Google Play', ios: 'App Store' },
    openStore: 'Perbarui di {{store}}',
    findIn: 'Buka {{store}}, cari Sesafar, lalu ketuk Perbarui.',
    reload: 'Muat ulang untuk memperbarui',
    stillOpen: 'Sedang dalam perjalanan?',
    stillOpenHint: 'Semua ini tetap bisa dibuka dari perangkat ini, tanpa pembaruan dan tanpa internet.',
  },
  crash: {
    title: 'Terjadi kendala',
    body: 'Layar ini gagal ditampilkan. Pesanan dan dokumen Anda tetap aman.',
    retry: 'Coba lagi',
  },
};
