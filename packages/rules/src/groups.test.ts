import { expect, test } from 'vitest';
import { doubtsAboutMeeting } from './groups';

const [today, tomorrow] = ['2027-02-12', '2027-02-13'];

test.each([
  ['04:51', today, '2.00', [`${today} 14:00`, `${tomorrow} 02:00`]],
  ['04:51', today, '02:00', [`${today} 14:00`, `${tomorrow} 02:00`]],
  ['20:00', today, '7.30', [`${tomorrow} 07:30`]],
  ['04:51', tomorrow, '2', [`${tomorrow} 02:00`, `${tomorrow} 14:00`]],
  ['04:51', tomorrow, '02.00', []],
  ['04:51', today, '2 pm', []],
  ['04:51', today, '7.30', []],
  ['16:35', today, '1630', []],
])('at %s in Makkah, a meeting on %s typed as "%s" could mean %j', (now, date, time, readings) => {
  const doubts = doubtsAboutMeeting({ date, time }, new Date(`${today}T${now}+03:00`));
  expect(doubts.map((each) => `${each.date} ${each.time}`)).toEqual(readings);
});
