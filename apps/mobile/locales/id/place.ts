import type { place as en } from '../en/place';

export const place: typeof en = {
  myLocation: 'Lokasi saya',
  useMyLocation: 'Pakai lokasi saya',
  chooseCity: 'Pilih kota',
  searchCity: 'Cari kota atau kabupaten',
  noCity: 'Nama itu tidak ditemukan. Coba kota terdekat atau nama kabupaten Anda.',
  openSettings: 'Buka pengaturan',
  following: 'Mengikuti lokasi perangkat',
  chosen: 'Pilihan Anda',
  status: {
    searching: 'Sedang mencari posisi Anda…',
    unasked: 'Posisi Anda hanya disimpan di perangkat ini.',
    denied: 'Sesafar belum diizinkan memakai lokasi Anda. Izinkan lewat pengaturan, atau pilih kota.',
    unavailable: 'Posisi Anda belum ditemukan. Nyalakan lokasi dan coba di tempat terbuka, atau pilih kota.',
  },
  lastKnown: 'Lokasi terakhir: {{name}}',
  elsewhere: 'Ini jadwal untuk {{name}}, sedangkan Anda berada di tempat lain.',
  zones: { saudi: 'Waktu Arab Saudi', wib: 'WIB', wita: 'WITA', wit: 'WIT', local: 'Waktu setempat' },
};
