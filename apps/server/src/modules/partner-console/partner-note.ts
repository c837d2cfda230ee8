import { eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { orders } from '@sesafar/database';
import { isActive } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { orderPage } from '../orders/announce';
import { markOrderStale, reachedPartner } from '../orders/audience';
import { lockOrder } from '../orders/order-rows';
import { getOrder, type OrderView } from '../orders/read-orders';
import { companyNameOf } from './company';

export async function writePartnerNote(
  services: Services,
  partner: Viewer,
  { id, partnerNote }: Parsed<'writePartnerNote'>,
): Promise<OrderView> {
  await services.transact(async (tx) => {
    const order = await lockOrder(tx, id);
    permit(order.partnerId === partner.partnerId && reachedPartner(order));
    if (!isActive(order.status)) throw new Refusal('invalid_transition', { status: order.status });
    if (partnerNote === order.partnerNote) return;

    await tx.update(orders).set({ partnerNote }).where(eq(orders.id, id));
    const { rooms } = await markOrderStale(tx, order);
    tx.realtime.emit(rooms, 'stale', { routes: ['getVoucher'] });
    if (!partnerNote) return;
    const companyName = await companyNameOf(tx, partner);
    await notify(tx, {
      userIds: [order.userId],
      target: orderPage(order),
      text: ({ partnerConsole }) => partnerConsole.note(companyName, order.title, partnerNote),
    });
  });
  return getOrder(services, partner, { id });
}
