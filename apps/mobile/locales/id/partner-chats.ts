import type { partnerChats as en } from '../en/partner-chats';

export const partnerChats: typeof en = {
  title: 'Chat',
  one: 'Chat',
  search: 'Nama, kode pesanan, isi chat',
  waiting: 'Belum dijawab',
  none: {
    title: 'Belum ada chat',
    body: 'Jemaah bisa menghubungi Anda setelah membayar. Untuk menyapa lebih dulu, buka pesanannya.',
  },
  noneWaiting: { title: 'Semua sudah dijawab', body: 'Chat muncul di sini selama pesan terakhirnya dari jemaah.' },
  choose: {
    title: 'Pilih chat',
    body: 'Semua staf melihat chat yang sama, dan tiap balasan mencantumkan nama penulisnya.',
  },
};
