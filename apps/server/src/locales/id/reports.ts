import type { ReportKind } from '@sesafar/rules';
import type { Words } from '..';

const subjects: Record<ReportKind, string> = {
  review: 'ulasan untuk',
  offering: 'layanan',
  message: 'pesan mitra tentang',
};

export const reports: Words['reports'] = {
  upheld: (kind, title) => ({
    title: 'Terima kasih atas laporan Anda',
    body: `Kami telah menghapus ${subjects[kind]} “${title}”.`,
  }),
  dismissed: (kind, title) => ({
    title: 'Laporan Anda sudah kami tinjau',
    body: `Kami tidak menemukan pelanggaran pada ${subjects[kind]} “${title}”. Jika ada keterangan lain, silakan chat dengan kami.`,
  }),
};
