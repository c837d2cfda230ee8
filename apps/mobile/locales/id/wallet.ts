import type { wallet as en } from '../en/wallet';

export const wallet: typeof en = {
  title: 'Dompet',
  balance: 'Saldo',
  show: 'Tampilkan',
  filters: { all: 'Semua', topup: 'Isi saldo', payment: 'Pembayaran', refund: 'Pengembalian' },
  types: { topup: 'Isi saldo', payment: 'Pembayaran', refund: 'Pengembalian', payout: 'Dicairkan ke rekening' },
  balanceAfter: 'saldo {{amount}}',
  unfinished: {
    title: 'Isi saldo belum selesai',
    notPaid: 'Belum dibayar',
    nothingTaken: 'Dana tidak terpotong',
    resume: 'Lanjutkan',
    resumeOf: 'Lanjutkan isi saldo {{amount}}',
  },
  empty: {
    all: {
      title: 'Belum ada transaksi',
      body: 'Isi saldo, lalu bayar pesanan dengan sekali ketuk. Jika batal, dananya langsung kembali ke sini.',
    },
    filtered: { title: 'Belum ada transaksi jenis ini', body: 'Pilih Semua untuk melihat seluruh transaksi.' },
  },
  disabled: {
    title: 'Dompet belum aktif',
    body: 'Dompet diaktifkan oleh tim Sesafar. Saldo yang pernah Anda miliki tetap aman.',
    action: 'Kembali ke Dasbor',
  },
};
