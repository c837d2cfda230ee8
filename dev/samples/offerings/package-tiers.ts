import type { Stay } from '@sesafar/contract';
import type { City, RoomUpgrade } from '@sesafar/rules';
import { hotelPlaces } from './hotel-places';
import type { SampleOffering } from './sample-offering';

interface Tier {
  hotels: Record<City, Omit<Stay, 'city' | 'nights'>>;
  inclusions: string[];
  terms: Pick<SampleOffering, 'requiredDocs' | 'laterDocs' | 'depositIdr' | 'roomUpgrades'>;
  ramadanExtraIdr: number;
  quota: number;
}

const jeddah = { ...hotelPlaces.corniche, stars: 4 };

const upgrades = (tripleIdr: number, doubleIdr: number): RoomUpgrade[] => [
  { room: 'triple', extraIdr: tripleIdr },
  { room: 'double', extraIdr: doubleIdr },
];

/** What packages of one class have in common. */
export const tiers = {
  budget: {
    hotels: {
      makkah: { ...hotelPlaces.misfalah, stars: 3, distanceMetres: 900 },
      madinah: { ...hotelPlaces.qurban, stars: 3, distanceMetres: 650 },
      jeddah,
    },
    inclusions: ['Bus ber-AC antarkota'],
    terms: { requiredDocs: ['passport'], depositIdr: 5_000_000, roomUpgrades: upgrades(1_500_000, 3_500_000) },
    ramadanExtraIdr: 4_000_000,
    quota: 45,
  },
  regular: {
    hotels: {
      makkah: { ...hotelPlaces.rawabi, stars: 4, distanceMetres: 450 },
      madinah: { ...hotelPlaces.ghamamah, stars: 4, distanceMetres: 250 },
      jeddah,
    },
    inclusions: ['Bus ber-AC antarkota', 'Koper, kain ihram atau mukena, dan seragam'],
    terms: {
      requiredDocs: ['passport'],
      laterDocs: ['vaccination'],
      depositIdr: 7_500_000,
      roomUpgrades: upgrades(2_000_000, 5_000_000),
    },
    ramadanExtraIdr: 6_000_000,
    quota: 40,
  },
  premium: {
    hotels: {
      makkah: { ...hotelPlaces.multazam, stars: 5, distanceMetres: 100 },
      madinah: { ...hotelPlaces.qasr, stars: 5, distanceMetres: 80 },
      jeddah,
    },
    inclusions: [
      'Kereta cepat antara Madinah dan Makkah',
      'Koper, kain ihram atau mukena, dan seragam',
      'Ruang tunggu bandara',
    ],
    terms: {
      requiredDocs: [],
      laterDocs: ['passport', 'photo', 'vaccination'],
      depositIdr: 10_000_000,
      roomUpgrades: upgrades(3_500_000, 8_000_000),
    },
    ramadanExtraIdr: 9_000_000,
    quota: 24,
  },
} satisfies Record<string, Tier>;
