import { book, PAST_SLOT, type Booking } from './booking';
import { HOUR, MINUTE } from './timeline';
import type { Story } from './world';

/** She is in Madinah with her mother, on the fourth day of the trip. */
const orders: Record<string, Omit<Booking, 'by' | 'offering'>> = {
  'Perlengkapan Umrah Wanita': { slot: PAST_SLOT, on: -100, quantity: 2 },
  'Umrah Reguler 12 Hari, Madinah': {
    slot: 1,
    on: -41,
    notes: 'Ibu saya perlu kursi roda di bandara. Mohon kamar dekat lift.',
  },
  'Kereta Cepat Madinah ke Makkah': { slot: 1, days: { from: 9, to: 9 }, on: -16, endsAs: 'cancelled' },
  'Minibus Sehari ke Thaif': {
    slot: 1,
    days: { from: 3, to: 3 },
    on: -12,
    paymentMethod: 'wallet',
    endsAs: 'refunded',
  },
  'Pendamping Umrah Lansia': { slot: 1, days: { from: 2, to: 2 }, on: -6, paymentMethod: 'wallet' },
  'Kurma Ajwa Madinah': {
    slot: 1,
    on: -2 * HOUR,
    paymentMethod: 'wallet',
    notes: 'Hotel Dar Ghamamah, kamar 712.',
    endsAs: 'paid',
  },
  'Oleh-oleh untuk 25 Tamu': { slot: 1, on: -MINUTE, notes: 'Jalan Kenanga 14, Depok.', endsAs: 'awaiting_payment' },
};

const saved = ['Umrah Ramah Lansia', 'Qasr Raudhah', 'Napak Tilas Sirah'];

export const pilgrimOrders: Story = (world) => {
  const {
    at,
    offering,
    logins: { pilgrim },
  } = world;
  for (const [title, booking] of Object.entries(orders))
    book(world, { ...booking, by: pilgrim, offering: offering(title) });
  for (const title of saved) at(-20, () => pilgrim.saveOffering({ id: offering(title).id }));
};
