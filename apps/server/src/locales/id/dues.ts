import { formatRupiah } from '@sesafar/rules';
import type { Words } from '..';
import { describeDays } from '../describe-days';

const { day } = describeDays('id');
const left = ({ balanceIdr }: { balanceIdr: number }): string =>
  balanceIdr > 0 ? `Sisa tagihan ${formatRupiah(balanceIdr)}.` : 'Tidak ada sisa tagihan.';

export const dues: Words['dues'] = {
  partPaid: (order, amountIdr) => ({
    title: order.balanceIdr > 0 ? 'Cicilan diterima' : 'Sudah lunas',
    body: `Pembayaran ${formatRupiah(amountIdr)} untuk ${order.title} (${order.code}) sudah kami terima. ${left(order)}`,
  }),
  linkPaid: ({ title }, amountIdr) => ({
    title: 'Pembayaran diterima',
    body: `Pembayaran Anda sebesar ${formatRupiah(amountIdr)} untuk ${title} sudah kami terima. Kuitansinya ada di aplikasi.`,
  }),
  withdrawn: (order, names, feeIdr, refundIdr) => ({
    title: 'Ada jemaah yang batal berangkat',
    body: [
      `Batal berangkat pada ${order.title} (${order.code}): ${names}.`,
      feeIdr > 0 ? `Biayanya ${formatRupiah(feeIdr)}.` : 'Tidak ada biaya.',
      ...(refundIdr > 0 ? [`${formatRupiah(refundIdr)} kembali kepada pembayarnya.`] : []),
      left(order),
    ].join(' '),
  }),
  credited: ({ title, code }, amountIdr, note) => ({
    title: 'Sebagian dana dikembalikan',
    body: `${formatRupiah(amountIdr)} dari ${title} (${code}) kembali kepada pembayarnya. ${note}`.trim(),
  }),
  remind_due: {
    balance: ({ title, code, balanceIdr }, dueDate) => ({
      title: 'Saatnya pelunasan',
      body: `Sisa tagihan ${title} (${code}) adalah ${formatRupiah(balanceIdr)}. Jatuh temponya ${day(dueDate)}.`,
    }),
    documents: ({ title, code }, dueDate) => ({
      title: 'Saatnya melengkapi dokumen',
      body: `Dokumen untuk ${title} (${code}) belum lengkap. Batasnya ${day(dueDate)}.`,
    }),
  },
  overdue: {
    balance: ({ title, code, balanceIdr }, dueDate) => ({
      title: 'Pelunasan lewat jatuh tempo',
      body: `Tagihan ${formatRupiah(balanceIdr)} untuk ${title} (${code}) jatuh tempo pada ${day(dueDate)}. Pesanan tetap berlaku, tetapi baru bisa dimulai setelah lunas.`,
    }),
    documents: ({ title, code }, dueDate) => ({
      title: 'Dokumen lewat batas waktu',
      body: `Batas dokumen untuk ${title} (${code}) adalah ${day(dueDate)}, dan masih ada yang kurang.`,
    }),
  },
  extend: {
    balance: ({ title, code }, dueDate) => ({
      title: 'Waktu pelunasan diperpanjang',
      body: `Pelunasan ${title} (${code}) kini jatuh tempo pada ${day(dueDate)}.`,
    }),
    documents: ({ title, code }, dueDate) => ({
      title: 'Batas dokumen diperpanjang',
      body: `Dokumen untuk ${title} (${code}) kini ditunggu sampai ${day(dueDate)}.`,
    }),
  },
};
