export const dashboard = {
  title: 'Dashboard',
  orders: 'Orders',
  ordersHint: 'Track what you have booked',
};
