import type { Words } from '..';

const clock = (time: string): string => time.replace(':', '.');

export const groups: Words['groups'] = {
  meeting: (group, place, day, time) => ({
    title: `${group}: kumpul pukul ${clock(time)}`,
    body: `${place}, ${day} pukul ${clock(time)} waktu setempat.`,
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
  removed: (group) => ({
    title: `Anda bukan lagi anggota ${group}`,
    body: 'Ketua mengeluarkan Anda. Jika keliru, mintalah kode yang baru kepadanya.',
  }),
  cardFootnote: 'Bawalah kartu ini setiap keluar dari hotel. Darurat: 911.',
};
