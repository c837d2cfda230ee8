import { formatRupiah } from '@sesafar/rules';
import type { Words } from '..';
import { describeDays } from '../describe-days';

const { days } = describeDays('id-ID');

export const roster: Words['roster'] = {
  moved: (title, to, note) => ({ title: 'Keberangkatan dipindah', body: `${title} kini ${days(to)}. ${note}` }),
  reminder: (companyName, title, missing) => ({
    title: `Pengingat dari ${companyName}`,
    body: `${title} masih perlu dilengkapi. ${missing.join('. ')}.`,
  }),
  ministryDetails: 'data untuk visa',
  balance: (idr) => `Pelunasan ${formatRupiah(idr)}`,
  visaIssued: (title, names) => ({ title: 'Visa sudah terbit', body: `${title}: visa ${names} sudah terbit.` }),
  visaAttached: (title, names) => ({
    title: 'Visa sudah bisa dibuka',
    body: `${title}: visa ${names} sudah ada di pesanan.`,
  }),
  visaRefused: (title, names) => ({
    title: 'Visa ditolak',
    body: `${title}: visa ${names} ditolak. Tanyakan langkah berikutnya kepada biro.`,
  }),
  office: 'Kantor',
  depositPaid: 'DP dibayar',
  downloads: {
    flight: 'Manifes penerbangan',
    rooming: 'Daftar kamar',
    siskopatuh: 'SISKOPATUH',
    cards: 'Kartu tersesat',
    copies: 'Salinan dokumen',
  },
  cities: { makkah: 'Makkah', madinah: 'Madinah', jeddah: 'Jeddah' },
  roomTypes: { quad: 'Quad', triple: 'Triple', double: 'Double' },
  headings: {
    title: 'Sapaan',
    age: 'Usia',
    nik: 'NIK',
    birthPlace: 'Tempat lahir',
    fatherName: 'Nama ayah',
    passportIssuedOn: 'Tanggal terbit paspor',
    passportIssuePlace: 'Tempat terbit paspor',
    phone: 'Telepon',
    hotel: 'Hotel',
    room: 'Kamar',
    roomType: 'Tipe kamar',
    bus: 'Bus',
    balance: 'Sisa pelunasan (Rp)',
    startDate: 'Dari',
    endDate: 'Sampai',
    time: 'Pukul',
    place: 'Tempat bertemu',
    flightNo: 'Penerbangan',
  },
};
