import type { report as en } from '../en/report';

export const report: typeof en = {
  action: { review: 'Laporkan ulasan ini', offering: 'Laporkan layanan ini', message: 'Laporkan pesan ini' },
  who: 'Laporan hanya dibaca tim Sesafar. Hasilnya akan kami kabarkan.',
  why: 'Apa masalahnya?',
  reasons: {
    scam: 'Penipuan atau bayar di luar aplikasi',
    misleading: 'Tidak benar atau menyesatkan',
    offensive: 'Kasar atau tidak pantas',
    personal_data: 'Memuat data pribadi',
    spam: 'Spam atau iklan',
    other: 'Lainnya',
  },
  note: 'Keterangan',
  send: 'Kirim laporan',
  sent: 'Laporan terkirim. Terima kasih.',
};
