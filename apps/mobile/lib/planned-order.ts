import type { Order, Output } from '@sesafar/contract';
import type { Readiness } from '@sesafar/rules';

/** An order with the itinerary that was bought, and whether that included the visa. */
export type PlannedOrder = Order & Output<'getOrderPlan'>;
export type TripReadiness = Readiness<PlannedOrder>;
