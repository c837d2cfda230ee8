import type { OrderStatus } from '@sesafar/rules';
import type { RouteName } from './client';

/** What the server sends over the socket. An event is a hint, and REST is the truth. */
export interface ServerEvents {
  'order:status': (event: { orderId: string; status: OrderStatus }) => void;
  /** What these routes last answered to this user has changed. */
  stale: (event: { routes: RouteName[] }) => void;
}
