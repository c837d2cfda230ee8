import type { voucher as en } from '../en/voucher';

export const voucher: typeof en = {
  title: 'Voucher pesanan',
  saved: 'Tersimpan di perangkat ini. Bisa dibuka tanpa internet.',
  saving: 'Menyimpan ke perangkat ini…',
  notSaved: 'Belum tersimpan di perangkat ini.',
  qr: 'Kode QR pesanan {{code}}',
  showIt: 'Tunjukkan kepada {{partner}}, atau sebutkan kodenya.',
  download: 'Unduh PDF',
  none: {
    title: 'Voucher tidak tersedia',
    body: 'Voucher terbit setelah pesanan dikonfirmasi, dan hangus jika pesanan batal.',
  },
  receipt: 'Kuitansi',
  files: 'Tiket dan berkas',
  kinds: { pdf: 'PDF', picture: 'Gambar' },
  attach: {
    action: 'Lampirkan',
    hint: 'Lampirkan tiket, visa, atau konfirmasi hotel. Jemaah bisa membukanya tanpa internet, sedangkan keluarganya tidak bisa melihat.',
    title: 'Lampirkan berkas',
    name: 'Berkas apa ini?',
    commonNames: 'Pilihan nama',
    names: ['Tiket pesawat', 'Visa', 'Konfirmasi hotel', 'Jadwal perjalanan'],
    fileNeeded: 'Pilih berkasnya dulu',
    send: 'Lampirkan berkas',
    done: 'Berkas terlampir. Jemaah sudah diberi tahu.',
  },
  remove: {
    action: 'Hapus',
    named: 'Hapus {{title}}',
    title: 'Hapus berkas ini?',
    body: 'Jemaah tidak akan bisa membuka “{{title}}” lagi.',
    done: 'Berkas dihapus',
  },
};
