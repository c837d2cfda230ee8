import type { departureGroup as en } from '../en/departure-group';

export const departureGroup: typeof en = {
  title: 'Rombongan',
  hint: 'Daftar absennya mengikuti daftar jemaah, termasuk jemaah kantor. Ketuanya menentukan titik kumpul dan bisa mengabsen tanpa sinyal.',
  invite: 'Undang ketua',
  inviteAnother: 'Undang ketua lain',
  name: 'Nama rombongan',
  target: 'Email atau nomor HP ketua',
  targetHint: 'Dipakai untuk masuk dan menerima undangan. Sampai saat itu, ketua lama tetap bertugas.',
  privacy: 'Ketua hanya melihat nama, kamar, dan bus. NIK, paspor, dan pembayaran tidak terlihat.',
  send: 'Kirim undangan',
  noLeader: 'Belum ada ketua',
  noLeaderHint: 'Jemaah baru melihat rombongan setelah ada ketuanya.',
  invitedUntil: 'Diundang sebagai ketua, berlaku hingga {{date}}',
  lastRollCall: 'Absen terakhir, {{when}} waktu Saudi',
  withdraw: { action: 'Batalkan undangan', title: 'Batalkan undangan ini?', done: 'Undangan dibatalkan' },
  dismiss: {
    action: 'Berhentikan ketua',
    title: 'Berhentikan ketua ini?',
    body: 'Ia langsung tidak bisa melihat daftar jemaah. Rombongan tidak tampil sampai ada ketua baru.',
    done: 'Ketua diberhentikan',
  },
};
