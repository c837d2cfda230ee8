import type { application as en } from '../en/application';

export const application: typeof en = {
  title: 'Jadi mitra',
  role: 'Mitra',
  roleHint: 'Jual paket, visa, kamar, atau layanan lain dengan izin usaha resmi.',
  pitch: 'Layani jemaah bersama Sesafar',
  benefits: {
    paid: 'Pesanan masuk sudah lunas atau sudah DP, dan jemaah kami ingatkan untuk melengkapi dokumennya.',
    quota: 'Pesanan tidak akan melebihi kuota, dan manifes tersusun sendiri.',
    licence: 'Setiap izin kami periksa, dan jemaah bisa melihatnya.',
  },
  how: {
    title: 'Cara mendaftar',
    steps: [
      'Masuk, lalu isi nama perusahaan dan nomor izin Anda.',
      'Kami periksa izinnya, lalu kami kabari hasilnya.',
      'Tayangkan layanan pertama Anda dan mulai terima pesanan.',
    ],
  },
  signIn: 'Masuk untuk mendaftar',
  companyName: 'Nama perusahaan',
  companyNameHint: 'Sesuai yang tertulis di surat izin.',
  licenseNo: 'Nomor izin',
  licenseNoHint: 'Nomor PPIU untuk paket dan visa. Selain itu, NIB atau izin usaha Arab Saudi.',
  category: 'Jenis layanan',
  categoryHint: 'Satu akun untuk satu kategori.',
  about: 'Tentang perusahaan (opsional)',
  aboutHint: 'Dibaca jemaah di halaman publik Anda.',
  noBooking: 'Akun mitra tidak bisa memesan. Gunakan akun lain untuk umrah Anda sendiri.',
  inUse:
    'Akun ini masih punya pesanan, pengembalian dana, atau saldo. Daftarlah setelah semuanya selesai, atau gunakan akun lain.',
  send: 'Kirim pendaftaran',
  sendAgain: 'Daftar lagi',
  refused: 'Pendaftaran sebelumnya belum disetujui',
  pending: {
    title: 'Izin Anda sedang kami periksa',
    body: 'Hasilnya kami kabarkan di sini, juga lewat email atau SMS. Konsol terbuka begitu Anda disetujui.',
    progress: 'Tahap pendaftaran',
    steps: ['Terkirim', 'Diperiksa', 'Disetujui'],
    sentOn: 'Dikirim pada',
    help: 'Tanya tim Sesafar',
    browse: 'Lihat-lihat katalog',
  },
  withdraw: {
    action: 'Tarik pendaftaran',
    title: 'Tarik pendaftaran Anda?',
    body: 'Akun ini kembali menjadi akun jemaah. Anda bisa mendaftar lagi kapan saja.',
    confirm: 'Ya, tarik',
    done: 'Pendaftaran ditarik',
  },
  suspended: {
    title: 'Akun mitra ini ditangguhkan',
    body: 'Layanan Anda disembunyikan, dan dana pesanan yang belum Anda terima dikembalikan. Pesanan yang sudah dikonfirmasi ditangani tim Sesafar. Hubungi tim kami untuk memulihkan akun.',
  },
};
