import type { privacy as en } from '../en/privacy';

export const privacy: typeof en = {
  title: 'Privasi dan data Anda',
  lead: {
    title: 'Data Anda tetap milik Anda',
    body: 'Kami menyimpan yang diperlukan untuk pesanan Anda. Tidak ada iklan dan pelacak di aplikasi ini.',
  },
  stored: {
    title: 'Yang kami simpan',
    account: {
      title: 'Identitas',
      body: 'Nomor HP atau email Anda, perangkat yang dipakai untuk masuk, serta nama, tanggal lahir, jenis kelamin, dan kewarganegaraan tiap jemaah. Untuk paket umrah, juga NIK dan data lain yang Anda isi untuk visa.',
    },
    documents: {
      title: 'Dokumen',
      body: 'Berkas disimpan terenkripsi dan data lokasi pada foto dibuang. Berkas yang Anda ganti atau hapus tidak kami simpan lagi.',
    },
    orders: {
      title: 'Pesanan dan dana',
      body: 'Pesanan, pembayaran, pengembalian dana, riwayat dompet, dan rekening yang Anda berikan untuk pengembalian. Nomor kartu tidak pernah disimpan.',
    },
    words: {
      title: 'Yang Anda tulis dan simpan',
      body: 'Chat, tiket, ulasan, daftar favorit, dan rombongan yang Anda ikuti.',
    },
    device: {
      title: 'Di perangkat ini',
      body: 'Salinan pesanan, dokumen perjalanan, dan berkas yang pernah dibuka, agar bisa dipakai tanpa internet. Semuanya terhapus saat Anda keluar. Lokasi untuk waktu salat dan kiblat hanya diolah di perangkat.',
    },
    crashes: {
      title: 'Jika aplikasi bermasalah',
      body: 'Aplikasi melaporkan versinya dan letak kesalahan di kodenya ke server kami sendiri. Laporan itu tidak memuat data diri atau apa pun yang Anda ketik.',
    },
  },
  seen: {
    title: 'Siapa yang bisa melihat',
    team: {
      title: 'Tim Sesafar',
      body: 'Membuka dokumen untuk diperiksa, serta pesanan dan chat dengan mitra untuk membantu Anda. Setiap pembukaan dokumen tercatat.',
    },
    partner: {
      title: 'Mitra tempat Anda memesan',
      body: 'Melihat nama dan catatan Anda di pesanan. Sejak dibayar sampai pesanan berakhir, juga data tiap jemaah dan nomor paspornya, serta nomor HP Anda setelah pesanan dikonfirmasi. Berkas hanya diberikan jika Anda mengirim salinannya.',
    },
    family: {
      title: 'Keluarga yang Anda undang',
      body: 'Melihat pesanan dan jadwal Anda. Dokumen, nomor paspor, rekening, dompet, dan chat tetap tertutup.',
    },
    group: {
      title: 'Rombongan yang Anda ikuti',
      body: 'Melihat nama Anda, dan nomor HP jika Anda mengisinya. Ketua dari pihak travel juga melihat kamar dan bus Anda. Lokasi Anda tidak pernah dibagikan.',
    },
    everyone: { title: 'Orang lain', body: 'Hanya ulasan yang Anda tulis, dengan nama depan dan satu inisial.' },
  },
  choices: 'Kelola data Anda',
  download: {
    action: 'Unduh data saya',
    hint: 'Semua catatan dalam satu berkas. Foto dokumen diunduh dari halaman Dokumen.',
    fileName: 'Data Sesafar',
  },
  erase: {
    action: 'Hapus akun saya',
    hint: 'Setelah pesanan, pengembalian dana, dan saldo tuntas',
    title: 'Hapus akun Anda?',
    body: 'Data diri, dokumen, pesan, dan akses keluarga akan dihapus, begitu pula jemaah yang Anda urus. Catatan pembayaran tetap disimpan tanpa nama Anda.',
    understood: 'Saya paham ini tidak bisa dibatalkan',
    tickFirst: 'Centang dulu untuk melanjutkan',
    confirm: 'Hapus permanen',
    done: 'Akun Anda sudah dihapus',
    notYet: 'Akun belum bisa dihapus',
    open: {
      order: 'Masih ada pesanan yang aktif.',
      payment: 'Kami masih memeriksa apakah ada pembayaran yang masuk. Coba lagi dalam beberapa menit.',
      topup: 'Masih ada isi saldo yang menunggu pembayaran.',
      refund: 'Masih ada pengembalian dana yang belum Anda terima.',
      balance: 'Dompet Anda masih bersaldo. Minta tim kami mencairkannya.',
    },
  },
  deletion: {
    title: 'Cara menghapus akun',
    lead: {
      title: 'Hapus akun Sesafar Anda',
      body: 'Bisa dilakukan di halaman ini, dari peramban mana pun, tanpa aplikasi. Penghapusan tidak bisa dibatalkan.',
    },
    steps: [
      'Masuk dengan nomor HP atau email akun Anda.',
      'Pilih “Hapus akun saya”, di sini atau di Dasbor, “Privasi dan data Anda”.',
      'Centang kotaknya, lalu pilih “Hapus permanen”.',
    ],
    signIn: 'Masuk untuk menghapus',
    signedInAs: 'Masuk sebagai {{name}} ({{contact}})',
    downloadFirst: 'Unduh data saya dulu',
    erased: {
      title: 'Yang dihapus',
      hint: 'Langsung setelah Anda mengonfirmasi.',
      points: [
        'Nama, nomor HP, dan email Anda, serta data tiap jemaah yang Anda urus.',
        'Paspor, visa, dan dokumen lain, beserta berkasnya dan salinan yang Anda kirim ke mitra lewat Sesafar.',
        'Chat, tiket bantuan, notifikasi, catatan pesanan, jadwal, daftar favorit, dan isi ulasan Anda.',
        'Akses keluarga, keanggotaan rombongan, dan rekening yang Anda berikan untuk pengembalian dana.',
        'Data aplikasi di perangkat Anda. Perangkat lain menghapusnya begitu membuka Sesafar dengan internet.',
      ],
    },
    kept: {
      title: 'Yang tetap disimpan, dan alasannya',
      hint: 'Catatan keuangan disimpan tanpa batas waktu agar pembukuan tetap utuh.',
      points: [
        'Pesanan, pembayaran, pengembalian dana, dan riwayat dompet, tanpa nama dan kontak Anda.',
        'Bintang pada ulasan Anda, agar penilaian layanan tidak berubah.',
        'Riwayat tindakan tim kami pada akun Anda, tanpa catatannya, agar kerja mereka bisa diperiksa.',
        'Bagi mitra: nama, izin, layanan, dan pencairan dana perusahaan, serta pesan kepada pelanggan, yang memerlukannya sebagai arsip.',
        'Cadangan data yang dibuat sebelum penghapusan, sampai diganti cadangan baru.',
        'Data yang sudah diunduh mitra untuk perjalanan Anda, misalnya manifes. Mintalah mitra itu menghapusnya.',
      ],
    },
    blocked: {
      title: 'Yang harus tuntas lebih dulu',
      hint: 'Agar dana dan kursi Anda tidak hilang. Jika masih ada, kami beri tahu yang mana.',
      points: [
        'Pesanan aktif yang Anda buat, bayar, atau ikuti. Selesaikan atau batalkan dulu.',
        'Pembayaran, isi saldo, atau pengembalian dana yang masih diproses.',
        'Saldo di dompet Anda. Minta tim kami mencairkannya.',
        'Bagi mitra: pesanan pelanggan yang masih aktif, dan saldo yang belum diselesaikan dengan kami.',
      ],
    },
    help: {
      title: 'Jika tidak bisa masuk',
      hint: 'Jika nomor HP atau email Anda tidak bisa dipakai lagi, atau akun Anda ditangguhkan, hubungi kami. Kami pastikan dulu akun itu milik Anda, lalu membantu Anda masuk untuk menghapusnya.',
    },
  },
};
