import type { SampleArticle } from './sample-article';

export const experiences: SampleArticle[] = [
  {
    title: 'Sabtu pagi, berjalan kaki ke Quba',
    summary: 'Tiga kilometer lebih sedikit dari Masjid Nabawi, selagi udara masih sejuk.',
    cover: 'quba-day',
    daysAgo: 2,
    body: `Rasulullah biasa mendatangi Masjid Quba setiap Sabtu, dengan berjalan kaki atau berkendara (HR Bukhari dan Muslim). Kini sebuah jalur pejalan kaki menghubungkan kedua masjid itu.

## Rencananya

1. Berwudulah di hotel, lalu salat Subuh di Masjid Nabawi.
2. Keluar ke arah selatan, yaitu arah kiblat, dan ikuti jalur Quba.
3. Berjalanlah santai sekitar satu jam. Ada bangku dan kedai di sepanjang jalan.
4. Salatlah dua rakaat setelah matahari meninggi.

> Siapa yang bersuci di rumahnya, lalu datang ke Masjid Quba dan salat di dalamnya, mendapat pahala seperti umrah. (HR Ibnu Majah)

Pulangnya naik taksi saja, terutama bila bersama orang tua.`,
  },
  {
    title: 'Mendaki Jabal Nur sebelum hari panas',
    summary: 'Tangganya curam dan guanya kecil. Ini yang perlu diketahui sebelum naik.',
    cover: 'mountain-dusk',
    daysAgo: 7,
    body: `Di dekat puncak Jabal Nur terdapat Gua Hira, tempat turunnya lima ayat pertama surah Al-‘Alaq. Mendakinya **bukan bagian dari umrah**.

## Bila ingin naik

- Sediakan tiga jam untuk naik dan turun.
- Mulailah sepagi mungkin, dan jangan sendirian.
- Pakai sepatu, dan bawa sedikitnya satu liter air.
- Simpan makanan di dalam tas: ada kawanan babun di lereng.

## Bila cukup dari bawah

Bagi yang punya keluhan jantung, napas, atau lutut, Kawasan Budaya Hira di kaki bukit menyajikan pameran tentang turunnya wahyu. Lihat letaknya di [Jelajah](/explore).`,
  },
  {
    title: 'Madinah ke Makkah dengan kereta cepat',
    summary: 'Sekitar dua setengah jam, tetapi kereta tidak berhenti di miqat.',
    cover: 'train-day',
    daysAgo: 13,
    body: `Kereta Haramain menempuh Madinah–Makkah dalam sekitar dua setengah jam. Dengan bus, perjalanan yang sama memakan lima sampai enam jam.

## Berpakaian ihram dari hotel

Kereta **tidak berhenti di Bir Ali**, dan melewati garis miqat hanya beberapa menit setelah berangkat. Mandi dan kenakan pakaian ihram di hotel, lalu berniatlah begitu kereta bergerak.

## Di stasiun

- Datanglah satu jam lebih awal, dengan paspor dan tiket.
- Ukuran koper dibatasi. Koper besar biasanya diangkut biro dengan bus.
- Dari stasiun Makkah, Masjidil Haram masih beberapa kilometer lagi.`,
  },
  {
    title: 'Sore di Al-Balad, kota tua Jeddah',
    summary: 'Rumah batu karang dan jendela kayu berukir, sebelum penerbangan pulang.',
    cover: 'hotel-dusk',
    daysAgo: 23,
    body: `Selama berabad-abad, jemaah dari Nusantara turun dari kapal di Jeddah sebelum meneruskan perjalanan ke Makkah. Kota tuanya, Al-Balad, menjadi Warisan Dunia UNESCO pada 2014.

## Yang patut dilihat

- **Rawasyin**, jendela kayu berkisi yang menyejukkan rumah
- **Bait Nassif**, rumah saudagar dari abad ke-19
- **Souq Al-Alawi**, pasar rempah, kain, dan wewangian
- **Bab Makkah**, gerbang tempat kafilah dahulu berangkat

Datanglah selepas Asar, ketika toko mulai buka. Sisakan waktu yang longgar untuk ke bandara.`,
  },
];
