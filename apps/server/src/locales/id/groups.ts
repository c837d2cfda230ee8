import type { Words } from '..';

const clock = (time: string): string => time.replace(':', '.');

export const groups: Words['groups'] = {
  meeting: (group, { place, day, time, note }) => ({
    title: `${group}: kumpul pukul ${clock(time)}`,
    body: `${place}, ${day} pukul ${clock(time)} waktu setempat. ${note}`.trim(),
  }),
  meetingCalledOff: (group, place) => ({
    title: `${group}: titik kumpul dihapus`,
    body: `Ketua menghapus jadwal kumpul di ${place}.`,
  }),
  rollCall: (group) => ({
    title: `${group}: absen`,
    body: 'Ketua sedang menghitung jemaah. Tekan “Saya hadir” jika Anda bersama rombongan.',
  }),
  nowLeader: (group) => ({
    title: `Anda kini ketua ${group}`,
    body: 'Anda dapat menentukan titik kumpul, mengabsen, dan mengeluarkan anggota.',
  }),
  invitedToLead: (partner, days) => ({
    title: `${partner} meminta Anda memimpin rombongan`,
    body: `Masuk ke Sesafar dengan alamat atau nomor ini dalam ${days} hari, lalu terima di Umrah > Alat > Rombongan.`,
  }),
  leaderAccepted: (group) => ({
    title: `${group} sudah punya ketua`,
    body: 'Undangan diterima, dan jemaah kini bisa melihat rombongannya.',
  }),
  leaderDeclined: (group) => ({
    title: `${group}: undangan ditolak`,
    body: 'Undang orang lain untuk menjadi ketua rombongan.',
  }),
  leaderLeft: (group) => ({
    title: `${group} tidak punya ketua`,
    body: 'Ketuanya mengundurkan diri. Undang ketua baru agar jemaah bisa melihat rombongannya lagi.',
  }),
  noLongerLeader: (group) => ({
    title: `Anda bukan lagi ketua ${group}`,
    body: 'Pihak travel telah mengganti ketua rombongan.',
  }),
  removed: (group) => ({
    title: `Anda bukan lagi anggota ${group}`,
    body: 'Ketua mengeluarkan Anda. Jika keliru, mintalah kode yang baru kepadanya.',
  }),
  cardFootnote: 'Bawalah kartu ini setiap keluar dari hotel. Darurat: 911.',
};
