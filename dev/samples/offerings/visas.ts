import { every, slotsOn, type SampleOffering } from './sample-offering';

const kinds: Omit<SampleOffering, 'seller' | 'slots'>[] = [
  {
    title: 'Visa Umrah Reguler',
    description: 'Untuk jemaah yang mengatur tiket dan hotel sendiri. Visa elektronik dikirim begitu terbit.',
    city: 'makkah',
    priceIdr: 2_850_000,
    requiredDocs: ['passport', 'photo'],
    facts: { visaKind: 'umrah', processingDays: 5, validityDays: 90, multipleEntry: false },
    art: ['visa-cream'],
  },
  {
    title: 'Visa Umrah Kilat 2 Hari',
    description: 'Berkas Anda didahulukan dan diajukan pada hari yang sama, untuk keberangkatan mendadak.',
    city: 'makkah',
    priceIdr: 3_750_000,
    requiredDocs: ['passport', 'photo', 'vaccination'],
    facts: { visaKind: 'umrah', processingDays: 2, validityDays: 90, multipleEntry: false },
    art: ['visa-olive'],
  },
  {
    title: 'Visa Umrah dengan Pengurusan Izin Raudhah',
    description: 'Selain visa, kami memesankan jadwal masuk Raudhah sesuai tanggal Anda di Madinah.',
    city: 'madinah',
    priceIdr: 3_200_000,
    requiredDocs: ['passport', 'photo'],
    facts: { visaKind: 'umrah', processingDays: 6, validityDays: 90, multipleEntry: false },
    art: ['nabawi-day'],
  },
  {
    title: 'Visa Turis Satu Tahun',
    description: 'Untuk Anda yang ingin datang lebih dari sekali. Perlu satu kali perekaman biometrik di Jakarta.',
    city: 'jeddah',
    priceIdr: 4_400_000,
    requiredDocs: ['passport', 'photo'],
    facts: { visaKind: 'tourist', processingDays: 10, validityDays: 365, multipleEntry: true },
    art: ['flight-dusk'],
  },
  {
    title: 'Visa Transit 96 Jam',
    description: 'Singgah hingga empat hari dalam perjalanan ke negara lain, cukup untuk satu kali umrah.',
    city: 'jeddah',
    priceIdr: 850_000,
    requiredDocs: ['passport'],
    facts: { visaKind: 'transit', processingDays: 3, validityDays: 4, multipleEntry: false },
    art: ['flight-day'],
  },
];

export const visas = kinds.map((visa): SampleOffering => ({
  ...visa,
  seller: 'gerbang',
  inclusions: ['Biaya visa', 'Asuransi kesehatan selama di Arab Saudi', 'Pemeriksaan berkas sebelum diajukan'],
  exclusions: ['Tiket pesawat, hotel dan transportasi'],
  policyNote:
    'Sebelum berkas diajukan, pembatalan dikembalikan penuh. Setelah diajukan, biaya visa tidak dapat dikembalikan, juga bila permohonan ditolak.',
  slots: slotsOn(every(30, { from: -8, times: 4 }), 30, 150),
}));
