import type { DuaTopic } from './topics';

/** As the Shafi'i school teaches them. */
export const prayerGuides: DuaTopic[] = [
  {
    id: 'travel-prayer',
    isGuide: true,
    title: { id: 'Jamak dan qasar', en: 'Joining and shortening' },
    summary: { id: 'Keringanan salat dalam perjalanan', en: 'How a traveller may pray' },
    advice: [
      {
        title: { id: 'Kapan boleh', en: 'When you may' },
        points: [
          {
            id: 'Dalam perjalanan sekitar 82 km atau lebih, sejak melewati batas kota Anda. Penerbangan ke Arab Saudi dan perjalanan Makkah–Madinah termasuk di dalamnya.',
            en: 'On a journey of about 82 km or more, once you have left your town. The flight to Saudi Arabia and the road between Makkah and Madinah both count.',
          },
          {
            id: 'Keringanan ini berakhir begitu Anda tiba di tempat yang diniatkan untuk ditinggali empat hari penuh atau lebih, di luar hari tiba dan hari berangkat.',
            en: 'It ends when you reach a place where you mean to stay four whole days or more, not counting the days of arriving and leaving.',
          },
          {
            id: 'Di belakang imam yang salat sempurna, seperti di Masjidil Haram dan Masjid Nabawi, ikutlah salat sempurna.',
            en: 'Behind an imam who prays in full, as in the two holy mosques, pray in full.',
          },
        ],
      },
      {
        title: { id: 'Qasar: meringkas', en: 'Qasr: shortening' },
        points: [
          {
            id: 'Zuhur, Asar, dan Isya menjadi dua rakaat. Subuh dan Magrib tetap.',
            en: 'Dhuhr, Asr and Isha become two rak’ahs. Fajr and Maghrib stay as they are.',
          },
          {
            id: 'Niatkan qasar di dalam hati saat takbiratul ihram.',
            en: 'Intend to shorten, in your heart, as you say the opening takbir.',
          },
        ],
      },
      {
        title: { id: 'Jamak: menggabungkan', en: 'Jam’: joining' },
        points: [
          {
            id: 'Zuhur digabung dengan Asar, dan Magrib dengan Isya, masing-masing dengan salamnya sendiri. Boleh sekaligus diqasar. Subuh tidak dijamak.',
            en: 'Dhuhr is joined with Asr, and Maghrib with Isha, each with its own salam. They may be shortened too. Fajr is never joined.',
          },
          {
            id: 'Jamak takdim, pada waktu salat pertama: niatkan jamak dalam salat pertama, lalu langsung kerjakan salat kedua.',
            en: 'In the earlier prayer’s time: intend to join during the first prayer, and pray the second straight after it.',
          },
          {
            id: 'Jamak takhir, pada waktu salat kedua: niatkan jamak sebelum waktu salat pertama habis, dan kerjakan keduanya selagi masih dalam perjalanan.',
            en: 'In the later prayer’s time: intend to join before the first one’s time runs out, and pray both while you are still travelling.',
          },
        ],
      },
    ],
    duas: [],
  },
  {
    id: 'funeral',
    isGuide: true,
    title: { id: 'Salat jenazah', en: 'The funeral prayer' },
    summary: {
      id: 'Hampir setiap usai salat fardu di dua masjid suci',
      en: 'It follows nearly every prayer in the two mosques',
    },
    advice: [
      {
        title: { id: 'Empat takbir, tanpa rukuk dan sujud', en: 'Four takbirs, with no bowing or prostration' },
        inOrder: true,
        points: [
          {
            id: 'Berdiri, niatkan salat atas jenazah yang disalatkan imam, lalu bertakbir dan baca Al-Fatihah.',
            en: 'Stand, and intend to pray for those whom the imam prays for. Say the takbir, and read al-Fatihah.',
          },
          { id: 'Takbir kedua, lalu baca selawat.', en: 'After the second takbir, send blessings on the Prophet.' },
          { id: 'Takbir ketiga, lalu doakan jenazah.', en: 'After the third, pray for the dead.' },
          {
            id: 'Takbir keempat, berdoa sebentar, lalu salam. Imam di sana biasanya salam sekali; Anda boleh menambah yang kedua.',
            en: 'After the fourth, make a short dua and give the salam. The imams there usually give one, and you may add the second.',
          },
        ],
      },
      {
        title: { id: 'Dengarkan seruannya', en: 'Listen for the call' },
        points: [
          {
            id: 'Sesudah salat fardu, tunggu sebentar sebelum salat sunah. Muazin menyerukan “aṣ-ṣalātu ‘alal-amwāt” jika ada beberapa jenazah.',
            en: 'Wait a moment after the prayer before you begin a sunnah. The muezzin calls “aṣ-ṣalātu ‘alal-amwāt” when there are several dead.',
          },
          {
            id: 'Akhiran “hu” dan “hi” dalam doa menjadi “hā” untuk seorang perempuan, dan “hum” atau “him” untuk beberapa jenazah.',
            en: 'In the duas, the endings “hu” and “hi” become “hā” for a woman, and “hum” or “him” for several people.',
          },
        ],
      },
    ],
    duas: ['salawat', 'forTheDead', 'forTheLiving'],
  },
];
