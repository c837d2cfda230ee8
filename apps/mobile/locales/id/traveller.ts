import type { traveller as en } from '../en/traveller';

export const traveller: typeof en = {
  add: 'Tambah jemaah',
  edit: 'Ubah data',
  intro: 'Untuk orang yang Anda urus, seperti orang tua atau anak. Mereka tidak perlu punya akun.',
  name: 'Nama lengkap',
  nameHint: 'Sesuai yang tertulis di paspor',
  oneWord: 'Visa umrah memerlukan nama minimal dua kata di paspor. Penambahan nama bisa diurus di kantor imigrasi.',
  kinship: 'Hubungan dengan Anda',
  commonKinships: 'Pilihan hubungan',
  kinships: { mother: 'Ibu', father: 'Ayah', wife: 'Istri', husband: 'Suami', child: 'Anak' },
  gender: 'Jenis kelamin',
  change: {
    documents: 'Dokumen yang sudah terverifikasi akan diperiksa ulang.',
    orders: 'Pesanannya tetap memakai data saat dipesan sampai mitra menyetujui perubahan ini.',
  },
  genders: { female: 'Perempuan', male: 'Laki-laki' },
  birthDate: 'Tanggal lahir',
  nationality: 'Kewarganegaraan',
  save: 'Simpan',
};
