import type { Language } from '@sesafar/rules';

const en = {
  languageName: 'English',
  title: 'Payment sandbox',
  practice: 'This is a test payment. No money is taken.',
  total: 'Total',
  payBy: (time: string) => `Pay by ${time}`,
  method: 'Payment method',
  channels: {
    card: { name: 'Card', about: 'Credit or debit. Refunds go back to the card.' },
    bank_transfer: { name: 'Bank transfer', about: 'Virtual account. A refund needs your bank details.' },
    qris: { name: 'QRIS', about: 'Any banking or e-money app. Refunds go back to it.' },
  },
  pay: (amount: string) => `Pay ${amount}`,
  outcomes: {
    failure: 'Decline the payment',
    timeout: 'Let it time out',
    success_twice: 'Succeed, and send the callback twice',
    success_silent: 'Succeed, and send no callback',
    success_late: 'Succeed even after the charge has ended',
    wrong_amount: 'Take the wrong amount',
    resend: 'Send the earlier callbacks again',
  },
  rareOutcomes: 'Rarer outcomes',
  ended: {
    succeeded: 'This payment has been made.',
    failed: 'This payment was declined. Go back to try again.',
    expired: 'The time for this payment has run out.',
  },
  unknown: 'There is no payment at this address. Open it again from your order.',
  back: 'Back to Sesafar',
};

const id: typeof en = {
  languageName: 'Indonesia',
  title: 'Simulasi pembayaran',
  practice: 'Ini pembayaran uji coba. Tidak ada uang yang ditarik.',
  total: 'Total tagihan',
  payBy: (time) => `Bayar sebelum ${time}`,
  method: 'Metode pembayaran',
  channels: {
    card: { name: 'Kartu', about: 'Kredit atau debit. Dana dikembalikan ke kartu.' },
    bank_transfer: { name: 'Transfer bank', about: 'Virtual account. Pengembalian dana perlu nomor rekening.' },
    qris: { name: 'QRIS', about: 'Aplikasi bank atau dompet digital. Dana dikembalikan ke sana.' },
  },
  pay: (amount) => `Bayar ${amount}`,
  outcomes: {
    failure: 'Tolak pembayaran',
    timeout: 'Tanpa jawaban',
    success_twice: 'Berhasil, callback dikirim dua kali',
    success_silent: 'Berhasil, tanpa callback',
    success_late: 'Berhasil meski tagihan sudah berakhir',
    wrong_amount: 'Tarik jumlah yang salah',
    resend: 'Kirim ulang callback sebelumnya',
  },
  rareOutcomes: 'Hasil lain yang jarang terjadi',
  ended: {
    succeeded: 'Tagihan ini sudah dibayar.',
    failed: 'Pembayaran ini ditolak. Kembali untuk mencoba lagi.',
    expired: 'Waktu pembayaran sudah habis.',
  },
  unknown: 'Tagihan tidak ditemukan. Buka lagi dari pesanan Anda.',
  back: 'Kembali ke Sesafar',
};

export type PaymentWords = typeof en;
export const paymentWords: Record<Language, PaymentWords> = { en, id };
