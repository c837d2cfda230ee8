import { distanceMetres, type Position } from '@sesafar/rules';
import seats from '../../generated/seats.json';
import towns from '../../generated/towns.json';
import { fold } from '../words';
import { otherNames } from './other-names';
import { type NamedPlace, nearestWithin, type Town } from './place';
import { zoneAt } from './zones';

const NAMED_WITHIN_METRES = 75_000;
/** A big city is one point in the list, and its suburbs lie nearer to the small towns around it. */
const BIG_CITY_METRES = 12_000;
/** The two lists put the same town up to this far apart. */
const SAME_TOWN_METRES = 40_000;
const MOST_MATCHES = 30;
const TITLE = /^(?:(kota|kotamadya|kodya)|kab|kabupaten)(?: adm| administrasi)? /;

const squeeze = (text: string): string => fold(text).replaceAll(' ', '');

// A city's region is only its province, and it comes before the villages that share its name.
const isVillage = ({ region }: Town): boolean => region.includes(',');

const bigCities = [
  'Makkah',
  'Madinah',
  'Jeddah',
  'Jakarta',
  'Surabaya',
  'Bandung',
  'Medan',
  'Semarang',
  'Makassar',
].flatMap((name) => towns.filter((town) => town.name === name && !isVillage(town)));

const everyPoint = [...towns, ...seats.map((town) => (town.isCity ? town : { ...town, name: town.seat }))];

interface Entry {
  town: Town;
  /** Only for the seat of a region. */
  isCity?: boolean;
  name: string;
  /** With what it is also called, which counts for less than another place's own name. */
  names: string[];
  region: string;
}

function buildIndex(): Entry[] {
  const entry = (town: Town, [name = '', ...others]: string[], isCity?: boolean): Entry => ({
    town,
    isCity,
    name: squeeze(name),
    names: [name, ...others, name.replace(/^(Kepulauan|Pulau) /, ''), ...(otherNames[name] ?? [])].map(squeeze),
    region: squeeze(town.region),
  });
  const regions = seats.map(({ isCity, names, seat, ...town }) => entry(town, [...names, seat], isCity));
  const rest = [...new Map(towns.map((town) => [`${town.name} ${town.region} ${town.country}`, town])).values()]
    .map((town) => entry(town, [town.name]))
    .filter(({ town, name }) =>
      regions.every(
        (region) =>
          !(region.isCity ? region.name === name : region.names.includes(name)) ||
          distanceMetres(region.town, town) > SAME_TOWN_METRES,
      ),
    );
  return [
    ...regions.filter(({ isCity }) => isCity),
    ...rest.filter(({ town }) => town.country !== 'ID'),
    ...regions.filter(({ isCity }) => !isCity),
    ...rest.filter(({ town }) => town.country === 'ID'),
  ];
}

let index: Entry[] | undefined;

/**
 * The best matches first: a region's seat before a village of the same name, and a city before its regency unless
 * "Kabupaten" was typed. With nothing typed, the cities that most pilgrims want.
 */
export function searchTowns(typed: string): Town[] {
  const words = fold(typed).replace(/\bkep\b/, 'kepulauan');
  if (!words) return bigCities;
  const title = TITLE.exec(words);
  // "Kota Baru" and "Kota Mobagu" are whole names.
  const [whole, wanted] = [squeeze(words), squeeze(words.replace(TITLE, ''))];
  const isTitled = ({ isCity }: Entry): boolean => title !== null && isCity === Boolean(title[1]);
  const near = (index ??= buildIndex()).filter(
    ({ names, region }) =>
      region.includes(wanted) ||
      names.some(
        (name) => name.includes(wanted) || (wanted.startsWith(name) && region.includes(wanted.slice(name.length))),
      ),
  );
  const ranks: ((entry: Entry) => boolean)[] = [
    (entry) => isTitled(entry) && entry.name === wanted,
    (entry) => isTitled(entry) && entry.names.includes(wanted),
    ({ name }) => name === whole,
    ({ name }) => name === wanted,
    ({ names }) => names.includes(whole) || names.includes(wanted),
    ({ names }) => names.some((name) => name.startsWith(wanted)),
    ({ names }) => names.some((name) => wanted.startsWith(name)),
  ];
  const matches = new Set([...ranks.flatMap((rank) => near.filter(rank)), ...near]);
  return [...matches].slice(0, MOST_MATCHES).map(({ town }) => town);
}

/** Names a position and finds its time zone, without asking anyone. */
export function placeAt({ lat, lng }: Position): NamedPlace {
  const here = { lat, lng };
  const town = nearestWithin(BIG_CITY_METRES, here, bigCities) ?? nearestWithin(NAMED_WITHIN_METRES, here, everyPoint);
  return { ...here, name: town?.name ?? '', timeZone: zoneAt(here, everyPoint) };
}
