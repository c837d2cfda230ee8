import type { Input } from '@sesafar/contract';
import { checkoutOf, type Given, type Seller } from './given';

export const JT = 1_000_000;

type Wish = Parameters<Given['offering']>[0] & { checkout?: Partial<Input<'placeOrder'>>; confirmed?: boolean };

/** A daughter books her parents from her wallet: 2 × 32 jt in 60 days, with a deposit of 5 jt each and a fee of 50% from H-21. */
export async function parentsTrip(given: Given, partner: Seller, { checkout, confirmed, ...terms }: Wish = {}) {
  const { offering, slot } = await given.offering({
    partner,
    priceIdr: 32 * JT,
    depositIdr: 5 * JT,
    cancelFees: [{ daysBefore: 21, percent: 50 }],
    ...terms,
  });
  const daughter = await given.pilgrim({ toppedUpIdr: 100 * JT });
  const [mother, father] = [
    await daughter.addTraveller({ name: 'Sumarni' }),
    await daughter.addTraveller({ name: 'Slamet' }),
  ];
  const travellerIds = [mother.id, father.id];
  const order = await daughter.placeOrder(
    checkoutOf(offering, daughter, { travellerIds, paymentMethod: 'wallet', plan: 'deposit', ...checkout }),
  );
  const { id } = order;
  if (confirmed) await partner.acceptOrder({ id });
  const payPart = (amountIdr?: number) => daughter.payOrder({ id, paymentMethod: 'wallet', amountIdr });
  return { offering, slot, daughter, mother, father, order, id, payPart, read: () => daughter.getOrder({ id }) };
}
