import type { tickets as en } from '../en/tickets';

export const tickets: typeof en = {
  one: 'Tiket bantuan',
  numbered: 'Tiket #{{number}}',
  reply: 'Tulis balasan',
  solved: 'Ya, tutup',
  states: { open: 'Menunggu', answered: 'Dijawab', closed: 'Ditutup' },
  nextStep: {
    open: 'Tiket sudah kami terima. Anda akan dikabari begitu ada balasan.',
    answered: 'Sudah teratasi?',
    closed: 'Tiket ini sudah ditutup. Balas untuk membukanya kembali.',
  },
  form: {
    title: 'Tiket bantuan baru',
    subject: 'Perihal',
    order: 'Pesanan',
    noOrder: 'Bukan soal pesanan',
    body: 'Ceritakan kendala Anda',
    bodyHint: 'Jangan tuliskan kode masuk atau PIN bank.',
    attach: 'Lampirkan foto atau PDF',
    submit: 'Kirim tiket',
  },
};
