import { type LevelText, marks } from './lesson';

export const level5: LevelText = {
  title: { id: 'Alif lam, tasydid, dan waqaf', en: 'Al-, shaddah and stopping' },
  lessons: [
    {
      title: { id: 'Alif lam qamariyah', en: 'Moon letters' },
      explanation: {
        id: 'Banyak kata diawali alif dan lam. Jika lamnya bersukun, bacalah dengan jelas: “al”. Huruf sesudahnya disebut huruf qamariyah.',
        en: 'Many words begin with alif and lam. When the lam has a sukun, say it clearly: “al”. The letter after it is called a moon letter.',
      },
      rules: ['moonLetter'],
      drills: 'الْبَيْتُ، الْكَعْبَةُ، الْمَسْجِدُ، الْحَجَرُ، الْعُمْرَةُ، الْجَبَلُ، الْيَوْمُ، الْفَجْرُ، الْقِبْلَةُ، الْإِحْرَامُ',
    },
    {
      title: { id: 'Alif yang dilewati', en: 'The alif that is skipped' },
      explanation: {
        id: 'Di tengah bacaan, alif tanpa tanda di depan huruf bersukun dilewati saja. Bunyi panjang tepat sebelumnya menjadi pendek.',
        en: 'In mid-phrase, skip a bare alif that stands before a letter with sukun. A long vowel just before it becomes short.',
      },
      rules: ['skippedAlif'],
      drills: 'وَالْقَلَمُ، بِالْخَيْرِ، فِي الْبَيْتِ، إِلَى الْمَدِينَةِ، بَابُ الْمَسْجِدِ، حَوْلَ الْكَعْبَةِ، عَلَى الْجَبَلِ، مِنَ الْمِيقَاتِ، وَاجْلِسْ، فَاشْرَبْ',
    },
    {
      title: { id: 'Tasydid', en: 'Shaddah' },
      explanation: {
        id: 'Tanda seperti huruf w kecil disebut tasydid. Hurufnya dibaca rangkap: sekali menutup suku kata sebelumnya, sekali lagi dengan harakatnya.',
        en: 'The mark like a small w is shaddah. It doubles its letter: once to close the syllable before, and once with its own vowel.',
      },
      signs: marks.shaddah,
      rules: ['shaddah'],
      drills: 'مَكَّةُ، حَجٌّ، رَبِّي، صَلَّى، جُدَّةُ، نِيَّةٌ، أَوَّلُ، يُكَبِّرُ، قَصَّرَ، مُعَلِّمٌ',
    },
    {
      title: { id: 'Gunnah', en: 'Ghunnah' },
      explanation: {
        id: 'Nun dan mim yang bertasydid selalu didengungkan lewat hidung. Tahan dengungnya sekitar dua ketukan.',
        en: 'A nun or a mim with shaddah is always hummed through the nose. Hold the hum for about two beats.',
      },
      rules: ['ghunnah'],
      drills: 'إِنَّ، ثُمَّ، أُمِّي، عَمِّي، جَنَّةٌ، سُنَّةٌ، مُحَمَّدٌ، رُمَّانٌ، أَتَمَّ، يَظُنُّ',
    },
    {
      title: { id: 'Alif lam syamsiyah', en: 'Sun letters' },
      explanation: {
        id: 'Jika lam tidak bertanda dan huruf sesudahnya bertasydid, lam tidak dibaca. Langsung masuk ke huruf itu, yang disebut huruf syamsiyah.',
        en: 'When the lam is bare and the next letter has a shaddah, the lam is silent. Go straight into that letter, which is called a sun letter.',
      },
      rules: ['sunLetter'],
      drills: 'الصَّفَا، الطَّوَافُ، السَّعْيُ، الرَّوْضَةُ، النَّبِيُّ، التَّلْبِيَةُ، الظُّهْرُ، فِي الطَّرِيقِ، بَابُ السَّلَامِ، بَعْدَ الزِّيَارَةِ',
    },
    {
      title: { id: 'Lafaz Allah', en: 'The name of Allah' },
      explanation: {
        id: 'Lam pada lafaz Allah dibaca tebal sesudah bunyi “a” atau “u”, dan tipis sesudah bunyi “i”. Panjangnya dua ketukan.',
        en: 'The lam in the name of Allah is heavy after an “a” or a “u”, and light after an “i”. Its vowel lasts two beats.',
      },
      rules: ['allah'],
      drills: 'اللّٰهُ، وَاللّٰهِ، بِاللّٰهِ، لِلّٰهِ، بَيْتُ اللّٰهِ، ضُيُوفُ اللّٰهِ، فِي أَمَانِ اللّٰهِ، بَارَكَ اللّٰهُ، حَفِظَكَ اللّٰهُ، بِعَوْنِ اللّٰهِ',
    },
    {
      title: { id: 'Waqaf', en: 'Stopping' },
      explanation: {
        id: 'Lingkaran menandai tempat berhenti, seperti di akhir ayat. Saat berhenti, huruf terakhir dibaca seolah bersukun. Huruf qalqalah tetap memantul.',
        en: 'A circle marks a stop, as at the end of an ayah. When you stop, read the last letter as if it had a sukun. A qalqalah letter still bounces.',
      },
      signs: marks.stop,
      rules: ['stop'],
      drills: 'الْحَرَمُ ۝، مُسَافِرٌ ۝، الزَّائِرِينَ ۝، يَطُوفُونَ ۝، بِخَيْرٍ ۝، الْبَيْتِ ۝، الْمَسْجِدُ ۝، قَرِيبٌ ۝، الطَّرِيقِ ۝، الْحَجُّ ۝',
    },
    {
      title: { id: 'Waqaf pada “an” dan ta marbutah', en: 'Stopping on “an” and ta marbutah' },
      explanation: {
        id: 'Ada dua pengecualian saat berhenti: tanwin “an” dibaca ā dua ketukan, dan ta marbutah dibaca “h”.',
        en: 'There are two exceptions when you stop: tanwin “an” becomes ā for two beats, and ta marbutah becomes “h”.',
      },
      rules: ['stopOnAn', 'stopOnTa'],
      drills: 'شُكْرًا ۝، مَبْرُورًا ۝، سَبْعًا ۝، نَافِعًا ۝، وَاسِعًا ۝، عُمْرَةً ۝، مَكَّةَ ۝، الْمَدِينَةِ ۝، الصَّلَاةُ ۝، مَقْبُولَةٌ ۝',
    },
    {
      title: { id: 'Mad wajib dan mad jaiz', en: 'Long madd before hamza' },
      explanation: {
        id: 'Tanda gelombang di atas huruf mad berarti dibaca lebih panjang. Jika sesudahnya ada hamzah, tahan empat sampai lima ketukan. Di sini ditulis āā.',
        en: 'A wave above a long vowel makes it longer still. Before a hamza, hold it for four or five beats. Our readings write it āā.',
      },
      rules: ['longMadd'],
      drills: 'مَآءٌ، جَآءَ، دُعَآءٌ، شِفَآءٌ، الْعِشَآءُ، قُبَآءُ، طَآئِرَةٌ، زَآئِرٌ، يَآ أَخِي، مَآ أَجْمَلَ',
    },
    {
      title: { id: 'Mad lazim', en: 'Long madd before shaddah' },
      explanation: {
        id: 'Jika sesudah tanda gelombang ada tasydid, tahan enam ketukan penuh, lalu tekan huruf yang bertasydid itu.',
        en: 'When a shaddah follows the wave, hold the vowel for six full beats, then press into the doubled letter.',
      },
      drills: 'حَآجٌّ، حَآرٌّ، شَآبٌّ، عَآمٌّ، خَآصَّةٌ، تَآمَّةٌ، مَآدَّةٌ، الْحَآجَّةُ، الْمَآرُّونَ، سَآرَّةٌ',
    },
  ],
};
