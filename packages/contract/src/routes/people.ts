import { z } from 'zod';
import { languages } from '@sesafar/rules';
import { id, pageOf, pageQuery } from '../fields';
import { personalDetails, traveller, travellerDetails, user } from '../people';
import type { RouteTable } from '../route';

export const peopleRoutes = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    reads: ['account'],
    output: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Changes personal details or the notification language',
    access: 'user',
    changes: ['account', 'travellers', 'documents', 'orders'],
    input: personalDetails.extend({ language: z.enum(languages) }).partial(),
    output: user,
  },
  listTravellers: {
    method: 'GET',
    path: '/travellers',
    summary: 'The user, then the travellers in their care',
    access: 'booker',
    reads: ['travellers'],
    input: pageQuery,
    output: pageOf(traveller),
  },
  addTraveller: {
    method: 'POST',
    path: '/travellers',
    summary: "Adds a traveller to the user's care",
    access: 'booker',
    changes: ['travellers'],
    input: travellerDetails,
    output: traveller,
    creates: true,
  },
  updateTraveller: {
    method: 'PATCH',
    path: '/travellers/:id',
    summary: "Changes a traveller's details",
    access: 'booker',
    changes: ['account', 'travellers', 'documents', 'orders'],
    input: travellerDetails.partial().extend({ id }),
    output: traveller,
  },
} as const satisfies RouteTable;
