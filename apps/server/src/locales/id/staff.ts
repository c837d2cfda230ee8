import type { Words } from '..';

export const staff: Words['staff'] = {
  invited: (companyName, days) => ({
    title: 'Undangan menjadi staf',
    body: `${companyName} mengundang Anda ke Konsol Mitra di Sesafar. Masuk dan terima undangannya dalam ${days} hari.`,
  }),
  joined: (name) => ({
    title: 'Staf baru bergabung',
    body: `${name} menerima undangan Anda dan kini bisa bekerja di Konsol Mitra.`,
  }),
  removed: (companyName) => ({
    title: 'Anda bukan lagi staf',
    body: `${companyName} menutup akses Anda ke Konsol Mitra. Akun pribadi Anda tetap seperti semula.`,
  }),
  changeApproved: (companyName, licenseNo) => ({
    title: 'Perubahan data perusahaan disetujui',
    body: `Jemaah kini melihat ${companyName}, nomor izin ${licenseNo}.`,
  }),
  changeRefused: (companyName, reason) => ({
    title: 'Perubahan data perusahaan belum disetujui',
    body: `Nama dan nomor izin ${companyName} tidak berubah. Alasan: ${reason}`,
  }),
};
