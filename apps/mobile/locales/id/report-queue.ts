import type { reportQueue as en } from '../en/report-queue';

export const reportQueue: typeof en = {
  title: 'Pengaduan',
  one: 'Pengaduan',
  states: { open: 'Menunggu', upheld: 'Ditindak', dismissed: 'Ditolak' },
  kinds: { review: 'Ulasan', offering: 'Penawaran', message: 'Pesan mitra' },
  open: { review: 'Buka ulasan', offering: 'Buka penawaran', message: 'Baca seluruh chat' },
  noneOpen: {
    title: 'Tidak ada laporan yang menunggu',
    body: 'Pengguna bisa melaporkan ulasan, penawaran, atau pesan mitra.',
  },
  noneDecided: { title: 'Belum ada', body: 'Laporan pindah ke sini setelah diputuskan.' },
  reportedAt: 'Melapor pada {{when}}',
  alike: '{{count}} orang melaporkan hal yang sama. Satu keputusan berlaku untuk semuanya.',
  author: 'Penulis',
  noText: 'Tanpa teks.',
  withdrawn: 'Sudah tidak tampil',
  dismiss: {
    action: 'Tolak laporan',
    title: 'Tolak laporan ini?',
    body: 'Tidak ada yang dihapus. Pelapor dikabari bahwa tidak ada pelanggaran.',
    done: 'Laporan ditolak',
  },
  uphold: {
    action: 'Tandai ditindak',
    title: 'Tutup laporan ini?',
    body: 'Pelapor dikabari bahwa yang dilaporkannya sudah dihapus.',
    done: 'Laporan ditutup',
  },
  remove: {
    action: 'Hapus pesan',
    title: 'Hapus pesan ini?',
    body: 'Jemaah dan mitra tidak bisa membacanya lagi. Tim tetap bisa.',
    label: 'Alasan (ditampilkan kepada penulisnya)',
    reasons: ['Meminta pembayaran di luar aplikasi', 'Bahasa kasar', 'Iklan'],
    done: 'Pesan dihapus',
  },
};
