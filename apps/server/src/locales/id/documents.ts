import { SHOT_YEARS } from '@sesafar/rules';
import type { Words } from '..';
import { describeDays } from '../describe-days';

const { day } = describeDays('id');

const names = {
  passport: 'Paspor',
  photo: 'Pasfoto',
  vaccination: 'Sertifikat vaksin',
  visa: 'Visa',
  other: 'Dokumen',
};

const whose = ({ type, label, name }: Parameters<Words['documents']['verified']>[0]): string =>
  `${label ?? names[type]} ${name || 'Anda'}`;

export const documents: Words['documents'] = {
  names,
  verified: (document) => ({
    title: `${names[document.type]} terverifikasi`,
    body: `${whose(document)} sudah diperiksa dan sesuai.`,
  }),
  rejected: (document) => ({
    title: `${names[document.type]} ditolak`,
    body: `${whose(document)} perlu diunggah ulang. Alasan: ${document.reason}`,
  }),
  uploaded: (document) => ({
    title: `${names[document.type]} diperiksa ulang`,
    body: `${whose(document)} sedang kami periksa kembali. Untuk saat ini Anda tidak perlu melakukan apa pun.`,
  }),
  expires_too_soon: (document, lastDay, validUntil) => ({
    title: `${names[document.type]} perlu diperbarui`,
    body: `${whose(document)} habis berlaku pada ${day(lastDay)}, padahal untuk berangkat harus berlaku sampai ${day(validUntil)}. Unggah yang baru, atau perbaiki tanggalnya jika keliru.`,
  }),
  depends_on_vaccine: (document) => ({
    title: 'Periksa masa berlaku vaksin',
    body: `${whose(document)}: saat berangkat, suntikannya sudah lebih dari ${SHOT_YEARS.sure} tahun, dan hanya vaksin konjugat yang berlaku ${SHOT_YEARS.most} tahun. Isi tanggal habis berlaku sesuai sertifikat, atau suntik ulang.`,
  }),
};
