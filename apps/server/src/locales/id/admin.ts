import { formatRupiah } from '@sesafar/rules';
import type { Words } from '..';

export const admin: Words['admin'] = {
  takenDown: (title, reason) => ({
    title: 'Layanan Anda diturunkan',
    body: `“${title}” tidak lagi tampil di katalog. Pesanannya tetap berjalan. Perbaiki dahulu, lalu hubungi kami lewat Pusat Bantuan agar boleh tayang lagi. Alasan: ${reason}`,
  }),
  allowed: (title) => ({
    title: 'Layanan Anda boleh tayang lagi',
    body: `“${title}” sudah bisa Anda tayangkan kembali.`,
  }),
  paidOut: ({ amountIdr, bankName, accountNo, transferRef }) => ({
    title: 'Saldo dompet dicairkan',
    body: `${formatRupiah(amountIdr)} dari dompet Anda sudah kami transfer ke rekening ${bankName} berakhiran ${accountNo.slice(-4)}. Nomor referensi: ${transferRef}`,
  }),
  orderSheet: {
    title: 'Pesanan',
    placedOn: 'Dipesan (WIB)',
    status: 'Status',
    phone: 'Nomor HP',
    email: 'Email',
    offering: 'Layanan',
    startDate: 'Hari pertama',
    endDate: 'Hari terakhir',
    total: 'Total (Rp)',
    paid: 'Dibayar (Rp)',
    refunded: 'Dikembalikan (Rp)',
    payments: 'Banyak pembayaran',
    fees: 'Biaya pembatalan (Rp)',
    credits: 'Potongan (Rp)',
    balance: 'Sisa tagihan (Rp)',
    balanceDue: 'Batas pelunasan',
    commission: 'Komisi dipungut (Rp)',
  },
};
