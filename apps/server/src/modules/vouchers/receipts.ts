import { Refusal } from '@sesafar/contract';
import { isBuyer } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Receipt } from '../../pdf/receipt';
import type { Services } from '../../services';
import { readTies } from '../family/ties';
import { relationOf } from '../orders/audience';
import { loadOrder, pilgrimFirstNameOf } from '../orders/load-order';
import { showOrder } from '../orders/show-order';

/** A receipt stays its payer's whatever becomes of a family link. Without a `paymentId` it is the first that the viewer may have. */
export async function readReceipt(
  { db, clock }: Services,
  viewer: Viewer,
  orderId: string,
  paymentId?: string,
): Promise<Receipt> {
  const whole = await loadOrder(db, orderId);
  const relation = relationOf(viewer, whole, (await readTies(db, viewer.id)).booksFor);
  const order = showOrder(whole, viewer, relation, clock.now());
  const payment = order.payments.find(({ id, applied }) => applied && id === (paymentId ?? id));
  const knowsOrder = isBuyer(relation) || relation === 'admin';
  permit(payment ?? knowsOrder);
  if (!payment) throw new Refusal('not_found', { status: order.status }, 'Only what was paid has a receipt');

  const { title, partnerName, pilgrimName } = order;
  const receipt = {
    title,
    partnerName,
    payment,
    refunds: order.refunds.filter((refund) => refund.paymentId === payment.id),
  };
  return knowsOrder || !payment.linkId
    ? { ...receipt, pilgrimName, order }
    : { ...receipt, pilgrimName: pilgrimFirstNameOf(whole) };
}
