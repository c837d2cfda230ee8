import { checkoutOf } from '../../support/given';
import { admin, bookers, idOf, row } from '../row';
import type { Scene } from '../scene';

async function owing({ given, owner, partner }: Scene) {
  const { offering } = await given.offering({ partner, priceIdr: 2000, depositIdr: 1000 });
  return idOf(owner.placeOrder(checkoutOf(offering, owner, { paymentMethod: 'wallet', plan: 'deposit' })));
}

const link = async (s: Scene) => idOf(s.owner.sendPaymentLink({ ...(await owing(s)), amountIdr: 1000 }));

/** An order of the owner's whose link the stranger has paid, with the ids of the two payments. */
async function paidByStranger(s: Scene) {
  await s.stranger.payByLink({ ...(await link(s)), paymentMethod: 'wallet' });
  const { orderId: id } = (await s.stranger.listReceipts()).items[0]!;
  const [deposit, part] = (await s.owner.getOrder({ id })).payments;
  return { id, deposit: deposit!, part: part! };
}

export const partsRows = [
  row('sendPaymentLink', ['owner'], async (s) => ({ ...(await owing(s)), amountIdr: 1000 })),
  row('listPaymentLinks', ['owner'], (s) => idOf(s.order)),
  row('withdrawPaymentLink', ['owner'], link),
  row('getPaymentLink', bookers, link),
  row('payByLink', bookers, async (s) => ({ ...(await link(s)), paymentMethod: 'wallet' })),
  row('getPaymentReceiptPdf', ['owner', 'stranger', 'admin'], async (s) => idOf((await paidByStranger(s)).part), {
    of: "a link's",
  }),
  row('getPaymentReceiptPdf', ['owner', 'admin'], async (s) => idOf((await paidByStranger(s)).deposit), {
    of: 'beside a link',
  }),
  row('listTopUps', bookers),
  row('resumeTopUp', ['owner'], async (s) => ({ id: (await s.owner.topUpWallet({ amountIdr: 10_000 })).paymentId })),

  row('remindOrder', ['partner', 'admin'], owing),
  row('extendOrder', ['partner', 'admin'], async (s) => ({
    ...(await owing(s)),
    matter: 'balance',
    dueDate: s.given.inDays(40),
  })),
  row('refundOrder', admin, async (s) => ({ ...(await idOf(s.fresh.paid())), amountIdr: 500, note: 'Telat' })),
  row('getCancelQuote', ['owner', 'admin'], (s) => idOf(s.order)),
  row('withdrawTravellers', ['owner', 'admin'], async (s) => ({
    ...(await idOf(s.fresh.paid())),
    travellerIds: [s.owner.id],
  })),
  row('getCancelLetter', ['owner', 'admin'], async ({ owner, fresh, given }) => {
    const { id } = await fresh.confirmed();
    const { cancelRequest } = await owner.requestCancellation({
      id,
      reason: 'Sakit',
      letterKey: await given.file(owner),
    });
    return { id, requestId: cancelRequest!.id };
  }),
];
