export const consoles = {
  partner: 'Konsol Mitra',
  admin: 'Konsol Admin',
  menu: 'Menu',
  account: 'Akun Anda',
};
