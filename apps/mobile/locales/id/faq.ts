import type { faq as en } from '../en/faq';

export const faq: typeof en = {
  title: 'Tanya Jawab',
  count_zero: 'Belum ada pertanyaan',
  count_one: '1 pertanyaan',
  count_other: '{{count}} pertanyaan',
  add: 'Tambah pertanyaan',
  edit: 'Ubah pertanyaan',
  question: { id: 'Pertanyaan dalam bahasa Indonesia', en: 'Pertanyaan dalam bahasa Inggris' },
  answer: { id: 'Jawaban dalam bahasa Indonesia', en: 'Jawaban dalam bahasa Inggris' },
  save: 'Simpan dan terbitkan',
  saved: 'Sudah tampil di Pusat Bantuan',
  raise: 'Naikkan: {{question}}',
  deleteOne: 'Hapus: {{question}}',
  delete: {
    title: 'Hapus pertanyaan ini?',
    body: '“{{question}}” akan hilang dari Pusat Bantuan dalam kedua bahasa.',
    action: 'Hapus pertanyaan',
  },
  empty: {
    title: 'Belum ada pertanyaan',
    body: 'Tambahkan yang paling sering ditanyakan, agar jemaah tidak perlu menunggu balasan.',
  },
};
