import type { tabs as en } from '../en/tabs';

export const tabs: typeof en = {
  menu: 'Menu utama',
  index: 'Beranda',
  services: 'Layanan',
  umrah: 'Umrah',
  orders: 'Pesanan',
  dashboard: 'Dasbor',
};
