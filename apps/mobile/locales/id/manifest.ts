import type { manifest as en } from '../en/manifest';

export const manifest: typeof en = {
  title: 'Manifes',
  download: 'Unduh .xlsx',
  hint: 'Data ini bisa Anda lihat sampai pesanannya berakhir. Berkas dokumen tetap disimpan Sesafar.',
  who: 'Jemaah yang tampil',
  everyone: 'Semua ({{count}})',
  unverified: 'Belum terverifikasi ({{count}})',
  empty: 'Manifes kosong',
  emptyHint: 'Jemaah tercantum sejak pesanannya dibayar sampai pesanan itu berakhir.',
  owes: 'Sisa {{amount}}',
  female: 'Perempuan',
  male: 'Laki-laki',
  born: 'Lahir {{date}}',
  passport: 'Paspor {{number}}',
  expires: 'berlaku sampai {{date}}',
  changed: 'Ada perubahan data',
  allVerified: 'Dokumen terverifikasi',
  states: {
    uploaded: '{{document}} sedang diperiksa',
    verified: '{{document}} terverifikasi',
    rejected: '{{document}} ditolak',
    missing: '{{document}} belum ada',
    expires_too_soon: '{{document}} segera kedaluwarsa',
  },
};
