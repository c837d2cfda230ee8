import type { Quotation } from '../quran/surah';
import type { DuaText } from './dua-text';

const wholeSurah = (name: string, surah: number, ayahs: number): DuaText => ({
  occasion: { id: `${name}, tiga kali`, en: `${name}, three times` },
  words: Array.from({ length: ayahs }, (_, index): Quotation => [surah, index + 1]),
  source: 'abuDawud',
});

export const morningAndEveningDuas = {
  morning: {
    occasion: { id: 'Pada pagi hari', en: 'In the morning' },
    words: 'اللّٰهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ',
    latin: 'allāhumma bika aṣbaḥnā, wa bika amsainā, wa bika naḥyā, wa bika namūt, wa ilaikan-nusyūr',
    meaning: {
      id: 'Ya Allah, karena-Mu kami memasuki pagi dan karena-Mu kami memasuki petang. Karena-Mu kami hidup dan mati, dan kepada-Mu kami dibangkitkan.',
      en: 'O Allah, by You we reach the morning, and by You the evening. By You we live and die, and to You we shall be raised.',
    },
    source: 'abuDawud',
  },
  evening: {
    occasion: { id: 'Pada petang hari', en: 'In the evening' },
    words: 'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلّٰهِ، وَالْحَمْدُ لِلّٰهِ، لَا إِلٰهَ إِلَّا اللّٰهُ وَحْدَهُ لَا شَرِيكَ لَهُ',
    latin: 'amsainā wa amsal-mulku lillāh, wal-ḥamdu lillāh, lā ilāha illallāhu waḥdahū lā syarīka lah',
    meaning: {
      id: 'Kami memasuki petang, dan kerajaan tetap milik Allah. Segala puji bagi Allah. Tiada tuhan selain Allah Yang Esa, tiada sekutu bagi-Nya.',
      en: 'We have reached the evening, and dominion is still Allah’s. Praise be to Allah. There is no god but Allah alone, who has no partner.',
    },
    source: 'muslim',
  },
  ikhlas: wholeSurah('Al-Ikhlas', 112, 4),
  falaq: wholeSurah('Al-Falaq', 113, 5),
  nas: wholeSurah('An-Nas', 114, 6),
  chiefOfForgiveness: {
    occasion: { id: 'Sayyidul istigfar', en: 'The best way to ask forgiveness' },
    words:
      'اللّٰهُمَّ أَنْتَ رَبِّي، لَا إِلٰهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ لَكَ بِذَنْبِي فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ',
    latin:
      'allāhumma anta rabbī, lā ilāha illā ant, khalaqtanī wa ana ‘abduk, wa ana ‘alā ‘ahdika wa wa‘dika mastaṭa‘t, a‘ūżu bika min syarri mā ṣana‘t, abū’u laka bini‘matika ‘alayy, wa abū’u laka biżambī fagfir lī, fa innahū lā yagfiruż-żunūba illā ant',
    meaning: {
      id: 'Ya Allah, Engkau Tuhanku, tiada tuhan selain Engkau. Engkau menciptakanku dan aku hamba-Mu. Aku memegang janjiku kepada-Mu semampuku. Aku berlindung kepada-Mu dari keburukan perbuatanku. Aku mengakui nikmat-Mu kepadaku dan mengakui dosaku, maka ampunilah aku, sebab tiada yang mengampuni dosa selain Engkau.',
      en: 'O Allah, You are my Lord, and there is no god but You. You made me and I am Your servant, and I keep my pledge to You as well as I can. I seek refuge in You from the harm that I have done. I acknowledge Your favour to me, and I acknowledge my sin. So forgive me, for none forgives sins but You.',
    },
    source: 'bukhari',
  },
  nothingHarms: {
    occasion: { id: 'Memohon perlindungan, tiga kali', en: 'For protection, three times' },
    words: 'بِسْمِ اللّٰهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ',
    latin: 'bismillāhil-lażī lā yaḍurru ma‘asmihī syai’un fil-arḍi wa lā fis-samā’, wa huwas-samī‘ul-‘alīm',
    meaning: {
      id: 'Dengan nama Allah, yang bersama nama-Nya tiada sesuatu pun di bumi dan di langit dapat membahayakan. Dia Maha Mendengar lagi Maha Mengetahui.',
      en: 'In the name of Allah, with whose name nothing on earth or in heaven can do harm. He hears and knows all.',
    },
    source: 'abuDawud',
  },
  contentment: {
    occasion: { id: 'Menyatakan rida', en: 'Declaring contentment' },
    words: 'رَضِيتُ بِاللّٰهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ نَبِيًّا',
    latin: 'raḍītu billāhi rabbā, wa bil-islāmi dīnā, wa bimuḥammadin nabiyyā',
    meaning: {
      id: 'Aku rida Allah sebagai Tuhan, Islam sebagai agama, dan Muhammad sebagai nabi.',
      en: 'I am content with Allah as Lord, with Islam as religion, and with Muhammad as prophet.',
    },
    source: 'ibnMajah',
  },
  health: {
    occasion: { id: 'Memohon kesehatan, tiga kali', en: 'For health, three times' },
    words: 'اللّٰهُمَّ عَافِنِي فِي بَدَنِي، اللّٰهُمَّ عَافِنِي فِي سَمْعِي، اللّٰهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلٰهَ إِلَّا أَنْتَ',
    latin: 'allāhumma ‘āfinī fī badanī, allāhumma ‘āfinī fī sam‘ī, allāhumma ‘āfinī fī baṣarī, lā ilāha illā ant',
    meaning: {
      id: 'Ya Allah, sehatkanlah badanku. Ya Allah, sehatkanlah pendengaranku. Ya Allah, sehatkanlah penglihatanku. Tiada tuhan selain Engkau.',
      en: 'O Allah, keep my body well. O Allah, keep my hearing well. O Allah, keep my sight well. There is no god but You.',
    },
    source: 'abuDawud',
  },
  gloryAndPraise: {
    occasion: { id: 'Seratus kali', en: 'A hundred times' },
    words: 'سُبْحَانَ اللّٰهِ وَبِحَمْدِهِ',
    latin: 'subḥānallāhi wa biḥamdih',
    meaning: { id: 'Mahasuci Allah, dan segala puji bagi-Nya.', en: 'Glory be to Allah, and praise be to Him.' },
    source: 'muslim',
  },
} satisfies Record<string, DuaText>;
