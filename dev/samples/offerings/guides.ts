import { soldDaily } from './sample-dates';
import { every, slotsOn, type SampleOffering } from './sample-offering';

const tours: Omit<SampleOffering, 'seller' | 'slots' | 'requiredDocs'>[] = [
  {
    title: 'Mutawif Pribadi untuk Umrah',
    description: 'Didampingi sejak niat, tawaf dan sai hingga tahalul, mengikuti kecepatan langkah keluarga Anda.',
    city: 'makkah',
    priceIdr: 1_250_000,
    facts: { languages: ['indonesian', 'arabic'], groupSize: 8, hours: 5 },
    art: ['kaaba-day'],
  },
  {
    title: 'Pendamping Umrah Lansia',
    description: 'Mutawif yang sabar dan terbiasa dengan jalur kursi roda, pada jam masjid paling lengang.',
    city: 'makkah',
    priceIdr: 1_900_000,
    facts: { languages: ['indonesian', 'javanese', 'sundanese'], groupSize: 4, hours: 6 },
    art: ['kaaba-night'],
  },
  {
    title: 'Mutawifah untuk Ziarah Raudhah',
    description: 'Pembimbing perempuan menemani jemaah perempuan dari antrean hingga keluar Raudhah.',
    city: 'madinah',
    priceIdr: 850_000,
    facts: { languages: ['indonesian', 'malay', 'arabic'], groupSize: 10, hours: 3 },
    art: ['nabawi-dusk'],
  },
  {
    title: 'Napak Tilas Sirah di Madinah',
    description: 'Quba, Uhud dan Khandaq, dikisahkan di tempat kejadiannya oleh lulusan ilmu hadis.',
    city: 'madinah',
    priceIdr: 1_400_000,
    facts: { languages: ['indonesian', 'english'], groupSize: 20, hours: 5 },
    art: ['quba-dusk'],
  },
  {
    title: 'Pendakian Gua Hira Sebelum Subuh',
    description: 'Mendaki Jabal Nur selagi sejuk. Perlu lutut yang sehat dan sepatu yang nyaman.',
    city: 'makkah',
    priceIdr: 1_100_000,
    daily: false,
    facts: { languages: ['indonesian', 'madurese'], groupSize: 12, hours: 4 },
    art: ['mountain-night'],
  },
  {
    title: 'Pembimbing Rombongan Sehari Penuh',
    description: 'Seorang ustaz untuk umrah, ziarah dan kajian rombongan Anda selama di Makkah.',
    city: 'makkah',
    priceIdr: 2_400_000,
    facts: { languages: ['indonesian', 'javanese', 'arabic'], groupSize: 45, hours: 12 },
    art: ['skyline-dusk'],
  },
  {
    title: 'Jalan Kaki di Kota Tua Jeddah',
    description: 'Menyusuri Al-Balad, tempat jemaah Nusantara dahulu turun dari kapal.',
    city: 'jeddah',
    priceIdr: 950_000,
    facts: { languages: ['indonesian', 'english'], groupSize: 15, hours: 3 },
    art: ['hotel-dusk'],
  },
];

export const guides = tours.map((tour, index): SampleOffering => ({
  ...tour,
  seller: 'suluh',
  requiredDocs: [],
  inclusions: ['Satu pembimbing untuk rombongan Anda', 'Dijemput di lobi hotel', 'Buku saku doa'],
  exclusions: ['Transportasi', 'Makan dan minum'],
  cancelFees: [{ daysBefore: 2, percent: 50 }],
  policyNote: 'Jam mulai dapat diubah hingga sehari sebelumnya.',
  ...(tour.daily === false
    ? { slots: slotsOn(every(7, { from: 5, times: 8 }), 1, 12) }
    : soldDaily(index, 12, 150_000)),
}));
