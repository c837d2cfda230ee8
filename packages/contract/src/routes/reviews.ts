import { byId } from '../fields';
import { orderReview } from '../order-review';
import { order } from '../orders';
import type { RouteTable } from '../route';

export const reviewsRoutes = {
  reviewOrder: {
    method: 'POST',
    path: '/orders/:id/review',
    summary: "Rates a completed order, once. It counts towards the offering's rating",
    access: 'booker',
    input: byId.extend(orderReview.shape),
    output: order,
    creates: true,
  },
} as const satisfies RouteTable;
