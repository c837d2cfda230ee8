import {
  fulfilmentSteps,
  isRefusal,
  MAX_BULK_ORDERS,
  type BulkReport,
  type DepartureDetail,
  type FulfilmentStep,
  type Parsed,
} from '@sesafar/contract';
import { allowedActions, orderSteps, transitions, whyNot, type OrderState } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { actOnOrder } from '../orders/act-on-order';
import { getOrder } from '../orders/read-orders';

function isBehind(order: OrderState, step: FulfilmentStep, now: Date): boolean {
  const obstacle = whyNot(step, order, 'partner', now)?.code;
  if (obstacle === 'cancel_requested' || obstacle === 'balance_due') return true;
  return transitions.some(
    ({ action, from }) => action === step && orderSteps.indexOf(order.status) < orderSteps.indexOf(from),
  );
}

/** The steps that some of these orders can take. Orders that lag behind are named too, so that the report shows who was left. */
export function stepsFor(
  booked: (OrderState & { id: string; pilgrimName: string })[],
  now: Date,
): DepartureDetail['steps'] {
  return fulfilmentSteps.flatMap((step) => {
    const ready = booked.filter((order) => allowedActions(order, 'partner', now).includes(step));
    const named = [...ready, ...booked.filter((order) => isBehind(order, step, now))].slice(0, MAX_BULK_ORDERS);
    if (ready.length === 0) return [];
    return { step, orderIds: named.map(({ id }) => id), pilgrimNames: named.map(({ pilgrimName }) => pilgrimName) };
  });
}

/** Each order moves in a transaction of its own, so one that cannot holds up no other. */
export async function moveOrders(
  services: Services,
  partner: Viewer,
  { step, orderIds, note }: Parsed<'moveOrders'>,
): Promise<BulkReport> {
  const report: BulkReport = { moved: [], failed: [] };
  for (const id of new Set(orderIds)) {
    try {
      await actOnOrder(services, partner, id, { kind: step, note });
      report.moved.push(id);
    } catch (error) {
      if (!isRefusal(error)) services.log.error({ error, orderId: id }, 'An order of a bulk action failed');
      const order = await getOrder(services, partner, { id }).catch(() => null);
      report.failed.push({ id, order, refusal: isRefusal(error) ? error.code : 'server_error' });
    }
  }
  return report;
}
