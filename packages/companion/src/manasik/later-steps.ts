import type { Step } from './step';

export const laterSteps: Step[] = [
  {
    id: 'farewell',
    part: 'afterwards',
    counts: 'tawaf',
    title: { id: 'Tawaf wada', en: 'The farewell tawaf' },
    summary: { id: 'Sebelum meninggalkan Makkah', en: 'Before you leave Makkah' },
    actions: [
      {
        id: 'Berkemaslah dahulu, agar tawaf menjadi kegiatan terakhir Anda di Makkah.',
        en: 'Pack first, so that tawaf is the last thing that you do in Makkah.',
      },
      {
        id: 'Niatkan tawaf wada, lalu bertawaflah tujuh putaran dalam keadaan berwudu dan berpakaian biasa. Tutup dengan salat dua rakaat, tanpa sa’i dan tanpa memotong rambut.',
        en: 'Intend the farewell tawaf, and make seven rounds with wudu, in ordinary clothes. End with two rak’ahs. There is no sa’i and no cutting of hair.',
      },
      {
        id: 'Ini bukan rukun umrah. Mazhab Syafi’i mewajibkannya bagi yang meninggalkan Makkah, sedangkan sebagian ulama menilainya sunah sesudah umrah.',
        en: 'It is not a pillar of umrah. The Shafi’i school requires it of anyone leaving Makkah, while some scholars only recommend it after umrah.',
      },
    ],
    duas: ['leavingMosque'],
    women: {
      id: 'Yang sedang haid atau nifas tidak perlu tawaf wada, dan tidak dikenai dam.',
      en: 'During a period or after childbirth you are excused from it, and owe no dam.',
    },
    elderly: {
      id: 'Sediakan waktu yang longgar sebelum bus berangkat, dan pakailah kursi roda bila perlu. Jika sakit, tanyakan keringanannya kepada pembimbing.',
      en: 'Leave plenty of time before the coach goes, and use a wheelchair if you need one. If you are ill, ask your guide about being excused.',
    },
  },
  {
    id: 'nabawi',
    part: 'afterwards',
    title: { id: 'Masjid Nabawi', en: 'The Prophet’s Mosque' },
    summary: { id: 'Salat dan menyampaikan salam di Madinah', en: 'Prayer and greetings in Madinah' },
    actions: [
      {
        id: 'Ziarah ke Madinah adalah sunah, boleh sebelum atau sesudah umrah, dan tanpa ihram.',
        en: 'Visiting Madinah is recommended. It may come before or after umrah, and needs no ihram.',
      },
      {
        id: 'Masuklah dengan kaki kanan, lalu salat tahiyatul masjid dua rakaat.',
        en: 'Step in with the right foot, and pray two rak’ahs to greet the mosque.',
      },
      {
        id: 'Di depan makam Rasulullah, ucapkan salam dengan suara pelan. Bergeserlah ke kanan untuk memberi salam kepada Abu Bakar, lalu Umar.',
        en: 'At the Prophet’s grave, greet him in a low voice. Move to the right to greet Abu Bakr, and then Umar.',
      },
      {
        id: 'Raudhah terletak di antara mimbar dan rumah beliau. Izin dan jadwal masuknya dipesan lewat aplikasi Nusuk, sendiri atau oleh travel Anda.',
        en: 'The Raudhah lies between his pulpit and his house. The permit, for a set time, comes from the Nusuk app: book it, or ask your agency.',
      },
    ],
    duas: ['enteringMosque', 'greetingProphet'],
    women: {
      id: 'Perempuan punya pintu dan jadwal Raudhah tersendiri. Salam boleh disampaikan dari tempat Anda berada.',
      en: 'Women have their own gates, and their own hours for the Raudhah. You may give your greeting from wherever you are.',
    },
    elderly: {
      id: 'Antrean Raudhah bisa lama, jadi bawalah kursi lipat atau mintalah jalur kursi roda. Catat nomor gerbang pelataran yang terdekat dengan hotel.',
      en: 'The queue for the Raudhah can be long, so bring a folding stool or ask for the wheelchair lane. Note the number of the courtyard gate nearest your hotel.',
    },
  },
  {
    id: 'ziarah',
    part: 'afterwards',
    title: { id: 'Quba, Baqi, dan Uhud', en: 'Quba, Baqi and Uhud' },
    summary: { id: 'Berziarah di sekitar Madinah', en: 'Visits around Madinah' },
    actions: [
      {
        id: 'Berwudulah di hotel, lalu salat dua rakaat di Masjid Quba.',
        en: 'Make wudu at the hotel, then pray two rak’ahs in Quba Mosque.',
      },
      {
        id: 'Di pemakaman Baqi dan makam syuhada Uhud, ucapkan salam dan doakan mereka yang dimakamkan di sana.',
        en: 'At the Baqi cemetery and the graves of Uhud’s martyrs, greet those who lie there and pray for them.',
      },
      {
        id: 'Jika dari Madinah Anda akan berumrah, mandi dan pakailah kain ihram di hotel, lalu berniatlah di Bir Ali.',
        en: 'If you go on from Madinah to umrah, bathe and dress at the hotel, and make the intention at Bir Ali.',
      },
    ],
    duas: ['graves'],
    women: {
      id: 'Perempuan tidak diperkenankan masuk ke Baqi. Sampaikan salam dan doa dari luar pagar.',
      en: 'Women are not admitted to Baqi. Give your greeting and dua from outside the fence.',
    },
    elderly: {
      id: 'Mendaki bukit di Uhud bukan bagian dari ibadah. Berangkatlah pagi-pagi, bawa payung dan air, dan ingat nomor bus.',
      en: 'Climbing the hill at Uhud is no part of worship. Go early, take an umbrella and water, and remember your coach’s number.',
    },
  },
];
