import { lackedDocuments, type RosterPerson } from '@sesafar/contract';
import { bareCode, foldName, type RosterHotel } from '@sesafar/rules';

type Test = (person: RosterPerson, hotels: RosterHotel[]) => boolean;

const lacksPassport: Test = ({ passport }) =>
  passport === 'missing' || passport === 'rejected' || passport === 'expires_too_soon';

export const rosterFilters = {
  all: () => true,
  noPassport: lacksPassport,
  owing: ({ order }) => Boolean(order?.balanceIdr),
  incomplete: (person) => person.missingDetails.length + lackedDocuments(person).length > 0,
  not_started: ({ visaState }) => visaState === 'not_started',
  applied: ({ visaState }) => visaState === 'applied',
  issued: ({ visaState }) => visaState === 'issued',
  refused: ({ visaState }) => visaState === 'refused',
  noRoom: ({ rooms }, hotels) => hotels.some(({ key }) => !rooms[key]),
  noBus: ({ bus }) => bus === null,
  office: ({ order }) => !order,
  booked: ({ order }) => Boolean(order),
} satisfies Record<string, Test>;
export type RosterFilter = keyof typeof rosterFilters;

export function filterRoster(
  { people, hotels }: { people: RosterPerson[]; hotels: RosterHotel[] },
  filter: RosterFilter,
): RosterPerson[] {
  const passes: Test = rosterFilters[filter];
  return people.filter((person) => passes(person, hotels));
}

/** By the words of a name, or part of a passport number, a NIK or an order's code. */
export function searchRoster(people: RosterPerson[], typed: string): RosterPerson[] {
  const [words, code] = [foldName(typed).split(' '), bareCode(typed)];
  if (!code) return people;
  return people.filter(({ name, passportNo, nik, order }) => {
    const folded = foldName(name);
    return (
      words.every((word) => folded.includes(word)) ||
      [passportNo, nik, order?.code].some((number) => number && bareCode(number).includes(code))
    );
  });
}
