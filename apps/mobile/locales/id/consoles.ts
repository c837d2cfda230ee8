import type { consoles as en } from '../en/consoles';

export const consoles: typeof en = {
  partner: 'Konsol Mitra',
  admin: 'Konsol Admin',
  menu: 'Menu',
  account: 'Akun Anda',
  show: 'Tampilkan',
  all: 'Semua',
  more: 'Tampilkan lagi',
  wholeTable: 'Tabel',
  noMatch: { title: 'Tidak ditemukan', body: 'Periksa ejaannya, atau kurangi kata yang dicari.' },
};
