import type { allOrders as en } from '../en/all-orders';

export const allOrders: typeof en = {
  search: 'Kode, nama, paspor, atau kontak',
  status: 'Status',
  anyStatus: 'Semua status',
  active: 'Semua yang aktif',
  views: {
    cancel_requests: 'Minta batal',
    balance_overdue: 'Telat melunasi',
    document_trouble: 'Dokumen',
    overdue: 'Lewat jadwal',
    suspended_partner: 'Mitra ditangguhkan',
  },
  hints: {
    cancel_requests:
      'Yang terlama di atas. Batalkan pesanan dan tetapkan pengembaliannya sesuai kebijakan, atau tolak permintaannya.',
    balance_overdue:
      'Batas pelunasannya sudah lewat. Pesanan tidak batal otomatis: ingatkan, beri waktu tambahan, atau batalkan.',
    document_trouble:
      'Ada dokumen yang terlambat, ditolak, atau dihapus setelah memesan. Pesanan keluar dari daftar ini begitu dokumennya diunggah.',
    overdue: 'Hari terakhirnya sudah lewat, tetapi mitra belum menyelesaikannya.',
    suspended_partner: 'Mitranya tidak bisa lagi mengurus. Kawal sampai selesai, atau batalkan dan kembalikan dananya.',
  },
  columns: {
    order: 'Pesanan',
    offering: 'Layanan',
    placed: 'Dipesan',
    starts: 'Mulai',
    status: 'Status',
    total: 'Total',
    balance: 'Sisa',
    due: 'Batas {{day}}',
    late: 'Telat sejak {{day}}',
  },
  nothingWaits: { title: 'Tidak ada yang perlu ditangani', body: 'Daftar ini diperbarui otomatis.' },
  empty: { title: 'Belum ada pesanan di sini', body: 'Pesanan muncul begitu jemaah memesan.' },

  pilgrim: 'Akun jemaah',
  partner: 'Data mitra',
  export: {
    action: 'Ekspor',
    title: 'Ekspor pesanan',
    body: 'Berkas .xlsx berisi paling banyak {{limit, number}} pesanan yang dibuat dalam rentang tanggal ini (WIB), sesuai keadaannya hari ini. Pencarian dan filter pada daftar ikut berlaku. Untuk pembukuan bulanan, buka Keuangan.',
    confirm: 'Unduh',
  },
  refunds: {
    one: 'Pengembalian dana',
    views: {
      to_transfer: 'Perlu ditransfer',
      stuck: 'Tertahan',
      needs_account: 'Belum ada rekening',
      stray: 'Tidak sesuai',
      all: 'Semua',
    },
    hints: {
      to_transfer: 'Dana ini tidak bisa kembali lewat gerbang pembayaran. Transfer dari bank, lalu catat di sini.',
      all: 'Semua pengembalian dana, terkirim atau belum.',
      stuck: 'Sudah lebih dari sehari belum dikirim gerbang pembayaran. Permintaannya tetap diulang tiap menit.',
      needs_account: 'Pembayar sudah dimintai nomor rekening, tetapi belum mengisinya.',
      stray:
        'Dana yang masuk terlambat, ganda, atau salah jumlah. Dikembalikan otomatis, kecuali ditolak gerbang pembayaran.',
    },
    empty: { title: 'Tidak ada pengembalian di sini', body: 'Daftar ini diperbarui otomatis.' },

    payer: 'Pembayar',
    owedSince: 'Tanggal',
    reason: 'Alasan',
    reasons: {
      order_ended: 'Batal atau ditolak',
      withdrawal: 'Jemaah mundur',
      credit: 'Kebijakan tim',
      excess: 'Kelebihan bayar',
      late: 'Terlambat bayar',
      duplicate: 'Bayar ganda',
      wrong_amount: 'Salah jumlah',
    },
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
