import { expect, test } from 'vitest';
import { email, passportNo, personalDetails, signInCode, typedMoment } from '.';

const { name, nationality } = personalDetails.shape;

test.each([
  ['\u200b Siti@Example.test\u200e', 'siti@example.test', email],
  ['\u202a123\u2011456\u202c', '123456', signInCode],
  ['\u200ec 123-4567', 'C1234567', passportNo],
  ['\u202eSiti \u200b Aminah', 'Siti Aminah', name],
  ['\u200b', undefined, name],
  [' gb', 'GB', nationality],
  ['UK', undefined, nationality],
  ['15 Mar 2027', new Date('2027-03-15T00:00+07:00'), typedMoment],
  ['2027-03-15T09:00:00+03:00', new Date('2027-03-15T06:00Z'), typedMoment],
  ['2027-03-15T09:00:00', undefined, typedMoment],
])('%j is read as %j', (typed, read, field) => {
  expect(field.safeParse(typed).data).toEqual(read);
});
