import type { Words } from '..';

export const support: Words['support'] = {
  chatReply: {
    title: 'Pesan dari tim Sesafar',
    body: 'Ada pesan baru untuk Anda. Buka chat untuk membacanya.',
  },
  fromPartner: (partner) => ({
    title: `Pesan dari ${partner}`,
    body: 'Ada pesan baru soal pesanan Anda. Buka chat untuk membacanya.',
  }),
  fromPilgrim: (code) => ({
    title: `Pesan soal pesanan ${code}`,
    body: 'Ada pesan baru dari jemaah. Buka chat untuk membacanya.',
  }),
  messageRemoved: (reason) => ({ title: 'Tim Sesafar menghapus satu pesan Anda', body: `Alasan: ${reason}` }),
  ticketReply: (number) => ({
    title: 'Tiket bantuan Anda sudah dijawab',
    body: `Tim kami telah membalas tiket bantuan #${number}.`,
  }),
  ticketClosed: (number) => ({
    title: 'Tiket bantuan Anda ditutup',
    body: `Tim kami telah menutup tiket bantuan #${number}. Jika masih perlu bantuan, balas saja untuk membukanya kembali.`,
  }),
};
