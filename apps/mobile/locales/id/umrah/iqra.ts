import type { iqra as en } from '../../en/umrah/iqra';

export const iqra: typeof en = {
  title: 'Iqra',
  level: 'Iqra {{level}}',
  levels: 'Jilid',
  lesson: 'Iqra {{level}} · Pelajaran {{number}}',
  start: 'Mulai belajar',
  resume: 'Lanjutkan belajar',
  progress: '{{done}} dari {{total}} pelajaran lulus',
  passed: 'Lulus',
  drills: { title: 'Baca dengan nyaring', hint: 'Dari kanan ke kiri. Ketuk untuk melihat bacaannya.' },
  check: {
    start: 'Uji bacaan',
    title: 'Soal {{number}} dari {{total}}',
    ask: 'Bagaimana bacaannya?',
    right: 'Benar',
    wrong: 'Bacaan yang benar: “{{reading}}”',
    next: 'Lanjut',
    score: '{{right}} dari {{total}} benar',
    passed: 'Alhamdulillah, Anda lulus',
    failed: 'Sedikit lagi',
    practise: 'Baca lagi latihannya',
    nextLesson: 'Pelajaran berikutnya',
    openQuran: 'Buka Al-Qur’an',
  },
};
