export const tabs = {
  menu: 'Main menu',
  index: 'Home',
  services: 'Services',
  umrah: 'Umrah',
  orders: 'Orders',
  dashboard: 'Dashboard',
};
