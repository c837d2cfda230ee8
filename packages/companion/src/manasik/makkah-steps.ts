import type { Step } from './step';

export const makkahSteps: Step[] = [
  {
    id: 'haram',
    part: 'tawaf',
    inIhram: true,
    title: { id: 'Masuk Masjidil Haram', en: 'Entering the Sacred Mosque' },
    summary: { id: 'Pertama kali memandang Ka’bah', en: 'The first sight of the Kaaba' },
    actions: [
      {
        id: 'Berwudulah sebelum berangkat dari hotel. Ingat nomor pintu masuk, dan bawa sandal di dalam tas.',
        en: 'Make wudu before you leave the hotel. Note the number of your gate, and carry your sandals in a bag.',
      },
      {
        id: 'Masuklah dengan kaki kanan sambil membaca doa masuk masjid.',
        en: 'Step in with the right foot, saying the dua for entering a mosque.',
      },
      {
        id: 'Saat melihat Ka’bah, menepilah agar tidak menghalangi orang, angkat tangan, dan berdoalah.',
        en: 'When you see the Kaaba, stand out of people’s way, raise your hands and make dua.',
      },
      {
        id: 'Langsunglah menuju tempat tawaf. Jika salat berjemaah akan dimulai, salatlah dahulu.',
        en: 'Go straight to tawaf. If a congregational prayer is about to start, pray first.',
      },
    ],
    duas: ['enteringMosque', 'seeingKaaba'],
    women: {
      id: 'Yang sedang haid menunggu di hotel sampai suci. Zikir, talbiah, dan doa tetap boleh.',
      en: 'During a period, wait at the hotel until it ends. Dhikr, the talbiyah and dua remain open to you.',
    },
    elderly: {
      id: 'Sepakati tempat bertemu dengan rombongan sebelum masuk. Hindari tengah hari yang terik dan saat jemaah bubar salat.',
      en: 'Agree on a meeting place with your group before going in. Avoid the midday heat, and the crush just after a prayer.',
    },
  },
  {
    id: 'tawaf',
    part: 'tawaf',
    isPillar: true,
    inIhram: true,
    counts: 'tawaf',
    title: { id: 'Tawaf', en: 'Tawaf' },
    summary: { id: 'Tujuh putaran mengelilingi Ka’bah', en: 'Seven rounds of the Kaaba' },
    actions: [
      {
        id: 'Pastikan Anda berwudu, bersih dari najis, dan menutup aurat. Laki-laki membuka bahu kanan selama tawaf (idtiba).',
        en: 'You must have wudu, be clean in body and clothes, and be properly covered. Men bare the right shoulder for tawaf (idtiba).',
      },
      {
        id: 'Mulailah sejajar dengan Hajar Aswad. Angkat tangan kanan ke arahnya dan bertakbirlah. Tidak perlu berdesakan untuk menciumnya.',
        en: 'Start in line with the Black Stone. Raise your right hand to it and say the takbir. There is no need to push through to kiss it.',
      },
      {
        id: 'Berjalanlah dengan Ka’bah selalu di sebelah kiri, di luar tembok Hijr Ismail. Laki-laki berjalan cepat pada tiga putaran pertama jika lapang.',
        en: 'Walk with the Kaaba always on your left, outside the wall of Hijr Ismail. Men walk briskly in the first three rounds if there is room.',
      },
      {
        id: 'Usap Rukun Yamani jika terjangkau. Satu putaran selesai saat Anda kembali sejajar dengan Hajar Aswad. Lakukan tujuh putaran.',
        en: 'Touch the Yemeni corner if it is within reach. A round ends when you are in line with the Black Stone again. Make seven.',
      },
      {
        id: 'Jika ragu hitungannya, ambil yang lebih sedikit. Jika wudu batal, berwudulah lalu ulangi putaran yang terputus; putaran sebelumnya tetap dihitung.',
        en: 'If you doubt the count, take the lower number. If your wudu breaks, renew it and repeat the broken round. The earlier ones still count.',
      },
    ],
    duas: ['blackStone', 'betweenCorners', 'duringTawaf'],
    women: {
      id: 'Berjalanlah biasa dan pilih jalur luar yang lebih lapang. Dalam mazhab Syafi’i, bersentuhan kulit dengan laki-laki bukan mahram, termasuk suami, membatalkan wudu; tanyakan kepada pembimbing cara menyikapinya di keramaian.',
      en: 'Walk at an ordinary pace, on the roomier outer side. In the Shafi’i school, skin contact with a man who is not a mahram, a husband included, breaks wudu: ask your guide what to do in a crowd.',
    },
    elderly: {
      id: 'Anda boleh beristirahat di antara putaran, lalu melanjutkan hitungan. Tawaf dengan kursi roda atau skuter, juga di lantai atas, tetap sah.',
      en: 'You may rest between rounds and carry on counting. Tawaf in a wheelchair or on a scooter is valid, on the upper floors too.',
    },
  },
  {
    id: 'maqam',
    part: 'tawaf',
    inIhram: true,
    title: { id: 'Maqam Ibrahim dan zamzam', en: 'Maqam Ibrahim and Zamzam' },
    summary: { id: 'Salat dua rakaat, lalu minum', en: 'Pray two rak’ahs, then drink' },
    actions: [
      {
        id: 'Laki-laki menutup kembali bahu kanannya sebelum salat.',
        en: 'Men cover the right shoulder again before praying.',
      },
      {
        id: 'Salat sunah tawaf dua rakaat di belakang Maqam Ibrahim. Jika penuh, boleh di bagian masjid mana saja.',
        en: 'Pray two rak’ahs behind Maqam Ibrahim. If it is crowded, anywhere in the mosque will do.',
      },
      {
        id: 'Sesudah Al-Fatihah, bacalah Al-Kafirun pada rakaat pertama dan Al-Ikhlas pada rakaat kedua.',
        en: 'After al-Fatihah, recite al-Kafirun in the first rak’ah and al-Ikhlas in the second.',
      },
      {
        id: 'Minumlah air zamzam sambil menghadap kiblat, dan mintalah apa yang Anda hajatkan.',
        en: 'Drink Zamzam facing the qibla, and ask for whatever you need.',
      },
    ],
    duas: ['maqam', 'zamzam'],
    women: {
      id: 'Salatlah di area khusus perempuan, bukan di jalur orang bertawaf.',
      en: 'Pray in a women’s area, away from the path of those making tawaf.',
    },
    elderly: {
      id: 'Jika tidak kuat berdiri, salatlah sambil duduk. Beristirahatlah sebelum sa’i; keduanya tidak harus langsung bersambung.',
      en: 'If standing is hard, pray seated. Rest before sa’i: it does not have to follow at once.',
    },
  },
  {
    id: 'sai',
    part: 'sai',
    isPillar: true,
    inIhram: true,
    counts: 'sai',
    title: { id: 'Sa’i', en: 'Sa’i' },
    summary: {
      id: 'Tujuh lintasan, dari Safa dan berakhir di Marwah',
      en: 'Seven legs, from Safa and ending at Marwah',
    },
    actions: [
      {
        id: 'Sesudah tawaf, pergilah ke Safa. Di sana menghadaplah ke Ka’bah, angkat tangan, bertakbir, dan berdoa.',
        en: 'After tawaf, go to Safa. There, face the Kaaba, raise your hands, say the takbir and make dua.',
      },
      {
        id: 'Berjalanlah sampai Marwah: itu satu lintasan. Kembali ke Safa adalah lintasan kedua.',
        en: 'Walk all the way to Marwah: that is one leg. The way back to Safa is the second.',
      },
      {
        id: 'Di sepanjang lampu hijau, laki-laki berlari-lari kecil jika mampu.',
        en: 'Under the green lights, men jog if they can.',
      },
      {
        id: 'Setiap tiba di Safa atau Marwah, ulangi zikir dan doa. Lintasan ketujuh berakhir di Marwah.',
        en: 'Each time you reach Safa or Marwah, repeat the dhikr and dua. The seventh leg ends at Marwah.',
      },
      {
        id: 'Wudu disunahkan, tetapi bukan syarat sa’i. Jika ragu hitungannya, ambil yang lebih sedikit.',
        en: 'Wudu is recommended for sa’i, and not required. If you doubt the count, take the lower number.',
      },
    ],
    duas: ['nearingSafa', 'onTheHills', 'greenLights'],
    women: {
      id: 'Berjalanlah biasa, juga di bawah lampu hijau. Jika haid datang setelah tawaf selesai, sa’i tetap boleh dan sah.',
      en: 'Walk at an ordinary pace, under the green lights too. If a period begins after tawaf is complete, you may still make sa’i.',
    },
    elderly: {
      id: 'Seluruhnya sekitar 3 km. Duduk dan minumlah kapan pun perlu, lalu lanjutkan dari tempat berhenti. Kursi roda punya jalur sendiri.',
      en: 'It is about 3 km in all. Sit and drink whenever you need to, then go on from where you stopped. Wheelchairs have their own lane.',
    },
  },
  {
    id: 'tahallul',
    part: 'tahallul',
    isPillar: true,
    inIhram: true,
    title: { id: 'Tahalul', en: 'Tahallul' },
    summary: { id: 'Memotong rambut, dan umrah pun selesai', en: 'Cut the hair, and the umrah is complete' },
    actions: [
      {
        id: 'Sesudah sa’i, cukur atau potonglah rambut kepala. Dalam mazhab Syafi’i paling sedikit tiga helai; mazhab lain mensyaratkan lebih banyak.',
        en: 'After sa’i, shave or cut the hair of your head. The Shafi’i school asks for at least three hairs, and other schools for more.',
      },
      {
        id: 'Bagi laki-laki, yang paling utama adalah mencukur habis, kemudian memendekkan seluruhnya. Mulailah dari sisi kanan.',
        en: 'For men it is best to shave, and next best to shorten it all over. Begin on the right.',
      },
      {
        id: 'Jangan berganti pakaian biasa atau memakai wewangian sebelum rambut dipotong.',
        en: 'Do not change into ordinary clothes or use perfume until the hair is cut.',
      },
      {
        id: 'Setelah itu umrah Anda selesai, dan semua larangan ihram berakhir.',
        en: 'With that your umrah is complete, and every prohibition of ihram is lifted.',
      },
    ],
    duas: ['acceptance'],
    women: {
      id: 'Jangan mencukur. Kumpulkan ujung rambut dan potong sepanjang satu ruas jari, di tempat yang tidak terlihat laki-laki bukan mahram.',
      en: 'Do not shave. Gather the ends of your hair and cut a fingertip’s length, out of the sight of men who are not mahram.',
    },
    elderly: {
      id: 'Rambut boleh dipotongkan orang lain. Mintalah pisau cukur baru, atau pakai gunting jika Anda minum pengencer darah. Yang tidak berambut disunahkan melewatkan pisau cukur di kepala.',
      en: 'Someone else may cut it for you. Ask for a new blade, or use scissors if you take blood thinners. With no hair, it is recommended to pass a razor over the head.',
    },
  },
];
