import type { emergency as en } from '../en/emergency';

export const emergency: typeof en = {
  title: 'Info darurat',
  summary: 'Nomor penting dan kalimat bantuan',
  numbers: 'Nomor darurat',
  where: 'Berlaku di Arab Saudi. Ketuk untuk menelepon.',
  call: 'Telepon {{name}}, {{number}}',
  cannotCall: 'Perangkat ini tidak bisa menelepon. Hubungi {{number}} dari ponsel.',
  phrases: 'Tunjukkan kalimat ini',
  whatIf: 'Apa yang harus dilakukan',
};
