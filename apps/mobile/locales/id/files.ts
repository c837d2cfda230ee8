import type { files as en } from '../en/files';

export const files: typeof en = {
  save: 'Simpan atau bagikan',
  zoomIn: 'Perbesar',
  zoomOut: 'Perkecil',
  rotate: 'Putar',
  pdf: {
    body: 'Berkas ini dibuka dengan aplikasi pembaca PDF.',
    open: 'Buka PDF',
    noReader: 'Belum ada aplikasi pembaca PDF di HP ini.',
  },
};
