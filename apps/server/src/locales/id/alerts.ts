import { formatRupiah } from '@sesafar/rules';
import type { Words } from '..';

const kinds = { email: 'Alamat email', phone: 'Nomor HP' };

export const alerts: Words['alerts'] = {
  newDevice: (kind, deviceName) => ({
    title: 'Ada yang masuk dari perangkat baru',
    body: `${kinds[kind]} Anda dipakai untuk masuk ke Sesafar dari perangkat baru${deviceName && ` (${deviceName})`}. Anda bisa mengeluarkannya lewat Profil.`,
  }),
  contactChanged: (kind) => ({
    title: `${kinds[kind]} akun Anda diperbarui`,
    body: `${kinds[kind]} baru kini bisa dipakai untuk masuk ke akun Sesafar Anda.`,
  }),
  phoneRemoved: {
    title: 'Nomor HP Anda dihapus',
    body: 'Kini hanya alamat email Anda yang bisa dipakai untuk masuk ke akun Sesafar.',
  },
  refundAccount: (amountIdr, lastDigits) => ({
    title: 'Rekening pengembalian dana telah diisi',
    body: `Pengembalian dana ${formatRupiah(amountIdr)} ditujukan ke rekening berakhiran ${lastDigits}.`,
  }),
  notYou: (supportEmail) => `Jika ini bukan Anda, segera hubungi ${supportEmail}.`,
};
