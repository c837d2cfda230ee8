import type { DuaText } from './dua-text';

export const umrahDuas = {
  travel: {
    occasion: { id: 'Saat berangkat', en: 'On setting out' },
    words: [
      [43, 13, 12],
      [43, 14],
    ],
    latin: 'subḥānal-lażī sakhkhara lanā hāżā wa mā kunnā lahū muqrinīn, wa innā ilā rabbinā lamunqalibūn',
    meaning: {
      id: 'Mahasuci Dia yang menundukkan kendaraan ini bagi kami, padahal kami tidak sanggup menguasainya. Dan kepada Tuhan kamilah kami pasti kembali.',
      en: 'Glory to Him who has put this at our service, which we could never have mastered ourselves. And to our Lord we shall surely return.',
    },
    source: 'muslim',
  },
  intention: {
    occasion: { id: 'Niat umrah', en: 'The intention' },
    words: 'لَبَّيْكَ اللّٰهُمَّ عُمْرَةً',
    latin: 'labbaikallāhumma ‘umrah',
    meaning: { id: 'Aku penuhi panggilan-Mu, ya Allah, untuk berumrah.', en: 'Here I am, O Allah, for umrah.' },
    source: 'muslim',
  },
  spokenIntention: {
    occasion: { id: 'Atau dengan lafaz ini', en: 'Or in these words' },
    words: 'نَوَيْتُ الْعُمْرَةَ وَأَحْرَمْتُ بِهَا لِلّٰهِ تَعَالَى',
    latin: 'nawaitul-‘umrata wa aḥramtu bihā lillāhi ta‘ālā',
    meaning: {
      id: 'Aku berniat umrah dan berihram untuknya karena Allah Yang Mahatinggi.',
      en: 'I intend umrah and enter ihram for it, for the sake of Allah Most High.',
    },
    source: 'custom',
  },
  condition: {
    occasion: { id: 'Niat bersyarat, jika khawatir terhalang', en: 'A condition, if you fear being held back' },
    words: 'اللّٰهُمَّ مَحِلِّي حَيْثُ حَبَسْتَنِي',
    latin: 'allāhumma maḥillī ḥaiṡu ḥabastanī',
    meaning: {
      id: 'Ya Allah, tempat tahalulku adalah di mana Engkau menahanku.',
      en: 'O Allah, I leave ihram wherever You hold me back.',
    },
    source: 'bukhari',
  },
  talbiyah: {
    occasion: { id: 'Talbiah', en: 'The talbiyah' },
    words: 'لَبَّيْكَ اللّٰهُمَّ لَبَّيْكَ، لَبَّيْكَ لَا شَرِيكَ لَكَ لَبَّيْكَ، إِنَّ الْحَمْدَ وَالنِّعْمَةَ لَكَ وَالْمُلْكَ، لَا شَرِيكَ لَكَ',
    latin:
      'labbaikallāhumma labbaik, labbaika lā syarīka laka labbaik, innal-ḥamda wan-ni‘mata laka wal-mulk, lā syarīka lak',
    meaning: {
      id: 'Aku penuhi panggilan-Mu, ya Allah, aku penuhi. Aku penuhi panggilan-Mu, tiada sekutu bagi-Mu, aku penuhi. Sungguh, segala puji, nikmat, dan kerajaan adalah milik-Mu. Tiada sekutu bagi-Mu.',
      en: 'Here I am, O Allah, here I am. Here I am, You have no partner, here I am. All praise and blessing are Yours, and all dominion. You have no partner.',
    },
    source: 'bukhari',
  },
  enteringMosque: {
    occasion: { id: 'Masuk masjid', en: 'On entering the mosque' },
    words: 'اللّٰهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ',
    latin: 'allāhummaftaḥ lī abwāba raḥmatik',
    meaning: {
      id: 'Ya Allah, bukakanlah untukku pintu-pintu rahmat-Mu.',
      en: 'O Allah, open the doors of Your mercy to me.',
    },
    source: 'muslim',
  },
  seeingKaaba: {
    occasion: { id: 'Melihat Ka’bah', en: 'On seeing the Kaaba' },
    words: 'اللّٰهُمَّ أَنْتَ السَّلَامُ، وَمِنْكَ السَّلَامُ، فَحَيِّنَا رَبَّنَا بِالسَّلَامِ',
    latin: 'allāhumma antas-salām, wa minkas-salām, faḥayyinā rabbanā bis-salām',
    meaning: {
      id: 'Ya Allah, Engkaulah Yang Mahasejahtera dan dari-Mu kesejahteraan. Maka sambutlah kami, wahai Tuhan kami, dengan kesejahteraan.',
      en: 'O Allah, You are Peace, and peace comes from You. So greet us, our Lord, with peace.',
    },
    source: 'custom',
  },
  blackStone: {
    occasion: { id: 'Setiap sejajar dengan Hajar Aswad', en: 'Each time you pass the Black Stone' },
    words: 'اللّٰهُ أَكْبَرُ',
    latin: 'allāhu akbar',
    meaning: { id: 'Allah Mahabesar.', en: 'Allah is the greatest.' },
    source: 'bukhari',
  },
  betweenCorners: {
    occasion: { id: 'Dari Rukun Yamani sampai Hajar Aswad', en: 'From the Yemeni corner to the Black Stone' },
    words: [[2, 201, 4]],
    latin: 'rabbanā ātinā fid-dun-yā ḥasanataw wa fil-ākhirati ḥasanataw wa qinā ‘ażāban-nār',
    meaning: {
      id: 'Tuhan kami, berilah kami kebaikan di dunia dan kebaikan di akhirat, dan lindungilah kami dari azab neraka.',
      en: 'Our Lord, give us good in this world and good in the next, and shield us from the torment of the Fire.',
    },
    source: 'abuDawud',
  },
  duringTawaf: {
    occasion: { id: 'Sepanjang putaran, atau doa apa saja', en: 'During a round, or any dua of your own' },
    words: 'سُبْحَانَ اللّٰهِ، وَالْحَمْدُ لِلّٰهِ، وَلَا إِلٰهَ إِلَّا اللّٰهُ، وَاللّٰهُ أَكْبَرُ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللّٰهِ',
    latin: 'subḥānallāh, wal-ḥamdu lillāh, wa lā ilāha illallāh, wallāhu akbar, wa lā ḥaula wa lā quwwata illā billāh',
    meaning: {
      id: 'Mahasuci Allah, segala puji bagi Allah, tiada tuhan selain Allah, dan Allah Mahabesar. Tiada daya dan kekuatan kecuali dengan pertolongan Allah.',
      en: 'Glory be to Allah, and praise be to Allah. There is no god but Allah, and Allah is the greatest. There is no might or power except through Allah.',
    },
    source: 'custom',
  },
  maqam: {
    occasion: { id: 'Menuju Maqam Ibrahim', en: 'On the way to the Maqam' },
    words: [[2, 125, 7, 11]],
    latin: 'wattakhiżū mim maqāmi ibrāhīma muṣallā',
    meaning: {
      id: 'Dan jadikanlah sebagian Maqam Ibrahim sebagai tempat salat.',
      en: 'And take the place where Ibrahim stood as a place of prayer.',
    },
    source: 'abuDawud',
  },
  zamzam: {
    occasion: { id: 'Minum air zamzam', en: 'On drinking Zamzam' },
    words: 'اللّٰهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا وَاسِعًا، وَشِفَاءً مِنْ كُلِّ دَاءٍ',
    latin: 'allāhumma innī as’aluka ‘ilman nāfi‘ā, wa rizqaw wāsi‘ā, wa syifā’am min kulli dā’',
    meaning: {
      id: 'Ya Allah, aku memohon kepada-Mu ilmu yang bermanfaat, rezeki yang luas, dan kesembuhan dari segala penyakit.',
      en: 'O Allah, I ask You for useful knowledge, ample provision, and healing from every illness.',
    },
    source: 'custom',
  },
  nearingSafa: {
    occasion: { id: 'Mendekati Safa, sekali sebelum mulai', en: 'On nearing Safa, once before you start' },
    words: [[2, 158, 2, 7]],
    latin: 'innaṣ-ṣafā wal-marwata min sya‘ā’irillāh',
    meaning: {
      id: 'Sesungguhnya Safa dan Marwah termasuk syiar-syiar Allah.',
      en: 'Safa and Marwah are truly among the waymarks of Allah.',
    },
    source: 'muslim',
  },
  onTheHills: {
    occasion: { id: 'Di Safa dan Marwah, tiga kali', en: 'On Safa and on Marwah, three times' },
    words:
      'لَا إِلٰهَ إِلَّا اللّٰهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا إِلٰهَ إِلَّا اللّٰهُ وَحْدَهُ، أَنْجَزَ وَعْدَهُ، وَنَصَرَ عَبْدَهُ، وَهَزَمَ الْأَحْزَابَ وَحْدَهُ',
    latin:
      'lā ilāha illallāhu waḥdahū lā syarīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ‘alā kulli syai’in qadīr, lā ilāha illallāhu waḥdah, anjaza wa‘dah, wa naṣara ‘abdah, wa hazamal-aḥzāba waḥdah',
    meaning: {
      id: 'Tiada tuhan selain Allah Yang Esa, tiada sekutu bagi-Nya. Milik-Nya kerajaan dan segala puji, dan Dia Mahakuasa atas segala sesuatu. Tiada tuhan selain Allah Yang Esa. Dia menepati janji-Nya, menolong hamba-Nya, dan sendiri mengalahkan pasukan yang bersekutu.',
      en: 'There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything. There is no god but Allah alone. He kept His promise, helped His servant, and alone defeated the allied armies.',
    },
    source: 'muslim',
  },
  greenLights: {
    occasion: { id: 'Di sepanjang lampu hijau', en: 'Under the green lights' },
    words: 'رَبِّ اغْفِرْ وَارْحَمْ، إِنَّكَ أَنْتَ الْأَعَزُّ الْأَكْرَمُ',
    latin: 'rabbigfir warḥam, innaka antal-a‘azzul-akram',
    meaning: {
      id: 'Tuhanku, ampunilah dan sayangilah. Sungguh, Engkau Mahaperkasa lagi Mahamulia.',
      en: 'My Lord, forgive and have mercy. You are the Mightiest, the Most Generous.',
    },
    source: 'custom',
  },
  acceptance: {
    occasion: { id: 'Memohon agar ibadah diterima', en: 'Asking for it to be accepted' },
    words: [[2, 127, 8]],
    latin: 'rabbanā taqabbal minnā, innaka antas-samī‘ul-‘alīm',
    meaning: {
      id: 'Tuhan kami, terimalah amal kami. Sungguh, Engkau Maha Mendengar lagi Maha Mengetahui.',
      en: 'Our Lord, accept this from us. You are the One who hears and knows all.',
    },
    source: 'custom',
  },
  leavingMosque: {
    occasion: { id: 'Keluar masjid', en: 'On leaving the mosque' },
    words: 'اللّٰهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ',
    latin: 'allāhumma innī as’aluka min faḍlik',
    meaning: { id: 'Ya Allah, aku memohon sebagian karunia-Mu.', en: 'O Allah, I ask You for Your bounty.' },
    source: 'muslim',
  },
  greetingProphet: {
    occasion: { id: 'Salam kepada Rasulullah', en: 'Greeting the Prophet' },
    words: 'السَّلَامُ عَلَيْكَ يَا رَسُولَ اللّٰهِ وَرَحْمَةُ اللّٰهِ وَبَرَكَاتُهُ',
    latin: 'as-salāmu ‘alaika yā rasūlallāhi wa raḥmatullāhi wa barakātuh',
    meaning: {
      id: 'Semoga keselamatan, rahmat Allah, dan berkah-Nya tercurah kepadamu, wahai Rasulullah.',
      en: 'Peace be upon you, Messenger of Allah, and Allah’s mercy and His blessings.',
    },
    source: 'custom',
  },
  graves: {
    occasion: { id: 'Ziarah kubur', en: 'On visiting graves' },
    words: 'السَّلَامُ عَلَيْكُمْ أَهْلَ الدِّيَارِ مِنَ الْمُؤْمِنِينَ وَالْمُسْلِمِينَ، وَإِنَّا إِنْ شَاءَ اللّٰهُ لَلَاحِقُونَ، أَسْأَلُ اللّٰهَ لَنَا وَلَكُمُ الْعَافِيَةَ',
    latin:
      'as-salāmu ‘alaikum ahlad-diyāri minal-mu’minīna wal-muslimīn, wa innā in syā’allāhu lalāḥiqūn, as’alullāha lanā wa lakumul-‘āfiyah',
    meaning: {
      id: 'Semoga keselamatan atas kalian, wahai penghuni tempat ini, kaum mukmin dan muslim. Insyaallah kami akan menyusul. Aku memohon keselamatan kepada Allah untuk kami dan kalian.',
      en: 'Peace be upon you, believers and Muslims who dwell here. If Allah wills, we shall follow. I ask Allah for well-being, for us and for you.',
    },
    source: 'muslim',
  },
} satisfies Record<string, DuaText>;
