export const consoles = {
  partner: 'Partner Console',
  admin: 'Admin Console',
  menu: 'Menu',
  account: 'Your account',
  show: 'Show',
  all: 'All',
  more: 'Show more',
  wholeTable: 'Full table',
  noMatch: { title: 'No results', body: 'Check the spelling, or try fewer words.' },
};
