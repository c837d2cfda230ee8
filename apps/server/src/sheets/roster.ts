import type { RosterPerson } from '@sesafar/contract';
import { ageOn, isChildOn, roomsIn, type CalendarDate, type Language, type RosterHotel } from '@sesafar/rules';
import { words } from '../locales';
import { unpack, type Batch } from './batches';
import { spreadsheet, table, type Column } from './spreadsheet';

export type Listed = Omit<RosterPerson, 'order' | 'copies'>;

export interface RosterInput {
  people: Batch<Listed>;
  hotels: RosterHotel[];
  startDate: CalendarDate;
  language: Language;
}

const airlineTitles = { male: ['MR', 'MSTR'], female: ['MS', 'MISS'] } as const;

function columnsOf({ language, startDate }: RosterInput) {
  const { manifest } = words[language].partnerConsole;
  const { headings, roomTypes } = words[language].roster;
  const column = (heading: string, width: number, cell: Column<Listed>['cell']) => ({ heading, width, cell });
  return {
    number: column(manifest.number, 5, (_, index) => index + 1),
    title: column(
      headings.title,
      8,
      ({ gender, birthDate }) => gender && airlineTitles[gender][isChildOn(startDate, birthDate) ? 1 : 0],
    ),
    name: column(manifest.name, 32, ({ name }) => name),
    gender: column(manifest.gender, 14, ({ gender }) => gender && manifest.genders[gender]),
    birthPlace: column(headings.birthPlace, 18, ({ birthPlace }) => birthPlace),
    birthDate: column(manifest.birthDate, 14, ({ birthDate }) => ({ date: birthDate })),
    age: column(headings.age, 6, ({ birthDate }) => birthDate && ageOn(startDate, birthDate)),
    nationality: column(manifest.nationality, 12, ({ nationality }) => nationality),
    passportNo: column(manifest.passportNo, 18, ({ passportNo }) => passportNo),
    issuedOn: column(headings.passportIssuedOn, 20, ({ passportIssuedOn }) => ({ date: passportIssuedOn })),
    expiry: column(manifest.passportExpiry, 20, ({ passportExpiry }) => ({ date: passportExpiry })),
    issuePlace: column(headings.passportIssuePlace, 20, ({ passportIssuePlace }) => passportIssuePlace),
    nik: column(headings.nik, 20, ({ nik }) => nik),
    fatherName: column(headings.fatherName, 24, ({ fatherName }) => fatherName),
    phone: column(headings.phone, 18, ({ phone }) => phone),
    roomType: column(headings.roomType, 12, ({ roomType }) => roomTypes[roomType]),
    bus: column(headings.bus, 6, ({ bus }) => bus),
  };
}

export function flightSheet(input: RosterInput): Promise<Buffer> {
  return spreadsheet(
    table(words[input.language].roster.downloads.flight, unpack([input.people]), Object.values(columnsOf(input))),
  );
}

/** A sheet for each hotel, by room. Those without one come last, so that nobody is forgotten. */
export function roomingSheet(input: RosterInput): Promise<Buffer> {
  const people = unpack([input.people]);
  const { headings, cities } = words[input.language].roster;
  const { number, roomType, name, gender, birthDate, passportNo, bus } = columnsOf(input);
  return spreadsheet(
    ...input.hotels.map(({ key, city, hotelName }, index) =>
      table(
        `${index + 1} ${cities[city]}`,
        [...roomsIn(key, people).flatMap(([, guests]) => guests), ...people.filter(({ rooms }) => !rooms[key])],
        [
          number,
          { heading: headings.hotel, width: 28, cell: () => hotelName ?? cities[city] },
          { heading: headings.room, width: 10, cell: ({ rooms }) => rooms[key] ?? null },
          ...[roomType, name, gender, birthDate, passportNo, bus],
        ],
      ),
    ),
  );
}
