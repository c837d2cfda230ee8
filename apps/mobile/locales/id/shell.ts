import type { shell as en } from '../en/shell';

export const shell: typeof en = {
  appName: 'Sesafar',
  timePattern: 'HH.mm',
  chooseDate: 'Pilih tanggal',
  done: 'Selesai',
  goHome: 'Ke Beranda',
  notFound: { title: 'Halaman tidak ditemukan', body: 'Tautannya mungkin sudah lama atau salah ketik.' },
  otherRole: { title: 'Bukan untuk akun ini', body: 'Halaman ini khusus untuk jenis akun lain.' },
  crash: {
    title: 'Terjadi kendala',
    body: 'Layar ini gagal ditampilkan. Pesanan dan dokumen Anda tetap aman.',
    retry: 'Coba lagi',
  },
};
