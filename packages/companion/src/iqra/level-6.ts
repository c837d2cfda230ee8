import { type LevelText, marks } from './lesson';

export const level6: LevelText = {
  title: { id: 'Tajwid dan membaca mushaf', en: 'Tajwid, and reading the mushaf' },
  lessons: [
    {
      title: { id: 'Izhar', en: 'Izhar' },
      explanation: {
        id: 'Bunyi nun sukun dan tanwin bergantung pada huruf sesudahnya. Di depan enam huruf tenggorokan (hamzah, ha, ‘ain, ḥa, ghain, kha), “n” dibaca jelas tanpa ditahan.',
        en: 'How a nun with sukun or a tanwin sounds depends on the next letter. Before the six throat letters (hamza, ha, ‘ayn, ḥa, ghayn, kha) the “n” is clear, and is not held.',
      },
      drills: 'مِنْ أَيْنَ، مِنْ هُنَا، مِنْ عَرَفَةَ، عَنْ حَالِكَ، مِنْ غُرْفَتِي، مِنْ خَلْفِي، بَلَدٌ آمِنٌ، جَبَلٌ عَالٍ، تَمْرٌ حُلْوٌ، ثَوْبٌ خَفِيفٌ',
    },
    {
      title: { id: 'Idgam pada nun dan mim', en: 'Idgham into nun and mim' },
      explanation: {
        id: 'Jika kata berikutnya diawali nun atau mim, bunyi “n” melebur ke huruf itu dan didengungkan dua ketukan.',
        en: 'When the next word begins with nun or mim, the “n” melts into that letter and is hummed for two beats.',
      },
      rules: ['idghamNunMim'],
      drills: 'مِنْ مَكَّةَ، مِنْ مَسْجِدٍ، مِنْ نَوْمٍ، لَنْ نَتْعَبَ، عِلْمٌ نَافِعٌ، حَجٌّ مَبْرُورٌ، سَعْيٌ مَشْكُورٌ، عُمْرَةٌ مَقْبُولَةٌ، ثَوْبًا نَظِيفًا، يَوْمٍ مُبَارَكٍ',
    },
    {
      title: { id: 'Idgam pada ya dan wau', en: 'Idgham into ya and waw' },
      explanation: {
        id: 'Di depan kata yang diawali ya atau wau, “n” juga melebur dengan dengung. Namun di dalam satu kata, seperti “dunyā”, ia tetap dibaca jelas.',
        en: 'Before a word that begins with ya or waw, the “n” also melts with a hum. Inside one word, such as “dunyā”, it stays clear.',
      },
      rules: ['idghamYaWaw'],
      drills: 'مَنْ يَطُوفُ، أَنْ يَزُورَ، لَنْ يَتْعَبَ، مِنْ وَطَنِي، مَنْ وَصَلَ، رَجُلٌ يُصَلِّي، رِزْقًا وَاسِعًا، تَمْرٌ وَلَبَنٌ، دُنْيَا، بُنْيَانٌ',
    },
    {
      title: { id: 'Idgam tanpa dengung', en: 'Idgham with no hum' },
      explanation: {
        id: 'Di depan lam atau ra, bunyi “n” hilang sama sekali. Langsung masuk ke huruf itu tanpa dengung.',
        en: 'Before lam or ra the “n” vanishes altogether. Go straight into that letter, with no hum.',
      },
      rules: ['idghamLamRa'],
      drills: 'مِنْ لَبَنٍ، مَنْ لَبَّى، مِنْ رَمَضَانَ، مَنْ رَكِبَ، عَنْ رِحْلَتِي، شُكْرًا لَكَ، هَدِيَّةٌ لِأُمِّي، طَعَامٌ لَذِيذٌ، ثَوْبٌ رَخِيصٌ، قَلْبٍ رَقِيقٍ',
    },
    {
      title: { id: 'Iqlab', en: 'Iqlab' },
      explanation: {
        id: 'Di depan ba, bunyi “n” berubah menjadi “m” yang didengungkan. Mushaf menandainya dengan mim kecil.',
        en: 'Before ba the “n” turns into a hummed “m”. The mushaf marks it with a small mim.',
      },
      rules: ['iqlab'],
      drills: 'مِنْبَرٌ، جَنْبِي، عَنْبَرٌ، يَنْبُعُ، مِنْ بَيْتِي، مِنْ بَابٍ، عَنْ بَلَدِي، سَفَرٌ بَعِيدٌ، لَبَنًا بَارِدًا، خُطْوَةً بِخُطْوَةٍ',
    },
    {
      title: { id: 'Ikhfa dalam kata', en: 'Ikhfa inside a word' },
      explanation: {
        id: 'Di depan lima belas huruf lainnya, “n” dibaca samar: dengungkan dua ketukan sambil menyiapkan mulut untuk huruf berikutnya. Di sini ditulis ñ.',
        en: 'Before the other fifteen letters the “n” is hidden: hum for two beats while your mouth gets ready for the next letter. Our readings write it ñ.',
      },
      rules: ['ikhfa'],
      drills: 'أَنْتَ، عِنْدِي، مَنْزِلٌ، فُنْدُقٌ، إِنْسَانٌ، يَنْصَحُ، يَنْظُرُ، يَنْفَعُ، يَنْقُلُ، مِنْشَفَةٌ',
    },
    {
      title: { id: 'Ikhfa di antara dua kata', en: 'Ikhfa between words' },
      explanation: {
        id: 'Hukum yang sama berlaku di antara dua kata, juga pada tanwin. Dengungnya ikut tebal di depan shad, dhad, tha, zha, dan qaf.',
        en: 'The same holds between two words, and for tanwin. The hum is heavy before ṣad, ḍad, ṭa, ẓa and qaf.',
      },
      drills: 'مِنْ جُدَّةَ، مَنْ طَافَ، مِنْ ثَوْبِي، مَنْ ذَهَبَ، عَنْ ضَيْفِي، مَسْجِدٌ كَبِيرٌ، مَكَانٌ قَرِيبٌ، سَفَرًا سَعِيدًا، يَوْمٍ جَمِيلٍ، رَجُلٌ صَالِحٌ',
    },
    {
      title: { id: 'Mim sukun', en: 'Mim with sukun' },
      explanation: {
        id: 'Mim sukun didengungkan dua ketukan jika bertemu mim atau ba. Di depan huruf lain ia dibaca jelas, terutama di depan wau dan fa.',
        en: 'A mim with sukun is hummed for two beats before mim or ba. Before any other letter it is clear, above all before waw and fa.',
      },
      rules: ['hummedMim'],
      drills: 'كَمْ مَرَّةً، هُمْ مُسَافِرُونَ، لَكُمْ مَكَانٌ، أَنْتُمْ بِخَيْرٍ، هُمْ بِمَكَّةَ، كَمْ بَابًا، هُمْ فِي الْحَرَمِ، قُمْ وَاشْرَبْ، كَمْ يَوْمًا، لَمْ نَصِلْ',
    },
    {
      title: { id: 'Tulisan mushaf Madinah', en: 'The Madinah script' },
      explanation: {
        id: 'Al-Qur’an di aplikasi ini memakai tulisan Madinah.\n• Alif bertanda seperti shad kecil dilewati di tengah bacaan.\n• Alif, wau, dan ya kecil dibaca panjang.\n• Alif berbulatan kecil tidak dibaca.\n• Ya di akhir kata tidak bertitik, dan nun tanpa tanda dibaca lebur atau samar.',
        en: 'The Quran in this app is in the Madinah script.\n• An alif with a small loop is skipped in mid-phrase.\n• A small alif, waw or ya is a long vowel.\n• An alif with a small ring is silent.\n• A final ya has no dots, and a bare nun melts or is hidden.',
      },
      signs: marks.madinah,
      quotes: [
        [[112, 2], 'allāhuṣ-ṣamad'],
        [[114, 3], 'ilāhin-nās'],
        [[104, 3], 'yaḥsabu anna mālahūū akhladah'],
        [[100, 4], 'fa aṡarna bihī naq‘ā'],
        [[103, 3, 1, 5], 'illal-lażīna āmanū wa ‘amiluṣ-ṣāliḥāt'],
        [[113, 2], 'miñ šarri mā khalaq'],
        [[96, 4], 'allażī ‘allama bil-qalam'],
        [[108, 1], 'innāā a‘ṭainākal-kauṡar'],
      ],
    },
    {
      title: { id: 'Tanda waqaf', en: 'Pause signs' },
      explanation: {
        id: 'Huruf kecil di atas baris mengatur tempat berhenti.\n• Mim: harus berhenti.\n• Lam-alif: jangan berhenti.\n• Jim: boleh berhenti atau terus.\n• Qaf-lam: lebih baik berhenti.\n• Shad-lam: lebih baik terus.\n• Sepasang titik tiga: berhenti di salah satunya saja.',
        en: 'Small letters above the line say where to pause.\n• Mim: you must stop.\n• Lam-alif: do not stop.\n• Jim: either.\n• Qaf-lam: better to stop.\n• Ṣad-lam: better to go on.\n• A pair of triple dots: stop at one of them, not both.',
      },
      signs: marks.pauses,
      quotes: [
        [[36, 76, 1, 4], 'falā yaḥzuñka qauluhum'],
        [[6, 36, 2, 6], 'innamā yastajībul-lażīna yasma‘ūn'],
        [[16, 32, 4, 8], 'ṭayyibīna yaqūlūna salāmun ‘alaikum'],
        [[110, 3, 1, 5], 'fasabbiḥ biḥamdi rabbika wastaghfirh'],
        [[3, 189, 1, 5], 'wa lillāhi mulkus-samāwāti wal-arḍ'],
        [[2, 5], 'ulāā’ika ‘alā hudam mir rabbihim wa ulāā’ika humul-mufliḥūn'],
        [[2, 2, 3], 'lā raiba fīh, hudal lil-muttaqīn'],
        [[2, 255, 1, 8], 'allāhu lāā ilāha illā huwal-ḥayyul-qayyūm'],
      ],
    },
    {
      title: { id: 'Huruf pembuka surah', en: 'The letters that open surahs' },
      explanation: {
        id: 'Dua puluh sembilan surah dibuka dengan huruf yang dibaca menurut namanya. Huruf bertanda gelombang ditahan enam ketukan, alif dibaca pendek, dan sisanya dua ketukan.',
        en: 'Twenty-nine surahs open with letters that are read by their names. Hold one with a wave for six beats. Alif is short, and the rest last two.',
      },
      quotes: [
        [[2, 1], 'alif lāām mīīm'],
        [[10, 1, 1, 1], 'alif lāām rā'],
        [[7, 1], 'alif lāām mīīm ṣāād'],
        [[19, 1], 'kāāf hā yā ‘aiiñ ṣāād'],
        [[20, 1], 'ṭā hā'],
        [[26, 1], 'ṭā sīīm mīīm'],
        [[36, 1], 'yā sīīn'],
        [[40, 1], 'ḥā mīīm'],
        [[50, 1, 1, 1], 'qāāf'],
        [[68, 1, 1, 1], 'nūūn'],
      ],
    },
    {
      title: { id: 'Membaca Al-Fatihah', en: 'Reading al-Fatihah' },
      explanation: {
        id: 'Semua yang telah Anda pelajari bertemu di sini. Baca ayat demi ayat dan berhenti di setiap akhirnya. Karena surah ini rukun salat, perdengarkan bacaan Anda kepada seorang guru.',
        en: 'Everything that you have learned meets here. Read one ayah at a time, and stop at the end of each. Every prayer rests on this surah, so recite it to a teacher too.',
      },
      quotes: [
        [[1, 1], 'bismillāhir-raḥmānir-raḥīm'],
        [[1, 2], 'al-ḥamdu lillāhi rabbil-‘ālamīn'],
        [[1, 3], 'ar-raḥmānir-raḥīm'],
        [[1, 4], 'māliki yaumid-dīn'],
        [[1, 5], 'iyyāka na‘budu wa iyyāka nasta‘īn'],
        [[1, 6], 'ihdinaṣ-ṣirāṭal-mustaqīm'],
        [[1, 7], 'ṣirāṭal-lażīna an‘amta ‘alaihim ghairil-maghḍūbi ‘alaihim wa laḍ-ḍāāllīn'],
      ],
    },
  ],
};
