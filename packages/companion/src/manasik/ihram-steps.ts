import type { Step } from './step';

export const ihramSteps: Step[] = [
  {
    id: 'prepare',
    part: 'ihram',
    title: { id: 'Persiapan', en: 'Getting ready' },
    summary: { id: 'Mandi dan memakai pakaian ihram', en: 'Bathe and dress for ihram' },
    actions: [
      {
        id: 'Potong kuku, rapikan kumis, dan bersihkan bulu ketiak serta kemaluan.',
        en: 'Cut your nails, trim the moustache, and remove underarm and pubic hair.',
      },
      {
        id: 'Mandilah dengan niat mandi sunah ihram, lalu berwudu.',
        en: 'Take a full bath with the intention of preparing for ihram, then make wudu.',
      },
      {
        id: 'Pakailah wewangian di badan, bukan di kain ihram. Ini hanya boleh sebelum berniat.',
        en: 'Put perfume on your body, and not on the cloths. You may do this only before the intention.',
      },
      {
        id: 'Laki-laki memakai dua helai kain: satu disarungkan dari atas pusar sampai bawah lutut, satu lagi menutup kedua bahu. Tanpa pakaian dalam, dengan sandal yang menampakkan tumit dan jari kaki.',
        en: 'Men wear two cloths: one wrapped from above the navel to below the knees, the other over both shoulders. Wear no underwear, and sandals that leave the heel and toes bare.',
      },
      {
        id: 'Memakai kain ihram belum berarti berihram. Ihram baru dimulai dengan niat di miqat.',
        en: 'Wearing the cloths is not yet ihram. It begins with the intention at the miqat.',
      },
    ],
    duas: ['travel'],
    women: {
      id: 'Pakailah busana longgar, warna apa saja, yang menutup seluruh tubuh kecuali wajah dan kedua telapak tangan. Yang sedang haid tetap disunahkan mandi.',
      en: 'Wear loose clothes of any colour that cover all but the face and hands. The bath is recommended during a period too.',
    },
    elderly: {
      id: 'Berlatihlah memakai kain ihram di rumah dan kencangkan dengan sabuk. Simpan obat, air minum, dan kartu hotel di tas kecil yang selalu dibawa.',
      en: 'Practise wearing the cloths at home, and hold them with a belt. Keep your medicine, water and the hotel’s card in a small bag that stays with you.',
    },
  },
  {
    id: 'miqat',
    part: 'ihram',
    isPillar: true,
    inIhram: true,
    title: { id: 'Niat di miqat', en: 'The intention at the miqat' },
    summary: { id: 'Ihram dimulai di sini', en: 'Ihram begins here' },
    actions: [
      {
        id: 'Dari Madinah, miqatnya di Bir Ali (Zulhulaifah). Jika sudah berada di Makkah, keluarlah dahulu ke Tan’im, Ji’ranah, atau Hudaibiyah.',
        en: 'From Madinah, the miqat is Bir Ali (Dhul Hulayfah). If you are already staying in Makkah, go out to Tan’im, Ji’ranah or Hudaibiyah.',
      },
      {
        id: 'Jika terbang ke Jeddah lalu langsung ke Makkah, pakailah kain ihram sebelum naik pesawat dan berniatlah sebelum melintasi Yalamlam atau Qarnul Manazil. Sebagian ulama membolehkan berniat di Bandara Jeddah: tanyakan kepada pembimbing.',
        en: 'If you fly to Jeddah and go straight to Makkah, dress before boarding and make the intention before the plane passes Yalamlam or Qarn al-Manazil. Some scholars allow it at Jeddah airport: ask your guide.',
      },
      { id: 'Salat sunah ihram dua rakaat jika memungkinkan.', en: 'Pray two rak’ahs for ihram if you can.' },
      {
        id: 'Menghadaplah ke kiblat, niatkan umrah di dalam hati, dan ucapkan. Sejak saat ini larangan ihram berlaku.',
        en: 'Face the qibla, intend umrah in your heart, and say it. From this moment the prohibitions of ihram hold.',
      },
      {
        id: 'Berihram dari miqat hukumnya wajib. Jika terlewat, kembalilah ke miqat sebelum mulai tawaf; jika tidak, umrah tetap sah tetapi wajib membayar dam.',
        en: 'Entering ihram at the miqat is an obligation. If you have passed it, go back before starting tawaf. Otherwise the umrah is valid, but a sacrifice (dam) is due.',
      },
    ],
    duas: ['intention', 'spokenIntention', 'condition'],
    women: {
      id: 'Yang sedang haid atau nifas tetap berniat di miqat, tanpa salat sunah. Tetaplah dalam ihram, dan tunda tawaf sampai suci dan mandi.',
      en: 'During a period or after childbirth, still make the intention at the miqat, without the prayer. Stay in ihram, and leave tawaf until the bleeding has ended and you have bathed.',
    },
    elderly: {
      id: 'Jika khawatir sakit menghalangi Anda menyelesaikan umrah, sertakan niat bersyarat di bawah ini. Bila benar terhalang, Anda boleh bertahalul tanpa dam.',
      en: 'If you fear that illness may keep you from finishing, add the condition below to your intention. Should that happen, you may then leave ihram with no dam.',
    },
  },
  {
    id: 'talbiyah',
    part: 'ihram',
    inIhram: true,
    title: { id: 'Menuju Makkah', en: 'On the way to Makkah' },
    summary: { id: 'Bertalbiah dan menjaga larangan ihram', en: 'Say the talbiyah and keep the prohibitions' },
    actions: [
      {
        id: 'Perbanyak talbiah sejak berniat sampai akan memulai tawaf. Laki-laki mengeraskan suaranya.',
        en: 'Repeat the talbiyah often, from the intention until you begin tawaf. Men say it aloud.',
      },
      {
        id: 'Selingi dengan selawat dan doa. Jauhi pertengkaran dan ucapan kotor.',
        en: 'Between times, send blessings on the Prophet and make dua. Keep clear of quarrels and foul talk.',
      },
      {
        id: 'Setiba di hotel, Anda boleh makan, beristirahat, mandi dengan sabun tanpa pewangi, dan mengganti kain ihram.',
        en: 'At the hotel you may eat, rest, wash with unscented soap and change into fresh cloths.',
      },
    ],
    duas: ['talbiyah'],
    women: {
      id: 'Bertalbiahlah dengan suara pelan, cukup terdengar oleh diri sendiri.',
      en: 'Say the talbiyah softly, just loudly enough to hear yourself.',
    },
    elderly: {
      id: 'Tidak perlu terburu-buru tawaf: tidur dan minumlah dahulu. Payung, kacamata, alat bantu dengar, sabuk, dan obat tanpa pewangi boleh dipakai.',
      en: 'There is no need to hurry to tawaf: sleep and drink first. An umbrella, glasses, a hearing aid, a belt and unscented medicine are all allowed.',
    },
  },
];
