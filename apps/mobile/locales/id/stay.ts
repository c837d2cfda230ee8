import type { stay as en } from '../en/stay';

export const stay: typeof en = {
  chooseNights: 'Pilih tanggal menginap',
  chooseDay: 'Pilih tanggal',
  hourLater: 'Jamnya diisi saat memesan.',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  tapADay: 'Ketuk tanggal',
  notChosen: 'Belum dipilih',
  chosen: 'dipilih',
  checkOutOnly: 'hanya untuk check-out',
  previousMonth: 'Bulan sebelumnya',
  nextMonth: 'Bulan berikutnya',
  legend: { night: '{{scale}} per malam', day: '{{scale}} per hari', millions: 'Rp juta', thousands: 'Rp ribu' },
  obstacles: {
    tooLong: 'Satu pesanan paling lama {{most}} malam',
    full: 'Kamar untuk malam {{date}} sudah penuh',
    seasonEnds: 'Untuk check-in tadi, check-out paling lambat {{date}}. Malam berikutnya dipesan terpisah',
  },
  startedAgain: 'Check-in dipindah ke tanggal yang baru Anda ketuk.',
};
