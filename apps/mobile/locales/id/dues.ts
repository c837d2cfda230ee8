import type { dues as en } from '../en/dues';

export const dues: typeof en = {
  owing: 'Belum lunas',
  matters: { balance: 'Pelunasan, jatuh tempo {{day}}', documents: 'Dokumen, paling lambat {{day}}' },
  reminded: 'Terakhir diingatkan {{when}}',
  notReminded: 'Belum ada pengingat dari pesanan ini',
  remind: {
    action: 'Ingatkan',
    title: 'Kirim pengingat?',
    body: 'Jemaah diberi tahu apa yang masih kurang dan batas waktunya. Pengingat bisa dikirim sekali sehari.',
    confirm: 'Kirim pengingat',
    done: 'Pengingat terkirim',
  },
  extend: {
    action: 'Perpanjang',
    titles: { balance: 'Perpanjang batas pelunasan', documents: 'Perpanjang batas dokumen' },
    date: 'Batas waktu baru',
    range: 'Pilih tanggal dari {{from}} sampai hari mulai, {{to}}.',
    usual: 'Pilihan tanggal',
    save: 'Simpan tanggal baru',
    done: 'Jemaah sudah diberi tahu tanggal barunya',
  },
  refund: {
    action: 'Kembalikan sebagian',
    body: 'Dana diambil dari pembayaran terbaru dan dikirim kepada pembayarnya. Pesanan tidak berubah, dan tagihan jemaah tidak bertambah. Ini tidak bisa diurungkan.',
    amount: 'Jumlah',
    most: 'Maksimal {{amount}}, sebesar dana di pesanan ini',
    note: 'Catatan untuk jemaah',
    confirm: 'Kembalikan {{amount}}',
    done: 'Dana sedang dikembalikan',
  },
};
