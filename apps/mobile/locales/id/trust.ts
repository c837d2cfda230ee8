import type { trust as en } from '../en/trust';

export const trust: typeof en = {
  partner: 'Mitra',
  licenceChecked: 'Berizin',
  notSelling: 'Sedang tidak berjualan di Sesafar',
  licenceNo: 'Nomor izin',
  checkedOn: 'Diperiksa tim kami',
  completedOrders: 'Pesanan selesai',
  rating: 'Penilaian',
  offerings: 'Layanan',
  noOfferings: 'Belum ada layanan yang dijual',
  fiveChecks: {
    title: '5 Pasti Umrah',
    hint: 'Pemerintah mengimbau jemaah memastikan lima hal. Berikut keterangan dari mitra.',
    names: {
      licence: 'Izin travel',
      flight: 'Penerbangan dan jadwal',
      price: 'Harga dan isi paket',
      hotel: 'Hotel',
      visa: 'Visa',
    },
    licence: '{{licenceNo}}, diperiksa {{date}}',
    airlineNotStated: 'Maskapai tidak dicantumkan',
    datesNotStated: 'Jadwal tidak dicantumkan',
    contents_one: '{{count}} fasilitas tercantum',
    contents_other: '{{count}} fasilitas tercantum',
    contentsNotStated: 'Isi paket tidak dicantumkan',
  },
};
