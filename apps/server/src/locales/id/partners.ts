import type { Words } from '..';

export const partners: Words['partners'] = {
  approved: (companyName, note) => ({
    title: 'Pendaftaran mitra Anda disetujui',
    body: `Izin usaha ${companyName} sudah kami periksa. Sekarang Anda bisa mulai menayangkan layanan. ${note}`.trim(),
  }),
  refused: (companyName, reason) => ({
    title: 'Pendaftaran mitra Anda belum disetujui',
    body: `Kami belum dapat menyetujui ${companyName}. Silakan perbaiki datanya, lalu daftar lagi. Alasan: ${reason}`,
  }),
};
