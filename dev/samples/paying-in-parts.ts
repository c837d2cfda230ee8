import type { Input } from '@sesafar/contract';
import { payInSandbox } from '../tools/gateway/pay';
import { fileDocuments } from './documents';
import { HOUR, MINUTE } from './timeline';
import { cycle, type Household, type Story, type World } from './world';

interface DepositBooking extends Pick<Input<'placeOrder'>, 'travellerIds' | 'room' | 'notes'> {
  by: Household;
  slot: number;
  on: number;
  /** Each part's day, and its amount. */
  parts: [on: number, amountIdr: number][];
  afterwards?: (orderId: string) => void;
}

function bookByDeposit(
  { at, offering }: World,
  { by, slot, on, parts, afterwards, ...checkout }: DepositBooking,
): void {
  const { id: offeringId, slots, seller } = offering('Umrah Ramah Lansia');
  at(on, async () => {
    const { id } = await by.placeOrder({
      ...checkout,
      offeringId,
      slotId: cycle(slots, slot).id,
      quantity: checkout.travellerIds.length,
      plan: 'deposit',
      paymentMethod: 'gateway',
    });
    const pay = async (amountIdr?: number): Promise<void> => {
      await payInSandbox((await by.payOrder({ id, paymentMethod: 'gateway', amountIdr })).paymentUrl);
    };
    at(on + 6 * MINUTE, () => pay());
    at(on + 3 * HOUR, () =>
      seller.acceptOrder({ id, note: 'Kursi sudah aman. Pelunasan dan paspor kami tunggu H-30.' }),
    );
    for (const [day, amountIdr] of parts) at(day, () => pay(amountIdr));
    afterwards?.(id);
  });
}

export const payingInParts: Story = (world) => {
  const { at, logins } = world;
  const { payingPilgrim: daughter, overduePilgrim: late, family: cousin } = logins;

  bookByDeposit(world, {
    by: daughter,
    travellerIds: daughter.travellerIds.slice(1),
    room: 'double',
    notes: 'Mohon Bapak dan Ibu sekamar, dekat lift.',
    slot: 3,
    on: -62,
    parts: [[-34, 17_000_000]],
    afterwards(id) {
      at(-6, async () => {
        const link = await daughter.sendPaymentLink({ id, amountIdr: 20_000_000 });
        await payInSandbox((await cousin.payByLink({ id: link.id, paymentMethod: 'gateway' })).paymentUrl);
      });
      at(-1, () => daughter.sendPaymentLink({ id, amountIdr: 5_000_000 }));
    },
  });
  fileDocuments(world, {
    owner: daughter,
    types: ['photo', 'vaccination'],
    on: -20,
    only: ({ id }) => id !== daughter.id,
  });
  fileDocuments(world, { owner: daughter, types: ['passport'], on: -20, only: ({ kinship }) => kinship === 'Ibu' });

  // This departure is under thirty days away.
  bookByDeposit(world, { by: late, travellerIds: late.travellerIds, slot: 1, on: -62, parts: [[-34, 12_000_000]] });
  fileDocuments(world, { owner: late, types: ['photo', 'vaccination'], on: -20 });
};
