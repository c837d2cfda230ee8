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
  payoutAccount: (companyName, { bankName, accountNo, accountName }) => ({
    title: 'Rekening pencairan dana diperbarui',
    body: `Pencairan dana ${companyName} kini ditujukan ke rekening ${bankName} berakhiran ${accountNo.slice(-4)} atas nama ${accountName}.`,
  }),
  phoneReplaced: (lastDigits) => ({
    title: 'Nomor HP Anda diganti',
    body: `Atas permintaan, tim Sesafar memindahkan akun Anda ke nomor berakhiran ${lastDigits} dan mengeluarkan semua perangkatnya.`,
  }),
  notYou: (supportEmail) => `Jika ini bukan Anda, segera hubungi ${supportEmail}.`,
};
