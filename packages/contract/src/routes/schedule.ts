import { z } from 'zod';
import { byId, id } from '../fields';
import { download, type RouteTable } from '../route';

const plannedDay = z.object({ title: z.string(), description: z.string().optional() });

export const scheduleRoutes = {
  getOrderPlan: {
    method: 'GET',
    path: '/orders/:id/plan',
    summary: "The itinerary of an order's package, and whether it includes the visa",
    access: 'booker',
    reads: [],
    input: byId,
    output: z.object({ itinerary: z.array(plannedDay), visaIncluded: z.boolean() }),
  },
  getCalendarFile: {
    method: 'GET',
    path: '/schedule/calendar',
    summary: "The user's or a followed pilgrim's active orders and itineraries, as an iCalendar file",
    access: 'booker',
    input: z.object({ pilgrimId: id.optional() }),
    output: download,
  },
} as const satisfies RouteTable;
