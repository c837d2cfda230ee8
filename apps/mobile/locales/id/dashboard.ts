import type { dashboard as en } from '../en/dashboard';

export const dashboard: typeof en = {
  title: 'Dasbor',
  orders: 'Pesanan',
  ordersHint: 'Pantau pesanan Anda',
};
