import type { Words } from '..';

const names = {
  passport: 'Paspor',
  photo: 'Pasfoto',
  vaccination: 'Sertifikat vaksin',
  visa: 'Visa',
  other: 'Dokumen',
};

export const documents: Words['documents'] = {
  names,
  verified: ({ type, name }) => ({
    title: `${names[type]} terverifikasi`,
    body: `${names[type]} ${name || 'Anda'} sudah diperiksa dan sesuai.`,
  }),
  rejected: ({ type, name, reason }) => ({
    title: `${names[type]} ditolak`,
    body: `${names[type]} ${name || 'Anda'} perlu diunggah ulang. Alasan: ${reason}`,
  }),
};
