import type { Words } from '..';

export const partners: Words['partners'] = {
  approved: (companyName, note) => ({
    title: 'Pendaftaran mitra Anda disetujui',
    body: `Izin usaha ${companyName} sudah kami periksa. Sekarang Anda bisa mulai menayangkan layanan. ${note}`.trim(),
  }),
};
