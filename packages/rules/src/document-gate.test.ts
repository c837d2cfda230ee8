import { expect, test } from 'vitest';
import { documentFaults, documentStanding, passportLasts } from '.';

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

test.each([
  ['2012-05-01', null, 'expires_too_soon'],
  ['2022-03-14', null, 'expires_too_soon'],
  ['2022-03-14', '2032-03-14', 'expires_too_soon'],
  ['2022-03-15', null, 'depends_on_vaccine'],
  ['2024-03-14', null, 'depends_on_vaccine'],
  ['2024-03-14', '2029-03-14', 'verified'],
  ['2024-03-15', null, 'verified'],
  ['2026-01-01', '2027-03-14', 'expires_too_soon'],
  [null, '2027-03-15', 'verified'],
  [null, null, 'verified'],
])('for 15 March 2027, a shot of %s on a certificate that expires %s is %s', (issuedDate, expiryDate, standing) => {
  const certificate = { type: 'vaccination', state: 'verified', issuedDate, expiryDate } as const;
  const dates = { startDate: '2027-03-15', endDate: '2027-03-23' };
  expect(documentStanding(certificate, dates)).toBe(standing);
  expect(documentFaults([certificate], { ...dates, requiredDocs: ['vaccination'] })).toEqual(
    standing === 'expires_too_soon' ? [{ type: 'vaccination', reason: standing, validUntil: '2027-03-15' }] : [],
  );
});
