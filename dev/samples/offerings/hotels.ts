import { hotelPlaces } from './hotel-places';
import { soldDaily } from './sample-dates';
import { every, slotsOn, type SampleOffering } from './sample-offering';

interface Hotel extends Pick<SampleOffering, 'title' | 'description' | 'city' | 'priceIdr' | 'facts' | 'art'> {
  /** Of a hotel that sells only fixed blocks. The others' price is for a night. */
  blockNights?: number;
  place: (typeof hotelPlaces)[keyof typeof hotelPlaces];
}

const rooms: Hotel[] = [
  {
    title: "Menara Multazam, Kamar Menghadap Ka'bah",
    description: 'Lift turun langsung ke pelataran Masjidil Haram. Azan dan bacaan imam terdengar di kamar.',
    city: 'makkah',
    priceIdr: 4_900_000,
    place: hotelPlaces.multazam,
    facts: {
      stars: 5,
      beds: 2,
      meals: 'breakfast',
      amenities: ['wifi', 'mosque_view', 'restaurant', 'wheelchair_access'],
    },
    art: ['room-makkah-night', 'skyline-night', 'kaaba-night'],
  },
  {
    title: 'Rawabi Ajyad, Kamar Berempat',
    description: 'Jalan mendatar menuju Gerbang Ajyad, dengan dapur yang memasak menu Indonesia.',
    city: 'makkah',
    priceIdr: 1_850_000,
    place: hotelPlaces.rawabi,
    facts: { stars: 4, beds: 4, meals: 'full_board', amenities: ['wifi', 'indonesian_food', 'laundry', 'kettle'] },
    art: ['room-makkah-day', 'hotel-day'],
  },
  {
    title: 'Nuzul Misfalah, Kamar Hemat',
    description: 'Kamar bersih dan sederhana di Jalan Ibrahim Al-Khalil, dekat rumah makan dan apotek.',
    city: 'makkah',
    priceIdr: 900_000,
    place: hotelPlaces.misfalah,
    facts: { stars: 3, beds: 4, meals: 'none', amenities: ['wifi', 'laundry', 'kettle'] },
    art: ['hotel-day', 'room-makkah-day'],
  },
  {
    title: 'Bukit Umar Suites, Kamar Keluarga',
    description: 'Dua kamar tidur dan ruang duduk, dengan jalur beratap sampai ke masjid.',
    city: 'makkah',
    priceIdr: 5_600_000,
    place: hotelPlaces.bukitUmar,
    facts: { stars: 5, beds: 5, meals: 'half_board', amenities: ['wifi', 'family_rooms', 'mosque_view', 'restaurant'] },
    art: ['room-makkah-dusk', 'skyline-dusk'],
  },
  {
    title: 'Wisma Aziziyah, Sepekan dengan Bus 24 Jam',
    description: 'Pilihan untuk tinggal lebih lama. Bus gratis ke Masjidil Haram berangkat setiap 20 menit.',
    city: 'makkah',
    priceIdr: 3_850_000,
    blockNights: 7,
    place: hotelPlaces.aziziyah,
    facts: { stars: 3, beds: 3, meals: 'breakfast', amenities: ['wifi', 'shuttle', 'indonesian_food', 'prayer_room'] },
    art: ['hotel-dusk', 'coach-day'],
  },
  {
    title: 'Jarwal Asri, Kamar Berdua',
    description: 'Di sisi perluasan utara masjid yang lebih lengang, cocok bagi pengguna kursi roda.',
    city: 'makkah',
    priceIdr: 1_600_000,
    place: hotelPlaces.jarwal,
    facts: { stars: 4, beds: 2, meals: 'breakfast', amenities: ['wifi', 'wheelchair_access', 'restaurant'] },
    art: ['skyline-day', 'room-makkah-day'],
  },
  {
    title: 'Qasr Raudhah, Kamar Menghadap Masjid Nabawi',
    description: 'Tepat di pelataran utara, beberapa langkah dari pintu jemaah perempuan.',
    city: 'madinah',
    priceIdr: 4_300_000,
    place: hotelPlaces.qasr,
    facts: {
      stars: 5,
      beds: 2,
      meals: 'breakfast',
      amenities: ['wifi', 'mosque_view', 'restaurant', 'wheelchair_access'],
    },
    art: ['room-madinah-dusk', 'nabawi-dusk'],
  },
  {
    title: 'Dar Ghamamah, Kamar Bertiga',
    description: 'Di seberang Masjid Ghamamah, dekat Babussalam dan pasar kurma.',
    city: 'madinah',
    priceIdr: 1_800_000,
    place: hotelPlaces.ghamamah,
    facts: { stars: 4, beds: 3, meals: 'full_board', amenities: ['wifi', 'indonesian_food', 'laundry', 'kettle'] },
    art: ['room-madinah-day', 'nabawi-day'],
  },
  {
    title: 'Bustan Qurban, Sembilan Malam Arbain',
    description: 'Tinggal cukup lama untuk empat puluh waktu salat, dengan mesin cuci di setiap lantai.',
    city: 'madinah',
    priceIdr: 8_100_000,
    blockNights: 9,
    place: hotelPlaces.qurban,
    facts: { stars: 3, beds: 4, meals: 'breakfast', amenities: ['wifi', 'laundry', 'indonesian_food'] },
    art: ['room-madinah-night', 'nabawi-night'],
  },
  {
    title: 'Apartemen Taman Quba',
    description: 'Apartemen berdapur di jalur pejalan kaki menuju Masjid Quba.',
    city: 'madinah',
    priceIdr: 1_100_000,
    place: hotelPlaces.quba,
    facts: { stars: 3, beds: 6, meals: 'none', amenities: ['wifi', 'family_rooms', 'shuttle', 'kettle'] },
    art: ['quba-day', 'hotel-day'],
  },
  {
    title: 'Bahari Corniche Jeddah',
    description: 'Beristirahat di tepi Laut Merah sebelum penerbangan pulang.',
    city: 'jeddah',
    priceIdr: 1_650_000,
    place: hotelPlaces.corniche,
    facts: { stars: 4, beds: 2, meals: 'breakfast', amenities: ['wifi', 'restaurant', 'prayer_room'] },
    art: ['hotel-night'],
  },
  {
    title: 'Singgah Bandara Jeddah',
    description: 'Sepuluh menit dari terminal, dengan antar-jemput gratis sepanjang hari.',
    city: 'jeddah',
    priceIdr: 950_000,
    place: hotelPlaces.singgah,
    facts: { stars: 3, beds: 2, meals: 'breakfast', amenities: ['wifi', 'shuttle', 'prayer_room'] },
    art: ['flight-night', 'hotel-night'],
  },
];

export const hotels = rooms.map(
  ({ blockNights, place: { lat, lng, address, arabicName }, ...hotel }, index): SampleOffering => ({
    ...hotel,
    lat,
    lng,
    facts: { ...hotel.facts, address, arabicName },
    seller: hotel.city === 'makkah' ? 'ajyad' : 'taibah',
    requiredDocs: [],
    inclusions: [
      blockNights ? `Satu kamar untuk ${blockNights} malam` : 'Handuk dan perlengkapan mandi',
      'Pajak dan biaya layanan',
      'Air minum dan pembersihan kamar setiap hari',
    ],
    exclusions: ['Tempat tidur tambahan', 'Layanan kamar'],
    cancelFees: [
      { daysBefore: 7, percent: 25 },
      { daysBefore: 1, percent: 100 },
    ],
    policyNote: 'Masuk mulai pukul 16.00, keluar paling lambat pukul 12.00.',
    ...(blockNights
      ? { slots: slotsOn(every(14, { from: 5 + index, times: 6 }), blockNights + 1, 12) }
      : soldDaily(index, 12 + 4 * (index % 4), hotel.facts?.stars === 3 ? 150_000 : 400_000)),
  }),
);
