import { every, slotsOn, type SampleOffering } from './sample-offering';

const items: Omit<SampleOffering, 'seller' | 'slots' | 'requiredDocs'>[] = [
  {
    title: 'Perlengkapan Ihram Pria',
    description: 'Kain katun tebal yang menyerap keringat dan tidak menerawang.',
    city: 'makkah',
    priceIdr: 385_000,
    facts: {
      handover: 'home',
      contents: ['Dua helai kain ihram', 'Sabuk berkantong', 'Sandal', 'Sabun tanpa pewangi'],
    },
    art: ['ihram'],
  },
  {
    title: 'Perlengkapan Umrah Wanita',
    description: 'Bahan sejuk yang ringan di koper dan cepat kering.',
    city: 'makkah',
    priceIdr: 465_000,
    facts: {
      handover: 'home',
      contents: ['Mukena perjalanan', 'Dua kerudung', 'Manset dan kaus kaki tawaf', 'Tas sandal'],
    },
    art: ['mukena'],
  },
  {
    title: 'Koper Umrah 24 Inci dan Tas Paspor',
    description: 'Koper keras beroda empat, dengan label nama yang mudah dikenali.',
    city: 'jeddah',
    priceIdr: 875_000,
    facts: { handover: 'home', contents: ['Koper 24 inci', 'Sarung koper', 'Tas paspor selempang'] },
    art: ['luggage'],
  },
  {
    title: 'eSIM Arab Saudi 20 GB',
    description: 'Pasang sebelum berangkat, dan ponsel langsung tersambung begitu mendarat.',
    city: 'jeddah',
    priceIdr: 295_000,
    facts: { handover: 'digital', contents: ['Kuota 20 GB untuk 15 hari', 'Panduan pemasangan'] },
    art: ['esim'],
  },
  {
    title: 'Sewa Kursi Roda Lipat',
    description: 'Diantar ke hotel saat Anda tiba dan diambil kembali sebelum Anda pulang.',
    city: 'madinah',
    priceIdr: 450_000,
    facts: { handover: 'hotel', contents: ['Kursi roda lipat hingga 14 hari', 'Bantal duduk'] },
    art: ['wheelchair'],
  },
  {
    title: 'Kurma Ajwa Madinah 3 kg',
    description: 'Dipilih dari kebun di Madinah dan dikemas rapat untuk bagasi.',
    city: 'madinah',
    priceIdr: 780_000,
    facts: { handover: 'hotel', contents: ['Tiga kotak kurma ajwa, masing-masing 1 kg'] },
    art: ['dates'],
  },
  {
    title: 'Oleh-oleh untuk 25 Tamu',
    description: 'Sudah menunggu di rumah saat Anda pulang, tanpa menambah berat koper.',
    city: 'makkah',
    priceIdr: 1_375_000,
    facts: { handover: 'home', contents: ['25 kotak kurma, kismis dan kacang arab', '25 tasbih', 'Kartu ucapan'] },
    art: ['gifts'],
  },
  {
    title: 'Pendampingan di Bandara Jeddah',
    description: 'Petugas menyambut Anda, mengurus koper dan mengantar sampai ke kendaraan.',
    city: 'jeddah',
    priceIdr: 525_000,
    facts: { handover: 'airport', contents: ['Penyambutan di terminal', 'Jasa angkut dua koper', 'Nasi kotak'] },
    art: ['flight-night'],
  },
];

export const extras = items.map((item): SampleOffering => ({
  ...item,
  seller: 'bekal',
  requiredDocs: [],
  inclusions: ['Biaya pengantaran', 'Penggantian bila rusak saat diterima'],
  policyNote:
    'Tulis alamat, nama hotel atau nomor penerbangan di catatan pesanan. Pembatalan sebelum pesanan dikirim dikembalikan penuh.',
  slots: slotsOn(every(30, { from: -12, times: 3 }), 30, 200),
}));
