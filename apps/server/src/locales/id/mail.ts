import type { Words } from '..';

export const mail: Words['mail'] = {
  open: 'Buka di Sesafar',
  footer: 'Sesafar tidak pernah meminta kode Anda atau transfer ke rekening pribadi.',
  code: (code, minutes) => ({
    title: 'Kode Sesafar Anda',
    body: `${code} adalah kode Anda, berlaku ${minutes} menit. Jangan berikan kepada siapa pun.`,
  }),
};
