import type { table as en } from '../en/table';

export const table: typeof en = {
  choose: 'Pilih {{name}}',
  chooseAll: 'Pilih semua',
  chosen: '{{count, number}} dipilih',
  withChosen: 'Untuk yang dipilih',
  clear: 'Batal',
  rows: '{{from, number}}–{{to, number}}',
  rowsOf: '{{from, number}}–{{to, number}} dari {{total, number}}',
  previous: 'Halaman sebelumnya',
  next: 'Halaman berikutnya',
};
