import type { SampleArticle } from './sample-article';

export const news: SampleArticle[] = [
  {
    title: 'Vaksin meningitis: paling lambat 10 hari sebelum berangkat',
    summary: 'Sertifikat belum berlaku pada hari penyuntikan, jadi jangan menunggu pekan terakhir.',
    cover: 'visa-olive',
    daysAgo: 3,
    body: `Arab Saudi mensyaratkan vaksin meningitis ACWY bagi jemaah umrah, yang diberikan **sedikitnya 10 hari** sebelum kedatangan.

Vaksinasi tersedia di balai kekarantinaan kesehatan, serta di klinik dan rumah sakit yang berwenang menerbitkan sertifikat vaksinasi internasional. Bawalah paspor, dan pastikan nama di sertifikat sama persis.

Persyaratan, termasuk vaksin polio, dapat berubah dari musim ke musim. Tanyakan yang terbaru kepada biro Anda, lalu unggah sertifikatnya di [Dokumen](/documents).`,
  },
  {
    title: 'Masuk Raudhah perlu izin: pesan jadwal lebih awal',
    summary: 'Izinnya gratis, dan waktu kunjungan laki-laki dan perempuan berbeda.',
    cover: 'nabawi-day',
    daysAgo: 11,
    body: `Kunjungan ke Raudhah di Masjid Nabawi diatur dengan izin berjadwal. Banyak biro mengurusnya untuk satu rombongan. Anda juga dapat memesannya sendiri, tanpa biaya, lewat aplikasi resmi Nusuk.

- Tanyakan dahulu apakah biro sudah memesankannya.
- Datanglah sebelum waktunya, ke pintu yang tertera pada izin.
- Jangan membeli izin dari calo.

Salat di bagian lain Masjid Nabawi tidak memerlukan izin.`,
  },
  {
    title: 'Pengingat: zamzam tidak boleh masuk koper',
    summary: 'Koper yang berisi zamzam dapat dibongkar di bandara.',
    cover: 'flight-dusk',
    daysAgo: 20,
    body: `Air zamzam tidak boleh dimasukkan ke koper bagasi, serapat apa pun bungkusnya.

Yang dapat dibawa pulang adalah **kemasan resmi 5 liter** untuk penerbangan, umumnya satu bagi setiap jemaah. Kemasan itu diserahkan terpisah saat lapor masuk.

Ketentuan tiap maskapai berbeda. Tanyakan kepada biro apakah zamzam sudah termasuk dalam paket Anda.`,
  },
];
