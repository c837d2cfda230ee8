import type { reportQueue as en } from '../en/report-queue';

export const reportQueue: typeof en = {
  title: 'Pengaduan',
  one: 'Pengaduan',
  states: { open: 'Menunggu', upheld: 'Ditindak', dismissed: 'Ditolak' },
  kinds: { review: 'Ulasan', offering: 'Layanan', message: 'Pesan mitra' },
  open: { review: 'Buka ulasan', offering: 'Buka layanan', message: 'Baca seluruh chat' },
  noneOpen: {
    title: 'Tidak ada pengaduan yang menunggu',
    body: 'Pengguna bisa melaporkan ulasan, layanan, atau pesan mitra.',
  },
  noneDecided: { title: 'Belum ada', body: 'Pengaduan pindah ke sini setelah diputuskan.' },
  reportedAt: 'Melapor pada {{when}}',
  alike: '{{count}} orang melaporkan hal yang sama. Satu keputusan berlaku untuk semuanya.',
  author: 'Penulis',
  noText: 'Tanpa teks.',
  withdrawn: 'Sudah tidak tampil',
  dismiss: {
    action: 'Tolak pengaduan',
    title: 'Tolak pengaduan ini?',
    body: 'Tidak ada yang dihapus. Pelapor dikabari bahwa tidak ada pelanggaran.',
    done: 'Pengaduan ditolak',
  },
  uphold: {
    action: 'Tandai ditindak',
    title: 'Tutup pengaduan ini?',
    body: 'Pelapor dikabari bahwa yang dilaporkannya sudah dihapus.',
    done: 'Pengaduan ditutup',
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
