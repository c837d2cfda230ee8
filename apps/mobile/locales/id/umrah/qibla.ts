import type { qibla as en } from '../../en/umrah/qibla';

export const qibla: typeof en = {
  needed: {
    title: 'Lokasi diperlukan',
    body: 'Arah kiblat bergantung pada tempat Anda berdiri.',
    inMakkah:
      'Anda memilih Makkah, dan di sana arah kiblat berbeda di tiap jalan. Pakai lokasi Anda, atau ikuti tanda kiblat di kamar.',
  },
  bearing: 'Kiblat: {{degrees}}° dari utara',
  distance: '{{distance}} ke Ka’bah',
  points: ['U', 'T', 'S', 'B'],
  right: 'Putar ke kanan {{degrees}}°',
  left: 'Putar ke kiri {{degrees}}°',
  facing: 'Anda menghadap kiblat',
  hold: 'Pegang ponsel mendatar, jauh dari logam dan magnet.',
  calibrate: {
    title: 'Kompas belum akurat',
    body: 'Jauhi logam, lepas casing bermagnet, lalu ayunkan ponsel membentuk angka delapan.',
  },
  still: {
    unavailable: 'Perangkat ini tidak punya kompas',
    waiting: 'Menunggu kompas',
    right: 'Jarum tidak ikut berputar. Menghadaplah ke utara, lalu putar badan {{degrees}}° ke kanan.',
    left: 'Jarum tidak ikut berputar. Menghadaplah ke utara, lalu putar badan {{degrees}}° ke kiri.',
  },
  beside: {
    title: 'Menghadaplah ke Ka’bah',
    body: 'Anda sudah sangat dekat, jadi mata lebih tepat daripada kompas. Jika Ka’bah tidak terlihat, ikuti garis saf di lantai.',
  },
};
