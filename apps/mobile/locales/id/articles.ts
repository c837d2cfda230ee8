import type { articles as en } from '../en/articles';

export const articles: typeof en = {
  title: 'Artikel dan pengalaman',
  latest: 'Artikel terbaru',
  seeAll: 'Lihat semua artikel',
  kinds: { article: 'Artikel', news: 'Berita', experience: 'Pengalaman' },
  shelves: { all: 'Semua', article: 'Artikel', news: 'Berita', experience: 'Pengalaman' },
  writtenIn: { id: 'Bahasa Indonesia', en: 'Bahasa Inggris' },
  readingTime: 'Baca {{minutes}} menit',
  empty: { title: 'Belum ada bacaan di sini', body: 'Tulisan baru muncul begitu tim kami menerbitkannya.' },
  saved: {
    title: 'Bacaan tersimpan',
    empty: 'Belum ada yang disimpan',
    how: 'Ketuk ikon penanda pada pengalaman atau artikel. Semuanya tersimpan di sini, juga saat offline.',
    browse: 'Lihat pengalaman',
  },
  save: 'Simpan',
  unsave: 'Hapus dari simpanan',
  added: 'Tersimpan. Bisa dibaca saat offline.',
  view: 'Lihat',
  share: 'Bagikan',
  more: 'Baca juga',
};
