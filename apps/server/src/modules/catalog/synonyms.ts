import { MAX_TRIP_DAYS } from '@sesafar/contract';
import type { Category } from '@sesafar/rules';

const numerals = 'satu one,dua two,tiga three,empat four,lima five'.split(',').map((names) => names.split(' '));
const dayCounts = ['sembilan', 'sepuluh', 'sebelas', 'dua belas', 'tiga belas', 'empat belas'];
const FIRST_SPELLED_DAY_COUNT = 9;

const stars = numerals.map(([indonesian, english], index) => {
  const n = index + 1;
  return `bintang ${n}, bintang ${indonesian}, ${n} bintang, ${n} star, ${n} stars, ${english} star, ${english} stars, b${n}`;
});
const lengths = Array.from({ length: MAX_TRIP_DAYS }, (_, index) => {
  const n = index + 1;
  return `${n} hari, ${n} hr, ${n}h, ${n} day, ${n} days, ${n}d, ${dayCounts[n - FIRST_SPELLED_DAY_COUNT] ?? n} hari`;
});

/** Each line is one thing, as people spell or name it in Indonesian and English. Its first entry is its name. */
const lines = [
  // Categories
  'paket, package, packages, pkt',
  'visa, visas, e visa',
  'hotel, hotels, penginapan, akomodasi, accommodation, menginap, nginep',
  'transportasi, transport, transportation, kendaraan, angkutan',
  'pemandu, guide, guides, tour guide, pembimbing, mutawif, muthawif, muthawwif, mutawwif, muthowif, mutowif, muthowwif',
  'perlengkapan, extra, extras, ekstra, tambahan, lainnya, kebutuhan, kebutuhan lain, keperluan, peralatan',
  // Places
  'makkah, mekah, mekkah, makah, mecca, mekka',
  'madinah, medinah, medina, madina',
  'jeddah, jedah, jiddah, jidah',
  'thaif, taif, thoif',
  'saudi, arab saudi, saudi arabia',
  'turki, turkey, turkiye, turky',
  'mesir, egypt',
  'kairo, cairo',
  'yordania, jordan',
  'maroko, morocco',
  'spanyol, spain, andalusia',
  'eropa, europe',
  'palestina, palestine',
  'aqsa, aqsha, aqso, yerusalem, jerusalem, baitul maqdis',
  'dubai, uea, uae',
  'jakarta, jkt, cgk, soetta',
  'surabaya, sby, juanda',
  'yogyakarta, jogja, yogya, jogjakarta, jogya',
  'solo, surakarta',
  'makassar, ujung pandang, mks',
  'medan, kualanamu',
  'bandung, bdg',
  'haram, masjidil haram, masjid al haram, harom',
  'nabawi, masjid nabawi, nabawy',
  'kabah, kaabah, kaaba, kakbah',
  'raudhah, raudah, rawdah, roudhoh, raudhoh',
  'masjid, mosque, mesjid',
  'bandara, airport',
  // The pilgrimage
  'umrah, umroh, umra, omra',
  'ramadan, ramadhan, romadhon, ramadlan, puasa',
  'syawal, syawwal, shawwal, sawal, lebaran',
  'ihram, ihrom',
  'tawaf, thawaf, towaf, thowaf',
  'ziarah, ziaroh, ziyarah, ziyarat',
  'iktikaf, itikaf',
  // What an offering has
  'langsung, direct, direct flight, nonstop, tanpa transit',
  'dp, deposit, uang muka, cicilan, cicil, dicicil, angsuran',
  'lansia, orang tua, ortu, manula, lanjut usia, elderly, senior',
  'kursi roda, wheelchair',
  'keluarga, sekeluarga, family',
  'pemuda, anak muda, milenial, remaja, youth',
  'pria, laki laki, lelaki, men',
  'wanita, perempuan, muslimah, women',
  'pribadi, privat, private',
  'rombongan, grup, group',
  'kamar, sekamar, room, rooms',
  'quad, berempat',
  'triple, bertiga',
  'double, berdua',
  'menghadap, view, pemandangan',
  'masakan, makanan, food',
  'sarapan, breakfast',
  'restoran, restaurant',
  'apartemen, apartment',
  'kereta, kereta api, kereta haramain, train',
  'bus, bis, coach',
  'van, hiace',
  'saudia, saudi airlines, saudia airlines, saudi arabian airlines',
  'transit, stopover',
  'mobil, car, taksi, taxi',
  'jemput, jemputan, penjemputan, antar jemput, pickup, transfer',
  'sewa, rental, rent, carter, charter',
  'tiket, ticket',
  'turis, tourist',
  'kilat, express, ekspres',
  'esim, sim card, kartu sim, internet, paket data, paket internet, roaming',
  'koper, luggage, suitcase',
  'oleh oleh, oleh2, suvenir, souvenir',
  'kurma, korma',
  ...stars,
  ...lengths,
];

export const categoryWords: Record<Category, string> = {
  package: 'paket',
  visa: 'visa',
  hotel: 'hotel',
  transport: 'transportasi',
  guide: 'pemandu',
  extra: 'perlengkapan',
};

/** Each group by every one of its entries, written without spaces. */
export const synonyms = new Map(
  lines.flatMap((line) => {
    const group = line.split(', ');
    return group.map((entry) => [entry.replaceAll(' ', ''), group] as const);
  }),
);

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

/** Nearly everything here is one of these, whether it says so or not. Beside other words they only rank. */
export const weakWords = setOf('umrah haji saudi sewa tiket plus travel tour wisata promo');

export const cheapWords = setOf('murah termurah terjangkau ekonomis cheap cheapest budget');

export const fillerWords = setOf(`
  ada aja aku atau bagus bahasa berangkat berapa berbahasa biaya bisa booking buat bulan butuh cari carikan dan dari daerah daftar
  dekat deket dengan dgn di dong dr harga info ingin jadwal jasa kak ke keberangkatan khusus kota maskapai mau mencari naik
  paling pakai pake pesan pesawat saja sama saya sekitar terbaik terdekat termasuk tolong untuk urus utk via yang yg
  a an and at best book by find for from i in looking me near need of on or price the to want with +`);
