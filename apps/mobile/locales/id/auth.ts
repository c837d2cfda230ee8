import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  tagline: 'Pesan umrah dari mitra terverifikasi dan pantau setiap langkahnya.',
  sessionEnded: 'Sesi Anda telah berakhir. Masuk lagi untuk melanjutkan.',
  endedElsewhere: 'Akun telah dikeluarkan dari perangkat ini, dan salinan datanya sudah dihapus.',
  unsentOfOthers: {
    title: 'Ada berkas akun lain yang belum terkirim',
    body_one:
      'Perangkat ini sebelumnya dipakai akun lain, dan satu berkas atau pesannya belum terkirim. Jika Anda masuk, kiriman itu dibuang. Agar tidak hilang, minta pemiliknya masuk dulu.',
    body_other:
      'Perangkat ini sebelumnya dipakai akun lain, dan {{count}} berkas atau pesannya belum terkirim. Jika Anda masuk, kiriman itu dibuang. Agar tidak hilang, minta pemiliknya masuk dulu.',
    confirm: 'Buang dan masuk',
  },
  signInWith: 'Masuk dengan',
  phone: 'Nomor HP',
  email: 'Email',
  phoneNumber: 'Nomor HP',
  emailAddress: 'Alamat email',
  phoneExample: '812-3456-7890',
  emailExample: 'nama@example.com',
  countryCode: 'Kode negara',
  sendCode: 'Kirim kode',
  lookAround: 'Lihat-lihat dulu',
  language: 'Bahasa',
  languages: { id: 'Bahasa Indonesia', en: 'English' },
  code: {
    title: 'Masukkan kode',
    sentTo: 'Kode 6 angka sudah kami kirim ke',
    label: 'Kode masuk',
    hint: 'Berlaku {{minutes}} menit. Jangan berikan kepada siapa pun, termasuk tim kami.',
    delayed: 'SMS sedang lambat, jadi kode mungkin baru tiba beberapa menit lagi. Jika tidak datang, gunakan email.',
    signIn: 'Masuk',
    usedUp: 'Setelah {{tries}} kali salah, kode ini tidak berlaku lagi. Minta kode baru di bawah.',
    resend: 'Kirim ulang kode',
    resendIn: 'Kirim ulang dalam {{time}}',
    resent: 'Kode baru sedang dikirim',
    change: { phone: 'Ganti nomor', email: 'Ganti email' },
  },
  profile: {
    title: 'Selamat datang di Sesafar',
    name: 'Nama lengkap',
    nameHint: 'Sesuai yang tertulis di paspor.',
    oneWordHint: 'Boleh satu kata, tetapi visa umrah memerlukan nama minimal dua kata di paspor.',
    role: 'Saya mendaftar sebagai',
    pilgrim: 'Jemaah',
    pilgrimHint: 'Pesan untuk diri sendiri atau keluarga, lalu pantau pesanannya.',
    continue: 'Lanjutkan',
    otherAccount: 'Pakai akun lain',
  },
  suspended: {
    title: 'Akun Anda ditangguhkan',
    pilgrim:
      'Pesanan, dokumen, dan saldo Anda tetap tersimpan. Tanyakan alasan dan cara memulihkannya kepada tim Sesafar. Jadwal salat, Al-Qur’an, dan manasik tetap bisa dibuka.',
    partner:
      'Layanan Anda disembunyikan, dan pesanan yang sudah dikonfirmasi ditangani tim Sesafar. Tanyakan alasan dan cara memulihkannya kepada kami.',
  },
  team: {
    write: 'Kirim email ke tim Sesafar',
    call: 'Telepon tim Sesafar',
    noMailApp: 'Aplikasi email tidak bisa dibuka',
  },
  signOut: {
    action: 'Keluar',
    title: 'Keluar dari akun?',
    confirm: 'Ya, keluar',
    unsent_one: 'Ada dokumen yang belum terunggah. Jika Anda keluar, dokumen itu dibuang.',
    unsent_other: 'Ada {{count}} dokumen yang belum terunggah. Jika Anda keluar, dokumen itu dibuang.',
    everywhere: {
      action: 'Keluar dari semua perangkat',
      hint: 'Jika HP hilang atau pernah masuk di komputer umum',
      title: 'Keluar dari semua perangkat?',
      body: 'Semua HP dan komputer, termasuk yang ini, perlu kode baru untuk membuka akun Anda.',
    },
    body: 'Pesanan dan dokumen tetap tersimpan di akun Anda. Salinannya di perangkat ini akan dihapus.',
  },
};
