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
      body: 'Nomor HP atau email Anda, perangkat yang dipakai untuk masuk, serta nama, tanggal lahir, jenis kelamin, dan kewarganegaraan tiap jemaah.',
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
  },
  seen: {
    title: 'Siapa yang bisa melihat',
    team: {
      title: 'Tim Sesafar',
      body: 'Membuka dokumen untuk diperiksa dan pesanan untuk membantu Anda. Setiap pembukaan dokumen tercatat.',
    },
    partner: {
      title: 'Mitra tempat Anda memesan',
      body: 'Melihat nama dan catatan Anda di pesanan. Sejak dibayar sampai pesanan berakhir, juga data tiap jemaah dan nomor paspornya. Berkasnya tidak pernah diberikan.',
    },
    family: {
      title: 'Keluarga yang Anda undang',
      body: 'Melihat pesanan dan jadwal Anda. Dokumen, nomor paspor, rekening, dompet, dan chat tetap tertutup.',
    },
    group: {
      title: 'Rombongan yang Anda ikuti',
      body: 'Melihat nama Anda, dan nomor HP jika Anda mengisinya. Lokasi Anda tidak pernah dibagikan.',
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
};
