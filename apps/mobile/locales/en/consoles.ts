export const consoles = {
  partner: 'Partner Console',
  admin: 'Admin Console',
  menu: 'Menu',
  account: 'Your account',
};
