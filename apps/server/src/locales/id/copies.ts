import type { Words } from '..';

export const copies: Words['copies'] = {
  sent: (pilgrim, code) => ({
    title: 'Salinan dokumen masuk',
    body: `Salinan sudah bisa dibuka di pesanan ${code} atas nama ${pilgrim}.`,
  }),
  opened: (partner) => ({
    title: `${partner} membuka dokumen Anda`,
    body: 'Anda bisa melihat siapa yang membuka tiap salinan dan kapan, serta menariknya kembali.',
  }),
};
