import { formatRupiah, type SlotDates } from '@sesafar/rules';
import type { Message } from '..';
import { describeDays } from '../describe-days';

const { days } = describeDays('en-GB');

export const roster = {
  moved: (title: string, to: SlotDates, note: string): Message => ({
    title: 'A departure was moved',
    body: `${title} is now ${days(to)}. ${note}`,
  }),
  reminder: (companyName: string, title: string, missing: string[]): Message => ({
    title: `A reminder from ${companyName}`,
    body: `${title} still needs these. ${missing.join('. ')}.`,
  }),
  ministryDetails: 'details for the visa',
  balance: (idr: number): string => `The balance of ${formatRupiah(idr)}`,
  visaIssued: (title: string, names: string): Message => ({
    title: 'Visa issued',
    body: `${title}: a visa has been issued for ${names}.`,
  }),
  visaAttached: (title: string, names: string): Message => ({
    title: 'Visa ready to open',
    body: `${title}: the visa of ${names} is on the order.`,
  }),
  visaRefused: (title: string, names: string): Message => ({
    title: 'Visa refused',
    body: `${title}: a visa was refused for ${names}. Ask the agency what can be done.`,
  }),
  office: 'Office',
  depositPaid: 'Deposit paid',
  downloads: {
    flight: 'Flight manifest',
    rooming: 'Rooming list',
    siskopatuh: 'SISKOPATUH',
    cards: 'Lost cards',
    copies: 'Document copies',
  },
  cities: { makkah: 'Makkah', madinah: 'Madinah', jeddah: 'Jeddah' },
  roomTypes: { quad: 'Quad', triple: 'Triple', double: 'Double' },
  headings: {
    title: 'Title',
    age: 'Age',
    nik: 'NIK',
    birthPlace: 'Place of birth',
    fatherName: 'Father’s name',
    passportIssuedOn: 'Date of issue',
    passportIssuePlace: 'Place of issue',
    phone: 'Phone',
    hotel: 'Hotel',
    room: 'Room',
    roomType: 'Room type',
    bus: 'Bus',
    balance: 'Balance (Rp)',
    startDate: 'From',
    endDate: 'Until',
    time: 'Time',
    place: 'Meeting place',
    flightNo: 'Flight',
  },
};
