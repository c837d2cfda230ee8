import type { profile as en } from '../en/profile';

const kinds = { email: 'Alamat email', phone: 'Nomor HP' };

export const profile: typeof en = {
  contactChanged: (kind) => ({
    title: `${kinds[kind]} akun Anda diperbarui`,
    body: `${kinds[kind]} baru kini bisa dipakai untuk masuk ke akun Sesafar Anda. Jika bukan Anda yang mengubahnya, segera hubungi tim Sesafar.`,
  }),
};
