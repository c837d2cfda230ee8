import { z } from 'zod';
import { arrangement, ministryForm } from '../arrangements';
import { byId, id } from '../fields';
import { download, type RouteTable } from '../route';

const ofTraveller = byId.extend({ travellerId: id });

export const arrangementsRoutes = {
  getArrangements: {
    method: 'GET',
    path: '/orders/:id/arrangements',
    summary: 'The visa, rooms and bus of each traveller on a package or visa order, from when it is paid until it ends',
    access: 'booker',
    reads: ['roster', 'orders', 'documents'],
    input: byId,
    output: z.object({ travellers: z.array(arrangement) }),
  },
  giveMinistryDetails: {
    method: 'PATCH',
    path: '/orders/:id/travellers/:travellerId/ministry-details',
    summary: "Sends the partner the ministry's required details for one of the user's travellers",
    access: 'booker',
    changes: ['roster', 'trips'],
    input: ofTraveller.extend(ministryForm.shape),
  },
  getTravellerVisa: {
    method: 'GET',
    path: '/orders/:id/travellers/:travellerId/visa',
    summary: "The visa that the partner attached, for the order's pilgrim or the account that manages the traveller",
    access: 'booker',
    input: ofTraveller,
    output: download,
  },
} as const satisfies RouteTable;
