import type { notifications as en } from '../en/notifications';

export const notifications: typeof en = {
  title: 'Notifikasi',
  bell: 'Notifikasi, {{unread}} belum dibaca',
  unread: '{{unread}} belum dibaca',
  new: 'Baru',
  markAll: 'Tandai semua dibaca',
  open: 'Buka',
  dismiss: 'Abaikan',
  empty: {
    title: 'Belum ada notifikasi',
    body: 'Kabar tentang pesanan, dokumen, dan pembayaran Anda akan muncul di sini.',
  },
};
