import type { terms as en } from '../en/terms';

export const terms: typeof en = {
  room: {
    title: 'Tipe kamar',
    names: { quad: 'Quad', triple: 'Triple', double: 'Double' },
    sleeps: { quad: 'Berempat', triple: 'Bertiga', double: 'Berdua' },
    hint: 'Harga per orang. Ranjang yang tidak terisi rombongan Anda ditempati jemaah lain yang sama jenis kelaminnya.',
  },
  daysBefore_one: 'H-{{count}}',
  daysBefore_other: 'H-{{count}}',
  firstDay: 'hari pertama',
  deposit: {
    tag: 'DP {{amount}}',
    title: 'DP {{amount}} {{unit}}',
    rest: 'Sisanya boleh dicicil, pelunasan paling lambat {{due}}.',
    inFull: 'Dibayar lunas saat memesan',
    tooNear: 'Jadwal ini sudah terlalu dekat untuk DP.',
  },
  laterDocuments: '{{documents}}: boleh menyusul setelah memesan, paling lambat {{due}}. Kami akan mengingatkan.',
  fees: {
    title: 'Biaya pembatalan',
    free: 'Gratis',
    until: 'Sampai {{date}}',
    from: 'Mulai {{date}}',
    fromNow: 'Mulai sekarang',
    earlier_one: 'Sebelum H-{{count}}',
    earlier_other: 'Sebelum H-{{count}}',
    earlier_zero: 'Sebelum hari pertama',
    fromDays_one: 'Mulai H-{{count}}',
    fromDays_other: 'Mulai H-{{count}}',
    fromFirstDay: 'Mulai hari pertama',
  },
};
