import type { explore as en } from '../../en/umrah/explore';

export const explore: typeof en = {
  title: 'Jelajah',
  summary: 'Tempat di sekitar, dari yang terdekat',
  city: 'Kota',
  kind: 'Jenis tempat',
  kinds: {
    all: 'Semua',
    holy: 'Masjid suci',
    ziarah: 'Ziarah',
    miqat: 'Miqat',
    museum: 'Museum',
    hospital: 'Rumah sakit',
    transport: 'Bandara',
  },
  denied: 'Izinkan Sesafar memakai lokasi di pengaturan agar jarak diukur dari tempat Anda.',
  unavailable: 'Posisi Anda belum ditemukan. Nyalakan lokasi, lalu coba lagi.',
  fromYou: 'Dari yang terdekat dengan Anda',
  fromCentre: 'Diukur dari {{name}}',
  away: '{{distance}} ke {{direction}}',
  open: 'Buka {{name}} di peta',
  noPin: 'Jarak belum diketahui',
  search: 'Cari di peta',
  searchFor: 'Cari di peta: {{name}}',
  caution:
    'Jarak diukur lurus dan titiknya berupa perkiraan. Untuk miqat, ikuti pembimbing. Dalam keadaan darurat, hubungi 911.',
};
