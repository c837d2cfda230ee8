import { type LevelText, marks } from './lesson';

export const level2: LevelText = {
  title: { id: 'Huruf sambung dan a panjang', en: 'Joined letters and long a' },
  lessons: [
    {
      title: { id: 'Menyambung huruf bergigi satu', en: 'Joining the one-toothed letters' },
      explanation: {
        id: 'Dalam kata, huruf saling bersambung. Ba, ta, tsa, nun, dan ya menyusut menjadi satu gigi, jadi kenali dari titiknya. Bunyinya tetap sama.',
        en: 'In a word, letters join hands. Ba, ta, tha, nun and ya all shrink to one tooth, so know them by their dots. Their sounds do not change.',
      },
      rules: ['joining'],
      drills: 'بَتَ، تَبَ، نَبَ، يَنَ، ثَنَ، بَيَ، نَبَتَ، ثَبَتَ، بَيَنَ، يَتَنَ',
    },
    {
      title: { id: 'Jim, ḥa, dan kha bersambung', en: 'Jim, ḥa and kha, joined' },
      explanation: {
        id: 'Di awal dan di tengah kata, perut ketiga huruf ini hilang dan tinggal kepalanya. Di akhir kata, perutnya muncul lagi.',
        en: 'At the start or in the middle of a word these three lose their bellies and keep only their heads. At the end the belly comes back.',
      },
      drills: 'جَبَ، حَتَ، خَنَ، نَحَ، بَخَ، تَجَ، بَحَثَ، نَجَحَ، حَجَبَ، نَتَجَ',
    },
    {
      title: { id: 'Enam huruf yang tidak menyambung', en: 'Six letters that do not join on' },
      explanation: {
        id: 'Alif, dal, dzal, ra, zai, dan wau bisa disambung dari kanan, tetapi tidak menyambung ke kiri. Celah sesudahnya bukan akhir kata.',
        en: 'Alif, dal, dhal, ra, zay and waw join to the letter before them, but never to the one after. The gap that follows is not the end of the word.',
      },
      drills: 'بَدَأَ، أَخَذَ، خَرَجَ، وَجَدَ، نَذَرَ، بَرَزَ، وَزَنَ، حَدَثَ، ذَبَحَ، خَبَزَ',
    },
    {
      title: { id: 'Sin sampai zha bersambung', en: 'Sin to ẓa, joined' },
      explanation: {
        id: 'Sin, syin, shad, dan dhad melepas mangkuknya ketika menyambung ke kiri. Bentuk tha dan zha tidak berubah.',
        en: 'Sin, shin, ṣad and ḍad drop their bowls when another letter follows. Ṭa and ẓa keep their shape.',
      },
      drills: 'سَجَدَ، نَشَرَ، حَبَسَ، صَبَرَ، نَصَحَ، حَضَرَ، طَبَخَ، نَظَرَ، بَسَطَ، شَرَحَ',
    },
    {
      title: { id: '‘Ain, ghain, fa, dan qaf bersambung', en: '‘Ayn, ghayn, fa and qaf, joined' },
      explanation: {
        id: 'Di tengah kata, kepala ‘ain dan ghain menutup dan bersudut, sedangkan kepala fa dan qaf tetap bulat. Hati-hati membedakan ghain dari fa.',
        en: 'Inside a word the heads of ‘ayn and ghayn close into a wedge, while those of fa and qaf stay round. Take care to tell ghayn from fa.',
      },
      drills: 'عَبَدَ، بَعَثَ، نَفَعَ، غَفَرَ، ضَغَطَ، صَبَغَ، فَتَحَ، سَقَطَ، وَقَفَ، سَبَقَ',
    },
    {
      title: { id: 'Kaf, lam, mim, dan ha bersambung', en: 'Kaf, lam, mim and ha, joined' },
      explanation: {
        id: 'Kaf mendapat garis miring di atasnya, lam menjadi tiang yang menyambung, dan mim menjadi simpul kecil. Bentuk ha berbeda di awal, tengah, dan akhir kata.',
        en: 'Kaf gains a slanted roof, lam becomes a post that joins on, and mim a small knot. Ha looks different at the start, the middle and the end.',
      },
      drills: 'كَتَبَ، سَكَنَ، مَلَكَ، جَلَسَ، حَمَلَ، خَتَمَ، هَبَطَ، ظَهَرَ، نَبَهَ، لَمَسَ',
    },
    {
      title: { id: 'A panjang', en: 'Long a' },
      explanation: {
        id: 'Alif tanpa tanda sesudah fathah memanjangkan bunyinya menjadi dua ketukan. Inilah mad. Dalam bacaan Latin ditulis ā.',
        en: 'A bare alif after a fathah stretches it to two beats. This is called madd, and our readings write it ā.',
      },
      signs: 'ا',
      rules: ['longA'],
      drills: 'بَا، نَا، مَا، يَا، تَابَ، قَامَ، طَافَ، زَارَ، سَافَرَ، هَاجَرَ',
    },
    {
      title: { id: 'Lam-alif', en: 'Lam-alif' },
      explanation: {
        id: 'Lam yang diikuti alif ditulis bersilang menjadi satu bentuk, dan dibaca lā. Perhatikan di suku kata mana panjangnya jatuh.',
        en: 'Lam and a following alif cross into one shape, read lā. Notice which syllable is the long one.',
      },
      drills: 'لَا، لَامَ، تَلَا، عَلَا، لَازَمَ، لَاحَظَ، كَلَامَ، سَلَامَ، وَصَلَا، قَالَا',
    },
    {
      title: { id: 'Cara lain menulis a panjang', en: 'Other ways to write long a' },
      explanation: {
        id: 'Tiga bentuk ini juga dibaca dua ketukan: ya tanpa titik di akhir kata, alif kecil yang berdiri di atas huruf, dan alif bergelombang di awal kata.',
        en: 'Three more shapes last two beats: a dotless ya at the end of a word, a small alif standing on a letter, and an alif with a wave at the start of a word.',
      },
      signs: 'ىآ' + marks.smallAlif,
      drills: 'سَعَى، مَشَى، رَمَى، نَادَى، هٰذَا، هٰكَذَا، آمَنَ، آدَمَ، آوَى، مَتَى',
    },
    {
      title: { id: 'Panjang atau pendek?', en: 'Long or short?' },
      explanation: {
        id: 'Panjang-pendek membedakan arti. Ketukkan jari: satu ketukan untuk yang pendek, dua untuk yang panjang.',
        en: 'Length changes meaning. Tap a finger as you read: one beat for short, two for long.',
      },
      drills: 'كَتَبَ، كَاتَبَ، كَتَبَا، نَزَلَ، نَازَلَ، نَزَلَا، تَعَاوَنَ، تَعَاوَنَا، سَاعَدَ، سَاعَدَنَا',
    },
  ],
};
