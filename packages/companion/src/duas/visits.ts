import type { DuaText } from './dua-text';

/** For Madinah, and for the funeral prayer in the two mosques. */
export const visitDuas = {
  enteringMadinah: {
    occasion: { id: 'Memasuki Madinah', en: 'On entering Madinah' },
    words: [[17, 80, 2]],
    latin: 'rabbi adkhilnī mudkhala ṣidqiw wa akhrijnī mukhraja ṣidqiw waj‘al lī mil ladunka sulṭānan naṣīrā',
    meaning: {
      id: 'Tuhanku, masukkanlah aku dengan cara yang benar, keluarkanlah aku dengan cara yang benar, dan berilah aku kekuatan yang menolong dari sisi-Mu.',
      en: 'My Lord, let me enter in truth and leave in truth, and grant me from Yourself a power that helps me.',
    },
    source: 'custom',
  },
  salawat: {
    occasion: { id: 'Selawat Ibrahimiyah', en: 'Blessings on the Prophet' },
    words: 'اللّٰهُمَّ صَلِّ عَلَى مُحَمَّدٍ، وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ، وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ',
    latin:
      'allāhumma ṣalli ‘alā muḥammad, wa ‘alā āli muḥammad, kamā ṣallaita ‘alā ibrāhīm, wa ‘alā āli ibrāhīm, innaka ḥamīdum majīd',
    meaning: {
      id: 'Ya Allah, limpahkanlah selawat kepada Nabi Muhammad dan keluarganya, sebagaimana Engkau melimpahkannya kepada Nabi Ibrahim dan keluarganya. Sungguh, Engkau Maha Terpuji lagi Mahamulia.',
      en: 'O Allah, send blessings on Muhammad and his family, as You did on Ibrahim and his family. You are the Praised, the Glorious.',
    },
    source: 'bukhari',
  },
  greetingCompanions: {
    occasion: { id: 'Salam kepada Abu Bakar dan Umar', en: 'Greeting Abu Bakr and Umar' },
    words: 'السَّلَامُ عَلَيْكَ يَا أَبَا بَكْرٍ، السَّلَامُ عَلَيْكَ يَا عُمَرُ',
    latin: 'as-salāmu ‘alaika yā abā bakr, as-salāmu ‘alaika yā ‘umar',
    meaning: {
      id: 'Semoga keselamatan atasmu, wahai Abu Bakar. Semoga keselamatan atasmu, wahai Umar.',
      en: 'Peace be upon you, Abu Bakr. Peace be upon you, Umar.',
    },
    source: 'custom',
  },
  forTheDead: {
    occasion: { id: 'Sesudah takbir ketiga', en: 'After the third takbir' },
    words: 'اللّٰهُمَّ اغْفِرْ لَهُ وَارْحَمْهُ وَعَافِهِ وَاعْفُ عَنْهُ',
    latin: 'allāhummagfir lahū warḥamhu wa ‘āfihī wa‘fu ‘anh',
    meaning: {
      id: 'Ya Allah, ampunilah dia, rahmatilah dia, selamatkanlah dia, dan maafkanlah dia.',
      en: 'O Allah, forgive him, have mercy on him, keep him safe and pardon him.',
    },
    source: 'muslim',
  },
  forTheLiving: {
    occasion: { id: 'Sesudah takbir keempat', en: 'After the fourth takbir' },
    words: 'اللّٰهُمَّ لَا تَحْرِمْنَا أَجْرَهُ، وَلَا تَفْتِنَّا بَعْدَهُ، وَاغْفِرْ لَنَا وَلَهُ',
    latin: 'allāhumma lā taḥrimnā ajrah, wa lā taftinnā ba‘dah, wagfir lanā wa lah',
    meaning: {
      id: 'Ya Allah, jangan halangi kami dari pahalanya, jangan uji kami sepeninggalnya, dan ampunilah kami dan dia.',
      en: 'O Allah, do not deny us his reward, do not try us after him, and forgive us and him.',
    },
    source: 'custom',
  },
} satisfies Record<string, DuaText>;
