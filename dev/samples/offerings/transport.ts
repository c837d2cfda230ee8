import { soldDaily } from './sample-dates';
import { every, slotsOn, type SampleOffering } from './sample-offering';

const rides: Omit<SampleOffering, 'seller' | 'slots' | 'requiredDocs'>[] = [
  {
    title: 'Kereta Cepat Makkah ke Madinah',
    description: 'Kelas ekonomi, sekitar dua setengah jam. Datanglah di stasiun satu jam sebelum berangkat.',
    city: 'makkah',
    priceIdr: 890_000,
    unit: 'seat',
    facts: { routeFrom: 'Stasiun Makkah', routeTo: 'Stasiun Madinah', vehicle: 'train' },
    art: ['train-day'],
  },
  {
    title: 'Kereta Cepat Madinah ke Makkah, Kelas Bisnis',
    description: 'Kursi lebar dan makanan ringan. Kenakan ihram dari hotel, karena kereta tidak berhenti di mikat.',
    city: 'madinah',
    priceIdr: 1_550_000,
    unit: 'seat',
    facts: { routeFrom: 'Stasiun Madinah', routeTo: 'Stasiun Makkah', vehicle: 'train' },
    art: ['train-dusk'],
  },
  {
    title: 'Bus Bersama Bandara Jeddah ke Makkah',
    description: 'Berangkat setiap dua jam dan berhenti di hotel sekitar Masjidil Haram.',
    city: 'jeddah',
    priceIdr: 225_000,
    unit: 'seat',
    facts: {
      routeFrom: 'Bandara Jeddah',
      routeTo: 'Hotel di Makkah',
      airportPickup: true,
      vehicle: 'coach',
      capacity: 45,
    },
    art: ['coach-day'],
  },
  {
    title: 'Bus Malam Makkah ke Madinah',
    description: 'Berangkat seusai Isya dan tiba menjelang Subuh, dengan satu kali istirahat.',
    city: 'makkah',
    priceIdr: 340_000,
    daily: false,
    unit: 'seat',
    facts: { routeFrom: 'Hotel di Makkah', routeTo: 'Hotel di Madinah', vehicle: 'coach', capacity: 45 },
    art: ['coach-night'],
  },
  {
    title: 'Jemput Pribadi Bandara Jeddah ke Makkah',
    description: 'Sopir menunggu di pintu kedatangan dengan papan nama Anda, juga bila pesawat terlambat.',
    city: 'jeddah',
    priceIdr: 1_100_000,
    unit: 'vehicle',
    facts: {
      routeFrom: 'Bandara Jeddah',
      routeTo: 'Hotel di Makkah',
      airportPickup: true,
      vehicle: 'car',
      capacity: 3,
    },
    art: ['car-day'],
  },
  {
    title: 'Mobil Keluarga Madinah ke Makkah',
    description: 'Singgah di Bir Ali untuk berihram. Bagasi muat enam koper dan satu kursi roda.',
    city: 'madinah',
    priceIdr: 3_600_000,
    unit: 'vehicle',
    facts: { routeFrom: 'Hotel di Madinah', routeTo: 'Hotel di Makkah', vehicle: 'suv', capacity: 6 },
    art: ['car-dusk'],
  },
  {
    title: 'Antar ke Bandara Madinah',
    description: 'Dijemput di lobi hotel pada jam yang Anda tentukan, siang maupun malam.',
    city: 'madinah',
    priceIdr: 650_000,
    unit: 'vehicle',
    facts: { routeFrom: 'Hotel di Madinah', routeTo: 'Bandara Madinah', vehicle: 'van', capacity: 7 },
    art: ['car-night'],
  },
  {
    title: 'Minibus Sehari ke Thaif',
    description: 'Sepuluh jam pergi-pulang: Masjid Abdullah bin Abbas, penyulingan mawar dan mikat Qarnul Manazil.',
    city: 'makkah',
    priceIdr: 3_900_000,
    unit: 'vehicle',
    facts: { routeFrom: 'Hotel di Makkah', routeTo: 'Thaif', vehicle: 'minibus', capacity: 18 },
    art: ['mountain-day'],
  },
  {
    title: 'Sewa Bus Rombongan Makkah ke Madinah',
    description: 'Satu bus untuk rombongan Anda sendiri, dengan pengeras suara dan toilet.',
    city: 'makkah',
    priceIdr: 7_800_000,
    unit: 'vehicle',
    facts: { routeFrom: 'Hotel di Makkah', routeTo: 'Hotel di Madinah', vehicle: 'coach', capacity: 49 },
    art: ['coach-dusk'],
  },
];

export const transport = rides.map((ride, index): SampleOffering => {
  const shared = ride.unit === 'seat';
  return {
    ...ride,
    seller: shared ? 'rihlah' : 'sahara',
    requiredDocs: ride.facts?.vehicle === 'train' ? ['passport'] : [],
    inclusions: shared
      ? ['Satu kursi sekali jalan', 'Satu koper dan satu tas kabin']
      : ['Sopir berbahasa Indonesia', 'Bahan bakar dan parkir', 'Air minum'],
    exclusions: ['Jasa angkut koper'],
    cancelFees: [{ daysBefore: 2, percent: 50 }],
    policyNote: 'Bila pesawat atau rombongan terlambat, kabari kami dan jamnya kami geser tanpa biaya.',
    ...(ride.daily === false
      ? { slots: slotsOn(every(7, { from: 4, times: 8 }), 1, 45) }
      : soldDaily(index, shared ? 45 : 10, shared ? 50_000 : 200_000)),
  };
});
