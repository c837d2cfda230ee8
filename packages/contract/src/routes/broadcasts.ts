import { z } from 'zod';
import { searchWords } from '../admin';
import { bookedDeparture, broadcast, broadcastDetails } from '../broadcasts';
import { pageOf, pageQuery } from '../fields';
import type { RouteTable } from '../route';

export const broadcastsRoutes = {
  sendBroadcast: {
    method: 'POST',
    path: '/admin/broadcasts',
    summary: 'Notifies an audience in the background, each member once',
    access: 'admin',
    changes: ['broadcasts'],
    input: broadcastDetails,
    output: broadcast,
    creates: true,
  },
  listBroadcasts: {
    method: 'GET',
    path: '/admin/broadcasts',
    summary: 'Broadcasts and their progress, newest first',
    access: 'admin',
    reads: ['broadcasts'],
    input: pageQuery,
    output: pageOf(broadcast),
  },
  countAudience: {
    method: 'GET',
    path: '/admin/broadcasts/audience',
    summary: 'How many people a broadcast would reach now',
    access: 'admin',
    reads: ['account'],
    input: broadcastDetails.pick({ audience: true, slotId: true }),
    output: z.object({ recipientCount: z.number() }),
  },
  listBookedDepartures: {
    method: 'GET',
    path: '/admin/departures',
    summary: 'The departures that have seats taken and have not ended, soonest first. `q` is a title or a partner',
    access: 'admin',
    reads: ['orders'],
    input: pageQuery.extend({ q: searchWords }),
    output: pageOf(bookedDeparture),
  },
} as const satisfies RouteTable;
