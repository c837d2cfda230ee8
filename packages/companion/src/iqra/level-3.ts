import { type LevelText, marks } from './lesson';

export const level3: LevelText = {
  title: { id: 'Kasrah dan damah', en: 'Kasrah and dammah' },
  lessons: [
    {
      title: { id: 'Kasrah', en: 'Kasrah' },
      explanation: {
        id: 'Garis kecil di bawah huruf disebut kasrah dan berbunyi “i”. Pada alif, hamzahnya ikut pindah ke bawah.',
        en: 'The short stroke under a letter is kasrah, and sounds “i” as in “sit”. On an alif, the hamza moves underneath too.',
      },
      signs: 'إ' + marks.kasrah,
      drills: 'أَ إِ، بَ بِ، تِ ثِ، جِ حِ خِ، دِ ذِ، رِ زِ، سِ شِ، صِ ضِ، طِ ظِ، عِ غِ، فِ قِ كِ، لِ مِ نِ',
    },
    {
      title: { id: 'Kasrah dalam kata', en: 'Kasrah in words' },
      explanation: {
        id: 'Lihat letak garis pada setiap huruf: di atas dibaca “a”, di bawah dibaca “i”. Keduanya sama pendek.',
        en: 'See where each letter’s stroke lies: above is “a”, below is “i”. Both are equally short.',
      },
      drills: 'شَرِبَ، عَلِمَ، سَمِعَ، رَكِبَ، فَهِمَ، حَفِظَ، لَبِسَ، رَضِيَ، إِبِلِ، كِتَابِ',
    },
    {
      title: { id: 'I panjang', en: 'Long i' },
      explanation: {
        id: 'Ya tanpa tanda sesudah kasrah memanjangkan “i” menjadi dua ketukan: ī. Dalam mushaf cetakan Indonesia, ya ini diberi tanda sukun.',
        en: 'A bare ya after a kasrah stretches it to two beats: ī. Qurans printed in Indonesia put a sukun on this ya.',
      },
      rules: ['longI'],
      drills: 'فِي، لِي، أَبِي، أَخِي، دِينِي، قَرِيبِ، طَرِيقِي، حَبِيبِي، كِتَابِي، مِيقَاتِ',
    },
    {
      title: { id: 'Damah', en: 'Dammah' },
      explanation: {
        id: 'Tanda seperti wau kecil di atas huruf disebut damah dan berbunyi “u”. Majukan dan bulatkan bibir.',
        en: 'The mark like a tiny waw above a letter is dammah, and sounds “u” as in “put”. Round your lips.',
      },
      signs: marks.dammah,
      drills: 'أَ إِ أُ، بَ بِ بُ، تُ ثُ، جُ حُ خُ، دُ ذُ، رُ زُ، سُ شُ، صُ ضُ، طُ ظُ، عُ غُ، فُ قُ كُ، وُ هُ يُ',
    },
    {
      title: { id: 'Tiga harakat bersama', en: 'All three vowels' },
      explanation: {
        id: 'Fathah, kasrah, dan damah disebut harakat. Baca dengan irama yang rata, satu ketukan untuk setiap huruf.',
        en: 'Fathah, kasrah and dammah are the three vowel marks. Read at an even pace, one beat to a letter.',
      },
      drills: 'كُتِبَ، فُتِحَ، كَبُرَ، حَسُنَ، رُزِقَ، يَقِفُ، يَصِلُ، ذُكِرَ، عُمَرُ، كُتُبُكَ',
    },
    {
      title: { id: 'U panjang', en: 'Long u' },
      explanation: {
        id: 'Wau tanpa tanda sesudah damah memanjangkan “u” menjadi dua ketukan: ū.',
        en: 'A bare waw after a dammah stretches it to two beats: ū.',
      },
      rules: ['longU'],
      drills: 'ذُو، أَبُو، نُورُ، سُوقُ، يَطُوفُ، يَزُورُ، نَصُومُ، سُجُودُ، رُكُوعِي، ضُيُوفُ',
    },
    {
      title: { id: 'Alif yang tidak dibaca', en: 'The silent alif' },
      explanation: {
        id: 'Sesudah wau di akhir kata sering ada alif. Alif itu hanya tulisan: bacaannya tetap ū, dua ketukan.',
        en: 'A waw at the end of a word often has an alif after it. That alif is only spelling: the sound is still ū, for two beats.',
      },
      rules: ['silentAlif'],
      drills: 'طَافُوا، زَارُوا، صَامُوا، جَلَسُوا، وَصَلُوا، شَرِبُوا، رَكِبُوا، سَافَرُوا، قُومُوا، سِيرُوا',
    },
    {
      title: { id: 'Ta marbutah', en: 'Ta marbutah' },
      explanation: {
        id: 'Bentuknya seperti ha dengan dua titik, dan hanya ada di akhir kata. Selama bacaan tidak berhenti padanya, bunyinya sama dengan ta.',
        en: 'It looks like a ha with two dots, and comes only at the end of a word. Unless you stop on it, it sounds just like ta.',
      },
      signs: 'ة',
      drills: 'صَلَاةُ، زَكَاةِ، سُورَةُ، بَرَكَةُ، مَدِينَةِ، زِيَارَةَ، عَرَفَةَ، جُمُعَةِ، صَدَقَةُ، عِبَادَةُ',
    },
    {
      title: { id: 'Hamzah dan dudukannya', en: 'Hamza and its seats' },
      explanation: {
        id: 'Hamzah bisa duduk di atas alif, wau, atau ya tanpa titik. Dudukannya tidak dibaca: cukup baca hamzah dengan harakatnya.',
        en: 'Hamza may sit on an alif, a waw or a dotless ya. The seat is silent: read only the hamza and its vowel.',
      },
      signs: 'ؤئ',
      drills: 'سَأَلَ، سُئِلَ، قُرِئَ، سُؤَالُ، فُؤَادِي، زَائِرُ، رَئِيسُ، رُؤُوسُ، عَائِشَةُ، قِرَاءَةُ',
    },
    {
      title: { id: 'Mengulang tiga mad', en: 'The three long vowels' },
      explanation: {
        id: 'Alif sesudah fathah, ya sesudah kasrah, wau sesudah damah: semuanya dua ketukan, tidak lebih dan tidak kurang.',
        en: 'Alif after fathah, ya after kasrah, waw after dammah: each lasts two beats, no more and no less.',
      },
      drills: 'يُسَافِرُونَ، مُهَاجِرِينَ، يُنَادِي، نُودِيَ، مَوَاقِيتُ، يَزُورُونَنَا، صَابِرُونَ، مَفَاتِيحُ، جِيرَانِي، سَاعِدُونِي',
    },
  ],
};
