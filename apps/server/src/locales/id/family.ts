import type { Words } from '..';

export const family: Words['family'] = {
  invited: (name, days) => ({
    title: 'Undangan untuk memantau umrah',
    body: `${name || 'Seorang jemaah'} mengundang Anda memantau pesanan dan perjalanannya di Sesafar. Masuk dan terima dalam ${days} hari.`,
  }),
  accepted: (name) => ({
    title: 'Undangan diterima',
    body: `${name} kini dapat memantau pesanan dan perjalanan Anda.`,
  }),
};
