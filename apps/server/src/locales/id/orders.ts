import { formatRupiah, FREE_CANCEL_DAYS, HOLD_MINUTES, type Identity } from '@sesafar/rules';
import type { Words } from '..';
import { describeDays } from '../describe-days';
import { describeIdentity } from '../describe-identity';

interface Owing {
  balanceIdr: number;
  balanceDueDate: string | null;
  paidAt: Date | null;
}

const { day, days } = describeDays('id');
const owing = ({ balanceIdr, balanceDueDate }: Owing): string =>
  balanceIdr > 0 && balanceDueDate
    ? ` Sisa ${formatRupiah(balanceIdr)} dilunasi paling lambat ${day(balanceDueDate)}.`
    : '';
const afterMove = (order: Owing): string =>
  order.paidAt ? `${owing(order)} Pembatalan bebas biaya selama ${FREE_CANCEL_DAYS} hari, atau sampai berangkat.` : '';

const person = (identity: Identity): string =>
  describeIdentity(identity, 'id', { female: 'perempuan', male: 'laki-laki' });

export const orders: Words['orders'] = {
  headline: {
    awaiting_payment: 'Menunggu pembayaran',
    paid: 'Pembayaran diterima',
    confirmed: 'Pesanan dikonfirmasi',
    in_progress: 'Pesanan sedang berjalan',
    completed: 'Pesanan selesai',
    cancelled: 'Pesanan dibatalkan',
    rejected: 'Pesanan ditolak',
    refunded: 'Dana dikembalikan',
  },
  depositPaid: 'DP diterima',
  toPilgrim: {
    awaiting_payment: ({ title, code, totalIdr, amountIdr }) =>
      `Kuota ${title} (${code}) kami amankan selama ${HOLD_MINUTES} menit. ${amountIdr < totalIdr ? 'DP-nya' : 'Totalnya'} ${formatRupiah(amountIdr)}.`,
    paid: (order) =>
      `Pembayaran ${formatRupiah(order.amountIdr)} untuk ${order.title} (${order.code}) sudah kami terima.${owing(order)} Tinggal menunggu jawaban mitra.`,
    confirmed: (order) => `${order.title} (${order.code}) sudah dikonfirmasi. Voucher Anda siap.${owing(order)}`,
    in_progress: ({ title, code }) => `${title} (${code}) sudah dimulai.`,
    completed: ({ title, code }) => `${title} (${code}) telah selesai. Ulasan Anda membantu jemaah lain memilih.`,
    cancelled: ({ title, code, paidAt }) =>
      `${title} (${code}) dibatalkan.${paidAt ? ' Pengembalian dana, jika ada, tertera di pesanan.' : ''}`,
    rejected: ({ title, code, amountIdr }) =>
      `${title} (${code}) tidak dapat dikonfirmasi. Dana ${formatRupiah(amountIdr)} kembali seluruhnya.`,
    refunded: ({ title, code }) => `Pengembalian dana ${title} (${code}) sudah dikirim kepada pembayarnya.`,
  },
  toOthers: ({ title, code }, pilgrimName) => `${title} (${code}), atas nama ${pilgrimName || 'seorang jemaah'}.`,
  person,
  because: {
    hold_expired: 'Batas waktu pembayarannya habis.',
    no_answer: 'Mitra tidak menjawab tepat waktu.',
    partner_suspended: 'Mitra tidak dapat lagi menerima pesanan di Sesafar.',
    account_suspended: 'Tim kami melepas kuotanya.',
  },
  travellerChanged: ({ title, code }, booked, now) => ({
    title: 'Data jemaah berubah',
    body: `${code}: ${person(booked)} menjadi ${person(now)}. ${title} tetap memakai data saat dipesan sampai Anda menyetujui perubahannya.`,
  }),
  travellerChangedBack: ({ title, code }, booked) => ({
    title: 'Data jemaah kembali seperti saat dipesan',
    body: `${person(booked)} tetap berangkat pada ${title} (${code}). Tidak ada lagi yang perlu disetujui.`,
  }),
  travellerAccepted: ({ title, code }, name) => ({
    title: 'Perubahan data jemaah disetujui',
    body: `${title} (${code}) kini memakai data terbaru ${name}.`,
  }),
  moved: (order, from, note) => ({
    title: 'Tanggal Anda berubah',
    body: `${order.title} (${order.code}) kini pada ${days(order)}, bukan ${days(from)}.${afterMove(order)} Alasan: ${note}`,
  }),
  revised: ({ title, code }, note) => ({
    title: 'Hotel atau acara perjalanan berubah',
    body: `Ada perubahan pada ${title} (${code}). Yang dijanjikan dan yang kini berlaku tertera di pesanan. Alasan: ${note}`,
  }),
  note: (note) => `Catatan: ${note}`,
  paySoon: ({ title, code }, minutes) => ({
    title: 'Batas pembayaran hampir habis',
    body: `Bayar ${title} (${code}) dalam ${minutes} menit agar tidak dibatalkan.`,
  }),
  answerSoon: ({ title, code }, hours) => ({
    title: 'Pesanan menunggu jawaban Anda',
    body: `${title} (${code}) akan ditolak dan dananya dikembalikan jika tidak dijawab dalam waktu kurang dari ${hours} jam.`,
  }),
  cancelDeclined: ({ title, code }, answer) => ({
    title: 'Pesanan Anda tetap berlaku',
    body: `Kami tidak dapat membatalkan ${title} (${code}). ${answer}`,
  }),
  documentTrouble: ({ title, code }, name) => ({
    title: 'Pesanan memerlukan dokumen',
    body: `Dokumen ${name || 'seorang jemaah'} tidak lagi lengkap untuk ${title} (${code}).`,
  }),
};
