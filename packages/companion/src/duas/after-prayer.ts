import type { DuaText } from './dua-text';

export const afterPrayerDuas = {
  forgiveness: {
    occasion: { id: 'Sesudah salam, tiga kali', en: 'After the salam, three times' },
    words: 'أَسْتَغْفِرُ اللّٰهَ',
    latin: 'astagfirullāh',
    meaning: { id: 'Aku memohon ampun kepada Allah.', en: 'I ask Allah’s forgiveness.' },
    source: 'muslim',
  },
  peace: {
    occasion: { id: 'Sesudah istigfar', en: 'After asking forgiveness' },
    words: 'اللّٰهُمَّ أَنْتَ السَّلَامُ، وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ',
    latin: 'allāhumma antas-salām, wa minkas-salām, tabārakta yā żal-jalāli wal-ikrām',
    meaning: {
      id: 'Ya Allah, Engkaulah Yang Mahasejahtera dan dari-Mu kesejahteraan. Mahaberkah Engkau, wahai Pemilik keagungan dan kemuliaan.',
      en: 'O Allah, You are Peace, and peace comes from You. Blessed are You, Lord of majesty and honour.',
    },
    source: 'muslim',
  },
  noneWithholds: {
    occasion: { id: 'Sesudah setiap salat fardu', en: 'After each of the five prayers' },
    words: 'اللّٰهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ، وَلَا مُعْطِيَ لِمَا مَنَعْتَ، وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ',
    latin: 'allāhumma lā māni‘a limā a‘ṭait, wa lā mu‘ṭiya limā mana‘t, wa lā yanfa‘u żal-jaddi minkal-jadd',
    meaning: {
      id: 'Ya Allah, tiada yang dapat menahan apa yang Engkau berikan, tiada yang dapat memberikan apa yang Engkau tahan, dan kekayaan tidak berguna bagi pemiliknya di hadapan-Mu.',
      en: 'O Allah, none can withhold what You give, none can give what You withhold, and no one’s fortune avails him against You.',
    },
    source: 'bukhari',
  },
  thirtyThree: {
    occasion: { id: 'Masing-masing 33 kali', en: 'Each 33 times' },
    words: 'سُبْحَانَ اللّٰهِ، الْحَمْدُ لِلّٰهِ، اللّٰهُ أَكْبَرُ',
    latin: 'subḥānallāh, al-ḥamdu lillāh, allāhu akbar',
    meaning: {
      id: 'Mahasuci Allah. Segala puji bagi Allah. Allah Mahabesar.',
      en: 'Glory be to Allah. Praise be to Allah. Allah is the greatest.',
    },
    source: 'muslim',
  },
  hundredth: {
    occasion: { id: 'Sekali, untuk menggenapkan seratus', en: 'Once, to complete the hundred' },
    words: 'لَا إِلٰهَ إِلَّا اللّٰهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
    latin: 'lā ilāha illallāhu waḥdahū lā syarīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ‘alā kulli syai’in qadīr',
    meaning: {
      id: 'Tiada tuhan selain Allah Yang Esa, tiada sekutu bagi-Nya. Milik-Nya kerajaan dan segala puji, dan Dia Mahakuasa atas segala sesuatu.',
      en: 'There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything.',
    },
    source: 'muslim',
  },
  ayatAlKursi: {
    occasion: { id: 'Ayat Kursi', en: 'Ayat al-Kursi' },
    words: [[2, 255]],
    source: 'nasaiKubra',
  },
  helpToWorship: {
    occasion: { id: 'Memohon pertolongan untuk beribadah', en: 'Asking for help to worship' },
    words: 'اللّٰهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ',
    latin: 'allāhumma a‘innī ‘alā żikrika wa syukrika wa ḥusni ‘ibādatik',
    meaning: {
      id: 'Ya Allah, tolonglah aku untuk mengingat-Mu, bersyukur kepada-Mu, dan beribadah kepada-Mu dengan baik.',
      en: 'O Allah, help me to remember You, to thank You and to worship You well.',
    },
    source: 'abuDawud',
  },
  afterFajr: {
    occasion: { id: 'Sesudah salat Subuh', en: 'After Fajr' },
    words: 'اللّٰهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا',
    latin: 'allāhumma innī as’aluka ‘ilman nāfi‘ā, wa rizqan ṭayyibā, wa ‘amalam mutaqabbalā',
    meaning: {
      id: 'Ya Allah, aku memohon kepada-Mu ilmu yang bermanfaat, rezeki yang baik, dan amal yang diterima.',
      en: 'O Allah, I ask You for useful knowledge, wholesome provision, and deeds that are accepted.',
    },
    source: 'ibnMajah',
  },
  parents: {
    occasion: { id: 'Untuk kedua orang tua', en: 'For your parents' },
    words: [[17, 24, 8]],
    latin: 'rabbirḥamhumā kamā rabbayānī ṣagīrā',
    meaning: {
      id: 'Tuhanku, sayangilah keduanya sebagaimana mereka mengasuhku sewaktu kecil.',
      en: 'My Lord, have mercy on them both, as they raised me when I was small.',
    },
    source: 'custom',
  },
} satisfies Record<string, DuaText>;
