import { expect, test } from 'vitest';
import {
  email,
  memberPhone,
  newMessage,
  passportNo,
  personalDetails,
  phone,
  signInCode,
  ticketDetails,
  typedMoment,
} from '.';

const { name, nationality } = personalDetails.shape;

test.each([
  ['\u200b Siti@Example.test\u200e', 'siti@example.test', email],
  ['\u202a123\u2011456\u202c', '123456', signInCode],
  ['\u200ec 123-4567', 'C1234567', passportNo],
  ['\u202eSiti \u200b Aminah', 'Siti Aminah', name],
  ['\u200b', undefined, name],
  ['\u3164', undefined, name],
  ['12345 😀', undefined, name],
  ['Siti\u3164Aminah', 'Siti Aminah', name],
  ['سيتي', 'سيتي', name],
  ['\u2800\u200d\n\ufe0f', undefined, ticketDetails.shape.body],
  ['👍', '👍', ticketDetails.shape.body],
  ['١٢٣ ٤٥٦', '123456', signInCode],
  [' gb', 'GB', nationality],
  ['UK', undefined, nationality],
  ['15 Mar 2027', new Date('2027-03-15T00:00+07:00'), typedMoment],
  ['2027-03-15T09:00:00+03:00', new Date('2027-03-15T06:00Z'), typedMoment],
  ['2027-03-15T09:00:00', undefined, typedMoment],
])('%j is read as %j', (typed, read, field) => {
  expect(field.safeParse(typed).data).toEqual(read);
});

test('a message that only looks like one is refused', () => {
  expect(newMessage.safeParse({ threadId: crypto.randomUUID(), text: '\u3164' }).success).toBe(false);
});

test('a number that could be Saudi or Indonesian is refused with that reason', () => {
  for (const { error } of [phone.safeParse('0561732123'), memberPhone.safeParse({ phone: '0561732123' })])
    expect(error?.issues).toMatchObject([{ params: { problem: 'ambiguous_phone' } }]);
});
