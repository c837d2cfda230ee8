import type { stay as en } from '../en/stay';

export const stay: typeof en = {
  chooseNights: 'Pilih tanggal menginap',
  chooseDay: 'Pilih tanggal',
  hourLater: 'Jamnya diisi saat memesan.',
  fit: {
    before: 'Anda check-in di {{title}} pada {{date}}, jadi tanggal ini pas dengan perjalanan Anda.',
    after: 'Anda check-out dari {{title}} pada {{date}}, jadi tanggal ini pas dengan perjalanan Anda.',
    overlaps: 'Tanggal ini bertumpuk dengan pesanan Anda di {{title}}, {{dates}}.',
  },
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
