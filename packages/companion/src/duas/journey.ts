import type { DuaText } from './dua-text';

export const journeyDuas = {
  farewell: {
    occasion: { id: 'Berpamitan kepada yang ditinggal', en: 'To someone you leave behind' },
    words: 'أَسْتَوْدِعُكَ اللّٰهَ الَّذِي لَا تَضِيعُ وَدَائِعُهُ',
    latin: 'astaudi‘ukallāhal-lażī lā taḍī‘u wadā’i‘uh',
    meaning: {
      id: 'Aku menitipkanmu kepada Allah, yang titipan pada-Nya tidak pernah hilang.',
      en: 'I leave you in the care of Allah, with whom nothing entrusted is ever lost.',
    },
    source: 'ibnMajah',
  },
  leavingHome: {
    occasion: { id: 'Keluar rumah atau hotel', en: 'On leaving home, or your hotel' },
    words: 'بِسْمِ اللّٰهِ، تَوَكَّلْتُ عَلَى اللّٰهِ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللّٰهِ',
    latin: 'bismillāh, tawakkaltu ‘alallāh, lā ḥaula wa lā quwwata illā billāh',
    meaning: {
      id: 'Dengan nama Allah, aku berserah diri kepada Allah. Tiada daya dan kekuatan kecuali dengan pertolongan Allah.',
      en: 'In the name of Allah. I rely on Allah. There is no might or power except through Allah.',
    },
    source: 'abuDawud',
  },
  onTheWay: {
    occasion: { id: 'Di awal perjalanan', en: 'As the journey begins' },
    words:
      'اللّٰهُمَّ إِنَّا نَسْأَلُكَ فِي سَفَرِنَا هٰذَا الْبِرَّ وَالتَّقْوَى، وَمِنَ الْعَمَلِ مَا تَرْضَى، اللّٰهُمَّ هَوِّنْ عَلَيْنَا سَفَرَنَا هٰذَا وَاطْوِ عَنَّا بُعْدَهُ، اللّٰهُمَّ أَنْتَ الصَّاحِبُ فِي السَّفَرِ، وَالْخَلِيفَةُ فِي الْأَهْلِ',
    latin:
      'allāhumma innā nas’aluka fī safarinā hāżal-birra wat-taqwā, wa minal-‘amali mā tarḍā, allāhumma hawwin ‘alainā safaranā hāżā waṭwi ‘annā bu‘dah, allāhumma antaṣ-ṣāḥibu fis-safar, wal-khalīfatu fil-ahl',
    meaning: {
      id: 'Ya Allah, dalam perjalanan ini kami memohon kebaikan, ketakwaan, dan amal yang Engkau ridai. Ya Allah, ringankanlah perjalanan ini dan dekatkanlah jaraknya. Ya Allah, Engkaulah teman dalam perjalanan dan penjaga keluarga yang ditinggalkan.',
      en: 'O Allah, on this journey we ask You for goodness, piety and deeds that please You. O Allah, make this journey light for us, and fold up its distance. O Allah, You are the companion on the road, and the guardian of the family at home.',
    },
    source: 'muslim',
  },
  landing: {
    occasion: { id: 'Saat mendarat', en: 'On landing' },
    words: [[23, 29, 2]],
    latin: 'rabbi anzilnī munzalam mubārakaw wa anta khairul-munzilīn',
    meaning: {
      id: 'Tuhanku, tempatkanlah aku di tempat yang diberkahi. Engkaulah sebaik-baik pemberi tempat.',
      en: 'My Lord, bring me to land in a blessed place. You are the best of those who bring to land.',
    },
    source: 'custom',
  },
  lodging: {
    occasion: { id: 'Tiba di penginapan', en: 'On reaching your lodging' },
    words: 'أَعُوذُ بِكَلِمَاتِ اللّٰهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ',
    latin: 'a‘ūżu bikalimātillāhit-tāmmāti min syarri mā khalaq',
    meaning: {
      id: 'Aku berlindung dengan kalimat-kalimat Allah yang sempurna dari kejahatan makhluk-Nya.',
      en: 'I seek refuge in Allah’s perfect words from the harm of all that He has created.',
    },
    source: 'muslim',
  },
  distress: {
    occasion: { id: 'Saat cemas atau kesulitan', en: 'In worry or distress' },
    words:
      'لَا إِلٰهَ إِلَّا اللّٰهُ الْعَظِيمُ الْحَلِيمُ، لَا إِلٰهَ إِلَّا اللّٰهُ رَبُّ الْعَرْشِ الْعَظِيمِ، لَا إِلٰهَ إِلَّا اللّٰهُ رَبُّ السَّمٰوَاتِ وَرَبُّ الْأَرْضِ وَرَبُّ الْعَرْشِ الْكَرِيمِ',
    latin:
      'lā ilāha illallāhul-‘aẓīmul-ḥalīm, lā ilāha illallāhu rabbul-‘arsyil-‘aẓīm, lā ilāha illallāhu rabbus-samāwāti wa rabbul-arḍi wa rabbul-‘arsyil-karīm',
    meaning: {
      id: 'Tiada tuhan selain Allah Yang Mahaagung lagi Maha Penyantun. Tiada tuhan selain Allah, Tuhan Arasy yang agung. Tiada tuhan selain Allah, Tuhan langit, Tuhan bumi, dan Tuhan Arasy yang mulia.',
      en: 'There is no god but Allah, the Mighty, the Forbearing. There is no god but Allah, Lord of the mighty Throne. There is no god but Allah, Lord of the heavens, Lord of the earth and Lord of the noble Throne.',
    },
    source: 'bukhari',
  },
  illness: {
    occasion: { id: 'Untuk teman yang sakit, tujuh kali', en: 'For a companion who is ill, seven times' },
    words: 'أَسْأَلُ اللّٰهَ الْعَظِيمَ رَبَّ الْعَرْشِ الْعَظِيمِ أَنْ يَشْفِيَكَ',
    latin: 'as’alullāhal-‘aẓīma rabbal-‘arsyil-‘aẓīmi ay yasyfiyak',
    meaning: {
      id: 'Aku memohon kepada Allah Yang Mahaagung, Tuhan Arasy yang agung, agar menyembuhkanmu.',
      en: 'I ask Allah the Mighty, Lord of the mighty Throne, to heal you.',
    },
    source: 'abuDawud',
  },
  returning: {
    occasion: { id: 'Dalam perjalanan pulang', en: 'On the way home' },
    words: 'آيِبُونَ، تَائِبُونَ، عَابِدُونَ، لِرَبِّنَا حَامِدُونَ',
    latin: 'āyibūn, tā’ibūn, ‘ābidūn, lirabbinā ḥāmidūn',
    meaning: {
      id: 'Kami kembali dengan bertobat, beribadah, dan memuji Tuhan kami.',
      en: 'We come back repenting, worshipping, and praising our Lord.',
    },
    source: 'muslim',
  },
} satisfies Record<string, DuaText>;
