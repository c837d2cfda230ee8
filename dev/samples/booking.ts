import { daysBetween, type Category, type OrderStatus, type PaymentMethod } from '@sesafar/rules';
import { payInSandbox } from '../tools/gateway/pay';
import { HOUR, MINUTE } from './timeline';
import { cycle, type Household, type Listed, type World } from './world';

/** Every offering's first slot is over. */
export const PAST_SLOT = 0;

export interface Booking {
  by: Household;
  offering: Listed;
  /** Its place among the offering's slots. */
  slot: number;
  /** When it is placed, in days from now. */
  on: number;
  quantity?: number;
  paymentMethod?: PaymentMethod;
  notes?: string;
  /** Without it, the order is accepted, then started and completed as its dates come. */
  endsAs?: Extract<OrderStatus, 'awaiting_payment' | 'cancelled' | 'paid' | 'refunded'>;
  /** Runs two days after it is completed. */
  afterwards?: (orderId: string) => Promise<unknown>;
}

const acceptances: Record<Category, string> = {
  package: 'Kursi Anda sudah pasti. Jadwal manasik dan titik kumpul kami kabarkan sepekan sebelum berangkat.',
  visa: 'Berkas lengkap dan segera kami ajukan.',
  hotel: 'Kamar sudah dipesan. Tunjukkan paspor dan kode pesanan di resepsionis.',
  transport: 'Sudah kami jadwalkan. Petugas menghubungi Anda sehari sebelumnya.',
  guide: 'Insyaallah pembimbing menunggu di lobi hotel 15 menit sebelum mulai.',
  extra: 'Pesanan sedang kami siapkan.',
};

/** Plans an order's whole life, each step taken by the one who would take it. */
export function book({ at, date }: World, booking: Booking): void {
  const { by, offering, on, paymentMethod = 'gateway', notes, endsAs, afterwards } = booking;
  const { seller, unit, category } = offering;
  const { travellerIds } = by;
  const slot = cycle(offering.slots, booking.slot);
  const quantity = booking.quantity ?? (unit === 'person' || unit === 'seat' ? travellerIds.length : 1);
  const answeredOn = on + 3 * HOUR;
  const startsOn = Math.max(daysBetween(date(0), slot.startDate), on + 1);
  const endsOn = daysBetween(date(0), slot.endDate) + HOUR;

  async function pay(id: string): Promise<void> {
    await payInSandbox((await by.payOrder({ id, paymentMethod })).paymentUrl);
  }

  function planAfterPlacing(id: string): void {
    if (endsAs === 'awaiting_payment') return;
    if (endsAs === 'cancelled')
      return at(on + 20 * MINUTE, () => by.cancelOrder({ id, note: 'Salah memilih tanggal.' }));
    if (paymentMethod === 'gateway') at(on + 6 * MINUTE, () => pay(id));
    if (endsAs === 'paid') return;
    if (endsAs === 'refunded')
      return at(answeredOn, () =>
        seller.rejectOrder({ id, note: 'Mohon maaf, kami tidak dapat melayani pada tanggal itu.' }),
      );
    at(answeredOn, () => seller.acceptOrder({ id, note: acceptances[category] }));
    at(startsOn, () => seller.startOrder({ id }));
    at(endsOn, () => seller.completeOrder({ id }));
    if (afterwards) at(endsOn + 2, () => afterwards(id));
  }

  at(on, async () => {
    const { id } = await by.placeOrder({
      offeringId: offering.id,
      slotId: slot.id,
      travellerIds,
      quantity,
      paymentMethod,
      notes,
    });
    planAfterPlacing(id);
  });
}
