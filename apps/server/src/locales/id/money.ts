import { formatRupiah } from '@sesafar/rules';
import type { Words } from '..';

export const money: Words['money'] = {
  topUp: 'Isi saldo dompet Sesafar',
  toppedUp: (amountIdr) => ({
    title: 'Isi saldo berhasil',
    body: `${formatRupiah(amountIdr)} sudah masuk ke dompet Anda.`,
  }),
  strayOwed: (amountIdr) => ({
    title: 'Pembayaran Anda kami kembalikan',
    body: `Pembayaran ${formatRupiah(amountIdr)} terlambat, ganda, atau jumlahnya tidak sesuai, sehingga tidak terpakai. Dananya kembali seluruhnya.`,
  }),
  refundOwed: (amountIdr) => ({
    title: 'Pesanan yang Anda bayar tidak dilanjutkan',
    body: `Dana ${formatRupiah(amountIdr)} sedang kami kembalikan kepada Anda.`,
  }),
  partOwed: (amountIdr) => ({
    title: 'Dana sedang dikembalikan',
    body: `${formatRupiah(amountIdr)} dari pembayaran Anda untuk sebuah pesanan sedang kami kembalikan.`,
  }),
  excessOwed: (amountIdr) => ({
    title: 'Pembayaran Anda melebihi sisa tagihan',
    body: `Sisa tagihan berkurang tepat sebelum pembayaran Anda masuk, jadi ${formatRupiah(amountIdr)} kami kembalikan.`,
  }),
  refundSent: (amountIdr) => ({
    title: 'Dana dikembalikan',
    body: `${formatRupiah(amountIdr)} sudah dikirim kembali kepada Anda.`,
  }),
  needsAccount: (amountIdr) => ({
    title: 'Ke rekening mana dana kami kirim?',
    body: `${formatRupiah(amountIdr)} tidak dapat dikembalikan lewat cara bayar semula. Isi rekening bank di aplikasi, lalu kami transfer.`,
  }),
};
