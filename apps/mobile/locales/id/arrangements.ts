import type { arrangements as en } from '../en/arrangements';

export const arrangements: typeof en = {
  title: 'Visa, kamar, dan bus',
  visa: 'Visa',
  visaIs: 'Visa {{state}}',
  visaStates: { not_started: 'Belum diurus', applied: 'Diajukan', issued: 'Terbit', refused: 'Ditolak' },
  openVisa: 'Buka visa',
  room: 'Kamar {{number}}',
  sharing: 'Bersama {{names}}',
  alone: 'Belum ada teman sekamar',
  bus: 'Bus {{bus}}',
  fields: {
    nik: 'NIK',
    birthPlace: 'Tempat lahir',
    fatherName: 'Nama ayah',
    passportIssuedOn: 'Tanggal terbit paspor',
    passportIssuePlace: 'Tempat terbit paspor',
  },
  nikHint: '16 angka pada KTP atau Kartu Keluarga',
  issuePlaceHint: 'Kantor yang mengeluarkan, di halaman foto',
  task: {
    title: 'Data untuk visa',
    why: 'Pihak travel memerlukannya untuk mendaftarkan tiap jemaah ke kementerian.',
    missing_one: '{{count}} data belum diisi',
    missing_other: '{{count}} data belum diisi',
    fill: 'Lengkapi',
    fillFor: 'Lengkapi data {{name}}',
    correct: 'Ubah data visa',
    privacy:
      'Hanya Anda dan pihak travel yang melihatnya. Data dihapus setelah perjalanan. Boleh dikirim sebagian dulu.',
    send: 'Kirim ke travel',
    done: 'Data terkirim',
  },
};
