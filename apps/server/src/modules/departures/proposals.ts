import {
  genders,
  groupedBy,
  isChildOn,
  lastRoomNumber,
  roomBeds,
  roomSharings,
  roomsIn,
  roomTypeOf,
  type CalendarDate,
  type Guest,
} from '@sesafar/rules';

export interface Placeable extends Guest {
  birthDate: CalendarDate | null;
  bus: number | null;
}

/** Oldest first, so that those who travel alone share with people of their own age. */
function householdsOf<Person extends Placeable>(people: Person[]): Person[][] {
  const byAge = people.toSorted((one, other) => (one.birthDate ?? '').localeCompare(other.birthDate ?? ''));
  return [...groupedBy(byAge, (person) => person.familyId ?? person.orderId ?? person).values()];
}

/** Fills `started` and then as few more as will do, splitting a party only where none has space for all of it. */
function pack<Person>(parties: Person[][], size: number, started: Person[][]): Person[][] {
  const spare = started.reduce((sum, { length }) => sum + Math.max(0, size - length), 0);
  const more = Math.ceil(Math.max(0, parties.flat().length - spare) / size);
  const filled = [...started.map((people) => [...people]), ...Array.from({ length: more }, (): Person[] => [])];
  for (const party of parties.toSorted((one, other) => other.length - one.length)) {
    const waiting = [...party];
    while (waiting.length > 0) {
      const next =
        filled.find(({ length }) => length + waiting.length <= size) ??
        filled.reduce((emptiest, each) => (each.length < emptiest.length ? each : emptiest));
      next.push(...waiting.splice(0, size - next.length));
    }
  }
  return filled;
}

/** Those of a household who get a room of both sexes: they fill it, or a child would otherwise sleep among strangers. */
function familyRoom<Person extends Placeable>(household: Person[], beds: number, day: CalendarDate): Person[] {
  const sexes = genders.map((gender) => household.filter((person) => person.gender === gender));
  const leftOver = sexes.map((people) => people.slice(0, people.length % beds));
  const room = leftOver.flat();
  if (leftOver.some(({ length }) => length === 0) || room.length > beds) return [];
  const hasLoneChild = leftOver.some((people) => people.every(({ birthDate }) => isChildOn(day, birthDate)));
  return room.length === beds || hasLoneChild ? room : [];
}

/** A room for each person who has none in this hotel and whose sex is known. Nobody who has one is moved. */
export function proposeRoomsIn<Person extends Placeable>(
  hotelKey: string,
  people: Person[],
  day: CalendarDate,
): Map<Person, string> {
  const existing = roomsIn(hotelKey, people);
  const proposal = new Map<Person, string>();
  let lastNumber = lastRoomNumber(existing);

  function give(guests: Person[]): void {
    if (guests.length === 0) return;
    const number = guests[0]?.rooms[hotelKey] ?? String(++lastNumber);
    for (const guest of guests) if (!guest.rooms[hotelKey]) proposal.set(guest, number);
  }

  for (const type of roomSharings) {
    const waiting = people.filter(({ rooms, roomType }) => !rooms[hotelKey] && roomType === type);
    for (const household of householdsOf(waiting)) give(familyRoom(household, roomBeds[type], day));
    for (const gender of genders) {
      const isOfSex = (person: Person): boolean => person.gender === gender;
      const started = existing
        .map(([, guests]) => guests)
        .filter((guests) => guests.every(isOfSex) && roomTypeOf(guests) === type);
      const parties = householdsOf(waiting.filter((person) => isOfSex(person) && !proposal.has(person)));
      // Children first, so that the one who is left over for the last room is an adult.
      const isAdults = (party: Person[]): number => Number(party.some(({ birthDate }) => !isChildOn(day, birthDate)));
      pack(
        parties.sort((one, other) => isAdults(one) - isAdults(other)),
        roomBeds[type],
        started,
      ).forEach(give);
    }
  }
  return proposal;
}

/** A bus for each person who has none. */
export function proposeSeats<Person extends Placeable>(people: Person[], seats: number): [Person, number][] {
  const existing = groupedBy(people, ({ bus }) => bus);
  let lastBus = Math.max(0, ...existing.keys());
  return pack(householdsOf(people.filter(({ bus }) => !bus)), seats, [...existing.values()]).flatMap((riders) => {
    const number = riders[0]?.bus ?? ++lastBus;
    return riders.filter(({ bus }) => !bus).map((rider): [Person, number] => [rider, number]);
  });
}
