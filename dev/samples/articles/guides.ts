import type { SampleArticle } from './sample-article';

export const guides: SampleArticle[] = [
  {
    title: 'Berihram sebelum mendarat di Jeddah',
    summary: 'Kapan berganti pakaian dan kapan berniat, bila dari Indonesia Anda langsung menuju Makkah.',
    cover: 'flight-day',
    daysAgo: 1,
    body: `Pesawat dari Indonesia melewati garis miqat **sebelum** mendarat di Jeddah. Jika rombongan langsung menuju Makkah, bersiaplah berihram di udara. Jika ke Madinah dahulu, miqat Anda adalah Bir Ali (Dzulhulaifah), beberapa hari kemudian.

## Di rumah

1. Potong kuku, rapikan kumis, lalu mandi sunah ihram.
2. Masukkan kain ihram, sabuk, dan sandal ke **tas kabin**, bukan ke bagasi.
3. Siapkan sabun dan tisu tanpa pewangi.

## Di pesawat

Toilet pesawat sempit dan antreannya panjang menjelang miqat. Bergantilah satu sampai dua jam sebelum mendarat, atau kenakan kain bawah sejak di bandara. Awak kabin biasanya mengumumkan saat miqat sudah dekat; tanyakan sejak awal untuk memastikannya.

> Mengenakan kain ihram belum berarti berihram. Larangan ihram baru berlaku setelah Anda berniat.

Menjelang miqat, berniatlah dalam hati dan ucapkan:

لَبَّيْكَ اللَّهُمَّ عُمْرَةً

*Labbaika Allahumma ‘umratan.* Aku penuhi panggilan-Mu, ya Allah, untuk berumrah.

## Jika miqat terlewat

Segera beri tahu pembimbing, sebelum berniat. Ulama berbeda pendapat tentang berihram dari Jeddah, dan pembimbing akan menjelaskan pilihannya.`,
  },
  {
    title: 'Isi koper untuk sembilan hari',
    summary: 'Apa yang masuk tas kabin, apa yang masuk bagasi, dan apa yang lebih baik ditinggal.',
    cover: 'luggage',
    daysAgo: 4,
    body: `Anggaplah bagasi bisa terlambat sehari. Semua yang Anda perlukan untuk umrah pertama harus ada di tas kabin.

## Tas kabin

- Paspor, visa, tiket, dan sertifikat vaksinasi
- Obat pribadi dalam kemasan asli, beserta resepnya
- Satu set kain ihram atau pakaian ganti
- Ponsel dan *power bank*, yang **tidak boleh** masuk bagasi

## Bagasi

| Barang | Jumlah |
| --- | --- |
| Pakaian longgar | 4–5 setel |
| Kain ihram cadangan | 1 set |
| Kaus kaki | 4 pasang |
| Jaket tipis | 1 |
| Adaptor tiga kaki (tipe G) | 1 |

Tambahkan pelembap tanpa pewangi, masker, payung lipat, dan tas serut untuk sandal. Gunting tahalul masuk bagasi.

## Tinggalkan saja

Perhiasan, uang tunai berlebihan, dan titipan yang isinya tidak Anda lihat sendiri.`,
  },
  {
    title: 'Lima pasti sebelum membayar paket umrah',
    summary: 'Izin, jadwal, penerbangan, hotel, dan visa: periksa kelimanya sebelum uang berpindah.',
    cover: 'visa-cream',
    daysAgo: 9,
    body: `Pemerintah sejak lama mengingatkan calon jemaah dengan rumus **Lima Pasti Umrah**.

1. **Pasti travelnya berizin** sebagai Penyelenggara Perjalanan Ibadah Umrah (PPIU).
2. **Pasti jadwalnya.** Ada tanggal berangkat dan pulang.
3. **Pasti terbangnya.** Maskapainya jelas, dan tiketnya pergi-pulang.
4. **Pasti hotelnya.** Mintalah nama hotel dan jaraknya ke masjid.
5. **Pasti visanya.** Visa sudah terbit sebelum Anda ke bandara.

## Tanda bahaya

- Harga jauh di bawah pasaran.
- Anda diminta mentransfer ke rekening pribadi.
- Keberangkatan dijanjikan setahun atau dua tahun lagi.

> Simpan bukti bayar dan rincian paket sampai Anda kembali ke rumah.`,
  },
  {
    title: 'Mendampingi orang tua saat tawaf dan sa’i',
    summary: 'Mengatur tenaga, memakai kursi roda, dan bersiap kalau terpisah.',
    cover: 'kaaba-day',
    daysAgo: 15,
    body: `Sa’i saja sekitar tiga kilometer, belum termasuk tawaf dan perjalanan dari hotel. Ajak orang tua berjalan kaki setiap hari sejak sebulan sebelum berangkat, sesuai saran dokternya.

## Atur tenaga

- Tidur dan makan dahulu setelah tiba. Umrah tidak harus dimulai saat itu juga, asalkan larangan ihram dijaga.
- Boleh beristirahat di antara putaran.
- Hajar Aswad cukup diberi isyarat dari jauh.

## Kursi roda

Tawaf dan sa’i dengan kursi roda sah bagi yang memerlukannya. Pilih pendorong resmi yang berseragam, sepakati ongkosnya di awal, dan bayar setelah selesai.

## Kalau terpisah

Cetak [kartu “Saya tersesat”](/lost) dan kalungkan. Sepakati satu nomor pintu masjid sebagai titik temu.`,
  },
  {
    title: 'Uang saku: riyal tunai atau kartu?',
    summary: 'Bawa keduanya, dan selalu pilih ditagih dalam riyal.',
    cover: 'dates',
    daysAgo: 26,
    body: `Sebagian besar toko dan restoran di Makkah dan Madinah menerima kartu. Uang tunai tetap berguna untuk pedagang kecil, tukang cukur, dan sedekah.

## Sebelum berangkat

- Tukar di bank atau penukaran uang berizin, dan minta pecahan 5, 10, dan 50 riyal.
- Aktifkan transaksi luar negeri pada kartu Anda.

## Di sana

- Jika mesin menawarkan tagihan dalam rupiah, **pilih riyal**. Kurs mesin biasanya lebih mahal.
- Tarik tunai sekaligus, sebab biayanya dihitung per penarikan.
- Bawa secukupnya ke masjid, dan simpan sisanya di brankas hotel.

Riyal dipatok 3,75 per dolar AS. Sebelum menawar, hitung harganya dengan [kalkulator kurs](/tools/currency).`,
  },
  {
    title: 'Berbuka puasa di Masjid Nabawi',
    summary: 'Datang lebih awal, dan jaga wudu.',
    cover: 'nabawi-night',
    body: `Pada bulan Ramadan, hamparan berbuka digelar sejak selepas Asar. Datanglah lebih awal, dan sepakati titik temu dengan rombongan.`,
  },
];
