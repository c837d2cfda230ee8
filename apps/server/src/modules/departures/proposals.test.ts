import { expect, test } from 'vitest';
import { roomFault, roomsIn, spareBeds, type Gender } from '@sesafar/rules';
import { proposeRoomsIn, proposeSeats, type Placeable } from './proposals';

const party = (sexes: string, shared: Partial<Placeable> = {}): Placeable[] =>
  [...sexes].map((letter) => ({
    gender: ({ m: 'male', f: 'female' } as Record<string, Gender>)[letter.toLowerCase()] ?? null,
    birthDate: letter === letter.toUpperCase() ? '1960-01-01' : '2020-01-01',
    ...{ roomType: 'quad', orderId: null, familyId: null, rooms: {}, bus: null },
    ...shared,
  }));

function roomsOf(people: Placeable[]): Placeable[][] {
  const proposal = proposeRoomsIn('makkah', people, '2027-03-15');
  const placed = people.map((person) =>
    proposal.has(person) ? { ...person, rooms: { makkah: proposal.get(person)! } } : person,
  );
  const rooms = roomsIn('makkah', placed).map(([, guests]) => guests);
  expect(rooms.flatMap((guests) => roomFault(guests) ?? [])).toEqual([]);
  return rooms;
}

const sexesIn = (rooms: Placeable[][]): string[] =>
  rooms.map((guests) =>
    guests
      .map(({ gender }) => gender?.[0])
      .sort()
      .join(''),
  );

test('23 men and 22 women in quads make 12 rooms with 3 spare beds, whoever came together', () => {
  const alone = party('M'.repeat(23) + 'F'.repeat(22));
  const couples = [
    ...party('M'),
    ...Array.from({ length: 22 }, (_, index) => party('MF', { orderId: `order ${index}` })).flat(),
  ];
  const threes = alone.map((person, index) => ({ ...person, familyId: `family ${index % 15}` }));
  for (const rooms of [alone, couples, threes].map(roomsOf)) {
    expect(rooms).toHaveLength(12);
    expect(rooms.reduce((sum, guests) => sum + spareBeds(guests), 0)).toBe(3);
  }
});

test('a couple gets its double and a family its quad, and strangers never mix', () => {
  const people = [
    ...party('MF', { orderId: 'a', roomType: 'double' }),
    ...party('MFFF', { familyId: 'b' }),
    ...party('MF', { roomType: 'double' }),
  ];
  expect(sexesIn(roomsOf(people))).toEqual(['fffm', 'fm', 'f', 'm']);
});

test('a small boy stays with his mother, and someone of unknown sex is left for the agency', () => {
  expect(sexesIn(roomsOf([...party('Fm', { orderId: 'a' }), ...party('MMF?')]))).toEqual(['fm', 'f', 'mm']);
});

test('a child with no family mark is not the one who gets a room alone', () => {
  expect(roomsOf(party('MMMMm')).at(-1)).toMatchObject([{ birthDate: '1960-01-01' }]);
});

test('latecomers take spare beds first, and nobody who has a room moves', () => {
  const rooms = roomsOf([...party('MMM', { rooms: { makkah: '1201' } }), ...party('MM')]);
  expect(rooms.map((guests) => [guests[0]?.rooms.makkah, guests.length])).toEqual([
    ['1201', 4],
    ['1202', 1],
  ]);
});

test('buses are as few as will do, and split no order that fits in one', () => {
  const people = ['MFFF', 'MFF', 'MFF', 'MF'].flatMap((sexes, index) => party(sexes, { orderId: `order ${index}` }));
  const seats = new Map(proposeSeats(people, 6));
  expect(people.map((person) => seats.get(person)).join('')).toBe('111122222211');
});
