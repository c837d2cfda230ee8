import type { chat as en } from '../en/chat';

export const chat: typeof en = {
  team: 'Tim Sesafar',
  button: 'Chat',
  open: 'Chat dengan tim',
  openUnread: 'Chat dengan tim, {{unread}} belum dibaca',
  unread: '{{unread}} baru',
  message: 'Tulis pesan',
  send: 'Kirim',
  attach: 'Lampirkan berkas',
  sendFile: 'Kirim berkas',
  attachment: 'Lampiran',
  photo: 'Foto',
  pdf: 'Dokumen PDF',
  outgoing: 'Pesan keluar',
  incoming: 'Pesan masuk',
  marks: { sending: 'Mengirim', sent: 'Terkirim', read: 'Dibaca' },
  earlier: 'Lihat pesan sebelumnya',
  notSent: 'Gagal terkirim. {{reason}}',
  delete: 'Hapus',
  offline: 'Pesan Anda disimpan dan dikirim begitu tersambung lagi.',
  closed: 'Chat ini sudah ditutup. Kirim pesan untuk membukanya kembali.',
  empty: {
    general: {
      title: 'Assalamu’alaikum',
      body: 'Ada yang bisa kami bantu? Tulis di sini, nanti kami kabari begitu ada balasan.',
    },
    order: {
      title: 'Tanya soal pesanan ini',
      body: 'Kami bisa melihat rincian pesanannya, jadi cukup sampaikan keperluan Anda. Chat ini hanya bisa dibaca Anda dan tim Sesafar.',
    },
    team: {
      title: 'Belum ada pesan',
      body: 'Tulis pesan pertama. Penerima akan dikabari jika tidak langsung membacanya.',
    },
  },
};
