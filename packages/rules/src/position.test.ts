import { expect, test } from 'vitest';
import { parsePosition } from './position';

test.each([
  '21.4225, 39.8262',
  ' (21.4225,39.8262) ',
  '21.4225 39.8262',
  '21,4225 39,8262',
  '21,4225, 39,8262',
  '21,4225; 39,8262',
  '21.4225° N, 39.8262° E',
  `21°25'21.0"N 39°49'34.32"E`,
  '21°25′21″ LU 39°49′34,32″ BT',
  'geo:21.4225,39.8262',
  'https://maps.example/?q=21.4225%2C39.8262',
  'https://maps.example/maps/@21.4225,39.8262,17z',
  'https://maps.example/place/Hotel/@21.41,39.81,15z/data=!4m6!3d21.4225!4d39.8262!16s',
])('%s is the Kaaba', (typed) => {
  expect(parsePosition(typed)).toEqual({ lat: 21.4225, lng: 39.8262 });
});

test.each([
  '',
  '21.4225',
  '21,42',
  'Ajyad Street 12, 34',
  '121.4, 39.8',
  '21.4 S, 39.8 E',
  'https://maps.example/Xy12',
])('"%s" is not guessed at', (typed) => {
  expect(parsePosition(typed)).toBeUndefined();
});
