import type { saved as en } from '../en/saved';

export const saved: typeof en = {
  title: 'Layanan favorit',
  save: 'Simpan ke favorit',
  unsave: 'Hapus dari favorit',
  added: 'Tersimpan di favorit',
  removed: 'Dihapus dari favorit',
  view: 'Lihat',
  undo: 'Urungkan',
  empty: {
    title: 'Belum ada favorit',
    body: 'Ketuk ikon hati pada layanan untuk menyimpannya, lalu bandingkan hingga tiga sekaligus.',
    action: 'Lihat layanan',
  },
  compare: 'Bandingkan',
  compareHint: 'Pilih dua atau tiga untuk dilihat berdampingan.',
  compareChosen: 'Bandingkan {{count}} layanan',
  compareLimit: 'Paling banyak tiga. Lepas salah satu dulu.',
  differs: 'Berbeda',
  onlyDifferences: 'Tampilkan yang berbeda saja',
  noDocuments: 'Tidak ada',
  compareWith: 'Bandingkan dengan',
  compareWithHint: 'Pilih satu atau dua untuk disandingkan dengan {{title}}.',
  nearestDate: 'Jadwal yang paling mendekati',
  notOnThoseDates: 'Tidak tersedia di tanggal Anda',
  rows: { price: 'Harga', city: 'Kota', date: 'Jadwal', nextDate: 'Jadwal terdekat', payment: 'Pembayaran' },
  cannotCompare: { title: 'Belum ada yang dibandingkan', body: 'Pilih dua atau tiga layanan dari kategori yang sama.' },
};
