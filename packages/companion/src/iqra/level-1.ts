import { type LevelText, marks } from './lesson';

export const level1: LevelText = {
  title: { id: 'Huruf hijaiah dengan fathah', en: 'The letters, with fathah' },
  lessons: [
    {
      title: { id: 'Alif dan ba', en: 'Alif and ba' },
      explanation: {
        id: 'Tulisan Arab dibaca dari kanan ke kiri. Garis kecil di atas huruf disebut fathah dan berbunyi “a”. Alif berdiri tegak; ba seperti perahu dengan satu titik di bawah. Baca pendek: a, ba.',
        en: 'Arabic is read from right to left. The short stroke above a letter is fathah, and sounds “a”. Alif stands upright; ba is a boat with one dot under it. Keep them short: a, ba.',
      },
      signs: 'أب' + marks.fathah,
      drills: 'أَ، بَ، أَ بَ، بَ أَ، بَ بَ، أَ أَ، أَ بَ أَ، بَ أَ بَ، بَ بَ أَ، أَ أَ بَ',
    },
    {
      title: { id: 'Ta dan tsa', en: 'Ta and tha' },
      explanation: {
        id: 'Bentuknya sama dengan ba, tetapi titiknya di atas. Dua titik dibaca ta. Tiga titik dibaca tsa, dengan ujung lidah menyentuh ujung gigi atas.',
        en: 'The same boat as ba, with the dots on top. Two dots make ta. Three make tha, as in “think”, with the tip of the tongue on the upper teeth.',
      },
      signs: 'تث',
      drills: 'تَ، ثَ، تَ ثَ، بَ تَ، ثَ أَ، ثَ بَ، تَ أَ بَ، ثَ بَ تَ، أَ ثَ تَ، بَ ثَ أَ، تَ تَ ثَ، ثَ تَ بَ',
    },
    {
      title: { id: 'Jim, ḥa, dan kha', en: 'Jim, ḥa and kha' },
      explanation: {
        id: 'Titik di perut: ja. Tanpa titik: ḥa, embusan bersih dari tengah tenggorokan. Titik di atas: kha, berbunyi serak.',
        en: 'A dot inside: ja. No dot: ḥa, a clean breath from the middle of the throat. A dot above: kha, which rasps as in “loch”.',
      },
      signs: 'جحخ',
      drills: 'جَ، حَ، خَ، جَ حَ، خَ جَ، حَ خَ، بَ حَ ثَ، حَ جَ بَ، خَ بَ تَ، أَ خَ جَ، ثَ جَ حَ، تَ حَ خَ',
    },
    {
      title: { id: 'Dal dan dzal', en: 'Dal and dhal' },
      explanation: {
        id: 'Tanpa titik dibaca da. Dengan satu titik dibaca dza: lembut, dengan ujung lidah menyentuh ujung gigi atas.',
        en: 'With no dot it is da. With one it is dha, soft as in “this”, with the tip of the tongue on the upper teeth.',
      },
      signs: 'دذ',
      drills: 'دَ، ذَ، دَ ذَ، ذَ بَ، جَ دَ، خَ ذَ، أَ خَ ذَ، حَ دَ ثَ، جَ ذَ بَ، بَ دَ أَ، ذَ بَ حَ، دَ تَ ذَ',
    },
    {
      title: { id: 'Ra dan zai', en: 'Ra and zay' },
      explanation: {
        id: 'Keduanya melengkung ke bawah garis. Tanpa titik dibaca ra, tebal mendekati “ro”. Dengan titik dibaca za.',
        en: 'Both curve below the line. With no dot it is ra, rolled and full. With a dot it is za.',
      },
      signs: 'رز',
      drills: 'رَ، زَ، زَ رَ، دَ رَ، ذَ زَ، رَ حَ، خَ رَ جَ، بَ رَ زَ، خَ بَ زَ، حَ رَ ثَ، زَ جَ رَ، ذَ رَ أَ',
    },
    {
      title: { id: 'Sin dan syin', en: 'Sin and shin' },
      explanation: {
        id: 'Keduanya bergigi tiga. Tanpa titik dibaca sa, berdesis tipis. Dengan tiga titik dibaca sya, seperti pada “syarat”.',
        en: 'Both have three teeth. With no dots it is sa, a thin hiss. With three dots it is sha, as in “shall”.',
      },
      signs: 'سش',
      drills: 'سَ، شَ، شَ سَ، سَ ثَ، زَ شَ، رَ سَ، سَ جَ دَ، شَ رَ حَ، دَ رَ سَ، حَ شَ رَ، سَ تَ رَ، شَ ذَ بَ',
    },
    {
      title: { id: 'Shad dan dhad', en: 'Ṣad and ḍad' },
      explanation: {
        id: 'Keduanya dibaca tebal, mendekati bunyi “o”. Shad adalah sin yang tebal. Dhad bertitik satu: sisi lidah menekan geraham atas.',
        en: 'Both are heavy, said with a full mouth. Ṣad is a heavy sin. Ḍad has a dot: press the side of the tongue against the upper back teeth.',
      },
      signs: 'صض',
      drills: 'صَ، ضَ، صَ ضَ، سَ صَ، ضَ دَ، شَ صَ، صَ بَ رَ، حَ ضَ رَ، حَ صَ دَ، ضَ رَ بَ، صَ دَ رَ، خَ ضَ بَ',
    },
    {
      title: { id: 'Tha dan zha', en: 'Ṭa and ẓa' },
      explanation: {
        id: 'Keduanya bertiang dan dibaca tebal. Tha adalah ta yang tebal. Zha, yang bertitik, adalah dza yang tebal.',
        en: 'Both have a mast, and both are heavy. Ṭa is a heavy ta. Ẓa, with the dot, is a heavy dha.',
      },
      signs: 'طظ',
      drills: 'طَ، ظَ، ظَ طَ، تَ طَ، ذَ ظَ، ضَ ظَ، طَ بَ خَ، حَ ظَ رَ، بَ سَ طَ، خَ طَ بَ، ظَ صَ زَ، شَ رَ طَ',
    },
    {
      title: { id: '‘Ain dan ghain', en: '‘Ayn and ghayn' },
      explanation: {
        id: '‘Ain keluar dari tengah tenggorokan, lebih ditekan daripada “a”. Ghain, yang bertitik, berbunyi seperti orang berkumur.',
        en: '‘Ayn comes from the middle of the throat, tighter than “a”. Ghayn, with the dot, sounds like a soft gargle.',
      },
      signs: 'عغ',
      drills: 'عَ، غَ، غَ عَ، أَ عَ، خَ غَ، عَ حَ، عَ بَ دَ، غَ رَ بَ، زَ رَ عَ، صَ بَ غَ، عَ طَ سَ، ضَ غَ طَ',
    },
    {
      title: { id: 'Fa, qaf, dan kaf', en: 'Fa, qaf and kaf' },
      explanation: {
        id: 'Fa bertitik satu. Qaf bertitik dua dan dibaca tebal dari pangkal lidah. Kaf dibaca tipis, seperti “ka” biasa.',
        en: 'Fa has one dot. Qaf has two, and is said heavily from the very back of the tongue. Kaf is an ordinary light “ka”.',
      },
      signs: 'فقك',
      drills: 'فَ، قَ، كَ، قَ فَ، كَ قَ، غَ قَ، فَ تَ حَ، قَ رَ أَ، كَ تَ بَ، شَ كَ رَ، صَ دَ قَ، ظَ فَ رَ',
    },
    {
      title: { id: 'Lam, mim, dan nun', en: 'Lam, mim and nun' },
      explanation: {
        id: 'Lam seperti kail: la. Mim berkepala bulat dan berekor: ma. Nun seperti mangkuk dengan satu titik di atas: na.',
        en: 'Lam is a fish hook: la. Mim has a round head and a tail: ma. Nun is a bowl with one dot above it: na.',
      },
      signs: 'لمن',
      drills: 'لَ، مَ، نَ، نَ بَ، كَ لَ، مَ نَ، نَ زَ لَ، حَ مَ لَ، سَ كَ نَ، نَ ظَ مَ، غَ سَ لَ، مَ نَ عَ',
    },
    {
      title: { id: 'Wau, ha, hamzah, dan ya', en: 'Waw, ha, hamza and ya' },
      explanation: {
        id: 'Wa diucapkan dengan bibir membulat. Ha keluar dari pangkal tenggorokan. Hamzah berbunyi “a”, sendiri maupun di atas alif. Ya bertitik dua di bawah.',
        en: 'Round the lips for wa. Ha comes from the bottom of the throat. Hamza sounds “a”, alone or on top of an alif. Ya has two dots below.',
      },
      signs: 'وهءي',
      drills: 'وَ، هَ، ءَ، يَ، هَ وَ، يَ ءَ، وَ هَ بَ، يَ سَ رَ، هَ جَ رَ، وَ قَ فَ، ذَ هَ بَ، يَ مَ نَ',
    },
    {
      title: { id: 'Huruf yang mirip bentuknya', en: 'Letters that look alike' },
      explanation: {
        id: 'Banyak huruf hanya berbeda titik. Sebelum membaca, lihat dulu: berapa titiknya, dan letaknya di atas atau di bawah?',
        en: 'Many letters differ only in their dots. Look before you read: how many are there, and are they above or below?',
      },
      drills: 'بَ نَ تَ، ثَ يَ تَ، خَ حَ جَ، ذَ دَ زَ، زَ رَ وَ، شَ سَ صَ، ضَ صَ ظَ، طَ ظَ ضَ، غَ عَ خَ، فَ قَ وَ، لَ كَ أَ، نَ يَ بَ',
    },
    {
      title: { id: 'Huruf yang mirip bunyinya', en: 'Letters that sound alike' },
      explanation: {
        id: 'Tertukar satu bunyi bisa mengubah arti. Baca setiap kelompok perlahan dan rasakan tempat keluarnya huruf. Jika bisa, mintalah seorang guru menyimak.',
        en: 'One wrong sound can change a meaning. Read each group slowly, and feel where each letter is made. If you can, ask a teacher to listen.',
      },
      drills: 'عَ أَ، هَ حَ، حَ خَ غَ، ثَ سَ شَ، صَ سَ، جَ زَ ذَ، ظَ ذَ، دَ ضَ، طَ تَ، قَ كَ، خَ قَ، ظَ ضَ زَ',
    },
  ],
};
