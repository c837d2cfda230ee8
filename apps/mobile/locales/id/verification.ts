import type { verification as en } from '../en/verification';

export const verification: typeof en = {
  parts: { documents: 'Dokumen', applications: 'Mitra' },
  order: 'Keberangkatan terdekat lebih dahulu',
  leavesIn_one: 'Berangkat besok',
  leavesIn_other: '{{count}} hari lagi',
  neededNow: 'Perlu sekarang',
  noOrder: 'Belum memesan',
  empty: { title: 'Semua dokumen sudah diperiksa', body: 'Unggahan baru langsung muncul di sini.' },
  gone: {
    title: 'Dokumen ini sudah keluar dari antrean',
    body: 'Pemiliknya mengganti atau menghapusnya, atau admin lain sudah memutuskan.',
    action: 'Ke dokumen berikutnya',
  },
  search: 'Nama, paspor, atau kontak',
  states: { uploaded: 'Menunggu', verified: 'Terverifikasi', rejected: 'Ditolak' },
  noneDecided: {
    title: 'Tidak ada dokumen di sini',
    body: 'Dokumen yang sudah diputuskan ada di sini sampai diganti pemiliknya.',
  },
  choose: { title: 'Pilih dokumen', body: 'Anda bisa melihatnya lagi, dan membuka ulang jika keputusannya keliru.' },
  reopen: {
    action: 'Periksa ulang',
    title: 'Periksa ulang dokumen ini?',
    body: 'Dokumen kembali ke antrean, dan pemiliknya diberi tahu.',
    done: 'Kembali ke antrean',
  },
  warnings: {
    expired: 'Dokumen ini kedaluwarsa pada {{date}}.',
    forTrip: 'Masa berlakunya kurang. Perjalanan ini memerlukannya berlaku sampai {{date}}.',
    forAnyTrip: 'Masa berlakunya kurang untuk perjalanan apa pun. Pulang hari ini pun, harus berlaku sampai {{date}}.',
    vaccine:
      'Vaksinasinya lebih dari 3 tahun lalu, jadi hanya vaksin konjugat yang masih berlaku. Periksa masa berlaku di sertifikatnya.',
  },
  anyway: { title: 'Tetap verifikasi dokumen ini?', confirm: 'Tetap verifikasi' },
  clash: 'Admin lain baru saja memutuskan dokumen ini. Keputusan Anda tidak tersimpan.',
  fileOf: '{{type}} {{name}}',
  facts: {
    name: 'Nama di profil',
    born: 'Tanggal lahir',
    gender: 'Jenis kelamin, negara',
    passportNo: 'Nomor paspor',
    issuedDate: 'Tanggal vaksin',
    owner: 'Diunggah oleh',
    notGiven: 'Belum diisi',
  },
  expiry: {
    label: 'Berlaku sampai',
    lasts: 'Masa berlaku cukup',

    correct: 'Koreksi masa berlaku',
    field: 'Masa berlaku di dokumen',
    hint: 'Tersimpan saat Anda memverifikasi.',
  },
  reason: 'Alasan jika ditolak',
  reasons: {
    blurred: 'Buram',
    cutOff: 'Terpotong',
    nameDiffers: 'Nama berbeda',
    wrong: 'Salah dokumen',
    other: 'Lainnya',
  },
  told: {
    blurred: 'Fotonya buram. Mohon foto ulang di tempat terang, tanpa lampu kilat.',
    cutOff: 'Sebagian halaman terpotong. Mohon foto ulang sampai keempat sudutnya terlihat.',
    nameDiffers:
      'Nama di dokumen berbeda dengan nama di profil. Mohon perbaiki profil, atau kirim dokumen milik jemaah ini.',
    wrong: 'Berkas ini bukan dokumen yang diminta.',
  },
  ownReason: 'Apa yang perlu diperbaiki?',
  reasonNeeded: 'Pilih atau tulis alasannya dahulu.',
  keys: 'Pintasan: V verifikasi, 1–4 alasan, R tolak, J dan K pindah',
  reject: 'Tolak',
  verify: 'Verifikasi & lanjut',
  verified: '{{file}} terverifikasi',
  rejected: '{{file}} ditolak',
};
