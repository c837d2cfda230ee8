import type { Stay } from '@sesafar/contract';
import type { City, DocumentType } from '@sesafar/rules';

interface Tier {
  hotels: Record<City, Omit<Stay, 'city' | 'nights'>>;
  inclusions: string[];
  requiredDocs: DocumentType[];
  quota: number;
}

const jeddah = { hotelName: 'Bahari Corniche', stars: 4 };

/** What packages of one class have in common. */
export const tiers = {
  budget: {
    hotels: {
      makkah: { hotelName: 'Nuzul Misfalah', stars: 3, distanceMetres: 900 },
      madinah: { hotelName: 'Bustan Qurban', stars: 3, distanceMetres: 650 },
      jeddah,
    },
    inclusions: ['Bus ber-AC antarkota'],
    requiredDocs: ['passport'],
    quota: 45,
  },
  regular: {
    hotels: {
      makkah: { hotelName: 'Rawabi Ajyad', stars: 4, distanceMetres: 450 },
      madinah: { hotelName: 'Dar Ghamamah', stars: 4, distanceMetres: 250 },
      jeddah,
    },
    inclusions: ['Bus ber-AC antarkota', 'Koper, kain ihram atau mukena, dan seragam'],
    requiredDocs: ['passport', 'vaccination'],
    quota: 40,
  },
  premium: {
    hotels: {
      makkah: { hotelName: 'Menara Multazam', stars: 5, distanceMetres: 100 },
      madinah: { hotelName: 'Qasr Raudhah', stars: 5, distanceMetres: 80 },
      jeddah,
    },
    inclusions: [
      'Kereta cepat antara Madinah dan Makkah',
      'Koper, kain ihram atau mukena, dan seragam',
      'Ruang tunggu bandara',
    ],
    requiredDocs: ['passport', 'photo', 'vaccination'],
    quota: 24,
  },
} satisfies Record<string, Tier>;
