import type { Landmarks } from './landmark';

export const makkah: Landmarks = [
  {
    kind: 'holy',
    position: { lat: 21.4225, lng: 39.8262 },
    name: { id: 'Masjidil Haram', en: 'Masjid al-Haram' },
    about: {
      id: 'Masjid yang mengelilingi Ka’bah, tempat tawaf dan sa’i. Ingat nomor pintu tempat Anda masuk.',
      en: 'The mosque around the Kaaba, where tawaf and sa’i take place. Note the number of the gate that you enter by.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.45806, lng: 39.86139 },
    name: { id: 'Jabal Nur (Gua Hira)', en: 'Jabal an-Nur (Cave of Hira)' },
    about: {
      id: 'Tempat turunnya wahyu pertama. Pendakiannya curam dan tanpa naungan, jadi hindari siang hari.',
      en: 'Where the first revelation came. The climb is steep and unshaded, so avoid the heat of the day.',
    },
  },
  {
    kind: 'museum',
    position: { lat: 21.45685, lng: 39.86845 },
    name: { id: 'Kawasan Budaya Hira', en: 'Hira Cultural District' },
    about: {
      id: 'Pameran tentang turunnya wahyu, di kaki Jabal Nur. Cocok bagi yang tidak mendaki.',
      en: 'An exhibition on the revelation at the foot of Jabal an-Nur, good for those who will not climb.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.3775, lng: 39.85083 },
    name: { id: 'Jabal Tsur', en: 'Jabal Thawr' },
    about: {
      id: 'Di guanya Nabi dan Abu Bakar berlindung tiga malam pada awal hijrah. Rombongan biasanya melihat dari bawah.',
      en: 'The Prophet and Abu Bakr sheltered in its cave for three nights as the hijrah began. Most groups view it from below.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.35472, lng: 39.98389 },
    name: { id: 'Jabal Rahmah (Arafah)', en: 'Jabal Rahmah (Arafat)' },
    about: {
      id: 'Bukit kecil di Padang Arafah, tempat jemaah haji berwukuf pada 9 Zulhijah.',
      en: 'A low hill on the plain of Arafat, where hajj pilgrims stand on 9 Dhul Hijjah.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.38611, lng: 39.91222 },
    name: { id: 'Muzdalifah', en: 'Muzdalifah' },
    about: {
      id: 'Dataran luas tempat jemaah haji bermalam sepulang dari Arafah. Titik ini menandai Masy’aril Haram.',
      en: 'The wide plain where hajj pilgrims spend the night after Arafat. The pin marks al-Mash’ar al-Haram.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.41333, lng: 39.89333 },
    name: { id: 'Mina', en: 'Mina' },
    about: {
      id: 'Lembah tenda dan tempat melontar jumrah. Di luar musim haji biasanya dilihat dari bus.',
      en: 'The valley of tents and of the stoning of the jamarat. Outside hajj it is usually seen from the coach.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.43339, lng: 39.82894 },
    name: { id: 'Masjid Jin', en: 'Masjid al-Jinn' },
    about: {
      id: 'Menurut riwayat, di sinilah sekelompok jin menyimak Nabi membaca Al-Qur’an.',
      en: 'By tradition, the place where a company of jinn listened to the Prophet recite the Quran.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.43513, lng: 39.82881 },
    name: { id: 'Pemakaman Ma’la', en: 'Al-Ma’la cemetery' },
    about: {
      id: 'Pemakaman tua Makkah, tempat Khadijah, istri Nabi, dimakamkan.',
      en: 'Makkah’s old cemetery, where the Prophet’s wife Khadijah is buried.',
    },
  },
  {
    kind: 'museum',
    position: { lat: 21.43381, lng: 39.7543 },
    name: { id: 'Museum Arsitektur Dua Masjid Suci', en: 'Two Holy Mosques Architecture Exhibition' },
    about: {
      id: 'Menyimpan pintu lama Ka’bah dan bagian sumur zamzam. Tanyakan dahulu apakah perlu janji kunjungan.',
      en: 'Holds an old door of the Kaaba and parts of the Zamzam well. Ask first whether you need an appointment.',
    },
  },
  {
    kind: 'miqat',
    position: { lat: 21.4677, lng: 39.8013 },
    name: { id: 'Masjid Aisyah (Tan’im)', en: 'Masjid Aisha (Tan’im)' },
    about: {
      id: 'Tempat berihram terdekat bagi yang sudah berada di Makkah dan ingin berumrah lagi.',
      en: 'The nearest place to enter ihram for those already in Makkah who want to make another umrah.',
    },
  },
  {
    kind: 'miqat',
    position: { lat: 21.568, lng: 39.951 },
    name: { id: 'Masjid Ji’ranah', en: 'Masjid Ji’ranah' },
    about: {
      id: 'Nabi berihram dari sini sepulang dari Hunain. Miqat bagi yang sudah berada di Makkah.',
      en: 'The Prophet entered ihram here after Hunayn. A miqat for those already in Makkah.',
    },
  },
  {
    kind: 'miqat',
    position: { lat: 21.442, lng: 39.626 },
    name: { id: 'Masjid Hudaibiyah', en: 'Masjid Hudaibiyah' },
    about: {
      id: 'Dekat tempat Perjanjian Hudaibiyah, di jalan lama ke Jeddah. Miqat bagi yang sudah berada di Makkah.',
      en: 'Near the site of the treaty, on the old Jeddah road. A miqat for those already in Makkah.',
    },
  },
  {
    kind: 'hospital',
    position: { lat: 21.4194, lng: 39.82726 },
    name: { id: 'RS Darurat Ajyad', en: 'Ajyad Emergency Hospital' },
    about: {
      id: 'Layanan gawat darurat di sisi selatan Masjidil Haram. Tanyakan pintu masuknya kepada petugas.',
      en: 'Emergency care on the south side of Masjid al-Haram. Ask an officer for the entrance.',
    },
  },
  {
    kind: 'hospital',
    position: { lat: 21.38487, lng: 39.86052 },
    name: { id: 'RS Spesialis An-Nur', en: 'Al-Noor Specialist Hospital' },
    about: {
      id: 'Rumah sakit pemerintah yang besar di tenggara Masjidil Haram.',
      en: 'A large public hospital south-east of Masjid al-Haram.',
    },
  },
  {
    kind: 'hospital',
    position: { lat: 21.38135, lng: 39.88109 },
    name: { id: 'King Abdullah Medical City', en: 'King Abdullah Medical City' },
    about: {
      id: 'Rumah sakit rujukan, antara lain untuk jantung. Titiknya bisa meleset lebih dari satu kilometer.',
      en: 'A referral hospital, for heart care among others. The pin may be over a kilometre out.',
    },
  },
];
