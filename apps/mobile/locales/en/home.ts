export const home = {
  greeting: 'Assalamu’alaikum',
  greetingByName: 'Assalamu’alaikum, {{name}}',
  invitation: 'Find your umrah with a partner whose licence we have checked.',
  bookService: 'Book a service',
  leavingSoon: 'Leaving soon',
  seeAll: 'See all',
  seeAllPackages: 'See all packages',
};
