import zoneAt from '@photostructure/tz-lookup';
import type { Position } from '@sesafar/rules';
import towns from '../../generated/towns.json';
import { fold } from '../words';
import { type NamedPlace, nearestWithin, type Town } from './place';

const NAMED_WITHIN_METRES = 75_000;
/** The zone map is coarse along coasts and borders, and puts Jayapura an hour off. A town nearby knows better. */
const SAME_ZONE_WITHIN_METRES = 25_000;
/** A big city is one point in the list, and its suburbs lie nearer to the small towns around it. */
const BIG_CITY_METRES = 12_000;
const MOST_MATCHES = 30;

const otherNames: Record<string, string[]> = {
  Makkah: ['Mekah', 'Mekkah', 'Mecca'],
  Madinah: ['Medina', 'Medinah'],
  Jeddah: ['Jedah', 'Jiddah'],
  'Ta’if': ['Thaif'],
  Jakarta: ['Pusat', 'Utara', 'Barat', 'Selatan'].map((part) => `Jakarta ${part}`),
  Yogyakarta: ['Jogja', 'Jogjakarta'],
  Surakarta: ['Solo'],
  Singapore: ['Singapura'],
  Cairo: ['Kairo'],
  'George Town': ['Penang'],
  'The Hague': ['Den Haag'],
};

const squeeze = (text: string): string => fold(text).replaceAll(' ', '');

// A city's region is only its province, and it comes before the villages that share its name.
const isVillage = ({ region }: Town): number => Number(region.includes(','));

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

let index: { town: Town; names: string[]; region: string }[] | undefined;

/** The best matches first. With nothing typed, the cities that most pilgrims want. */
export function searchTowns(typed: string): Town[] {
  const wanted = squeeze(typed.replace(/^\s*(kota|kab\.?|kabupaten)\s+(?=\S)/i, ''));
  if (!wanted) return bigCities;

  index ??= [...new Map(towns.map((town) => [`${town.name} ${town.region} ${town.country}`, town])).values()]
    .sort((a, b) => isVillage(a) - isVillage(b))
    .map((town) => ({
      town,
      names: [town.name, ...(otherNames[town.name] ?? [])].map(squeeze),
      region: squeeze(town.region),
    }));
  const matches = new Set([
    ...index.filter(({ names }) => names.includes(wanted)),
    ...index.filter(({ names }) => names.some((name) => name.startsWith(wanted))),
    ...index.filter(({ names, region }) => names.some((name) => (name + region).includes(wanted))),
  ]);
  return [...matches].slice(0, MOST_MATCHES).map(({ town }) => town);
}

/** Names a position and finds its time zone, without asking anyone. */
export function placeAt({ lat, lng }: Position): NamedPlace {
  const within = (metres: number, among = towns): Town | undefined => nearestWithin(metres, { lat, lng }, among);
  return {
    lat,
    lng,
    name: (within(BIG_CITY_METRES, bigCities) ?? within(NAMED_WITHIN_METRES))?.name ?? '',
    timeZone: within(SAME_ZONE_WITHIN_METRES)?.timeZone ?? zoneAt(lat, lng),
  };
}
