import { type LevelText, marks } from './lesson';

export const level4: LevelText = {
  title: { id: 'Tanwin dan sukun', en: 'Tanwin and sukun' },
  lessons: [
    {
      title: { id: 'Tanwin “an”', en: 'Tanwin “an”' },
      explanation: {
        id: 'Harakat ganda disebut tanwin dan menambahkan bunyi “n”. Dua fathah dibaca “an”. Alif sesudahnya tidak membuatnya panjang.',
        en: 'A doubled vowel mark is tanwin, and adds an “n”. Two fathahs are read “an”. The alif after them does not make it long.',
      },
      signs: marks.fathatan,
      drills: 'بًا، مًا، دًا، قَلَمًا، لَبَنًا، بَابًا، كِتَابًا، سَفَرًا، قَرِيبًا، طَوَافًا',
    },
    {
      title: { id: 'Tanwin “in”', en: 'Tanwin “in”' },
      explanation: {
        id: 'Dua kasrah di bawah huruf dibaca “in”, pendek.',
        en: 'Two kasrahs under a letter are read “in”. Keep it short.',
      },
      signs: marks.kasratan,
      drills: 'بٍ، لٍ، رٍ، جَبَلٍ، بَلَدٍ، حَجَرٍ، طَرِيقٍ، مَكَانٍ، سُوقٍ، زَائِرٍ',
    },
    {
      title: { id: 'Tanwin “un”', en: 'Tanwin “un”' },
      explanation: {
        id: 'Dua damah di atas huruf dibaca “un”. Keduanya sering ditulis menyatu, seperti damah yang berekor.',
        en: 'Two dammahs above a letter are read “un”. They are often written as one, like a dammah with a tail.',
      },
      signs: marks.dammatan,
      drills: 'بٌ، نٌ، قٌ، رَجُلٌ، قَمَرٌ، نُورٌ، إِمَامٌ، جَمِيلٌ، مُسَافِرٌ، طَعَامٌ',
    },
    {
      title: { id: 'Mengulang tanwin', en: 'All three tanwins' },
      explanation: {
        id: 'Tanwin hanya ada di akhir kata. Pada ta marbutah, “an” ditulis tanpa alif.',
        en: 'Tanwin comes only at the end of a word. On a ta marbutah, “an” is written without an alif.',
      },
      drills: 'شَجَرَةً، شَجَرَةٍ، شَجَرَةٌ، سَاعَةً، سَاعَةُ، حَقِيبَةٌ، حَقِيبَةِ، وَلَدًا، وَلَدٍ، وَلَدٌ',
    },
    {
      title: { id: 'Bunyi “ai”', en: 'The sound “ai”' },
      explanation: {
        id: 'Bulatan kecil di atas huruf disebut sukun: huruf itu tidak berharakat. Ya bersukun sesudah fathah dibaca “ai” dengan lembut, bukan “e”.',
        en: 'The small ring above a letter is sukun: that letter has no vowel. After a fathah, a ya with sukun glides into “ai”.',
      },
      signs: marks.sukun,
      rules: ['ai'],
      drills: 'أَيْنَ، كَيْفَ، بَيْتٌ، خَيْرٌ، ضَيْفٍ، لَيْلَةً، عَيْنِي، خَيْمَةٌ، زَيْتُونٌ، يَدَيْهِ',
    },
    {
      title: { id: 'Bunyi “au”', en: 'The sound “au”' },
      explanation: {
        id: 'Wau bersukun sesudah fathah dibaca “au” dengan lembut, bukan “o”. Bedakan dari ū yang panjang.',
        en: 'After a fathah, a waw with sukun glides into “au”, as in “now”. Do not confuse it with long ū.',
      },
      rules: ['au'],
      drills: 'أَوْ، لَوْ، يَوْمٌ، ثَوْبٌ، صَوْتٍ، فَوْقَ، حَوْلَ، رَوْضَةٌ، نَوْمًا، نُورًا',
    },
    {
      title: { id: 'Lam, mim, nun, dan ra bersukun', en: 'Lam, mim, nun and ra with sukun' },
      explanation: {
        id: 'Huruf bersukun menutup suku kata sebelumnya, seperti “l” pada “bekal”. Ucapkan dengan jelas tanpa menambah bunyi “e”.',
        en: 'A letter with sukun closes the syllable before it, like the “l” in “pal”. Say it clearly, and add no vowel after it.',
      },
      rules: ['closedSyllable'],
      drills: 'هَلْ، كَمْ، مِنْ، نَعَمْ، قَلْبٌ، تَمْرٌ، عُمْرَةٌ، زَمْزَمُ، مَرْوَةُ، مِنْهَا',
    },
    {
      title: { id: 'Sukun yang berdesis dan berembus', en: 'Sukun with a hiss or a breath' },
      explanation: {
        id: 'Pada sin, syin, shad, fa, tsa, ḥa, kha, dan ha yang bersukun, biarkan napas tetap mengalir sejenak.',
        en: 'When sin, shin, ṣad, fa, tha, ḥa, kha or ha has a sukun, let the breath flow on for a moment.',
      },
      drills: 'مَسْجِدٌ، يَشْرَبُ، مُصْحَفٌ، مِفْتَاحٌ، عُثْمَانُ، إِحْرَامٌ، يَخْرُجُ، شَهْرٌ، عَصْرٌ، نَفْسِي',
    },
    {
      title: { id: 'Hamzah, ‘ain, dan kaf bersukun', en: 'Hamza, ‘ayn and kaf with sukun' },
      explanation: {
        id: 'Ketiganya mudah tertukar. Hamzah memutus suara, ‘ain menekannya di tenggorokan, dan kaf diakhiri embusan tipis.',
        en: 'These three are easily confused. Hamza cuts the voice off, ‘ayn squeezes it in the throat, and kaf ends with a light puff.',
      },
      drills: 'يَأْكُلُ، يَعْمَلُ، يَكْتُبُ، رَأْسٌ، كَعْبَةٌ، أَكْبَرُ، بِئْرٌ، سَعْيٌ، مُؤْمِنٌ، شُكْرًا',
    },
    {
      title: { id: 'Qalqalah', en: 'Qalqalah' },
      explanation: {
        id: 'Lima huruf memantul ketika bersukun: ba, jim, dal, tha, dan qaf. Lepaskan dengan pantulan ringan, tanpa menjadikannya harakat.',
        en: 'Five letters bounce when they have a sukun: ba, jim, dal, ṭa and qaf. Release each with a light echo that stops short of a vowel.',
      },
      rules: ['qalqalah'],
      drills: 'صَبْرٌ، قِبْلَةٌ، فَجْرٌ، يَجْلِسُ، بَدْرٌ، يَدْعُو، مَطْعَمٌ، عِطْرٌ، يَقْرَأُ، وَقْتٌ',
    },
  ],
};
