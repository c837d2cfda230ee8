import type { departureChanges as en } from '../en/departure-changes';

export const departureChanges: typeof en = {
  reason: 'Alasan',
  reasonHint: 'Dibaca oleh setiap jemaah.',
  unchanged: 'Tanggalnya sama, jadi tidak ada yang berubah',
  move: {
    action: 'Pindah tanggal',
    whole: 'Pindahkan keberangkatan',
    now: 'Saat ini {{dates}}. Semua pesanan ikut pindah, beserta voucher, jadwal, dan jatuh temponya.',
    send: 'Pindahkan keberangkatan',
    done: 'Dipindah ke {{dates}}',
  },
  revise: {
    stays: 'Ganti hotel',
    itinerary: 'Ubah rencana perjalanan',
    intro: 'Hanya keberangkatan ini yang berubah. Layanan dan tanggal lainnya tetap.',
    send: 'Simpan dan kabari jemaah',
    done: 'Tersimpan untuk keberangkatan ini',
  },
  cannot: {
    shorter:
      'Tanggal ini memperpendek perjalanan, dan itu hanya bisa dilakukan tim Sesafar. Hubungi lewat Pusat Bantuan.',
    too_soon:
      'Hanya tim Sesafar yang bisa memajukan perjalanan menjadi kurang dari 7 hari lagi. Hubungi lewat Pusat Bantuan.',
    started: 'Perjalanan sudah dimulai, jadi hanya hari terakhirnya yang bisa dipindah.',
    dates_taken: 'Layanan ini sudah punya keberangkatan pada tanggal itu.',
  },
  impact: {
    people_one: '{{count, number}} jemaah terdampak',
    people_other: '{{count, number}} jemaah terdampak',
    moved_one: '{{count, number}} pemesan dikabari, dan boleh batal tanpa biaya selama 7 hari atau sampai berangkat.',
    moved_other: '{{count, number}} pemesan dikabari, dan boleh batal tanpa biaya selama 7 hari atau sampai berangkat.',
    revised_one: '{{count, number}} pemesan dikabari, dan melihat janji semula di samping yang berlaku sekarang.',
    revised_other: '{{count, number}} pemesan dikabari, dan melihat janji semula di samping yang berlaku sekarang.',
    office_one: 'Kabari sendiri {{count, number}} jemaah kantor.',
    office_other: 'Kabari sendiri {{count, number}} jemaah kantor.',
    who: 'Lihat siapa saja',
    allLast: 'Semua paspor dan sertifikat yang diketahui masa berlakunya cukup untuk tanggal ini.',
    failing_one: 'Masa berlaku {{count, number}} dokumen tidak akan cukup.',
    failing_other: 'Masa berlaku {{count, number}} dokumen tidak akan cukup.',
    mustLast: '{{document}} harus berlaku sampai {{date}}',
    already: 'sekarang pun kurang',
  },
  history: {
    title: 'Perubahan',
    none: 'Tanggal, hotel, dan rencana perjalanannya belum pernah diubah.',
    moved: 'Dipindah dari {{from}} ke {{to}}',
    revised: 'Hotel atau rencana perjalanan diubah',
    team: 'Tim Sesafar',
  },
};
