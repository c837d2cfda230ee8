import type { help as en } from '../en/help';

export const help: typeof en = {
  title: 'Pusat Bantuan',
  search: 'Cari jawaban',
  questions: 'Sering ditanyakan',
  topic: 'Topik',
  topics: {
    booking: 'Pemesanan',
    payment: 'Pembayaran',
    refunds: 'Pembatalan',
    documents: 'Dokumen',
    family: 'Keluarga',
    trip: 'Perjalanan',
    account: 'Akun',
  },
  answers_one: '{{count}} jawaban',
  answers_other: '{{count}} jawaban',
  noAnswer: { title: 'Jawaban tidak ditemukan', body: 'Coba kata lain, atau tanyakan kepada tim kami.' },
  ask: {
    title: 'Tanya tim kami',
    chat: 'Chat dengan kami',
    chatHint: 'Untuk pertanyaan singkat',
    ticket: 'Tiket bantuan',
    ticketHint: 'Untuk kendala yang perlu ditelusuri',
  },
  chatAbout: 'Chat: {{title}}',
  history: {
    title: 'Percakapan Anda',
    seeAll: 'Lihat semua',
    chats: 'Chat',
    tickets: 'Tiket bantuan',
    empty: {
      chats: 'Belum ada chat',
      tickets: 'Belum ada tiket bantuan',
      body: 'Pertanyaan Anda di Pusat Bantuan tersimpan di sini.',
    },
  },
};
