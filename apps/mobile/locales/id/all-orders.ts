import type { allOrders as en } from '../en/all-orders';

export const allOrders: typeof en = {
  search: 'Kode, nama, nomor HP, atau email',
  status: 'Status',
  anyStatus: 'Semua status',
  active: 'Semua yang aktif',
  views: {
    cancel_requests: 'Minta batal',
    document_trouble: 'Dokumen',
    overdue: 'Lewat jadwal',
    suspended_partner: 'Mitra ditangguhkan',
  },
  hints: {
    cancel_requests:
      'Yang terlama di atas. Batalkan pesanan dan tetapkan pengembaliannya sesuai kebijakan, atau tolak permintaannya.',
    document_trouble:
      'Ada dokumen yang ditolak atau dihapus setelah memesan. Pesanan keluar dari daftar ini begitu penggantinya diunggah.',
    overdue: 'Hari terakhirnya sudah lewat, tetapi mitra belum menyelesaikannya.',
    suspended_partner: 'Mitranya tidak bisa lagi mengurus. Kawal sampai selesai, atau batalkan dan kembalikan dananya.',
  },
  nothingWaits: { title: 'Tidak ada yang perlu ditangani', body: 'Daftar ini diperbarui otomatis.' },
  empty: { title: 'Belum ada pesanan di sini', body: 'Pesanan muncul begitu jemaah memesan.' },

  pilgrim: 'Akun jemaah',
  partner: 'Data mitra',
  export: {
    action: 'Ekspor',
    title: 'Ekspor pesanan',
    body: 'Berkas .xlsx berisi paling banyak {{limit, number}} pesanan yang dibuat dalam rentang tanggal ini (WIB). Pencarian dan filter pada daftar ikut berlaku.',
    from: 'Dari',
    to: 'Sampai',
    confirm: 'Unduh',
  },
  refunds: {
    one: 'Pengembalian dana',
    views: {
      to_transfer: 'Perlu ditransfer',
      stuck: 'Tertahan',
      needs_account: 'Belum ada rekening',
      stray: 'Tidak sesuai',
    },
    hints: {
      to_transfer: 'Dana ini tidak bisa kembali lewat gerbang pembayaran. Transfer dari bank, lalu catat di sini.',
      stuck: 'Sudah lebih dari sehari belum dikirim gerbang pembayaran. Permintaannya tetap diulang tiap menit.',
      needs_account: 'Pembayar sudah dimintai nomor rekening, tetapi belum mengisinya.',
      stray:
        'Dana yang masuk terlambat, ganda, atau salah jumlah. Dikembalikan otomatis, kecuali ditolak gerbang pembayaran.',
    },
    empty: { title: 'Tidak ada pengembalian di sini', body: 'Daftar ini diperbarui otomatis.' },

    forOrder: 'Untuk pesanan yang batal',
    sendTo: 'Rincian transfer',
    amount: 'Jumlah',
    copy: 'Salin: {{what}}',
    copied: 'Tersalin',
    changed: {
      title: 'Pembayar mengganti rekeningnya',
      body: 'Jika dana sudah telanjur dikirim ke rekening di bawah, hubungi pembayar sebelum mencatat apa pun.',
      action: 'Lihat rekening baru',
    },
    suspended: 'Akun pembayar sedang ditangguhkan. Pastikan rekeningnya memang miliknya.',
    gatewayReference: 'Referensi pembayaran',
    takeOver: {
      action: 'Transfer manual',
      title: 'Transfer secara manual?',
      body: 'Pastikan dulu kepada penyedia pembayaran bahwa dana belum dan tidak akan dikirim, agar pembayar tidak menerimanya dua kali. Setelah itu kami berhenti meminta ke gerbang pembayaran, lalu meminta rekening pembayar.',
      confirm: 'Alihkan ke transfer manual',
      done: 'Pembayar sudah dimintai nomor rekening',
    },
    enterAccount: 'Isikan rekeningnya',
    enterCaution: 'Isi hanya rekening yang Anda yakini milik pembayar. Ia akan diberi tahu.',
    record: 'Catat transfer',
    recordBody: 'Catat hanya setelah bank mengirim {{amount}}. Pembayar langsung diberi tahu.',
    reference: 'Nomor referensi transfer',
    recorded: 'Transfer tercatat',
  },
};
