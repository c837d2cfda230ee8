import type { profile as en } from '../en/profile';

export const profile: typeof en = {
  title: 'Profil',
  since: 'Bersama Sesafar sejak {{month}}',
  details: 'Data diri',
  edit: 'Ubah',
  notGiven: 'Belum diisi',
  signIn: 'Cara masuk',
  signInHint: 'Isi keduanya agar tetap bisa masuk saat kartu SIM Anda tidak aktif di luar negeri.',
  account: 'Akun',
  travellers: 'Jemaah yang Anda urus',
  contact: {
    add: 'Tambah',
    change: 'Ganti',
    adding: { phone: 'Tambah nomor HP', email: 'Tambah alamat email' },
    changing: { phone: 'Ganti nomor HP', email: 'Ganti alamat email' },
    intro: 'Kami akan mengirim kode untuk memastikan kontak ini milik Anda.',
    code: 'Kode',
    sentTo: 'Masukkan kode 6 angka yang kami kirim ke {{target}}.',
    confirm: 'Konfirmasi',
    saved: { phone: 'Nomor HP tersimpan', email: 'Alamat email tersimpan' },
  },
  settings: {
    title: 'Bahasa dan ukuran teks',
    languageHint: 'Berlaku juga untuk notifikasi dan email berikutnya.',
    textSize: 'Ukuran teks',
    textSizeHint: 'Memperbesar teks dari ukuran bawaan perangkat.',
    sizes: { normal: 'Normal', large: 'Besar', larger: 'Lebih besar', largest: 'Paling besar' },
    sampleTitle: 'Labbaik Allahumma labbaik',
    sample: 'Aku penuhi panggilan-Mu, ya Allah. Pilih ukuran yang paling nyaman Anda baca.',
  },
};
