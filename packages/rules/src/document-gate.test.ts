import { expect, test } from 'vitest';
import { passportLasts } from '.';

test.each([
  ['2027-08-31', '2028-02-29', '2028-02-28'],
  ['2028-08-31', '2029-02-28', '2029-02-27'],
  ['2027-03-15', '2027-09-15', '2027-09-14'],
])(
  'for a slot that ends %s, a passport that expires %s passes and one that expires %s does not',
  (end, good, short) => {
    expect([passportLasts(good, end), passportLasts(short, end)]).toEqual([true, false]);
  },
);
