import type { inbox as en } from '../en/inbox';

export const inbox: typeof en = {
  chats: { title: 'Chat', one: 'Chat', choose: 'Pilih chat', search: 'Nama, kode pesanan, isi chat' },
  tickets: { title: 'Tiket Bantuan', one: 'Tiket bantuan', choose: 'Pilih tiket', search: 'Nama, nomor, isi tiket' },
  chooseHint: 'Di tab Menunggu, jemaah yang sedang dalam perjalanan didahulukan, lalu yang paling lama menunggu.',
  abroad: 'Di perjalanan',

  views: { open: 'Menunggu', mine: 'Saya', answered: 'Dijawab', closed: 'Ditutup', partners: 'Dengan mitra' },
  empty: {
    partners: { title: 'Belum ada chat dengan mitra', body: 'Percakapan antara jemaah dan mitra muncul di sini.' },
    open: { title: 'Tidak ada yang menunggu', body: 'Pertanyaan baru langsung muncul di sini.' },
    mine: { title: 'Belum ada tugas untuk Anda', body: 'Percakapan yang pertama kali Anda jawab menjadi tugas Anda.' },
    answered: {
      title: 'Tidak ada yang menunggu pengguna',
      body: 'Percakapan yang sudah dijawab tetap di sini sampai ditutup.',
    },
    closed: { title: 'Belum ada yang ditutup', body: 'Tutup percakapan setelah urusannya selesai.' },
  },
  waiting: 'Menunggu {{time}}',
  roles: { pilgrim: 'Jemaah', family: 'Keluarga', partner: 'Mitra', admin: 'Admin' },
  latestOrder: 'Pesanan terakhir: {{title}}',
  assign: 'Tugaskan',
  assignTo: 'Tugaskan kepada',
  assignedTo: 'Ditugaskan kepada {{assignee}}',
  nobody: 'Tanpa petugas',
  close: 'Tutup percakapan',
  insertAnswer: 'Sisipkan jawaban',
};
