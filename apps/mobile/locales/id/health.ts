import type { health as en } from '../en/health';

export const health: typeof en = {
  vaccination: 'Vaksinasi',
  rule: 'Vaksin meningitis diberikan paling lambat {{days}} hari sebelum tiba.',
  signIn: 'Masuk untuk melihat sertifikat tiap jemaah',
  stroke: {
    title: 'Sengatan panas itu darurat',
    signs: 'Waspadai salah satu tanda ini setelah kepanasan:',
    steps: 'Segera lakukan',
  },
  heat: 'Cuaca panas dan cairan tubuh',
  caution: 'Ini panduan umum. Utamakan anjuran dokter Anda.',
};
