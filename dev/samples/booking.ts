import type { Input } from '@sesafar/contract';
import {
  addDays,
  daysBetween,
  type Category,
  type OrderStatus,
  type PaymentMethod,
  type SlotDates,
} from '@sesafar/rules';
import { payInSandbox } from '../tools/gateway/pay';
import type { SampleDays } from './offerings/sample-offering';
import { HOUR, MINUTE } from './timeline';
import { cycle, type Household, type Listed, type World } from './world';

/** Every offering's first slot is over. */
export const PAST_SLOT = 0;

const USUAL_NIGHTS = 3;

export interface Booking extends Pick<Input<'placeOrder'>, 'room' | 'plan' | 'meeting'> {
  by: Household;
  offering: Listed;
  /** Its place among the offering's slots. Of a daily offering, so many weeks from now. */
  slot: number;
  /** Of a daily offering, in place of that: check-in and check-out, or the first and last day. */
  days?: SampleDays;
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

/** What a checkout says about its dates. */
export function pickDates(
  { date }: World,
  { offering, slot, days }: Pick<Booking, 'offering' | 'slot' | 'days'>,
): SlotDates & { slotId: string } {
  const { id: slotId, ...own } = cycle(
    offering.slots,
    offering.daily ? Math.min(slot, offering.slots.length - 1) : slot,
  );
  if (!offering.daily) return { slotId, startDate: own.startDate, endDate: own.endDate };
  if (days) return { slotId, startDate: date(days.from), endDate: date(days.to) };
  const startDate = slot === PAST_SLOT ? own.startDate : date(7 * slot);
  return { slotId, startDate, endDate: addDays(startDate, offering.category === 'hotel' ? USUAL_NIGHTS : 0) };
}

function usualMeeting({ category, facts }: Listed): Booking['meeting'] {
  if (category !== 'transport' && category !== 'guide') return undefined;
  const place = facts.airportPickup
    ? { place: 'Pintu kedatangan Terminal 1', flightNo: 'SV 817' }
    : { place: 'Lobi hotel' };
  return { ...place, time: '08:00', phone: '0812-5550-0142' };
}

/** Plans an order's whole life, each step taken by the one who would take it. */
export function book(world: World, booking: Booking): void {
  const { at, date } = world;
  const { by, offering, on, paymentMethod = 'gateway', notes, endsAs, afterwards } = booking;
  const { room, plan, meeting = usualMeeting(offering) } = booking;
  const { seller, unit, category } = offering;
  const { travellerIds } = by;
  const slot = pickDates(world, booking);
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
      ...slot,
      room,
      plan,
      meeting,
      travellerIds,
      quantity,
      paymentMethod,
      notes,
    });
    planAfterPlacing(id);
  });
}
