import type { Landmarks } from './landmark';

export const madinah: Landmarks = [
  {
    kind: 'holy',
    position: { lat: 24.4683, lng: 39.6108 },
    name: { id: 'Masjid Nabawi', en: 'Masjid an-Nabawi' },
    about: {
      id: 'Masjid Nabi, dengan makam beliau di bawah kubah hijau. Masuk Raudhah memerlukan izin dari Nusuk.',
      en: 'The Prophet’s Mosque, with his grave under the green dome. The Raudhah needs a permit from Nusuk.',
    },
  },
  {
    kind: 'miqat',
    position: { lat: 24.41377, lng: 39.54281 },
    name: { id: 'Bir Ali (Dzulhulaifah)', en: 'Dhul Hulayfah (Bir Ali)' },
    about: {
      id: 'Miqat bagi yang berangkat dari Madinah. Ingat nomor bus Anda sebelum turun.',
      en: 'The miqat for those setting out from Madinah. Note your coach’s number before you get off.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 24.4669, lng: 39.6164 },
    name: { id: 'Pemakaman Baqi’', en: 'Al-Baqi cemetery' },
    about: {
      id: 'Makam Utsman bin Affan serta banyak keluarga dan sahabat Nabi, di sebelah timur masjid.',
      en: 'The resting place of Uthman and many of the Prophet’s family and companions, just east of the mosque.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 24.43917, lng: 39.61722 },
    name: { id: 'Masjid Quba', en: 'Masjid Quba' },
    about: {
      id: 'Masjid pertama yang dibangun Nabi saat hijrah. Berwudulah dari hotel, lalu salat dua rakaat di sini.',
      en: 'The first mosque that the Prophet built on the hijrah. Make wudu at your hotel, then pray two rak’ahs here.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 24.48409, lng: 39.57891 },
    name: { id: 'Masjid Qiblatain', en: 'Masjid al-Qiblatayn' },
    about: {
      id: 'Masjid dua kiblat, yang mengenang berpindahnya kiblat dari Baitulmaqdis ke Ka’bah.',
      en: 'The mosque of the two qiblas, which recalls the turning of prayer from Jerusalem to the Kaaba.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 24.5038, lng: 39.6118 },
    name: { id: 'Makam Syuhada Uhud', en: 'Uhud martyrs’ cemetery' },
    about: {
      id: 'Makam Hamzah dan para syuhada Uhud, di antara Gunung Uhud dan bukit pemanah.',
      en: 'The graves of Hamzah and the martyrs of Uhud, between the mountain and the archers’ hill.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 24.47683, lng: 39.59597 },
    name: { id: 'Masjid Tujuh (Khandaq)', en: 'Seven Mosques (Khandaq)' },
    about: {
      id: 'Gugusan masjid kecil di kaki Gunung Sala’, tempat berlangsungnya Perang Khandaq.',
      en: 'A cluster of small mosques below Mount Sala’, at the site of the Battle of the Trench.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 24.4658, lng: 39.607 },
    name: { id: 'Masjid Ghamamah', en: 'Masjid al-Ghamamah' },
    about: {
      id: 'Berdiri di lapangan tempat Nabi salat Id. Cukup berjalan kaki dari pelataran Masjid Nabawi.',
      en: 'Stands on the ground where the Prophet led the Eid prayer, a short walk from his mosque’s courtyard.',
    },
  },
  {
    kind: 'hospital',
    name: { id: 'RS King Fahad', en: 'King Fahad Hospital' },
    about: {
      id: 'Rumah sakit pemerintah yang besar, dengan unit gawat darurat. Untuk ambulans, hubungi 997.',
      en: 'A large public hospital with an emergency department. For an ambulance, call 997.',
    },
  },
  {
    kind: 'hospital',
    name: { id: 'RS Uhud', en: 'Ohud Hospital' },
    about: {
      id: 'Rumah sakit umum milik pemerintah. Bawa paspor, visa, dan polis asuransi Anda.',
      en: 'A public general hospital. Bring your passport, your visa and your insurance policy.',
    },
  },
  {
    kind: 'transport',
    position: { lat: 24.5535, lng: 39.7051 },
    name: { id: 'Bandara Prince Mohammad (MED)', en: 'Prince Mohammad Airport (MED)' },
    about: {
      id: 'Bandara Madinah, di timur laut kota. Titik ini menandai bandara, bukan terminal.',
      en: 'Madinah’s airport, north-east of the city. The pin marks the airfield, not a terminal.',
    },
  },
];
